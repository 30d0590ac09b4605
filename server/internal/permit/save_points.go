package permit

import (
	"context"
	"errors"

	"github.com/samber/lo"

	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
)

// queueAddedTests stores the definition of a test that the permit took from another one.
func (p *lockedPermit) queueAddedTests(ctx context.Context, batch *store.Queries, events []isolation.Event) (err error) {
	for _, event := range events {
		if event.IsTestCopied {
			err = errors.Join(err, batch.CopyFailedTest(ctx, store.CopyFailedTestParams{
				PermitID:           p.row.ID,
				Version:            p.row.Version,
				SourcePermitNumber: event.SourcePermitNumber,
				PointID:            event.PointID,
			}))
		}
	}
	return err
}

func (p *lockedPermit) queueChangedPoints(ctx context.Context, batch *store.Queries) (err error) {
	for _, point := range p.rules.Points {
		if point.Version != p.row.Version {
			continue
		}
		params := p.buildPointParams(point.Point)
		params.MarkerState = new(string(point.MarkerState))
		params.IsConfirmed = !point.HasUnconfirmedLock()
		params.Invalidations = point.Invalidations
		err = errors.Join(err, batch.UpdatePermitPoint(ctx, params))

		for _, test := range point.Tests {
			if test.Version != p.row.Version {
				continue
			}
			params := p.buildPointParams(test.Point)
			params.IsConfirmed = !test.IsUnconfirmed
			params.MeasuredValue = test.MeasuredValue
			err = errors.Join(err, batch.UpdatePermitPoint(ctx, params))
		}
	}
	return err
}

func (p *lockedPermit) buildPointParams(point isolation.Point) store.UpdatePermitPointParams {
	return store.UpdatePermitPointParams{
		PermitID:      p.row.ID,
		PointID:       point.ID,
		State:         point.State,
		ActorID:       lo.EmptyableToPtr(point.Origin.UserID),
		ActorDeviceID: point.Origin.DeviceID,
		ActedAt:       lo.EmptyableToPtr(point.Origin.At),
		ActedVersion:  point.Origin.Version,
		Version:       point.Version,
	}
}

func (p *lockedPermit) queueChangedLocks(ctx context.Context, batch *store.Queries) (err error) {
	for _, point := range p.rules.Points {
		for _, lock := range point.Locks {
			if lock.Version != p.row.Version {
				continue
			}
			err = errors.Join(err, batch.UpsertPermitLock(ctx, store.UpsertPermitLockParams{
				ID:             lock.ID,
				PermitID:       p.row.ID,
				PointID:        point.ID,
				OwnerID:        lock.Origin.UserID,
				LockNumber:     lock.Number,
				DeviceID:       lock.Origin.DeviceID,
				AppliedAt:      lock.Origin.At,
				AppliedVersion: lock.Origin.Version,
				IsConfirmed:    !lock.IsUnconfirmed,
				IsRejected:     lock.IsRejected,
			}))
		}
	}
	return err
}

func (p *lockedPermit) queueRemovedLocks(ctx context.Context, batch *store.Queries, events []isolation.Event) (err error) {
	for _, event := range events {
		if event.IsRemoval() {
			err = errors.Join(err, batch.MarkPermitLockRemoved(ctx, store.MarkPermitLockRemovedParams{
				ID:        event.Lock.ID,
				RemovedAt: &p.request.Now,
				RemovedBy: &p.request.Actor.UserID,
			}))
		}
	}
	return err
}
