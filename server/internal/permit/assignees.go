package permit

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/isolation"
)

type assigneeChange struct {
	addedNames   []string
	removedNames []string
}

// ReassignPermit replaces the permit's assignees.
func (s *Service) ReassignPermit(ctx context.Context, permitID uuid.UUID, input api.AssigneesInput) (api.Permit, error) {
	return s.changePermit(ctx, s.db.RunTransaction, permitID, func(permit *lockedPermit) (isolation.Outcome, error) {
		assigneeIDs := lo.Uniq(input.AssignedUserIds)
		change, err := permit.checkAssigneeChange(ctx, assigneeIDs)
		if err != nil {
			return isolation.Outcome{}, err
		}
		permit.details.payload.AddedUserNames = omitEmptyList(change.addedNames)
		permit.details.payload.RemovedUserNames = omitEmptyList(change.removedNames)
		return permit.rules.Reassign(permit.request, assigneeIDs), nil
	})
}

// checkAssigneeChange refuses to add an unknown or disabled user. One who was disabled after being
// assigned may stay.
func (p *lockedPermit) checkAssigneeChange(ctx context.Context, assigneeIDs []uuid.UUID) (assigneeChange, error) {
	removedIDs, addedIDs := lo.Difference(p.row.AssignedUserIds, assigneeIDs)
	users, err := p.queries.ListPermitAssignees(ctx, slices.Concat(removedIDs, addedIDs))
	if err != nil {
		return assigneeChange{}, fmt.Errorf("load assignees of permit %s: %w", p.row.ID, err)
	}

	var change assigneeChange
	for _, user := range users {
		switch {
		case slices.Contains(removedIDs, user.ID):
			change.removedNames = append(change.removedNames, user.Name)
		case user.Active:
			change.addedNames = append(change.addedNames, user.Name)
		default:
			return assigneeChange{}, apperror.NewInvalidField("assignedUserIds", user.Name+" has a disabled account and cannot be assigned.")
		}
	}
	if len(change.addedNames) != len(addedIDs) {
		return assigneeChange{}, apperror.NewInvalidField("assignedUserIds", "One of the assigned people could not be found.")
	}
	return change, nil
}
