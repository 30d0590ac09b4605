// Package apikey manages the keys with which other systems call the API.
package apikey

import (
	"context"
	"errors"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/audit"
	"hasp/server/internal/identity"
	"hasp/server/internal/password"
	"hasp/server/internal/store"
)

// Service creates, revokes and authenticates API keys.
type Service struct {
	db  *store.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *store.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// ListKeys returns every key, newest first, with the revoked ones last.
func (s *Service) ListKeys(ctx context.Context) ([]api.APIKey, error) {
	rows, err := s.db.ListAPIKeys(ctx)
	return lo.Map(rows, func(row store.APIKeyDetail, _ int) api.APIKey { return convertKey(row) }), err
}

// CreateKey returns a new key with its value, of which only the hash is stored.
func (s *Service) CreateKey(ctx context.Context, input api.APIKeyInput) (api.CreatedAPIKey, error) {
	key := generateKey()
	var created api.APIKey
	err := s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		if err := validateInput(ctx, queries, input); err != nil {
			return err
		}
		id, err := queries.InsertAPIKey(ctx, store.InsertAPIKeyParams{
			Name:      strings.TrimSpace(input.Name),
			KeyHash:   password.HashToken(key),
			Prefix:    key[:visibleLength],
			Scopes:    lo.Uniq(input.Scopes),
			UserID:    input.UserID,
			CreatedBy: identity.GetCaller(ctx).UserID,
			CreatedAt: s.now(),
		})
		if store.IsConstraintViolation(err, "api_keys_name_key") {
			return apperror.NewConflict(api.ErrorCodeDuplicateName, "Another key has this name.").WithField("name")
		}
		if err != nil {
			return err
		}
		if created, err = loadKey(ctx, queries, id); err != nil {
			return err
		}
		return audit.RecordChange(ctx, queries, audit.Change{
			At: created.CreatedAt, EntityType: api.AuditEntityTypeAPIKey, EntityID: id, Label: created.Name, NewValue: created,
		})
	})
	return api.CreatedAPIKey{
		ID:            created.ID,
		Name:          created.Name,
		Key:           key,
		Prefix:        created.Prefix,
		Scopes:        created.Scopes,
		UserID:        created.UserID,
		UserName:      created.UserName,
		CreatedAt:     created.CreatedAt,
		CreatedByName: created.CreatedByName,
	}, err
}

// RevokeKey disables a key permanently. Revoking it again changes nothing.
func (s *Service) RevokeKey(ctx context.Context, id uuid.UUID) (api.APIKey, error) {
	now := s.now()
	var revoked api.APIKey
	err := s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		previous, err := loadKey(ctx, queries, id)
		revoked = previous
		if err != nil || previous.Revoked {
			return err
		}
		revoked.Revoked, revoked.RevokedAt = true, &now
		if err := queries.RevokeAPIKey(ctx, store.RevokeAPIKeyParams{ID: id, Now: now}); err != nil {
			return err
		}
		return audit.RecordChange(ctx, queries, audit.Change{
			At: now, EntityType: api.AuditEntityTypeAPIKey, EntityID: id, Label: revoked.Name, OldValue: previous, NewValue: revoked,
		})
	})
	return revoked, err
}

func validateInput(ctx context.Context, queries *store.Queries, input api.APIKeyInput) error {
	switch {
	case len(input.Scopes) == 0:
		return apperror.NewInvalidField("scopes", "Choose what this key may do.")
	case input.UserID == nil && slices.Contains(input.Scopes, api.APIKeyScopePermitsWrite):
		return apperror.NewInvalidField("userId", "Choose the person as whom this key makes changes.")
	case input.UserID == nil:
		return nil
	}
	account, err := queries.GetUserAccount(ctx, *input.UserID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return err
	}
	if !account.Active {
		return apperror.NewInvalidField("userId", "Choose a person with an active account.")
	}
	return nil
}

func loadKey(ctx context.Context, queries *store.Queries, id uuid.UUID) (api.APIKey, error) {
	row, err := queries.GetAPIKey(ctx, id)
	return convertKey(row), apperror.MapNoRows(err, "key")
}

func convertKey(row store.APIKeyDetail) api.APIKey {
	return api.APIKey{
		ID:            row.ID,
		Name:          row.Name,
		Prefix:        row.Prefix,
		Scopes:        row.Scopes,
		UserID:        row.UserID,
		UserName:      row.UserName,
		CreatedAt:     row.CreatedAt,
		CreatedByName: row.CreatedByName,
		LastUsedAt:    row.LastUsedAt,
		Revoked:       row.RevokedAt != nil,
		RevokedAt:     row.RevokedAt,
	}
}
