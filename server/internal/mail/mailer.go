package mail

import (
	"context"
	"errors"
)

// ErrUndeliverable marks a failure that a retry cannot fix.
var ErrUndeliverable = errors.New("message is undeliverable")

// Message is a plain-text message to one recipient.
type Message struct {
	RecipientName    string
	RecipientAddress string
	Subject          string
	Body             string
}

// Mailer sends messages. It must be safe for concurrent use.
type Mailer interface {
	// SendMessage is retried after any error that does not wrap ErrUndeliverable.
	SendMessage(ctx context.Context, message Message) error
}
