package media

import (
	"context"
	"image"
	"mime/multipart"
	"os"
	"path/filepath"
	"runtime"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
	"hasp/server/internal/store"
)

// StoreUpload validates the image in form, and stores it with its renditions under a new id.
func (s *Service) StoreUpload(ctx context.Context, form *multipart.Reader) (api.Media, error) {
	id := uuid.New()
	temporaryDirectory := filepath.Join(s.stagingDirectory, id.String())
	if err := os.Mkdir(temporaryDirectory, directoryMode); err != nil {
		return api.Media{}, err
	}
	defer os.RemoveAll(temporaryDirectory)

	originalPath := getFilePath(temporaryDirectory, api.MediaRenditionOriginal)
	kind, err := receiveForm(form, originalPath)
	if err != nil {
		return api.Media{}, err
	}
	caller := identity.GetCaller(ctx)
	if kind == api.MediaKindDocument && !caller.HasPermission(api.PermissionManageUsers) {
		return api.Media{}, apperror.ErrPermissionDenied
	}
	header, err := readImageHeader(originalPath)
	if err != nil {
		return api.Media{}, err
	}
	size, err := s.processImage(ctx, temporaryDirectory, kind, header.pixelCount)
	if err != nil {
		return api.Media{}, err
	}

	// The row precedes the rename, so RemoveUnreferenced finds whatever a crash leaves.
	err = s.db.InsertUpload(ctx, store.InsertUploadParams{
		ID:          id,
		Kind:        string(kind),
		ContentType: header.contentType,
		WidthPx:     int32(size.X),
		HeightPx:    int32(size.Y),
		CreatedBy:   caller.UserID,
		CreatedAt:   s.now(),
	})
	if err != nil {
		return api.Media{}, err
	}
	if err := os.Rename(temporaryDirectory, s.getUploadDirectory(id)); err != nil {
		return api.Media{}, err
	}
	return api.Media{URL: formatURL(id), WidthPx: size.X, HeightPx: size.Y}, nil
}

// processImage calls writeRenditions once pixelCount more pixels fit in memory.
func (s *Service) processImage(ctx context.Context, directory string, kind api.MediaKind, pixelCount int64) (image.Point, error) {
	weight := min(pixelCount, maxConcurrentPixelCount)
	if err := s.decodedPixels.Acquire(ctx, weight); err != nil {
		return image.Point{}, err
	}
	defer s.decodedPixels.Release(weight)
	if pixelCount > maxConcurrentPixelCount {
		// Otherwise the next image is decoded while this one's buffers are still allocated.
		defer runtime.GC()
	}
	return writeRenditions(directory, kind)
}
