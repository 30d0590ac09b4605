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

var errNoEnergyTypes = apperror.NewInvalidField("energyTypes", "Choose at least one energy type.")

// ListQualificationTypes returns every qualification type, ordered by name.
func (s *Service) ListQualificationTypes(ctx context.Context) ([]api.QualificationType, error) {
	rows, err := s.db.ListQualificationTypes(ctx)
	qualificationTypes := make([]api.QualificationType, len(rows))
	for index, row := range rows {
		qualificationTypes[index] = convertQualificationType(row)
	}
	return qualificationTypes, err
}

// CreateQualificationType creates a kind of training.
func (s *Service) CreateQualificationType(ctx context.Context, input api.QualificationTypeInput) (api.QualificationType, error) {
	if len(input.EnergyTypes) == 0 {
		return api.QualificationType{}, errNoEnergyTypes
	}
	var created api.QualificationType
	err := s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		row, err := queries.InsertQualificationType(ctx, store.InsertQualificationTypeParams{
			Name:         strings.TrimSpace(input.Name),
			EnergyTypes:  lo.Uniq(input.EnergyTypes),
			ValidityDays: int32(input.ValidityDays),
		})
		if err != nil {
			return mapConstraintError(err)
		}
		created = convertQualificationType(row)
		return audit.RecordChange(ctx, queries, audit.Change{
			At: s.now(), EntityType: api.AuditEntityTypeQualificationType, EntityID: row.ID, Label: row.Name, NewValue: created,
		})
	})
	return created, err
}

// UpdateQualificationType replaces a qualification type. Its energy types apply to existing
// trainings at once; their expiry dates stay as recorded.
func (s *Service) UpdateQualificationType(ctx context.Context, id uuid.UUID, input api.QualificationTypeInput) (api.QualificationType, error) {
	if len(input.EnergyTypes) == 0 {
		return api.QualificationType{}, errNoEnergyTypes
	}
	var updated api.QualificationType
	err := s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		previous, err := queries.GetQualificationType(ctx, id)
		if err != nil {
			return apperror.MapNoRows(err, "qualification")
		}
		row, err := queries.UpdateQualificationType(ctx, store.UpdateQualificationTypeParams{
			ID:           id,
			Name:         strings.TrimSpace(input.Name),
			EnergyTypes:  lo.Uniq(input.EnergyTypes),
			ValidityDays: int32(input.ValidityDays),
		})
		if err != nil {
			return mapConstraintError(err)
		}
		updated = convertQualificationType(row)
		return audit.RecordChange(ctx, queries, audit.Change{
			At: s.now(), EntityType: api.AuditEntityTypeQualificationType, EntityID: id, Label: row.Name,
			OldValue: convertQualificationType(previous), NewValue: updated,
		})
	})
	return updated, err
}

// DeleteQualificationType deletes a qualification type that no training uses.
func (s *Service) DeleteQualificationType(ctx context.Context, id uuid.UUID) error {
	return s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		row, err := queries.DeleteQualificationType(ctx, id)
		if err != nil {
			return apperror.MapNoRows(mapConstraintError(err), "qualification")
		}
		return audit.RecordChange(ctx, queries, audit.Change{
			At: s.now(), EntityType: api.AuditEntityTypeQualificationType, EntityID: id, Label: row.Name, OldValue: convertQualificationType(row),
		})
	})
}

func convertQualificationType(row store.QualificationType) api.QualificationType {
	return api.QualificationType{ID: row.ID, Name: row.Name, EnergyTypes: row.EnergyTypes, ValidityDays: int(row.ValidityDays)}
}
