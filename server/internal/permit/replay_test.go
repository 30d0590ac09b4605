package permit_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestReplayedPassReturnsCurrentStateAndChangesNothing(t *testing.T) {
	f := newFixture(t)
	permit, sameID := f.createLockedPermit(), apitest.Object{"actionId": uuid.New()}
	requireOK(f.worker.RecordTest(permit, f.voltage.ID, passingValue, sameID))
	afterFailure := decodeResult(f.worker.RecordTest(permit, f.voltage.ID, failingValue))

	actual := decodeResult(f.worker.RecordTest(permit, f.voltage.ID, passingValue, sameID))

	assert.Equal(t, afterFailure, actual)
}

func TestReplayedRefusalStaysRefused(t *testing.T) {
	f := newFixture(t)
	permit, sameID := f.createIsolatingPermit(), apitest.Object{"actionId": uuid.New()}
	f.worker.RecordTest(permit, f.voltage.ID, passingValue, sameID).RequireStatus(http.StatusConflict)
	requireOK(f.worker.ApplyLock(permit, f.breaker.ID))

	f.worker.RecordTest(permit, f.voltage.ID, passingValue, sameID).RequireError(http.StatusConflict, "point_not_locked")
}

func TestReplayedRefusedFailureIsRecordedOnce(t *testing.T) {
	f := newFixture(t)
	permit, sameID := f.createLockedPermit(), apitest.Object{"actionId": uuid.New()}
	f.Admin.RecordTest(permit, f.voltage.ID, failingValue, sameID).RequireStatus(http.StatusUnprocessableEntity)

	actual := f.Admin.RecordTest(permit, f.voltage.ID, failingValue, sameID).RequireError(http.StatusUnprocessableEntity, "not_assigned")

	assert.Equal(t, new(true), actual.IsRecorded)
	assert.Equal(t, []string{"created", "released", "lock_applied", "test_failed"}, f.listEventTypes(permit))
}

func TestConcurrentReplaysApplyOnce(t *testing.T) {
	f := newFixture(t)
	permit, sameID := f.createIsolatingPermit(), apitest.Object{"actionId": uuid.New()}
	applyLock := func() *apitest.Response { return f.worker.ApplyLock(permit, f.breaker.ID, sameID) }

	first, second := f.raceRequests(permit, applyLock, applyLock)

	assert.Equal(t, decodeResult(first), decodeResult(second))
	assert.Equal(t, []string{"created", "released", "lock_applied"}, f.listEventTypes(permit))
}

func TestAnotherUsersActionIDIsSeparateAction(t *testing.T) {
	f := newFixture(t)
	colleague := f.CreateQualifiedWorker()
	permit, sameID := f.createIsolatingPermit(colleague), apitest.Object{"actionId": uuid.New()}
	requireOK(f.worker.ApplyLock(permit, f.breaker.ID, sameID))

	actual := decodeResult(colleague.ApplyLock(permit, f.breaker.ID, sameID))

	assert.Equal(t, 2, actual.Permit.LockCount)
}

func TestReusedActionIDWithOtherReadingIsRefused(t *testing.T) {
	f := newFixture(t)
	permit, sameID := f.createLockedPermit(), apitest.Object{"actionId": uuid.New()}
	requireOK(f.worker.RecordTest(permit, f.voltage.ID, failingValue, sameID))

	response := f.worker.RecordTest(permit, f.voltage.ID, passingValue, sameID)

	assert.Contains(t, response.RequireFieldErrors(), "actionId")
	assert.Equal(t, api.MarkerCounts{Failed: 1}, f.getPermit(permit).MarkerCounts)
}
