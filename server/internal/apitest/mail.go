package apitest

import (
	"context"
	"math"
	"regexp"
	"sync"

	"github.com/stretchr/testify/require"

	"hasp/server/internal/mail"
	"hasp/server/internal/store"
)

var accessCodePattern = regexp.MustCompile(`Your code is (\S+)`)

// recordingMailer implements mail.Mailer in memory.
type recordingMailer struct {
	mutex    sync.Mutex
	messages []mail.Message
}

func (m *recordingMailer) SendMessage(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// DeliverMail delivers the pending outbox rows, without Redis or SMTP, and returns their messages.
func (s *Server) DeliverMail() []mail.Message {
	s.t.Helper()
	ids, err := s.DB.ListMailToEnqueue(s.t.Context(), store.ListMailToEnqueueParams{RowLimit: math.MaxInt32})
	require.NoError(s.t, err)
	s.mailer.messages = nil
	for _, id := range ids {
		require.NoError(s.t, s.application.Mail.DeliverMessage(s.t.Context(), id))
	}
	return s.mailer.messages
}

// DeliverOnlyMessage is DeliverMail for exactly one message.
func (s *Server) DeliverOnlyMessage() mail.Message {
	s.t.Helper()
	messages := s.DeliverMail()
	require.Len(s.t, messages, 1)
	return messages[0]
}

// FindAccessCode returns the code in the body of an invitation or a password reset.
func (s *Server) FindAccessCode(body string) string {
	s.t.Helper()
	match := accessCodePattern.FindStringSubmatch(body)
	require.NotNil(s.t, match, "body has no access code: %s", body)
	return match[1]
}
