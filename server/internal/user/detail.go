package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
)

// GetUser returns a user with health records, which only that user and administrators may see.
func (s *Service) GetUser(ctx context.Context, id uuid.UUID) (api.UserDetail, error) {
	user, err := loadQualifiedUser(ctx, s.db.Queries, id)
	if err != nil {
		return api.UserDetail{}, err
	}
	today, err := loadLatestDate(ctx, s.db.Queries, s.now())
	if err != nil {
		return api.UserDetail{}, err
	}
	locks, err := loadLocks(ctx, s.db.Queries, id)
	if err != nil {
		return api.UserDetail{}, err
	}
	qualifications := user.getQualifications()
	return api.UserDetail{
		User:                ConvertUser(user.account),
		Permissions:         user.account.Permissions,
		Today:               types.Date{Time: today},
		LockableEnergyTypes: listAllowedEnergyTypes(isolation.CheckLockEligibility, qualifications, today),
		TestableEnergyTypes: listAllowedEnergyTypes(isolation.CheckTestEligibility, qualifications, today),
		Health:              convertQualificationCheck(isolation.GetHealthCheck(qualifications.HealthCertificates, today)),
		Trainings:           user.trainings,
		HealthCertificates:  user.healthCertificates,
		Locks:               locks,
	}, nil
}

func loadLocks(ctx context.Context, queries *store.Queries, userID uuid.UUID) ([]api.UserLock, error) {
	rows, err := queries.ListAccountLocks(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list locks of user %s: %w", userID, err)
	}
	locks := make([]api.UserLock, len(rows))
	for index, row := range rows {
		locks[index] = api.UserLock{
			ID:           row.ID,
			PermitID:     row.PermitID,
			PermitNumber: row.PermitNumber,
			PointID:      row.PointID,
			PointCode:    row.PointCode,
			LockNumber:   lo.EmptyableToPtr(row.LockNumber),
			AppliedAt:    row.AppliedAt,
		}
	}
	return locks, nil
}
