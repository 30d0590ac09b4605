package httpapi

import (
	"context"

	"hasp/server/api"
)

func (h *Handler) CreateEnergyPoint(ctx context.Context, request api.CreateEnergyPointRequestObject) (api.CreateEnergyPointResponseObject, error) {
	point, err := h.Catalogue.CreateEnergyPoint(ctx, *request.Body)
	return api.CreateEnergyPoint201JSONResponse(point), err
}

func (h *Handler) UpdateEnergyPoint(ctx context.Context, request api.UpdateEnergyPointRequestObject) (api.UpdateEnergyPointResponseObject, error) {
	point, err := h.Catalogue.UpdateEnergyPoint(ctx, request.ID, *request.Body)
	return api.UpdateEnergyPoint200JSONResponse(point), err
}

func (h *Handler) CreateTestPoint(ctx context.Context, request api.CreateTestPointRequestObject) (api.CreateTestPointResponseObject, error) {
	point, err := h.Catalogue.CreateTestPoint(ctx, *request.Body)
	return api.CreateTestPoint201JSONResponse(point), err
}

func (h *Handler) UpdateTestPoint(ctx context.Context, request api.UpdateTestPointRequestObject) (api.UpdateTestPointResponseObject, error) {
	point, err := h.Catalogue.UpdateTestPoint(ctx, request.ID, *request.Body)
	return api.UpdateTestPoint200JSONResponse(point), err
}

func (h *Handler) GetPoint(ctx context.Context, request api.GetPointRequestObject) (api.GetPointResponseObject, error) {
	record, err := h.Catalogue.GetPoint(ctx, request.ID)
	return api.GetPoint200JSONResponse(record), err
}

func (h *Handler) DeletePoint(ctx context.Context, request api.DeletePointRequestObject) (api.DeletePointResponseObject, error) {
	return api.DeletePoint204Response{}, h.Catalogue.DeletePoint(ctx, request.ID)
}

func (h *Handler) ArchivePoint(ctx context.Context, request api.ArchivePointRequestObject) (api.ArchivePointResponseObject, error) {
	record, err := h.Catalogue.SetPointArchived(ctx, request.ID, true)
	return api.ArchivePoint200JSONResponse(record), err
}

func (h *Handler) RestorePoint(ctx context.Context, request api.RestorePointRequestObject) (api.RestorePointResponseObject, error) {
	record, err := h.Catalogue.SetPointArchived(ctx, request.ID, false)
	return api.RestorePoint200JSONResponse(record), err
}

func (h *Handler) BindTag(ctx context.Context, request api.BindTagRequestObject) (api.BindTagResponseObject, error) {
	record, err := h.Catalogue.BindTag(ctx, request.ID, *request.Body)
	return api.BindTag200JSONResponse(record), err
}

func (h *Handler) UnbindTag(ctx context.Context, request api.UnbindTagRequestObject) (api.UnbindTagResponseObject, error) {
	record, err := h.Catalogue.UnbindTag(ctx, request.ID)
	return api.UnbindTag200JSONResponse(record), err
}
