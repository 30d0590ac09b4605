package catalogue

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
	"hasp/server/internal/pagination"
	"hasp/server/internal/store"
	"hasp/server/internal/textinput"
)

type equipmentSortKey struct {
	Code string
	ID   uuid.UUID
}

// ListEquipment returns a page of equipment, archived included, ordered by code.
func (s *Service) ListEquipment(ctx context.Context, params api.ListEquipmentParams) (api.EquipmentList, error) {
	after, err := pagination.DecodeCursor[equipmentSortKey](params.Cursor)
	if err != nil {
		return api.EquipmentList{}, err
	}
	limit := pagination.GetLimit(params.Limit)
	rows, err := store.RunSearch(ctx, s.db, (*store.Queries).ListEquipment, store.ListEquipmentParams{
		AfterCode:     after.Code,
		AfterID:       after.ID,
		LocationID:    params.LocationID,
		SearchPattern: store.BuildSearchPattern(params.Search),
		RowLimit:      limit + 1,
	})
	if err != nil {
		return api.EquipmentList{}, err
	}
	rows, nextCursor, err := pagination.TrimPage(rows, limit, func(row store.ListEquipmentRow) equipmentSortKey {
		return equipmentSortKey{Code: row.SortCode, ID: row.Equipment.ID}
	})
	items := ConvertRows(rows, func(row store.ListEquipmentRow) api.Equipment { return ConvertEquipment(row.Equipment) })
	return api.EquipmentList{Items: items, NextCursor: nextCursor}, err
}

// GetEquipment returns one equipment item.
func (s *Service) GetEquipment(ctx context.Context, id uuid.UUID) (api.Equipment, error) {
	row, err := loadEquipment(ctx, s.db.Queries, id)
	return ConvertEquipment(row), err
}

// CreateEquipment adds equipment whose code is unique at its site.
func (s *Service) CreateEquipment(ctx context.Context, input api.EquipmentInput) (equipment api.Equipment, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		if equipment, err = tx.saveEquipment(ctx, uuid.New(), input); err != nil {
			return err
		}
		return tx.recordChange(ctx, api.AuditEntityTypeEquipment, equipment.ID, equipment.Code, nil, equipment)
	})
	return equipment, err
}

// UpdateEquipment replaces the editable fields of the equipment, which can move it to another site.
func (s *Service) UpdateEquipment(ctx context.Context, id uuid.UUID, update api.EquipmentUpdate) (equipment api.Equipment, err error) {
	input := api.EquipmentInput{LocationID: update.LocationID, Code: update.Code, Name: update.Name, Description: update.Description}
	err = s.runWrite(ctx, func(tx transaction) error {
		old, err := loadEquipment(ctx, tx.queries, id)
		if err != nil {
			return err
		}
		if err := checkVersion("equipment", old.Version, update.Version); err != nil {
			return err
		}
		if equipment, err = tx.saveEquipment(ctx, id, input); err != nil {
			return err
		}
		if equipment.SiteID != old.SiteID {
			if err := tx.checkSiteChange(ctx, old.Code, []uuid.UUID{id}); err != nil {
				return err
			}
			if err := tx.clearPositionsAtOtherSites(ctx); err != nil {
				return err
			}
		}
		return tx.recordChange(ctx, api.AuditEntityTypeEquipment, id, equipment.Code, ConvertEquipment(old), equipment)
	})
	return equipment, err
}

// saveEquipment validates input, then inserts or updates the equipment with this id.
func (tx transaction) saveEquipment(ctx context.Context, id uuid.UUID, input api.EquipmentInput) (api.Equipment, error) {
	location, err := tx.loadReferencedLocation(ctx, input.LocationID)
	if err != nil {
		return api.Equipment{}, err
	}
	var validator fieldValidator
	params := store.UpsertEquipmentParams{
		ID:          id,
		LocationID:  location.ID,
		SiteID:      location.SiteID,
		Code:        validator.requireCode(input.Code),
		Name:        strings.TrimSpace(input.Name),
		Description: textinput.TrimToEmpty(input.Description),
		CreatedBy:   identity.GetCaller(ctx).UserID,
	}
	if err := validator.getError(); err != nil {
		return api.Equipment{}, err
	}
	row, err := tx.queries.UpsertEquipment(ctx, params)
	if store.IsConstraintViolation(err, "equipment_code_key") {
		return api.Equipment{}, newDuplicateCodeError(fmt.Sprintf("This site already has equipment coded %s.", params.Code))
	}
	return ConvertEquipment(row), err
}

func loadEquipment(ctx context.Context, queries *store.Queries, id uuid.UUID) (store.Equipment, error) {
	row, err := queries.GetEquipment(ctx, id)
	return row, apperror.MapNoRows(err, "equipment")
}
