package httpapi

import (
	"context"

	"hasp/server/api"
)

func (h *Handler) CreateFloorPlan(ctx context.Context, request api.CreateFloorPlanRequestObject) (api.CreateFloorPlanResponseObject, error) {
	plan, err := h.Catalogue.CreateFloorPlan(ctx, *request.Body)
	return api.CreateFloorPlan201JSONResponse(plan), err
}

func (h *Handler) UpdateFloorPlan(ctx context.Context, request api.UpdateFloorPlanRequestObject) (api.UpdateFloorPlanResponseObject, error) {
	plan, err := h.Catalogue.UpdateFloorPlan(ctx, request.ID, *request.Body)
	return api.UpdateFloorPlan200JSONResponse(plan), err
}

func (h *Handler) ConfirmFloorPlanReview(ctx context.Context, request api.ConfirmFloorPlanReviewRequestObject) (api.ConfirmFloorPlanReviewResponseObject, error) {
	plan, err := h.Catalogue.ConfirmFloorPlanReview(ctx, request.ID, request.Body.Version)
	return api.ConfirmFloorPlanReview200JSONResponse(plan), err
}

func (h *Handler) DeleteFloorPlan(ctx context.Context, request api.DeleteFloorPlanRequestObject) (api.DeleteFloorPlanResponseObject, error) {
	return api.DeleteFloorPlan204Response{}, h.Catalogue.DeleteFloorPlan(ctx, request.ID)
}

func (h *Handler) SetPlanPosition(ctx context.Context, request api.SetPlanPositionRequestObject) (api.SetPlanPositionResponseObject, error) {
	point, err := h.Catalogue.SetPlanPosition(ctx, request.ID, *request.Body)
	return api.SetPlanPosition200JSONResponse(point), err
}

func (h *Handler) ClearPlanPosition(ctx context.Context, request api.ClearPlanPositionRequestObject) (api.ClearPlanPositionResponseObject, error) {
	point, err := h.Catalogue.ClearPlanPosition(ctx, request.ID)
	return api.ClearPlanPosition200JSONResponse(point), err
}
