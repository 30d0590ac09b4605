// Package app assembles the services into a server. The hasp command, the development server and
// the API tests all start it through this package.
package app

import (
	"context"
	"net/http"
	"time"
	_ "time/tzdata" // Sites' time zones must resolve on a host without a time zone database.

	"hasp/server/internal/apikey"
	"hasp/server/internal/auth"
	"hasp/server/internal/catalogue"
	"hasp/server/internal/devicesync"
	"hasp/server/internal/httpapi"
	"hasp/server/internal/jobs"
	"hasp/server/internal/mail"
	"hasp/server/internal/media"
	"hasp/server/internal/password"
	"hasp/server/internal/permit"
	"hasp/server/internal/realtime"
	"hasp/server/internal/store"
	"hasp/server/internal/user"
)

// Dependencies holds what development and tests replace.
type Dependencies struct {
	Now    func() time.Time
	Hasher password.Hasher
	// Mailer is nil if no mail is to be sent. Redis is then not used.
	Mailer mail.Mailer
}

// NewDependencies returns the production dependencies.
func NewDependencies() Dependencies {
	return Dependencies{
		// PostgreSQL stores microseconds, so a timestamp reads back as it was written.
		Now:    func() time.Time { return time.Now().UTC().Truncate(time.Microsecond) },
		Hasher: password.Hasher{Cost: password.DefaultCost},
	}
}

// App is one server process.
type App struct {
	DB        *store.DB
	Users     *user.Service
	Mail      *mail.Service
	Scheduler *jobs.Scheduler
	mailQueue *jobs.MailQueue
	router    http.Handler
	hub       *realtime.Hub
}

// New builds an App on a database that is already migrated. The caller must Close it.
func New(ctx context.Context, config Config, dependencies Dependencies) (*App, error) {
	if err := validateConfig(config); err != nil {
		return nil, err
	}
	db, err := store.Open(ctx, config.DatabaseURL)
	if err != nil {
		return nil, err
	}
	application, err := buildApp(db, config, dependencies)
	if err != nil {
		db.Close()
		return nil, err
	}
	return application, nil
}

func buildApp(db *store.DB, config Config, dependencies Dependencies) (*App, error) {
	now := dependencies.Now
	mediaService, err := media.NewService(db, now, config.MediaDirectory)
	if err != nil {
		return nil, err
	}
	handler := &httpapi.Handler{
		DB:        db,
		Auth:      auth.NewService(db, now, dependencies.Hasher, config.JWTSecret),
		APIKeys:   apikey.NewService(db, now),
		Users:     user.NewService(db, now, dependencies.Hasher),
		Permits:   permit.NewService(db, now),
		Catalogue: catalogue.NewService(db, now),
		Sync:      devicesync.NewService(db, now),
		Media:     mediaService,
	}

	router, err := httpapi.NewRouter(handler, config.TrustedProxies)
	if err != nil {
		return nil, err
	}
	hub := realtime.NewHub(db, now, handler.Auth, handler.Permits)
	router.Handle("/socket.io/*", hub)

	application := &App{DB: db, Users: handler.Users, router: router, hub: hub}
	return application, application.configureJobs(handler, config, dependencies)
}

// Close releases the database connections.
func (a *App) Close() {
	a.DB.Close()
}
