package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

const day = 24 * time.Hour

func postRefresh(server *apitest.Server, session api.Session) *apitest.Response {
	return server.Anonymous.Post("/auth/refresh", apitest.Object{"refreshToken": session.RefreshToken})
}

func refreshSession(server *apitest.Server, session api.Session) api.Session {
	return apitest.Decode[api.Session](postRefresh(server, session))
}

func postSignOut(server *apitest.Server, session api.Session) *apitest.Response {
	return server.Anonymous.Post("/auth/logout", apitest.Object{"refreshToken": session.RefreshToken})
}

func getAccount(server *apitest.Server, accessToken string) *apitest.Response {
	return server.NewTokenClient(accessToken).Get("/account")
}

func TestAccessTokenExpiresAfterOneHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.SignIn(server.Admin.User)

	server.Clock.Advance(time.Hour)

	getAccount(server, session.AccessToken).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAccessTokenNeedsServerSignature(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		method jwt.SigningMethod
		key    any
	}{
		"other key":    {jwt.SigningMethodHS256, []byte("the secret of another Hasp server")},
		"no signature": {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			claims := jwt.MapClaims{}
			_, _, err := jwt.NewParser().ParseUnverified(server.Admin.GetAccessToken(), claims)
			require.NoError(t, err)
			accessToken, err := jwt.NewWithClaims(testCase.method, claims).SignedString(testCase.key)
			require.NoError(t, err)

			getAccount(server, accessToken).RequireError(http.StatusUnauthorized, "unauthenticated")
		})
	}
}

func TestRefreshReturnsValidAccessToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.SignIn(server.Admin.User)
	server.Clock.Advance(day)

	refreshed := refreshSession(server, session)

	getAccount(server, refreshed.AccessToken).RequireStatus(http.StatusOK)
}

func TestRefreshCanBeRepeatedHoursAfterLostResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.SignIn(server.Admin.User)
	refreshSession(server, session)
	server.Clock.Advance(12 * time.Hour)

	postRefresh(server, session).RequireStatus(http.StatusOK)
}

func TestDelayedDuplicateRefreshKeepsStoredTokenValid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.SignIn(server.Admin.User)
	stored := refreshSession(server, session)

	refreshSession(server, session)

	postRefresh(server, stored).RequireStatus(http.StatusOK)
}

func TestRefreshTokenIsInvalidOnceSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.SignIn(server.Admin.User)

	refreshSession(server, refreshSession(server, first))

	postRefresh(server, first).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestLostRefreshTokenIsInvalidOnceReplacementIsUsed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.SignIn(server.Admin.User)
	lost := refreshSession(server, first)

	refreshSession(server, refreshSession(server, first))

	postRefresh(server, lost).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshTokenIsStoredAsHash(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	session := server.SignIn(server.Admin.User)

	var rowCount int
	query := "SELECT count(*) FROM refresh_tokens WHERE token_hash = sha256($1)"
	require.NoError(t, server.Pool.QueryRow(t.Context(), query, []byte(session.RefreshToken)).Scan(&rowCount))
	require.Equal(t, 1, rowCount)
}

func TestSessionExpiresAfterThirtyIdleDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.SignIn(server.Admin.User)

	server.Clock.Advance(30 * day)

	postRefresh(server, session).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshExtendsSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.SignIn(server.Admin.User)
	server.Clock.Advance(29 * day)
	refreshed := refreshSession(server, session)

	server.Clock.Advance(29 * day)

	postRefresh(server, refreshed).RequireStatus(http.StatusOK)
}

func TestSignOutInvalidatesBothTokens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.SignIn(server.Admin.User)

	postSignOut(server, session).RequireStatus(http.StatusNoContent)

	getAccount(server, session.AccessToken).RequireError(http.StatusUnauthorized, "unauthenticated")
	postRefresh(server, session).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	postSignOut(server, server.SignIn(server.Admin.User)).RequireStatus(http.StatusNoContent)

	server.Admin.Get("/account").RequireStatus(http.StatusOK)
}

func TestSignOutAcceptsUnknownToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	postSignOut(server, api.Session{RefreshToken: "unknown"}).RequireStatus(http.StatusNoContent)
}

func TestDisablingAppliesToNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)

	server.UpdateUser(worker, apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	worker.Get("/account").RequireError(http.StatusForbidden, "disabled")
}

func TestEnablingDoesNotRestoreSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)
	session := server.SignIn(worker.User)
	server.UpdateUser(worker, apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	server.UpdateUser(worker, apitest.Object{"active": true}).RequireStatus(http.StatusOK)

	getAccount(server, session.AccessToken).RequireError(http.StatusUnauthorized, "unauthenticated")
	postRefresh(server, session).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestProfileChangeAppliesToNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deputy := server.CreateUser(apitest.AdministratorProfile)

	server.UpdateUser(deputy, apitest.Object{"profileId": server.GetProfile(apitest.ObserverProfile).ID}).RequireStatus(http.StatusOK)

	deputy.Get("/users").RequireError(http.StatusForbidden, "permission_denied")
}

func TestRefreshReportsDisabledAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)
	session := server.SignIn(worker.User)

	server.UpdateUser(worker, apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	postRefresh(server, session).RequireError(http.StatusForbidden, "disabled")
}
