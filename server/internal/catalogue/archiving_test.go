package catalogue_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestRestorePointUndoesArchiving(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	archived := apitest.Decode[api.PointRecord](f.Admin.Post(getPointPath(f.voltage.ID)+"/archive", nil))
	restored := apitest.Decode[api.PointRecord](f.Admin.Post(getPointPath(f.voltage.ID)+"/restore", nil))

	assert.True(t, archived.TestPoint.Archived)
	assert.False(t, restored.TestPoint.Archived)
}

func TestRestoreEquipmentUndoesArchiving(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	archived := apitest.Decode[api.Equipment](f.Admin.Post(getEquipmentPath(f.pump)+"/archive", nil))
	restored := apitest.Decode[api.Equipment](f.Admin.Post(getEquipmentPath(f.pump)+"/restore", nil))

	assert.True(t, archived.Archived)
	assert.False(t, restored.Archived)
}

func TestArchivePointRefusesOpenPermit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createOpenPermit(f.pump)

	for code, id := range map[string]uuid.UUID{"Q-101": f.breaker.ID, "T-101": f.voltage.ID} {
		body := f.Admin.Post(getPointPath(id)+"/archive", nil).RequireError(http.StatusConflict, "point_in_use")

		assert.Equal(t, code+" cannot be archived while it is used by open permit WP-2027-0001.", body.Reason)
	}
}

func TestArchivePointAllowsCancelledPermit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createOpenPermit(f.pump)
	f.Admin.Post(apitest.BuildPermitPath(permit, "/cancel"), nil).RequireStatus(http.StatusOK)

	f.Admin.Post(getPointPath(f.breaker.ID)+"/archive", nil).RequireStatus(http.StatusOK)
}

func TestArchiveEquipmentRefusesOpenPermitThatSharesItsPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	standbyPump := f.CreateEquipment(f.area, "P-102")
	f.createOpenPermit(standbyPump)

	for _, equipment := range []api.Equipment{standbyPump, f.pump} {
		f.Admin.Post(getEquipmentPath(equipment)+"/archive", nil).RequireError(http.StatusConflict, "record_in_use")
	}
}

func TestArchivedEquipmentRefusesChangesToItsPointsAndTree(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Admin.Post(getEquipmentPath(f.pump)+"/archive", nil).RequireStatus(http.StatusOK)

	responses := []*apitest.Response{
		f.putBreaker(nil),
		f.putVoltage(apitest.Object{"kind": "pass_fail"}),
		f.putSteps(apitest.BuildSteps(f.voltage)),
	}

	for _, response := range responses {
		assert.Equal(t, "P-101 is archived. Restore it first.", response.RequireError(http.StatusConflict, "archived").Reason)
	}
}

func TestPublishedTreeReportsPointsOfArchivedEquipment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	standbyPump := f.CreateEquipment(f.area, "P-102")
	f.PublishTree(standbyPump, f.voltage)

	f.Admin.Post(getEquipmentPath(f.pump)+"/archive", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"archived_point", "archived_point"}, listErrorCodes(f.getTree(standbyPump).Published.ValidationErrors))
}
