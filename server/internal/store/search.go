package store

import (
	"strings"

	"hasp/server/internal/textinput"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildSearchPattern returns a LIKE pattern for text that contains search. A nil search matches any text.
func BuildSearchPattern(search *string) string {
	return "%" + likeEscaper.Replace(textinput.TrimToEmpty(search)) + "%"
}
