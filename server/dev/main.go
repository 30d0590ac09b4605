// Command dev runs the server for development and end-to-end tests. It creates and migrates the
// database that DATABASE_URL names, creates an administrator whose password is public, and prints
// mail instead of sending it.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"hasp/server/api"
	"hasp/server/internal/app"
	"hasp/server/internal/jobstest"
	"hasp/server/migrations"
)

var defaultEnvironment = map[string]string{
	"DATABASE_URL":    "postgres://localhost:5432/hasp_dev",
	"JWT_SECRET":      "development-only-secret-of-32-bytes",
	"LISTEN_ADDRESS":  "127.0.0.1:8080",
	"LOG_LEVEL":       "warn",
	"MEDIA_DIRECTORY": ".dev/media",
	"REDIS_URL":       "redis://localhost:6379",
}

var administrator = api.UserInput{Name: "Priya Nair", Email: "admin@example.com", Password: new("hasp-demo-2027")}

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, env.ToMap(os.Environ()))
	config, err := env.ParseAsWithOptions[app.Config](env.Options{Environment: environment})
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(config.LogLevel)

	if err := createDatabase(ctx, config.DatabaseURL); err != nil {
		return fmt.Errorf("set DATABASE_URL to a running PostgreSQL server and a role that can create databases: %w", err)
	}
	if err := migrations.Apply(config.DatabaseURL); err != nil {
		return err
	}

	dependencies := app.NewDependencies()
	dependencies.Hasher.Cost = bcrypt.MinCost
	dependencies.Mailer = logMailer{}
	application, err := app.New(ctx, config, dependencies)
	if err != nil {
		return err
	}
	defer application.Close()
	defer deleteMailQueue(application, config.RedisURL)

	if err := createFirstAdministrator(ctx, application); err != nil {
		return fmt.Errorf("create administrator %s: %w", administrator.Email, err)
	}
	return application.ListenAndServe(ctx, config.ListenAddress)
}

// deleteMailQueue loses no mail: the next start enqueues what is pending in the outbox.
func deleteMailQueue(application *app.App, redisURL string) {
	if err := jobstest.DeleteMailQueue(context.Background(), application.DB, redisURL); err != nil {
		slog.Warn("the mail queue was not deleted from Redis", "error", err)
	}
}

func createFirstAdministrator(ctx context.Context, application *app.App) error {
	administratorCount, err := application.DB.CountAdministrators(ctx)
	if err != nil || administratorCount > 0 {
		return err
	}
	_, err = application.Users.CreateAdministrator(ctx, administrator)
	return err
}
