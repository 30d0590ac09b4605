package jobs_test

import (
	"context"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"hasp/server/internal/apitest"
	"hasp/server/internal/jobstest"
)

// useSharedRedis returns the URL of the shared Redis server, and deletes server's queue when the test ends.
func useSharedRedis(t *testing.T, server *apitest.Server) string {
	t.Helper()
	url := apitest.GetRedisURL()
	require.NoError(t, connectRedis(t, url).Ping(t.Context()).Err(), "set TEST_REDIS_URL to a running Redis server")
	t.Cleanup(func() {
		require.NoError(t, jobstest.DeleteMailQueue(context.WithoutCancel(t.Context()), server.DB, url))
	})
	return url
}

func connectRedis(t *testing.T, url string) *redis.Client {
	t.Helper()
	options, err := redis.ParseURL(url)
	require.NoError(t, err)
	client := redis.NewClient(options)
	t.Cleanup(func() { client.Close() })
	return client
}

// privateRedis is a redis-server process without persistence, which a test starts and stops.
type privateRedis struct {
	t          *testing.T
	socketPath string
	process    *exec.Cmd
}

func newPrivateRedis(t *testing.T) *privateRedis {
	t.Helper()
	directory, err := os.MkdirTemp("", "redis") //nolint:usetesting // t.TempDir can exceed the length limit of a socket path.
	require.NoError(t, err)
	t.Cleanup(func() { os.RemoveAll(directory) })
	server := &privateRedis{t: t, socketPath: filepath.Join(directory, "socket")}
	t.Cleanup(server.stopProcess)
	return server
}

func (r *privateRedis) getURL() string {
	return "unix://" + r.socketPath
}

func (r *privateRedis) startProcess() {
	r.t.Helper()
	process := exec.CommandContext(context.WithoutCancel(r.t.Context()), "redis-server", "--port", "0", "--unixsocket", r.socketPath, "--save", "")
	require.NoError(r.t, process.Start(), "redis-server must be on PATH")
	r.process = process
}

func (r *privateRedis) stopProcess() {
	if r.process != nil {
		require.NoError(r.t, r.process.Process.Kill())
		require.EqualError(r.t, r.process.Wait(), "signal: killed")
		r.process = nil
	}
}
