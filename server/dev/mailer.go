package main

import (
	"context"
	"log"

	"hasp/server/internal/mail"
)

// logMailer prints each message, access code included, instead of sending it.
type logMailer struct{}

func (logMailer) SendMessage(_ context.Context, message mail.Message) error {
	log.Printf("Mail to %s <%s>\nSubject: %s\n\n%s\n", message.RecipientName, message.RecipientAddress, message.Subject, message.Body)
	return nil
}
