package auth_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

const wrongCode = "0000-0000"

func postCodeRequest(server *apitest.Server, email string) *apitest.Response {
	return server.Anonymous.Post("/auth/forgot-password", apitest.Object{"email": email})
}

func readMailedCode(server *apitest.Server) string {
	return server.FindAccessCode(server.DeliverOnlyMessage().Body)
}

func requestResetCode(server *apitest.Server, email string) string {
	postCodeRequest(server, email).RequireStatus(http.StatusNoContent)
	return readMailedCode(server)
}

func requireInvalidCode(response *apitest.Response) {
	response.RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestInvitationCodeStartsSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	invited := server.InviteUser()

	session := apitest.Decode[api.Session](server.SetPassword(invited.Email, readMailedCode(server)))

	actual := apitest.Decode[api.Account](getAccount(server, session.AccessToken)).User
	require.Equal(t, "Ana Silva", actual.Name)
	require.True(t, actual.HasPassword)
}

func TestResetReplacesPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.Admin.User.Email

	server.SetPassword(email, requestResetCode(server, email)).RequireStatus(http.StatusOK)

	postCredentials(server, email, apitest.Password).RequireError(http.StatusUnauthorized, "bad_credentials")
	postCredentials(server, email, apitest.NewPassword).RequireStatus(http.StatusOK)
}

func TestResetEndsOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.SignIn(server.Admin.User)

	server.SetPassword(session.User.Email, requestResetCode(server, session.User.Email)).RequireStatus(http.StatusOK)

	getAccount(server, session.AccessToken).RequireError(http.StatusUnauthorized, "unauthenticated")
	postRefresh(server, session).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestResetLiftsSignInThrottle(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.Admin.User.Email
	failSignIn(server, email, 10)

	server.SetPassword(email, requestResetCode(server, email)).RequireStatus(http.StatusOK)

	postCredentials(server, email, apitest.NewPassword).RequireStatus(http.StatusOK)
}

func TestCodeAndAddressIgnoreCaseAndSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestResetCode(server, " Administrator@Example.com")

	response := server.SetPassword("ADMINISTRATOR@example.com ", strings.ToLower(strings.ReplaceAll(code, "-", " ")))

	response.RequireStatus(http.StatusOK)
}

func TestCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.CreateAccessCode(server.InviteUser())

	statuses := make([]int, 3)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = server.SetPassword("ana@example.com", code).Status })
	}
	group.Wait()

	require.ElementsMatch(t, []int{200, 422, 422}, statuses)
}

func TestCodeLifetimes(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		issueCode func(*apitest.Server, api.User) string
		lifetime  time.Duration
	}{
		"invitation": {func(server *apitest.Server, _ api.User) string { return readMailedCode(server) }, 7 * 24 * time.Hour},
		"unmailed":   {(*apitest.Server).CreateAccessCode, 24 * time.Hour},
		"reset": {func(server *apitest.Server, user api.User) string {
			server.DeliverMail()
			return requestResetCode(server, user.Email)
		}, time.Hour},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			code := testCase.issueCode(server, server.InviteUser())

			server.Clock.Advance(testCase.lifetime)
			requireInvalidCode(server.SetPassword("ana@example.com", code))

			server.Clock.Advance(-time.Second)
			server.SetPassword("ana@example.com", code).RequireStatus(http.StatusOK)
		})
	}
}

func TestDelayedMailHasValidCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	postCodeRequest(server, server.Admin.User.Email).RequireStatus(http.StatusNoContent)

	server.Clock.Advance(3 * time.Hour)

	server.SetPassword(server.Admin.User.Email, readMailedCode(server)).RequireStatus(http.StatusOK)
}

func TestCodeDoesNotWorkForAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requireInvalidCode(server.SetPassword(server.Admin.User.Email, server.CreateAccessCode(server.InviteUser())))
}

func TestCodeIsInvalidatedBy(t *testing.T) {
	t.Parallel()
	cases := map[string]func(*apitest.Server, *apitest.Client){
		"a newer unmailed code": func(server *apitest.Server, worker *apitest.Client) { server.CreateAccessCode(worker.User) },
		"the use of another code": func(server *apitest.Server, worker *apitest.Client) {
			server.SetPassword(worker.User.Email, requestResetCode(server, worker.User.Email)).RequireStatus(http.StatusOK)
		},
		"a password change": func(_ *apitest.Server, worker *apitest.Client) {
			postPasswordChange(worker, apitest.Password).RequireStatus(http.StatusNoContent)
		},
		"disabling and enabling": func(server *apitest.Server, worker *apitest.Client) {
			server.UpdateUser(worker, apitest.Object{"active": false}).RequireStatus(http.StatusOK)
			server.UpdateUser(worker, apitest.Object{"active": true}).RequireStatus(http.StatusOK)
		},
	}
	for name, invalidateCode := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			worker := server.CreateUser(apitest.LockerProfile)
			code := server.CreateAccessCode(worker.User)

			invalidateCode(server, worker)

			requireInvalidCode(server.SetPassword(worker.User.Email, code))
		})
	}
}

func TestCodeSentToFormerAddressIsInvalid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)
	code := requestResetCode(server, worker.User.Email)

	server.UpdateUser(worker, apitest.Object{"email": "corrected@example.com"}).RequireStatus(http.StatusOK)

	requireInvalidCode(server.SetPassword(worker.User.Email, code))
	requireInvalidCode(server.SetPassword("corrected@example.com", code))
}

func TestCodeRequestKeepsEarlierCodeValid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.CreateAccessCode(server.Admin.User)

	requestResetCode(server, server.Admin.User.Email)

	server.SetPassword(server.Admin.User.Email, code).RequireStatus(http.StatusOK)
}

func TestRefusedPasswordKeepsCodeValid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.CreateAccessCode(server.InviteUser())

	response := server.Anonymous.Post("/auth/set-password", apitest.Object{"email": "ana@example.com", "code": code, "password": strings.Repeat("é", 40)})

	require.Contains(t, response.RequireFieldErrors(), "password")
	server.SetPassword("ana@example.com", code).RequireStatus(http.StatusOK)
}

func TestDisabledUserCannotUseCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)
	code := server.CreateAccessCode(worker.User)

	server.UpdateUser(worker, apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	server.SetPassword(worker.User.Email, code).RequireError(http.StatusForbidden, "disabled")
}

func TestAdministratorCannotIssueCodeForDisabledUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)
	server.UpdateUser(worker, apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	for _, suffix := range []string{"/access-code", "/access-code/mail"} {
		server.Admin.Post("/users/"+worker.User.ID.String()+suffix, nil).RequireError(http.StatusConflict, "invalid_state")
	}
}

func TestCorrectCodeIsThrottledAfterTenWrongOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.CreateAccessCode(server.InviteUser())

	for range 10 {
		requireInvalidCode(server.SetPassword("ana@example.com", wrongCode))
	}

	server.SetPassword("ana@example.com", code).RequireError(http.StatusTooManyRequests, "too_many_requests")
}

func TestCodeRequestsDoNotRevealWhetherAddressExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, email := range []string{server.Admin.User.Email, "unknown@example.com"} {
		var statuses []int
		for range 6 {
			statuses = append(statuses, postCodeRequest(server, email).Status)
		}

		require.Equal(t, []int{204, 204, 204, 204, 204, 429}, statuses, email)
	}
}

func TestUnknownAddressGetsResponseOfWrongCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateAccessCode(server.Admin.User)

	actual := server.SetPassword("unknown@example.com", wrongCode)

	requireInvalidCode(actual)
	require.Equal(t, server.SetPassword(server.Admin.User.Email, wrongCode).Body, actual.Body)
}

func TestDatabaseHoldsNoPlaintextCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	codes := []string{server.CreateAccessCode(server.InviteUser()), readMailedCode(server)}

	actual := server.DumpDatabase()

	require.Contains(t, actual, "ana@example.com")
	for _, code := range codes {
		require.NotRegexp(t, strings.ReplaceAll(code, "-", "-?"), actual)
	}
}
