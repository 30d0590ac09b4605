package isolation

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func buildOverride(reason string) Action {
	action := buildRemoval("Q1")
	action.OverrideReason = reason
	return action
}

func TestRemovingLastLockResetsPassedTests(t *testing.T) {
	permit := buildPermitInState(StateReady)

	actual := applyCurrent(permit, alice, buildRemoval("Q1"))

	assert.Equal(t, []EventType{"lock_removed", "returned_to_isolating"}, listEventTypes(actual))
	assert.Equal(t, PointPending, permit.Points[0].State)
	assert.Equal(t, []PointState{"pending"}, listTestStates(permit.Points[0]))
}

func TestRemovingLastLockKeepsFailure(t *testing.T) {
	permit := buildPermitInState(StateIsolating)
	applyCurrent(permit, alice, buildFailure("T1"))

	requireAccepted(t, applyCurrent(permit, alice, buildRemoval("Q1")))

	assert.Equal(t, MarkerFailed, permit.Points[0].MarkerState)
}

func TestShiftHandoverKeepsPointGreen(t *testing.T) {
	permit := buildPermitInState(StateInProgress)
	applyCurrent(permit, bob, buildLock("Q1"))

	requireAccepted(t, applyCurrent(permit, alice, buildRemoval("Q1")))

	assert.Equal(t, MarkerTested, permit.Points[0].MarkerState)
}

func TestRejectedLockDoesNotReplaceLastLockDuringWork(t *testing.T) {
	permit := buildPermitInState(StateInProgress)
	applyCurrent(permit, unassigned, buildLock("Q1").withOfflineFlag())

	actual := applyCurrent(permit, alice, buildRemoval("Q1"))

	assert.Equal(t, CodeLastLockRequired, getRefusalCode(actual.Refusal))
}

func TestOwnerRemovesLockWithoutAssignmentOrQualifications(t *testing.T) {
	permit := buildPermitInState(StateRestoring)
	permit.Reassign(issuer, nil)
	formerWorker := changeActor(alice, func(actor *Actor) { actor.Qualifications = Qualifications{} })

	requireAccepted(t, applyCurrent(permit, formerWorker, buildRemoval("Q1")))

	assert.Equal(t, PointRemoved, permit.Points[0].State)
}

func TestRefusedRemovalChangesNothing(t *testing.T) {
	tests := map[string]struct {
		state    PermitState
		request  Request
		action   Action
		expected RefusalCode
	}{
		"another worker":               {StateIsolating, bob, buildRemoval("Q1"), "not_lock_owner"},
		"another worker with a reason": {StateIsolating, bob, buildOverride("Off site"), "not_lock_owner"},
		"override without a reason":    {StateIsolating, administrator, buildOverride(""), "reason_required"},
		"offline override":             {StateRestoring, administrator, buildOverride("Off site").withOfflineFlag(), "invalid_request"},
		"last lock during work":        {StateInProgress, alice, buildRemoval("Q1"), "last_lock_required"},
		"override of that lock":        {StateInProgress, administrator, buildOverride("Off site"), "last_lock_required"},
		"no lock":                      {StateClosed, alice, buildRemoval("Q1"), "point_not_locked"},
		"another point's tag":          {StateRestoring, alice, buildRemoval("Q1").withTag(breakerTag), "tag_mismatch"},
		"permit became ready":          {StateReady, alice, buildRemoval("Q1").withExpectedState(StateIsolating), "permit_state_changed"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			actual := applyCurrent(buildPermitInState(test.state), test.request, test.action)

			assert.Equal(t, test.expected, getRefusalCode(actual.Refusal))
			assert.Empty(t, actual.Events)
		})
	}
}

func TestOverrideRemovesOnlyNamedLock(t *testing.T) {
	permit := buildPermitInState(StateInProgress)
	applyCurrent(permit, bob, buildLock("Q1"))
	locks := permit.ListLocks()
	override := buildOverride("Off site")
	override.LockID = locks[1].ID

	actual := applyCurrent(permit, administrator, override)

	assert.Equal(t, []Event{{Type: "lock_overridden", PointID: deriveID("Q1"), Lock: locks[1], Reason: "Off site"}}, actual.Events)
	assert.Equal(t, locks[:1], permit.ListLocks())
}

func TestOverrideAmongSeveralLocksNeedsLockID(t *testing.T) {
	permit := buildPermitInState(StateIsolating)
	applyCurrent(permit, bob, buildLock("Q1"))

	actual := applyCurrent(permit, administrator, buildOverride("Off site"))

	assert.Equal(t, CodeInvalidRequest, getRefusalCode(actual.Refusal))
}

// buildUnconfirmedHandover returns a tested point with a scanned lock of alice and a manually
// selected lock of bob. Work starts before bob's lock if isStarted.
func buildUnconfirmedHandover(isStarted bool) *Permit {
	permit := buildPermit(buildTaggedPoint("Q1", "T1"))
	applyCurrent(permit, alice, buildLock("Q1").withTag(breakerTag))
	applyCurrent(permit, alice, buildPass("T1").withTag(breakerTag))
	if isStarted {
		permit.Start(issuer)
	}
	applyCurrent(permit, bob, buildLock("Q1"))
	return permit
}

func TestUnconfirmedLockDoesNotReplaceLastConfirmedLockDuringWork(t *testing.T) {
	actual := applyCurrent(buildUnconfirmedHandover(true), alice, buildRemoval("Q1"))

	assert.Equal(t, CodeLastLockRequired, getRefusalCode(actual.Refusal))
}

func TestRemovingLastConfirmedLockResetsPassedTests(t *testing.T) {
	permit := buildUnconfirmedHandover(false)

	requireAccepted(t, applyCurrent(permit, alice, buildRemoval("Q1")))

	assert.Equal(t, []PointState{"pending"}, listTestStates(permit.Points[0]))
}
