package catalogue

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/store"
)

// SetEquipmentArchived archives or restores equipment. Its points count as archived with it, but
// keep their own flags, so that restoring it does not restore points archived earlier.
func (s *Service) SetEquipmentArchived(ctx context.Context, id uuid.UUID, isArchived bool) (equipment api.Equipment, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		old, err := loadEquipment(ctx, tx.queries, id)
		if err != nil {
			return err
		}
		if old.Archived == isArchived {
			equipment = ConvertEquipment(old)
			return nil
		}
		if isArchived {
			permitNumbers, err := tx.queries.ListOpenPermitNumbersByEquipment(ctx, []uuid.UUID{id})
			if err != nil {
				return err
			}
			if len(permitNumbers) > 0 {
				return newArchiveRefusal(api.ErrorCodeRecordInUse, old.Code, permitNumbers)
			}
		}
		row, err := tx.queries.SetEquipmentArchived(ctx, store.SetEquipmentArchivedParams{ID: id, Archived: isArchived})
		if err != nil {
			return err
		}
		equipment = ConvertEquipment(row)
		return tx.recordChange(ctx, api.AuditEntityTypeEquipment, id, row.Code, ConvertEquipment(old), equipment)
	})
	return equipment, err
}

// SetPointArchived archives or restores a point. The point keeps its tag, so that a scan still
// identifies it.
func (s *Service) SetPointArchived(ctx context.Context, id uuid.UUID, isArchived bool) (api.PointRecord, error) {
	return s.writePoint(ctx, id, func(tx transaction, point store.Point) error {
		return tx.setPointArchived(ctx, point, isArchived)
	})
}

func (tx transaction) setPointArchived(ctx context.Context, point store.Point, isArchived bool) error {
	if point.Archived == isArchived {
		return nil
	}
	if isArchived {
		permitNumbers, err := tx.queries.ListOpenPermitNumbersByPoint(ctx, point.ID)
		if err != nil {
			return err
		}
		if len(permitNumbers) > 0 {
			return newArchiveRefusal(api.ErrorCodePointInUse, point.Code, permitNumbers)
		}
	}
	if point.IsEnergyPoint {
		return tx.queries.SetEnergyPointArchived(ctx, store.SetEnergyPointArchivedParams{ID: point.ID, Archived: isArchived})
	}
	return tx.queries.SetTestPointArchived(ctx, store.SetTestPointArchivedParams{ID: point.ID, Archived: isArchived})
}

func checkPointIsNotArchived(point store.Point) error {
	switch {
	case point.Archived:
		return newArchivedError(point.Code)
	case point.IsParentArchived && point.IsEnergyPoint:
		return newArchivedError(point.EquipmentCode)
	case point.IsParentArchived:
		return newArchivedError("The energy point or equipment of " + point.Code)
	default:
		return nil
	}
}

func newArchiveRefusal(errorCode api.ErrorCode, label string, permitNumbers []string) error {
	reason := fmt.Sprintf("%s cannot be archived while it is used by %s.", label, formatOpenPermits(permitNumbers))
	return apperror.NewConflict(errorCode, reason)
}
