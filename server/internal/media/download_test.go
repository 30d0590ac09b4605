package media_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestDownloadReturnsOriginalByDefault(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	file := buildPNGHeader(t, 1, 1)
	photo := apitest.Decode[api.Media](server.Admin.UploadFile("photo", file))

	response := server.CreateUser(apitest.LockerProfile).Get(photo.URL)

	assert.Equal(t, file, response.Body)
	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
}

func TestDownloadIsImmutable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Admin.Get(server.UploadImage("photo", 4, 3).URL)

	assert.Equal(t, []string{"private, max-age=31536000, immutable"}, response.Header.Values("Cache-Control"))
}

func TestDownloadRequiresSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Anonymous.Get(server.UploadImage("photo", 4, 3).URL).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestDownloadOfUnknownImageIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Admin.Get("/media/"+uuid.NewString()).RequireError(http.StatusNotFound, "not_found")
}

func TestDocumentIsReadableOnlyByOwnerAndAdministrators(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, colleague := server.CreateUser(apitest.LockerProfile), server.CreateUser(apitest.PlannerProfile)
	document := server.UploadImage("document", 4, 3)
	postTrainingWithDocument(server, owner, document.URL).RequireStatus(http.StatusCreated)

	for _, url := range []string{document.URL, document.URL + "?rendition=thumbnail"} {
		owner.Get(url).RequireStatus(http.StatusOK)
		server.Admin.Get(url).RequireStatus(http.StatusOK)
		colleague.Get(url).RequireError(http.StatusForbidden, "permission_denied")
	}
}
