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
		CanReadAll: caller.CanReadAllPermits(),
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
	return attachPoints(ctx, queries, rows, nil)
}

// attachPoints adds to each permit the points that changed after its version in afterVersions.
// A permit that is not in afterVersions gets all of its points.
func attachPoints(ctx context.Context, queries *store.Queries, permits []store.Permit, afterVersions map[uuid.UUID]int) ([]api.PermitSnapshot, error) {
	selections := lo.Map(permits, func(permit store.Permit, _ int) store.ListPermitPointsParams {
		return store.ListPermitPointsParams{PermitID: permit.ID, AfterVersion: afterVersions[permit.ID]}
	})
	results, err := queries.LoadPermitRows(ctx, selections)
	if err != nil {
		return nil, fmt.Errorf("load points of %d permits: %w", len(permits), err)
	}
	return lo.Map(permits, func(permit store.Permit, index int) api.PermitSnapshot {
		return api.PermitSnapshot{Permit: convertPermit(permit), Points: convertPoints(results[index])}
	}), nil
}

// loadPoints returns the points whose last change came after permit version afterVersion.
func loadPoints(ctx context.Context, queries *store.Queries, permitID uuid.UUID, afterVersion int) ([]api.PermitPoint, error) {
	results, err := queries.LoadPermitRows(ctx, []store.ListPermitPointsParams{{PermitID: permitID, AfterVersion: afterVersion}})
	if err != nil {
		return nil, fmt.Errorf("load points of permit %s: %w", permitID, err)
	}
	return convertPoints(results[0]), nil
}
