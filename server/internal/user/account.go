package user

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/identity"
	"hasp/server/internal/store"
)

// GetAccount returns the caller's Account.
func (s *Service) GetAccount(ctx context.Context) (api.Account, error) {
	return LoadAccount(ctx, s.db.Queries, identity.GetCaller(ctx).UserID, s.now())
}

// LoadAccount returns what a device needs to decide offline what its user may do. Its lists have a
// fixed order, so equal accounts encode to equal JSON.
func LoadAccount(ctx context.Context, queries *store.Queries, userID uuid.UUID, now time.Time) (api.Account, error) {
	user, err := loadQualifiedUser(ctx, queries, userID)
	if err != nil {
		return api.Account{}, err
	}
	sites, err := loadSites(ctx, queries)
	if err != nil {
		return api.Account{}, err
	}
	notices, err := loadNotices(ctx, queries, userID)
	if err != nil {
		return api.Account{}, err
	}
	return api.Account{
		User:        ConvertUser(user.account),
		Permissions: user.account.Permissions,
		Eligibility: buildEligibility(user.getQualifications(), sites, now),
		Notices:     notices,
	}, nil
}

func loadNotices(ctx context.Context, queries *store.Queries, userID uuid.UUID) ([]api.OverrideNotice, error) {
	rows, err := queries.ListOverrideNotices(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list notices of user %s: %w", userID, err)
	}
	notices := make([]api.OverrideNotice, len(rows))
	for index, row := range rows {
		notices[index] = api.OverrideNotice{
			ID:            row.ID,
			PermitID:      row.PermitID,
			PermitNumber:  row.PermitNumber,
			PointCode:     row.PointCode,
			LockNumber:    lo.EmptyableToPtr(row.LockNumber),
			RemovedByName: row.RemovedByName,
			Reason:        row.Reason,
			At:            row.At,
		}
	}
	return notices, nil
}
