package httpapi

import (
	"context"

	"hasp/server/api"
)

func (h *Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, h.Auth.ChangePassword(ctx, *request.Body, getClientIP(ctx))
}

func (h *Handler) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	session, err := h.Auth.SetPassword(ctx, *request.Body, getClientIP(ctx))
	return api.SetPassword200JSONResponse(session), err
}

func (h *Handler) RequestAccessCode(ctx context.Context, request api.RequestAccessCodeRequestObject) (api.RequestAccessCodeResponseObject, error) {
	return api.RequestAccessCode204Response{}, h.Auth.RequestAccessCode(ctx, *request.Body)
}

func (h *Handler) SendAccessCode(ctx context.Context, request api.SendAccessCodeRequestObject) (api.SendAccessCodeResponseObject, error) {
	return api.SendAccessCode204Response{}, h.Auth.SendAccessCode(ctx, request.ID)
}

func (h *Handler) CreateAccessCode(ctx context.Context, request api.CreateAccessCodeRequestObject) (api.CreateAccessCodeResponseObject, error) {
	code, err := h.Auth.CreateAccessCode(ctx, request.ID)
	return api.CreateAccessCode201JSONResponse(code), err
}
