// Package password hashes the secrets that the server stores: passwords and random tokens.
package password

import (
	"crypto/sha256"
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"hasp/server/internal/apperror"
)

// maxBytes is bcrypt's input limit. Its comparison ignores any further bytes.
const maxBytes = 72

// DefaultCost is the bcrypt cost in production.
const DefaultCost = 11

// Hasher hashes passwords at one bcrypt cost.
type Hasher struct {
	Cost int
}

// HashPassword returns the hash to store for password.
func (h Hasher) HashPassword(password string) (string, error) {
	if len(password) > maxBytes {
		return "", apperror.NewInvalidField("password", "Choose a shorter password.")
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.Cost)
	if err != nil {
		return "", fmt.Errorf("hash password at cost %d: %w", h.Cost, err)
	}
	return string(hash), nil
}

// VerifyPassword reports whether password matches hash. A nil hash never matches, but takes as
// long as any other, so that the response time does not reveal whether an account exists.
func (h Hasher) VerifyPassword(hash *string, password string) bool {
	if len(password) > maxBytes {
		return false
	}
	if hash == nil {
		_, _ = h.HashPassword(password)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*hash), []byte(password)) == nil
}

// HashToken returns the hash to store for a refresh token or an API key. It needs no salt or work
// factor, because token has at least 128 random bits.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
