package isolation

import (
	"cmp"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
)

// TreeStep is one step of a LOTO tree: a lock if IsLock, otherwise a test.
type TreeStep struct {
	ID uuid.UUID
	// ParentID is nil for a top-level step.
	ParentID *uuid.UUID
	// Order sorts the steps that have the same parent.
	Order       int
	IsLock      bool
	PointID     uuid.UUID
	Instruction *string
}

// Errors that SortTreeSteps wraps when the steps do not form a tree.
var (
	ErrTreeDuplicateStep = errors.New("step ID is not unique")
	ErrTreeUnknownParent = errors.New("ParentID matches no step")
	ErrTreeCycle         = errors.New("ParentID references form a cycle")
)

// SortTreeSteps returns steps in execution order: depth first, siblings by Order. Siblings with
// equal Order keep their relative order.
func SortTreeSteps(steps []TreeStep) ([]TreeStep, error) {
	isStepID := make(map[uuid.UUID]bool, len(steps))
	for _, step := range steps {
		if isStepID[step.ID] {
			return nil, fmt.Errorf("step %s: %w", step.ID, ErrTreeDuplicateStep)
		}
		isStepID[step.ID] = true
	}

	var roots []TreeStep
	childrenByParentID := map[uuid.UUID][]TreeStep{}
	for _, step := range slices.SortedStableFunc(slices.Values(steps), compareTreeStepOrder) {
		switch {
		case step.ParentID == nil:
			roots = append(roots, step)
		case isStepID[*step.ParentID]:
			childrenByParentID[*step.ParentID] = append(childrenByParentID[*step.ParentID], step)
		default:
			return nil, fmt.Errorf("step %s: %w", step.ID, ErrTreeUnknownParent)
		}
	}

	sorted := appendTreeSteps(make([]TreeStep, 0, len(steps)), roots, childrenByParentID)
	// Every parent exists, so only a cycle makes a step unreachable from the roots.
	if len(sorted) < len(steps) {
		return nil, ErrTreeCycle
	}
	return sorted, nil
}

func compareTreeStepOrder(a, b TreeStep) int {
	return cmp.Compare(a.Order, b.Order)
}

func appendTreeSteps(sorted, siblings []TreeStep, childrenByParentID map[uuid.UUID][]TreeStep) []TreeStep {
	for _, step := range siblings {
		sorted = append(sorted, step)
		sorted = appendTreeSteps(sorted, childrenByParentID[step.ID], childrenByParentID)
	}
	return sorted
}
