package permit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
)

// lockedPermit is a permit during one operation, while the transaction holds its row lock.
type lockedPermit struct {
	queries *store.Queries
	// stored is the permit as it was before the operation.
	stored store.LockedPermit
	// row is what saveOutcome writes. Operations set the columns that the rules do not govern.
	row store.Permit
	// rules is the state that the rules change.
	rules   *isolation.Permit
	request isolation.Request
	details requestDetails
}

func lockPermit(ctx context.Context, queries *store.Queries, permitID uuid.UUID, now time.Time) (*lockedPermit, error) {
	stored, err := queries.LockAndLoadPermit(ctx, permitID)
	if err != nil {
		return nil, apperror.MapNoRows(err, "permit")
	}
	if stored.Permit.IsDeleted {
		return nil, apperror.NewNotFound("permit")
	}
	today, err := getSiteDate(now, stored.TimeZone)
	if err != nil {
		return nil, err
	}

	caller := identity.GetCaller(ctx)
	actor := isolation.Actor{
		UserID:             caller.UserID,
		DeviceID:           caller.DeviceID,
		HasIssuePermission: caller.HasPermission(api.PermissionIssuePermit),
		CanOverride:        caller.HasPermission(api.PermissionManageUsers) && !caller.IsAPIKey(),
	}
	return &lockedPermit{
		queries: queries,
		stored:  stored,
		row:     stored.Permit,
		rules:   buildIsolationPermit(stored),
		request: isolation.Request{Actor: actor, Now: now, Today: today},
	}, nil
}

func getSiteDate(now time.Time, timeZone string) (time.Time, error) {
	zone, err := time.LoadLocation(timeZone)
	if err != nil {
		return time.Time{}, fmt.Errorf("load site time zone %q: %w", timeZone, err)
	}
	return isolation.GetLocalDate(now, zone), nil
}

func buildIsolationPermit(stored store.LockedPermit) *isolation.Permit {
	permit := &isolation.Permit{
		Number:         stored.Permit.Number,
		State:          stored.Permit.State,
		Version:        stored.Permit.Version,
		AssigneeIDs:    stored.Permit.AssignedUserIds,
		StopWorkReason: stored.Permit.StopWorkReason,
	}

	// In step order, every test comes after its energy point.
	pointsByID := make(map[uuid.UUID]*isolation.EnergyPoint)
	for _, row := range stored.Points {
		if row.Kind == api.StepKindLock {
			pointsByID[row.PointID] = buildIsolationEnergyPoint(row)
			permit.Points = append(permit.Points, pointsByID[row.PointID])
		} else {
			point := pointsByID[row.EnergyPointID]
			point.Tests = append(point.Tests, buildIsolationTest(row))
		}
	}
	for _, row := range stored.Locks {
		point := pointsByID[row.PointID]
		point.Locks = append(point.Locks, buildIsolationLock(row))
	}
	return permit
}

func buildIsolationPoint(row store.ListPermitPointStatesRow) isolation.Point {
	return isolation.Point{
		ID:             row.PointID,
		Code:           row.Code,
		TagUID:         row.TagUID,
		IsScanRequired: row.IsScanRequired,
		State:          row.State,
		Origin: isolation.Origin{
			Version:  row.ActedVersion,
			UserID:   lo.FromPtr(row.ActorID),
			DeviceID: row.ActorDeviceID,
			At:       lo.FromPtr(row.ActedAt),
		},
		Version: row.Version,
	}
}

func buildIsolationEnergyPoint(row store.ListPermitPointStatesRow) *isolation.EnergyPoint {
	return &isolation.EnergyPoint{
		Point:         buildIsolationPoint(row),
		EnergyType:    isolation.EnergyType(row.EnergyType),
		MarkerState:   isolation.MarkerState(*row.MarkerState),
		Invalidations: row.Invalidations,
	}
}

func buildIsolationTest(row store.ListPermitPointStatesRow) *isolation.Test {
	return &isolation.Test{
		Point:         buildIsolationPoint(row),
		Limits:        isolation.Limits{ExpectedValue: *row.ExpectedValue, Tolerance: *row.Tolerance},
		MeasuredValue: row.MeasuredValue,
		IsUnconfirmed: !row.IsConfirmed,
	}
}

func buildIsolationLock(row store.ListPermitLocksRow) *isolation.Lock {
	return &isolation.Lock{
		ID:     row.ID,
		Number: row.LockNumber,
		Origin: isolation.Origin{
			Version:  row.AppliedVersion,
			UserID:   row.OwnerID,
			DeviceID: row.DeviceID,
			At:       row.AppliedAt,
		},
		IsRejected:    row.IsRejected,
		IsUnconfirmed: !row.IsConfirmed,
	}
}
