package isolation_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/internal/isolation"
)

func deriveTreePointID(code string) uuid.UUID {
	return uuid.NewSHA1(uuid.Nil, []byte(code))
}

// buildTreePoints returns energy points Q-n, each verified by the test points T-n.
func buildTreePoints() map[uuid.UUID]isolation.TreePoint {
	points := []isolation.TreePoint{
		{Code: "Q-1", IsEnergyPoint: true},
		{Code: "T-1", EnergyPointID: deriveTreePointID("Q-1")},
		{Code: "T-1-OLD", EnergyPointID: deriveTreePointID("Q-1"), IsArchived: true},
		{Code: "Q-2", IsEnergyPoint: true},
		{Code: "T-2", EnergyPointID: deriveTreePointID("Q-2")},
		{Code: "Q-REMOTE", IsEnergyPoint: true, IsAtOtherSite: true},
	}
	pointsByID := map[uuid.UUID]isolation.TreePoint{}
	for _, point := range points {
		pointsByID[deriveTreePointID(point.Code)] = point
	}
	return pointsByID
}

// buildLockSubtree returns a lock step followed by its children, in depth-first order.
func buildLockSubtree(code string, children ...[]isolation.TreeStep) []isolation.TreeStep {
	lock := isolation.TreeStep{ID: uuid.New(), IsLock: true, PointID: deriveTreePointID(code)}
	for _, child := range children {
		child[0].ParentID = &lock.ID
	}
	return append([]isolation.TreeStep{lock}, slices.Concat(children...)...)
}

func buildTestLeaf(code string) []isolation.TreeStep {
	return []isolation.TreeStep{{ID: uuid.New(), PointID: deriveTreePointID(code)}}
}

func TestValidateTreeAcceptsTestsUnderTheirLocks(t *testing.T) {
	steps := slices.Concat(buildLockSubtree("Q-1", buildTestLeaf("T-1")), buildLockSubtree("Q-2", buildTestLeaf("T-2")))

	assert.Empty(t, isolation.ValidateTree(steps, buildTreePoints()))
}

func TestValidateTreeAcceptsTestSeveralLevelsUnderItsLock(t *testing.T) {
	steps := buildLockSubtree("Q-1", buildLockSubtree("Q-2", buildTestLeaf("T-1"), buildTestLeaf("T-2")))

	assert.Empty(t, isolation.ValidateTree(steps, buildTreePoints()))
}

func TestValidateTreeRequiresLockStep(t *testing.T) {
	expected := []isolation.TreeViolation{{Code: "lock_missing", Reason: "Add at least one lock step"}}

	assert.Equal(t, expected, isolation.ValidateTree(nil, buildTreePoints()))
}

func TestValidateTreeDoesNotCountTestUnderAnotherLock(t *testing.T) {
	steps := slices.Concat(buildLockSubtree("Q-1"), buildLockSubtree("Q-2", buildTestLeaf("T-2"), buildTestLeaf("T-1")))

	expected := []isolation.TreeViolation{
		{StepID: &steps[0].ID, Code: "test_missing", Reason: "Add a test under Lock Q-1"},
		{StepID: &steps[3].ID, Code: "test_misplaced", Reason: "Move under Lock Q-1"},
	}
	assert.Equal(t, expected, isolation.ValidateTree(steps, buildTreePoints()))
}

func TestValidateTreeReportsInvalidStep(t *testing.T) {
	testCases := map[string]struct {
		step   []isolation.TreeStep
		code   isolation.TreeErrorCode
		reason string
	}{
		"lock without a test":     {buildLockSubtree("Q-2"), "test_missing", "Add a test under Lock Q-2"},
		"test without its lock":   {buildTestLeaf("T-2"), "test_misplaced", "Add a lock step for the energy point of T-2, then move this test under it"},
		"repeated lock":           {buildLockSubtree("Q-1"), "duplicate_point", "Q-1 is already in this tree"},
		"repeated test":           {buildTestLeaf("T-1"), "duplicate_point", "T-1 is already in this tree"},
		"archived point":          {buildTestLeaf("T-1-OLD"), "archived_point", "T-1-OLD is archived. Restore it or remove the step"},
		"deleted point":           {buildLockSubtree("Q-DELETED"), "unknown_point", "This point no longer exists. Remove the step"},
		"point at another site":   {buildLockSubtree("Q-REMOTE"), "unknown_point", "Q-REMOTE is at another site. Remove the step"},
		"lock on a test point":    {buildLockSubtree("T-2"), "unknown_point", "T-2 is a test point, so it cannot be locked"},
		"test on an energy point": {buildTestLeaf("Q-2"), "unknown_point", "Q-2 is an energy point. Use one of its test points"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			steps := buildLockSubtree("Q-1", buildTestLeaf("T-1"), testCase.step)

			expected := []isolation.TreeViolation{{StepID: &steps[2].ID, Code: testCase.code, Reason: testCase.reason}}
			assert.Equal(t, expected, isolation.ValidateTree(steps, buildTreePoints()))
		})
	}
}
