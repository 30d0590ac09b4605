package permit

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
)

// saveOutcome stores what the operation changed, in one round trip.
func (p *lockedPermit) saveOutcome(ctx context.Context, outcome isolation.Outcome) error {
	return p.queries.RunBatch(ctx, func(batch *store.Queries) error {
		return p.queueWrites(ctx, batch, outcome)
	})
}

func (p *lockedPermit) queueWrites(ctx context.Context, batch *store.Queries, outcome isolation.Outcome) error {
	if len(outcome.Events) == 0 {
		return nil
	}
	p.updateRow()
	p.recordStartsAndStops(outcome.Events)
	return errors.Join(
		p.queuePermit(ctx, batch),
		p.queueAddedTests(ctx, batch, outcome.Events),
		p.queueChangedPoints(ctx, batch),
		p.queueChangedLocks(ctx, batch),
		p.queueRemovedLocks(ctx, batch, outcome.Events),
		p.queueEvents(ctx, batch, outcome.Events),
		p.queueNotification(ctx, batch),
	)
}

// updateRow copies the conclusions of the rules to the permit's row.
func (p *lockedPermit) updateRow() {
	row, rules := &p.row, p.rules
	if row.State != rules.State {
		row.State, row.StateChangedAt = rules.State, p.request.Now
	}
	row.Version = rules.Version
	row.AssignedUserIds = rules.AssigneeIDs
	row.StopWorkReason = rules.StopWorkReason
	row.IsOpen = rules.IsOpen()

	row.StartBlockers = lo.Map(rules.ListStartBlockers(), func(blocker isolation.StartBlocker, _ int) api.StartBlocker {
		return api.StartBlocker{Code: api.StartBlockerCode(blocker.Code), PointCount: blocker.PointCount}
	})
	markerCounts := rules.CountMarkers()
	row.MarkerCounts = api.MarkerCounts{
		Failed:   markerCounts[isolation.MarkerFailed],
		Unlocked: markerCounts[isolation.MarkerUnlocked],
		Locked:   markerCounts[isolation.MarkerLocked],
		Tested:   markerCounts[isolation.MarkerTested],
	}
	locks := rules.ListLocks()
	row.LockCount = len(locks)
	row.LockOwnerIds = lo.UniqMap(locks, func(lock *isolation.Lock, _ int) uuid.UUID { return lock.Origin.UserID })
}

func (p *lockedPermit) recordStartsAndStops(events []isolation.Event) {
	for _, event := range events {
		if event.Type == isolation.EventStarted || event.Type == isolation.EventResumed {
			p.row.StartedByID = new(p.request.Actor.UserID)
		}
		if event.Type == isolation.EventWorkStopped {
			p.row.WorkStoppedAt = new(normalizeTime(p.request.Now))
		}
	}
}

func (p *lockedPermit) queuePermit(ctx context.Context, batch *store.Queries) error {
	return batch.UpdatePermit(ctx, store.UpdatePermitParams{
		ID:                   p.row.ID,
		Title:                p.row.Title,
		Description:          p.row.Description,
		AssignedUserIds:      p.row.AssignedUserIds,
		PlannedStart:         p.row.PlannedStart,
		PlannedEnd:           p.row.PlannedEnd,
		EquipmentID:          p.row.EquipmentID,
		EquipmentCode:        p.row.EquipmentCode,
		EquipmentName:        p.row.EquipmentName,
		SiteID:               p.row.SiteID,
		TreeVersion:          p.row.TreeVersion,
		ShutdownInstructions: p.row.ShutdownInstructions,
		RestoreInstructions:  p.row.RestoreInstructions,
		State:                p.row.State,
		StateChangedAt:       p.row.StateChangedAt,
		StopWorkReason:       p.row.StopWorkReason,
		WorkStoppedAt:        p.row.WorkStoppedAt,
		StartedByID:          p.row.StartedByID,
		Version:              p.row.Version,
		IsDeleted:            p.row.IsDeleted,
		StartBlockers:        p.row.StartBlockers,
		MarkerCounts:         p.row.MarkerCounts,
		LockCount:            p.row.LockCount,
		LockOwnerIds:         p.row.LockOwnerIds,
		IsOpen:               p.row.IsOpen,
	})
}
