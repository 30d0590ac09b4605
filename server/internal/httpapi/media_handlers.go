package httpapi

import (
	"context"

	"github.com/samber/lo"

	"hasp/server/api"
)

// An upload never changes. Vary keeps a shared phone's HTTP cache from answering another user.
var immutableHeaders = api.DownloadMedia200ResponseHeaders{
	CacheControl: "private, max-age=31536000, immutable",
	Vary:         "Authorization",
}

func (h *Handler) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	media, err := h.Media.StoreUpload(ctx, request.Body)
	return api.UploadMedia201JSONResponse(media), err
}

func (h *Handler) DownloadMedia(ctx context.Context, request api.DownloadMediaRequestObject) (api.DownloadMediaResponseObject, error) {
	download, err := h.Media.OpenRendition(ctx, request.ID, lo.FromPtrOr(request.Params.Rendition, api.MediaRenditionOriginal))
	return api.DownloadMedia200ImageResponse{
		Body:          download.Content,
		ContentType:   download.ContentType,
		ContentLength: download.ByteCount,
		Headers:       immutableHeaders,
	}, err
}
