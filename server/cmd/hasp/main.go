// Command hasp runs and administers the Hasp server.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"hasp/server/internal/app"
	"hasp/server/internal/mail"
	"hasp/server/migrations"
)

const usage = `Usage:
  hasp serve                                  apply pending migrations, then serve the API
  hasp migrate                                apply pending migrations
  hasp create-admin --email EMAIL --name NAME create an administrator; the password is read from standard input

Environment:
  DATABASE_URL     PostgreSQL connection URL (required)
  JWT_SECRET       key that signs access tokens, at least 32 bytes (required by serve)
  LISTEN_ADDRESS   host and port (default :8080)
  LOG_LEVEL        debug, info, warn or error (default info)
  MEDIA_DIRECTORY  directory of the uploaded images (default ./media)
  TRUSTED_PROXIES  comma-separated CIDR prefixes of the reverse proxies
  PUBLIC_URL       server address that invitations tell users to enter in the app
  SMTP_HOST        mail relay; without it, no mail is sent
  SMTP_PORT        port of the relay (default 587)
  SMTP_SECURITY    starttls, tls or none (default starttls)
  SMTP_USERNAME    login at the relay, with SMTP_PASSWORD
  SMTP_FROM        sender address (required with SMTP_HOST)
  REDIS_URL        Redis URL of the mail queue (required with SMTP_HOST)`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restores the default signal handling, so that a second signal ends the process at once.
	context.AfterFunc(ctx, stop)

	err := runCommand(ctx, os.Args[1:], os.Stdin)
	switch {
	case errors.Is(err, flag.ErrHelp):
		fmt.Println(usage)
	case err != nil:
		fmt.Fprintln(os.Stderr, "hasp:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, stdin io.Reader) error {
	if len(args) == 0 {
		return fmt.Errorf("missing command\n\n%s", usage)
	}
	switch args[0] {
	case "serve":
		return runServe(ctx)
	case "migrate":
		return runMigrate()
	case "create-admin":
		return runCreateAdmin(ctx, args[1:], stdin)
	case "help", "-h", "--help":
		return flag.ErrHelp
	default:
		return fmt.Errorf("unknown command %q\n\n%s", args[0], usage)
	}
}

func runServe(ctx context.Context) error {
	config, err := env.ParseAs[app.Config]()
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel})))

	dependencies := app.NewDependencies()
	if config.SMTP.Host == "" {
		slog.WarnContext(ctx, "SMTP_HOST is not set, so no mail is sent")
	} else if dependencies.Mailer, err = mail.NewSMTPMailer(config.SMTP); err != nil {
		return err
	}

	if err := migrations.Apply(config.DatabaseURL); err != nil {
		return err
	}
	application, err := app.New(ctx, config, dependencies)
	if err != nil {
		return err
	}
	defer application.Close()
	return application.ListenAndServe(ctx, config.ListenAddress)
}

func runMigrate() error {
	config, err := env.ParseAs[app.DatabaseConfig]()
	if err != nil {
		return err
	}
	return migrations.Apply(config.DatabaseURL)
}
