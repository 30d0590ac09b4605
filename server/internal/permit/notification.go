package permit

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/store"
)

// NotificationChannel is the PostgreSQL channel on which every commit announces the permits that
// it changed, one JSON Notification each.
const NotificationChannel = "permit_changed"

// Notification holds ids only, because a payload of 8,000 bytes would abort the transaction. The
// API's limit of 200 assignees keeps FormerUserIDs below that.
type Notification struct {
	PermitID uuid.UUID `json:"permitId"`
	Version  int       `json:"version"`
	// IsStateChanged is true if the change altered the permit's state or isOpen.
	IsStateChanged bool `json:"isStateChanged"`
	// FormerUserIDs were involved in the permit until this change.
	FormerUserIDs []uuid.UUID `json:"formerUserIds,omitempty"`
}

// Change is the current state of what the notifications about one permit announced.
type Change struct {
	Permit api.Permit
	// IsStateChanged is true if it is true in any of the notifications.
	IsStateChanged bool
	// Points are the rows that changed at or after an announced version, in step order. A changed
	// test always comes with the row of its energy point.
	Points []api.PermitPoint
	// UserIDs are the issuers, the assignees, the lock owners and Notification.FormerUserIDs.
	UserIDs []uuid.UUID
}

// LoadChanges returns one Change for each permit in notifications, which are in commit order.
// queries must belong to a snapshot transaction.
func LoadChanges(ctx context.Context, queries *store.Queries, notifications []Notification) ([]Change, error) {
	merged := mergeNotifications(notifications)
	rows, err := queries.ListPermitsByID(ctx, lo.Keys(merged))
	if err != nil {
		return nil, fmt.Errorf("load %d changed permits: %w", len(merged), err)
	}
	if len(rows) != len(merged) {
		return nil, fmt.Errorf("found %d of %d changed permits", len(rows), len(merged))
	}
	afterVersions := lo.MapValues(merged, func(notification Notification, _ uuid.UUID) int { return notification.Version - 1 })
	snapshots, err := attachPoints(ctx, queries, rows, afterVersions)
	if err != nil {
		return nil, err
	}
	return lo.Map(rows, func(row store.Permit, index int) Change {
		return Change{
			Permit:         snapshots[index].Permit,
			IsStateChanged: merged[row.ID].IsStateChanged,
			Points:         snapshots[index].Points,
			UserIDs:        lo.Union(listInvolvedUserIDs(row), merged[row.ID].FormerUserIDs),
		}
	}), nil
}

// mergeNotifications returns one Notification per permit id, with the earliest Version.
func mergeNotifications(notifications []Notification) map[uuid.UUID]Notification {
	merged := map[uuid.UUID]Notification{}
	for _, notification := range notifications {
		if earlier, ok := merged[notification.PermitID]; ok {
			notification.Version = earlier.Version
			notification.IsStateChanged = earlier.IsStateChanged || notification.IsStateChanged
			notification.FormerUserIDs = lo.Union(earlier.FormerUserIDs, notification.FormerUserIDs)
		}
		merged[notification.PermitID] = notification
	}
	return merged
}

func (p *lockedPermit) queueNotification(ctx context.Context, batch *store.Queries) error {
	payload, err := json.Marshal(Notification{
		PermitID:       p.row.ID,
		Version:        p.row.Version,
		IsStateChanged: p.row.State != p.stored.Permit.State || p.row.IsOpen != p.stored.Permit.IsOpen,
		FormerUserIDs:  lo.Without(listInvolvedUserIDs(p.stored.Permit), listInvolvedUserIDs(p.row)...),
	})
	if err != nil {
		return fmt.Errorf("encode notification for permit %s: %w", p.row.ID, err)
	}
	return batch.NotifyPermitChange(ctx, store.NotifyPermitChangeParams{Channel: NotificationChannel, Payload: string(payload)})
}

func listInvolvedUserIDs(row store.Permit) []uuid.UUID {
	return lo.Union([]uuid.UUID{row.IssuerID, lo.FromPtrOr(row.StartedByID, row.IssuerID)}, row.AssignedUserIds, row.LockOwnerIds)
}
