package user

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/audit"
	"hasp/server/internal/store"
)

// CreateHealthCertificate records a user's fitness for lockout over a period.
func (s *Service) CreateHealthCertificate(ctx context.Context, userID uuid.UUID, input api.HealthCertificateInput) (api.HealthCertificate, error) {
	if err := validatePeriod(input.ValidFrom.Time, input.ValidTo.Time, "validTo"); err != nil {
		return api.HealthCertificate{}, err
	}
	var created api.HealthCertificate
	err := s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		owner, err := loadUser(ctx, queries, userID)
		if err != nil {
			return err
		}
		row, err := queries.InsertHealthCertificate(ctx, store.InsertHealthCertificateParams{
			UserID:        userID,
			FitForLockout: input.FitForLockout,
			ValidFrom:     input.ValidFrom.Time,
			ValidTo:       input.ValidTo.Time,
		})
		if err != nil {
			return err
		}
		created = convertHealthCertificate(row)
		return audit.RecordChange(ctx, queries, audit.Change{
			At: s.now(), EntityType: api.AuditEntityTypeHealthCertificate, EntityID: row.ID, Label: owner.Name, NewValue: created,
		})
	})
	return created, err
}

// DeleteHealthCertificate deletes a certificate. Locks that its owner has applied stay valid.
func (s *Service) DeleteHealthCertificate(ctx context.Context, id uuid.UUID) error {
	return s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		row, err := queries.DeleteHealthCertificate(ctx, id)
		if err != nil {
			return apperror.MapNoRows(err, "health certificate")
		}
		owner, err := loadUser(ctx, queries, row.UserID)
		if err != nil {
			return err
		}
		return audit.RecordChange(ctx, queries, audit.Change{
			At: s.now(), EntityType: api.AuditEntityTypeHealthCertificate, EntityID: id, Label: owner.Name, OldValue: convertHealthCertificate(row),
		})
	})
}

func convertHealthCertificate(row store.HealthCertificate) api.HealthCertificate {
	return api.HealthCertificate{
		ID:            row.ID,
		UserID:        row.UserID,
		FitForLockout: row.FitForLockout,
		ValidFrom:     types.Date{Time: row.ValidFrom},
		ValidTo:       types.Date{Time: row.ValidTo},
	}
}
