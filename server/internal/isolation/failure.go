package isolation

import (
	"fmt"

	"github.com/google/uuid"
)

// Failure is a failing reading. It concerns the energy point itself, not only one permit.
type Failure struct {
	PermitNumber  string
	EnergyPointID uuid.UUID
	// Test is the failed test as its own permit holds it.
	Test Test
}

// ReceiveFailure fails the energy point in an active permit other than the one that recorded
// failure.
func (p *Permit) ReceiveFailure(request Request, failure Failure) Outcome {
	return p.runOperation(request, func(op *operation) *Refusal {
		point, _ := p.findPoint(failure.EnergyPointID)
		if point == nil || !p.State.IsActive() {
			return nil
		}
		isTestCopied := point.copyFailedTest(failure.Test)
		op.failPoint(point, Event{
			Type:               EventTestFailed,
			PointID:            failure.Test.ID,
			MeasuredValue:      failure.Test.MeasuredValue,
			SourcePermitNumber: failure.PermitNumber,
			IsTestCopied:       isTestCopied,
		})
		return nil
	})
}

// copyFailedTest prevents a weaker test from clearing a failure. It adds failedTest if the point
// lacks it, takes its limits if the point's own would pass its reading, and reports whether it did either.
func (p *EnergyPoint) copyFailedTest(failedTest Test) bool {
	switch test := p.findTest(failedTest.ID); {
	case test == nil:
		p.Tests = append(p.Tests, &failedTest)
	case test.Limits.IsPass(*failedTest.MeasuredValue):
		test.Limits = failedTest.Limits
	default:
		return false
	}
	return true
}

// isRefusedFailureRecorded reports whether a failing reading counts although it was refused.
// Energy at a point that is known to be unlocked is expected, and says nothing about the isolation.
func (op *operation) isRefusedFailureRecorded(action Action, point *EnergyPoint) bool {
	return op.Actor.Qualifications.HasTestPermission &&
		op.permit.State != StateDraft &&
		(point.IsLocked() || action.IsLockedInOtherPermit || action.IsRecordedOffline)
}

// recordFailure takes the refusal of the action, or nil if it was accepted.
func (op *operation) recordFailure(action Action, point *EnergyPoint, test *Test, refusal *Refusal) {
	event := Event{Type: EventTestFailed, PointID: test.ID, MeasuredValue: action.MeasuredValue}
	if refusal != nil {
		event.Reason = refusal.Reason
	}
	op.failPoint(point, event)
	if refusal == nil {
		op.confirmByScan(action, point, getTaggedPoint(point, test))
	}
	op.outcome.Failure = &Failure{PermitNumber: op.permit.Number, EnergyPointID: point.ID, Test: *test}
}

// failPoint fails every test of the point, and stops work that is in progress.
func (op *operation) failPoint(point *EnergyPoint, event Event) {
	op.addInvalidation(point)
	for _, test := range point.Tests {
		op.setTestState(test, PointFailed, nil, op.origin)
	}
	failedTest := point.findTest(event.PointID)
	failedTest.MeasuredValue = event.MeasuredValue
	op.addEvent(event)

	if op.permit.State == StateInProgress {
		op.permit.StopWorkReason = fmt.Sprintf("Test %s failed. %s may still be energised.", failedTest.Code, point.Code)
		op.addEvent(Event{
			Type:               EventWorkStopped,
			PointID:            point.ID,
			Reason:             op.permit.StopWorkReason,
			SourcePermitNumber: event.SourcePermitNumber,
		})
	}
}
