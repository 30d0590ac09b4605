package httpapi

import (
	"context"

	"hasp/server/api"
	"hasp/server/internal/audit"
)

func (h *Handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	page, err := audit.ListEntries(ctx, h.DB, request.Params)
	return api.ListAuditEntries200JSONResponse(page), err
}
