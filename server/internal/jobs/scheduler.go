// Package jobs runs background work: jobs on a schedule, and the queue that delivers mail.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"hasp/server/internal/store"
)

// Job is periodic work. A failed or missed run is not repeated, so each run must do whatever is due.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC.
	Schedule string
	Run      func(context.Context) error
}

// Scheduler runs each job once per scheduled time across all processes that share the database.
type Scheduler struct {
	Jobs []Job
	db   *store.DB
	now  func() time.Time
}

// NewScheduler returns a Scheduler of jobs.
func NewScheduler(db *store.DB, now func() time.Time, jobs []Job) *Scheduler {
	return &Scheduler{Jobs: jobs, db: db, now: now}
}

// Run starts jobs until ctx is cancelled, then waits for those in progress.
func (s *Scheduler) Run(ctx context.Context) error {
	logger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	// In the other order, a panic would leave the job marked as running, and skipped permanently.
	runner := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	for _, job := range s.Jobs {
		_, err := runner.AddFunc(job.Schedule, func() {
			if err := s.RunJob(ctx, job); err != nil && ctx.Err() == nil {
				slog.ErrorContext(ctx, "scheduled job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %s at %q: %w", job.Name, job.Schedule, err)
		}
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
	return nil
}

// RunJob runs job, unless a process has already claimed its run of the current minute.
func (s *Scheduler) RunJob(ctx context.Context, job Job) error {
	rowCount, err := s.db.ClaimJobRun(ctx, store.ClaimJobRunParams{Name: job.Name, ScheduledAt: s.now().Truncate(time.Minute)})
	if err != nil {
		return fmt.Errorf("claim run: %w", err)
	}
	if rowCount == 0 {
		return nil
	}
	return job.Run(ctx)
}
