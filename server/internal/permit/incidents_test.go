package permit_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hasp/server/api"
)

// Each test replays the decisive step of a published accident.

// Piper Alpha, 1988: a pump under two permits was restarted while the second was open.
func TestPiperAlphaRestoringOnePermitNamesTheOtherAndLeavesItsLock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	overhaul, valveRepair := f.createStartedPermit(), f.createStartedPermit()
	f.endWork(overhaul)

	actual := decodeResult(f.worker.RemoveLock(overhaul, f.breaker.ID))

	assert.Equal(t, api.PermitStateClosed, actual.Permit.State)
	assert.Equal(t, &[]string{"WP-2027-0002"}, actual.OtherPermitNumbers)
	assert.Equal(t, valveRepair, f.getPermit(valveRepair))
	assert.Len(t, f.listBreakerLocks(valveRepair), 1)
}

// NIOSH FACE 04IA005: a supervisor removed his own lock with a labourer inside an auger.
func TestAugerLastLockStaysOnDuringWork(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createStartedPermit()

	f.worker.RemoveLock(permit, f.breaker.ID).RequireError(http.StatusConflict, "last_lock_required")

	assert.Len(t, f.listBreakerLocks(permit), 1)
}

func TestAugerEachWorkersLockBlocksClosing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	labourer := f.CreateQualifiedWorker()
	permit := f.createStartedPermit(labourer)
	requireOK(labourer.ApplyLock(permit, f.breaker.ID))
	f.endWork(permit)

	afterSupervisor := decodeResult(f.worker.RemoveLock(permit, f.breaker.ID)).Permit
	afterLabourer := decodeResult(labourer.RemoveLock(permit, f.breaker.ID)).Permit

	assert.Equal(t, api.PermitStateRestoring, afterSupervisor.State)
	assert.Equal(t, api.PermitStateClosed, afterLabourer.State)
}

// New York FACE 02NY096: one of three switches was missed, and a colleague borrowed the key.
func TestThreeSwitchesMissedSwitchBlocksStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	second := f.CreateTestPoint(f.CreateEnergyPoint(f.pump, "Q-102", api.EnergyTypeElectrical), "T-102")
	third := f.CreateTestPoint(f.CreateEnergyPoint(f.pump, "Q-103", api.EnergyTypeElectrical), "T-103")
	f.PublishTree(f.pump, f.voltage, second, third)
	permit := f.createIsolatingPermit()
	for _, testPoint := range []api.TestPoint{f.voltage, second} {
		requireOK(f.worker.ApplyLock(permit, testPoint.EnergyPointID))
		requireOK(f.worker.RecordTest(permit, testPoint.ID, passingValue))
	}

	f.sendCommand(permit, "/start").RequireError(http.StatusConflict, "invalid_state")

	expected := []api.StartBlocker{{Code: "point_not_locked", PointCount: 1}, {Code: "test_pending", PointCount: 1}}
	assert.Equal(t, expected, f.getPermit(permit).StartBlockers)
}

func TestThreeSwitchesColleagueCannotRemoveLock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	colleague := f.CreateQualifiedWorker()
	permit := f.createLockedPermit(colleague)

	colleague.RemoveLock(permit, f.breaker.ID).RequireError(http.StatusUnprocessableEntity, "not_lock_owner")

	assert.Len(t, f.listBreakerLocks(permit), 1)
}

// Tosco Avon, 1999: work went ahead after repeated failures to isolate and drain.
func TestToscoAvonFailureBlocksStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createLockedPermit()

	actual := decodeResult(f.worker.RecordTest(permit, f.voltage.ID, failingValue)).Permit

	assert.Equal(t, []api.StartBlocker{{Code: "test_failed", PointCount: 1}}, actual.StartBlockers)
	f.sendCommand(permit, "/start").RequireError(http.StatusConflict, "invalid_state")
}

func TestToscoAvonLaterPassLeavesFailuresInHistory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createLockedPermit()

	for _, measuredValue := range []float64{12, 8.5, 0.3} {
		requireOK(f.worker.RecordTest(permit, f.voltage.ID, measuredValue))
	}

	var actual []float64
	for _, event := range f.listEvents(permit) {
		if event.Type == api.PermitEventTypeTestFailed {
			actual = append(actual, *event.Payload.MeasuredValue)
		}
	}
	assert.Equal(t, []float64{12, 8.5}, actual)
	assert.Equal(t, api.PermitStateReady, f.getPermit(permit).State)
}

// PEMEX Deer Park, 2024: a similar-looking live flange was opened.
func TestDeerParkPointOutsidePermitIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	liveFlange := f.CreateEnergyPoint(f.pump, "V-999", api.EnergyTypeChemical)

	actual := f.worker.ApplyLock(f.createIsolatingPermit(), liveFlange.ID).RequireError(http.StatusUnprocessableEntity, "point_not_in_permit")

	assert.Equal(t, "This point is not part of this permit. Treat it as live.", actual.Reason)
}
