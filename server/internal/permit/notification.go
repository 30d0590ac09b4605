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

// Change is the current state of what a Notification announced.
type Change struct {
	Permit api.Permit
	// Points are the rows that changed at or after the announced version, in step order. A changed
	// test always comes with the row of its energy point.
	Points []api.PermitPoint
	// UserIDs are the issuers, the assignees, the lock owners and Notification.FormerUserIDs.
	UserIDs []uuid.UUID
}

// LoadChange reads the permit and points of notification from one snapshot.
func LoadChange(ctx context.Context, db *store.DB, notification Notification) (Change, error) {
	var change Change
	err := db.RunSnapshot(ctx, func(queries *store.Queries) error {
		row, err := queries.GetPermit(ctx, notification.PermitID)
		if err != nil {
			return fmt.Errorf("load permit %s: %w", notification.PermitID, err)
		}
		change.Permit = toAPIPermit(row)
		change.UserIDs = lo.Union(listInvolvedUserIDs(row), notification.FormerUserIDs)
		change.Points, err = loadPoints(ctx, queries, row.ID, notification.Version-1)
		return err
	})
	return change, err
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
