package permit_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

// breakerHistory is the state of the fixture's breaker in one permit, derived from events alone.
type breakerHistory struct {
	lockCount     int
	failureCount  int
	isPassed      bool
	isStarted     bool
	isWorkStopped bool
}

// replayHistory fails the test if the events of permit break the start rule or the last-lock rule.
func (f *fixture) replayHistory(permit api.Permit) breakerHistory {
	var history breakerHistory
	eventTypes := f.listEventTypes(permit)
	for _, eventType := range eventTypes {
		switch eventType {
		case "lock_applied":
			history.lockCount++
		case "lock_removed":
			require.False(f.t, history.isStarted, "the last lock was removed during work: %v", eventTypes)
			history.lockCount--
			history.isPassed = false
		case "test_passed":
			history.isPassed = true
		case "test_failed":
			history.failureCount++
			history.isPassed = false
			history.isWorkStopped = history.isStarted
		case "started":
			require.True(f.t, history.lockCount > 0 && history.isPassed, "work started without isolation: %v", eventTypes)
			history.isStarted = true
		}
	}
	return history
}

func TestConcurrentFailuresRemovalsAndStartsKeepInvariants(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// PostgreSQL ends a deadlock by failing one of the transactions, which gives a 500.
	assertHandled := func(response *apitest.Response) {
		assert.Less(t, response.Status, http.StatusInternalServerError)
	}

	for range 5 {
		permits := []api.Permit{f.createReadyPermit(), f.createReadyPermit(), f.createReadyPermit()}
		var requests sync.WaitGroup
		for _, permit := range permits {
			requests.Go(func() {
				for range 4 {
					assertHandled(f.sendCommand(permit, "/start"))
				}
			})
			requests.Go(func() {
				assertHandled(f.worker.RemoveLock(permit, f.breaker.ID))
				assertHandled(f.worker.ApplyLock(permit, f.breaker.ID))
				assertHandled(f.worker.RecordTest(permit, f.voltage.ID, passingValue))
				assertHandled(f.sendCommand(permit, "/start"))
			})
			requests.Go(func() {
				// A queued failure counts whatever the state of its permit and point.
				assertHandled(f.worker.RecordTest(permit, f.voltage.ID, failingValue, buildOfflineFields(permit)))
			})
		}
		requests.Wait()

		for _, permit := range permits {
			history, actual := f.replayHistory(permit), f.getPermit(permit)
			require.Equal(t, 3, history.failureCount)
			require.Len(t, f.listBreakerLocks(permit), history.lockCount)
			require.Equal(t, history.isPassed, actual.MarkerCounts.Tested == 1)
			require.Equal(t, history.isStarted, actual.State == api.PermitStateInProgress)
			require.Equal(t, history.isWorkStopped, actual.StopWorkReason != nil)
		}
	}
}
