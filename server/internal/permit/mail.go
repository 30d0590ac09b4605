package permit

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/identity"
	"hasp/server/internal/isolation"
	"hasp/server/internal/mail"
	"hasp/server/internal/store"
)

// queueMail adds the message that event causes, if any, to the outbox. Locks, passed tests and
// removals by their owners cause none.
func (p *lockedPermit) queueMail(ctx context.Context, batch *store.Queries, event isolation.Event, payload api.PermitEventPayload) error {
	var entry mail.Entry
	switch {
	case event.Type == isolation.EventReleased:
		entry.Kind, entry.RecipientIDs = mail.KindAssignment, p.row.AssignedUserIds
	case event.Type == isolation.EventReassigned && p.row.State != isolation.StateDraft:
		entry.Kind, entry.RecipientIDs = mail.KindAssignment, lo.Without(p.row.AssignedUserIds, p.stored.Permit.AssignedUserIds...)
	case event.Type == isolation.EventTestFailed:
		entry.Kind = mail.KindTestFailure
		entry.RecipientIDs = listInvolvedUserIDs(p.row)
		entry.Content.Failure = mail.Failure{
			PointCode:          lo.FromPtr(payload.PointCode),
			Reading:            formatReading(event, payload),
			SourcePermitNumber: event.SourcePermitNumber,
			IsWorkStopped:      p.row.State == isolation.StateInProgress,
		}
	case event.Type == isolation.EventLockOverridden:
		entry.Kind, entry.RecipientIDs = mail.KindOverride, []uuid.UUID{event.Lock.Origin.UserID}
		entry.Content.Override = mail.Override{PointCode: lo.FromPtr(payload.PointCode), LockNumber: event.Lock.Number, Reason: event.Reason}
	default:
		return nil
	}
	entry.At = p.request.Now
	entry.Content.ActorName = identity.GetCaller(ctx).Name
	entry.Content.Permit = mail.DescribePermit(p.row, p.stored.TimeZone)
	return mail.QueueEntry(ctx, batch, entry)
}

func formatReading(event isolation.Event, payload api.PermitEventPayload) string {
	if lo.FromPtr(payload.TestKind) == api.TestKindPassFail {
		return ""
	}
	return strings.TrimSpace(event.MeasuredValue.String() + " " + lo.FromPtr(payload.Unit))
}
