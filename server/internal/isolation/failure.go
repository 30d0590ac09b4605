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
// failure. The failed test is added if the permit lacks it, so that a weaker test cannot clear it.
func (p *Permit) ReceiveFailure(request Request, failure Failure) Outcome {
	return p.runOperation(request, func(op *operation) *Refusal {
		point, _ := p.findPoint(failure.EnergyPointID)
		if point == nil || !p.State.IsActive() {
			return nil
		}
		if point.findTest(failure.Test.ID) == nil {
			point.Tests = append(point.Tests, &failure.Test)
		}
		op.failPoint(point, Event{
			Type:               EventTestFailed,
			PointID:            failure.Test.ID,
			MeasuredValue:      failure.Test.MeasuredValue,
			SourcePermitNumber: failure.PermitNumber,
		})
		return nil
	})
}

// isRefusedFailureRecorded reports whether a failing reading counts although it was refused.
// Energy at a point that is known to be unlocked is expected, and says nothing about the isolation.
func (op *operation) isRefusedFailureRecorded(action Action, point *EnergyPoint) bool {
	return op.Actor.Qualifications.HasTestPermission &&
		op.permit.State != StateDraft &&
		(point.IsLocked() || action.IsRecordedOffline)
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
