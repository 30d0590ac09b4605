package catalogue

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
	"hasp/server/internal/store"
	"hasp/server/internal/textinput"
)

// CreateTestPoint adds a test point to an energy point that is not archived.
func (s *Service) CreateTestPoint(ctx context.Context, input api.TestPointInput) (point api.TestPoint, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		if point, err = tx.saveTestPoint(ctx, uuid.New(), input); err != nil {
			return err
		}
		return tx.recordChange(ctx, api.AuditEntityTypeTestPoint, point.ID, point.Code, nil, point)
	})
	return point, err
}

// UpdateTestPoint replaces the editable fields of a test point. Released permits keep their limits.
func (s *Service) UpdateTestPoint(ctx context.Context, id uuid.UUID, update api.TestPointUpdate) (point api.TestPoint, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		old, err := tx.queries.GetTestPoint(ctx, id)
		if err != nil {
			return apperror.MapNoRows(err, "test point")
		}
		if err := checkVersion("test point", old.Version, update.Version); err != nil {
			return err
		}
		point, err = tx.saveTestPoint(ctx, id, api.TestPointInput{
			EnergyPointID: old.EnergyPointID,
			Code:          update.Code,
			Kind:          update.Kind,
			Method:        update.Method,
			ExpectedValue: update.ExpectedValue,
			Unit:          update.Unit,
			Tolerance:     update.Tolerance,
			Instrument:    update.Instrument,
		})
		if err != nil {
			return err
		}
		return tx.recordChange(ctx, api.AuditEntityTypeTestPoint, id, point.Code, ConvertTestPoint(old), point)
	})
	return point, err
}

// saveTestPoint validates input, then inserts or updates the test point with this id.
func (tx transaction) saveTestPoint(ctx context.Context, id uuid.UUID, input api.TestPointInput) (api.TestPoint, error) {
	params, err := parseTestPoint(input)
	if err != nil {
		return api.TestPoint{}, err
	}
	energyPoint, err := tx.queries.GetPoint(ctx, input.EnergyPointID)
	if err != nil {
		return api.TestPoint{}, apperror.MapNoRowsToField(err, "energyPointId", "This energy point no longer exists.")
	}
	if !energyPoint.IsEnergyPoint {
		return api.TestPoint{}, apperror.NewInvalidField("energyPointId", "Choose an energy point, not a test point.")
	}
	if err := checkPointIsNotArchived(energyPoint); err != nil {
		return api.TestPoint{}, err
	}
	params.ID = id
	params.EquipmentID = energyPoint.EquipmentID
	params.CreatedBy = identity.GetCaller(ctx).UserID

	row, err := tx.queries.UpsertTestPoint(ctx, params)
	if store.IsConstraintViolation(err, "test_points_code_key") {
		reason := fmt.Sprintf("%s already has a test point coded %s.", energyPoint.EquipmentCode, params.Code)
		return api.TestPoint{}, newDuplicateCodeError(reason)
	}
	return ConvertTestPoint(row), err
}

func parseTestPoint(input api.TestPointInput) (store.UpsertTestPointParams, error) {
	var validator fieldValidator
	params := store.UpsertTestPointParams{
		EnergyPointID: input.EnergyPointID,
		Code:          validator.requireCode(input.Code),
		Method:        strings.TrimSpace(input.Method),
		Instrument:    textinput.TrimToEmpty(input.Instrument),
	}
	if input.Kind != nil && *input.Kind == api.TestKindPassFail {
		// The limits stay 0 whatever input holds: with a tolerance of 1, "failed" would pass.
		params.Kind = string(api.TestKindPassFail)
		return params, validator.getError()
	}
	params.Kind = string(api.TestKindMeasurement)
	params.ExpectedValue = validator.requireNumber("expectedValue", input.ExpectedValue, "Enter the expected value.")
	params.Tolerance = validator.requireNumber("tolerance", input.Tolerance, "Enter the tolerance.")
	params.Unit = textinput.TrimToEmpty(input.Unit)
	if params.Unit == "" {
		validator.addError("unit", "Enter a unit.")
	}
	return params, validator.getError()
}
