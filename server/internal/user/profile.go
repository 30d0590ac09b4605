package user

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/audit"
	"hasp/server/internal/store"
)

// ListProfiles returns every profile, ordered by name.
func (s *Service) ListProfiles(ctx context.Context) ([]api.Profile, error) {
	rows, err := s.db.ListProfiles(ctx)
	profiles := make([]api.Profile, len(rows))
	for index, row := range rows {
		profiles[index] = convertProfile(store.GetProfileRow(row))
	}
	return profiles, err
}

// CreateProfile creates a named permission set.
func (s *Service) CreateProfile(ctx context.Context, input api.ProfileInput) (api.Profile, error) {
	var created api.Profile
	err := s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		id, err := queries.InsertProfile(ctx, store.InsertProfileParams{
			Name: strings.TrimSpace(input.Name), Permissions: lo.Uniq(input.Permissions),
		})
		if err != nil {
			return mapConstraintError(err)
		}
		if created, err = loadProfile(ctx, queries, id); err != nil {
			return err
		}
		return audit.RecordChange(ctx, queries, audit.Change{
			At: s.now(), EntityType: api.AuditEntityTypeProfile, EntityID: id, Label: created.Name, NewValue: created,
		})
	})
	return created, err
}

// UpdateProfile replaces a profile. The new permissions apply to its users' next requests.
func (s *Service) UpdateProfile(ctx context.Context, id uuid.UUID, input api.ProfileInput) (api.Profile, error) {
	var updated api.Profile
	err := s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		previous, err := loadProfile(ctx, queries, id)
		if err != nil {
			return err
		}
		updated = previous
		updated.Name = strings.TrimSpace(input.Name)
		updated.Permissions = lo.Uniq(input.Permissions)
		err = queries.UpdateProfile(ctx, store.UpdateProfileParams{ID: id, Name: updated.Name, Permissions: updated.Permissions})
		if err != nil {
			return mapConstraintError(err)
		}
		if err := checkAdministratorRemains(ctx, queries); err != nil {
			return err
		}
		return audit.RecordChange(ctx, queries, audit.Change{
			At: s.now(), EntityType: api.AuditEntityTypeProfile, EntityID: id, Label: updated.Name, OldValue: previous, NewValue: updated,
		})
	})
	return updated, err
}

// DeleteProfile deletes a profile that no user has.
func (s *Service) DeleteProfile(ctx context.Context, id uuid.UUID) error {
	return s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		previous, err := loadProfile(ctx, queries, id)
		if err != nil {
			return err
		}
		if previous.UserCount > 0 {
			return apperror.NewConflict(api.ErrorCodeRecordInUse, "People still have this profile. Give them another one first.")
		}
		if err := queries.DeleteProfile(ctx, id); err != nil {
			return err
		}
		return audit.RecordChange(ctx, queries, audit.Change{
			At: s.now(), EntityType: api.AuditEntityTypeProfile, EntityID: id, Label: previous.Name, OldValue: previous,
		})
	})
}

func loadProfile(ctx context.Context, queries *store.Queries, id uuid.UUID) (api.Profile, error) {
	row, err := queries.GetProfile(ctx, id)
	return convertProfile(row), apperror.MapNoRows(err, "profile")
}

func convertProfile(row store.GetProfileRow) api.Profile {
	return api.Profile{ID: row.ID, Name: row.Name, Permissions: row.Permissions, UserCount: int(row.UserCount)}
}
