package catalogue

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
	"hasp/server/internal/store"
	"hasp/server/internal/textinput"
)

// SaveTreeDraft stores input as the equipment's draft, even if it has validation errors.
func (s *Service) SaveTreeDraft(ctx context.Context, equipmentID uuid.UUID, input api.TreeInput) (draft api.LotoTree, err error) {
	steps, err := parseSteps(input.Steps)
	if err != nil {
		return draft, err
	}
	err = s.runWrite(ctx, func(tx transaction) error {
		equipment, oldDraft, err := tx.loadDraftForEdit(ctx, equipmentID, input.Revision)
		if err != nil {
			return err
		}
		row, err := tx.queries.UpsertTreeDraft(ctx, store.UpsertTreeDraftParams{
			EquipmentID:          equipment.ID,
			ShutdownInstructions: textinput.TrimToEmpty(input.ShutdownInstructions),
			RestoreInstructions:  textinput.TrimToEmpty(input.RestoreInstructions),
		})
		if err != nil {
			return err
		}
		if err := tx.replaceSteps(ctx, row.ID, steps); err != nil {
			return err
		}
		draft, err = tx.finishTreeChange(ctx, oldDraft, row)
		return err
	})
	return draft, err
}

// PublishTree makes a valid draft the equipment's published tree, and retires the previous one.
func (s *Service) PublishTree(ctx context.Context, equipmentID uuid.UUID, readRevision *int) (tree api.LotoTree, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		equipment, draft, err := tx.loadDraftForEdit(ctx, equipmentID, readRevision)
		if err != nil {
			return err
		}
		if draft == nil {
			return apperror.NewConflict(api.ErrorCodeTreeMissing, fmt.Sprintf("%s has no draft to publish.", equipment.Code))
		}
		if len(draft.ValidationErrors) > 0 {
			reason := fmt.Sprintf("This tree cannot be published yet. %s.", describeFirstError(*draft))
			return apperror.NewRefusal(api.ErrorCodeInvalidTree, reason)
		}
		if err := tx.queries.RetirePublishedTree(ctx, equipmentID); err != nil {
			return err
		}
		publisherID := identity.GetCaller(ctx).UserID
		row, err := tx.queries.PublishTree(ctx, store.PublishTreeParams{ID: draft.ID, PublishedAt: &tx.now, PublishedBy: &publisherID})
		if err != nil {
			return err
		}
		tree, err = tx.finishTreeChange(ctx, draft, row)
		return err
	})
	return tree, err
}

// DeleteTreeDraft discards the equipment's draft, if it has one. It refuses a stale readRevision.
func (s *Service) DeleteTreeDraft(ctx context.Context, equipmentID uuid.UUID, readRevision *int) error {
	return s.runWrite(ctx, func(tx transaction) error {
		equipment, err := loadEquipment(ctx, tx.queries, equipmentID)
		if err != nil {
			return err
		}
		if err := checkTreeRevision(equipment, readRevision); err != nil {
			return err
		}
		return tx.deleteTreeDraft(ctx, equipment)
	})
}

func (tx transaction) deleteTreeDraft(ctx context.Context, equipment store.Equipment) error {
	draft, err := findTree(ctx, tx.queries, equipment, api.TreeStatusDraft)
	if err != nil || draft == nil {
		return err
	}
	if err := tx.queries.DeleteTreeDraft(ctx, equipment.ID); err != nil {
		return err
	}
	if _, err := tx.queries.UpdateTreeSummary(ctx, equipment.ID); err != nil {
		return err
	}
	return tx.recordChange(ctx, api.AuditEntityTypeTree, draft.ID, equipment.Code, draft, nil)
}

// loadDraftForEdit returns the equipment and its draft, which is nil if it has none. It refuses
// archived equipment and a stale readRevision.
func (tx transaction) loadDraftForEdit(ctx context.Context, equipmentID uuid.UUID, readRevision *int) (store.Equipment, *api.LotoTree, error) {
	equipment, err := loadEquipment(ctx, tx.queries, equipmentID)
	if err != nil {
		return equipment, nil, err
	}
	if equipment.Archived {
		return equipment, nil, newArchivedError(equipment.Code)
	}
	if err := checkTreeRevision(equipment, readRevision); err != nil {
		return equipment, nil, err
	}
	draft, err := findTree(ctx, tx.queries, equipment, api.TreeStatusDraft)
	return equipment, draft, err
}

func checkTreeRevision(equipment store.Equipment, readRevision *int) error {
	if readRevision == nil {
		return nil
	}
	return checkVersion("LOTO tree", equipment.TreeRevision, *readRevision)
}

// finishTreeChange updates the equipment's tree summary, audits the change from oldTree (nil for a
// new draft) to row, and returns the tree as stored.
func (tx transaction) finishTreeChange(ctx context.Context, oldTree *api.LotoTree, row store.LotoTree) (api.LotoTree, error) {
	equipment, err := tx.queries.UpdateTreeSummary(ctx, row.EquipmentID)
	if err != nil {
		return api.LotoTree{}, err
	}
	tree, err := loadTree(ctx, tx.queries, equipment, row)
	if err != nil {
		return api.LotoTree{}, err
	}
	// A nil pointer in an interface is not a nil interface, and would be stored as JSON null.
	var oldValue any
	if oldTree != nil {
		oldValue = oldTree
	}
	return tree, tx.recordChange(ctx, api.AuditEntityTypeTree, row.ID, equipment.Code, oldValue, tree)
}

func describeFirstError(tree api.LotoTree) string {
	firstError := tree.ValidationErrors[0]
	if firstError.StepID == nil {
		return firstError.Reason
	}
	stepIndex := slices.IndexFunc(tree.Steps, func(step api.TreeStep) bool { return step.ID == *firstError.StepID })
	return fmt.Sprintf("Step %d: %s", stepIndex+1, firstError.Reason)
}
