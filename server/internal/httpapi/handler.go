// Package httpapi serves openapi.yaml's operations. A handler only calls a service: middleware has
// already authorised and validated the request, and writeError maps the errors.
package httpapi

import (
	"context"
	"log/slog"

	"hasp/server/api"
	"hasp/server/internal/apikey"
	"hasp/server/internal/auth"
	"hasp/server/internal/catalogue"
	"hasp/server/internal/devicesync"
	"hasp/server/internal/media"
	"hasp/server/internal/permit"
	"hasp/server/internal/store"
	"hasp/server/internal/user"
)

// Handler implements api.StrictServerInterface. When a method returns an error, its response is ignored.
type Handler struct {
	DB        *store.DB
	Auth      *auth.Service
	APIKeys   *apikey.Service
	Users     *user.Service
	Permits   *permit.Service
	Catalogue *catalogue.Service
	Sync      *devicesync.Service
	Media     *media.Service
}

func (h *Handler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.DB.Pool.Ping(ctx); err != nil {
		slog.ErrorContext(ctx, "database ping failed", "error", err)
		return nil, errUnavailable
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}
