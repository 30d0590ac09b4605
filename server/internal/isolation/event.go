package isolation

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// EventType names an entry in a permit's history.
type EventType string

// The event types.
const (
	EventCreated             EventType = "created"
	EventUpdated             EventType = "updated"
	EventReleased            EventType = "released"
	EventReassigned          EventType = "reassigned"
	EventExtended            EventType = "extended"
	EventLockApplied         EventType = "lock_applied"
	EventLockRejected        EventType = "lock_rejected"
	EventLockRemoved         EventType = "lock_removed"
	EventLockOverridden      EventType = "lock_overridden"
	EventTestPassed          EventType = "test_passed"
	EventTestFailed          EventType = "test_failed"
	EventPointConfirmed      EventType = "point_confirmed"
	EventBecameReady         EventType = "became_ready"
	EventReturnedToIsolating EventType = "returned_to_isolating"
	EventWithdrawn           EventType = "withdrawn"
	EventStarted             EventType = "started"
	EventWorkStopped         EventType = "work_stopped"
	EventResumed             EventType = "resumed"
	EventWorkEnded           EventType = "work_ended"
	EventClosed              EventType = "closed"
	EventCancelled           EventType = "cancelled"
)

// Event is one thing that an operation did. Fields that do not apply to Type are zero.
type Event struct {
	Type          EventType
	PointID       uuid.UUID
	Lock          *Lock
	MeasuredValue *decimal.Decimal
	// Reason is that of an override, a confirmation, a refusal or a work stop.
	Reason string
	// SourcePermitNumber is set if the test failed in another permit.
	SourcePermitNumber string
	// IsTestCopied is true if this permit took the test's definition from SourcePermitNumber.
	IsTestCopied bool
}

// IsRemoval reports whether Lock was removed from its point.
func (e Event) IsRemoval() bool {
	return e.Type == EventLockRemoved || e.Type == EventLockOverridden
}
