package httpapi

import (
	"context"

	"hasp/server/api"
)

func (h *Handler) ListProfiles(ctx context.Context, _ api.ListProfilesRequestObject) (api.ListProfilesResponseObject, error) {
	profiles, err := h.Users.ListProfiles(ctx)
	return api.ListProfiles200JSONResponse{Items: profiles}, err
}

func (h *Handler) CreateProfile(ctx context.Context, request api.CreateProfileRequestObject) (api.CreateProfileResponseObject, error) {
	profile, err := h.Users.CreateProfile(ctx, *request.Body)
	return api.CreateProfile201JSONResponse(profile), err
}

func (h *Handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	profile, err := h.Users.UpdateProfile(ctx, request.ID, *request.Body)
	return api.UpdateProfile200JSONResponse(profile), err
}

func (h *Handler) DeleteProfile(ctx context.Context, request api.DeleteProfileRequestObject) (api.DeleteProfileResponseObject, error) {
	return api.DeleteProfile204Response{}, h.Users.DeleteProfile(ctx, request.ID)
}
