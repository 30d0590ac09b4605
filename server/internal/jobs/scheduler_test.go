package jobs_test

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"hasp/server/api"
	"hasp/server/internal/apitest"
	"hasp/server/internal/jobs"
)

func TestJobRunsOncePerScheduledTimeAcrossReplicas(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var runCount atomic.Int32
	job := jobs.Job{Name: "counter", Run: func(context.Context) error {
		runCount.Add(1)
		return nil
	}}

	for range 2 {
		var replicas errgroup.Group
		for _, delay := range []time.Duration{0, time.Millisecond, time.Second} {
			scheduler := jobs.NewScheduler(server.DB, func() time.Time { return server.Clock.Now().Add(delay) }, nil)
			replicas.Go(func() error { return scheduler.RunJob(t.Context(), job) })
		}
		require.NoError(t, replicas.Wait())
		server.Clock.Advance(5 * time.Minute)
	}

	require.EqualValues(t, 2, runCount.Load())
}

func TestJobRunsAgainAfterPanic(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ctx, cancel := context.WithTimeout(t.Context(), apitest.EventTimeout)
	defer cancel()
	var runCount atomic.Int32
	job := jobs.Job{Name: "faulty", Schedule: "@every 1s", Run: func(context.Context) error {
		server.Clock.Advance(time.Minute)
		if runCount.Add(1) == 1 {
			panic("expected by the test")
		}
		cancel()
		return nil
	}}

	require.NoError(t, jobs.NewScheduler(server.DB, server.Clock.Now, []jobs.Job{job}).Run(ctx))

	require.EqualValues(t, 2, runCount.Load())
}

func TestJobsDeleteOnlyExpiredSessionsAndCodes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateAccessCode(server.InviteUser())
	server.Clock.Advance(30 * 24 * time.Hour)
	server.CreateAccessCode(server.Admin.User)

	server.RunScheduledJobs()

	for _, tableName := range []string{"sessions", "refresh_tokens", "access_codes"} {
		require.Equal(t, 1, server.CountRows(tableName), tableName)
	}
	server.Admin.Get("/account").RequireStatus(http.StatusOK)
}

func TestJobsDeleteOutboxRowsAfterSixtyDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	queueResets(server, 2)
	server.Clock.Advance(61 * 24 * time.Hour)
	queueResets(server, 1)

	server.RunScheduledJobs()

	require.Equal(t, 1, server.CountRows("outgoing_mail"))
}

func TestJobsRemoveUnreferencedUploads(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	upload := server.UploadImage(api.MediaKindPhoto, 40, 30)
	server.Clock.Advance(48 * time.Hour)

	server.RunScheduledJobs()

	server.Admin.Get(upload.URL).RequireStatus(http.StatusNotFound)
}
