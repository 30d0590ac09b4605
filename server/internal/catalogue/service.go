// Package catalogue manages the plant: locations, equipment, points, their tags, and LOTO trees.
package catalogue

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/audit"
	"hasp/server/internal/store"
)

// Service implements the Catalogue and Tree operations of the API.
type Service struct {
	db  *store.DB
	now func() time.Time
}

// NewService returns a Service that stores in db and reads the time from now.
func NewService(db *store.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// transaction is one catalogue write. It holds the global lock, so no other catalogue write and no
// permit release can come between its checks and its changes.
type transaction struct {
	queries *store.Queries
	now     time.Time
}

func (s *Service) runWrite(ctx context.Context, write func(tx transaction) error) error {
	return s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		return write(transaction{queries: queries, now: s.now()})
	})
}

// recordChange writes an audit row. oldValue is nil for a creation, and newValue for a deletion.
func (tx transaction) recordChange(ctx context.Context, entityType api.AuditEntityType, id uuid.UUID, label string, oldValue, newValue any) error {
	return audit.RecordChange(ctx, tx.queries, audit.Change{
		At:         tx.now,
		EntityType: entityType,
		EntityID:   id,
		Label:      label,
		OldValue:   oldValue,
		NewValue:   newValue,
	})
}
