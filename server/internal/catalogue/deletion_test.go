package catalogue_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestDeleteEquipmentDeletesItsPointsAndDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.SaveTreeDraft(f.pump, f.voltage)

	f.Admin.Delete(getEquipmentPath(f.pump)).RequireStatus(http.StatusNoContent)

	for _, path := range []string{getEquipmentPath(f.pump), getPointPath(f.breaker.ID), getPointPath(f.voltage.ID), "/trees/" + draft.ID.String()} {
		f.Admin.Get(path).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestDeleteEquipmentRefusesPublishedTree(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishTree(f.pump, f.voltage)

	body := f.Admin.Delete(getEquipmentPath(f.pump)).RequireError(http.StatusConflict, "record_in_use")

	assert.Equal(t, "P-101 has a published LOTO tree, so it can only be archived.", body.Reason)
}

func TestDeleteEquipmentRefusesPointInAnotherTree(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishTree(f.CreateEquipment(f.area, "P-102"), f.voltage)

	body := f.Admin.Delete(getEquipmentPath(f.pump)).RequireError(http.StatusConflict, "point_in_use")

	assert.Equal(t, "P-101 is used in a LOTO tree published for P-102, so it can only be archived.", body.Reason)
}

func TestDeleteEnergyPointDeletesOnlyItsTestPoints(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	valve := f.CreateEnergyPoint(f.pump, "V-101", api.EnergyTypeHydraulic)
	gauge := f.CreateTestPoint(valve, "PG-1")

	f.Admin.Delete(getPointPath(f.breaker.ID)).RequireStatus(http.StatusNoContent)

	actual := apitest.Decode[api.EquipmentPoints](f.Admin.Get(getEquipmentPath(f.pump) + "/points"))
	assert.Equal(t, api.EquipmentPoints{EnergyPoints: []api.EnergyPoint{valve}, TestPoints: []api.TestPoint{gauge}}, actual)
}

func TestDeletePointRefusesPointOfRetiredTree(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishTree(f.pump, f.voltage)
	f.PublishTree(f.pump, f.CreateTestPoint(f.breaker, "T-102"))

	f.Admin.Delete(getPointPath(f.voltage.ID)).RequireError(http.StatusConflict, "point_in_use")
}

func TestDraftReportsStepsOfDeletedPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SaveTreeDraft(f.pump, f.voltage)

	f.Admin.Delete(getPointPath(f.breaker.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"unknown_point", "unknown_point"}, listErrorCodes(f.getTree(f.pump).Draft.ValidationErrors))
}

func TestPlannerCannotDeleteAnotherUsersRecords(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	planner := f.CreateUser(apitest.PlannerProfile)

	for _, path := range []string{getEquipmentPath(f.pump), getPointPath(f.voltage.ID)} {
		planner.Delete(path).RequireError(http.StatusForbidden, "permission_denied")
	}
}

func TestCreatorAndAdministratorCanDeleteDraftEquipment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	planner := f.CreateUser(apitest.PlannerProfile)

	for _, client := range []*apitest.Client{planner, f.Admin} {
		boiler := apitest.Decode[api.Equipment](planner.Post("/equipment", apitest.Object{"locationId": f.area.ID, "code": "B-1", "name": "Boiler"}))

		client.Delete(getEquipmentPath(boiler)).RequireStatus(http.StatusNoContent)
	}
}
