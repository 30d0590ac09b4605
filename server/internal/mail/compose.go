package mail

import (
	"embed"
	"fmt"
	"strings"
	"text/template"
	"time"
)

// The file of each Kind holds the body, and defines the subject as "<kind>.subject".
//
//go:embed templates/*.txt
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.txt"))

// templateData is what a template can refer to.
type templateData struct {
	Content
	// At is when the message was queued.
	At               time.Time
	RecipientName    string
	RecipientAddress string
	ServerURL        string
	Code             string
	CodeLifetime     string
}

// FormatTime gives instant in the time zone of the permit's site.
func (d templateData) FormatTime(instant time.Time) (string, error) {
	zone, err := time.LoadLocation(d.Permit.TimeZone)
	if err != nil {
		return "", err
	}
	return instant.In(zone).Format("Monday 2 January 2006, 15:04 (MST)"), nil
}

// FormatDate gives a calendar date, which no time zone changes.
func (templateData) FormatDate(date time.Time) string {
	return date.Format("2 January 2006")
}

func composeMessage(kind Kind, data templateData) (Message, error) {
	var subject, body strings.Builder
	if err := templates.ExecuteTemplate(&subject, string(kind)+".subject", data); err != nil {
		return Message{}, fmt.Errorf("render subject of %s mail: %w", kind, err)
	}
	if err := templates.ExecuteTemplate(&body, string(kind)+".txt", data); err != nil {
		return Message{}, fmt.Errorf("render body of %s mail: %w", kind, err)
	}
	return Message{
		RecipientName:    data.RecipientName,
		RecipientAddress: data.RecipientAddress,
		// A permit title or a code can contain line breaks.
		Subject: strings.Join(strings.Fields(subject.String()), " "),
		Body:    body.String(),
	}, nil
}
