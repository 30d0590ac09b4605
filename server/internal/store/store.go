// Package store gives access to PostgreSQL. sqlc generates its query methods from queries/.
package store

//go:generate env CGO_ENABLED=0 go tool -modfile=../../tools/sqlc/go.mod sqlc generate --file ../../sqlc.yaml

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// defaultMaxConnections replaces pgxpool's one per core, which leaves cores idle during commits.
const defaultMaxConnections = 16

// DB is a connection pool. Its embedded query methods run outside any transaction.
type DB struct {
	*Queries
	Pool *pgxpool.Pool
}

// Open connects to the database at databaseURL. Timestamps are returned in UTC.
func Open(ctx context.Context, databaseURL string) (*DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultMaxConnections
	}
	config.AfterConnect = func(ctx context.Context, conn *pgx.Conn) error {
		registerCodecs(conn.TypeMap())
		// A process that freezes or loses its network would otherwise keep its locks for hours.
		_, err := conn.Exec(ctx, "SET idle_in_transaction_session_timeout = '30s'")
		return err
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	return &DB{Queries: New(pool), Pool: pool}, nil
}

// Close waits for the connections in use, then closes the pool.
func (db *DB) Close() {
	db.Pool.Close()
}

// RunTransaction calls run in a READ COMMITTED transaction, and commits unless run fails.
func (db *DB) RunTransaction(ctx context.Context, run func(*Queries) error) error {
	return db.runWithOptions(ctx, pgx.TxOptions{IsoLevel: pgx.ReadCommitted}, run)
}

// RunLockedTransaction is RunTransaction with the global advisory lock taken first.
func (db *DB) RunLockedTransaction(ctx context.Context, run func(*Queries) error) error {
	return db.RunTransaction(ctx, func(queries *Queries) error {
		if err := queries.AcquireGlobalLock(ctx); err != nil {
			return fmt.Errorf("acquire global lock: %w", err)
		}
		return run(queries)
	})
}

// RunSnapshot calls run in a read-only transaction whose queries all see the same data.
func (db *DB) RunSnapshot(ctx context.Context, run func(*Queries) error) error {
	return db.runWithOptions(ctx, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}, run)
}

func (db *DB) runWithOptions(ctx context.Context, options pgx.TxOptions, run func(*Queries) error) error {
	return pgx.BeginTxFunc(ctx, db.Pool, options, func(tx pgx.Tx) error {
		return run(db.WithTx(tx))
	})
}

// IsConstraintViolation reports whether err is a violation of the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.ConstraintName == constraintName
}
