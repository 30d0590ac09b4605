package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"hasp/server/migrations"
)

const defaultDatabaseURL = "postgres://localhost:5432/postgres"

// loadConnectionConfig connects once per process, to check that TEST_DATABASE_URL is usable.
var loadConnectionConfig = sync.OnceValues(func() (*pgx.ConnConfig, error) {
	ctx := context.Background()
	conn, err := pgx.Connect(ctx, cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return nil, err
	}
	return conn.Config(), conn.Close(ctx)
})

// CreateDatabase returns the URL of a new, migrated database, which is dropped if the test passes.
// TEST_DATABASE_URL names the PostgreSQL server and a superuser.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	config, err := loadConnectionConfig()
	require.NoError(t, err, "set TEST_DATABASE_URL to a running PostgreSQL server and a superuser")

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		Host:       config.Host,
		Port:       strconv.Itoa(int(config.Port)),
		User:       config.User,
		Password:   config.Password,
		Database:   config.Database,
		// A temporary database need not survive a crash, so commits do not wait for the disk.
		Options: "sslmode=disable&synchronous_commit=off",

		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// migrator implements pgtestdb.Migrator.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return migrations.Apply(config.URL())
}

// DumpDatabase returns every row of every table as text.
func (s *Server) DumpDatabase() string {
	s.t.Helper()
	var dump string
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), "SELECT schema_to_xml('public', false, false, '')::text").Scan(&dump))
	return dump
}

// CountRows returns the number of rows in the table named tableName.
func (s *Server) CountRows(tableName string) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+pgx.Identifier{tableName}.Sanitize()).Scan(&rowCount))
	return rowCount
}

// ExecuteSQL runs statement, for a state that the API cannot produce.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}
