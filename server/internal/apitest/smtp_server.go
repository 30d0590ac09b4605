package apitest

import (
	"bytes"
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"hasp/server/internal/mail"
)

// ReceivedMessage is a message as an SMTPServer received it, with its body decoded.
type ReceivedMessage struct {
	Header netmail.Header
	Body   string
}

// SMTPServer is a relay on a free local port, without TLS or authentication.
type SMTPServer struct {
	Config mail.SMTPConfig
	// RejectionCode, unless 0, is the reply to every recipient.
	RejectionCode atomic.Int32
	// RejectionCount counts those replies.
	RejectionCount atomic.Int32

	t        testing.TB
	messages chan []byte
}

// StartSMTPServer starts a relay that stops when the test ends.
func StartSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	relay := &SMTPServer{
		Config:   mail.SMTPConfig{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: "none", From: "Hasp <hasp@example.com>"},
		t:        t,
		messages: make(chan []byte, 100),
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return smtpSession{relay}, nil }))
	go server.Serve(listener) //nolint:errcheck // It fails only because the listener is closed.
	t.Cleanup(func() { listener.Close() })
	return relay
}

// NewMailer returns the production mailer, configured with Config.
func (s *SMTPServer) NewMailer() mail.Mailer {
	s.t.Helper()
	mailer, err := mail.NewSMTPMailer(s.Config)
	require.NoError(s.t, err)
	return mailer
}

// ReceiveMessage waits for the next message.
func (s *SMTPServer) ReceiveMessage() ReceivedMessage {
	s.t.Helper()
	var data []byte
	select {
	case data = <-s.messages:
	case <-time.After(EventTimeout):
		require.FailNow(s.t, "the SMTP server received no message")
	}
	message, err := netmail.ReadMessage(bytes.NewReader(data))
	require.NoError(s.t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(s.t, err)
	return ReceivedMessage{Header: message.Header, Body: string(body)}
}

// smtpSession implements smtp.Session.
type smtpSession struct {
	server *SMTPServer
}

func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }

func (s smtpSession) Rcpt(string, *smtp.RcptOptions) error {
	if code := s.server.RejectionCode.Load(); code != 0 {
		s.server.RejectionCount.Add(1)
		return &smtp.SMTPError{Code: int(code), Message: "recipient rejected"}
	}
	return nil
}

func (s smtpSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.server.messages <- data
	return err
}
