// Package audit records and lists who changed the data that isolation decisions depend on.
package audit

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/identity"
	"hasp/server/internal/store"
)

// Change describes one creation (OldValue is nil), update, or deletion (NewValue is nil).
type Change struct {
	At         time.Time
	EntityType api.AuditEntityType
	EntityID   uuid.UUID
	// Label is the name or code by which users know the entity.
	Label    string
	OldValue any
	NewValue any
}

// Redacted is the OldValue or NewValue of a secret, whose change is recorded without its value.
var Redacted = struct{}{}

// RecordChange stores change, with the caller in ctx as its author.
// queries must belong to the transaction that makes the change.
func RecordChange(ctx context.Context, queries *store.Queries, change Change) error {
	oldValue, err := encodeValue(change.OldValue)
	if err != nil {
		return fmt.Errorf("encode OldValue of %s %s: %w", change.EntityType, change.EntityID, err)
	}
	newValue, err := encodeValue(change.NewValue)
	if err != nil {
		return fmt.Errorf("encode NewValue of %s %s: %w", change.EntityType, change.EntityID, err)
	}
	return queries.InsertAuditEntry(ctx, store.InsertAuditEntryParams{
		UserID:     lo.EmptyableToPtr(identity.GetCaller(ctx).UserID),
		At:         change.At,
		EntityType: string(change.EntityType),
		EntityID:   change.EntityID,
		Label:      change.Label,
		OldValue:   oldValue,
		NewValue:   newValue,
	})
}

// encodeValue maps a nil value to SQL NULL rather than to JSON null.
func encodeValue(value any) (json.RawMessage, error) {
	if value == nil {
		return nil, nil
	}
	return json.Marshal(value)
}
