package isolation

import (
	"time"

	"github.com/google/uuid"
)

// Actor is the user behind a Request.
type Actor struct {
	UserID             uuid.UUID
	DeviceID           string
	HasIssuePermission bool
	// CanOverride allows removing another user's lock.
	CanOverride    bool
	Qualifications Qualifications
}

// Request says who performs an operation on a permit, and when.
type Request struct {
	Actor Actor
	Now   time.Time
	// Today is the date of Now at the permit's site.
	Today time.Time
}

// Outcome is the result of an operation. The permit has changed if and only if there are Events,
// and a refused operation can have them too.
type Outcome struct {
	Refusal *Refusal
	// Events starts with the operation itself, followed by its consequences.
	Events []Event
	// Failure is set if a failing reading was recorded. The caller must pass it to ReceiveFailure
	// of every other active permit that contains the energy point, in the same transaction.
	Failure *Failure
}

// operation is one Request being applied to one Permit.
type operation struct {
	Request
	permit  *Permit
	origin  Origin
	outcome Outcome
}

// runOperation is the only path by which a Permit changes, so that its version, state and markers
// always follow from its locks and tests.
func (p *Permit) runOperation(request Request, apply func(*operation) *Refusal) Outcome {
	op := &operation{
		Request: request,
		permit:  p,
		origin: Origin{
			Version:  p.Version + 1,
			UserID:   request.Actor.UserID,
			DeviceID: request.Actor.DeviceID,
			At:       request.Now,
		},
	}
	op.outcome.Refusal = apply(op)
	if len(op.outcome.Events) > 0 {
		op.updatePermitState()
		op.updateMarkers()
		p.Version = op.origin.Version
	}
	return op.outcome
}

func (op *operation) updatePermitState() {
	permit := op.permit
	switch {
	case permit.State == StateIsolating && len(permit.ListStartBlockers()) == 0:
		op.setState(StateReady, EventBecameReady)
	case permit.State == StateReady && len(permit.ListStartBlockers()) > 0:
		op.setState(StateIsolating, EventReturnedToIsolating)
	case permit.State == StateRestoring && len(permit.ListLocks()) == 0:
		op.setState(StateClosed, EventClosed)
	}
}

// updateMarkers also marks an energy point as changed when one of its tests is, so that whoever
// receives a changed test receives the marker with it.
func (op *operation) updateMarkers() {
	for _, point := range op.permit.Points {
		if markerState := getMarkerState(op.permit.State, point); markerState != point.MarkerState {
			point.MarkerState = markerState
			op.markChanged(&point.Point)
		}
		for _, test := range point.Tests {
			point.Version = max(point.Version, test.Version)
		}
	}
}

func (op *operation) setState(state PermitState, eventType EventType) {
	op.permit.State = state
	op.addEvent(Event{Type: eventType})
}

func (op *operation) addEvent(event Event) {
	op.outcome.Events = append(op.outcome.Events, event)
}

func (op *operation) markChanged(point *Point) {
	point.Version = op.origin.Version
}
