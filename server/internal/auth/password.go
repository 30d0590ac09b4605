package auth

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/audit"
	"hasp/server/internal/identity"
	"hasp/server/internal/store"
	"hasp/server/internal/user"
)

var (
	// Not a 401, which clients take to mean that their session has ended.
	errWrongCurrentPassword = apperror.NewInvalidField("currentPassword", "This is not your current password.")
	errInvalidCode          = apperror.NewRefusal(api.ErrorCodeInvalidCode,
		"This code is wrong, has expired or has been used. Check the code and the e-mail address, or ask for a new code.").WithField("code")
)

// ChangePassword replaces the caller's password, and ends the caller's other sessions.
func (s *Service) ChangePassword(ctx context.Context, input api.PasswordChange, clientIP string) error {
	account, err := s.db.GetUserAccount(ctx, identity.GetCaller(ctx).UserID)
	if err != nil {
		return err
	}
	verified, err := s.verifyCredentials(ctx, account.Email, input.CurrentPassword, clientIP)
	if err != nil {
		return mapBadCredentials(err)
	}
	passwordHash, err := s.hasher.HashPassword(input.Password)
	if err != nil {
		return err
	}
	return s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		if err := lockCredentials(ctx, queries, verified); err != nil {
			return mapBadCredentials(err)
		}
		return replaceCallerPassword(ctx, queries, passwordHash, s.now())
	})
}

// SetPassword consumes an access code, replaces its user's password, ends that user's sessions and
// starts a new one. An unknown address takes the same path as a wrong code.
func (s *Service) SetPassword(ctx context.Context, input api.PasswordReset, clientIP string) (api.Session, error) {
	now := s.now()
	email := user.NormalizeEmail(input.Email)
	codeThrottles := listThrottles(codeCredential, email, clientIP)
	if err := s.recordAttempt(ctx, codeThrottles, now); err != nil {
		return api.Session{}, err
	}
	passwordHash, err := s.hasher.HashPassword(input.Password)
	if err != nil {
		return api.Session{}, err
	}

	var tokens api.Session
	err = s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		userID, err := s.consumeCode(ctx, queries, email, input.Code, now)
		if err != nil {
			return err
		}
		userCtx := identity.WithCaller(ctx, identity.Caller{UserID: userID})
		if err := replaceCallerPassword(userCtx, queries, passwordHash, now); err != nil {
			return err
		}
		tokens, err = s.startSession(ctx, queries, userID, now)
		return err
	})
	if err != nil {
		return api.Session{}, err
	}
	return tokens, s.resetAttempts(ctx, slices.Concat(codeThrottles, listThrottles(passwordCredential, email, clientIP)))
}

func (s *Service) consumeCode(ctx context.Context, queries *store.Queries, email, code string, now time.Time) (uuid.UUID, error) {
	userID, err := queries.ConsumeAccessCode(ctx, store.ConsumeAccessCodeParams{CodeHash: s.hashCode(email, code), Email: email, Now: now})
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, errInvalidCode
	}
	return userID, err
}

// replaceCallerPassword also deletes the caller's access codes, and every session but the caller's own.
func replaceCallerPassword(ctx context.Context, queries *store.Queries, passwordHash string, now time.Time) error {
	caller := identity.GetCaller(ctx)
	account, err := queries.GetUserAccount(ctx, caller.UserID)
	if err != nil {
		return err
	}
	return queries.RunBatch(ctx, func(batch *store.Queries) error {
		return errors.Join(
			batch.UpdatePasswordHash(ctx, store.UpdatePasswordHashParams{ID: account.ID, PasswordHash: passwordHash}),
			batch.DeleteUserAccessCodes(ctx, account.ID),
			batch.DeleteOtherUserSessions(ctx, store.DeleteOtherUserSessionsParams{UserID: account.ID, RetainedSessionID: caller.SessionID}),
			audit.RecordChange(ctx, batch, audit.Change{
				At:         now,
				EntityType: api.AuditEntityTypePassword,
				EntityID:   account.ID,
				Label:      account.Name,
				OldValue:   audit.Redacted,
				NewValue:   audit.Redacted,
			}),
		)
	})
}

func mapBadCredentials(err error) error {
	if errors.Is(err, errBadCredentials) {
		return errWrongCurrentPassword
	}
	return err
}
