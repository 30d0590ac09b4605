package permit

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/isolation"
)

// ReleasePermit copies the catalogue's current values into a draft and opens it for isolation.
// It takes the global lock: a permit released during an uncommitted failure would never receive it.
func (s *Service) ReleasePermit(ctx context.Context, permitID uuid.UUID) (api.Permit, error) {
	return s.changePermit(ctx, s.db.RunLockedTransaction, permitID, func(permit *lockedPermit) (isolation.Outcome, error) {
		if refusal := isolation.CheckState(permit.row.State, "released", isolation.StateDraft); refusal != nil {
			return isolation.Outcome{Refusal: refusal}, nil
		}
		procedure, err := loadProcedure(ctx, permit.queries, permit.row.EquipmentID)
		if err != nil {
			return isolation.Outcome{}, err
		}
		if *procedure.TreeVersion != permit.row.TreeVersion {
			return isolation.Outcome{}, apperror.NewConflict(api.ErrorCodeTreeOutdated,
				"The LOTO tree has changed since this draft was saved. Edit and save the draft to take the new steps.")
		}
		if err := permit.copyProcedure(ctx, procedure); err != nil {
			return isolation.Outcome{}, err
		}
		if err := permit.copyUnresolvedFailedTests(ctx); err != nil {
			return isolation.Outcome{}, err
		}
		return permit.rules.Release(permit.request), nil
	})
}

// WithdrawPermit returns a ready permit to isolating and resets its tests.
func (s *Service) WithdrawPermit(ctx context.Context, permitID uuid.UUID) (api.Permit, error) {
	return s.changePermit(ctx, s.db.RunTransaction, permitID, func(permit *lockedPermit) (isolation.Outcome, error) {
		return permit.rules.Withdraw(permit.request), nil
	})
}

// CancelPermit cancels a draft or isolating permit.
func (s *Service) CancelPermit(ctx context.Context, permitID uuid.UUID) (api.Permit, error) {
	return s.changePermit(ctx, s.db.RunTransaction, permitID, func(permit *lockedPermit) (isolation.Outcome, error) {
		return permit.rules.Cancel(permit.request), nil
	})
}

// StartPermit starts work if the start rule holds under the permit's row lock.
func (s *Service) StartPermit(ctx context.Context, permitID uuid.UUID, input api.StartInput) (api.Permit, error) {
	return s.changePermit(ctx, s.db.RunTransaction, permitID, func(permit *lockedPermit) (isolation.Outcome, error) {
		permit.details.payload.IsCrewContacted = new(lo.FromPtr(input.IsCrewContacted))
		return permit.rules.Start(permit.request), nil
	})
}

// ResumePermit clears stopWorkReason if the start rule holds again.
func (s *Service) ResumePermit(ctx context.Context, permitID uuid.UUID) (api.Permit, error) {
	return s.changePermit(ctx, s.db.RunTransaction, permitID, func(permit *lockedPermit) (isolation.Outcome, error) {
		return permit.rules.Resume(permit.request), nil
	})
}

// EndWork ends work and begins restoration.
func (s *Service) EndWork(ctx context.Context, permitID uuid.UUID, input api.EndWorkInput) (api.Permit, error) {
	return s.changePermit(ctx, s.db.RunTransaction, permitID, func(permit *lockedPermit) (isolation.Outcome, error) {
		permit.details.payload.IsAreaClear = &input.IsAreaClear
		return permit.rules.EndWork(permit.request, input.IsAreaClear), nil
	})
}

// ExtendPermit moves the planned end.
func (s *Service) ExtendPermit(ctx context.Context, permitID uuid.UUID, input api.ExtensionInput) (api.Permit, error) {
	return s.changePermit(ctx, s.db.RunTransaction, permitID, func(permit *lockedPermit) (isolation.Outcome, error) {
		if err := checkPlannedWindow(permit.row.PlannedStart, input.PlannedEnd); err != nil {
			return isolation.Outcome{}, err
		}
		permit.row.PlannedEnd = normalizeTime(input.PlannedEnd)
		permit.details.payload.PlannedEnd = &permit.row.PlannedEnd
		return permit.rules.Extend(permit.request), nil
	})
}
