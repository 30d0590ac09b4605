package store

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// PermitRows are points of one permit, with the padlocks on them.
type PermitRows struct {
	Points []ListPermitPointsRow
	Locks  []ListPermitLocksRow
}

// LoadPermitRows returns one result for each element of selections, in one round trip.
func (q *Queries) LoadPermitRows(ctx context.Context, selections []ListPermitPointsParams) ([]PermitRows, error) {
	results := make([]PermitRows, len(selections))
	var batch pgx.Batch
	for index, selection := range selections {
		queueRows(&batch, &results[index].Points, listPermitPoints, selection.PermitID, selection.AfterVersion)
		queueRows(&batch, &results[index].Locks, listLocksOfChangedPoints, selection.PermitID, selection.AfterVersion)
	}
	err := q.sendBatch(ctx, &batch)
	return results, err
}
