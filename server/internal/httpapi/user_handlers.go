package httpapi

import (
	"context"

	"hasp/server/api"
)

func (h *Handler) CreateUser(ctx context.Context, request api.CreateUserRequestObject) (api.CreateUserResponseObject, error) {
	user, err := h.Users.CreateUser(ctx, *request.Body)
	return api.CreateUser201JSONResponse(user), err
}

func (h *Handler) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := h.Users.UpdateUser(ctx, request.ID, *request.Body)
	return api.UpdateUser200JSONResponse(user), err
}
