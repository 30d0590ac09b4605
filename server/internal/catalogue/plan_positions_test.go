package catalogue_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestSetPlanPositionAcceptsCorner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	plan := f.CreateFloorPlan(f.area)

	point := apitest.Decode[api.EnergyPoint](f.Admin.SetPlanPosition(f.breaker.ID, plan.ID, 0, 1))

	assert.Equal(t, []any{&plan.ID, new(0.0), new(1.0)}, []any{point.PlanID, point.PlanX, point.PlanY})
}

func TestSetPlanPositionRefusesPositionOutsideImage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Admin.SetPlanPosition(f.breaker.ID, f.CreateFloorPlan(f.area).ID, 1.01, 0.5)

	assert.Contains(t, response.RequireFieldErrors(), "planX")
}

func TestSetPlanPositionRefusesPlanAtOtherSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	plan := f.CreateFloorPlan(f.CreateSite("North Works"))

	response := f.Admin.SetPlanPosition(f.breaker.ID, plan.ID, 0.5, 0.5)

	assert.Equal(t, "Choose a floor plan at the equipment's site.", response.RequireFieldErrors()["planId"])
}

func TestSetPlanPositionRefusesArchivedPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Admin.Post(getPointPath(f.breaker.ID)+"/archive", nil).RequireStatus(http.StatusOK)

	f.Admin.SetPlanPosition(f.breaker.ID, f.CreateFloorPlan(f.area).ID, 0.5, 0.5).RequireError(http.StatusConflict, "archived")
}

func TestSetPlanPositionRefusesTestPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Admin.SetPlanPosition(f.voltage.ID, f.CreateFloorPlan(f.area).ID, 0.5, 0.5).RequireStatus(http.StatusNotFound)
}

func TestSetPlanPositionNeedsEitherManagePermission(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	plan := f.CreateFloorPlan(f.area)
	expectedStatuses := map[api.Permission]int{
		api.PermissionManageUsers:     http.StatusOK,
		api.PermissionManageCatalogue: http.StatusOK,
		api.PermissionIssuePermit:     http.StatusForbidden,
	}

	for permission, expected := range expectedStatuses {
		client := f.CreateUser(f.CreateProfile(permission).Name)

		assert.Equal(t, expected, client.SetPlanPosition(f.breaker.ID, plan.ID, 0.5, 0.5).Status, permission)
	}
}

func TestClearPlanPositionRemovesPointFromPlan(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPlanWithBreaker()

	point := apitest.Decode[api.EnergyPoint](f.Admin.ClearPlanPosition(f.breaker.ID))

	assert.Nil(t, point.PlanID)
}

func TestClearPlanPositionLeavesUnplacedPointUnchanged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := apitest.Decode[api.EnergyPoint](f.Admin.ClearPlanPosition(f.breaker.ID))

	assert.Equal(t, f.breaker, actual)
}
