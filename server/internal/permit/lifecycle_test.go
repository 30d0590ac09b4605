package permit_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestPermitRunsFromDraftToClosed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.endWork(f.createStartedPermit())

	actual := decodeResult(f.worker.RemoveLock(permit, f.breaker.ID)).Permit

	assert.Equal(t, api.PermitStateClosed, actual.State)
	assert.False(t, actual.IsOpen)
	assert.Equal(t, []string{
		"created", "released", "lock_applied", "test_passed", "became_ready", "started", "work_ended", "lock_removed", "closed",
	}, f.listEventTypes(permit))
}

func TestResponseOfChangeEqualsLaterRead(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	permit := f.createStartedPermit()

	assert.Equal(t, f.getPermit(permit), permit)
}

func TestStateChangedAtIgnoresChangesWithinOneState(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createIsolatingPermit()
	f.Clock.Advance(time.Hour)

	locked := decodeResult(f.worker.ApplyLock(permit, f.breaker.ID)).Permit
	ready := decodeResult(f.worker.RecordTest(permit, f.voltage.ID, passingValue)).Permit

	assert.Equal(t, apitest.StartTime, locked.StateChangedAt)
	assert.Equal(t, apitest.StartTime.Add(time.Hour), ready.StateChangedAt)
}

func TestStartRefusesIsolatingPermit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendCommand(f.createLockedPermit(), "/start").RequireError(http.StatusConflict, "invalid_state")
}

func TestStartKeepsCrewContactInHistory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createReadyPermit()

	requireOK(f.issuer.Post(apitest.BuildPermitPath(permit, "/start"), apitest.Object{"isCrewContacted": true}))

	assert.Equal(t, new(true), f.getOnlyEvent(permit, "started").Payload.IsCrewContacted)
}

func TestAnotherIssuerStartsThroughAction(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := decodeResult(f.CreateUser(apitest.IssuerProfile).SendAction(f.createReadyPermit(), apitest.Object{"type": "start"}))

	assert.Equal(t, api.PermitStateInProgress, actual.Permit.State)
}

func TestStartActionNeedsIssuePermission(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.worker.SendAction(f.createReadyPermit(), apitest.Object{"type": "start"}).RequireError(http.StatusForbidden, "permission_denied")
}

func TestEndWorkNeedsClearArea(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := apitest.BuildPermitPath(f.createStartedPermit(), "/end-work")

	f.issuer.Post(path, apitest.Object{"isAreaClear": false}).RequireError(http.StatusUnprocessableEntity, "area_not_clear")
}

func TestEndWorkStoresAmberMarkers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	permit := f.endWork(f.createStartedPermit())

	assert.Equal(t, api.MarkerCounts{Locked: 1}, permit.MarkerCounts)
	assert.Equal(t, new(api.MarkerStateLocked), f.getPoint(permit, f.breaker.ID).MarkerState)
}

func TestWithdrawStoresResetTests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	permit := decodePermit(f.sendCommand(f.createReadyPermit(), "/withdraw"))

	actual := f.getPoint(permit, f.voltage.ID)
	assert.Equal(t, api.PointStatePending, actual.State)
	assert.Nil(t, actual.MeasuredValue)
	assert.Nil(t, actual.ActorID)
}

func TestCancelledPermitIsOpenUntilItsLastLockIsRemoved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cancelled := decodePermit(f.sendCommand(f.createLockedPermit(), "/cancel"))

	unlocked := decodeResult(f.worker.RemoveLock(cancelled, f.breaker.ID)).Permit

	assert.True(t, cancelled.IsOpen)
	assert.False(t, unlocked.IsOpen)
}

func TestExtendMovesPlannedEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createStartedPermit()

	requireOK(f.issuer.Post(apitest.BuildPermitPath(permit, "/extend"), apitest.Object{"plannedEnd": "2027-01-09T08:00:00+02:00"}))

	expected := time.Date(2027, 1, 9, 6, 0, 0, 0, time.UTC)
	assert.Equal(t, expected, f.getPermit(permit).PlannedEnd)
	assert.Equal(t, &expected, f.getOnlyEvent(permit, "extended").Payload.PlannedEnd)
}

func TestExtendRefusesEndBeforeStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.issuer.Post(apitest.BuildPermitPath(f.createIsolatingPermit(), "/extend"), apitest.Object{"plannedEnd": "2027-01-01T00:00:00Z"})

	assert.Equal(t, map[string]string{"plannedEnd": "The end must be after the start."}, response.RequireFieldErrors())
}

func TestReassignNamesAddedAndRemovedPeople(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createStartedPermit()
	nextWorker := f.CreateNamedUser("Noor Haddad", apitest.LockerProfile)

	requireOK(f.issuer.Put(apitest.BuildPermitPath(permit, "/assignees"), apitest.Object{"assignedUserIds": []uuid.UUID{nextWorker.User.ID}}))

	assert.Equal(t, []uuid.UUID{nextWorker.User.ID}, f.getPermit(permit).AssignedUserIds)
	expected := api.PermitEventPayload{AddedUserNames: &[]string{"Noor Haddad"}, RemovedUserNames: &[]string{f.worker.User.Name}}
	assert.Equal(t, expected, f.getOnlyEvent(permit, "reassigned").Payload)
}

func TestReassignKeepsAssigneeWhoWasDisabled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createStartedPermit()
	requireOK(f.UpdateUser(f.worker, apitest.Object{"active": false}))
	assigneeIDs := []uuid.UUID{f.worker.User.ID, f.Admin.User.ID}

	actual := decodePermit(f.issuer.Put(apitest.BuildPermitPath(permit, "/assignees"), apitest.Object{"assignedUserIds": assigneeIDs}))

	assert.Equal(t, assigneeIDs, actual.AssignedUserIds)
}
