package isolation

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLifecycleOperationsAcceptOnlyTheirStates(t *testing.T) {
	unfinished := []PermitState{"draft", "isolating", "ready", "in_progress", "restoring"}
	tests := map[string]struct {
		run      func(*Permit, Request) Outcome
		expected []PermitState
	}{
		"save":     {(*Permit).SaveDraft, []PermitState{"draft"}},
		"release":  {(*Permit).Release, []PermitState{"draft"}},
		"cancel":   {(*Permit).Cancel, []PermitState{"draft", "isolating"}},
		"withdraw": {(*Permit).Withdraw, []PermitState{"ready"}},
		"start":    {(*Permit).Start, []PermitState{"ready"}},
		"end work": {func(permit *Permit, request Request) Outcome { return permit.EndWork(request, true) }, []PermitState{"in_progress"}},
		"extend":   {(*Permit).Extend, unfinished},
		"reassign": {func(permit *Permit, request Request) Outcome { return permit.Reassign(request, nil) }, unfinished},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			var actual []PermitState
			for state := range stateDescriptions {
				if test.run(buildPermitInState(state), issuer).Refusal == nil {
					actual = append(actual, state)
				}
			}

			assert.ElementsMatch(t, test.expected, actual)
		})
	}
}

func TestStartBlockersCountStepsByCause(t *testing.T) {
	permit := buildPermit(buildEnergyPoint("Q1", "T1", "T2"), buildTaggedPoint("Q2", "T3"))
	applyCurrent(permit, alice, buildLock("Q2"))
	applyCurrent(permit, alice, buildFailure("T3"))

	assert.Equal(t, []StartBlocker{
		{Code: "point_not_locked", PointCount: 1},
		{Code: "test_pending", PointCount: 2},
		{Code: "test_failed", PointCount: 1},
		{Code: "scan_required", PointCount: 1},
	}, permit.ListStartBlockers())
}

func TestStartRechecksPointsOfReadyPermit(t *testing.T) {
	permit := buildPermitInState(StateIsolating)
	permit.State = StateReady

	assert.Equal(t, CodeInvalidState, getRefusalCode(permit.Start(issuer).Refusal))
}

func TestStartIsNeverAcceptedFromOfflineQueue(t *testing.T) {
	actual := applyCurrent(buildPermitInState(StateReady), issuer, Action{Type: ActionStart, IsRecordedOffline: true})

	assert.Equal(t, CodeInvalidRequest, getRefusalCode(actual.Refusal))
}

func buildStoppedPermit() *Permit {
	permit := buildPermitInState(StateInProgress)
	applyCurrent(permit, alice, buildFailure("T1"))
	return permit
}

func TestResumeIsRefusedWhileTestIsFailed(t *testing.T) {
	assert.Equal(t, CodeInvalidState, getRefusalCode(buildStoppedPermit().Resume(issuer).Refusal))
}

func TestResumeIsRefusedUnlessWorkIsStopped(t *testing.T) {
	assert.Equal(t, CodeInvalidState, getRefusalCode(buildPermitInState(StateInProgress).Resume(issuer).Refusal))
}

func TestPassAloneDoesNotResumeWork(t *testing.T) {
	permit := buildStoppedPermit()

	requireAccepted(t, applyCurrent(permit, alice, buildPass("T1")))

	assert.NotEmpty(t, permit.StopWorkReason)
}

func TestResumeAfterPassClearsStopWorkReason(t *testing.T) {
	permit := buildStoppedPermit()
	applyCurrent(permit, alice, buildPass("T1"))

	permit.Resume(issuer)

	assert.Empty(t, permit.StopWorkReason)
}

func TestEndWorkClearsStopWorkReason(t *testing.T) {
	permit := buildStoppedPermit()

	permit.EndWork(issuer, true)

	assert.Empty(t, permit.StopWorkReason)
}
