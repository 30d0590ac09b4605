package media_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func runCleanupAfter(server *apitest.Server, delay time.Duration) {
	server.Clock.Advance(delay)
	server.RunScheduledJobs()
}

func TestCleanupRemovesUnreferencedUpload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.UploadImage("photo", 4, 3)

	runCleanupAfter(server, 25*time.Hour)

	assert.Zero(t, server.CountRows("uploads"))
	assert.Empty(t, listStoredPaths(t, server))
}

func TestCleanupKeepsRecentUpload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	photo := server.UploadImage("photo", 4, 3)

	runCleanupAfter(server, 23*time.Hour)

	server.Admin.Get(photo.URL).RequireStatus(http.StatusOK)
}

func TestCleanupKeepsReferencedUploads(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	pump := createPump(server)
	postPointWithPhoto(server, pump, server.UploadImage("photo", 4, 3).URL).RequireStatus(http.StatusCreated)
	postTrainingWithDocument(server, server.Admin, server.UploadImage("document", 4, 3).URL).RequireStatus(http.StatusCreated)
	for path, kind := range map[string]api.MediaKind{"/floor-plans": "plan", "/panoramas": "panorama"} {
		body := apitest.Object{"locationId": pump.LocationID, "name": "Pump house", "imageUrl": server.UploadImage(kind, 4, 2).URL}
		server.Admin.Post(path, body).RequireStatus(http.StatusCreated)
	}

	runCleanupAfter(server, 25*time.Hour)

	assert.Equal(t, 4, server.CountRows("uploads"))
}

func TestCleanupKeepsPhotoCopiedIntoPermit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	pump, photo := createPump(server), server.UploadImage("photo", 4, 3)
	breaker := apitest.Decode[api.EnergyPoint](postPointWithPhoto(server, pump, photo.URL))
	server.PublishTree(pump, server.CreateTestPoint(breaker, "T-101"))
	server.Admin.CreateReleasedPermit(pump, server.Admin)
	server.Admin.Put("/energy-points/"+breaker.ID.String(), apitest.Object{
		"code": "Q-101", "energyType": "electrical", "device": "Breaker", "method": "Rack out", "version": breaker.Version,
	}).RequireStatus(http.StatusOK)

	runCleanupAfter(server, 25*time.Hour)

	server.Admin.Get(photo.URL).RequireStatus(http.StatusOK)
}

func TestCleanupKeepsImageThatOnlyAuditLogShows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	plan := server.CreateFloorPlan(server.CreateSite("Riverside Mill"))
	server.Admin.Delete("/floor-plans/" + plan.ID.String()).RequireStatus(http.StatusNoContent)

	runCleanupAfter(server, 25*time.Hour)

	server.Admin.Get(plan.ImageURL).RequireStatus(http.StatusOK)
}

func TestCleanupRemovesOnlyOldStagedUploads(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for name, age := range map[string]time.Duration{"crashed": 25 * time.Hour, "in-progress": time.Minute} {
		path := filepath.Join(server.MediaDirectory, "staging", name)
		require.NoError(t, os.Mkdir(path, 0o750))
		require.NoError(t, os.Chtimes(path, time.Time{}, apitest.StartTime.Add(-age)))
	}

	runCleanupAfter(server, 0)

	assert.Equal(t, []string{"staging/in-progress"}, listStoredPaths(t, server))
}
