package audit

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/internal/store"
)

// unknownLabel stands for a record that has no entry in the log.
const unknownLabel = "Unknown"

// labelHistory holds the labels of entities, oldest first, by entity id. It comes from the log
// itself, so an entry reads the same after a record that it mentions is renamed or deleted.
type labelHistory map[string][]store.ListAuditLabelsRow

// loadLabelHistory covers every entity that records mention.
func loadLabelHistory(ctx context.Context, queries *store.Queries, records []record) (labelHistory, error) {
	var entityIDs []uuid.UUID
	for _, record := range records {
		entityIDs = append(entityIDs, record.listEntityIDs()...)
	}
	labels, err := queries.ListAuditLabels(ctx, lo.Uniq(entityIDs))
	if err != nil {
		return nil, fmt.Errorf("list audit labels: %w", err)
	}
	return lo.GroupBy(labels, func(row store.ListAuditLabelsRow) string { return row.EntityID.String() }), nil
}

// getLabel returns the label that an entity had when the entry with entryID was written.
func (h labelHistory) getLabel(entityID string, entryID int64) string {
	for _, row := range slices.Backward(h[entityID]) {
		if row.ID <= entryID {
			return row.Label
		}
	}
	return unknownLabel
}
