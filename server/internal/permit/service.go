// Package permit stores permits and applies the rules of package isolation to them.
//
// Every write follows the same order, which rules out both deadlocks and a permit that misses a
// concurrent failure:
//
//  1. Failing readings, releases and saved drafts take the global advisory lock.
//  2. The permit's row is locked. A failure locks all affected permits in one statement, by id.
//  3. Later statements read the points, the locks and any earlier outcome of the action.
//  4. A refusal is returned as an error only after the commit, because it may have stored something.
package permit

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
)

// Service implements the permit, action and notice operations.
type Service struct {
	db  *store.DB
	now func() time.Time
}

// NewService returns a Service that reads the current time from now.
func NewService(db *store.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// transactionRunner is store.DB.RunTransaction or store.DB.RunLockedTransaction.
type transactionRunner func(context.Context, func(*store.Queries) error) error

// changePermit locks a permit, calls change and saves the outcome. It is for operations whose
// refusals store nothing, so a refusal rolls the transaction back.
func (s *Service) changePermit(
	ctx context.Context,
	runTransaction transactionRunner,
	permitID uuid.UUID,
	change func(*lockedPermit) (isolation.Outcome, error),
) (api.Permit, error) {
	var result api.Permit
	err := runTransaction(ctx, func(queries *store.Queries) error {
		permit, err := lockPermit(ctx, queries, permitID, s.now())
		if err != nil {
			return err
		}
		result, err = permit.applyChange(ctx, change)
		return err
	})
	return result, err
}

func (p *lockedPermit) applyChange(ctx context.Context, change func(*lockedPermit) (isolation.Outcome, error)) (api.Permit, error) {
	outcome, err := change(p)
	if err != nil {
		return api.Permit{}, err
	}
	if outcome.Refusal != nil {
		return api.Permit{}, newRefusalError(*outcome.Refusal)
	}
	err = p.saveOutcome(ctx, outcome)
	return convertPermit(p.row), err
}
