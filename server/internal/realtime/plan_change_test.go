package realtime_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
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
