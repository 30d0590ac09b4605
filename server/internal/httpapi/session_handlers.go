package httpapi

import (
	"context"

	"hasp/server/api"
)

func (h *Handler) CreateSession(ctx context.Context, request api.CreateSessionRequestObject) (api.CreateSessionResponseObject, error) {
	session, err := h.Auth.CreateSession(ctx, *request.Body, getClientIP(ctx))
	return api.CreateSession200JSONResponse(session), err
}

func (h *Handler) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := h.Auth.RefreshSession(ctx, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(session), err
}

func (h *Handler) DeleteSession(ctx context.Context, request api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, h.Auth.DeleteSession(ctx, request.Body.RefreshToken)
}
