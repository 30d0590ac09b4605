package httpapi

import (
	"context"

	"hasp/server/api"
)

func (h *Handler) ListEquipment(ctx context.Context, request api.ListEquipmentRequestObject) (api.ListEquipmentResponseObject, error) {
	page, err := h.Catalogue.ListEquipment(ctx, request.Params)
	return api.ListEquipment200JSONResponse(page), err
}

func (h *Handler) CreateEquipment(ctx context.Context, request api.CreateEquipmentRequestObject) (api.CreateEquipmentResponseObject, error) {
	equipment, err := h.Catalogue.CreateEquipment(ctx, *request.Body)
	return api.CreateEquipment201JSONResponse(equipment), err
}

func (h *Handler) GetEquipment(ctx context.Context, request api.GetEquipmentRequestObject) (api.GetEquipmentResponseObject, error) {
	equipment, err := h.Catalogue.GetEquipment(ctx, request.ID)
	return api.GetEquipment200JSONResponse(equipment), err
}

func (h *Handler) UpdateEquipment(ctx context.Context, request api.UpdateEquipmentRequestObject) (api.UpdateEquipmentResponseObject, error) {
	equipment, err := h.Catalogue.UpdateEquipment(ctx, request.ID, *request.Body)
	return api.UpdateEquipment200JSONResponse(equipment), err
}

func (h *Handler) DeleteEquipment(ctx context.Context, request api.DeleteEquipmentRequestObject) (api.DeleteEquipmentResponseObject, error) {
	return api.DeleteEquipment204Response{}, h.Catalogue.DeleteEquipment(ctx, request.ID)
}

func (h *Handler) ListEquipmentPoints(ctx context.Context, request api.ListEquipmentPointsRequestObject) (api.ListEquipmentPointsResponseObject, error) {
	points, err := h.Catalogue.ListEquipmentPoints(ctx, request.ID)
	return api.ListEquipmentPoints200JSONResponse(points), err
}

func (h *Handler) ArchiveEquipment(ctx context.Context, request api.ArchiveEquipmentRequestObject) (api.ArchiveEquipmentResponseObject, error) {
	equipment, err := h.Catalogue.SetEquipmentArchived(ctx, request.ID, true)
	return api.ArchiveEquipment200JSONResponse(equipment), err
}

func (h *Handler) RestoreEquipment(ctx context.Context, request api.RestoreEquipmentRequestObject) (api.RestoreEquipmentResponseObject, error) {
	equipment, err := h.Catalogue.SetEquipmentArchived(ctx, request.ID, false)
	return api.RestoreEquipment200JSONResponse(equipment), err
}
