// Package media stores uploaded images and their renditions on disk, and serves them.
package media

import (
	"fmt"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"hasp/server/api"
	"hasp/server/internal/store"
)

const (
	urlPrefix     = "/media/"
	directoryMode = 0o750
)

var fileNameByRendition = map[api.MediaRendition]string{
	api.MediaRenditionOriginal:  "original",
	api.MediaRenditionDisplay:   "display.jpg",
	api.MediaRenditionThumbnail: "thumbnail.jpg",
}

// Service keeps each upload's files in a subdirectory named by the upload's id.
type Service struct {
	db        *store.DB
	now       func() time.Time
	directory string
	// stagingDirectory holds uploads in progress, on the same file system as directory.
	stagingDirectory string
	// decodedPixels bounds memory: an upload holds its pixel count while it is decoded.
	decodedPixels *semaphore.Weighted
}

// NewService returns a Service on directory, which it creates if necessary.
func NewService(db *store.DB, now func() time.Time, directory string) (*Service, error) {
	stagingDirectory := filepath.Join(directory, "staging")
	if err := os.MkdirAll(stagingDirectory, directoryMode); err != nil {
		return nil, fmt.Errorf("MEDIA_DIRECTORY: %w", err)
	}
	return &Service{
		db:               db,
		now:              now,
		directory:        directory,
		stagingDirectory: stagingDirectory,
		decodedPixels:    semaphore.NewWeighted(maxConcurrentPixelCount),
	}, nil
}

func (s *Service) getUploadDirectory(id uuid.UUID) string {
	return filepath.Join(s.directory, id.String())
}

func getFilePath(uploadDirectory string, rendition api.MediaRendition) string {
	return filepath.Join(uploadDirectory, fileNameByRendition[rendition])
}

func formatURL(id uuid.UUID) string {
	return urlPrefix + id.String()
}
