package httpapi

import (
	"context"

	"hasp/server/api"
)

func (h *Handler) ListLocations(ctx context.Context, _ api.ListLocationsRequestObject) (api.ListLocationsResponseObject, error) {
	locations, err := h.Catalogue.ListLocations(ctx)
	return api.ListLocations200JSONResponse(locations), err
}

func (h *Handler) CreateLocation(ctx context.Context, request api.CreateLocationRequestObject) (api.CreateLocationResponseObject, error) {
	location, err := h.Catalogue.CreateLocation(ctx, *request.Body)
	return api.CreateLocation201JSONResponse(location), err
}

func (h *Handler) UpdateLocation(ctx context.Context, request api.UpdateLocationRequestObject) (api.UpdateLocationResponseObject, error) {
	location, err := h.Catalogue.UpdateLocation(ctx, request.ID, *request.Body)
	return api.UpdateLocation200JSONResponse(location), err
}

func (h *Handler) DeleteLocation(ctx context.Context, request api.DeleteLocationRequestObject) (api.DeleteLocationResponseObject, error) {
	return api.DeleteLocation204Response{}, h.Catalogue.DeleteLocation(ctx, request.ID)
}
