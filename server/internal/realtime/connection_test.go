package realtime_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func terminateListener(t *testing.T, server *apitest.Server) {
	t.Helper()
	server.ExecuteSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'hasp listener'`)
}

func TestConnectionNeedsValidToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, accessToken := range []any{nil, "invalid", 7} {
		actual := openSocket(t, server, accessToken).requirePacket(connectErrorPacket)

		require.JSONEq(t, `{"message": "unauthenticated", "data": null}`, actual)
	}
}

// React Native sends this Origin on Android.
func TestConnectionAcceptsServersOwnOrigin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	waitForNotifications(t, server)

	_, status := dialWebSocket(t, server, http.Header{"Origin": {server.URL}})

	require.Equal(t, http.StatusSwitchingProtocols, status)
}

func TestSocketClosesWhenTokenExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	accessToken := server.Admin.GetAccessToken()
	server.Clock.Advance(time.Hour - time.Millisecond)

	openSocket(t, server, accessToken).requireClosed()
}

func TestSocketClosesWhenUserIsDisabled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)
	socket := connectSocket(t, server, worker.GetAccessToken())

	server.UpdateUser(worker, apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	socket.requireClosed()
}

func TestSocketClosesWhenUserGetsAnotherProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	observer := server.CreateUser(apitest.ObserverProfile)
	socket := connectSocket(t, server, observer.GetAccessToken())

	server.UpdateUser(observer, apitest.Object{"profileId": server.CreateProfile().ID}).RequireStatus(http.StatusOK)

	socket.requireClosed()
}

func TestSocketClosesWhenProfileLosesPermission(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	observer := server.CreateUser(apitest.ObserverProfile)
	socket := connectSocket(t, server, observer.GetAccessToken())

	server.Admin.Put("/profiles/"+observer.User.ProfileID.String(), apitest.Object{"name": "Visitor", "permissions": []string{}}).RequireStatus(http.StatusOK)

	socket.requireClosed()
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.SignIn(server.Admin.User)
	socket := connectSocket(t, server, session.AccessToken)
	otherSocket := connectSocket(t, server, server.Admin.GetAccessToken())

	signOut(server, session)

	socket.requireClosed()
	require.True(t, otherSocket.emitEvent("permit-list:join", apitest.Object{}).IsJoined)
}

func TestListenerOutageClosesSockets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := connectSocket(t, server, server.Admin.GetAccessToken())

	terminateListener(t, server)

	socket.requireClosed()
}

func TestListenerOutageRefusesNewSockets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := connectSocket(t, server, server.Admin.GetAccessToken())
	databaseName := pgx.Identifier{server.Pool.Config().ConnConfig.Database}.Sanitize()
	server.ExecuteSQL("ALTER DATABASE " + databaseName + " CONNECTION LIMIT 0")
	terminateListener(t, server)
	socket.requireClosed()

	_, status := dialWebSocket(t, server, nil)

	require.Equal(t, http.StatusServiceUnavailable, status)
}

func TestEventsResumeAfterListenerOutage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.connectUser(f.worker)
	terminateListener(t, f.Server)
	socket.requireClosed()
	socket = f.connectUser(f.worker)

	f.lockPoint(f.breaker)

	require.Equal(t, []string{"point:state", "permit:state"}, socket.readEventNames())
}

func TestChangeThatCannotBeLoadedMakesClientsReconnect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := connectSocket(t, server, server.Admin.GetAccessToken())

	server.ExecuteSQL("NOTIFY permit_changed, '{}'")

	socket.requireClosed()
	connectSocket(t, server, server.Admin.GetAccessToken())
}

func TestSocketClosesWhenPasswordIsReset(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)
	socket := connectSocket(t, server, worker.GetAccessToken())

	server.SetPassword(worker.User.Email, server.CreateAccessCode(worker.User)).RequireStatus(http.StatusOK)

	socket.requireClosed()
}

func TestConnectionRefusesAPIKey(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	key := server.CreateAPIKey(server.Admin, api.APIKeyScopePermitsRead)

	actual := openSocket(t, server, key.Key).requirePacket(connectErrorPacket)

	require.Contains(t, actual, "unauthenticated")
}
