package isolation

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLastPassMakesPermitReady(t *testing.T) {
	permit := buildPermitInState(StateIsolating)

	actual := applyCurrent(permit, bob, buildPass("T1"))

	assert.Equal(t, []EventType{"test_passed", "became_ready"}, listEventTypes(actual))
	assert.Equal(t, MarkerTested, permit.Points[0].MarkerState)
}

func TestPointStaysAmberUntilEveryTestPasses(t *testing.T) {
	point := buildEnergyPoint("Q1", "T1", "T2")
	permit := buildPermit(point)
	applyCurrent(permit, alice, buildLock("Q1"))

	requireAccepted(t, applyCurrent(permit, alice, buildPass("T1")))

	assert.Equal(t, MarkerLocked, point.MarkerState)
}

func TestPassBeforeLockIsRefused(t *testing.T) {
	actual := applyCurrent(buildPermit(buildEnergyPoint("Q1", "T1")), alice, buildPass("T1"))

	assert.Equal(t, &Refusal{Code: "point_not_locked", Reason: "Lock Q1 before testing it."}, actual.Refusal)
}

func TestRefusedPassChangesNothing(t *testing.T) {
	withoutPermission := changeActor(bob, func(actor *Actor) { actor.Qualifications.HasTestPermission = false })
	withoutTraining := changeActor(bob, func(actor *Actor) { actor.Qualifications.Trainings = nil })
	tests := map[string]struct {
		state    PermitState
		request  Request
		action   Action
		expected RefusalCode
	}{
		"no permission": {StateIsolating, withoutPermission, buildPass("T1"), "permission_denied"},
		"not assigned":  {StateIsolating, unassigned, buildPass("T1"), "not_assigned"},
		"no training":   {StateIsolating, withoutTraining, buildPass("T1"), "training_missing"},
		"no reading":    {StateIsolating, bob, Action{Type: ActionTest, PointID: deriveID("T1")}, "invalid_request"},
		"energy point":  {StateIsolating, bob, buildPass("Q1"), "invalid_request"},
		"cancelled":     {StateCancelled, bob, buildPass("T1"), "invalid_state"},
		"state changed": {StateIsolating, bob, buildPass("T1").withExpectedState(StateReady), "permit_state_changed"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			actual := applyCurrent(buildPermitInState(test.state), test.request, test.action)

			assert.Equal(t, test.expected, getRefusalCode(actual.Refusal))
			assert.Empty(t, actual.Events)
		})
	}
}

func TestPassIsStaleAfterInvalidationByAnotherUserOrDevice(t *testing.T) {
	bobOnTablet := changeActor(bob, func(actor *Actor) { actor.DeviceID = "tablet" })
	aliceOnBobsPhone := changeActor(alice, func(actor *Actor) { actor.DeviceID = bob.Actor.DeviceID })
	recordFailures := func(requests ...Request) func(*Permit) {
		return func(permit *Permit) {
			for _, request := range requests {
				applyCurrent(permit, request, buildFailure("T1"))
			}
		}
	}
	tests := map[string]struct {
		changePermit func(*Permit)
		expected     RefusalCode
	}{
		"own failure":                      {recordFailures(bob), ""},
		"another user's failure":           {recordFailures(alice), "stale_test"},
		"own failure on another device":    {recordFailures(bobOnTablet), "stale_test"},
		"another user on the same device":  {recordFailures(aliceOnBobsPhone), "stale_test"},
		"another user's failure, then own": {recordFailures(alice, bob), "stale_test"},
		"another user's pass":              {func(permit *Permit) { applyCurrent(permit, alice, buildPass("T1")) }, ""},
		"withdrawal":                       {func(permit *Permit) { permit.Withdraw(issuer) }, "stale_test"},
		"unlock and relock": {func(permit *Permit) {
			applyCurrent(permit, alice, buildRemoval("Q1"))
			applyCurrent(permit, alice, buildLock("Q1"))
		}, "stale_test"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			permit := buildPermitInState(StateReady)
			pass := buildPass("T1").withBaseVersion(permit.Version)
			test.changePermit(permit)

			assert.Equal(t, test.expected, getRefusalCode(permit.ApplyAction(bob, pass).Refusal))
		})
	}
}

func TestPassClearsFailureThatTesterHasSeen(t *testing.T) {
	permit := buildPermitInState(StateIsolating)
	applyCurrent(permit, alice, buildFailure("T1"))

	applyCurrent(permit, bob, buildPass("T1"))

	assert.Equal(t, StateReady, permit.State)
}

func TestPassFromBeforeDatabaseRestoreIsStale(t *testing.T) {
	permit := buildPermitInState(StateIsolating)

	actual := permit.ApplyAction(alice, buildPass("T1").withBaseVersion(permit.Version+1))

	assert.Equal(t, CodeStaleTest, getRefusalCode(actual.Refusal))
}
