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

// loadChange requires that notifications yield exactly one change, and returns it.
func (f *fixture) loadChange(notifications ...permit.Notification) permit.Change {
	changes, err := permit.LoadChanges(f.t.Context(), f.DB.Queries, notifications)
	require.NoError(f.t, err)
	require.Len(f.t, changes, 1)
	return changes[0]
}

func TestStartIsAnnouncedAsStateChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ready := f.createReadyPermit()

	actual := f.receiveNotification(func() { requireOK(f.sendCommand(ready, "/start")) })

	assert.Equal(t, permit.Notification{PermitID: ready.ID, Version: 5, IsStateChanged: true}, actual)
}

func TestChangeHoldsChangedTestWithItsEnergyPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishTree(f.pump, f.voltage, f.CreateTestPoint(f.breaker, "T-102"))
	locked := f.createLockedPermit()
	notification := f.receiveNotification(func() { requireOK(f.worker.RecordTest(locked, f.voltage.ID, passingValue)) })

	actual := f.loadChange(notification)

	assert.Equal(t, []string{"Q-101", "T-101"}, listPointCodes(actual.Points))
}

func TestChangeIncludesFormerAssignee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := apitest.BuildPermitPath(f.createIsolatingPermit(), "/assignees")
	notification := f.receiveNotification(func() { requireOK(f.issuer.Put(path, apitest.Object{"assignedUserIds": []uuid.UUID{}})) })

	actual := f.loadChange(notification)

	assert.ElementsMatch(t, []uuid.UUID{f.issuer.User.ID, f.worker.User.ID}, actual.UserIDs)
}

func TestMergedChangeHoldsPointsOfEarliestNotification(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ready := f.createReadyPermit()
	requireOK(f.sendCommand(ready, "/start"))

	actual := f.loadChange(permit.Notification{PermitID: ready.ID, Version: 4}, permit.Notification{PermitID: ready.ID, Version: 5})

	assert.Equal(t, []string{"Q-101", "T-101"}, listPointCodes(actual.Points))
}

func TestMergedChangeKeepsEarlierStateChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permitID := f.createIsolatingPermit().ID

	actual := f.loadChange(permit.Notification{PermitID: permitID, IsStateChanged: true}, permit.Notification{PermitID: permitID})

	assert.True(t, actual.IsStateChanged)
}

func TestMergedChangeKeepsEarlierFormerUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permitID, formerUserID := f.createIsolatingPermit().ID, uuid.New()

	actual := f.loadChange(
		permit.Notification{PermitID: permitID, FormerUserIDs: []uuid.UUID{formerUserID}},
		permit.Notification{PermitID: permitID},
	)

	assert.Contains(t, actual.UserIDs, formerUserID)
}

func TestChangesOfDifferentPermitsHoldTheirOwnPoints(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	locked, ready := f.createLockedPermit(), f.createReadyPermit()

	changes, err := permit.LoadChanges(t.Context(), f.DB.Queries, []permit.Notification{
		{PermitID: ready.ID, Version: 4},
		{PermitID: locked.ID, Version: 3},
	})

	require.NoError(t, err)
	actual := map[uuid.UUID][]string{}
	for _, change := range changes {
		actual[change.Permit.ID] = listPointCodes(change.Points)
	}
	assert.Equal(t, map[uuid.UUID][]string{locked.ID: {"Q-101"}, ready.ID: {"Q-101", "T-101"}}, actual)
}

func TestLargestNotificationFitsPayloadLimit(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	maxAssigneeCount := *spec.Components.Schemas["AssignedUserIds"].Value.MaxItems

	payload, err := json.Marshal(permit.Notification{Version: math.MaxInt32, FormerUserIDs: make([]uuid.UUID, maxAssigneeCount)})

	require.NoError(t, err)
	assert.Less(t, len(payload), 8000)
}
