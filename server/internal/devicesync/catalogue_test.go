package devicesync_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

// insertEquipment adds equipment coded E-1 to E-<count> in one transaction.
func (f *fixture) insertEquipment(count int) {
	f.ExecuteSQL(`INSERT INTO equipment (location_id, site_id, code, name, description, created_by)
		SELECT $1, $1, 'E-' || number, 'Motor', '', $2 FROM generate_series(1, $3::integer) number`,
		f.site.ID, f.Admin.User.ID, count)
}

func TestFirstSyncReturnsWholeCatalogue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	changes := f.phone.fetchPage()

	assert.False(t, changes.IsReset)
	assert.Equal(t, []api.Location{f.site}, changes.Locations)
	assert.Equal(t, []api.Equipment{f.pump}, changes.Equipment)
	assert.Equal(t, []api.EnergyPoint{f.breaker}, changes.EnergyPoints)
	assert.Equal(t, []api.TestPoint{f.voltage}, changes.TestPoints)
	assert.Len(t, changes.People, 2)
}

func TestIdleSyncIsEmpty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cursor := f.phone.fetchPage().Cursor
	f.Clock.Advance(time.Hour)

	response := f.worker.Get(f.phone.getPath())

	assert.JSONEq(t, `{
		"cursor": "`+cursor+`", "hasMore": false, "isReset": false, "serverTime": "2027-01-08T13:00:00Z",
		"locations": [], "equipment": [], "energyPoints": [], "testPoints": [],
		"floorPlans": [], "panoramas": [], "people": [], "deletions": []
	}`, string(response.Body))
	assert.Less(t, len(response.Body), 1000)
}

func TestSyncReturnsOnlyLatestStateOfChangedRecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.phone.fetchPage()
	f.BindTag(f.breaker.ID, "04A1B2C3")
	latest := f.BindTag(f.breaker.ID, "04FFFFFF")

	changes := f.phone.fetchPage()

	assert.Equal(t, []api.EnergyPoint{*latest.EnergyPoint}, changes.EnergyPoints)
	assert.Empty(t, changes.Equipment)
}

func TestSyncReturnsDeletions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.phone.fetchPage()
	f.Admin.Delete("/equipment/" + f.pump.ID.String()).RequireStatus(http.StatusNoContent)
	f.Admin.Delete("/locations/" + f.site.ID.String()).RequireStatus(http.StatusNoContent)

	changes := f.phone.fetchPage()

	expected := []api.Deletion{
		{EntityType: "test_point", ID: f.voltage.ID},
		{EntityType: "energy_point", ID: f.breaker.ID},
		{EntityType: "equipment", ID: f.pump.ID},
		{EntityType: "location", ID: f.site.ID},
	}
	assert.Equal(t, expected, changes.Deletions)
}

func TestSyncReturnsEquipmentAfterPublication(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.phone.fetchPage()
	f.PublishTree(f.pump, f.voltage)

	changes := f.phone.fetchPage()

	require.Len(t, changes.Equipment, 1)
	assert.Equal(t, new(1), changes.Equipment[0].TreeVersion)
}

func TestSyncReturnsEquipmentOfMovedLocation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherSite := f.CreateSite("North Works")
	f.phone.fetchPage()
	move := apitest.Object{"parentId": otherSite.ID, "name": "Mill", "kind": "area", "version": 1}
	f.Admin.Put("/locations/"+f.site.ID.String(), move).RequireStatus(http.StatusOK)

	changes := f.phone.fetchPage()

	require.Len(t, changes.Equipment, 1)
	assert.Equal(t, otherSite.ID, changes.Equipment[0].SiteID)
}

func TestSyncReturnsChangedPerson(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issuer := f.CreateNamedUser("Priya Shah", apitest.IssuerProfile)
	f.phone.fetchPage()
	f.UpdateUser(issuer, apitest.Object{"phone": "07700 900123", "active": false}).RequireStatus(http.StatusOK)

	changes := f.phone.fetchPage()

	assert.Equal(t, []api.Person{{ID: issuer.User.ID, Name: "Priya Shah", Phone: new("07700 900123"), Active: false}}, changes.People)
}

func TestSyncReturnsFloorPlan(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	plan := f.CreateFloorPlan(f.site)

	assert.Equal(t, []api.FloorPlan{plan}, f.phone.fetchPage().FloorPlans)
}

func TestSyncReturnsPanorama(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	panorama := f.CreatePanorama(f.site)

	assert.Equal(t, []api.Panorama{panorama}, f.phone.fetchPage().Panoramas)
}

func TestPagesContainEveryRecordOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertEquipment(2500)

	first, last := f.phone.fetchPage(), f.phone.fetchPage()

	assert.True(t, first.HasMore)
	assert.False(t, last.HasMore)
	codes := listEquipmentCodes(first, last)
	assert.Len(t, codes, 2501)
	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(codes))), 2501)
}

func TestPermitsAndAccountComeOnLastPage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertEquipment(2000)

	first, last := f.phone.fetchPage(), f.phone.fetchPage()

	assert.Nil(t, first.Permits)
	assert.Nil(t, first.Account)
	assert.NotNil(t, last.Permits)
	assert.NotNil(t, last.Account)
}

func TestRecordChangedBetweenPagesIsSentAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertEquipment(2000)
	require.Len(t, f.phone.fetchPage().EnergyPoints, 1)

	tagged := f.BindTag(f.breaker.ID, "04A1B2C3")

	assert.Equal(t, []api.EnergyPoint{*tagged.EnergyPoint}, f.phone.fetchPage().EnergyPoints)
}
