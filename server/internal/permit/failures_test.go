package permit_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestFailureStopsWorkOnOtherPermit(t *testing.T) {
	f := newFixture(t)
	started, tested := f.createStartedPermit(), f.createLockedPermit()

	requireOK(f.worker.RecordTest(tested, f.voltage.ID, failingValue))

	assert.Equal(t, new("Test T-101 failed. Q-101 may still be energised."), f.getPermit(started).StopWorkReason)
	assert.Equal(t, &tested.Number, f.getOnlyEvent(started, "test_failed").Payload.SourcePermitNumber)
}

func TestFailedTestIsAddedToPermitThatLacksIt(t *testing.T) {
	f := newFixture(t)
	tryStart := f.CreateTestPoint(f.breaker, "T-102", apitest.Object{"kind": "pass_fail"})
	fanPermit := f.issuer.CreateReleasedPermit(f.createFan(tryStart), f.worker)

	requireOK(f.worker.RecordTest(f.createLockedPermit(), f.voltage.ID, failingValue))

	assert.Equal(t, []string{"Q-101", "T-102", "T-101"}, listPointCodes(f.listPoints(fanPermit)))
	assert.Equal(t, api.PointStateFailed, f.getPoint(fanPermit, f.voltage.ID).State)
	assert.Equal(t, new("T-101"), f.getOnlyEvent(fanPermit, "test_failed").Payload.PointCode)
}

func TestQueuedFailureArrivingAfterStartStopsWork(t *testing.T) {
	f := newFixture(t)
	permit := f.createReadyPermit()
	requireOK(f.sendCommand(permit, "/start"))

	response := f.worker.RecordTest(permit, f.voltage.ID, failingValue, buildOfflineFields(permit))

	assert.Equal(t, new(true), response.RequireError(http.StatusConflict, "permit_state_changed").IsRecorded)
	assert.NotNil(t, f.getPermit(permit).StopWorkReason)
}

func TestFailureQueuedForCancelledPermitReachesActivePermit(t *testing.T) {
	f := newFixture(t)
	ready, cancelled := f.createReadyPermit(), f.createLockedPermit()
	requireOK(f.sendCommand(cancelled, "/cancel"))

	f.worker.RecordTest(cancelled, f.voltage.ID, failingValue, buildOfflineFields(cancelled)).RequireStatus(http.StatusConflict)

	assert.Equal(t, api.PermitStateIsolating, f.getPermit(ready).State)
}

func TestFailureByUnassignedTesterIsRefusedAndRecorded(t *testing.T) {
	f := newFixture(t)
	permit := f.createReadyPermit()

	f.CreateQualifiedWorker().RecordTest(permit, f.voltage.ID, failingValue).RequireError(http.StatusUnprocessableEntity, "not_assigned")

	assert.Equal(t, api.MarkerCounts{Failed: 1}, f.getPermit(permit).MarkerCounts)
	assert.Equal(t, new(12.0), f.getOnlyEvent(permit, "test_failed").Payload.MeasuredValue)
}

func TestOnlineReadingBeforeLockFailsNothing(t *testing.T) {
	f := newFixture(t)
	permit := f.createIsolatingPermit()

	f.worker.RecordTest(permit, f.voltage.ID, 400).RequireError(http.StatusConflict, "point_not_locked")

	assert.Equal(t, permit, f.getPermit(permit))
}

func TestQueuedPassIsStaleAfterFailureInOtherPermit(t *testing.T) {
	f := newFixture(t)
	colleague := f.CreateQualifiedWorker()
	permit, otherPermit := f.createLockedPermit(), f.createLockedPermit(colleague)
	requireOK(colleague.RecordTest(otherPermit, f.voltage.ID, failingValue))

	response := f.worker.RecordTest(permit, f.voltage.ID, passingValue, buildOfflineFields(permit))

	response.RequireError(http.StatusConflict, "stale_test")
}
