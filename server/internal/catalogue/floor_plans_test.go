package catalogue_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func getPlanPath(plan api.FloorPlan) string {
	return "/floor-plans/" + plan.ID.String()
}

func (f *fixture) createPlanWithBreaker() api.FloorPlan {
	plan := f.CreateFloorPlan(f.area)
	f.Admin.SetPlanPosition(f.breaker.ID, plan.ID, 0.25, 0.75).RequireStatus(http.StatusOK)
	return plan
}

func (f *fixture) renamePlan(plan api.FloorPlan, name string) api.FloorPlan {
	body := apitest.Object{"name": name, "imageUrl": plan.ImageURL, "version": plan.Version}
	return apitest.Decode[api.FloorPlan](f.Admin.Put(getPlanPath(plan), body))
}

func (f *fixture) replacePlanImage(plan api.FloorPlan) api.FloorPlan {
	body := apitest.Object{"name": plan.Name, "imageUrl": f.UploadImage(api.MediaKindPlan, 120, 40).URL, "version": plan.Version}
	return apitest.Decode[api.FloorPlan](f.Admin.Put(getPlanPath(plan), body))
}

func (f *fixture) confirmPlanReview(plan api.FloorPlan) *apitest.Response {
	return f.Admin.Post(getPlanPath(plan)+"/confirm-review", apitest.Object{"version": plan.Version})
}

func TestCreateFloorPlanTakesSizeFromImage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	plan := f.CreateFloorPlan(f.area)

	assert.Equal(t, []int{80, 60}, []int{plan.WidthPx, plan.HeightPx})
}

func TestCreateFloorPlanNamesInvalidField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	image := f.UploadImage(api.MediaKindPlan, 80, 60)
	invalidValues := apitest.Object{"locationId": uuid.New(), "name": "\u00a0", "imageUrl": "/media/" + uuid.NewString()}

	for field, value := range invalidValues {
		body := apitest.Object{"locationId": f.area.ID, "name": "Ground floor", "imageUrl": image.URL}
		body[field] = value

		assert.Contains(t, f.Admin.Post("/floor-plans", body).RequireFieldErrors(), field)
	}
}

func TestRenamingFloorPlanRequiresNoReview(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	plan := f.renamePlan(f.createPlanWithBreaker(), " Mezzanine ")

	assert.Equal(t, "Mezzanine", plan.Name)
	assert.False(t, plan.IsReviewRequired)
}

func TestReplacingPlanImageKeepsPositionsForReview(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	plan := f.replacePlanImage(f.createPlanWithBreaker())

	assert.True(t, plan.IsReviewRequired)
	assert.Equal(t, new(0.25), f.getPoint(f.breaker.ID).EnergyPoint.PlanX)
}

func TestReplacingImageOfEmptyPlanRequiresNoReview(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	plan := f.replacePlanImage(f.CreateFloorPlan(f.area))

	assert.Equal(t, 120, plan.WidthPx)
	assert.False(t, plan.IsReviewRequired)
}

func TestRenamingFloorPlanKeepsPendingReview(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	plan := f.replacePlanImage(f.createPlanWithBreaker())

	assert.True(t, f.renamePlan(plan, "Mezzanine").IsReviewRequired)
}

func TestConfirmingEndsPlanReview(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	plan := f.replacePlanImage(f.createPlanWithBreaker())

	assert.False(t, apitest.Decode[api.FloorPlan](f.confirmPlanReview(plan)).IsReviewRequired)
}

func TestPlanReviewOfEarlierImageIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	reviewedPlan := f.replacePlanImage(f.createPlanWithBreaker())
	f.replacePlanImage(reviewedPlan)

	f.confirmPlanReview(reviewedPlan).RequireError(http.StatusConflict, "version_conflict")
}

func TestDeleteFloorPlanClearsPositions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Admin.Delete(getPlanPath(f.createPlanWithBreaker())).RequireStatus(http.StatusNoContent)

	assert.Nil(t, f.getPoint(f.breaker.ID).EnergyPoint.PlanID)
}

func TestAuditRecordsEachFloorPlanChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	plan := f.renamePlan(f.CreateFloorPlan(f.area), "Mezzanine")

	f.Admin.Delete(getPlanPath(plan)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"none -> Ground floor", "Ground floor -> Mezzanine", "Mezzanine -> none"}, f.listAuditValues(plan.ID, "name"))
}

func TestAuditRecordsPositionClearedByFloorPlanDeletion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	plan := f.createPlanWithBreaker()

	f.Admin.Delete(getPlanPath(plan)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"none -> none", "none -> 0.25", "0.25 -> none"}, f.listAuditValues(f.breaker.ID, "planX"))
}
