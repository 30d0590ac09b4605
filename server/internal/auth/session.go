package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hasp/server/api"
	"hasp/server/internal/password"
	"hasp/server/internal/store"
	"hasp/server/internal/user"
)

// sessionIdleTimeout is how long a session lasts after its latest refresh.
const sessionIdleTimeout = 30 * 24 * time.Hour

// CreateSession signs a user in. clientIP only selects the throttle counter.
func (s *Service) CreateSession(ctx context.Context, credentials api.Credentials, clientIP string) (api.Session, error) {
	now := s.now()
	email := user.NormalizeEmail(credentials.Email)
	verified, err := s.verifyCredentials(ctx, email, credentials.Password, clientIP)
	if err != nil {
		return api.Session{}, err
	}

	var tokens api.Session
	err = s.db.RunTransaction(ctx, func(queries *store.Queries) error {
		if err := lockCredentials(ctx, queries, verified); err != nil {
			return err
		}
		tokens, err = s.startSession(ctx, queries, verified.ID, now)
		return err
	})
	return tokens, err
}

// RefreshSession exchanges refreshToken for a new token pair. refreshToken stays valid until a
// token that was issued for it is used, so a client can repeat a request whose response was lost.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (api.Session, error) {
	now := s.now()
	tokenHash := password.HashToken(refreshToken)

	var tokens api.Session
	err := s.db.RunTransaction(ctx, func(queries *store.Queries) error {
		session, err := queries.LockSessionByRefreshToken(ctx, store.LockSessionByRefreshTokenParams{TokenHash: tokenHash, Now: now})
		if err != nil {
			return err
		}
		// Read after the lock: a concurrent refresh may have superseded the token.
		token, err := queries.GetRefreshToken(ctx, tokenHash)
		if err != nil {
			return err
		}
		if err := queries.DeleteSupersededRefreshTokens(ctx, store.DeleteSupersededRefreshTokensParams(token)); err != nil {
			return err
		}
		if err := queries.ExtendSession(ctx, store.ExtendSessionParams{ID: session.ID, ExpiresAt: now.Add(sessionIdleTimeout)}); err != nil {
			return err
		}
		tokens, err = s.issueTokens(ctx, queries, session, token.Generation+1, now)
		return err
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Session{}, errUnauthenticated
	}
	return tokens, err
}

// DeleteSession ends the session of refreshToken. An unknown token is not an error.
func (s *Service) DeleteSession(ctx context.Context, refreshToken string) error {
	return s.db.DeleteSessionByRefreshToken(ctx, password.HashToken(refreshToken))
}

// DeleteExpiredTokens deletes expired sessions, with their refresh tokens, and expired access codes.
func (s *Service) DeleteExpiredTokens(ctx context.Context) error {
	now := s.now()
	return errors.Join(s.db.DeleteExpiredSessions(ctx, now), s.db.DeleteExpiredAccessCodes(ctx, now))
}

func (s *Service) startSession(ctx context.Context, queries *store.Queries, userID uuid.UUID, now time.Time) (api.Session, error) {
	session, err := queries.InsertSession(ctx, store.InsertSessionParams{
		UserID: userID, CreatedAt: now, ExpiresAt: now.Add(sessionIdleTimeout),
	})
	if err != nil {
		return api.Session{}, err
	}
	return s.issueTokens(ctx, queries, session, 0, now)
}

// issueTokens stores a refresh token of the given generation. It refuses a disabled user.
func (s *Service) issueTokens(ctx context.Context, queries *store.Queries, session store.Session, generation int32, now time.Time) (api.Session, error) {
	account, err := queries.GetUserAccount(ctx, session.UserID)
	if err != nil {
		return api.Session{}, err
	}
	if !account.Active {
		return api.Session{}, errDisabled
	}
	accessToken, err := s.signAccessToken(session, now)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign access token: %w", err)
	}
	refreshToken := rand.Text()
	err = queries.InsertRefreshToken(ctx, store.InsertRefreshTokenParams{
		TokenHash: password.HashToken(refreshToken), SessionID: session.ID, Generation: generation,
	})
	return api.Session{
		AccessToken:  accessToken,
		RefreshToken: refreshToken,
		Permissions:  account.Permissions,
		User:         user.ConvertUser(account),
	}, err
}
