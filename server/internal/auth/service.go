// Package auth signs users in and out, authenticates their requests, and sets their passwords.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
	"hasp/server/internal/password"
	"hasp/server/internal/store"
)

var (
	errBadCredentials  = apperror.NewUnauthenticated(api.ErrorCodeBadCredentials, "The e-mail address or password is not correct.")
	errUnauthenticated = apperror.NewUnauthenticated(api.ErrorCodeUnauthenticated, "Sign in to continue.")
	errDisabled        = apperror.NewForbidden(api.ErrorCodeDisabled, "This account is disabled. Contact your administrator.")
)

// Service manages sessions, passwords and access codes.
type Service struct {
	db        *store.DB
	now       func() time.Time
	hasher    password.Hasher
	jwtSecret []byte
}

// NewService returns a Service that signs access tokens with jwtSecret.
func NewService(db *store.DB, now func() time.Time, hasher password.Hasher, jwtSecret string) *Service {
	return &Service{db: db, now: now, hasher: hasher, jwtSecret: []byte(jwtSecret)}
}

// AuthenticateToken returns the caller that accessToken identifies. The session, account status
// and permissions come from the database, so a change to any of them applies to the next request.
func (s *Service) AuthenticateToken(ctx context.Context, accessToken string) (identity.Caller, error) {
	claims, err := s.parseAccessToken(accessToken)
	if err != nil {
		return identity.Caller{}, errUnauthenticated
	}
	access, err := s.db.GetSessionAccess(ctx, store.GetSessionAccessParams{SessionID: claims.SessionID, UserID: claims.UserID})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return identity.Caller{}, errUnauthenticated
	case err != nil:
		return identity.Caller{}, fmt.Errorf("load session %s: %w", claims.SessionID, err)
	case !access.Active:
		return identity.Caller{}, errDisabled
	case !access.HasSession:
		return identity.Caller{}, errUnauthenticated
	}
	return identity.Caller{
		UserID:      claims.UserID,
		Name:        access.Name,
		Permissions: access.Permissions,
		SessionID:   claims.SessionID,
		ExpiresAt:   claims.ExpiresAt.Time,
	}, nil
}
