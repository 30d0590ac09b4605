package httpapi

import (
	"context"
	"strings"

	"hasp/server/api"
)

func (h *Handler) GetSpecification(context.Context, api.GetSpecificationRequestObject) (api.GetSpecificationResponseObject, error) {
	return api.GetSpecification200ApplicationYamlResponse{Body: strings.NewReader(api.SpecYAML), ContentLength: int64(len(api.SpecYAML))}, nil
}

func (h *Handler) ListAPIKeys(ctx context.Context, _ api.ListAPIKeysRequestObject) (api.ListAPIKeysResponseObject, error) {
	keys, err := h.APIKeys.ListKeys(ctx)
	return api.ListAPIKeys200JSONResponse{Items: keys}, err
}

func (h *Handler) CreateAPIKey(ctx context.Context, request api.CreateAPIKeyRequestObject) (api.CreateAPIKeyResponseObject, error) {
	key, err := h.APIKeys.CreateKey(ctx, *request.Body)
	return api.CreateAPIKey201JSONResponse(key), err
}

func (h *Handler) RevokeAPIKey(ctx context.Context, request api.RevokeAPIKeyRequestObject) (api.RevokeAPIKeyResponseObject, error) {
	key, err := h.APIKeys.RevokeKey(ctx, request.ID)
	return api.RevokeAPIKey200JSONResponse(key), err
}
