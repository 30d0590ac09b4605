package httpapi

import (
	"context"

	"hasp/server/api"
	"hasp/server/internal/identity"
)

func (h *Handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := h.Users.GetAccount(ctx)
	return api.GetAccount200JSONResponse(account), err
}

func (h *Handler) UpdateAccount(ctx context.Context, request api.UpdateAccountRequestObject) (api.UpdateAccountResponseObject, error) {
	user, err := h.Users.UpdateContact(ctx, *request.Body)
	return api.UpdateAccount200JSONResponse(user), err
}

func (h *Handler) GetAccountDetail(ctx context.Context, _ api.GetAccountDetailRequestObject) (api.GetAccountDetailResponseObject, error) {
	detail, err := h.Users.GetUser(ctx, identity.GetCaller(ctx).UserID)
	return api.GetAccountDetail200JSONResponse(detail), err
}

func (h *Handler) ListUsers(ctx context.Context, request api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	page, err := h.Users.ListUsers(ctx, request.Params)
	return api.ListUsers200JSONResponse(page), err
}

func (h *Handler) GetUser(ctx context.Context, request api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	detail, err := h.Users.GetUser(ctx, request.ID)
	return api.GetUser200JSONResponse(detail), err
}

func (h *Handler) CreateUser(ctx context.Context, request api.CreateUserRequestObject) (api.CreateUserResponseObject, error) {
	user, err := h.Users.CreateUser(ctx, *request.Body)
	return api.CreateUser201JSONResponse(user), err
}

func (h *Handler) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := h.Users.UpdateUser(ctx, request.ID, *request.Body)
	return api.UpdateUser200JSONResponse(user), err
}

func (h *Handler) ListEligibility(ctx context.Context, request api.ListEligibilityRequestObject) (api.ListEligibilityResponseObject, error) {
	eligibility, err := h.Users.ListEligibility(ctx, request.Params.SiteID)
	return api.ListEligibility200JSONResponse{Items: eligibility}, err
}
