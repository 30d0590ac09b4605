package realtime_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestPointStateDescribesLock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.connectUser(f.worker)

	permit := f.lockPoint(f.breaker)

	points := apitest.Decode[api.PermitPointList](f.worker.Get(apitest.BuildPermitPath(f.permit, "/points"))).Items
	require.Equal(t, api.PointStateEvent{
		PermitID:      permit.ID,
		PointID:       f.breaker.ID,
		EnergyPointID: f.breaker.ID,
		State:         "locked",
		MarkerState:   "locked",
		ActorID:       &f.worker.User.ID,
		At:            &apitest.StartTime,
		Version:       permit.Version,
		Points:        points[:1],
	}, decodeJSON[api.PointStateEvent](t, socket.readEvents()[0].payload))
}

func TestPointStateDescribesFailedTest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.connectUser(f.worker)
	f.lockPoint(f.breaker)
	socket.readEvents()

	f.worker.RecordTest(f.permit, f.voltage.ID, 12.0).RequireStatus(http.StatusOK)

	actual := decodeJSON[api.PointStateEvent](t, socket.readEvents()[0].payload)
	require.Equal(t, f.voltage.ID, actual.PointID)
	require.Equal(t, f.breaker.ID, actual.EnergyPointID)
	require.Equal(t, api.PointStateFailed, actual.State)
	require.Equal(t, api.MarkerStateFailed, actual.MarkerState)
}

func TestPointStateDescribesRemovalRatherThanResetTest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.connectUser(f.worker)
	f.lockPoint(f.breaker)
	f.worker.RecordTest(f.permit, f.voltage.ID, 0.3).RequireStatus(http.StatusOK)
	socket.readEvents()
	f.Clock.Advance(time.Minute)

	f.worker.RemoveLock(f.permit, f.breaker.ID).RequireStatus(http.StatusOK)

	actual := decodeJSON[api.PointStateEvent](t, socket.readEvents()[0].payload)
	require.Equal(t, f.breaker.ID, actual.PointID)
	require.Equal(t, api.MarkerStateUnlocked, actual.MarkerState)
	require.Len(t, actual.Points, 2)
}

func TestPermitStateCarriesWholePermit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.connectUser(f.worker)

	expected := f.lockPoint(f.breaker)

	require.Equal(t, expected, decodeJSON[api.Permit](t, socket.readEvents()[1].payload))
}
