package mail_test

import (
	"mime"
	netmail "net/mail"
	"testing"

	"github.com/stretchr/testify/require"

	"hasp/server/internal/apitest"
	"hasp/server/internal/mail"
)

var message = mail.Message{RecipientName: "Ana Silva", RecipientAddress: "ana@example.com", Subject: "Subject", Body: "Body"}

func TestUserTextStaysTextInHeadersAndBody(t *testing.T) {
	relay := apitest.StartSMTPServer(t)
	const name = "Silva, João \"Zé\" <x@example.com>"
	const subject = "Válvula\r\nCc: other@example.com"

	require.NoError(t, relay.NewMailer().SendMessage(t.Context(), mail.Message{
		RecipientName: name, RecipientAddress: "joao@example.com", Subject: subject, Body: "80 °C\r\n.\r\n<b>\r\n",
	}))

	actual := relay.ReceiveMessage()
	recipients, err := actual.Header.AddressList("To")
	require.NoError(t, err)
	require.Equal(t, []*netmail.Address{{Name: name, Address: "joao@example.com"}}, recipients)
	actualSubject, err := new(mime.WordDecoder).DecodeHeader(actual.Header.Get("Subject"))
	require.NoError(t, err)
	require.Equal(t, subject, actualSubject)
	require.Equal(t, "80 °C\r\n.\r\n<b>\r\n", actual.Body)
}

func TestPermanentlyRejectedRecipientIsUndeliverable(t *testing.T) {
	relay := apitest.StartSMTPServer(t)
	relay.RejectionCode.Store(550)

	require.ErrorIs(t, relay.NewMailer().SendMessage(t.Context(), message), mail.ErrUndeliverable)
}

func TestMalformedAddressIsUndeliverable(t *testing.T) {
	mailer := apitest.StartSMTPServer(t).NewMailer()

	require.ErrorIs(t, mailer.SendMessage(t.Context(), mail.Message{RecipientAddress: "ana@example,com"}), mail.ErrUndeliverable)
}

func TestStartTLSDoesNotFallBackToPlainText(t *testing.T) {
	relay := apitest.StartSMTPServer(t)
	relay.Config.Security = "starttls"

	err := relay.NewMailer().SendMessage(t.Context(), message)

	require.ErrorContains(t, err, "STARTTLS")
	require.NotErrorIs(t, err, mail.ErrUndeliverable)
}

func TestInvalidSMTPConfigNamesVariable(t *testing.T) {
	configs := map[string]mail.SMTPConfig{
		"SMTP_FROM":     {Host: "relay.invalid", Port: 587, Security: "starttls"},
		"SMTP_SECURITY": {Host: "relay.invalid", Port: 587, Security: "ssl", From: "hasp@example.com"},
		"SMTP_PORT":     {Host: "relay.invalid", Port: 70000, Security: "tls", From: "hasp@example.com"},
	}

	for variable, config := range configs {
		_, err := mail.NewSMTPMailer(config)

		require.ErrorContains(t, err, variable)
	}
}
