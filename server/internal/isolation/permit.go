package isolation

import (
	"slices"

	"github.com/google/uuid"
)

// PermitState is a stage in the lifecycle of a Permit.
type PermitState string

// The permit states.
const (
	StateDraft      PermitState = "draft"
	StateIsolating  PermitState = "isolating"
	StateReady      PermitState = "ready"
	StateInProgress PermitState = "in_progress"
	StateRestoring  PermitState = "restoring"
	StateClosed     PermitState = "closed"
	StateCancelled  PermitState = "cancelled"
)

// IsActive reports whether a permit in this state accepts locks and tests.
func (s PermitState) IsActive() bool {
	return s == StateIsolating || s == StateReady || s == StateInProgress
}

// Permit is the part of a work permit that the rules read and change.
type Permit struct {
	Number string
	State  PermitState
	// Version increases by one with each operation that changes the permit.
	Version     int
	AssigneeIDs []uuid.UUID
	// StopWorkReason is not empty while work in progress is stopped by a failed test.
	StopWorkReason string
	Points         []*EnergyPoint
}

// IsOpen reports whether the permit is active, is restoring, or has a padlock.
func (p *Permit) IsOpen() bool {
	return p.State.IsActive() || p.State == StateRestoring || len(p.ListLocks()) > 0
}

// ListLocks returns every padlock on the permit's points, including rejected ones.
func (p *Permit) ListLocks() []*Lock {
	var locks []*Lock
	for _, point := range p.Points {
		locks = append(locks, point.Locks...)
	}
	return locks
}

func (p *Permit) isAssignee(userID uuid.UUID) bool {
	return slices.Contains(p.AssigneeIDs, userID)
}

// findPoint resolves the id of an energy point or of a test point. The Test is nil for an energy
// point, and both results are nil if the permit does not contain pointID.
func (p *Permit) findPoint(pointID uuid.UUID) (*EnergyPoint, *Test) {
	for _, point := range p.Points {
		if point.ID == pointID {
			return point, nil
		}
		if test := point.findTest(pointID); test != nil {
			return point, test
		}
	}
	return nil, nil
}
