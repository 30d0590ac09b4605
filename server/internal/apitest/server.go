// Package apitest runs the whole server for one test, on a database of its own. Tests call it over
// HTTP, and every response is validated against openapi.yaml.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"hasp/server/api"
	"hasp/server/internal/app"
	"hasp/server/internal/password"
	"hasp/server/internal/store"
)

const (
	// Password is the password of every user that the builders create.
	Password = "correct horse battery"
	// NewPassword is the password that SetPassword sets.
	NewPassword = "a different password"
	jwtSecret   = "test-only-secret-of-at-least-32-bytes"
)

// EventTimeout only ends a test that would otherwise hang. It is not a performance requirement.
const EventTimeout = time.Minute

// Server is a running server. Its Create and Add methods build test data through the API.
type Server struct {
	URL   string
	Clock *Clock
	DB    *store.DB
	Pool  *pgxpool.Pool
	// MediaDirectory is removed when the test ends.
	MediaDirectory string
	// Admin is the first user, and has every permission.
	Admin *Client
	// Anonymous sends no access token.
	Anonymous *Client

	t           testing.TB
	config      app.Config
	application *app.App
	mailer      *recordingMailer
	httpClient  *http.Client
	// sequence makes the names that builders generate unique.
	sequence atomic.Int64
}

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	slog.SetLogLoggerLevel(slog.LevelWarn)

	clock := &Clock{now: StartTime}
	config := app.Config{JWTSecret: jwtSecret, MediaDirectory: t.TempDir()}
	// A small pool keeps parallel tests within PostgreSQL's default limit of 100 connections.
	config.DatabaseURL = CreateDatabase(t) + "&pool_max_conns=4"
	config.PublicURL = "https://hasp.example.com"
	// Never connected to, because only StartReplica runs the mail queue.
	config.RedisURL = GetRedisURL()
	mailer := &recordingMailer{}
	application, err := app.New(t.Context(), config, app.Dependencies{Now: clock.Now, Hasher: password.Hasher{Cost: bcrypt.MinCost}, Mailer: mailer})
	require.NoError(t, err)
	t.Cleanup(application.Close)

	server := &Server{
		URL:            startServer(t, application),
		Clock:          clock,
		DB:             application.DB,
		Pool:           application.DB.Pool,
		MediaDirectory: config.MediaDirectory,
		t:              t,
		config:         config,
		application:    application,
		mailer:         mailer,
		httpClient:     &http.Client{Transport: &http.Transport{}},
	}
	t.Cleanup(server.httpClient.CloseIdleConnections)

	admin, err := application.Users.CreateAdministrator(t.Context(), api.UserInput{
		Name: "Administrator", Email: "administrator@example.com", Password: new(Password),
	})
	require.NoError(t, err)
	server.Anonymous = server.NewTokenClient("")
	server.Admin = server.newUserClient(admin)
	return server
}

// startServer serves application on a free port, and returns its URL.
func startServer(t testing.TB, application *app.App) string {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	runUntilCleanup(t, func(ctx context.Context) error { return application.Serve(ctx, listener) })
	return "http://" + listener.Addr().String()
}

// runUntilCleanup calls run in a goroutine, cancels it when the test ends, and requires a nil result.
func runUntilCleanup(t testing.TB, run func(context.Context) error) {
	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	result := make(chan error)
	go func() { result <- run(ctx) }()
	t.Cleanup(func() {
		cancel()
		require.NoError(t, <-result)
	})
}
