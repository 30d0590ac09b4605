package auth

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestGeneratedCodeHasTwoGroupsOfUnambiguousCharacters(t *testing.T) {
	require.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{4}-[0-9A-HJKMNP-TV-Z]{4}$`, generateCode())
}

func TestNormalizeCodeAcceptsCodeAsPeopleTypeIt(t *testing.T) {
	for _, code := range []string{"K10M-4XTD", "k10m4xtd", " K1 0M - 4X TD\n", "K10M\u20134XTD", "K10M\u00a04XTD", "KlOM-4XTD", "KIoM-4XTD"} {
		require.Equal(t, "K10M4XTD", normalizeCode(code), code)
	}
}
