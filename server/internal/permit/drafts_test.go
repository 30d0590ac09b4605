package permit_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func (f *fixture) buildInput(overrides apitest.Object) apitest.Object {
	input := apitest.BuildPermitInput(f.pump, f.worker)
	maps.Copy(input, overrides)
	return input
}

func (f *fixture) saveDraft(draft api.Permit) *apitest.Response {
	return f.issuer.Put(apitest.BuildPermitPath(draft, ""), f.buildInput(apitest.Object{"version": draft.Version}))
}

func (f *fixture) setVoltageTolerance(tolerance float64) {
	f.voltage = apitest.Decode[api.TestPoint](f.Admin.Put("/test-points/"+f.voltage.ID.String(), apitest.Object{
		"code": "T-101", "method": "Measure", "expectedValue": 0, "unit": "V", "tolerance": tolerance, "version": f.voltage.Version,
	}))
}

func TestDraftListsStepsOfPublishedTree(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	points := f.listPoints(f.issuer.CreateDraftPermit(f.pump))

	assert.Equal(t, []string{"Q-101", "T-101"}, listPointCodes(points))
	assert.Equal(t, new("Isolator"), points[0].Name)
	expected := api.PermitTest{Kind: "measurement", Tolerance: 0.5, MinValue: -0.5, MaxValue: 0.5, Unit: "V", Instrument: "Voltage tester"}
	assert.Equal(t, &expected, points[1].Test)
}

func TestPermitNumbersRestartEachYear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	first, second := f.issuer.CreateDraftPermit(f.pump), f.issuer.CreateDraftPermit(f.pump)
	f.Clock.Set(time.Date(2028, 1, 1, 0, 0, 0, 0, time.UTC))
	third := f.issuer.CreateDraftPermit(f.pump)

	assert.Equal(t, []string{"WP-2027-0001", "WP-2027-0002", "WP-2028-0001"}, []string{first.Number, second.Number, third.Number})
}

func TestCreateNormalizesInput(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	workerID := f.worker.User.ID

	actual := decodePermit(f.issuer.Post("/permits", f.buildInput(apitest.Object{
		"title": "  Replace the seal ", "assignedUserIds": []uuid.UUID{workerID, workerID},
	})))

	assert.Equal(t, "Replace the seal", actual.Title)
	assert.Equal(t, []uuid.UUID{workerID}, actual.AssignedUserIds)
}

func TestCreateNamesInvalidField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	disabledUser := f.CreateNamedUser("Ivo Marek", apitest.LockerProfile)
	requireOK(f.UpdateUser(disabledUser, apitest.Object{"active": false}))
	tests := []struct {
		field    string
		value    any
		expected string
	}{
		{"plannedEnd", apitest.StartTime, "The end must be after the start."},
		{"assignedUserIds", []uuid.UUID{uuid.New()}, "One of the assigned people could not be found."},
		{"assignedUserIds", []uuid.UUID{disabledUser.User.ID}, "Ivo Marek has a disabled account and cannot be assigned."},
	}
	for _, test := range tests {
		actual := f.issuer.Post("/permits", f.buildInput(apitest.Object{test.field: test.value})).RequireFieldErrors()

		assert.Equal(t, map[string]string{test.field: test.expected}, actual)
	}
}

func TestCreateNeedsPublishedTree(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.issuer.Post("/permits", apitest.BuildPermitInput(f.CreateEquipment(f.site, "F-201")))

	response.RequireError(http.StatusUnprocessableEntity, "tree_missing")
}

func TestReleaseRefusesTreeWithArchivedPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.issuer.CreateDraftPermit(f.pump)
	requireOK(f.Admin.Post("/points/"+f.voltage.ID.String()+"/archive", nil))

	f.sendCommand(draft, "/release").RequireError(http.StatusUnprocessableEntity, "archived")
}

func TestReleaseRefusesSupersededTree(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.issuer.CreateDraftPermit(f.pump)
	f.PublishTree(f.pump, f.CreateTestPoint(f.breaker, "T-102"))

	f.sendCommand(draft, "/release").RequireError(http.StatusConflict, "tree_outdated")
}

func TestSavingDraftTakesCurrentTree(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.issuer.CreateDraftPermit(f.pump)
	f.PublishTree(f.pump, f.CreateTestPoint(f.breaker, "T-102"))

	actual := decodePermit(f.saveDraft(draft))

	assert.Equal(t, 2, actual.TreeVersion)
	assert.Equal(t, []string{"Q-101", "T-102"}, listPointCodes(f.listPoints(draft)))
}

func TestSavingDraftRefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.issuer.CreateDraftPermit(f.pump)
	requireOK(f.saveDraft(draft))

	f.saveDraft(draft).RequireError(http.StatusConflict, "version_conflict")
}

func TestReleasedPermitIsNoLongerDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createLockedPermit()

	f.saveDraft(permit).RequireError(http.StatusConflict, "invalid_state")
	f.sendCommand(permit, "/release").RequireError(http.StatusConflict, "invalid_state")
	f.issuer.Delete(apitest.BuildPermitPath(permit, "")).RequireError(http.StatusConflict, "invalid_state")
}

func TestPermitKeepsLimitsFromTimeOfRelease(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.issuer.CreateDraftPermit(f.pump)

	f.setVoltageTolerance(0.1)
	requireOK(f.sendCommand(permit, "/release"))
	f.setVoltageTolerance(50)

	assert.InDelta(t, 0.1, f.getPoint(permit, f.voltage.ID).Test.Tolerance, 0)
}

func TestDeletedDraftIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.issuer.CreateDraftPermit(f.pump)

	f.issuer.Delete(apitest.BuildPermitPath(draft, "")).RequireStatus(http.StatusNoContent)

	f.issuer.Get(apitest.BuildPermitPath(draft, "")).RequireError(http.StatusNotFound, "not_found")
	f.sendCommand(draft, "/release").RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, listPermitNumbers(f.issuer, ""))
}

func TestOnlyAuthorDeletesDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Admin.Delete(apitest.BuildPermitPath(f.issuer.CreateDraftPermit(f.pump), ""))

	response.RequireError(http.StatusForbidden, "permission_denied")
}
