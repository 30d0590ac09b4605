package catalogue_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/internal/apitest"
)

// listAuditValues returns "old -> new" of a JSON field for each audit row of the entity, oldest first.
func (f *fixture) listAuditValues(entityID uuid.UUID, field string) []string {
	const query = `SELECT concat(coalesce(old_value ->> $2, 'none'), ' -> ', coalesce(new_value ->> $2, 'none'))
		FROM audit_log WHERE entity_id = $1 AND user_id = $3 ORDER BY id`
	rows, err := f.Pool.Query(f.t.Context(), query, entityID, field, f.Admin.User.ID)
	require.NoError(f.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(f.t, err)
	return values
}

func TestAuditRecordsPointFromCreationToDeletion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.putVoltage(apitest.Object{"expectedValue": 0, "unit": "V", "tolerance": 50}).RequireStatus(http.StatusOK)
	f.Admin.Delete(getEquipmentPath(f.pump)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"none -> 0.5", "0.5 -> 50", "50 -> none"}, f.listAuditValues(f.voltage.ID, "tolerance"))
}

func TestAuditRecordsEachTagChangeOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.BindTag(f.breaker.ID, "04A1B2C3")
	f.BindTag(f.breaker.ID, "04A1B2C3")
	f.Admin.Delete(getPointPath(f.breaker.ID) + "/tag").RequireStatus(http.StatusOK)
	f.Admin.Delete(getPointPath(f.breaker.ID) + "/tag").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"none -> none", "none -> 04A1B2C3", "04A1B2C3 -> none"}, f.listAuditValues(f.breaker.ID, "tagUid"))
}

func TestAuditRecordsTreePublication(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	tree := f.PublishTree(f.pump, f.voltage)

	assert.Equal(t, []string{"none -> draft", "draft -> published"}, f.listAuditValues(tree.ID, "status"))
}
