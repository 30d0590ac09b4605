package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/internal/apitest"
	"hasp/server/internal/store"
)

func postPasswordChange(client *apitest.Client, currentPassword string) *apitest.Response {
	return client.Post("/account/password", apitest.Object{"currentPassword": currentPassword, "password": apitest.NewPassword})
}

func TestChangedPasswordReplacesOldOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)

	postPasswordChange(worker, apitest.Password).RequireStatus(http.StatusNoContent)

	postCredentials(server, worker.User.Email, apitest.NewPassword).RequireStatus(http.StatusOK)
	postCredentials(server, worker.User.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestPasswordChangeEndsOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherSession := server.SignIn(server.Admin.User)

	postPasswordChange(server.Admin, apitest.Password).RequireStatus(http.StatusNoContent)

	server.Admin.Get("/account").RequireStatus(http.StatusOK)
	getAccount(server, otherSession.AccessToken).RequireStatus(http.StatusUnauthorized)
}

func TestWrongCurrentPasswordIsFieldError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := postPasswordChange(server.Admin, "incorrect").RequireFieldErrors()

	require.Equal(t, map[string]string{"currentPassword": "This is not your current password."}, actual)
}

func TestWrongCurrentPasswordsAreThrottled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for range 10 {
		postPasswordChange(server.Admin, "incorrect").RequireStatus(http.StatusUnprocessableEntity)
	}

	postPasswordChange(server.Admin, apitest.Password).RequireError(http.StatusTooManyRequests, "too_many_requests")
}

func TestSignInThatOverlapsPasswordChangeIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	change, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	require.NoError(t, server.DB.WithTx(change).UpdatePasswordHash(t.Context(), store.UpdatePasswordHashParams{ID: server.Admin.User.ID, PasswordHash: "replaced"}))
	status := make(chan int)
	go func() { status <- postCredentials(server, server.Admin.User.Email, apitest.Password).Status }()
	assert.Eventually(t, func() bool {
		const query = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
		return server.Pool.QueryRow(t.Context(), query).Scan() == nil
	}, apitest.EventTimeout, 10*time.Millisecond)

	require.NoError(t, change.Commit(t.Context()))

	require.Equal(t, http.StatusUnauthorized, <-status)
}
