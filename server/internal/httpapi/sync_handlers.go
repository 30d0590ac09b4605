package httpapi

import (
	"context"

	"hasp/server/api"
)

func (h *Handler) GetChanges(ctx context.Context, request api.GetChangesRequestObject) (api.GetChangesResponseObject, error) {
	changes, err := h.Sync.GetChanges(ctx, request.Params.Since)
	return api.GetChanges200JSONResponse(changes), err
}

func (h *Handler) ListPermitSnapshots(ctx context.Context, request api.ListPermitSnapshotsRequestObject) (api.ListPermitSnapshotsResponseObject, error) {
	snapshots, err := h.Sync.ListPermitSnapshots(ctx, request.Params.Ids)
	return api.ListPermitSnapshots200JSONResponse(snapshots), err
}
