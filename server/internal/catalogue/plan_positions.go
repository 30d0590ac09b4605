package catalogue

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/store"
)

// SetPlanPosition replaces an energy point's position with one on a floor plan at its site.
func (s *Service) SetPlanPosition(ctx context.Context, pointID uuid.UUID, position api.PlanPosition) (energyPoint api.EnergyPoint, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		energyPoint, err = tx.changeEnergyPoint(ctx, pointID, func(point store.Point) error {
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
		return err
	})
	return energyPoint, err
}

// ClearPlanPosition removes an energy point from its floor plan.
func (s *Service) ClearPlanPosition(ctx context.Context, pointID uuid.UUID) (energyPoint api.EnergyPoint, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		energyPoint, err = tx.clearPlanPosition(ctx, pointID)
		return err
	})
	return energyPoint, err
}

func (tx transaction) clearPlanPosition(ctx context.Context, pointID uuid.UUID) (api.EnergyPoint, error) {
	return tx.changeEnergyPoint(ctx, pointID, func(store.Point) error {
		return tx.queries.ClearPlanPosition(ctx, pointID)
	})
}

func (tx transaction) checkPlanIsAtSite(ctx context.Context, planID, siteID uuid.UUID) error {
	_, err := tx.queries.GetFloorPlanAtSite(ctx, store.GetFloorPlanAtSiteParams{ID: planID, SiteID: siteID})
	return mapMissingReference(err, "planId", "Choose a floor plan at the equipment's site.")
}

// changeEnergyPoint is changePoint for routes on which a test point does not exist.
func (tx transaction) changeEnergyPoint(ctx context.Context, id uuid.UUID, change func(store.Point) error) (api.EnergyPoint, error) {
	record, err := tx.changePoint(ctx, id, func(point store.Point) error {
		if !point.IsEnergyPoint {
			return apperror.NewNotFound("energy point")
		}
		return change(point)
	})
	return lo.FromPtr(record.EnergyPoint), err
}
