package isolation

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// ActionType is what a user does in the field.
type ActionType string

// The action types.
const (
	ActionLock         ActionType = "lock"
	ActionTest         ActionType = "test"
	ActionRemove       ActionType = "remove"
	ActionConfirmPoint ActionType = "confirm_point"
	ActionStart        ActionType = "start"
)

// Action is a request from the field. It can arrive long after it was recorded.
type Action struct {
	Type    ActionType
	PointID uuid.UUID
	// TagUID is the scanned tag, or empty if the point was selected manually.
	TagUID string
	// LockID is the id for the new lock in ActionLock. In ActionRemove it is the lock to remove,
	// or uuid.Nil for the actor's own.
	LockID             uuid.UUID
	LockNumber         string
	MeasuredValue      *decimal.Decimal
	OverrideReason     string
	ConfirmationReason string
	// BasePermitVersion is the last version of the permit that the actor had seen.
	BasePermitVersion int
	// ExpectedPermitState is the state that the actor had seen, or empty to accept any.
	ExpectedPermitState PermitState
	IsRecordedOffline   bool
	// IsLockedInOtherPermit is set for a failing reading at a point that another active permit has locked.
	IsLockedInOtherPermit bool
}

// ApplyAction checks action against the rules and applies it.
func (p *Permit) ApplyAction(request Request, action Action) Outcome {
	return p.runOperation(request, func(op *operation) *Refusal {
		if action.Type == ActionStart {
			return op.applyStart(action)
		}

		point, test := p.findPoint(action.PointID)
		switch {
		case point == nil:
			return newRefusal(CodePointNotInPermit, "This point is not part of this permit. Treat it as live.")
		case action.Type == ActionConfirmPoint:
			return op.confirmPoint(action, point, test)
		case action.Type == ActionLock && test == nil:
			return op.applyLock(action, point)
		case action.Type == ActionRemove && test == nil:
			return op.removeLock(action, point)
		case action.Type == ActionTest && test != nil:
			return op.recordReading(action, point, test)
		default:
			return newRefusal(CodeInvalidRequest, "Locks belong on energy points, and readings on test points.")
		}
	})
}

func (op *operation) applyStart(action Action) *Refusal {
	if action.IsRecordedOffline {
		return newRefusal(CodeInvalidRequest, "Work cannot be started without a connection.")
	}
	if refusal := op.checkExpectedState(action); refusal != nil {
		return refusal
	}
	return op.startWork()
}

func (op *operation) checkExpectedState(action Action) *Refusal {
	if action.ExpectedPermitState == "" || action.ExpectedPermitState == op.permit.State {
		return nil
	}
	return newRefusal(CodePermitStateChanged, fmt.Sprintf("The permit changed in the meantime. It %s.", stateDescriptions[op.permit.State]))
}

func (op *operation) checkActive() *Refusal {
	if op.permit.State.IsActive() {
		return nil
	}
	return newRefusal(CodeInvalidState, fmt.Sprintf("This permit %s, so it takes no locks or tests.", stateDescriptions[op.permit.State]))
}

func (op *operation) checkAssigned() *Refusal {
	if op.permit.isAssignee(op.Actor.UserID) {
		return nil
	}
	return newRefusal(CodeNotAssigned, "You are not assigned to this permit. Ask the issuer to add you.")
}
