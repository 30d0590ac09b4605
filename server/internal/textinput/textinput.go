// Package textinput normalises the optional text fields of requests.
package textinput

import (
	"strings"

	"github.com/samber/lo"
)

// TrimToEmpty returns text without surrounding spaces, or "" if text is nil.
func TrimToEmpty(text *string) string {
	return strings.TrimSpace(lo.FromPtr(text))
}

// TrimToNil returns text without surrounding spaces, or nil if text is nil or blank.
func TrimToNil(text *string) *string {
	return lo.EmptyableToPtr(TrimToEmpty(text))
}
