package audit

import (
	"context"
	"fmt"
	"regexp"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/internal/store"
)

// unknownLabel stands for a record that has no entry in the log.
const unknownLabel = "Unknown"

var quotedIDPattern = regexp.MustCompile(`"([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})"`)

// labelHistory holds the labels of entities, oldest first, by entity id. It comes from the log
// itself, so an entry reads the same after a record that it mentions is renamed or deleted.
type labelHistory map[string][]store.ListAuditLabelsRow

// loadLabelHistory covers every id in the old and new values of rows.
func loadLabelHistory(ctx context.Context, queries *store.Queries, rows []store.ListAuditEntriesRow) (labelHistory, error) {
	var entityIDs []uuid.UUID
	for _, row := range rows {
		for _, match := range quotedIDPattern.FindAllSubmatch(slices.Concat(row.OldValue, row.NewValue), -1) {
			entityIDs = append(entityIDs, uuid.MustParse(string(match[1])))
		}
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
