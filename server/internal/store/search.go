package store

import (
	"strings"

	"github.com/samber/lo"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildSearchPattern returns a LIKE pattern for text that contains search. A nil search matches any text.
func BuildSearchPattern(search *string) string {
	return "%" + likeEscaper.Replace(strings.TrimSpace(lo.FromPtr(search))) + "%"
}
