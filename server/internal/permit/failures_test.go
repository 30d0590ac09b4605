package permit_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestFailureStopsWorkOnOtherPermit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started, tested := f.createStartedPermit(), f.createLockedPermit()

	requireOK(f.worker.RecordTest(tested, f.voltage.ID, failingValue))

	assert.Equal(t, new("Test T-101 failed. Q-101 may still be energised."), f.getPermit(started).StopWorkReason)
	assert.Equal(t, &tested.Number, f.getOnlyEvent(started, "test_failed").Payload.SourcePermitNumber)
}

func TestFailedTestIsAddedToPermitThatLacksIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	tryStart := f.CreateTestPoint(f.breaker, "T-102", apitest.Object{"kind": "pass_fail"})
	fanPermit := f.issuer.CreateReleasedPermit(f.createFan(tryStart), f.worker)

	requireOK(f.worker.RecordTest(f.createLockedPermit(), f.voltage.ID, failingValue))

	assert.Equal(t, []string{"Q-101", "T-102", "T-101"}, listPointCodes(f.listPoints(fanPermit)))
	assert.Equal(t, api.PointStateFailed, f.getPoint(fanPermit, f.voltage.ID).State)
	assert.Equal(t, new("T-101"), f.getOnlyEvent(fanPermit, "test_failed").Payload.PointCode)
}

func TestQueuedFailureArrivingAfterStartStopsWork(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createReadyPermit()
	requireOK(f.sendCommand(permit, "/start"))

	response := f.worker.RecordTest(permit, f.voltage.ID, failingValue, buildOfflineFields(permit))

	assert.Equal(t, new(true), response.RequireError(http.StatusConflict, "permit_state_changed").IsRecorded)
	assert.NotNil(t, f.getPermit(permit).StopWorkReason)
}

func TestFailureQueuedForCancelledPermitReachesActivePermit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ready, cancelled := f.createReadyPermit(), f.createLockedPermit()
	requireOK(f.sendCommand(cancelled, "/cancel"))

	f.worker.RecordTest(cancelled, f.voltage.ID, failingValue, buildOfflineFields(cancelled)).RequireStatus(http.StatusConflict)

	assert.Equal(t, api.PermitStateIsolating, f.getPermit(ready).State)
}

func TestFailureByUnassignedTesterIsRefusedAndRecorded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createReadyPermit()

	f.CreateQualifiedWorker().RecordTest(permit, f.voltage.ID, failingValue).RequireError(http.StatusUnprocessableEntity, "not_assigned")

	assert.Equal(t, api.MarkerCounts{Failed: 1}, f.getPermit(permit).MarkerCounts)
	assert.Equal(t, new(12.0), f.getOnlyEvent(permit, "test_failed").Payload.MeasuredValue)
}

func TestOnlineReadingBeforeLockFailsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createIsolatingPermit()

	f.worker.RecordTest(permit, f.voltage.ID, 400).RequireError(http.StatusConflict, "point_not_locked")

	assert.Equal(t, permit, f.getPermit(permit))
}

func TestQueuedPassIsStaleAfterFailureInOtherPermit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	colleague := f.CreateQualifiedWorker()
	permit, otherPermit := f.createLockedPermit(), f.createLockedPermit(colleague)
	requireOK(colleague.RecordTest(otherPermit, f.voltage.ID, failingValue))

	response := f.worker.RecordTest(permit, f.voltage.ID, passingValue, buildOfflineFields(permit))

	response.RequireError(http.StatusConflict, "stale_test")
}

func TestLooserLimitsCannotClearFailure(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	olderPermit := f.createLockedPermit()
	requireOK(f.Admin.Put("/test-points/"+f.voltage.ID.String(), apitest.Object{
		"version": f.voltage.Version, "code": "T-101", "method": "Measure", "expectedValue": 0, "unit": "V", "tolerance": 0.1,
	}))
	requireOK(f.worker.RecordTest(f.createLockedPermit(), f.voltage.ID, 0.4))

	requireOK(f.worker.RecordTest(olderPermit, f.voltage.ID, 0.4))

	assert.Equal(t, api.MarkerCounts{Failed: 1}, f.getPermit(olderPermit).MarkerCounts)
}

func TestPermitReleasedDuringFailureGainsFailedTest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	tryStart := f.CreateTestPoint(f.breaker, "T-102", apitest.Object{"kind": "pass_fail"})
	requireOK(f.worker.RecordTest(f.createLockedPermit(), f.voltage.ID, failingValue))
	fanPermit := f.issuer.CreateReleasedPermit(f.createFan(tryStart), f.worker)
	requireOK(f.worker.ApplyLock(fanPermit, f.breaker.ID))

	actual := decodeResult(f.worker.RecordTest(fanPermit, tryStart.ID, 0)).Permit

	assert.Equal(t, []api.StartBlocker{{Code: "test_pending", PointCount: 1}}, actual.StartBlockers)
}

func TestOnlineFailureBeforeLockStopsWorkOfPermitThatLockedThePoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started := f.createStartedPermit()

	f.worker.RecordTest(f.createIsolatingPermit(), f.voltage.ID, 400).RequireError(http.StatusConflict, "point_not_locked")

	assert.NotNil(t, f.getPermit(started).StopWorkReason)
}

func TestFailureMailsIssuerWhoStartedTheWork(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit, nightIssuer := f.createReadyPermit(), f.CreateUser(apitest.IssuerProfile)
	requireOK(nightIssuer.Post(apitest.BuildPermitPath(permit, "/start"), nil))
	f.DeliverMail()

	requireOK(f.worker.RecordTest(permit, f.voltage.ID, failingValue))

	f.requireRecipients(f.DeliverMail(), f.issuer, nightIssuer, f.worker)
}

func TestEachFailureDuringWorkUpdatesStopTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createStartedPermit()
	requireOK(f.worker.RecordTest(permit, f.voltage.ID, failingValue))
	f.Clock.Advance(time.Minute)

	requireOK(f.worker.RecordTest(permit, f.voltage.ID, failingValue))

	assert.Equal(t, new(apitest.StartTime.Add(time.Minute)), f.getPermit(permit).WorkStoppedAt)
}
