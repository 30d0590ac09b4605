package media

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/store"
)

// ResolveReference returns the upload that url names, or an error on the request's field if there
// is none of that kind. The transaction of queries must hold the global lock, which keeps
// RemoveUnreferenced from removing the upload before the reference is committed.
func ResolveReference(ctx context.Context, queries *store.Queries, field, url string, kind api.MediaKind) (api.Media, error) {
	errMissing := apperror.NewInvalidField(field, "This image is not on the server. Add it again.")
	id, err := uuid.Parse(strings.TrimPrefix(url, urlPrefix))
	if err != nil {
		return api.Media{}, errMissing
	}
	upload, err := queries.GetUpload(ctx, id)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Media{}, errMissing
	}
	if err != nil {
		return api.Media{}, err
	}
	if api.MediaKind(upload.Kind) != kind {
		return api.Media{}, apperror.NewInvalidField(field, "This image was uploaded for something else. Add it again.")
	}
	return api.Media{URL: url, WidthPx: int(upload.WidthPx), HeightPx: int(upload.HeightPx)}, nil
}

// CheckOptionalReference returns the error of ResolveReference, or nil if url is nil.
func CheckOptionalReference(ctx context.Context, queries *store.Queries, field string, url *string, kind api.MediaKind) error {
	if url == nil {
		return nil
	}
	_, err := ResolveReference(ctx, queries, field, *url, kind)
	return err
}
