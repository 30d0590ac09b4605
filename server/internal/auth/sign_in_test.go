package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func postCredentials(server *apitest.Server, email, password string) *apitest.Response {
	return server.Anonymous.Post("/auth/login", apitest.Object{"email": email, "password": password})
}

func failSignIn(server *apitest.Server, email string, attemptCount int) {
	for range attemptCount {
		postCredentials(server, email, "incorrect").RequireError(http.StatusUnauthorized, "bad_credentials")
	}
}

func TestSignInReturnsUserAndPermissions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateQualifiedWorker()

	actual := apitest.Decode[api.Session](postCredentials(server, worker.User.Email, apitest.Password))

	require.Equal(t, worker.User, actual.User)
	require.Equal(t, []api.Permission{"lock", "test", "view"}, actual.Permissions)
}

func TestSignInIgnoresEmailCaseAndSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	postCredentials(server, " Administrator@Example.COM ", apitest.Password).RequireStatus(http.StatusOK)
}

func TestSignInDoesNotRevealWhetherAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := postCredentials(server, server.Admin.User.Email, "incorrect").RequireError(http.StatusUnauthorized, "bad_credentials")

	actual := postCredentials(server, "nobody@example.com", "incorrect").RequireError(http.StatusUnauthorized, "bad_credentials")

	require.Equal(t, expected, actual)
}

func TestSignInRefusesDisabledAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)
	server.UpdateUser(worker, apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	postCredentials(server, worker.User.Email, apitest.Password).RequireError(http.StatusForbidden, "disabled")
}

func TestSignInHidesDisabledStatusFromIncorrectPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)
	server.UpdateUser(worker, apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	postCredentials(server, worker.User.Email, "incorrect").RequireError(http.StatusUnauthorized, "bad_credentials")
}

func TestSignInRefusesUserWithoutPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Admin.Post("/users", apitest.Object{
		"name": "Ana Silva", "email": "ana@example.com", "profileId": server.Admin.User.ProfileID,
	}).RequireStatus(http.StatusCreated)

	postCredentials(server, "ana@example.com", "").RequireError(http.StatusUnauthorized, "bad_credentials")
}

func TestSignInRefusesPasswordThatMatchesOnlyInFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	password := strings.Repeat("a", 72)
	server.Admin.Post("/users", apitest.Object{
		"name": "Ana Silva", "email": "ana@example.com", "profileId": server.Admin.User.ProfileID, "password": password,
	}).RequireStatus(http.StatusCreated)

	postCredentials(server, "ana@example.com", password+"b").RequireError(http.StatusUnauthorized, "bad_credentials")
}

func TestSignInIsThrottledAfterTenFailures(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failSignIn(server, "ADMINISTRATOR@example.com", 10)

	postCredentials(server, "administrator@example.com", apitest.Password).RequireError(http.StatusTooManyRequests, "too_many_requests")
}

func TestThrottleEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failSignIn(server, server.Admin.User.Email, 10)

	server.Clock.Advance(15 * time.Minute)

	postCredentials(server, server.Admin.User.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestThrottleDoesNotAffectOtherUsersAtSameIP(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)
	failSignIn(server, server.Admin.User.Email, 10)

	postCredentials(server, worker.User.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestSignInResetsFailureCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failSignIn(server, server.Admin.User.Email, 9)
	server.SignIn(server.Admin.User)
	failSignIn(server, server.Admin.User.Email, 9)

	postCredentials(server, server.Admin.User.Email, apitest.Password).RequireStatus(http.StatusOK)
}
