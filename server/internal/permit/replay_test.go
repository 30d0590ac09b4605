package permit_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestReplayedPassReturnsCurrentStateAndChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit, sameID := f.createLockedPermit(), apitest.Object{"actionId": uuid.New()}
	requireOK(f.worker.RecordTest(permit, f.voltage.ID, passingValue, sameID))
	afterFailure := decodeResult(f.worker.RecordTest(permit, f.voltage.ID, failingValue))

	actual := decodeResult(f.worker.RecordTest(permit, f.voltage.ID, passingValue, sameID))

	assert.Equal(t, afterFailure, actual)
}

func TestReplayedRefusalStaysRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit, sameID := f.createIsolatingPermit(), apitest.Object{"actionId": uuid.New()}
	f.worker.RecordTest(permit, f.voltage.ID, passingValue, sameID).RequireStatus(http.StatusConflict)
	requireOK(f.worker.ApplyLock(permit, f.breaker.ID))

	f.worker.RecordTest(permit, f.voltage.ID, passingValue, sameID).RequireError(http.StatusConflict, "point_not_locked")
}

func TestReplayedRefusedFailureIsRecordedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit, sameID := f.createLockedPermit(), apitest.Object{"actionId": uuid.New()}
	f.Admin.RecordTest(permit, f.voltage.ID, failingValue, sameID).RequireStatus(http.StatusUnprocessableEntity)

	actual := f.Admin.RecordTest(permit, f.voltage.ID, failingValue, sameID).RequireError(http.StatusUnprocessableEntity, "not_assigned")

	assert.Equal(t, new(true), actual.IsRecorded)
	assert.Equal(t, []string{"created", "released", "lock_applied", "test_failed"}, f.listEventTypes(permit))
}

func TestConcurrentReplaysApplyOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit, sameID := f.createIsolatingPermit(), apitest.Object{"actionId": uuid.New()}
	applyLock := func() *apitest.Response { return f.worker.ApplyLock(permit, f.breaker.ID, sameID) }

	first, second := f.raceRequests(permit, applyLock, applyLock)

	assert.Equal(t, decodeResult(first), decodeResult(second))
	assert.Equal(t, []string{"created", "released", "lock_applied"}, f.listEventTypes(permit))
}

func TestAnotherUsersActionIDIsSeparateAction(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	colleague := f.CreateQualifiedWorker()
	permit, sameID := f.createIsolatingPermit(colleague), apitest.Object{"actionId": uuid.New()}
	requireOK(f.worker.ApplyLock(permit, f.breaker.ID, sameID))

	actual := decodeResult(colleague.ApplyLock(permit, f.breaker.ID, sameID))

	assert.Equal(t, 2, actual.Permit.LockCount)
}

func TestReusedActionIDWithOtherReadingIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit, sameID := f.createLockedPermit(), apitest.Object{"actionId": uuid.New()}
	requireOK(f.worker.RecordTest(permit, f.voltage.ID, failingValue, sameID))

	response := f.worker.RecordTest(permit, f.voltage.ID, passingValue, sameID)

	assert.Contains(t, response.RequireFieldErrors(), "actionId")
	assert.Equal(t, api.MarkerCounts{Failed: 1}, f.getPermit(permit).MarkerCounts)
}

var asOnlineAttempt = apitest.Object{"isRecordedOffline": false}

func TestOfflineReplayOfRefusedLockListsPadlockAndKeepsRefusal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	outsider, permit := f.CreateQualifiedWorker(), f.createIsolatingPermit()
	fields := buildOfflineFields(permit)
	outsider.ApplyLock(permit, f.breaker.ID, fields, asOnlineAttempt).RequireStatus(http.StatusUnprocessableEntity)
	requireOK(f.sendCommand(permit, "/cancel"))

	actual := outsider.ApplyLock(permit, f.breaker.ID, fields).RequireError(http.StatusUnprocessableEntity, "not_assigned")

	assert.Equal(t, new(true), actual.IsRecorded)
	locks := f.listBreakerLocks(permit)
	require.Len(t, locks, 1)
	assert.True(t, locks[0].IsRejected)
}

func TestOfflineReplayOfRefusedLockDoesNotListRemovedPadlockAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	outsider, permit := f.CreateQualifiedWorker(), f.createIsolatingPermit()
	fields := buildOfflineFields(permit)
	outsider.ApplyLock(permit, f.breaker.ID, fields, asOnlineAttempt)
	outsider.ApplyLock(permit, f.breaker.ID, fields)
	requireOK(outsider.RemoveLock(permit, f.breaker.ID))

	outsider.ApplyLock(permit, f.breaker.ID, fields)

	assert.Equal(t, []string{"created", "released", "lock_rejected", "lock_removed"}, f.listEventTypes(permit))
}

func TestOfflineReplayOfRefusedFailureStopsWorkOnEveryPermit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started, permit := f.createStartedPermit(), f.createIsolatingPermit()
	fields := buildOfflineFields(permit)
	f.worker.RecordTest(permit, f.voltage.ID, failingValue, fields, asOnlineAttempt).RequireStatus(http.StatusConflict)

	f.worker.RecordTest(permit, f.voltage.ID, failingValue, fields).RequireError(http.StatusConflict, "point_not_locked")

	assert.Equal(t, []string{"created", "released", "test_failed"}, f.listEventTypes(permit))
	assert.NotNil(t, f.getPermit(started).StopWorkReason)
}

func TestOfflineReplayOfRefusedPassStoresNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createIsolatingPermit()
	fields := buildOfflineFields(permit)
	f.worker.RecordTest(permit, f.voltage.ID, passingValue, fields, asOnlineAttempt).RequireStatus(http.StatusConflict)
	requireOK(f.worker.ApplyLock(permit, f.breaker.ID))

	f.worker.RecordTest(permit, f.voltage.ID, passingValue, fields).RequireError(http.StatusConflict, "point_not_locked")

	assert.Equal(t, []string{"created", "released", "lock_applied"}, f.listEventTypes(permit))
}
