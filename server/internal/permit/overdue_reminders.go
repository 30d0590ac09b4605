package permit

import (
	"context"
	"fmt"
	"time"

	"hasp/server/internal/mail"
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
