package permit

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"hasp/server/api"
	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
)

// lockForPossibleFailure takes the locks that a failing reading needs, unless action cannot be one.
// It returns the ids of the other active permits that contain the tested energy point. The
// transaction must hold no row lock yet.
func lockForPossibleFailure(ctx context.Context, queries *store.Queries, permitID uuid.UUID, action api.Action) ([]uuid.UUID, error) {
	isPossible, err := isPossibleFailure(ctx, queries, permitID, action)
	if err != nil || !isPossible {
		return nil, err
	}
	if err := queries.AcquireGlobalLock(ctx); err != nil {
		return nil, fmt.Errorf("acquire global lock: %w", err)
	}
	permitIDs, err := queries.LockPermitsForFailure(ctx, store.LockPermitsForFailureParams{PermitID: permitID, TestPointID: *action.PointID})
	if err != nil {
		return nil, fmt.Errorf("lock permits of test point %s: %w", action.PointID, err)
	}
	return lo.Without(permitIDs, permitID), nil
}

// isPossibleFailure needs no lock, because only a failure changes the limits in a released permit,
// and that failure has then just reached every permit that this reading would.
func isPossibleFailure(ctx context.Context, queries *store.Queries, permitID uuid.UUID, action api.Action) (bool, error) {
	if action.Type != api.ActionTypeTest {
		return false, nil
	}
	row, err := queries.GetReleasedTestLimits(ctx, store.GetReleasedTestLimitsParams{PermitID: permitID, PointID: *action.PointID})
	if errors.Is(err, pgx.ErrNoRows) {
		// A concurrent release or failure may be about to give the permit this test.
		return true, nil
	}
	if err != nil {
		return false, fmt.Errorf("load limits of test point %s: %w", action.PointID, err)
	}
	return !isolation.Limits(row).IsPass(decimal.NewFromFloat(*action.MeasuredValue)), nil
}

// isTestedPointLocked reports whether any of permitIDs has locked the energy point that action tests.
func isTestedPointLocked(ctx context.Context, queries *store.Queries, action api.Action, permitIDs []uuid.UUID) (bool, error) {
	if len(permitIDs) == 0 {
		return false, nil
	}
	return queries.IsTestedPointLocked(ctx, store.IsTestedPointLockedParams{TestPointID: *action.PointID, PermitIds: permitIDs})
}

// propagateFailure applies a failure of this permit to the permits that lockForPossibleFailure locked.
func (p *lockedPermit) propagateFailure(ctx context.Context, failure isolation.Failure, otherPermitIDs []uuid.UUID) error {
	// The other permit may have no row for the test yet, so its description comes from this one.
	failedTest, _ := p.findStoredPoint(failure.Test.ID)
	details := requestDetails{deviceTime: p.details.deviceTime, payload: addPointToPayload(p.details.payload, failedTest)}

	for _, otherPermitID := range otherPermitIDs {
		other, err := lockPermit(ctx, p.queries, otherPermitID, p.request.Now)
		if err != nil {
			return err
		}
		other.details = details
		if err := other.saveOutcome(ctx, other.rules.ReceiveFailure(other.request, failure)); err != nil {
			return fmt.Errorf("save failure in permit %s: %w", otherPermitID, err)
		}
	}
	return nil
}

// copyUnresolvedFailedTests adds, as pending steps, the tests that are failed at the permit's energy
// points in active permits. Without them, it could start on a weaker test while those stay failed.
func (p *lockedPermit) copyUnresolvedFailedTests(ctx context.Context) error {
	tests, err := p.queries.ListUnresolvedFailedTests(ctx, p.row.ID)
	if err != nil {
		return fmt.Errorf("list failed tests at the points of permit %s: %w", p.row.ID, err)
	}
	if len(tests) == 0 {
		return nil
	}
	for _, test := range tests {
		err := p.queries.CopyFailedTest(ctx, store.CopyFailedTestParams{
			PermitID:           p.row.ID,
			Version:            p.row.Version + 1,
			SourcePermitNumber: test.SourcePermitNumber,
			PointID:            test.PointID,
		})
		if err != nil {
			return fmt.Errorf("copy test %s to permit %s: %w", test.PointID, p.row.ID, err)
		}
	}
	return p.reloadPoints(ctx)
}
