package permit_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
	"hasp/server/internal/store"
)

// raceRequests forces an interleaving. It holds the row lock of permit until the transactions of
// both requests have begun and are blocked, sendFirst's before sendSecond's.
func (f *fixture) raceRequests(permit api.Permit, sendFirst, sendSecond func() *apitest.Response) (first, second *apitest.Response) {
	var requests sync.WaitGroup
	require.NoError(f.t, f.DB.RunTransaction(f.t.Context(), func(queries *store.Queries) error {
		if _, err := queries.LockPermit(f.t.Context(), permit.ID); err != nil {
			return err
		}
		requests.Go(func() { first = sendFirst() })
		f.waitUntilBlocked(1)
		requests.Go(func() { second = sendSecond() })
		f.waitUntilBlocked(2)
		return nil
	}))
	requests.Wait()
	return first, second
}

func (f *fixture) waitUntilBlocked(expectedTransactionCount int) {
	const query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event IN ('advisory', 'transactionid', 'tuple')"
	require.EventuallyWithT(f.t, func(t *assert.CollectT) {
		var actual int
		require.NoError(t, f.Pool.QueryRow(f.t.Context(), query).Scan(&actual))
		assert.Equal(t, expectedTransactionCount, actual)
	}, apitest.EventTimeout, 5*time.Millisecond)
}

func TestStartAheadOfLastLockRemovalKeepsLockOn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createReadyPermit()

	start, removal := f.raceRequests(permit,
		func() *apitest.Response { return f.sendCommand(permit, "/start") },
		func() *apitest.Response { return f.worker.RemoveLock(permit, f.breaker.ID) },
	)

	requireOK(start)
	removal.RequireError(http.StatusConflict, "last_lock_required")
}

func TestLastLockRemovalAheadOfStartPreventsStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createReadyPermit()

	removal, start := f.raceRequests(permit,
		func() *apitest.Response { return f.worker.RemoveLock(permit, f.breaker.ID) },
		func() *apitest.Response { return f.sendCommand(permit, "/start") },
	)

	requireOK(removal)
	start.RequireError(http.StatusConflict, "invalid_state")
}

func TestConcurrentRemovalsDuringWorkLeaveOneLock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	colleague := f.CreateQualifiedWorker()
	permit := f.createStartedPermit(colleague)
	requireOK(colleague.ApplyLock(permit, f.breaker.ID))

	first, second := f.raceRequests(permit,
		func() *apitest.Response { return f.worker.RemoveLock(permit, f.breaker.ID) },
		func() *apitest.Response { return colleague.RemoveLock(permit, f.breaker.ID) },
	)

	requireOK(first)
	second.RequireError(http.StatusConflict, "last_lock_required")
}

func TestFailureInOtherPermitAheadOfStartPreventsStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ready, tested := f.createReadyPermit(), f.createLockedPermit()

	failure, start := f.raceRequests(ready,
		func() *apitest.Response { return f.worker.RecordTest(tested, f.voltage.ID, failingValue) },
		func() *apitest.Response { return f.sendCommand(ready, "/start") },
	)

	requireOK(failure)
	start.RequireError(http.StatusConflict, "invalid_state")
}

func TestFailureReachesPermitWhoseReleaseIsUncommitted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	tested, draft := f.createLockedPermit(), f.issuer.CreateDraftPermit(f.pump, f.worker)

	release, failure := f.raceRequests(draft,
		func() *apitest.Response { return f.sendCommand(draft, "/release") },
		func() *apitest.Response { return f.worker.RecordTest(tested, f.voltage.ID, failingValue) },
	)

	requireOK(release)
	requireOK(failure)
	assert.Equal(t, api.MarkerCounts{Failed: 1}, f.getPermit(draft).MarkerCounts)
}

// The draft's own row is free, so raceRequests fails unless the failure blocks the release.
func TestReleaseWaitsForUncommittedFailure(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	tested, draft := f.createLockedPermit(), f.issuer.CreateDraftPermit(f.pump, f.worker)

	failure, release := f.raceRequests(tested,
		func() *apitest.Response { return f.worker.RecordTest(tested, f.voltage.ID, failingValue) },
		func() *apitest.Response { return f.sendCommand(draft, "/release") },
	)

	requireOK(failure)
	requireOK(release)
}

func TestConcurrentReadingsAtSharedPointDoNotDeadlock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permits := []api.Permit{f.createStartedPermit(), f.createReadyPermit(), f.createLockedPermit()}

	var testers sync.WaitGroup
	for _, permit := range permits {
		testers.Go(func() {
			for range 10 {
				assert.Equal(t, http.StatusOK, f.worker.RecordTest(permit, f.voltage.ID, failingValue).Status)
				assert.Equal(t, http.StatusOK, f.worker.RecordTest(permit, f.voltage.ID, passingValue).Status)
			}
		})
	}
	testers.Wait()
}
