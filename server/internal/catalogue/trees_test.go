package catalogue_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func (f *fixture) putSteps(steps []api.TreeStep) *apitest.Response {
	return f.Admin.Put(getTreePath(f.pump), api.TreeInput{Steps: steps})
}

// buildNestedSteps returns a lock and a test for each of pointCount new energy points, with every
// step under the previous one.
func (f *fixture) buildNestedSteps(pointCount int) []api.TreeStep {
	var testPoints []api.TestPoint
	for index := range pointCount {
		valve := f.CreateEnergyPoint(f.pump, fmt.Sprintf("V-%d", index), api.EnergyTypeHydraulic)
		testPoints = append(testPoints, f.CreateTestPoint(valve, fmt.Sprintf("PG-%d", index)))
	}
	steps := apitest.BuildSteps(testPoints...)
	for index := 1; index < len(steps); index++ {
		steps[index].ParentStepID = &steps[index-1].ID
	}
	return steps
}

func TestNewEquipmentHasNoTree(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, api.TreeOverview{Revision: 0, Versions: []api.TreeVersionSummary{}}, f.getTree(f.pump))
}

func TestSaveTreeDraftStoresStepsDepthFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	steps := apitest.BuildSteps(f.voltage)
	lock, test := steps[0], steps[1]

	f.putSteps([]api.TreeStep{test, lock}).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.TreeStep{lock, test}, f.getTree(f.pump).Draft.Steps)
}

func TestSaveTreeDraftReplacesPreviousDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	previous := f.SaveTreeDraft(f.pump, f.CreateTestPoint(f.breaker, "T-102"))
	steps := apitest.BuildSteps(f.voltage)
	steps[0].Instruction = new("Wait for the shaft to stop")

	input := api.TreeInput{Steps: steps, ShutdownInstructions: new("Press Stop"), RestoreInstructions: new("Prime the pump"), Revision: new(1)}
	actual := apitest.Decode[api.LotoTree](f.Admin.Put(getTreePath(f.pump), input))

	expected := api.LotoTree{
		ID: previous.ID, EquipmentID: f.pump.ID, Version: 1, Revision: 2, Status: "draft", Steps: steps,
		ShutdownInstructions: "Press Stop", RestoreInstructions: "Prime the pump", ValidationErrors: []api.TreeValidationError{},
	}
	assert.Equal(t, expected, actual)
}

func TestSaveTreeDraftRefusesStaleRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SaveTreeDraft(f.pump, f.voltage)

	response := f.Admin.Put(getTreePath(f.pump), api.TreeInput{Steps: []api.TreeStep{}, Revision: new(0)})

	response.RequireError(http.StatusConflict, "version_conflict")
}

func TestSaveTreeDraftRefusesStepsThatFormNoTree(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	steps := apitest.BuildSteps(f.voltage)
	lock, test := steps[0], steps[1]
	lockUnderTest := lock
	lockUnderTest.ParentStepID = &test.ID

	stepsByReason := map[string][]api.TreeStep{
		"The same step is listed twice.":                     {lock, lock},
		"A step sits under a step that is not in this tree.": {test},
		"A step cannot sit under itself.":                    {lockUnderTest, test},
	}
	for reason, invalidSteps := range stepsByReason {
		assert.Equal(t, map[string]string{"steps": reason}, f.putSteps(invalidSteps).RequireFieldErrors())
	}
}

func TestSaveTreeDraftRefuses501Steps(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	steps := make([]api.TreeStep, 501)
	for index := range steps {
		steps[index] = api.TreeStep{ID: uuid.New(), Kind: api.StepKindLock, PointID: f.breaker.ID}
	}

	assert.Contains(t, f.putSteps(steps).RequireFieldErrors(), "steps")
}

func TestPublishTreeAccepts500NestedSteps(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	steps := f.buildNestedSteps(250)
	f.putSteps(steps).RequireStatus(http.StatusOK)

	tree := apitest.Decode[api.LotoTree](f.Admin.Post(getTreePath(f.pump)+"/publish", nil))

	assert.Equal(t, steps, tree.Steps)
}

func TestValidateTreeReportsErrorsWithoutSaving(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	lock := apitest.BuildSteps(f.voltage)[0]

	actual := apitest.Decode[api.TreeValidation](f.Admin.Post(getTreePath(f.pump)+"/validate", api.TreeInput{Steps: []api.TreeStep{lock}}))

	assert.Equal(t, []api.TreeValidationError{{StepID: &lock.ID, Code: "test_missing", Reason: "Add a test under Lock Q-101"}}, actual.ValidationErrors)
	assert.Nil(t, f.getTree(f.pump).Draft)
}

func TestDraftReportsPointsAtAnotherSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	remotePump := f.CreateEquipment(f.CreateSite("North Works"), "P-201")

	draft := f.SaveTreeDraft(remotePump, f.voltage)

	assert.Equal(t, []string{"unknown_point", "unknown_point"}, listErrorCodes(draft.ValidationErrors))
}

func TestPublishTreeRefusesTestWithoutLockParent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	steps := apitest.BuildSteps(f.voltage, f.CreateTestPoint(f.breaker, "T-102"))
	steps[2].ParentStepID = nil
	f.putSteps(steps).RequireStatus(http.StatusOK)

	body := f.Admin.Post(getTreePath(f.pump)+"/publish", nil).RequireError(http.StatusUnprocessableEntity, "invalid_tree")

	assert.Equal(t, "This tree cannot be published yet. Step 3: Move under Lock Q-101.", body.Reason)
}

func TestPublishTreeRefusesEmptyDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SaveTreeDraft(f.pump)

	body := f.Admin.Post(getTreePath(f.pump)+"/publish", nil).RequireError(http.StatusUnprocessableEntity, "invalid_tree")

	assert.Equal(t, "This tree cannot be published yet. Add at least one lock step.", body.Reason)
}

func TestPublishTreeRefusesPointArchivedSinceSave(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SaveTreeDraft(f.pump, f.voltage)
	f.Admin.Post(getPointPath(f.voltage.ID)+"/archive", nil).RequireStatus(http.StatusOK)

	f.Admin.Post(getTreePath(f.pump)+"/publish", nil).RequireError(http.StatusUnprocessableEntity, "invalid_tree")
}

func TestPublishTreeRequiresDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Admin.Post(getTreePath(f.pump)+"/publish", nil).RequireError(http.StatusConflict, "tree_missing")
}

func TestPublishTreeRefusesStaleRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SaveTreeDraft(f.pump, f.voltage)
	f.SaveTreeDraft(f.pump, f.voltage)

	f.Admin.Post(getTreePath(f.pump)+"/publish?revision=1", nil).RequireError(http.StatusConflict, "version_conflict")
}

func TestPublishTreeRetiresPreviousVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.PublishTree(f.pump, f.voltage)

	second := f.PublishTree(f.pump, f.voltage, f.CreateTestPoint(f.breaker, "T-102"))

	expected := []api.TreeVersionSummary{
		{ID: second.ID, Version: 2, Status: "published", StepCount: 3, PublishedAt: apitest.StartTime, PublishedByName: "Administrator"},
		{ID: first.ID, Version: 1, Status: "retired", StepCount: 2, PublishedAt: apitest.StartTime, PublishedByName: "Administrator"},
	}
	assert.Equal(t, expected, f.getTree(f.pump).Versions)
}

func TestRetiredTreeKeepsItsSteps(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.PublishTree(f.pump, f.voltage)
	f.PublishTree(f.pump, f.CreateTestPoint(f.breaker, "T-102"))

	actual := apitest.Decode[api.LotoTree](f.Admin.Get("/trees/" + first.ID.String()))

	assert.Equal(t, first.Steps, actual.Steps)
}

func TestEquipmentSummarisesItsTrees(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishTree(f.pump, f.voltage)
	f.SaveTreeDraft(f.pump)

	expected := f.pump
	expected.TreeVersion, expected.TreeStepCount, expected.HasTreeDraft = new(1), new(2), true
	assert.Equal(t, expected, f.getEquipment(f.pump))
}

func TestDeleteTreeDraftKeepsPublishedTree(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	published := f.PublishTree(f.pump, f.voltage)
	f.SaveTreeDraft(f.pump)

	f.Admin.Delete(getTreePath(f.pump)).RequireStatus(http.StatusNoContent)

	overview := f.getTree(f.pump)
	assert.Nil(t, overview.Draft)
	assert.Equal(t, published.Steps, overview.Published.Steps)
}

func TestDeleteTreeDraftRefusesStaleRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SaveTreeDraft(f.pump)
	f.SaveTreeDraft(f.pump, f.voltage)

	f.Admin.Delete(getTreePath(f.pump)+"?revision=1").RequireError(http.StatusConflict, "version_conflict")

	assert.Len(t, f.getTree(f.pump).Draft.Steps, 2)
}
