// Package mail writes messages to an outbox in PostgreSQL, and later composes and sends them.
// Package jobs moves them from one step to the other, so no request waits for Redis or SMTP.
package mail

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/identity"
	"hasp/server/internal/store"
)

// Kind names a file in templates/.
type Kind string

// Values of Kind.
const (
	KindInvitation          Kind = "invitation"
	KindPasswordReset       Kind = "password_reset"
	KindAssignment          Kind = "assignment"
	KindTestFailure         Kind = "test_failure"
	KindOverride            Kind = "override"
	KindQualificationExpiry Kind = "qualification_expiry"
	KindOverduePermit       Kind = "overdue_permit"
)

// Entry is a message to add to the outbox. Each recipient gets a separate copy.
type Entry struct {
	Kind         Kind
	RecipientIDs []uuid.UUID
	Content      Content
	At           time.Time
	// DeduplicationKey, unless empty, excludes recipients who already have an entry with that key.
	DeduplicationKey string
}

// QueueEntry adds entry to the outbox. queries must belong to the transaction that causes the message.
func QueueEntry(ctx context.Context, queries *store.Queries, entry Entry) error {
	if len(entry.RecipientIDs) == 0 {
		return nil
	}
	content, err := json.Marshal(entry.Content)
	if err != nil {
		return fmt.Errorf("encode content of %s mail: %w", entry.Kind, err)
	}
	return queries.InsertMail(ctx, store.InsertMailParams{
		UserIds:          lo.Uniq(entry.RecipientIDs),
		Kind:             string(entry.Kind),
		Content:          content,
		DeduplicationKey: lo.EmptyableToPtr(entry.DeduplicationKey),
		CreatedAt:        entry.At,
	})
}

// QueueAccessCode queues, on behalf of the caller, an invitation for a recipient without a password
// and a password reset for any other.
func QueueAccessCode(ctx context.Context, queries *store.Queries, recipient api.User, now time.Time) error {
	return QueueEntry(ctx, queries, Entry{
		Kind:         lo.Ternary(recipient.HasPassword, KindPasswordReset, KindInvitation),
		RecipientIDs: []uuid.UUID{recipient.ID},
		Content:      Content{ActorName: identity.GetCaller(ctx).Name},
		At:           now,
	})
}

// QueuePasswordReset queues a password reset for the user, if any, whose address is email.
func QueuePasswordReset(ctx context.Context, queries *store.Queries, email string, now time.Time) error {
	return queries.InsertMailByAddress(ctx, store.InsertMailByAddressParams{Email: email, Kind: string(KindPasswordReset), CreatedAt: now})
}
