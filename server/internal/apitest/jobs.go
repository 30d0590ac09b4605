package apitest

import (
	"cmp"
	"os"

	"github.com/stretchr/testify/require"

	"hasp/server/internal/app"
	"hasp/server/internal/mail"
)

// GetRedisURL returns the URL of the Redis server that tests share.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://localhost:6379")
}

// StartReplica starts another process's background jobs on the server's database and Clock. It
// sends mail through the Redis server at redisURL and mailer, and stops when the test ends.
func (s *Server) StartReplica(redisURL string, mailer mail.Mailer) {
	s.t.Helper()
	config := s.config
	config.RedisURL = redisURL
	replica, err := app.New(s.t.Context(), config, app.Dependencies{Now: s.Clock.Now, Mailer: mailer})
	require.NoError(s.t, err)
	s.t.Cleanup(replica.Close)
	runUntilCleanup(s.t, replica.RunJobs)
}

// RunScheduledJobs runs every job as the scheduler would at the Clock's current time.
func (s *Server) RunScheduledJobs() {
	s.t.Helper()
	for _, job := range s.application.Scheduler.Jobs {
		require.NoError(s.t, s.application.Scheduler.RunJob(s.t.Context(), job), job.Name)
	}
}
