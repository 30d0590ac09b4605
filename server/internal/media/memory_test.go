package media_test

import (
	"image"
	"net/http"
	"runtime"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"hasp/server/internal/apitest"
)

// Not parallel, because it measures the whole process.
func TestTenSimultaneousPanoramasStayWithinMemoryBound(t *testing.T) {
	const maxMegabytes = 300
	server := apitest.NewServer(t)
	file := encodeJPEG(t, image.NewYCbCr(image.Rect(0, 0, 5_376, 2_688), image.YCbCrSubsampleRatio420))

	var uploads sync.WaitGroup
	for range 10 {
		uploads.Go(func() { assert.Equal(t, http.StatusCreated, server.Admin.UploadFile("panorama", file).Status) })
	}
	uploads.Wait()

	// Sys includes memory that was returned to the operating system, so it is the peak.
	var stats runtime.MemStats
	runtime.ReadMemStats(&stats)
	peakMegabytes := int(stats.Sys >> 20)
	t.Logf("peak memory: %d MB", peakMegabytes)
	assert.Less(t, peakMegabytes, maxMegabytes)
}
