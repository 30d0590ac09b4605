package isolation_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/internal/isolation"
)

func buildTreeStep(order int, parent *isolation.TreeStep) isolation.TreeStep {
	step := isolation.TreeStep{ID: uuid.New(), Order: order}
	if parent != nil {
		step.ParentID = &parent.ID
	}
	return step
}

func TestSortTreeStepsOrdersDepthFirst(t *testing.T) {
	first, second := buildTreeStep(1, nil), buildTreeStep(2, nil)
	firstChild, secondChild := buildTreeStep(5, &first), buildTreeStep(9, &first)
	grandchild := buildTreeStep(0, &firstChild)

	actual, err := isolation.SortTreeSteps([]isolation.TreeStep{grandchild, second, secondChild, firstChild, first})

	require.NoError(t, err)
	assert.Equal(t, []isolation.TreeStep{first, firstChild, grandchild, secondChild, second}, actual)
}

func TestSortTreeStepsIsStableForEqualOrder(t *testing.T) {
	steps := []isolation.TreeStep{buildTreeStep(0, nil), buildTreeStep(0, nil), buildTreeStep(0, nil)}

	actual, err := isolation.SortTreeSteps(steps)

	require.NoError(t, err)
	assert.Equal(t, steps, actual)
}

func TestSortTreeStepsRefusesDuplicateID(t *testing.T) {
	step := buildTreeStep(0, nil)

	_, err := isolation.SortTreeSteps([]isolation.TreeStep{step, step})

	assert.ErrorIs(t, err, isolation.ErrTreeDuplicateStep)
}

func TestSortTreeStepsRefusesUnknownParent(t *testing.T) {
	omitted := buildTreeStep(0, nil)

	_, err := isolation.SortTreeSteps([]isolation.TreeStep{buildTreeStep(0, &omitted)})

	assert.ErrorIs(t, err, isolation.ErrTreeUnknownParent)
}

func TestSortTreeStepsRefusesCycle(t *testing.T) {
	first := buildTreeStep(0, nil)
	second := buildTreeStep(0, &first)
	first.ParentID = &second.ID

	_, err := isolation.SortTreeSteps([]isolation.TreeStep{buildTreeStep(0, nil), first, second})

	assert.ErrorIs(t, err, isolation.ErrTreeCycle)
}

func TestSortTreeStepsRefusesSelfReference(t *testing.T) {
	step := buildTreeStep(0, nil)
	step.ParentID = &step.ID

	_, err := isolation.SortTreeSteps([]isolation.TreeStep{step})

	assert.ErrorIs(t, err, isolation.ErrTreeCycle)
}
