package media_test

import (
	"io"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestUploadAcceptsCommonEncodings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, fileName := range []string{"16_bit.png", "palette.png", "cmyk.jpg", "progressive.jpg", "gradient.webp"} {
		file, err := os.ReadFile("testdata/" + fileName)
		require.NoError(t, err)

		actual := apitest.Decode[api.Media](server.Admin.UploadFile("photo", file))

		assert.Equal(t, api.Media{URL: actual.URL, WidthPx: 40, HeightPx: 20}, actual, fileName)
	}
}

func TestUploadAcceptsFileBeforeKind(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.Admin.NewUploadRequest(
		apitest.FormPart{Name: "file", Content: buildJPEG(t, 40, 30)},
		apitest.FormPart{Name: "kind", Content: []byte("photo")},
	)

	server.Admin.SendRequest(request).RequireStatus(http.StatusCreated)
}

func TestUploadIgnoresCaseAndSpacesInKind(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Admin.UploadFile(" Photo\n", buildJPEG(t, 40, 30)).RequireStatus(http.StatusCreated)
}

func TestUploadAcceptsFileAtLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Admin.UploadFile("photo", buildPaddedJPEG(t, 10<<20)).RequireStatus(http.StatusCreated)
	server.Admin.UploadFile("panorama", buildPaddedJPEG(t, 30<<20)).RequireStatus(http.StatusCreated)
}

func TestUploadOverLimitNamesLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	cases := []struct {
		kind      api.MediaKind
		byteCount int
		expected  string
	}{
		{"photo", 10<<20 + 1, "This image is too large. The limit is 10 MB."},
		{"photo", 30<<20 + 1, "This image is too large. The limit is 10 MB."},
		{"panorama", 30<<20 + 1, "This image is too large. The limit is 30 MB."},
	}

	for _, testCase := range cases {
		response := server.Admin.UploadFile(testCase.kind, buildPaddedJPEG(t, testCase.byteCount))

		assert.Equal(t, testCase.expected, response.RequireError(http.StatusRequestEntityTooLarge, "payload_too_large").Reason)
		assert.Empty(t, listStoredPaths(t, server))
	}
}

func TestUploadRefusesInvalidFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	const unsupportedType = "This file is not a JPEG, PNG or WebP image. Save it as one of these and try again."
	cases := map[string]struct {
		file     []byte
		expected string
	}{
		"empty":     {nil, "Choose an image."},
		"SVG":       {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), unsupportedType},
		"PDF":       {[]byte("%PDF-1.7"), unsupportedType},
		"HEIC":      {[]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), unsupportedType},
		"truncated": {buildJPEG(t, 400, 200)[:600], "This image is damaged or incomplete. Save it again, or choose another."},
		"huge":      {buildPNGHeader(t, 60_000, 30_000), "This image is 60000 × 30000 pixels. The limit is 80 megapixels."},
		"not 2:1": {
			buildJPEG(t, 400, 300),
			"A 360° image is twice as wide as it is tall, but this one is 400 × 300 pixels. Export it from the camera’s app as a 360° photo.",
		},
	}

	for name, testCase := range cases {
		actual := server.Admin.UploadFile("panorama", testCase.file).RequireFieldErrors()

		assert.Equal(t, map[string]string{"file": testCase.expected}, actual, name)
		assert.Empty(t, listStoredPaths(t, server), name)
	}
}

func TestUploadRefusesInvalidForm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	kind := apitest.FormPart{Name: "kind", Content: []byte("photo")}
	file := apitest.FormPart{Name: "file", Content: buildJPEG(t, 40, 30)}
	cases := map[string]struct {
		parts         []apitest.FormPart
		expectedField string
	}{
		"no kind":      {[]apitest.FormPart{file}, "kind"},
		"unknown kind": {[]apitest.FormPart{{Name: "kind", Content: []byte("video")}, file}, "kind"},
		"no file":      {[]apitest.FormPart{kind}, "file"},
		"two files":    {[]apitest.FormPart{kind, file, file}, "file"},
	}

	for name, testCase := range cases {
		actual := server.Admin.SendRequest(server.Admin.NewUploadRequest(testCase.parts...)).RequireFieldErrors()

		assert.Contains(t, actual, testCase.expectedField, name)
	}
}

func TestUploadRefusesJSONBody(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Admin.Post("/media", apitest.Object{"kind": "photo"}).RequireError(http.StatusUnprocessableEntity, "invalid_request")
}

func TestInterruptedUploadLeavesNoFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.Admin.NewUploadRequest(
		apitest.FormPart{Name: "kind", Content: []byte("photo")},
		apitest.FormPart{Name: "file", Content: buildPaddedJPEG(t, 1<<20)},
	)
	request.ContentLength /= 2
	request.Body = io.NopCloser(io.LimitReader(request.Body, request.ContentLength))

	actual := server.Admin.SendRequest(request).RequireError(http.StatusUnprocessableEntity, "invalid_request")

	assert.Equal(t, "The upload was interrupted. Try again.", actual.Reason)
	assert.Empty(t, listStoredPaths(t, server))
}

func TestLockerCannotUpload(t *testing.T) {
	t.Parallel()
	locker := apitest.NewServer(t).CreateUser(apitest.LockerProfile)

	locker.UploadFile("photo", buildJPEG(t, 40, 30)).RequireError(http.StatusForbidden, "permission_denied")
}

func TestPlannerCannotUploadDocument(t *testing.T) {
	t.Parallel()
	planner := apitest.NewServer(t).CreateUser(apitest.PlannerProfile)

	planner.UploadFile("document", buildJPEG(t, 40, 30)).RequireError(http.StatusForbidden, "permission_denied")
}
