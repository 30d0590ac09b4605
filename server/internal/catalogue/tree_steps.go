package catalogue

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
	"hasp/server/internal/textinput"
)

// parseSteps returns the steps in execution order, or refuses steps that do not form a tree.
func parseSteps(input []api.TreeStep) ([]isolation.TreeStep, error) {
	steps, err := isolation.SortTreeSteps(ConvertRows(input, convertStepInput))
	switch {
	case errors.Is(err, isolation.ErrTreeDuplicateStep):
		return nil, apperror.NewInvalidField("steps", "The same step is listed twice.")
	case errors.Is(err, isolation.ErrTreeUnknownParent):
		return nil, apperror.NewInvalidField("steps", "A step sits under a step that is not in this tree.")
	case errors.Is(err, isolation.ErrTreeCycle):
		return nil, apperror.NewInvalidField("steps", "A step cannot sit under itself.")
	default:
		return steps, err
	}
}

// validateSteps applies the publishing rules to the steps of a tree at siteID.
func validateSteps(ctx context.Context, queries *store.Queries, siteID uuid.UUID, steps []isolation.TreeStep) ([]api.TreeValidationError, error) {
	pointIDs := ConvertRows(steps, func(step isolation.TreeStep) uuid.UUID { return step.PointID })
	points, err := queries.ListPointsByID(ctx, pointIDs)
	if err != nil {
		return nil, err
	}
	pointsByID := make(map[uuid.UUID]isolation.TreePoint, len(points))
	for _, point := range points {
		pointsByID[point.ID] = isolation.TreePoint{
			Code:          point.Code,
			IsEnergyPoint: point.IsEnergyPoint,
			EnergyPointID: point.EnergyPointID,
			IsArchived:    point.Archived || point.IsParentArchived,
			IsAtOtherSite: point.SiteID != siteID,
		}
	}
	return ConvertRows(isolation.ValidateTree(steps, pointsByID), convertViolation), nil
}

func (tx transaction) replaceSteps(ctx context.Context, treeID uuid.UUID, steps []isolation.TreeStep) error {
	if err := tx.queries.DeleteTreeSteps(ctx, treeID); err != nil {
		return err
	}
	rows := make([]store.InsertTreeStepsParams, len(steps))
	for index, step := range steps {
		rows[index] = store.InsertTreeStepsParams{
			TreeID:       treeID,
			ID:           step.ID,
			ParentStepID: step.ParentID,
			SiblingOrder: int32(step.Order),
			StepIndex:    int32(index),
			Kind:         string(getStepKind(step)),
			PointID:      step.PointID,
			Instruction:  step.Instruction,
		}
	}
	_, err := tx.queries.InsertTreeSteps(ctx, rows)
	return err
}

func getStepKind(step isolation.TreeStep) api.StepKind {
	if step.IsLock {
		return api.StepKindLock
	}
	return api.StepKindTest
}

func convertStepInput(input api.TreeStep) isolation.TreeStep {
	return isolation.TreeStep{
		ID:          input.ID,
		ParentID:    input.ParentStepID,
		Order:       input.Order,
		IsLock:      input.Kind == api.StepKindLock,
		PointID:     input.PointID,
		Instruction: textinput.TrimToNil(input.Instruction),
	}
}

func convertStepRow(row store.TreeStep) isolation.TreeStep {
	return isolation.TreeStep{
		ID:          row.ID,
		ParentID:    row.ParentStepID,
		Order:       int(row.SiblingOrder),
		IsLock:      api.StepKind(row.Kind) == api.StepKindLock,
		PointID:     row.PointID,
		Instruction: row.Instruction,
	}
}

func convertStep(step isolation.TreeStep) api.TreeStep {
	return api.TreeStep{
		ID:           step.ID,
		ParentStepID: step.ParentID,
		Order:        step.Order,
		Kind:         getStepKind(step),
		PointID:      step.PointID,
		Instruction:  step.Instruction,
	}
}

func convertViolation(violation isolation.TreeViolation) api.TreeValidationError {
	return api.TreeValidationError{StepID: violation.StepID, Code: api.TreeErrorCode(violation.Code), Reason: violation.Reason}
}
