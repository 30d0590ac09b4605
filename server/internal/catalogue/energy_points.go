package catalogue

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
	"hasp/server/internal/media"
	"hasp/server/internal/store"
	"hasp/server/internal/textinput"
)

// CreateEnergyPoint adds an energy point to equipment that is not archived.
func (s *Service) CreateEnergyPoint(ctx context.Context, input api.EnergyPointInput) (point api.EnergyPoint, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		if point, err = tx.saveEnergyPoint(ctx, uuid.New(), input); err != nil {
			return err
		}
		return tx.recordChange(ctx, api.AuditEntityTypeEnergyPoint, point.ID, point.Code, nil, point)
	})
	return point, err
}

// UpdateEnergyPoint replaces the editable fields of an energy point. Released permits keep their copy.
func (s *Service) UpdateEnergyPoint(ctx context.Context, id uuid.UUID, update api.EnergyPointUpdate) (point api.EnergyPoint, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		old, err := tx.queries.GetEnergyPoint(ctx, id)
		if err != nil {
			return apperror.MapNoRows(err, "energy point")
		}
		if err := checkVersion("energy point", old.Version, update.Version); err != nil {
			return err
		}
		point, err = tx.saveEnergyPoint(ctx, id, api.EnergyPointInput{
			EquipmentID:     old.EquipmentID,
			Code:            update.Code,
			Name:            update.Name,
			EnergyType:      update.EnergyType,
			EnergyMagnitude: update.EnergyMagnitude,
			Device:          update.Device,
			Method:          update.Method,
			NormalState:     update.NormalState,
			IsolatedState:   update.IsolatedState,
			PhotoURL:        update.PhotoURL,
			PlanID:          update.PlanID,
			PlanX:           update.PlanX,
			PlanY:           update.PlanY,
			PanoramaID:      update.PanoramaID,
			PanoYaw:         update.PanoYaw,
			PanoPitch:       update.PanoPitch,
		})
		if err != nil {
			return err
		}
		return tx.recordChange(ctx, api.AuditEntityTypeEnergyPoint, id, point.Code, ConvertEnergyPoint(old), point)
	})
	return point, err
}

// saveEnergyPoint validates input, then inserts or updates the energy point with this id.
func (tx transaction) saveEnergyPoint(ctx context.Context, id uuid.UUID, input api.EnergyPointInput) (api.EnergyPoint, error) {
	params, err := parseEnergyPoint(input)
	if err != nil {
		return api.EnergyPoint{}, err
	}
	params.ID = id
	params.CreatedBy = identity.GetCaller(ctx).UserID

	equipment, err := tx.queries.GetEquipment(ctx, input.EquipmentID)
	if err != nil {
		return api.EnergyPoint{}, apperror.MapNoRowsToField(err, "equipmentId", "This equipment no longer exists.")
	}
	if equipment.Archived {
		return api.EnergyPoint{}, newArchivedError(equipment.Code)
	}
	if err := media.CheckOptionalReference(ctx, tx.queries, "photoUrl", input.PhotoURL, api.MediaKindPhoto); err != nil {
		return api.EnergyPoint{}, err
	}
	if input.PlanID != nil {
		if err := tx.checkPlanIsAtSite(ctx, *input.PlanID, equipment.SiteID); err != nil {
			return api.EnergyPoint{}, err
		}
	}
	if input.PanoramaID != nil {
		panorama, err := tx.loadPanoramaAtSite(ctx, *input.PanoramaID, equipment.SiteID)
		if err != nil {
			return api.EnergyPoint{}, err
		}
		params.Pano360URL = &panorama.ImageURL
	}

	row, err := tx.queries.UpsertEnergyPoint(ctx, params)
	if store.IsConstraintViolation(err, "energy_points_code_key") {
		reason := fmt.Sprintf("%s already has an energy point coded %s.", equipment.Code, params.Code)
		return api.EnergyPoint{}, newDuplicateCodeError(reason)
	}
	return ConvertEnergyPoint(row), err
}

func parseEnergyPoint(input api.EnergyPointInput) (store.UpsertEnergyPointParams, error) {
	var validator fieldValidator
	params := store.UpsertEnergyPointParams{
		EquipmentID:     input.EquipmentID,
		Code:            validator.requireCode(input.Code),
		Name:            textinput.TrimToNil(input.Name),
		EnergyType:      string(input.EnergyType),
		EnergyMagnitude: textinput.TrimToNil(input.EnergyMagnitude),
		Device:          strings.TrimSpace(input.Device),
		Method:          strings.TrimSpace(input.Method),
		NormalState:     textinput.TrimToNil(input.NormalState),
		IsolatedState:   textinput.TrimToNil(input.IsolatedState),
		PhotoURL:        input.PhotoURL,
		PlanID:          input.PlanID,
		PlanX:           input.PlanX,
		PlanY:           input.PlanY,
		PanoramaID:      input.PanoramaID,
		PanoYaw:         input.PanoYaw,
		PanoPitch:       input.PanoPitch,
	}
	if isPositionIncomplete(input.PlanID, input.PlanX, input.PlanY) {
		validator.addError("planId", "Choose both a floor plan and a position on it, or neither.")
	}
	if isPositionIncomplete(input.PanoramaID, input.PanoYaw, input.PanoPitch) {
		validator.addError("panoramaId", "Choose both a 360° view and a position in it, or neither.")
	}
	return params, validator.getError()
}

func isPositionIncomplete(imageID *uuid.UUID, horizontal, vertical *float64) bool {
	hasImage := imageID != nil
	return (horizontal != nil) != hasImage || (vertical != nil) != hasImage
}
