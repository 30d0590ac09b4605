package media_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/internal/apitest"
)

func TestPointRefusesUnknownPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := postPointWithPhoto(server, createPump(server), "/media/"+uuid.NewString()).RequireFieldErrors()

	assert.Equal(t, map[string]string{"photoUrl": "This image is not on the server. Add it again."}, actual)
}

func TestTrainingRefusesPhotoAsDocument(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	photo := server.UploadImage("photo", 4, 3)

	actual := postTrainingWithDocument(server, server.Admin, photo.URL).RequireFieldErrors()

	assert.Equal(t, map[string]string{"documentUrl": "This image was uploaded for something else. Add it again."}, actual)
}
