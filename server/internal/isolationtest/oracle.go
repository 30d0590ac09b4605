package isolationtest

import (
	"maps"
	"slices"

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

// observeCommand takes the permits as they were before the command.
func (o *oracle) observeCommand(permitIndex int, command Command, permits []PermitView) {
	model := o.permits[permitIndex]
	if command == Start || command == Resume {
		require.True(o.t, model.isIsolated(), "invariant 1: %s was accepted without a complete isolation", command)
	}
	if command == Release {
		for code, point := range model.points {
			for _, activePoint := range o.listActivePoints(code, permits) {
				maps.Copy(point.requiredTests, activePoint.failedTests)
			}
		}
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
		o.observeFailure(action, point, permits)
	case action.Type == api.ActionTypeTest && isAccepted:
		require.True(o.t, point.isLocked(), "a pass was accepted at an unlocked point")
		require.Greater(o.t, action.recordedAt, point.voidedAt, "invariant 1: the pass predates a failure or an unlock")
		point.passes[action.PointCode] = o.newRecord(action, point)
		delete(point.failedTests, action.PointCode)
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
	wasLocked, hadConfirmedLock := point.isLocked(), point.hasConfirmedLock()
	delete(point.locks, action.Padlock)
	delete(point.rejectedLocks, action.Padlock)
	if (wasLocked && !point.isLocked()) || (hadConfirmedLock && !point.hasConfirmedLock()) {
		point.voidPasses(action.recordedAt)
	}
}

func (o *oracle) observeFailure(action Action, testedPoint *pointModel, permits []PermitView) {
	activePoints := o.listActivePoints(EnergyPointCodes[action.PointCode], permits)
	isLocked := testedPoint.isLocked() || slices.ContainsFunc(activePoints, (*pointModel).isLocked)
	if !isLocked && !action.IsRecordedOffline {
		return
	}
	for _, point := range activePoints {
		point.requiredTests[action.PointCode] = true
		point.failedTests = maps.Clone(point.requiredTests)
		point.voidPasses(action.recordedAt)
	}
}

// listActivePoints returns the energy point with this code in each active permit that contains it.
func (o *oracle) listActivePoints(code string, permits []PermitView) []*pointModel {
	var points []*pointModel
	for index, model := range o.permits {
		if point := model.points[code]; point != nil && isActive(permits[index].State) {
			points = append(points, point)
		}
	}
	return points
}

func (o *oracle) newRecord(action Action, point *pointModel) *record {
	return &record{device: action.Device, receivedAt: o.now, isConfirmed: !point.hasTag}
}

func (o *oracle) checkPermit(permitIndex int, permit PermitView) {
	model := o.permits[permitIndex]
	for code, point := range model.points {
		if permit.State == api.PermitStateInProgress {
			require.True(o.t, point.hasConfirmedLock(), "invariant 2: %s of permit %d has no confirmed lock during work", code, permitIndex)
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
