package catalogue

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/store"
)

// GetTree returns the equipment's draft, its published tree and the list of its versions.
func (s *Service) GetTree(ctx context.Context, equipmentID uuid.UUID) (overview api.TreeOverview, err error) {
	err = s.db.RunSnapshot(ctx, func(queries *store.Queries) error {
		equipment, err := loadEquipment(ctx, queries, equipmentID)
		if err != nil {
			return err
		}
		overview.Revision = int(equipment.TreeRevision)
		if overview.Draft, err = findTree(ctx, queries, equipment, api.TreeStatusDraft); err != nil {
			return err
		}
		if overview.Published, err = findTree(ctx, queries, equipment, api.TreeStatusPublished); err != nil {
			return err
		}
		versions, err := queries.ListTreeVersions(ctx, equipmentID)
		overview.Versions = ConvertRows(versions, convertTreeVersion)
		return err
	})
	return overview, err
}

// GetTreeVersion returns one tree, whatever its status.
func (s *Service) GetTreeVersion(ctx context.Context, treeID uuid.UUID) (tree api.LotoTree, err error) {
	err = s.db.RunSnapshot(ctx, func(queries *store.Queries) error {
		row, err := queries.GetTree(ctx, treeID)
		if err != nil {
			return apperror.MapNoRows(err, "LOTO tree")
		}
		equipment, err := queries.GetEquipment(ctx, row.EquipmentID)
		if err != nil {
			return err
		}
		tree, err = loadTree(ctx, queries, equipment, row)
		return err
	})
	return tree, err
}

// ValidateTree returns the validation errors that input would have as the equipment's draft.
func (s *Service) ValidateTree(ctx context.Context, equipmentID uuid.UUID, input api.TreeInput) (api.TreeValidation, error) {
	steps, err := parseSteps(input.Steps)
	if err != nil {
		return api.TreeValidation{}, err
	}
	equipment, err := loadEquipment(ctx, s.db.Queries, equipmentID)
	if err != nil {
		return api.TreeValidation{}, err
	}
	validationErrors, err := validateSteps(ctx, s.db.Queries, equipment.SiteID, steps)
	return api.TreeValidation{ValidationErrors: validationErrors}, err
}

// findTree returns the equipment's draft or published tree, or nil if it has none.
func findTree(ctx context.Context, queries *store.Queries, equipment store.Equipment, status api.TreeStatus) (*api.LotoTree, error) {
	row, err := queries.GetTreeByStatus(ctx, store.GetTreeByStatusParams{EquipmentID: equipment.ID, Status: string(status)})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	tree, err := loadTree(ctx, queries, equipment, row)
	return &tree, err
}

// loadTree adds the steps to row, and validates them against the current catalogue. A published
// tree therefore reports a point that was archived after its publication.
func loadTree(ctx context.Context, queries *store.Queries, equipment store.Equipment, row store.LotoTree) (api.LotoTree, error) {
	stepRows, err := queries.ListTreeSteps(ctx, row.ID)
	if err != nil {
		return api.LotoTree{}, err
	}
	steps := ConvertRows(stepRows, convertStepRow)
	validationErrors, err := validateSteps(ctx, queries, equipment.SiteID, steps)
	return api.LotoTree{
		ID:                   row.ID,
		EquipmentID:          row.EquipmentID,
		Version:              int(row.Version),
		Revision:             int(equipment.TreeRevision),
		Status:               api.TreeStatus(row.Status),
		Steps:                ConvertRows(steps, convertStep),
		ShutdownInstructions: row.ShutdownInstructions,
		RestoreInstructions:  row.RestoreInstructions,
		ValidationErrors:     validationErrors,
	}, err
}

func convertTreeVersion(row store.ListTreeVersionsRow) api.TreeVersionSummary {
	return api.TreeVersionSummary{
		ID:              row.ID,
		Version:         int(row.Version),
		Status:          api.TreeStatus(row.Status),
		StepCount:       int(row.StepCount),
		PublishedAt:     row.PublishedAt,
		PublishedByName: row.PublishedByName,
	}
}
