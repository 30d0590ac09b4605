package catalogue

import (
	"context"
	"encoding/hex"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
)

// minTagUIDBytes is the length of the shortest UID in ISO/IEC 14443.
const minTagUIDBytes = 4

// BindTag binds a tag to a point, replacing the point's previous tag. Repeating a binding changes
// nothing, so a client can retry after a lost response.
func (s *Service) BindTag(ctx context.Context, pointID uuid.UUID, input api.TagInput) (api.PointRecord, error) {
	tagUID := isolation.NormalizeTagUID(input.TagUID)
	if decoded, err := hex.DecodeString(tagUID); err != nil || len(decoded) < minTagUIDBytes {
		return api.PointRecord{}, apperror.NewInvalidField("tagUid", "The tag's serial number is incomplete. Scan the tag again.")
	}
	return s.writePoint(ctx, pointID, func(tx transaction, point store.Point) error {
		return tx.bindTag(ctx, point, tagUID)
	})
}

// UnbindTag retires the point's tag, if it has one.
func (s *Service) UnbindTag(ctx context.Context, pointID uuid.UUID) (api.PointRecord, error) {
	return s.writePoint(ctx, pointID, func(tx transaction, point store.Point) error {
		if point.TagUID == nil {
			return nil
		}
		return tx.setTag(ctx, point, nil, nil)
	})
}

func (tx transaction) bindTag(ctx context.Context, point store.Point, tagUID string) error {
	if err := checkPointIsNotArchived(point); err != nil {
		return err
	}
	owner, err := tx.queries.GetPointByTagUID(ctx, tagUID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return tx.setTag(ctx, point, &tagUID, &tx.now)
	case err != nil:
		return err
	case owner.ID == point.ID:
		return nil
	default:
		reason := fmt.Sprintf("This tag belongs to %s on %s. Use another tag, or retire it there first.", owner.Code, owner.EquipmentCode)
		return apperror.NewConflict(api.ErrorCodeTagAlreadyBound, reason)
	}
}

func (tx transaction) setTag(ctx context.Context, point store.Point, tagUID *string, installedAt *time.Time) error {
	if point.IsEnergyPoint {
		return tx.queries.SetEnergyPointTag(ctx, store.SetEnergyPointTagParams{ID: point.ID, TagUID: tagUID, TagInstalledAt: installedAt})
	}
	return tx.queries.SetTestPointTag(ctx, store.SetTestPointTagParams{ID: point.ID, TagUID: tagUID, TagInstalledAt: installedAt})
}
