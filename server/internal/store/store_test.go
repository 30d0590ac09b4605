package store_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hasp/server/internal/apitest"
	"hasp/server/internal/store"
)

func TestConnectionsHaveIdleTransactionTimeout(t *testing.T) {
	t.Parallel()
	db, err := store.Open(t.Context(), apitest.CreateDatabase(t))
	require.NoError(t, err)
	defer db.Close()

	var actual string
	require.NoError(t, db.Pool.QueryRow(t.Context(), "SHOW idle_in_transaction_session_timeout").Scan(&actual))

	require.Equal(t, "30s", actual)
}
