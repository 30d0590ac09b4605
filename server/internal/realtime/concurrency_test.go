package realtime_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"hasp/server/api"
)

func TestConcurrentActionsArePublishedWhileSocketsOpenAndClose(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.lockPoint(f.breaker)
	waitForNotifications(t, f.Server)
	observer := f.subscribeObserver("permit:join")

	var testers sync.WaitGroup
	for range 4 {
		testers.Go(func() {
			for range 5 {
				assert.Equal(t, http.StatusOK, f.worker.RecordTest(f.permit, f.voltage.ID, 12).Status)
			}
		})
	}
	for range 5 {
		session := f.SignIn(f.worker.User)
		openSocket(t, f.Server, session.AccessToken).requirePacket(connectPacket)
		signOut(f.Server, session)
	}
	testers.Wait()

	// Changes can be merged into one event, so only the last event's version is certain.
	lastEvent := lo.LastOrEmpty(observer.readEvents())
	assert.Equal(t, "permit:state", lastEvent.name)
	assert.Equal(t, 23, decodeJSON[api.Permit](t, lastEvent.payload).Version)
}
