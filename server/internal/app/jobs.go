package app

import (
	"context"

	"golang.org/x/sync/errgroup"

	"hasp/server/internal/httpapi"
	"hasp/server/internal/jobs"
	"hasp/server/internal/mail"
)

// configureJobs sets the fields of a that RunJobs needs.
func (a *App) configureJobs(services *httpapi.Handler, config Config, dependencies Dependencies) (err error) {
	a.Mail = mail.NewService(a.DB, dependencies.Now, dependencies.Mailer, services.Auth, config.PublicURL)
	// No job may remove a lock or change a permit: only a person at the equipment knows its state.
	a.Scheduler = jobs.NewScheduler(a.DB, dependencies.Now, []jobs.Job{
		{Name: "overdue_reminders", Schedule: "*/5 * * * *", Run: services.Permits.QueueOverdueReminders},
		{Name: "expiry_reminders", Schedule: "0 * * * *", Run: services.Users.QueueExpiryReminders},
		{Name: "expired_tokens", Schedule: "10 * * * *", Run: services.Auth.DeleteExpiredTokens},
		{Name: "old_mail", Schedule: "20 * * * *", Run: a.Mail.DeleteOldMessages},
		{Name: "unreferenced_uploads", Schedule: "30 * * * *", Run: services.Media.RemoveUnreferenced},
	})
	if dependencies.Mailer != nil {
		a.mailQueue, err = jobs.NewMailQueue(a.DB, dependencies.Now, a.Mail, config.RedisURL)
	}
	return err
}

// RunJobs runs the scheduled jobs, and delivers mail if there is a Mailer, until ctx is cancelled.
func (a *App) RunJobs(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Scheduler.Run(ctx) })
	if a.mailQueue != nil {
		group.Go(func() error { return a.mailQueue.Run(ctx) })
	}
	return group.Wait()
}
