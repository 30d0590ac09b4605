package isolationtest

import (
	"github.com/stretchr/testify/require"

	"hasp/server/api"
)

// oracle derives the state of the plant from the requests and from whether each was accepted.
type oracle struct {
	t TestingT
	// now is the number of the current step, from 1. Every time in the oracle is such a number.
	now     int
	permits []*permitModel
}

func newOracle(t TestingT) *oracle {
	o := &oracle{t: t}
	for _, testCodes := range PermitTestCodes {
		o.permits = append(o.permits, newPermitModel(testCodes))
	}
	return o
}

func (o *oracle) observeCommand(permitIndex int, command Command) {
	model := o.permits[permitIndex]
	if command == Start || command == Resume {
		require.True(o.t, model.isIsolated(), "invariant 1: %s was accepted without a complete isolation", command)
	}
	if command == Withdraw {
		for _, point := range model.points {
			point.voidPasses(o.now)
		}
	}
}

// observeAction takes the permits as they were before the action.
func (o *oracle) observeAction(action Action, refusalCode api.ErrorCode, permits []PermitView) {
	point := o.permits[action.PermitIndex].findPoint(action.PointCode)
	if point == nil || permits[action.PermitIndex].State == api.PermitStateDraft {
		require.NotEmpty(o.t, refusalCode, "an action on a draft or outside the permit was accepted")
		return
	}

	isAccepted := refusalCode == ""
	switch {
	case action.Type == api.ActionTypeLock:
		o.observeLock(action, refusalCode, point)
	case action.Type == api.ActionTypeRemove && isAccepted:
		o.observeRemoval(action, point)
	case action.Type == api.ActionTypeTest && action.MeasuredValue != 0:
		if point.isLocked() || action.IsRecordedOffline {
			o.observeFailure(action, permits)
		}
	case action.Type == api.ActionTypeTest && isAccepted:
		require.True(o.t, point.isLocked(), "a pass was accepted at an unlocked point")
		require.Greater(o.t, action.recordedAt, point.voidedAt, "invariant 1: the pass predates a failure or an unlock")
		point.passes[action.PointCode] = o.newRecord(action, point)
	}
	if isAccepted && action.TagUID != "" {
		point.confirmRecords(action)
	}
}

func (o *oracle) observeLock(action Action, refusalCode api.ErrorCode, point *pointModel) {
	isFitted := action.IsRecordedOffline || refusalCode == api.ErrorCodePermitStateChanged
	switch {
	case refusalCode == "":
		delete(point.rejectedLocks, action.Padlock)
		point.locks[action.Padlock] = o.newRecord(action, point)
	case isFitted && point.locks[action.Padlock] == nil:
		point.rejectedLocks[action.Padlock] = true
	}
}

func (o *oracle) observeRemoval(action Action, point *pointModel) {
	require.Contains(o.t, []int{action.Padlock.OwnerIndex, AdministratorIndex}, action.Device.UserIndex,
		"another worker's lock was removed")
	wasLocked := point.isLocked()
	delete(point.locks, action.Padlock)
	delete(point.rejectedLocks, action.Padlock)
	if wasLocked && !point.isLocked() {
		point.voidPasses(action.recordedAt)
	}
}

func (o *oracle) observeFailure(action Action, permits []PermitView) {
	for index, model := range o.permits {
		point := model.points[EnergyPointCodes[action.PointCode]]
		if point == nil || !isActive(permits[index].State) {
			continue
		}
		point.requiredTests[action.PointCode] = true
		point.voidPasses(action.recordedAt)
	}
}

func (o *oracle) newRecord(action Action, point *pointModel) *record {
	return &record{device: action.Device, receivedAt: o.now, isConfirmed: !point.hasTag}
}

func (o *oracle) checkPermit(permitIndex int, permit PermitView) {
	model := o.permits[permitIndex]
	for code, point := range model.points {
		if permit.State == api.PermitStateInProgress {
			require.True(o.t, point.isLocked(), "invariant 2: %s of permit %d has no lock during work", code, permitIndex)
			require.True(o.t, point.isTested() || permit.IsWorkStopped, "invariant 2: %s of permit %d failed, and work continues", code, permitIndex)
		}
		expectedGreen := isActive(permit.State) && point.isIsolated()
		require.Equal(o.t, expectedGreen, permit.MarkerStates[code] == api.MarkerStateTested, "invariant 3: green marker of %s in permit %d", code, permitIndex)
	}

	if permit.State == api.PermitStateIsolating || permit.State == api.PermitStateReady {
		require.Equal(o.t, model.isIsolated(), permit.State == api.PermitStateReady, "readiness of permit %d", permitIndex)
	}

	actualLocks := map[Padlock]bool{}
	for _, lock := range permit.Locks {
		actualLocks[lock.Padlock] = lock.IsRejected
	}
	require.Equal(o.t, model.listPadlocks(), actualLocks, "invariant 4: padlocks of permit %d", permitIndex)
	require.Len(o.t, permit.Locks, len(actualLocks), "invariant 4: permit %d lists a padlock twice", permitIndex)
}

func isActive(state api.PermitState) bool {
	return state == api.PermitStateIsolating || state == api.PermitStateReady || state == api.PermitStateInProgress
}
