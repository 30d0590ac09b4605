package realtime_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestEachRoomReceivesItsEventsForLock(t *testing.T) {
	t.Parallel()
	for joinEvent, expected := range map[string][]string{
		"permit:join":      {"point:state", "permit:state"},
		"plan:join":        {"point:state"},
		"permit-list:join": {"permit:state"},
	} {
		t.Run(joinEvent, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			socket := f.subscribeObserver(joinEvent)

			f.lockPoint(f.breaker)

			require.Equal(t, expected, socket.readEventNames())
		})
	}
}

func TestIssuerReceivesEventsWithoutJoining(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.connectUser(f.Admin)

	f.lockPoint(f.breaker)

	require.Equal(t, []string{"point:state", "permit:state"}, socket.readEventNames())
}

func TestUninvolvedUserReceivesNothingWithoutJoining(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.connectObserver()

	f.lockPoint(f.breaker)

	require.Empty(t, socket.readEventNames())
}

func TestFormerAssigneeReceivesReassignment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.connectUser(f.worker)

	f.Admin.Put(apitest.BuildPermitPath(f.permit, "/assignees"), apitest.Object{"assignedUserIds": []uuid.UUID{f.Admin.User.ID}}).RequireStatus(http.StatusOK)

	require.Equal(t, []string{"permit:state"}, socket.readEventNames())
}

func TestPlanRoomIgnoresPointThatIsNotOnPlan(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.subscribeObserver("plan:join")

	f.lockPoint(f.valve)

	require.Empty(t, socket.readEventNames())
}

func TestPlanRoomReceivesPermitWhenStateChanges(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.subscribeObserver("plan:join")

	f.Admin.Post(apitest.BuildPermitPath(f.permit, "/cancel"), nil).RequireStatus(http.StatusOK)

	require.Equal(t, []string{"permit:state"}, socket.readEventNames())
}

func TestSocketInSeveralRoomsReceivesEachEventOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.connectUser(f.worker)
	for _, joinEvent := range []string{"permit:join", "plan:join", "permit-list:join"} {
		require.True(t, socket.emitEvent(joinEvent, f.buildRoomPayload()).IsJoined)
	}

	f.lockPoint(f.breaker)

	require.Equal(t, []string{"point:state", "permit:state"}, socket.readEventNames())
}

func TestLeaveEndsSubscription(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.connectObserver()
	for _, room := range []string{"permit", "plan", "permit-list"} {
		require.True(t, socket.emitEvent(room+":join", f.buildRoomPayload()).IsJoined)
		socket.emitEvent(room+":leave", f.buildRoomPayload())
	}

	f.lockPoint(f.breaker)

	require.Empty(t, socket.readEventNames())
}

func TestUninvolvedUserWithoutViewCannotJoin(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.connectUser(f.CreateUser(f.CreateProfile(api.PermissionLock).Name))

	for joinEvent, expectedCode := range map[string]api.ErrorCode{
		"permit:join":      "not_found",
		"plan:join":        "permission_denied",
		"permit-list:join": "permission_denied",
	} {
		require.Equal(t, api.JoinResult{Code: &expectedCode}, socket.emitEvent(joinEvent, f.buildRoomPayload()), joinEvent)
	}

	f.lockPoint(f.breaker)
	require.Empty(t, socket.readEventNames())
}

func TestIssuerAndAdministratorJoinEveryRoomWithoutView(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, permission := range []api.Permission{api.PermissionIssuePermit, api.PermissionManageUsers} {
		socket := f.connectUser(f.CreateUser(f.CreateProfile(permission).Name))
		for _, joinEvent := range []string{"permit:join", "plan:join", "permit-list:join"} {
			require.True(t, socket.emitEvent(joinEvent, f.buildRoomPayload()).IsJoined, "%s with %s", joinEvent, permission)
		}
	}
}

func TestJoinRefusesUnknownOrMalformedID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := connectSocket(t, server, server.Admin.GetAccessToken())
	expected := api.JoinResult{Code: new(api.ErrorCodeNotFound)}

	for _, payload := range []any{nil, "text", apitest.Object{"permitId": 7, "planId": "7"}, apitest.Object{"permitId": uuid.New(), "planId": uuid.New()}} {
		require.Equal(t, expected, socket.emitEvent("permit:join", payload), payload)
		require.Equal(t, expected, socket.emitEvent("plan:join", payload), payload)
	}
}
