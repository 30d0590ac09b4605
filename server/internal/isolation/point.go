package isolation

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// PointState is the progress of one lock step or test step.
type PointState string

// The point states. A lock step is pending, locked or removed; a test is pending, tested or failed.
const (
	PointPending PointState = "pending"
	PointLocked  PointState = "locked"
	PointRemoved PointState = "removed"
	PointTested  PointState = "tested"
	PointFailed  PointState = "failed"
)

// Origin identifies the operation that recorded something.
type Origin struct {
	// Version is the permit version that the operation produced.
	Version  int       `json:"version"`
	UserID   uuid.UUID `json:"userId"`
	DeviceID string    `json:"deviceId"`
	At       time.Time `json:"at"`
}

func (o Origin) isSameUserAndDevice(other Origin) bool {
	return o.UserID == other.UserID && o.DeviceID == other.DeviceID
}

// Point holds what energy points and test points have in common within one permit.
type Point struct {
	// ID is the id of the energy point or test point in the catalogue.
	ID   uuid.UUID
	Code string
	// TagUID is the tag that is bound to the point now, or empty. It follows the catalogue, so that
	// a damaged tag can be replaced while the permit is open.
	TagUID string
	// IsScanRequired is true if the point could be scanned when the permit was released.
	IsScanRequired bool
	State          PointState
	// Origin is the last lock, removal or reading at the point. It is zero if there is none.
	Origin Origin
	// Version is the permit version of the point's last change.
	Version int
}

// EnergyPoint is a lock step with its padlocks and the tests that verify it.
type EnergyPoint struct {
	Point
	EnergyType  EnergyType
	MarkerState MarkerState
	// Locks are the padlocks that have not been removed, oldest first.
	Locks []*Lock
	Tests []*Test
	// Invalidations holds, for each user and device, the last operation that voided the point's
	// passed tests: a failure, a last-lock removal or a withdrawal.
	Invalidations []Origin
}

// Lock is one padlock.
type Lock struct {
	ID     uuid.UUID
	Number string
	// Origin is the action that applied the lock. Origin.UserID is the owner.
	Origin Origin
	// IsRejected marks a padlock that is physically in place although its action was refused.
	IsRejected    bool
	IsUnconfirmed bool
	// Version is the permit version of the lock's last change, or 0 if it is unchanged since loading.
	Version int
}

// Test is a zero-energy test step.
type Test struct {
	Point
	Limits Limits
	// MeasuredValue is the reading behind State. It is nil while the test is pending, and when it
	// failed because another test of the same energy point did.
	MeasuredValue *decimal.Decimal
	IsUnconfirmed bool
}

// IsLocked reports whether the point has a padlock that is not rejected.
func (p *EnergyPoint) IsLocked() bool {
	return slices.ContainsFunc(p.Locks, func(lock *Lock) bool { return !lock.IsRejected })
}

// HasUnconfirmedLock reports whether a padlock on the point still has to be confirmed by a scan.
func (p *EnergyPoint) HasUnconfirmedLock() bool {
	return slices.ContainsFunc(p.Locks, func(lock *Lock) bool { return lock.IsUnconfirmed })
}

func (p *EnergyPoint) findTest(testPointID uuid.UUID) *Test {
	for _, test := range p.Tests {
		if test.ID == testPointID {
			return test
		}
	}
	return nil
}

func (p *EnergyPoint) findLock(isMatch func(*Lock) bool) *Lock {
	if index := slices.IndexFunc(p.Locks, isMatch); index >= 0 {
		return p.Locks[index]
	}
	return nil
}
