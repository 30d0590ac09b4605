package catalogue_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func getHotspotPath(pointID uuid.UUID) string {
	return "/energy-points/" + pointID.String() + "/hotspot"
}

func (f *fixture) putHotspot(pointID, panoramaID uuid.UUID, yaw, pitch float64) *apitest.Response {
	return f.Admin.Put(getHotspotPath(pointID), api.Hotspot{PanoramaID: panoramaID, PanoYaw: yaw, PanoPitch: pitch})
}

func TestSetHotspotChangesOnlyPanoramaFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	panorama := f.CreatePanorama(f.area)

	f.putHotspot(f.breaker.ID, panorama.ID, -179.9, 12.3).RequireStatus(http.StatusOK)

	expected := f.breaker
	expected.PanoramaID = &panorama.ID
	expected.Pano360URL = &panorama.ImageURL
	expected.PanoYaw, expected.PanoPitch = new(-179.9), new(12.3)
	expected.Version = 2
	assert.Equal(t, &expected, f.getPoint(f.breaker.ID).EnergyPoint)
}

func TestSetHotspotRefusesAnglesOutOfRange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	fieldErrors := f.putHotspot(f.breaker.ID, f.CreatePanorama(f.area).ID, 180.1, -90.1).RequireFieldErrors()

	assert.Contains(t, fieldErrors, "panoYaw")
	assert.Contains(t, fieldErrors, "panoPitch")
}

func TestSetHotspotRefusesPanoramaAtOtherSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.putHotspot(f.breaker.ID, f.CreatePanorama(f.CreateSite("Hilltop Works")).ID, 10, 5)

	assert.Equal(t, map[string]string{"panoramaId": "Choose a 360° view at the equipment's site."}, response.RequireFieldErrors())
}

func TestSetHotspotRefusesArchivedPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Admin.Post(getPointPath(f.breaker.ID)+"/archive", nil).RequireStatus(http.StatusOK)

	response := f.putHotspot(f.breaker.ID, f.CreatePanorama(f.area).ID, 10, 5)

	response.RequireError(http.StatusConflict, "archived")
}

func TestSetHotspotRefusesTestPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.putHotspot(f.voltage.ID, f.CreatePanorama(f.area).ID, 10, 5)

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestAuditRecordsEachHotspotChangeOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.putHotspot(f.breaker.ID, f.CreatePanorama(f.area).ID, 10, 5).RequireStatus(http.StatusOK)
	f.Admin.Delete(getHotspotPath(f.breaker.ID)).RequireStatus(http.StatusOK)
	f.Admin.Delete(getHotspotPath(f.breaker.ID)).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"none -> none", "none -> 10", "10 -> none"}, f.listAuditValues(f.breaker.ID, "panoYaw"))
}
