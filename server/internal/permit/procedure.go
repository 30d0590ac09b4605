package permit

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/store"
)

// loadProcedure returns the equipment with its published tree, or refuses if no permit can be based
// on them. The transaction must hold the global lock, so that the catalogue cannot change.
func loadProcedure(ctx context.Context, queries *store.Queries, equipmentID uuid.UUID) (store.GetPermitProcedureRow, error) {
	procedure, err := queries.GetPermitProcedure(ctx, equipmentID)
	if err != nil {
		return procedure, apperror.MapNoRows(err, "equipment")
	}
	if procedure.Archived {
		return procedure, newEquipmentRefusal(api.ErrorCodeArchived, procedure.EquipmentCode+" is archived.")
	}
	if procedure.TreeID == nil {
		return procedure, newEquipmentRefusal(api.ErrorCodeTreeMissing,
			procedure.EquipmentCode+" has no published LOTO tree. Ask a safety planner to publish one.")
	}
	archivedCodes, err := queries.ListArchivedStepCodes(ctx, *procedure.TreeID)
	if err != nil {
		return procedure, fmt.Errorf("list archived points of tree %s: %w", procedure.TreeID, err)
	}
	if len(archivedCodes) > 0 {
		return procedure, newEquipmentRefusal(api.ErrorCodeArchived,
			"The LOTO tree uses "+archivedCodes[0]+", which is archived. Ask a safety planner to update the tree.")
	}
	return procedure, nil
}

func newEquipmentRefusal(code api.ErrorCode, reason string) error {
	return apperror.NewRefusal(code, reason).WithField("equipmentId")
}

// copyProcedure replaces the draft's points with those of the published tree, as they are now.
func (p *lockedPermit) copyProcedure(ctx context.Context, procedure store.GetPermitProcedureRow) error {
	if err := p.replacePoints(ctx, *procedure.TreeID); err != nil {
		return fmt.Errorf("copy tree %s to permit %s: %w", procedure.TreeID, p.row.ID, err)
	}
	p.row.EquipmentID = procedure.EquipmentID
	p.row.EquipmentCode = procedure.EquipmentCode
	p.row.EquipmentName = procedure.EquipmentName
	p.row.SiteID = procedure.SiteID
	p.row.TreeVersion = *procedure.TreeVersion
	p.row.ShutdownInstructions = *procedure.ShutdownInstructions
	p.row.RestoreInstructions = *procedure.RestoreInstructions
	return nil
}

func (p *lockedPermit) replacePoints(ctx context.Context, treeID uuid.UUID) error {
	params := store.CopyLockStepsParams{PermitID: p.row.ID, Version: p.row.Version + 1, TreeID: treeID}
	err := p.queries.RunBatch(ctx, func(batch *store.Queries) error {
		return errors.Join(
			batch.DeletePermitPoints(ctx, p.row.ID),
			batch.CopyLockSteps(ctx, params),
			batch.CopyTestSteps(ctx, store.CopyTestStepsParams(params)),
		)
	})
	if err != nil {
		return err
	}
	if err := p.reloadPoints(ctx); err != nil {
		return err
	}

	// tree_steps.point_id is not a foreign key, and a step that found no point must not go unnoticed.
	stepCount, err := p.queries.CountStepsOfTree(ctx, treeID)
	if err != nil {
		return err
	}
	if copiedCount := len(p.stored.Points); int64(copiedCount) != stepCount {
		return fmt.Errorf("copied %d of %d steps", copiedCount, stepCount)
	}
	return nil
}

func (p *lockedPermit) reloadPoints(ctx context.Context) (err error) {
	if p.stored.Points, err = p.queries.ListPermitPointStates(ctx, p.row.ID); err != nil {
		return fmt.Errorf("load points of permit %s: %w", p.row.ID, err)
	}
	p.rules = buildIsolationPermit(p.stored)
	return nil
}
