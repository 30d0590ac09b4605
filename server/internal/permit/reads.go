package permit

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
	"hasp/server/internal/pagination"
	"hasp/server/internal/store"
	"hasp/server/internal/textinput"
)

// GetPermit returns a permit. One that the caller cannot read is reported as not found.
func (s *Service) GetPermit(ctx context.Context, permitID uuid.UUID) (api.Permit, error) {
	row, err := getReadablePermit(ctx, s.db.Queries, permitID)
	return convertPermit(row), err
}

// ListPermits returns a page of the permits that the caller can read, newest first.
func (s *Service) ListPermits(ctx context.Context, params api.ListPermitsParams) (api.PermitList, error) {
	beforeSequenceNumber, err := pagination.DecodeDescendingCursor(params.Cursor)
	if err != nil {
		return api.PermitList{}, err
	}
	caller := identity.GetCaller(ctx)
	limit := pagination.GetLimit(params.Limit)
	rows, err := store.RunSearch(ctx, s.db, (*store.Queries).ListReadablePermits, store.ListReadablePermitsParams{
		BeforeSequenceNumber: beforeSequenceNumber,
		CanReadAll:           caller.CanReadAllPermits(),
		UserID:               caller.UserID,
		State:                (*string)(params.State),
		IsOpen:               params.IsOpen,
		EquipmentID:          params.EquipmentID,
		SearchText:           textinput.TrimToEmpty(params.Search),
		SearchPattern:        store.BuildSearchPattern(params.Search),
		RowLimit:             limit + 1,
	})
	if err != nil {
		return api.PermitList{}, fmt.Errorf("list permits: %w", err)
	}
	rows, nextCursor, err := pagination.TrimPage(rows, limit, func(row store.Permit) int64 { return row.SequenceNumber })
	items := lo.Map(rows, func(row store.Permit, _ int) api.Permit { return convertPermit(row) })
	return api.PermitList{Items: items, NextCursor: nextCursor}, err
}

// ListPoints returns all points of a permit, in step order.
func (s *Service) ListPoints(ctx context.Context, permitID uuid.UUID) (api.PermitPointList, error) {
	var list api.PermitPointList
	err := s.db.RunSnapshot(ctx, func(queries *store.Queries) error {
		row, err := getReadablePermit(ctx, queries, permitID)
		if err != nil {
			return err
		}
		list.Items, err = loadPoints(ctx, queries, row.ID, 0)
		return err
	})
	return list, err
}

// ListEvents returns a page of a permit's history, newest first.
func (s *Service) ListEvents(ctx context.Context, permitID uuid.UUID, params api.ListPermitEventsParams) (api.PermitEventList, error) {
	beforeSequenceNumber, err := pagination.DecodeDescendingCursor(params.Cursor)
	if err != nil {
		return api.PermitEventList{}, err
	}
	if _, err := getReadablePermit(ctx, s.db.Queries, permitID); err != nil {
		return api.PermitEventList{}, err
	}
	limit := pagination.GetLimit(params.Limit)
	rows, err := s.db.ListPermitEvents(ctx, store.ListPermitEventsParams{
		PermitID:             permitID,
		BeforeSequenceNumber: beforeSequenceNumber,
		RowLimit:             limit + 1,
	})
	if err != nil {
		return api.PermitEventList{}, fmt.Errorf("list events of permit %s: %w", permitID, err)
	}
	rows, nextCursor, err := pagination.TrimPage(rows, limit, func(row store.ListPermitEventsRow) int64 { return row.SequenceNumber })
	items := lo.Map(rows, func(row store.ListPermitEventsRow, _ int) api.PermitEvent { return convertEvent(row) })
	return api.PermitEventList{Items: items, NextCursor: nextCursor}, err
}

func getReadablePermit(ctx context.Context, queries *store.Queries, permitID uuid.UUID) (store.Permit, error) {
	rows, err := listReadablePermits(ctx, queries, []uuid.UUID{permitID})
	if err != nil {
		return store.Permit{}, err
	}
	if len(rows) == 0 {
		return store.Permit{}, apperror.NewNotFound("permit")
	}
	return rows[0], nil
}

func listReadablePermits(ctx context.Context, queries *store.Queries, permitIDs []uuid.UUID) ([]store.Permit, error) {
	caller := identity.GetCaller(ctx)
	rows, err := queries.ListReadablePermitsByID(ctx, store.ListReadablePermitsByIDParams{
		Ids:        permitIDs,
		CanReadAll: caller.CanReadAllPermits(),
		UserID:     caller.UserID,
	})
	if err != nil {
		return nil, fmt.Errorf("load permits %v: %w", permitIDs, err)
	}
	return rows, nil
}
