package httpapi

import (
	"context"

	"hasp/server/api"
)

func (h *Handler) GetTree(ctx context.Context, request api.GetTreeRequestObject) (api.GetTreeResponseObject, error) {
	overview, err := h.Catalogue.GetTree(ctx, request.ID)
	return api.GetTree200JSONResponse(overview), err
}

func (h *Handler) SaveTreeDraft(ctx context.Context, request api.SaveTreeDraftRequestObject) (api.SaveTreeDraftResponseObject, error) {
	draft, err := h.Catalogue.SaveTreeDraft(ctx, request.ID, *request.Body)
	return api.SaveTreeDraft200JSONResponse(draft), err
}

func (h *Handler) DeleteTreeDraft(ctx context.Context, request api.DeleteTreeDraftRequestObject) (api.DeleteTreeDraftResponseObject, error) {
	return api.DeleteTreeDraft204Response{}, h.Catalogue.DeleteTreeDraft(ctx, request.ID, request.Params.Revision)
}

func (h *Handler) ValidateTree(ctx context.Context, request api.ValidateTreeRequestObject) (api.ValidateTreeResponseObject, error) {
	validation, err := h.Catalogue.ValidateTree(ctx, request.ID, *request.Body)
	return api.ValidateTree200JSONResponse(validation), err
}

func (h *Handler) PublishTree(ctx context.Context, request api.PublishTreeRequestObject) (api.PublishTreeResponseObject, error) {
	tree, err := h.Catalogue.PublishTree(ctx, request.ID, request.Params.Revision)
	return api.PublishTree200JSONResponse(tree), err
}

func (h *Handler) GetTreeVersion(ctx context.Context, request api.GetTreeVersionRequestObject) (api.GetTreeVersionResponseObject, error) {
	tree, err := h.Catalogue.GetTreeVersion(ctx, request.ID)
	return api.GetTreeVersion200JSONResponse(tree), err
}
