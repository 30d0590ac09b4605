package catalogue

import (
	"context"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/store"
)

// SetPlanPosition replaces an energy point's position with one on a floor plan at its site.
func (s *Service) SetPlanPosition(ctx context.Context, pointID uuid.UUID, position api.PlanPosition) (api.EnergyPoint, error) {
	return s.writeEnergyPoint(ctx, pointID, func(tx transaction, point store.Point) error {
		if err := checkPointIsNotArchived(point); err != nil {
			return err
		}
		if err := tx.checkPlanIsAtSite(ctx, position.PlanID, point.SiteID); err != nil {
			return err
		}
		return tx.queries.SetPlanPosition(ctx, store.SetPlanPositionParams{
			ID:     pointID,
			PlanID: &position.PlanID,
			PlanX:  &position.PlanX,
			PlanY:  &position.PlanY,
		})
	})
}

// ClearPlanPosition removes an energy point from its floor plan, if it is on one.
func (s *Service) ClearPlanPosition(ctx context.Context, pointID uuid.UUID) (api.EnergyPoint, error) {
	return s.writeEnergyPoint(ctx, pointID, func(tx transaction, _ store.Point) error {
		return tx.queries.ClearPlanPosition(ctx, pointID)
	})
}

func (tx transaction) checkPlanIsAtSite(ctx context.Context, planID, siteID uuid.UUID) error {
	_, err := tx.queries.GetFloorPlanAtSite(ctx, store.GetFloorPlanAtSiteParams{ID: planID, SiteID: siteID})
	return apperror.MapNoRowsToField(err, "planId", "Choose a floor plan at the equipment's site.")
}
