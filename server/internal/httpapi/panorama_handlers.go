package httpapi

import (
	"context"

	"hasp/server/api"
)

func (h *Handler) CreatePanorama(ctx context.Context, request api.CreatePanoramaRequestObject) (api.CreatePanoramaResponseObject, error) {
	panorama, err := h.Catalogue.CreatePanorama(ctx, *request.Body)
	return api.CreatePanorama201JSONResponse(panorama), err
}

func (h *Handler) RenamePanorama(ctx context.Context, request api.RenamePanoramaRequestObject) (api.RenamePanoramaResponseObject, error) {
	panorama, err := h.Catalogue.RenamePanorama(ctx, request.ID, *request.Body)
	return api.RenamePanorama200JSONResponse(panorama), err
}

func (h *Handler) DeletePanorama(ctx context.Context, request api.DeletePanoramaRequestObject) (api.DeletePanoramaResponseObject, error) {
	return api.DeletePanorama204Response{}, h.Catalogue.DeletePanorama(ctx, request.ID)
}

func (h *Handler) SetPointHotspot(ctx context.Context, request api.SetPointHotspotRequestObject) (api.SetPointHotspotResponseObject, error) {
	point, err := h.Catalogue.SetPointHotspot(ctx, request.ID, *request.Body)
	return api.SetPointHotspot200JSONResponse(point), err
}

func (h *Handler) ClearPointHotspot(ctx context.Context, request api.ClearPointHotspotRequestObject) (api.ClearPointHotspotResponseObject, error) {
	point, err := h.Catalogue.ClearPointHotspot(ctx, request.ID)
	return api.ClearPointHotspot200JSONResponse(point), err
}
