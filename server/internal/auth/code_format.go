package auth

import (
	"crypto/rand"
	"encoding/base32"
	"strings"
	"unicode"
)

// codeEncoding is Crockford's Base32, whose alphabet has no letters that resemble digits.
var codeEncoding = base32.NewEncoding("0123456789ABCDEFGHJKMNPQRSTVWXYZ")

// generateCode returns 40 random bits in the form K7QM-4XTD.
func generateCode() string {
	var randomBytes [5]byte
	rand.Read(randomBytes[:])
	code := codeEncoding.EncodeToString(randomBytes[:])
	return code[:4] + "-" + code[4:]
}

// normalizeCode drops spaces and dashes, ignores letter case, and reads O as 0, and I and L as 1.
func normalizeCode(code string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character), unicode.Is(unicode.Dash, character):
			return -1
		case character == 'O':
			return '0'
		case character == 'I', character == 'L':
			return '1'
		default:
			return character
		}
	}, strings.ToUpper(code))
}
