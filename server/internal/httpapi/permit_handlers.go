package httpapi

import (
	"context"

	"github.com/samber/lo"

	"hasp/server/api"
)

func (h *Handler) ListPermits(ctx context.Context, request api.ListPermitsRequestObject) (api.ListPermitsResponseObject, error) {
	permits, err := h.Permits.ListPermits(ctx, request.Params)
	return api.ListPermits200JSONResponse(permits), err
}

func (h *Handler) CreatePermit(ctx context.Context, request api.CreatePermitRequestObject) (api.CreatePermitResponseObject, error) {
	permit, err := h.Permits.CreatePermit(ctx, *request.Body)
	return api.CreatePermit201JSONResponse(permit), err
}

func (h *Handler) GetPermit(ctx context.Context, request api.GetPermitRequestObject) (api.GetPermitResponseObject, error) {
	permit, err := h.Permits.GetPermit(ctx, request.ID)
	return api.GetPermit200JSONResponse(permit), err
}

func (h *Handler) UpdatePermit(ctx context.Context, request api.UpdatePermitRequestObject) (api.UpdatePermitResponseObject, error) {
	permit, err := h.Permits.UpdatePermit(ctx, request.ID, *request.Body)
	return api.UpdatePermit200JSONResponse(permit), err
}

func (h *Handler) DeletePermit(ctx context.Context, request api.DeletePermitRequestObject) (api.DeletePermitResponseObject, error) {
	return api.DeletePermit204Response{}, h.Permits.DeletePermit(ctx, request.ID)
}

func (h *Handler) ListPermitPoints(ctx context.Context, request api.ListPermitPointsRequestObject) (api.ListPermitPointsResponseObject, error) {
	points, err := h.Permits.ListPoints(ctx, request.ID)
	return api.ListPermitPoints200JSONResponse(points), err
}

func (h *Handler) ListPermitEvents(ctx context.Context, request api.ListPermitEventsRequestObject) (api.ListPermitEventsResponseObject, error) {
	events, err := h.Permits.ListEvents(ctx, request.ID, request.Params)
	return api.ListPermitEvents200JSONResponse(events), err
}

func (h *Handler) ReassignPermit(ctx context.Context, request api.ReassignPermitRequestObject) (api.ReassignPermitResponseObject, error) {
	permit, err := h.Permits.ReassignPermit(ctx, request.ID, *request.Body)
	return api.ReassignPermit200JSONResponse(permit), err
}

func (h *Handler) ExtendPermit(ctx context.Context, request api.ExtendPermitRequestObject) (api.ExtendPermitResponseObject, error) {
	permit, err := h.Permits.ExtendPermit(ctx, request.ID, *request.Body)
	return api.ExtendPermit200JSONResponse(permit), err
}

func (h *Handler) ReleasePermit(ctx context.Context, request api.ReleasePermitRequestObject) (api.ReleasePermitResponseObject, error) {
	permit, err := h.Permits.ReleasePermit(ctx, request.ID)
	return api.ReleasePermit200JSONResponse(permit), err
}

func (h *Handler) WithdrawPermit(ctx context.Context, request api.WithdrawPermitRequestObject) (api.WithdrawPermitResponseObject, error) {
	permit, err := h.Permits.WithdrawPermit(ctx, request.ID)
	return api.WithdrawPermit200JSONResponse(permit), err
}

func (h *Handler) CancelPermit(ctx context.Context, request api.CancelPermitRequestObject) (api.CancelPermitResponseObject, error) {
	permit, err := h.Permits.CancelPermit(ctx, request.ID)
	return api.CancelPermit200JSONResponse(permit), err
}

func (h *Handler) StartPermit(ctx context.Context, request api.StartPermitRequestObject) (api.StartPermitResponseObject, error) {
	permit, err := h.Permits.StartPermit(ctx, request.ID, lo.FromPtr(request.Body))
	return api.StartPermit200JSONResponse(permit), err
}

func (h *Handler) ResumePermit(ctx context.Context, request api.ResumePermitRequestObject) (api.ResumePermitResponseObject, error) {
	permit, err := h.Permits.ResumePermit(ctx, request.ID)
	return api.ResumePermit200JSONResponse(permit), err
}

func (h *Handler) EndWork(ctx context.Context, request api.EndWorkRequestObject) (api.EndWorkResponseObject, error) {
	permit, err := h.Permits.EndWork(ctx, request.ID, *request.Body)
	return api.EndWork200JSONResponse(permit), err
}

func (h *Handler) RecordAction(ctx context.Context, request api.RecordActionRequestObject) (api.RecordActionResponseObject, error) {
	result, err := h.Permits.RecordAction(ctx, request.ID, *request.Body)
	return api.RecordAction200JSONResponse(result), err
}

func (h *Handler) AcknowledgeNotice(ctx context.Context, request api.AcknowledgeNoticeRequestObject) (api.AcknowledgeNoticeResponseObject, error) {
	return api.AcknowledgeNotice204Response{}, h.Permits.AcknowledgeNotice(ctx, request.ID)
}
