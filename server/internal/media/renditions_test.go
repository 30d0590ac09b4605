package media_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestPhotoRenditionsKeepAspectRatio(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	photo := server.UploadImage("photo", 2000, 1500)

	assert.Equal(t, image.Pt(1600, 1200), downloadRendition(t, server, photo, "display").Bounds().Size())
	assert.Equal(t, image.Pt(480, 360), downloadRendition(t, server, photo, "thumbnail").Bounds().Size())
}

func TestRotatedPhotoIsStoredUpright(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	const rotateClockwise = 6
	file := addOrientation(encodeJPEG(t, buildImage(64, 32, color.Black, color.White)), rotateClockwise)

	photo := apitest.Decode[api.Media](server.Admin.UploadFile("photo", file))

	display := downloadRendition(t, server, photo, "display")
	assert.Equal(t, image.Pt(32, 64), image.Pt(photo.WidthPx, photo.HeightPx))
	assert.Equal(t, []uint8{0, 255}, []uint8{getLuma(display, 16, 8), getLuma(display, 16, 56)})
}

func TestTransparentPlanGetsContrastingBackground(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	cases := map[string]struct {
		lineColor    color.Color
		expectedLuma uint8
	}{
		"black lines": {color.Black, 255},
		"white lines": {color.White, 32},
	}

	for name, testCase := range cases {
		file := encodePNG(t, buildImage(64, 32, testCase.lineColor, color.Transparent))

		plan := apitest.Decode[api.Media](server.Admin.UploadFile("plan", file))

		assert.Equal(t, testCase.expectedLuma, getLuma(downloadRendition(t, server, plan, "display"), 56, 16), name)
	}
}

func TestLargePanoramaFitsPhoneTexture(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	panorama := apitest.Decode[api.Media](server.Admin.UploadFile("panorama", buildJPEG(t, 11_008, 5504)))

	assert.Equal(t, image.Pt(4096, 2048), downloadRendition(t, server, panorama, "display").Bounds().Size())
}

func TestSlightlyCroppedPanoramaIsDisplayedAtTwoToOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	panorama := server.UploadImage("panorama", 400, 196)

	assert.Equal(t, image.Pt(400, 200), downloadRendition(t, server, panorama, "display").Bounds().Size())
}
