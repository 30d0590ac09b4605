package permit

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/identity"
	"hasp/server/internal/isolation"
	"hasp/server/internal/mail"
	"hasp/server/internal/store"
)

const overdueReminderInterval = 24 * time.Hour

// QueueOverdueReminders mails the issuer and lock owners of each permit that has locks after its
// planned end, once per overdueReminderInterval. It changes no permit.
func (s *Service) QueueOverdueReminders(ctx context.Context) error {
	now := s.now()
	rows, err := s.db.ListOverduePermits(ctx, now)
	if err != nil {
		return fmt.Errorf("list overdue permits: %w", err)
	}
	for _, row := range rows {
		dueAt := row.Permit.PlannedEnd.Add(now.Sub(row.Permit.PlannedEnd).Truncate(overdueReminderInterval))
		err := mail.QueueEntry(ctx, s.db.Queries, mail.Entry{
			Kind:             mail.KindOverduePermit,
			RecipientIDs:     append(row.Permit.LockOwnerIds, row.Permit.IssuerID),
			Content:          mail.Content{Permit: mail.DescribePermit(row.Permit, row.TimeZone)},
			At:               now,
			DeduplicationKey: fmt.Sprintf("overdue %s %d", row.Permit.ID, dueAt.Unix()),
		})
		if err != nil {
			return fmt.Errorf("queue reminder of permit %s: %w", row.Permit.ID, err)
		}
	}
	return nil
}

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
