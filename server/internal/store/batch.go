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

// batchSender is a pool or a transaction.
type batchSender interface {
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

func (q *Queries) sendBatch(ctx context.Context, batch *pgx.Batch) error {
	sender, ok := q.db.(batchSender)
	if !ok {
		return fmt.Errorf("connection of type %T cannot send a batch", q.db)
	}
	return sender.SendBatch(ctx, batch).Close()
}

// queueRows adds a generated query to batch. Sending the batch stores the query's rows in result.
func queueRows[Row any](batch *pgx.Batch, result *[]Row, sql string, arguments ...any) {
	batch.Queue(sql, arguments...).Query(func(rows pgx.Rows) (err error) {
		*result, err = pgx.CollectRows(rows, pgx.RowToStructByPos[Row])
		return err
	})
}

// queueRow is queueRows for a query that returns one row. Without a row, the batch fails with pgx.ErrNoRows.
func queueRow[Row any](batch *pgx.Batch, result *Row, sql string, arguments ...any) {
	batch.Queue(sql, arguments...).Query(func(rows pgx.Rows) (err error) {
		*result, err = pgx.CollectOneRow(rows, pgx.RowToStructByPos[Row])
		return err
	})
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
