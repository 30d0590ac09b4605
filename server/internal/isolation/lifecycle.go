package isolation

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// stateDescriptions complete the sentence "This permit ...".
var stateDescriptions = map[PermitState]string{
	StateDraft:      "is still a draft",
	StateIsolating:  "is still being isolated",
	StateReady:      "is ready to start",
	StateInProgress: "is in progress",
	StateRestoring:  "is being restored",
	StateClosed:     "is closed",
	StateCancelled:  "is cancelled",
}

var unfinishedStates = []PermitState{StateDraft, StateIsolating, StateReady, StateInProgress, StateRestoring}

// SaveDraft records that the draft was created or edited.
func (p *Permit) SaveDraft(request Request) Outcome {
	return p.runOperation(request, func(op *operation) *Refusal {
		if refusal := op.checkIssuerAndState("edited", StateDraft); refusal != nil {
			return refusal
		}
		if p.Version == 0 {
			op.addEvent(Event{Type: EventCreated})
		} else {
			op.addEvent(Event{Type: EventUpdated})
		}
		return nil
	})
}

// Release opens a draft for locks and tests.
func (p *Permit) Release(request Request) Outcome {
	return p.runOperation(request, func(op *operation) *Refusal {
		if refusal := op.checkIssuerAndState("released", StateDraft); refusal != nil {
			return refusal
		}
		op.setState(StateIsolating, EventReleased)
		return nil
	})
}

// Withdraw returns a ready permit to isolating, with every test to be repeated.
func (p *Permit) Withdraw(request Request) Outcome {
	return p.runOperation(request, func(op *operation) *Refusal {
		if refusal := op.checkIssuerAndState("withdrawn", StateReady); refusal != nil {
			return refusal
		}
		for _, point := range p.Points {
			op.resetPassedTests(point)
		}
		op.setState(StateIsolating, EventWithdrawn)
		return nil
	})
}

// Cancel cancels a draft or isolating permit. Its locks stay listed until they are removed.
func (p *Permit) Cancel(request Request) Outcome {
	return p.runOperation(request, func(op *operation) *Refusal {
		if refusal := op.checkIssuerAndState("cancelled", StateDraft, StateIsolating); refusal != nil {
			return refusal
		}
		op.setState(StateCancelled, EventCancelled)
		return nil
	})
}

// Start lets work begin on a ready permit.
func (p *Permit) Start(request Request) Outcome {
	return p.runOperation(request, (*operation).startWork)
}

// Resume lets stopped work continue once the start rule holds again.
func (p *Permit) Resume(request Request) Outcome {
	return p.runOperation(request, func(op *operation) *Refusal {
		if refusal := op.checkIssuerAndState("resumed", StateInProgress); refusal != nil {
			return refusal
		}
		if p.StopWorkReason == "" {
			return newRefusal(CodeInvalidState, "Work on this permit is not stopped.")
		}
		if len(p.ListStartBlockers()) > 0 {
			return newRefusal(CodeInvalidState, "Work cannot resume until every point is locked, tested and confirmed.")
		}
		p.StopWorkReason = ""
		op.addEvent(Event{Type: EventResumed})
		return nil
	})
}

// EndWork begins restoration, during which the last locks may be removed.
func (p *Permit) EndWork(request Request, isAreaClear bool) Outcome {
	return p.runOperation(request, func(op *operation) *Refusal {
		if refusal := op.checkIssuerAndState("ended", StateInProgress); refusal != nil {
			return refusal
		}
		if !isAreaClear {
			return newRefusal(CodeAreaNotClear, "Confirm that people are clear, tools are out, guards are fitted and controls are off.")
		}
		p.StopWorkReason = ""
		op.setState(StateRestoring, EventWorkEnded)
		return nil
	})
}

// Reassign replaces the assignees. The locks of former assignees stay valid.
func (p *Permit) Reassign(request Request, assigneeIDs []uuid.UUID) Outcome {
	return p.runOperation(request, func(op *operation) *Refusal {
		if refusal := op.checkIssuerAndState("reassigned", unfinishedStates...); refusal != nil {
			return refusal
		}
		if !lo.ElementsMatch(p.AssigneeIDs, assigneeIDs) {
			p.AssigneeIDs = assigneeIDs
			op.addEvent(Event{Type: EventReassigned})
		}
		return nil
	})
}

// Extend records that the planned end has moved. No rule depends on the planned window.
func (p *Permit) Extend(request Request) Outcome {
	return p.runOperation(request, func(op *operation) *Refusal {
		if refusal := op.checkIssuerAndState("extended", unfinishedStates...); refusal != nil {
			return refusal
		}
		op.addEvent(Event{Type: EventExtended})
		return nil
	})
}

// CheckState refuses unless state is one of allowedStates. participle completes the sentence
// "It cannot be ...".
func CheckState(state PermitState, participle string, allowedStates ...PermitState) *Refusal {
	if slices.Contains(allowedStates, state) {
		return nil
	}
	return newRefusal(CodeInvalidState, fmt.Sprintf("This permit %s, so it cannot be %s.", stateDescriptions[state], participle))
}

func (op *operation) startWork() *Refusal {
	if refusal := op.checkIssuerAndState("started", StateReady); refusal != nil {
		return refusal
	}
	// A ready permit has no blockers, but the stored state is not trusted with this decision.
	if len(op.permit.ListStartBlockers()) > 0 {
		return newRefusal(CodeInvalidState, "Work cannot start until every point is locked, tested and confirmed.")
	}
	op.setState(StateInProgress, EventStarted)
	return nil
}

func (op *operation) checkIssuerAndState(participle string, allowedStates ...PermitState) *Refusal {
	if !op.Actor.HasIssuePermission {
		return newRefusal(CodePermissionDenied, "Only a permit issuer can do this.")
	}
	return CheckState(op.permit.State, participle, allowedStates...)
}
