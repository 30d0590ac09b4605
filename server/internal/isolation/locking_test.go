package isolation

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLockTurnsPointAmber(t *testing.T) {
	point := buildEnergyPoint("Q1", "T1")

	requireAccepted(t, applyCurrent(buildPermit(point), alice, buildLock("Q1")))

	assert.Equal(t, PointLocked, point.State)
	assert.Equal(t, MarkerLocked, point.MarkerState)
}

func TestRefusedOnlineLockChangesNothing(t *testing.T) {
	withoutPermission := changeActor(bob, func(actor *Actor) { actor.Qualifications.HasLockPermission = false })
	withoutTraining := changeActor(bob, func(actor *Actor) { actor.Qualifications.Trainings = nil })
	tests := map[string]struct {
		state    PermitState
		request  Request
		action   Action
		expected RefusalCode
	}{
		"no permission":   {StateIsolating, withoutPermission, buildLock("Q1"), "permission_denied"},
		"not assigned":    {StateIsolating, unassigned, buildLock("Q1"), "not_assigned"},
		"no training":     {StateIsolating, withoutTraining, buildLock("Q1"), "training_missing"},
		"second own lock": {StateIsolating, alice, buildLock("Q1"), "already_locked"},
		"unbound tag":     {StateIsolating, bob, buildLock("Q1").withTag(breakerTag), "tag_mismatch"},
		"unknown point":   {StateIsolating, bob, buildLock("Q9"), "point_not_in_permit"},
		"test point":      {StateIsolating, bob, buildLock("T1"), "invalid_request"},
		"draft":           {StateDraft, bob, buildLock("Q1"), "invalid_state"},
		"restoring":       {StateRestoring, bob, buildLock("Q1"), "invalid_state"},
		"closed":          {StateClosed, bob, buildLock("Q1"), "invalid_state"},
		"cancelled":       {StateCancelled, bob, buildLock("Q1"), "invalid_state"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			actual := applyCurrent(buildPermitInState(test.state), test.request, test.action)

			assert.Equal(t, test.expected, getRefusalCode(actual.Refusal))
			assert.Empty(t, actual.Events)
		})
	}
}

func TestSecondAssigneeLocksInEveryActiveState(t *testing.T) {
	for _, state := range []PermitState{StateIsolating, StateReady, StateInProgress} {
		permit := buildPermitInState(state)

		requireAccepted(t, applyCurrent(permit, bob, buildLock("Q1")))

		assert.Len(t, permit.ListLocks(), 2)
		assert.Equal(t, state, permit.State)
	}
}

func TestRejectedLockDoesNotCountAsLocked(t *testing.T) {
	point := buildEnergyPoint("Q1", "T1")

	actual := applyCurrent(buildPermit(point), unassigned, buildLock("Q1").withOfflineFlag())

	assert.Equal(t, CodeNotAssigned, getRefusalCode(actual.Refusal))
	require.Len(t, point.Locks, 1)
	assert.Equal(t, MarkerUnlocked, point.MarkerState)
}

func TestLockOnChangedPermitIsListedAsRejected(t *testing.T) {
	permit := buildPermitInState(StateClosed)

	actual := applyCurrent(permit, bob, buildLock("Q1").withExpectedState(StateInProgress))

	assert.Equal(t, CodePermitStateChanged, getRefusalCode(actual.Refusal))
	assert.Equal(t, []EventType{"lock_rejected"}, listEventTypes(actual))
	assert.True(t, permit.IsOpen())
}

func TestRejectedLockBlocksClosing(t *testing.T) {
	permit := buildPermitInState(StateRestoring)
	applyCurrent(permit, bob, buildLock("Q1").withOfflineFlag())

	firstRemoval := applyCurrent(permit, alice, buildRemoval("Q1"))
	secondRemoval := applyCurrent(permit, bob, buildRemoval("Q1"))

	assert.Equal(t, []EventType{"lock_removed"}, listEventTypes(firstRemoval))
	assert.Equal(t, []EventType{"lock_removed", "closed"}, listEventTypes(secondRemoval))
}

func TestLockingAgainReplacesRejectedLockUnlessNumbersDiffer(t *testing.T) {
	for lockNumber, expectedLockCount := range map[string]int{"L-17": 1, "l-17": 1, "": 1, "L-18": 2} {
		point := buildEnergyPoint("Q1", "T1")
		permit := buildPermit(point)
		applyCurrent(permit, alice, buildLock("Q1").withLockNumber("L-17").withExpectedState(StateReady))

		requireAccepted(t, applyCurrent(permit, alice, buildLock("Q1").withLockNumber(lockNumber)))

		assert.True(t, point.IsLocked())
		assert.Len(t, point.Locks, expectedLockCount, "lockNumber %q", lockNumber)
	}
}

func TestPadlockRecordedTwiceOfflineIsListedOnce(t *testing.T) {
	permit := buildPermitInState(StateIsolating)

	applyCurrent(permit, alice, buildLock("Q1").withOfflineFlag())

	assert.Len(t, permit.ListLocks(), 1)
}

func TestRejectedLockKeepsHealthStatusOutOfHistory(t *testing.T) {
	unfitWorker := changeActor(bob, func(actor *Actor) {
		actor.Qualifications.HealthCertificates = []HealthCertificate{buildCertificate(false, "2027-01-01", "2027-12-31")}
	})

	actual := applyCurrent(buildPermitInState(StateIsolating), unfitWorker, buildLock("Q1").withOfflineFlag())

	assert.Equal(t, "Not qualified to lock this point.", actual.Events[0].Reason)
}
