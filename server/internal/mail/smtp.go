package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"

	gomail "github.com/wneessen/go-mail"
)

// minPermanentReplyCode is the lowest SMTP reply code that reports a permanent failure.
const minPermanentReplyCode = 500

// SMTPConfig holds the SMTP_* environment variables.
type SMTPConfig struct {
	Host string `env:"HOST"`
	Port int    `env:"PORT" envDefault:"587"`
	// Security is a key of securityOptions.
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
}

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPMailer sends each message to a relay over a connection of its own.
type SMTPMailer struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPMailer validates config. It does not connect.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM %q: %w", config.From, err)
	}
	securityOption, ok := securityOptions[config.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY is %q; expected starttls, tls or none", config.Security)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(config.Port)}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST %q, SMTP_PORT %d: %w", config.Host, config.Port, err)
	}
	return &SMTPMailer{client: client, from: from}, nil
}

// SendMessage implements Mailer.
func (m *SMTPMailer) SendMessage(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	recipient := netmail.Address{Name: message.RecipientName, Address: message.RecipientAddress}
	if err := outgoing.To(recipient.String()); err != nil {
		return fmt.Errorf("%w: %w", ErrUndeliverable, err)
	}
	outgoing.FromMailAddress(m.from)
	outgoing.Subject(message.Subject)
	// Suppresses out-of-office replies (RFC 3834).
	outgoing.SetGenHeader("Auto-Submitted", "auto-generated")
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := m.client.DialAndSendWithContext(ctx, outgoing)
	switch {
	case outgoing.IsDelivered():
		// Any err is from closing the connection, and a retry would send a duplicate.
		return nil
	case isRecipientRejected(err):
		return fmt.Errorf("%w: %w", ErrUndeliverable, err)
	default:
		return err
	}
}

// isRecipientRejected ignores a rejected sender or login, which an operator can correct.
func isRecipientRejected(err error) bool {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	return ok && sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentReplyCode
}
