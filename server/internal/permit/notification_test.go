package permit_test

import (
	"encoding/json"
	"math"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
	"hasp/server/internal/permit"
)

// receiveNotification returns the first notification that is sent after listening has begun and
// changePermit has been called.
func (f *fixture) receiveNotification(changePermit func()) permit.Notification {
	connection, err := f.Pool.Acquire(f.t.Context())
	require.NoError(f.t, err)
	defer connection.Release()
	_, err = connection.Exec(f.t.Context(), "LISTEN "+permit.NotificationChannel)
	require.NoError(f.t, err)

	changePermit()

	message, err := connection.Conn().WaitForNotification(f.t.Context())
	require.NoError(f.t, err)
	var notification permit.Notification
	require.NoError(f.t, json.Unmarshal([]byte(message.Payload), &notification))
	return notification
}

func TestStartIsAnnouncedAsStateChange(t *testing.T) {
	f := newFixture(t)
	ready := f.createReadyPermit()

	actual := f.receiveNotification(func() { requireOK(f.sendCommand(ready, "/start")) })

	assert.Equal(t, permit.Notification{PermitID: ready.ID, Version: 5, IsStateChanged: true}, actual)
}

func TestChangeHoldsChangedTestWithItsEnergyPoint(t *testing.T) {
	f := newFixture(t)
	f.PublishTree(f.pump, f.voltage, f.CreateTestPoint(f.breaker, "T-102"))
	locked := f.createLockedPermit()
	notification := f.receiveNotification(func() { requireOK(f.worker.RecordTest(locked, f.voltage.ID, passingValue)) })

	actual, err := permit.LoadChange(t.Context(), f.DB, notification)

	require.NoError(t, err)
	assert.Equal(t, []string{"Q-101", "T-101"}, listPointCodes(actual.Points))
}

func TestChangeIncludesFormerAssignee(t *testing.T) {
	f := newFixture(t)
	path := apitest.BuildPermitPath(f.createIsolatingPermit(), "/assignees")
	notification := f.receiveNotification(func() { requireOK(f.issuer.Put(path, apitest.Object{"assignedUserIds": []uuid.UUID{}})) })

	actual, err := permit.LoadChange(t.Context(), f.DB, notification)

	require.NoError(t, err)
	assert.ElementsMatch(t, []uuid.UUID{f.issuer.User.ID, f.worker.User.ID}, actual.UserIDs)
}

func TestLargestNotificationFitsPayloadLimit(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	maxAssigneeCount := *spec.Components.Schemas["AssignedUserIds"].Value.MaxItems

	payload, err := json.Marshal(permit.Notification{Version: math.MaxInt32, FormerUserIDs: make([]uuid.UUID, maxAssigneeCount)})

	require.NoError(t, err)
	assert.Less(t, len(payload), 8000)
}
