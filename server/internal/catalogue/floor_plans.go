package catalogue

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/media"
	"hasp/server/internal/store"
)

// CreateFloorPlan adds a floor plan to a location. Its size is that of the uploaded image.
func (s *Service) CreateFloorPlan(ctx context.Context, input api.FloorPlanInput) (plan api.FloorPlan, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		if _, err := tx.loadReferencedLocation(ctx, input.LocationID); err != nil {
			return err
		}
		image, err := media.ResolveReference(ctx, tx.queries, "imageUrl", input.ImageURL, api.MediaKindPlan)
		if err != nil {
			return err
		}
		row, err := tx.queries.InsertFloorPlan(ctx, store.InsertFloorPlanParams{
			LocationID: input.LocationID,
			Name:       strings.TrimSpace(input.Name),
			ImageURL:   image.URL,
			WidthPx:    int32(image.WidthPx),
			HeightPx:   int32(image.HeightPx),
		})
		if err != nil {
			return err
		}
		plan = ConvertFloorPlan(row)
		return tx.recordChange(ctx, api.AuditEntityTypeFloorPlan, plan.ID, plan.Name, nil, plan)
	})
	return plan, err
}

// UpdateFloorPlan renames a floor plan or replaces its image. Points keep their positions, which
// may not match a new image, so a replacement under points requires a review.
func (s *Service) UpdateFloorPlan(ctx context.Context, id uuid.UUID, update api.FloorPlanUpdate) (api.FloorPlan, error) {
	return s.changeFloorPlan(ctx, id, update.Version, func(tx transaction, old store.FloorPlan) (store.FloorPlan, error) {
		image, err := media.ResolveReference(ctx, tx.queries, "imageUrl", update.ImageURL, api.MediaKindPlan)
		if err != nil {
			return store.FloorPlan{}, err
		}
		pointIDs, err := tx.queries.ListPlanPointIDs(ctx, id)
		if err != nil {
			return store.FloorPlan{}, err
		}
		isImageReplaced := image.URL != old.ImageURL
		return tx.queries.UpdateFloorPlan(ctx, store.UpdateFloorPlanParams{
			ID:               id,
			Name:             strings.TrimSpace(update.Name),
			ImageURL:         image.URL,
			WidthPx:          int32(image.WidthPx),
			HeightPx:         int32(image.HeightPx),
			IsReviewRequired: old.IsReviewRequired || (isImageReplaced && len(pointIDs) > 0),
		})
	})
}

// ConfirmFloorPlanReview records that the positions match the image of the plan at readVersion.
func (s *Service) ConfirmFloorPlanReview(ctx context.Context, id uuid.UUID, readVersion int) (api.FloorPlan, error) {
	return s.changeFloorPlan(ctx, id, readVersion, func(tx transaction, _ store.FloorPlan) (store.FloorPlan, error) {
		return tx.queries.ConfirmFloorPlanReview(ctx, id)
	})
}

// DeleteFloorPlan deletes a floor plan. Its points remain, without a position.
func (s *Service) DeleteFloorPlan(ctx context.Context, id uuid.UUID) error {
	return s.runWrite(ctx, func(tx transaction) error {
		row, err := tx.queries.GetFloorPlan(ctx, id)
		if err != nil {
			return apperror.MapNoRows(err, "floor plan")
		}
		pointIDs, err := tx.queries.ListPlanPointIDs(ctx, id)
		if err != nil {
			return err
		}
		for _, pointID := range pointIDs {
			_, err := tx.changePoint(ctx, pointID, func(store.Point) error { return tx.queries.ClearPlanPosition(ctx, pointID) })
			if err != nil {
				return err
			}
		}
		if err := tx.queries.DeleteFloorPlan(ctx, id); err != nil {
			return err
		}
		return tx.recordChange(ctx, api.AuditEntityTypeFloorPlan, id, row.Name, ConvertFloorPlan(row), nil)
	})
}

// changeFloorPlan calls change on the plan if its version is readVersion, and audits the result.
func (s *Service) changeFloorPlan(
	ctx context.Context,
	id uuid.UUID,
	readVersion int,
	change func(tx transaction, old store.FloorPlan) (store.FloorPlan, error),
) (plan api.FloorPlan, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		old, err := tx.queries.GetFloorPlan(ctx, id)
		if err != nil {
			return apperror.MapNoRows(err, "floor plan")
		}
		if err := checkVersion("floor plan", old.Version, readVersion); err != nil {
			return err
		}
		row, err := change(tx, old)
		if err != nil {
			return err
		}
		plan = ConvertFloorPlan(row)
		return tx.recordChange(ctx, api.AuditEntityTypeFloorPlan, id, plan.Name, ConvertFloorPlan(old), plan)
	})
	return plan, err
}
