package user

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/audit"
	"hasp/server/internal/media"
	"hasp/server/internal/store"
)

// maxEndYear keeps the instant at which a qualification ends within the years that JSON can encode.
const maxEndYear = 2999

// CreateTraining records that a user completed a training.
func (s *Service) CreateTraining(ctx context.Context, userID uuid.UUID, input api.TrainingInput) (api.Training, error) {
	var created api.Training
	err := s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		owner, err := loadUser(ctx, queries, userID)
		if err != nil {
			return err
		}
		qualificationType, err := queries.GetQualificationType(ctx, input.QualificationTypeID)
		if err != nil {
			return apperror.MapNoRowsToField(err, "qualificationTypeId", "This qualification no longer exists. Choose another.")
		}
		expiresAt := input.IssuedAt.AddDate(0, 0, int(qualificationType.ValidityDays))
		if input.ExpiresAt != nil {
			expiresAt = input.ExpiresAt.Time
		}
		if err := validatePeriod(input.IssuedAt.Time, expiresAt, "expiresAt"); err != nil {
			return err
		}
		if err := media.CheckOptionalReference(ctx, queries, "documentUrl", input.DocumentURL, api.MediaKindDocument); err != nil {
			return err
		}
		row, err := queries.InsertTraining(ctx, store.InsertTrainingParams{
			UserID:              userID,
			QualificationTypeID: qualificationType.ID,
			IssuedAt:            input.IssuedAt.Time,
			ExpiresAt:           expiresAt,
			DocumentURL:         input.DocumentURL,
		})
		if err != nil {
			return err
		}
		created = convertTraining(row, qualificationType)
		return audit.RecordChange(ctx, queries, audit.Change{
			At: s.now(), EntityType: api.AuditEntityTypeTraining, EntityID: row.ID, Label: owner.Name, NewValue: created,
		})
	})
	return created, err
}

// DeleteTraining deletes a training record. Locks that its owner has applied stay valid.
func (s *Service) DeleteTraining(ctx context.Context, id uuid.UUID) error {
	return s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		row, err := queries.DeleteTraining(ctx, id)
		if err != nil {
			return apperror.MapNoRows(err, "training record")
		}
		qualificationType, err := queries.GetQualificationType(ctx, row.QualificationTypeID)
		if err != nil {
			return err
		}
		owner, err := loadUser(ctx, queries, row.UserID)
		if err != nil {
			return err
		}
		return audit.RecordChange(ctx, queries, audit.Change{
			At: s.now(), EntityType: api.AuditEntityTypeTraining, EntityID: id, Label: owner.Name, OldValue: convertTraining(row, qualificationType),
		})
	})
}

// validatePeriod reports an invalid end date on the request field named endField.
func validatePeriod(start, end time.Time, endField string) error {
	switch {
	case end.Before(start):
		return apperror.NewInvalidField(endField, "The end date cannot be before the start date.")
	case end.Year() > maxEndYear:
		return apperror.NewInvalidField(endField, "The end date is too far in the future.")
	default:
		return nil
	}
}

func convertTraining(row store.Training, qualificationType store.QualificationType) api.Training {
	return api.Training{
		ID:                    row.ID,
		UserID:                row.UserID,
		QualificationTypeID:   qualificationType.ID,
		QualificationTypeName: qualificationType.Name,
		EnergyTypes:           qualificationType.EnergyTypes,
		IssuedAt:              types.Date{Time: row.IssuedAt},
		ExpiresAt:             types.Date{Time: row.ExpiresAt},
		DocumentURL:           row.DocumentURL,
	}
}
