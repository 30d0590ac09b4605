package permit

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/identity"
	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
)

// requestDetails is what history keeps about a request, beyond what the rules report.
type requestDetails struct {
	actionID   *uuid.UUID
	deviceTime *time.Time
	// payload is the base of the first event's payload. Later events are its consequences.
	payload api.PermitEventPayload
}

// queueEvents stores every event of every operation, with whatever has to commit alongside it.
func (p *lockedPermit) queueEvents(ctx context.Context, batch *store.Queries, events []isolation.Event) (err error) {
	details := p.details
	for _, event := range events {
		payload := p.buildPayload(ctx, details.payload, event)
		err = errors.Join(err, batch.InsertPermitEvent(ctx, store.InsertPermitEventParams{
			PermitID:   p.row.ID,
			Type:       api.PermitEventType(event.Type),
			Payload:    payload,
			UserID:     p.request.Actor.UserID,
			APIKeyName: lo.EmptyableToPtr(identity.GetCaller(ctx).APIKeyName),
			DeviceID:   lo.EmptyableToPtr(p.request.Actor.DeviceID),
			ActionID:   details.actionID,
			At:         p.request.Now,
			DeviceTime: details.deviceTime,
		}))
		err = errors.Join(err, p.queueMail(ctx, batch, event, payload))
		details = requestDetails{}

		if event.Type == isolation.EventLockOverridden {
			err = errors.Join(err, batch.InsertOverrideNotice(ctx, store.InsertOverrideNoticeParams{
				UserID: event.Lock.Origin.UserID,
				LockID: event.Lock.ID,
				Reason: event.Reason,
				At:     p.request.Now,
			}))
		}
	}
	return err
}

// buildPayload copies codes and names into the payload, so that history reads the same after the
// records that it mentions have been edited.
func (p *lockedPermit) buildPayload(ctx context.Context, payload api.PermitEventPayload, event isolation.Event) api.PermitEventPayload {
	if point, ok := p.findStoredPoint(event.PointID); ok {
		payload = addPointToPayload(payload, point)
	}
	if event.Lock != nil {
		payload.LockNumber = lo.EmptyableToPtr(event.Lock.Number)
		payload.LockOwnerName = new(p.getLockOwnerName(ctx, event.Lock.ID))
	}
	payload.MeasuredValue = convertOptionalDecimal(event.MeasuredValue)
	payload.Reason = lo.EmptyableToPtr(event.Reason)
	payload.SourcePermitNumber = lo.EmptyableToPtr(event.SourcePermitNumber)
	return payload
}

func addPointToPayload(payload api.PermitEventPayload, point store.ListPermitPointStatesRow) api.PermitEventPayload {
	payload.PointID = &point.PointID
	payload.PointCode = &point.Code
	payload.TestKind = (*api.TestKind)(point.TestKind)
	payload.Unit = lo.EmptyableToPtr(lo.FromPtr(point.Unit))
	return payload
}

func (p *lockedPermit) findStoredPoint(pointID uuid.UUID) (store.ListPermitPointStatesRow, bool) {
	return lo.Find(p.stored.Points, func(row store.ListPermitPointStatesRow) bool { return row.PointID == pointID })
}

func (p *lockedPermit) getLockOwnerName(ctx context.Context, lockID uuid.UUID) string {
	for _, lock := range p.stored.Locks {
		if lock.ID == lockID {
			return lock.OwnerName
		}
	}
	// A lock that is not stored yet was applied by this request.
	return identity.GetCaller(ctx).Name
}
