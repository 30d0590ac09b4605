package mail_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hasp/server/internal/apitest"
	"hasp/server/internal/mail"
)

func TestInvitationExplainsHowToUseCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.InviteUser()

	actual := server.DeliverOnlyMessage()

	require.Equal(t, mail.Message{
		RecipientName:    "Ana Silva",
		RecipientAddress: "ana@example.com",
		Subject:          "Your invitation to Hasp",
		Body: `Hello Ana Silva,

Administrator has invited you to Hasp, the app for lockout and work permits at your site.

Your code is ` + server.FindAccessCode(actual.Body) + `

1. Open Hasp on your phone. If it asks for the server address, enter https://hasp.example.com
2. On the sign-in screen, choose "I have a code".
3. Enter ana@example.com, the code and a password of your choice.

The code works once, and expires 7 days after this message was sent.

If the code has expired, choose "Forgot password?" on the sign-in screen to get a new one.
`,
	}, actual)
}

func TestUserCreatedWithPasswordIsNotInvited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateUser(apitest.LockerProfile)

	require.Empty(t, server.DeliverMail())
}

func TestAdministratorRepeatsInvitation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	invited := server.InviteUser()
	server.DeliverMail()

	server.Admin.Post("/users/"+invited.ID.String()+"/access-code/mail", nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, "Your invitation to Hasp", server.DeliverOnlyMessage().Subject)
}

func TestAdministratorMailsResetToUserWithPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)

	server.Admin.Post("/users/"+worker.User.ID.String()+"/access-code/mail", nil).RequireStatus(http.StatusNoContent)

	require.Contains(t, server.DeliverOnlyMessage().Body, "Administrator has sent you a code to set a new password")
}

func TestResetForUnknownAddressIsQueuedButNotSent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Anonymous.Post("/auth/forgot-password", apitest.Object{"email": "unknown@example.com"}).RequireStatus(http.StatusNoContent)

	require.Equal(t, 1, server.CountRows("outgoing_mail"))
	require.Empty(t, server.DeliverMail())
}

func TestInvitationIsSkippedOnceUserHasPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	invited := server.InviteUser()

	server.SetPassword(invited.Email, server.CreateAccessCode(invited)).RequireStatus(http.StatusOK)

	require.Empty(t, server.DeliverMail())
}

func TestMessageIsDroppedAfterFiveDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.InviteUser()

	server.Clock.Advance(5*24*time.Hour + time.Second)

	require.Empty(t, server.DeliverMail())
}
