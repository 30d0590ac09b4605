package catalogue_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func (f *fixture) postEquipment(location api.Location, code string) *apitest.Response {
	return f.Admin.Post("/equipment", apitest.Object{"locationId": location.ID, "code": code, "name": "Steam boiler"})
}

func (f *fixture) listEquipmentCodes(query url.Values) (codes []string, nextCursor *string) {
	page := apitest.Decode[api.EquipmentList](f.Admin.Get("/equipment?" + query.Encode()))
	for _, equipment := range page.Items {
		codes = append(codes, equipment.Code)
	}
	return codes, page.NextCursor
}

func TestEquipmentCodeIsComparedWithoutCaseOrSpaces(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	body := f.postEquipment(f.site, " p-101 ").RequireError(http.StatusConflict, "duplicate_code")

	assert.Equal(t, &map[string]string{"code": "This site already has equipment coded p-101."}, body.FieldErrors)
}

func TestEquipmentCodeCanRepeatAtAnotherSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postEquipment(f.CreateSite("North Works"), "P-101").RequireStatus(http.StatusCreated)
}

func TestCodeLengthCountsCharactersAfterTrimming(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postEquipment(f.area, " "+strings.Repeat("é", 40)+" ").RequireStatus(http.StatusCreated)
}

func TestCodeOver40CharactersIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.postEquipment(f.area, strings.Repeat("A", 41))

	assert.Equal(t, map[string]string{"code": "A code can have at most 40 characters."}, response.RequireFieldErrors())
}

func TestCreateEquipmentRefusesUnknownLocation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.postEquipment(api.Location{ID: uuid.New()}, "B-1")

	assert.Equal(t, map[string]string{"locationId": "This location no longer exists."}, response.RequireFieldErrors())
}

func TestUpdateEquipmentReplacesFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	update := apitest.Object{"locationId": f.site.ID, "code": "P-101A", "name": "Feed pump", "description": " Duty ", "version": 1}

	f.Admin.Put(getEquipmentPath(f.pump), update).RequireStatus(http.StatusOK)

	expected := api.Equipment{
		ID: f.pump.ID, LocationID: f.site.ID, SiteID: f.site.ID, CreatedBy: f.Admin.User.ID,
		Code: "P-101A", Name: "Feed pump", Description: "Duty", Version: 2,
	}
	assert.Equal(t, expected, f.getEquipment(f.pump))
}

func TestUpdateEquipmentRefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.moveEquipment(f.pump, f.site).RequireStatus(http.StatusOK)

	f.moveEquipment(f.pump, f.area).RequireError(http.StatusConflict, "version_conflict")
}

func TestListEquipmentPagesByCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateEquipment(f.area, "b-2")
	f.CreateEquipment(f.area, "A-1")

	firstPage, cursor := f.listEquipmentCodes(url.Values{"limit": {"2"}})
	require.NotNil(t, cursor)
	secondPage, lastCursor := f.listEquipmentCodes(url.Values{"limit": {"2"}, "cursor": {*cursor}})

	assert.Equal(t, []string{"A-1", "b-2"}, firstPage)
	assert.Equal(t, []string{"P-101"}, secondPage)
	assert.Nil(t, lastCursor)
}

func TestListEquipmentSearchesCodeAndNameAsPlainText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postEquipment(f.area, "B-50%").RequireStatus(http.StatusCreated)

	testCases := []struct {
		search   string
		expected []string
	}{
		{" p-1 ", []string{"P-101"}},
		{"BOILER", []string{"B-50%"}},
		{"%", []string{"B-50%"}},
		{"_", nil},
	}
	for _, testCase := range testCases {
		actual, _ := f.listEquipmentCodes(url.Values{"search": {testCase.search}})

		assert.Equal(t, testCase.expected, actual, testCase.search)
	}
}

func TestListEquipmentFiltersByLocation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateEquipment(f.site, "A-1")

	actual, _ := f.listEquipmentCodes(url.Values{"locationId": {f.area.ID.String()}})

	assert.Equal(t, []string{"P-101"}, actual)
}
