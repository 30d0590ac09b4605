package main

import (
	"context"
	"log"
	"strings"

	"hasp/server/internal/mail"
)

// logMailer prints each message instead of sending it. It prints the body only if that has an
// access code, so that the demo plant's mail does not scroll the test logins out of the terminal.
type logMailer struct{}

func (logMailer) SendMessage(_ context.Context, message mail.Message) error {
	summary := message.Subject
	if strings.Contains(message.Body, "Your code is") {
		summary += "\n\n" + message.Body
	}
	log.Printf("Mail to %s: %s", message.RecipientAddress, summary)
	return nil
}
