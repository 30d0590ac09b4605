package catalogue_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func getPanoramaPath(id uuid.UUID) string {
	return "/panoramas/" + id.String()
}

func (f *fixture) postPanorama(locationID uuid.UUID, name string, image api.Media) *apitest.Response {
	return f.Admin.Post("/panoramas", api.PanoramaInput{LocationID: locationID, Name: name, ImageURL: image.URL})
}

func TestCreatePanoramaTrimsName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	image := f.UploadImage(api.MediaKindPanorama, 200, 100)

	actual := apitest.Decode[api.Panorama](f.postPanorama(f.area.ID, " Pump aisle ", image))

	expected := api.Panorama{ID: actual.ID, LocationID: f.area.ID, Name: "Pump aisle", ImageURL: image.URL, Version: 1}
	assert.Equal(t, expected, actual)
}

func TestCreatePanoramaRefusesPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.postPanorama(f.area.ID, "Pump aisle", f.UploadImage(api.MediaKindPhoto, 200, 150))

	assert.Contains(t, response.RequireFieldErrors(), "imageUrl")
}

func TestCreatePanoramaRefusesUnknownLocation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.postPanorama(uuid.New(), "Pump aisle", f.UploadImage(api.MediaKindPanorama, 200, 100))

	assert.Equal(t, map[string]string{"locationId": "This location no longer exists."}, response.RequireFieldErrors())
}

func TestRenamePanoramaRefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := getPanoramaPath(f.CreatePanorama(f.area).ID)
	f.Admin.Put(path, api.PanoramaUpdate{Name: "North aisle", Version: 1}).RequireStatus(http.StatusOK)

	response := f.Admin.Put(path, api.PanoramaUpdate{Name: "South aisle", Version: 1})

	response.RequireError(http.StatusConflict, "version_conflict")
}

func TestDeletePanoramaClearsItsHotspots(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	panoramaID := f.CreatePanorama(f.area).ID
	f.putHotspot(f.breaker.ID, panoramaID, 10, 5).RequireStatus(http.StatusOK)

	f.Admin.Delete(getPanoramaPath(panoramaID)).RequireStatus(http.StatusNoContent)

	expected := f.breaker
	expected.Version = 3
	assert.Equal(t, &expected, f.getPoint(f.breaker.ID).EnergyPoint)
}

func TestAuditRecordsPanoramaFromCreationToDeletion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	image := f.UploadImage(api.MediaKindPanorama, 200, 100)

	panorama := apitest.Decode[api.Panorama](f.postPanorama(f.area.ID, "North", image))
	f.Admin.Put(getPanoramaPath(panorama.ID), api.PanoramaUpdate{Name: "South", Version: 1}).RequireStatus(http.StatusOK)
	f.Admin.Delete(getPanoramaPath(panorama.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"none -> North", "North -> South", "South -> none"}, f.listAuditValues(panorama.ID, "name"))
}
