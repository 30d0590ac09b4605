package mail

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hasp/server/internal/store"
)

// Values of outgoing_mail.status that end a message's delivery.
const (
	statusSent    = "sent"
	statusSkipped = "skipped"
	statusFailed  = "failed"
)

const (
	// deliveryTimeout is how long after queueing a message may still be sent.
	deliveryTimeout = 5 * 24 * time.Hour
	// retentionPeriod exceeds the longest period in which a job repeats a deduplication key.
	retentionPeriod = 60 * 24 * time.Hour
)

// codeLifetimes lists the kinds that carry an access code.
var codeLifetimes = map[Kind]struct {
	duration time.Duration
	text     string
}{
	KindInvitation:    {7 * 24 * time.Hour, "7 days"},
	KindPasswordReset: {time.Hour, "one hour"},
}

// CodeIssuer creates access codes. A code is created only when its message is sent, so neither the
// outbox nor Redis ever holds one, and a delay does not shorten its lifetime.
type CodeIssuer interface {
	IssueCode(ctx context.Context, queries *store.Queries, codeID uuid.UUID, account store.UserAccount, expiresAt time.Time) (string, error)
}

// Service sends the messages in the outbox.
type Service struct {
	db         *store.DB
	now        func() time.Time
	mailer     Mailer
	codeIssuer CodeIssuer
	serverURL  string
}

// NewService returns a Service. Messages with a code name serverURL, unless it is empty.
func NewService(db *store.DB, now func() time.Time, mailer Mailer, codeIssuer CodeIssuer, serverURL string) *Service {
	return &Service{db: db, now: now, mailer: mailer, codeIssuer: codeIssuer, serverURL: serverURL}
}

// DeliverMessage sends the outbox row with id if it is still pending, and records the result.
// After an error the row stays pending, and the caller must retry.
func (s *Service) DeliverMessage(ctx context.Context, id uuid.UUID) error {
	row, err := s.db.GetPendingMail(ctx, id)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load mail %s: %w", id, err)
	}

	status, err := s.sendRow(ctx, row)
	if errors.Is(err, ErrUndeliverable) {
		slog.ErrorContext(ctx, "mail failed permanently", "id", id, "kind", row.Kind, "error", err)
		status = statusFailed
	} else if err != nil {
		return fmt.Errorf("send mail %s: %w", id, err)
	}
	return s.db.SetMailStatus(ctx, store.SetMailStatusParams{ID: id, Status: status})
}

// DeleteOldMessages deletes outbox rows that are older than retentionPeriod.
func (s *Service) DeleteOldMessages(ctx context.Context) error {
	return s.db.DeleteMailCreatedBefore(ctx, s.now().Add(-retentionPeriod))
}

func (s *Service) sendRow(ctx context.Context, row store.OutgoingMail) (status string, err error) {
	if row.UserID == nil {
		return statusSkipped, nil
	}
	if age := s.now().Sub(row.CreatedAt); age > deliveryTimeout {
		return "", fmt.Errorf("%w: its age %s exceeds %s", ErrUndeliverable, age, deliveryTimeout)
	}
	recipient, err := s.db.GetUserAccount(ctx, *row.UserID)
	if err != nil {
		return "", err
	}
	if !isRelevant(Kind(row.Kind), recipient) {
		return statusSkipped, nil
	}
	message, err := s.buildMessage(ctx, row, recipient)
	if err != nil {
		return "", err
	}
	return statusSent, s.mailer.SendMessage(ctx, message)
}

// isRelevant reports whether recipient, in the account's current state, should get a message of kind.
func isRelevant(kind Kind, recipient store.UserAccount) bool {
	switch kind {
	case KindOverride:
		// A disabled user may still rely on the lock.
		return true
	case KindInvitation:
		return recipient.Active && !recipient.HasPassword
	default:
		return recipient.Active
	}
}

func (s *Service) buildMessage(ctx context.Context, row store.OutgoingMail, recipient store.UserAccount) (Message, error) {
	data := templateData{At: row.CreatedAt, RecipientName: recipient.Name, RecipientAddress: recipient.Email, ServerURL: s.serverURL}
	if err := json.Unmarshal(row.Content, &data.Content); err != nil {
		return Message{}, fmt.Errorf("decode content: %w", err)
	}
	if lifetime, hasCode := codeLifetimes[Kind(row.Kind)]; hasCode {
		code, err := s.codeIssuer.IssueCode(ctx, s.db.Queries, row.ID, recipient, s.now().Add(lifetime.duration))
		if err != nil {
			return Message{}, fmt.Errorf("issue access code: %w", err)
		}
		data.Code, data.CodeLifetime = code, lifetime.text
	}
	return composeMessage(Kind(row.Kind), data)
}
