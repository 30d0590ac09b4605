package realtime_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestPlanRoomIsNotifiedWhenPointLeavesPlan(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.subscribeObserver("plan:join")

	f.Admin.ClearPlanPosition(f.breaker.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"plan:changed"}, socket.readEventNames())
}

func TestPlanRoomIsNotifiedWhenPointIsAddedToPlan(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.subscribeObserver("plan:join")

	f.Admin.SetPlanPosition(f.valve.ID, f.planID, 0.1, 0.1).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"plan:changed"}, socket.readEventNames())
}

func TestPlanRoomIsNotifiedWhenPointIsCreatedOnPlan(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.subscribeObserver("plan:join")
	position := apitest.Object{"planId": f.planID, "planX": 0.1, "planY": 0.1}

	f.CreateEnergyPoint(api.Equipment{ID: f.breaker.EquipmentID}, "Q-102", api.EnergyTypeElectrical, position)

	assert.Equal(t, []string{"plan:changed"}, socket.readEventNames())
}
