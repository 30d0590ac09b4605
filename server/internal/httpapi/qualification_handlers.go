package httpapi

import (
	"context"

	"hasp/server/api"
)

func (h *Handler) ListQualificationTypes(ctx context.Context, _ api.ListQualificationTypesRequestObject) (api.ListQualificationTypesResponseObject, error) {
	qualificationTypes, err := h.Users.ListQualificationTypes(ctx)
	return api.ListQualificationTypes200JSONResponse{Items: qualificationTypes}, err
}

func (h *Handler) CreateQualificationType(ctx context.Context, request api.CreateQualificationTypeRequestObject) (api.CreateQualificationTypeResponseObject, error) {
	qualificationType, err := h.Users.CreateQualificationType(ctx, *request.Body)
	return api.CreateQualificationType201JSONResponse(qualificationType), err
}

func (h *Handler) UpdateQualificationType(ctx context.Context, request api.UpdateQualificationTypeRequestObject) (api.UpdateQualificationTypeResponseObject, error) {
	qualificationType, err := h.Users.UpdateQualificationType(ctx, request.ID, *request.Body)
	return api.UpdateQualificationType200JSONResponse(qualificationType), err
}

func (h *Handler) DeleteQualificationType(ctx context.Context, request api.DeleteQualificationTypeRequestObject) (api.DeleteQualificationTypeResponseObject, error) {
	return api.DeleteQualificationType204Response{}, h.Users.DeleteQualificationType(ctx, request.ID)
}

func (h *Handler) CreateTraining(ctx context.Context, request api.CreateTrainingRequestObject) (api.CreateTrainingResponseObject, error) {
	training, err := h.Users.CreateTraining(ctx, request.ID, *request.Body)
	return api.CreateTraining201JSONResponse(training), err
}

func (h *Handler) DeleteTraining(ctx context.Context, request api.DeleteTrainingRequestObject) (api.DeleteTrainingResponseObject, error) {
	return api.DeleteTraining204Response{}, h.Users.DeleteTraining(ctx, request.ID)
}

func (h *Handler) CreateHealthCertificate(ctx context.Context, request api.CreateHealthCertificateRequestObject) (api.CreateHealthCertificateResponseObject, error) {
	certificate, err := h.Users.CreateHealthCertificate(ctx, request.ID, *request.Body)
	return api.CreateHealthCertificate201JSONResponse(certificate), err
}

func (h *Handler) DeleteHealthCertificate(ctx context.Context, request api.DeleteHealthCertificateRequestObject) (api.DeleteHealthCertificateResponseObject, error) {
	return api.DeleteHealthCertificate204Response{}, h.Users.DeleteHealthCertificate(ctx, request.ID)
}
