package catalogue

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/store"
)

// checkLocationMove checks that location can take newParentID, which puts it at newSiteID.
func (tx transaction) checkLocationMove(ctx context.Context, location store.Location, newParentID *uuid.UUID, newSiteID uuid.UUID) error {
	subtreeIDs, err := tx.queries.ListSubtreeLocationIDs(ctx, location.ID)
	if err != nil {
		return err
	}
	if newParentID != nil && slices.Contains(subtreeIDs, *newParentID) {
		reason := fmt.Sprintf("%s cannot be moved inside itself.", location.Name)
		return apperror.NewRefusal(api.ErrorCodeLocationCycle, reason).WithField("parentId")
	}
	if newSiteID == location.SiteID {
		return nil
	}

	equipmentIDs, err := tx.queries.ListEquipmentIDsByLocation(ctx, subtreeIDs)
	if err != nil {
		return err
	}
	usedCodes, err := tx.queries.ListCodesUsedAtSite(ctx, store.ListCodesUsedAtSiteParams{EquipmentIds: equipmentIDs, SiteID: newSiteID})
	if err != nil {
		return err
	}
	if len(usedCodes) > 0 {
		reason := fmt.Sprintf("%s cannot move to that site, which already has equipment coded %s.", location.Name, formatList(usedCodes))
		return apperror.NewConflict(api.ErrorCodeDuplicateCode, reason).WithField("parentId")
	}
	return tx.checkSiteChange(ctx, location.Name, equipmentIDs)
}

// checkSiteChange checks that the equipment can leave its site together. An open permit depends on
// the site's time zone, and a published tree on all its points being at one site. label names what
// the user is moving.
func (tx transaction) checkSiteChange(ctx context.Context, label string, equipmentIDs []uuid.UUID) error {
	permitNumbers, err := tx.queries.ListOpenPermitNumbersByEquipment(ctx, equipmentIDs)
	if err != nil {
		return err
	}
	if len(permitNumbers) > 0 {
		reason := fmt.Sprintf("%s cannot move to another site while it is used by %s.", label, formatOpenPermits(permitNumbers))
		return apperror.NewConflict(api.ErrorCodeRecordInUse, reason)
	}

	shared, err := tx.queries.GetSharedTreePoint(ctx, equipmentIDs)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	reason := fmt.Sprintf("%s cannot move to another site while the LOTO tree of %s uses %s on %s.",
		label, shared.TreeEquipmentCode, shared.PointCode, shared.PointEquipmentCode)
	return apperror.NewConflict(api.ErrorCodeRecordInUse, reason)
}

// clearPositionsAtOtherSites takes points off the floor plans and panoramas that a move has left at
// another site, where their markers would lead a worker to the wrong device.
func (tx transaction) clearPositionsAtOtherSites(ctx context.Context) error {
	rows, err := tx.queries.ListPointsPlacedAtOtherSite(ctx)
	if err != nil {
		return err
	}
	for _, row := range rows {
		_, err := tx.changePoint(ctx, row.ID, func(point store.Point) error {
			if row.IsPlanAtOtherSite {
				if err := tx.queries.ClearPlanPosition(ctx, point.ID); err != nil {
					return err
				}
			}
			if row.IsPanoramaAtOtherSite {
				return tx.queries.ClearPanoramaPosition(ctx, point.ID)
			}
			return nil
		})
		if err != nil {
			return err
		}
	}
	return nil
}
