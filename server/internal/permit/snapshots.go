package permit

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/identity"
	"hasp/server/internal/store"
)

// ListVisibleVersions returns the open and draft permits that the caller can read, ordered by id.
func ListVisibleVersions(ctx context.Context, queries *store.Queries) ([]api.PermitVersion, error) {
	caller := identity.GetCaller(ctx)
	rows, err := queries.ListSyncedPermitVersions(ctx, store.ListSyncedPermitVersionsParams{
		CanReadAll: canReadAllPermits(caller),
		UserID:     caller.UserID,
	})
	if err != nil {
		return nil, fmt.Errorf("list permit versions: %w", err)
	}
	return lo.Map(rows, func(row store.ListSyncedPermitVersionsRow, _ int) api.PermitVersion {
		return api.PermitVersion{ID: row.ID, Version: row.Version}
	}), nil
}

// LoadSnapshots returns those of permitIDs that the caller can read, each with all of its points.
// queries must belong to a snapshot transaction.
func LoadSnapshots(ctx context.Context, queries *store.Queries, permitIDs []uuid.UUID) ([]api.PermitSnapshot, error) {
	rows, err := listReadablePermits(ctx, queries, permitIDs)
	if err != nil {
		return nil, err
	}
	snapshots := make([]api.PermitSnapshot, len(rows))
	for index, row := range rows {
		points, err := loadPoints(ctx, queries, row.ID, 0)
		if err != nil {
			return nil, err
		}
		snapshots[index] = api.PermitSnapshot{Permit: toAPIPermit(row), Points: points}
	}
	return snapshots, nil
}

// loadPoints returns the points whose last change came after permit version afterVersion.
func loadPoints(ctx context.Context, queries *store.Queries, permitID uuid.UUID, afterVersion int) ([]api.PermitPoint, error) {
	rows, err := queries.ListPermitPoints(ctx, store.ListPermitPointsParams{PermitID: permitID, AfterVersion: afterVersion})
	if err != nil {
		return nil, fmt.Errorf("list points of permit %s: %w", permitID, err)
	}
	locks, err := queries.ListPermitLocks(ctx, permitID)
	if err != nil {
		return nil, fmt.Errorf("list locks of permit %s: %w", permitID, err)
	}
	locksByPointID := lo.GroupBy(locks, func(lock store.ListPermitLocksRow) uuid.UUID { return lock.PointID })
	return lo.Map(rows, func(row store.ListPermitPointsRow, _ int) api.PermitPoint {
		return toAPIPoint(row, locksByPointID[row.PermitPoint.PointID])
	}), nil
}
