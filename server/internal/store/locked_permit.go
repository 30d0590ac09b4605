package store

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// LockedPermit is a permit as of the moment at which its row lock was granted.
type LockedPermit struct {
	Permit   Permit
	TimeZone string
	Points   []ListPermitPointStatesRow
	Locks    []ListPermitLocksRow
}

// LockAndLoadPermit runs LockPermit and the queries that follow it in one round trip. Each is a
// statement of its own, so under READ COMMITTED it sees what the lock's previous holder committed.
func (q *Queries) LockAndLoadPermit(ctx context.Context, id uuid.UUID) (LockedPermit, error) {
	var locked LockedPermit
	var batch pgx.Batch
	queueRow(&batch, &locked.Permit, lockPermit, id)
	batch.Queue(getPermitTimeZone, id).QueryRow(func(row pgx.Row) error {
		return row.Scan(&locked.TimeZone)
	})
	queueRows(&batch, &locked.Points, listPermitPointStates, id)
	queueRows(&batch, &locked.Locks, listPermitLocks, id)
	err := q.sendBatch(ctx, &batch)
	return locked, err
}
