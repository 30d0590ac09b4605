package store

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// RunBatch sends the :exec queries that queue calls in one round trip, in order, after queue has
// returned. Queries that return rows are not deferred. q must belong to a transaction.
func (q *Queries) RunBatch(ctx context.Context, queue func(batch *Queries) error) error {
	deferred := &deferredExec{DBTX: q.db}
	if err := queue(New(deferred)); err != nil {
		return err
	}
	return q.sendBatch(ctx, &deferred.batch)
}

func (q *Queries) sendBatch(ctx context.Context, batch *pgx.Batch) error {
	tx, ok := q.db.(pgx.Tx)
	if !ok {
		return fmt.Errorf("send batch: connection of type %T is not a transaction", q.db)
	}
	return tx.SendBatch(ctx, batch).Close()
}

// deferredExec is a DBTX whose Exec appends to batch.
type deferredExec struct {
	DBTX
	batch pgx.Batch
}

func (d *deferredExec) Exec(_ context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	d.batch.Queue(sql, arguments...)
	return pgconn.CommandTag{}, nil
}
