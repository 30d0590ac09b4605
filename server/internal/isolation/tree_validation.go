package isolation

import (
	"fmt"

	"github.com/google/uuid"
)

// TreePoint is what tree validation needs to know about an energy point or a test point.
type TreePoint struct {
	Code          string
	IsEnergyPoint bool
	// EnergyPointID is the energy point that a test point verifies.
	EnergyPointID uuid.UUID
	IsArchived    bool
	// IsAtOtherSite is relative to the equipment that owns the tree.
	IsAtOtherSite bool
}

// TreeErrorCode identifies a publishing rule. Its values are those of the API.
type TreeErrorCode string

// Values of TreeErrorCode.
const (
	TreeLockMissing    TreeErrorCode = "lock_missing"
	TreeTestMissing    TreeErrorCode = "test_missing"
	TreeTestMisplaced  TreeErrorCode = "test_misplaced"
	TreeDuplicatePoint TreeErrorCode = "duplicate_point"
	TreeArchivedPoint  TreeErrorCode = "archived_point"
	TreeUnknownPoint   TreeErrorCode = "unknown_point"
)

// TreeViolation is a broken publishing rule. Reason is text for users.
type TreeViolation struct {
	// StepID is nil if the violation concerns the whole tree.
	StepID *uuid.UUID
	Code   TreeErrorCode
	Reason string
}

// ValidateTree lists what prevents publishing, at most one violation per step, in step order.
// steps must be a result of SortTreeSteps. A point that is absent from pointsByID counts as deleted.
func ValidateTree(steps []TreeStep, pointsByID map[uuid.UUID]TreePoint) []TreeViolation {
	index := buildTreeIndex(steps, pointsByID)

	var violations []TreeViolation
	if len(index.isLocked) == 0 {
		violations = append(violations, TreeViolation{Code: TreeLockMissing, Reason: "Add at least one lock step"})
	}
	for _, step := range steps {
		if violation := index.checkStep(step); violation != nil {
			violations = append(violations, *violation)
		}
	}
	return violations
}

type treeIndex struct {
	pointsByID           map[uuid.UUID]TreePoint
	stepsByID            map[uuid.UUID]TreeStep
	firstStepIDByPointID map[uuid.UUID]uuid.UUID
	// isLocked and isTested are keyed by energy point ID. A misplaced test does not count.
	isLocked map[uuid.UUID]bool
	isTested map[uuid.UUID]bool
}

func buildTreeIndex(steps []TreeStep, pointsByID map[uuid.UUID]TreePoint) treeIndex {
	index := treeIndex{
		pointsByID:           pointsByID,
		stepsByID:            make(map[uuid.UUID]TreeStep, len(steps)),
		firstStepIDByPointID: make(map[uuid.UUID]uuid.UUID, len(steps)),
		isLocked:             map[uuid.UUID]bool{},
		isTested:             map[uuid.UUID]bool{},
	}
	// In depth-first order, the ancestors of a step are indexed before the step itself.
	for _, step := range steps {
		index.stepsByID[step.ID] = step
		if _, isUsed := index.firstStepIDByPointID[step.PointID]; !isUsed {
			index.firstStepIDByPointID[step.PointID] = step.ID
		}
		point, isKnown := pointsByID[step.PointID]
		if step.IsLock {
			index.isLocked[step.PointID] = true
		} else if isKnown && index.isUnderLock(step, point.EnergyPointID) {
			index.isTested[point.EnergyPointID] = true
		}
	}
	return index
}

// isUnderLock accepts the lock at any depth above step, so that a tree can lock several points
// before it tests the first.
func (index treeIndex) isUnderLock(step TreeStep, energyPointID uuid.UUID) bool {
	for step.ParentID != nil {
		step = index.stepsByID[*step.ParentID]
		if step.IsLock && step.PointID == energyPointID {
			return true
		}
	}
	return false
}

func (index treeIndex) checkStep(step TreeStep) *TreeViolation {
	point, isKnown := index.pointsByID[step.PointID]
	switch {
	case !isKnown:
		return newTreeViolation(step, TreeUnknownPoint, "This point no longer exists. Remove the step")
	case point.IsAtOtherSite:
		return newTreeViolation(step, TreeUnknownPoint, "%s is at another site. Remove the step", point.Code)
	case step.IsLock && !point.IsEnergyPoint:
		return newTreeViolation(step, TreeUnknownPoint, "%s is a test point, so it cannot be locked", point.Code)
	case !step.IsLock && point.IsEnergyPoint:
		return newTreeViolation(step, TreeUnknownPoint, "%s is an energy point. Use one of its test points", point.Code)
	case index.firstStepIDByPointID[step.PointID] != step.ID:
		return newTreeViolation(step, TreeDuplicatePoint, "%s is already in this tree", point.Code)
	case point.IsArchived:
		return newTreeViolation(step, TreeArchivedPoint, "%s is archived. Restore it or remove the step", point.Code)
	case step.IsLock && !index.isTested[step.PointID]:
		return newTreeViolation(step, TreeTestMissing, "Add a test under Lock %s", point.Code)
	case !step.IsLock && !index.isLocked[point.EnergyPointID]:
		return newTreeViolation(step, TreeTestMisplaced, "Add a lock step for the energy point of %s, then move this test under it", point.Code)
	case !step.IsLock && !index.isUnderLock(step, point.EnergyPointID):
		return newTreeViolation(step, TreeTestMisplaced, "Move under Lock %s", index.pointsByID[point.EnergyPointID].Code)
	default:
		return nil
	}
}

func newTreeViolation(step TreeStep, code TreeErrorCode, reasonFormat string, arguments ...any) *TreeViolation {
	return &TreeViolation{StepID: &step.ID, Code: code, Reason: fmt.Sprintf(reasonFormat, arguments...)}
}
