package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"hasp/server/internal/store"
)

// verifyCredentials checks password, subject to the throttles of email and clientIP.
func (s *Service) verifyCredentials(ctx context.Context, email, password, clientIP string) (store.GetCredentialsRow, error) {
	throttles := listThrottles(passwordCredential, email, clientIP)
	if err := s.recordAttempt(ctx, throttles, s.now()); err != nil {
		return store.GetCredentialsRow{}, err
	}
	stored, err := s.db.GetCredentials(ctx, email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return store.GetCredentialsRow{}, fmt.Errorf("load credentials: %w", err)
	}
	if !s.hasher.VerifyPassword(stored.PasswordHash, password) {
		return store.GetCredentialsRow{}, errBadCredentials
	}
	return stored, s.resetAttempts(ctx, throttles)
}

// lockCredentials refuses a password that was replaced after verifyCredentials read it. Otherwise a
// sign-in that overlaps a reset would create a session that the reset does not end.
func lockCredentials(ctx context.Context, queries *store.Queries, verified store.GetCredentialsRow) error {
	currentHash, err := queries.LockPasswordHash(ctx, verified.ID)
	if err != nil {
		return fmt.Errorf("lock password hash of user %s: %w", verified.ID, err)
	}
	if *currentHash != *verified.PasswordHash {
		return errBadCredentials
	}
	return nil
}
