package user_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

type auditEntry struct {
	UserID   *uuid.UUID
	At       time.Time
	Label    string
	OldValue apitest.Object
	NewValue apitest.Object
}

func listAuditEntries(t *testing.T, server *apitest.Server, entityID uuid.UUID) []auditEntry {
	t.Helper()
	rows, err := server.Pool.Query(t.Context(), "SELECT user_id, at, label, old_value, new_value FROM audit_log WHERE entity_id = $1 ORDER BY id", entityID)
	require.NoError(t, err)
	entries, err := pgx.CollectRows(rows, pgx.RowToStructByPos[auditEntry])
	require.NoError(t, err)
	return entries
}

func TestUpdateIsAuditedWithAuthorTimeAndValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateNamedUser("Ana Silva", apitest.LockerProfile)

	server.UpdateUser(worker, apitest.Object{"name": "Ana Costa"}).RequireStatus(http.StatusOK)

	actual := listAuditEntries(t, server, worker.User.ID)[1]
	require.Equal(t, &server.Admin.User.ID, actual.UserID)
	require.Equal(t, apitest.StartTime, actual.At)
	require.Equal(t, "Ana Costa", actual.Label)
	require.Equal(t, "Ana Silva", actual.OldValue["name"])
	require.Equal(t, "Ana Costa", actual.NewValue["name"])
}

func TestCreationAndDeletionAreAudited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for path, id := range map[string]uuid.UUID{
		"/profiles/":            server.CreateProfile().ID,
		"/qualification-types/": server.CreateQualificationType(api.EnergyTypeThermal).ID,
		"/trainings/":           server.AddTraining(server.Admin, "2027-06-01", api.EnergyTypeThermal).ID,
		"/health-certificates/": server.AddHealthCertificate(server.Admin, true, "2026-01-01", "2027-06-01").ID,
	} {
		server.Admin.Delete(path + id.String()).RequireStatus(http.StatusNoContent)

		entries := listAuditEntries(t, server, id)
		require.Len(t, entries, 2, path)
		require.Nil(t, entries[0].OldValue, path)
		require.Equal(t, id.String(), entries[0].NewValue["id"], path)
		require.Equal(t, entries[0].NewValue, entries[1].OldValue, path)
		require.Nil(t, entries[1].NewValue, path)
	}
}
