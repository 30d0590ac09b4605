package devicesync_test

import (
	"fmt"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
)

// waitUntilBlockedOrDone returns once a session waits for an advisory lock, or done is closed.
func (f *fixture) waitUntilBlockedOrDone(done <-chan struct{}) {
	const query = "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory')"
	for isBlocked := false; !isBlocked; {
		select {
		case <-done:
			return
		default:
			require.NoError(f.t, f.Pool.QueryRow(f.t.Context(), query).Scan(&isBlocked))
		}
	}
}

func TestSyncLosesNoRowOfConcurrentWriters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var expected []string
	var writers sync.WaitGroup
	for writerIndex := range 6 {
		var codes []string
		for rowIndex := range 20 {
			codes = append(codes, fmt.Sprintf("E-%d-%d", writerIndex, rowIndex))
		}
		expected = append(expected, codes...)
		writers.Go(func() {
			for _, code := range codes {
				f.CreateEquipment(f.site, code)
			}
		})
	}
	var isFinished atomic.Bool
	go func() {
		writers.Wait()
		isFinished.Store(true)
	}()

	var pages []api.Changes
	for !isFinished.Load() {
		pages = append(pages, f.phone.fetchPage())
	}
	pages = append(pages, f.phone.fetchPage())

	assert.ElementsMatch(t, append(expected, "P-101"), listEquipmentCodes(pages...))
}

// Without the triggers' lock, the later write would commit first and move the cursor past the
// revision of the uncommitted one.
func TestSyncDoesNotSkipSlowTransaction(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.phone.fetchPage()
	slowTransaction, err := f.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = slowTransaction.Rollback(t.Context()) }()
	_, err = slowTransaction.Exec(t.Context(), "UPDATE equipment SET code = 'SLOW'")
	require.NoError(t, err)
	done := make(chan struct{})
	go func() {
		defer close(done)
		f.CreateEquipment(f.site, "FAST")
	}()
	f.waitUntilBlockedOrDone(done)

	beforeCommit := f.phone.fetchPage()
	require.NoError(t, slowTransaction.Commit(t.Context()))
	<-done
	afterCommit := f.phone.fetchPage()

	assert.ElementsMatch(t, []string{"SLOW", "FAST"}, listEquipmentCodes(beforeCommit, afterCommit))
}
