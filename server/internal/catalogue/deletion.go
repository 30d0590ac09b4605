package catalogue

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/store"
)

// DeleteEquipment deletes equipment that was never published, with its points and its draft tree.
func (s *Service) DeleteEquipment(ctx context.Context, id uuid.UUID) error {
	return s.runWrite(ctx, func(tx transaction) error {
		equipment, err := loadEquipment(ctx, tx.queries, id)
		if err != nil {
			return err
		}
		if err := checkDeletePermission(ctx, equipment.Code, equipment.CreatedBy); err != nil {
			return err
		}
		if equipment.TreeVersion != nil {
			reason := fmt.Sprintf("%s has a published LOTO tree, so it can only be archived.", equipment.Code)
			return apperror.NewConflict(api.ErrorCodeRecordInUse, reason)
		}
		if err := tx.deleteTreeDraft(ctx, equipment); err != nil {
			return err
		}
		points, err := tx.queries.ListPointsByEquipment(ctx, id)
		if err != nil {
			return err
		}
		if err := tx.deletePoints(ctx, equipment.Code, points); err != nil {
			return err
		}
		if err := tx.queries.DeleteEquipment(ctx, id); err != nil {
			return err
		}
		return tx.recordChange(ctx, api.AuditEntityTypeEquipment, id, equipment.Code, ConvertEquipment(equipment), nil)
	})
}

// DeletePoint deletes a point that was never published, and an energy point's test points with it.
// A draft tree keeps the steps of a deleted point, and reports them as unknown_point.
func (s *Service) DeletePoint(ctx context.Context, id uuid.UUID) error {
	return s.runWrite(ctx, func(tx transaction) error {
		point, err := loadPoint(ctx, tx.queries, id)
		if err != nil {
			return err
		}
		if err := checkDeletePermission(ctx, point.Code, point.CreatedBy); err != nil {
			return err
		}
		points, err := tx.queries.ListPointsByEquipment(ctx, point.EquipmentID)
		if err != nil {
			return err
		}
		isUnrelated := func(other store.Point) bool { return other.ID != id && other.EnergyPointID != id }
		return tx.deletePoints(ctx, point.Code, slices.DeleteFunc(points, isUnrelated))
	})
}

// deletePoints deletes points in order, unless a published or retired tree contains one. That also
// covers permits, whose points all come from such trees. label names what the user is deleting.
func (tx transaction) deletePoints(ctx context.Context, label string, points []store.Point) error {
	pointIDs := ConvertRows(points, func(point store.Point) uuid.UUID { return point.ID })
	equipmentCodes, err := tx.queries.ListEquipmentCodesByPublishedPoint(ctx, pointIDs)
	if err != nil {
		return err
	}
	if len(equipmentCodes) > 0 {
		reason := fmt.Sprintf("%s is used in a LOTO tree published for %s, so it can only be archived.", label, formatList(equipmentCodes))
		return apperror.NewConflict(api.ErrorCodePointInUse, reason)
	}
	for _, point := range points {
		if err := tx.deletePoint(ctx, point); err != nil {
			return err
		}
	}
	return nil
}

func (tx transaction) deletePoint(ctx context.Context, point store.Point) error {
	record, err := loadPointRecord(ctx, tx.queries, point)
	if err != nil {
		return err
	}
	if point.IsEnergyPoint {
		err = tx.queries.DeleteEnergyPoint(ctx, point.ID)
	} else {
		err = tx.queries.DeleteTestPoint(ctx, point.ID)
	}
	if err != nil {
		return err
	}
	return tx.recordChange(ctx, getEntityType(point), point.ID, point.Code, unwrapRecord(record), nil)
}
