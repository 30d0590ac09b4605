package isolation

import (
	"cmp"
	"slices"

	"github.com/shopspring/decimal"
)

func (op *operation) recordReading(action Action, point *EnergyPoint, test *Test) *Refusal {
	if action.MeasuredValue == nil {
		return newRefusal(CodeInvalidRequest, "Enter the reading.")
	}
	refusal := cmp.Or(
		op.checkExpectedState(action),
		checkTestPermission(op.Actor.Qualifications),
		op.checkActive(),
		op.checkAssigned(),
		CheckTestEligibility(op.Actor.Qualifications, point.EnergyType, op.Today),
		checkTag(action, getTaggedPoint(point, test)),
		checkLocked(point),
	)

	if !test.Limits.IsPass(*action.MeasuredValue) {
		if refusal == nil || op.isRefusedFailureRecorded(action, point) {
			op.recordFailure(action, point, test, refusal)
		}
		return refusal
	}

	if refusal = cmp.Or(refusal, op.checkNotStale(action, point)); refusal != nil {
		return refusal
	}
	op.setTestState(test, PointTested, action.MeasuredValue, op.origin)
	test.IsUnconfirmed = test.IsScanRequired && action.TagUID == ""
	op.addEvent(Event{Type: EventTestPassed, PointID: test.ID, MeasuredValue: action.MeasuredValue})
	op.confirmByScan(action, point, getTaggedPoint(point, test))
	return nil
}

func checkLocked(point *EnergyPoint) *Refusal {
	if point.IsLocked() {
		return nil
	}
	return newRefusal(CodePointNotLocked, "Lock "+point.Code+" before testing it.")
}

// checkNotStale refuses a pass that may have been measured before something that voids it. One
// device sends its actions in order, so its own earlier actions never make a pass stale.
func (op *operation) checkNotStale(action Action, point *EnergyPoint) *Refusal {
	isDatabaseRestored := action.BasePermitVersion > op.permit.Version
	isInvalidated := slices.ContainsFunc(point.Invalidations, func(invalidation Origin) bool {
		return invalidation.Version > action.BasePermitVersion && !invalidation.isSameUserAndDevice(op.origin)
	})
	if isDatabaseRestored || isInvalidated {
		return newRefusal(CodeStaleTest, "This point changed after you took the reading. Test it again.")
	}
	return nil
}

// resetPassedTests leaves failed tests failed: only a new pass clears a failure.
func (op *operation) resetPassedTests(point *EnergyPoint) {
	op.addInvalidation(point)
	for _, test := range point.Tests {
		if test.State == PointTested {
			op.setTestState(test, PointPending, nil, Origin{})
		}
	}
}

func (op *operation) addInvalidation(point *EnergyPoint) {
	point.Invalidations = append(slices.DeleteFunc(point.Invalidations, op.origin.isSameUserAndDevice), op.origin)
	op.markChanged(&point.Point)
}

func (op *operation) setTestState(test *Test, state PointState, measuredValue *decimal.Decimal, origin Origin) {
	test.State = state
	test.MeasuredValue = measuredValue
	test.Origin = origin
	test.IsUnconfirmed = false
	op.markChanged(&test.Point)
}
