package isolation

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// recordFailureOfT1 returns a failure of test T1 at point Q1, recorded in a permit of its own.
func recordFailureOfT1() Failure {
	return *applyCurrent(buildPermitInState(StateIsolating), alice, buildFailure("T1")).Failure
}

func TestFailureFailsEveryTestOfItsPointOnly(t *testing.T) {
	permit := buildPermit(buildEnergyPoint("Q1", "T1", "T2"), buildEnergyPoint("Q2", "T3"))
	for _, action := range []Action{buildLock("Q1"), buildPass("T2"), buildLock("Q2"), buildPass("T3")} {
		applyCurrent(permit, alice, action)
	}

	requireAccepted(t, applyCurrent(permit, alice, buildFailure("T1")))

	assert.Equal(t, []PointState{"failed", "failed"}, listTestStates(permit.Points[0]))
	assert.Equal(t, map[MarkerState]int{"failed": 1, "tested": 1}, permit.CountMarkers())
}

func TestFailureReturnsReadyPermitToIsolating(t *testing.T) {
	permit := buildPermitInState(StateReady)

	applyCurrent(permit, alice, buildFailure("T1"))

	assert.Equal(t, StateIsolating, permit.State)
}

func TestFailureStopsWorkInProgress(t *testing.T) {
	permit := buildPermitInState(StateInProgress)

	actual := applyCurrent(permit, alice, buildFailure("T1"))

	assert.Equal(t, []EventType{"test_failed", "work_stopped"}, listEventTypes(actual))
	assert.Equal(t, StateInProgress, permit.State)
	assert.Equal(t, "Test T1 failed. Q1 may still be energised.", permit.StopWorkReason)
}

func TestRefusedFailureCountsUnlessEnergyWasExpected(t *testing.T) {
	withoutPermission := changeActor(bob, func(actor *Actor) { actor.Qualifications.HasTestPermission = false })
	withoutTraining := changeActor(bob, func(actor *Actor) { actor.Qualifications.Trainings = nil })
	failure := buildFailure("T1")
	tests := map[string]struct {
		permit   *Permit
		request  Request
		action   Action
		expected MarkerState
	}{
		"not assigned":            {buildPermitInState(StateReady), unassigned, failure, "failed"},
		"no training":             {buildPermitInState(StateReady), withoutTraining, failure, "failed"},
		"unbound tag":             {buildPermitInState(StateReady), bob, failure.withTag(breakerTag), "failed"},
		"state changed":           {buildPermitInState(StateInProgress), bob, failure.withExpectedState(StateReady), "failed"},
		"restoring":               {buildPermitInState(StateRestoring), bob, failure, "failed"},
		"offline before the lock": {buildPermit(buildEnergyPoint("Q1", "T1")), bob, failure.withOfflineFlag(), "failed"},
		"online before the lock":  {buildPermit(buildEnergyPoint("Q1", "T1")), bob, failure, "unlocked"},
		"no test permission":      {buildPermitInState(StateReady), withoutPermission, failure, "tested"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			actual := applyCurrent(test.permit, test.request, test.action)

			assert.NotNil(t, actual.Refusal)
			assert.Equal(t, test.expected, test.permit.Points[0].MarkerState)
		})
	}
}

func TestWeakerTestCannotClearReceivedFailure(t *testing.T) {
	permit := buildPermit(buildEnergyPoint("Q1", "try to start"))
	applyCurrent(permit, bob, buildLock("Q1"))
	permit.ReceiveFailure(alice, recordFailureOfT1())

	requireAccepted(t, applyCurrent(permit, bob, buildPass("try to start")))

	assert.Equal(t, []StartBlocker{{Code: "test_failed", PointCount: 1}}, permit.ListStartBlockers())
}

func TestInactivePermitIgnoresReceivedFailure(t *testing.T) {
	for _, state := range []PermitState{StateDraft, StateRestoring, StateClosed, StateCancelled} {
		assert.Empty(t, buildPermitInState(state).ReceiveFailure(alice, recordFailureOfT1()).Events, "state %s", state)
	}
}
