package permit

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
	"hasp/server/internal/textinput"
)

// CreatePermit creates a draft with the points of the equipment's published tree.
func (s *Service) CreatePermit(ctx context.Context, input api.PermitInput) (api.Permit, error) {
	if err := checkPlannedWindow(input.PlannedStart, input.PlannedEnd); err != nil {
		return api.Permit{}, err
	}
	var result api.Permit
	err := s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		procedure, err := loadProcedure(ctx, queries, input.EquipmentID)
		if err != nil {
			return err
		}
		permit, err := insertPermit(ctx, queries, input, procedure, s.now())
		if err != nil {
			return err
		}
		result, err = permit.applyChange(ctx, func(permit *lockedPermit) (isolation.Outcome, error) {
			return permit.editDraft(ctx, input, procedure)
		})
		return err
	})
	return result, err
}

// UpdatePermit replaces a draft's fields, and its points with those of the current tree.
func (s *Service) UpdatePermit(ctx context.Context, permitID uuid.UUID, update api.PermitUpdate) (api.Permit, error) {
	if err := checkPlannedWindow(update.PlannedStart, update.PlannedEnd); err != nil {
		return api.Permit{}, err
	}
	return s.changePermit(ctx, s.db.RunLockedTransaction, permitID, func(permit *lockedPermit) (isolation.Outcome, error) {
		if refusal := isolation.CheckState(permit.row.State, "edited", isolation.StateDraft); refusal != nil {
			return isolation.Outcome{Refusal: refusal}, nil
		}
		if update.Version != permit.row.Version {
			return isolation.Outcome{}, apperror.NewConflict(api.ErrorCodeVersionConflict, "Someone else changed this permit. Reload it and try again.")
		}
		procedure, err := loadProcedure(ctx, permit.queries, update.EquipmentID)
		if err != nil {
			return isolation.Outcome{}, err
		}
		return permit.editDraft(ctx, api.PermitInput{
			Title:           update.Title,
			Description:     update.Description,
			EquipmentID:     update.EquipmentID,
			PlannedStart:    update.PlannedStart,
			PlannedEnd:      update.PlannedEnd,
			AssignedUserIds: update.AssignedUserIds,
		}, procedure)
	})
}

// DeletePermit deletes the caller's own draft. Connected devices see it become cancelled.
func (s *Service) DeletePermit(ctx context.Context, permitID uuid.UUID) error {
	_, err := s.changePermit(ctx, s.db.RunTransaction, permitID, func(permit *lockedPermit) (isolation.Outcome, error) {
		if refusal := isolation.CheckState(permit.row.State, "deleted", isolation.StateDraft); refusal != nil {
			return isolation.Outcome{Refusal: refusal}, nil
		}
		if permit.row.IssuerID != permit.request.Actor.UserID {
			return isolation.Outcome{}, apperror.NewForbidden(api.ErrorCodePermissionDenied, "Only the person who created this draft can delete it. Cancel it instead.")
		}
		permit.row.IsDeleted = true
		return permit.rules.Cancel(permit.request), permit.queries.DeletePermitPoints(ctx, permitID)
	})
	return err
}

// insertPermit creates and locks a row that editDraft completes. Numbers restart every year.
func insertPermit(ctx context.Context, queries *store.Queries, input api.PermitInput, procedure store.GetPermitProcedureRow, now time.Time) (*lockedPermit, error) {
	today, err := getSiteDate(now, procedure.TimeZone)
	if err != nil {
		return nil, err
	}
	counter, err := queries.IncrementPermitCounter(ctx, today.Year())
	if err != nil {
		return nil, fmt.Errorf("increment permit counter of year %d: %w", today.Year(), err)
	}
	permitID, err := queries.InsertPermit(ctx, store.InsertPermitParams{
		Number:         fmt.Sprintf("WP-%d-%04d", today.Year(), counter),
		Title:          input.Title,
		IssuerID:       identity.GetCaller(ctx).UserID,
		PlannedStart:   input.PlannedStart,
		PlannedEnd:     input.PlannedEnd,
		EquipmentID:    procedure.EquipmentID,
		SiteID:         procedure.SiteID,
		TreeVersion:    *procedure.TreeVersion,
		StateChangedAt: now,
	})
	if err != nil {
		return nil, fmt.Errorf("insert permit: %w", err)
	}
	return lockPermit(ctx, queries, permitID, now)
}

func (p *lockedPermit) editDraft(ctx context.Context, input api.PermitInput, procedure store.GetPermitProcedureRow) (isolation.Outcome, error) {
	assigneeIDs := lo.Uniq(input.AssignedUserIds)
	if _, err := p.checkAssigneeChange(ctx, assigneeIDs); err != nil {
		return isolation.Outcome{}, err
	}
	if err := p.copyProcedure(ctx, procedure); err != nil {
		return isolation.Outcome{}, err
	}
	p.row.Title = strings.TrimSpace(input.Title)
	p.row.Description = textinput.TrimToEmpty(input.Description)
	p.row.PlannedStart = normalizeTime(input.PlannedStart)
	p.row.PlannedEnd = normalizeTime(input.PlannedEnd)
	p.rules.AssigneeIDs = assigneeIDs
	return p.rules.SaveDraft(p.request), nil
}
