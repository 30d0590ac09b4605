package catalogue_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

// moveLocation gives location a new parent, or makes it a site if parentID is nil.
func (f *fixture) moveLocation(location api.Location, parentID *uuid.UUID) *apitest.Response {
	return f.Admin.Put(getLocationPath(location), api.LocationUpdate{
		ParentID: parentID, Name: location.Name, Kind: location.Kind, TimeZone: new("UTC"), Version: location.Version,
	})
}

func (f *fixture) renameSite(name string) *apitest.Response {
	return f.Admin.Put(getLocationPath(f.site), apitest.Object{"name": name, "kind": "site", "timeZone": "UTC", "version": 1})
}

func TestCreateLocationDerivesSiteAndPath(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := apitest.Decode[api.Location](f.Admin.Post("/locations", apitest.Object{"parentId": f.area.ID, "name": " Pump house ", "kind": "Room"}))

	expected := api.Location{
		ID: actual.ID, ParentID: &f.area.ID, SiteID: f.site.ID, Version: 1,
		Name: "Pump house", Kind: "room", Path: "Riverside Mill › Utilities › Pump house",
	}
	assert.Equal(t, expected, actual)
}

func TestCreateSiteRequiresIANATimeZone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, timeZone := range []string{"", "Local", "London", "Europe"} {
		response := f.Admin.Post("/locations", apitest.Object{"name": "North Works", "kind": "site", "timeZone": timeZone})

		assert.Equal(t, map[string]string{"timeZone": "A site needs a time zone, written like Europe/London."}, response.RequireFieldErrors())
	}
}

func TestCreateLocationRefusesUnknownParent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Admin.Post("/locations", apitest.Object{"parentId": uuid.New(), "name": "Yard", "kind": "area"})

	assert.Equal(t, map[string]string{"parentId": "The parent location no longer exists."}, response.RequireFieldErrors())
}

func TestRenameLocationUpdatesDescendantPaths(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateLocation(f.area, "Pump house")

	f.renameSite("River Mill").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"River Mill", "River Mill › Utilities", "River Mill › Utilities › Pump house"}, f.listLocationPaths())
}

func TestUpdateLocationRefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.renameSite("River Mill").RequireStatus(http.StatusOK)

	f.renameSite("Old Mill").RequireError(http.StatusConflict, "version_conflict")
}

func TestMoveLocationRefusesCycle(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	room := f.CreateLocation(f.area, "Pump house")

	for _, parent := range []api.Location{f.site, f.area, room} {
		f.moveLocation(f.site, &parent.ID).RequireError(http.StatusUnprocessableEntity, "location_cycle")
	}
}

func TestDeleteLocationRemovesEmptySite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	site := f.CreateSite("North Works")

	f.Admin.Delete(getLocationPath(site)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Riverside Mill", "Riverside Mill › Utilities"}, f.listLocationPaths())
}

func TestDeleteLocationNamesItsContents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateLocation(f.area, "Pump house")
	f.CreateLocation(f.area, "Boiler house")
	f.Admin.Post(getEquipmentPath(f.CreateEquipment(f.area, "P-099"))+"/archive", nil).RequireStatus(http.StatusOK)
	f.CreateFloorPlan(f.area)
	f.CreatePanorama(f.area)

	body := f.Admin.Delete(getLocationPath(f.area)).RequireError(http.StatusConflict, "record_in_use")

	expected := "Utilities cannot be deleted while it holds 2 locations, one equipment item, one archived equipment item, one floor plan and one 360° view."
	assert.Equal(t, expected, body.Reason)
}
