package media

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"log/slog"
	"os"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
	"hasp/server/internal/store"
)

// Download is an open rendition. The caller must close Content.
type Download struct {
	Content     io.ReadCloser
	ContentType string
	ByteCount   int64
}

// OpenRendition opens one rendition of an upload that the caller may read.
func (s *Service) OpenRendition(ctx context.Context, id uuid.UUID, rendition api.MediaRendition) (Download, error) {
	upload, err := s.db.GetUpload(ctx, id)
	if err != nil {
		return Download{}, apperror.MapNoRows(err, "image")
	}
	if err := s.checkReadAccess(ctx, upload); err != nil {
		return Download{}, err
	}

	path := getFilePath(s.getUploadDirectory(id), rendition)
	fileInfo, err := os.Stat(path)
	if errors.Is(err, fs.ErrNotExist) {
		slog.ErrorContext(ctx, "an upload is in the database but not in MEDIA_DIRECTORY", "path", path)
		return Download{}, apperror.NewNotFound("image")
	}
	if err != nil {
		return Download{}, err
	}
	file, err := os.Open(path)
	if err != nil {
		return Download{}, err
	}
	download := Download{Content: file, ContentType: "image/jpeg", ByteCount: fileInfo.Size()}
	if rendition == api.MediaRenditionOriginal {
		download.ContentType = upload.ContentType
	}
	return download, nil
}

// checkReadAccess restricts a training document to administrators and the person that it certifies.
func (s *Service) checkReadAccess(ctx context.Context, upload store.Upload) error {
	caller := identity.GetCaller(ctx)
	if api.MediaKind(upload.Kind) != api.MediaKindDocument || caller.HasPermission(api.PermissionManageUsers) {
		return nil
	}
	isOwner, err := s.db.IsDocumentOwner(ctx, store.IsDocumentOwnerParams{UserID: caller.UserID, DocumentURL: formatURL(upload.ID)})
	if err != nil {
		return err
	}
	if !isOwner {
		return apperror.ErrPermissionDenied
	}
	return nil
}
