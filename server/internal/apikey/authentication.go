package apikey

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
	"hasp/server/internal/password"
	"hasp/server/internal/store"
)

const (
	keyPrefix = "hasp_"
	// visibleLength is the length of the start of a key that is stored and listed.
	visibleLength = len(keyPrefix) + 4
	// lastUseResolution is the minimum interval between two writes of a key's last_used_at.
	lastUseResolution = time.Minute
)

var (
	errInvalidKey   = apperror.NewUnauthenticated(api.ErrorCodeUnauthenticated, "This API key is unknown or has been revoked.")
	errUserDisabled = apperror.NewForbidden(api.ErrorCodeDisabled, "The account as which this API key acts is disabled.")
)

// IsKey reports whether bearerToken has the form of an API key rather than of an access token.
func IsKey(bearerToken string) bool {
	return strings.HasPrefix(bearerToken, keyPrefix)
}

// AuthenticateKey returns the caller that key identifies. It has the current permissions of the
// key's user, or only view if the key has no user.
func (s *Service) AuthenticateKey(ctx context.Context, key string) (identity.Caller, error) {
	row, err := s.db.GetUnrevokedAPIKeyByHash(ctx, password.HashToken(key))
	if errors.Is(err, pgx.ErrNoRows) {
		return identity.Caller{}, errInvalidKey
	}
	if err != nil {
		return identity.Caller{}, fmt.Errorf("load API key: %w", err)
	}
	if err := s.recordUse(ctx, row); err != nil {
		return identity.Caller{}, fmt.Errorf("record use of API key %s: %w", row.ID, err)
	}

	caller := identity.Caller{APIKeyName: row.Name, APIKeyScopes: row.Scopes, Permissions: []api.Permission{api.PermissionView}}
	if row.UserID == nil {
		return caller, nil
	}
	account, err := s.db.GetUserAccount(ctx, *row.UserID)
	if err != nil {
		return identity.Caller{}, fmt.Errorf("load user of API key %s: %w", row.ID, err)
	}
	if !account.Active {
		return identity.Caller{}, errUserDisabled
	}
	caller.UserID, caller.Name, caller.Permissions = account.ID, account.Name, account.Permissions
	return caller, nil
}

func (s *Service) recordUse(ctx context.Context, row store.APIKey) error {
	now := s.now()
	if row.LastUsedAt != nil && now.Sub(*row.LastUsedAt) < lastUseResolution {
		return nil
	}
	return s.db.RecordAPIKeyUse(ctx, store.RecordAPIKeyUseParams{ID: row.ID, Now: now})
}

// generateKey concatenates two 128-bit values, so that the part after visibleLength exceeds 128 bits.
func generateKey() string {
	return keyPrefix + rand.Text() + rand.Text()
}
