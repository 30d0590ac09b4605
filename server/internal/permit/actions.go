package permit

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
	"hasp/server/internal/user"
)

// RecordAction applies a lock, test, removal, confirmation or Start. An action with the actionId of
// an earlier one has the earlier outcome, and takes effect at most once.
func (s *Service) RecordAction(ctx context.Context, permitID uuid.UUID, action api.Action) (api.ActionResult, error) {
	if err := checkAction(action); err != nil {
		return api.ActionResult{}, err
	}

	var outcome store.ActionOutcome
	var result api.ActionResult
	err := s.db.RunTransaction(ctx, func(queries *store.Queries) error {
		otherPermitIDs, err := lockForPossibleFailure(ctx, queries, permitID, action)
		if err != nil {
			return err
		}
		permit, err := lockPermit(ctx, queries, permitID, s.now())
		if err != nil {
			return err
		}
		if err := permit.prepareAction(ctx, action); err != nil {
			return err
		}
		if outcome, err = permit.applyActionOnce(ctx, action, otherPermitIDs); err != nil {
			return err
		}
		if outcome.RefusalCode == "" {
			result.Permit = convertPermit(permit.row)
			result.OtherPermitNumbers = permit.details.payload.OtherPermitNumbers
			result.Points, err = loadPoints(ctx, queries, permitID, outcome.PreviousVersion)
		}
		return err
	})
	if err != nil {
		return api.ActionResult{}, err
	}

	if outcome.RefusalCode != "" {
		refusalError := newRefusalError(isolation.Refusal{Code: outcome.RefusalCode, Reason: outcome.RefusalReason})
		refusalError.IsRecorded = outcome.IsRecorded
		return api.ActionResult{}, refusalError
	}
	return result, nil
}

// prepareAction loads what this type of action needs besides the permit.
func (p *lockedPermit) prepareAction(ctx context.Context, action api.Action) error {
	p.details = buildRequestDetails(action)
	switch action.Type {
	case api.ActionTypeLock, api.ActionTypeTest:
		qualifications, err := user.LoadQualifications(ctx, p.queries, p.request.Actor.UserID)
		p.request.Actor.Qualifications = qualifications
		return err
	case api.ActionTypeRemove:
		numbers, err := p.queries.ListOtherLockedPermitNumbers(ctx, store.ListOtherLockedPermitNumbersParams{
			PermitID:    p.row.ID,
			EquipmentID: p.row.EquipmentID,
			PointID:     *action.PointID,
		})
		p.details.payload.OtherPermitNumbers = omitEmptyList(numbers)
		return err
	default:
		return nil
	}
}

func (p *lockedPermit) applyActionOnce(ctx context.Context, action api.Action, otherPermitIDs []uuid.UUID) (store.ActionOutcome, error) {
	isLockedInOtherPermit, err := isTestedPointLocked(ctx, p.queries, action, otherPermitIDs)
	if err != nil {
		return store.ActionOutcome{}, fmt.Errorf("load other permits' locks at point %s: %w", action.PointID, err)
	}
	isolationAction := buildIsolationAction(action, p.row.Version)
	isolationAction.IsLockedInOtherPermit = isLockedInOtherPermit
	if action.ActionID == nil {
		return p.saveAction(ctx, action, p.rules.ApplyAction(p.request, isolationAction), otherPermitIDs)
	}
	firstOutcome, err := p.queries.GetActionOutcome(ctx, store.GetActionOutcomeParams{
		PermitID: p.row.ID,
		UserID:   p.request.Actor.UserID,
		ActionID: *action.ActionID,
	})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return p.saveAction(ctx, action, p.rules.ApplyAction(p.request, isolationAction), otherPermitIDs)
	case err != nil:
		return store.ActionOutcome{}, fmt.Errorf("load outcome of action %s: %w", action.ActionID, err)
	case firstOutcome.Fingerprint != getFingerprint(action):
		return store.ActionOutcome{}, apperror.NewInvalidField("actionId", "This was not recorded, because its id belongs to a different action. Record it again.")
	case firstOutcome.RefusalCode != "" && !firstOutcome.IsRecorded:
		refusal := isolation.Refusal{Code: firstOutcome.RefusalCode, Reason: firstOutcome.RefusalReason}
		return p.saveAction(ctx, action, p.rules.ReplayRefusedAction(p.request, isolationAction, refusal), otherPermitIDs)
	default:
		return firstOutcome, nil
	}
}

func (p *lockedPermit) saveAction(ctx context.Context, action api.Action, outcome isolation.Outcome, otherPermitIDs []uuid.UUID) (store.ActionOutcome, error) {
	refusal := lo.FromPtr(outcome.Refusal)
	record := store.ActionOutcome{
		PermitID:        p.row.ID,
		UserID:          p.request.Actor.UserID,
		ActionID:        lo.FromPtr(action.ActionID),
		Fingerprint:     getFingerprint(action),
		PreviousVersion: p.stored.Permit.Version,
		RefusalCode:     refusal.Code,
		RefusalReason:   refusal.Reason,
		IsRecorded:      len(outcome.Events) > 0,
	}
	err := p.queries.RunBatch(ctx, func(batch *store.Queries) error {
		if action.ActionID != nil {
			if err := batch.UpsertActionOutcome(ctx, store.UpsertActionOutcomeParams(record)); err != nil {
				return err
			}
		}
		return p.queueWrites(ctx, batch, outcome)
	})
	if err != nil {
		return record, fmt.Errorf("save %s action on permit %s: %w", action.Type, p.row.ID, err)
	}
	if outcome.Failure != nil {
		return record, p.propagateFailure(ctx, *outcome.Failure, otherPermitIDs)
	}
	return record, nil
}

// getFingerprint covers the reading, so that a failure is never mistaken for the replay of a pass.
func getFingerprint(action api.Action) string {
	return fmt.Sprintf("%s %s %g", action.Type, lo.FromPtr(action.PointID), lo.FromPtr(action.MeasuredValue))
}
