// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"math"
	"strings"

	"hasp/server/internal/apperror"
)

const defaultLimit = 50

var errInvalidCursor = apperror.NewInvalidField("cursor", "This list is out of date. Reload it.")

// GetLimit returns the requested page size, which the API schema has bounded, or the default.
func GetLimit(limit *int) int32 {
	if limit == nil {
		return defaultLimit
	}
	return int32(*limit)
}

// EncodeCursor returns key as URL-safe text.
func EncodeCursor(key any) (string, error) {
	encoded, err := json.Marshal(key)
	if err != nil {
		return "", fmt.Errorf("encode cursor %T: %w", key, err)
	}
	return base64.RawURLEncoding.EncodeToString(encoded), nil
}

// DecodeCursor reverses EncodeCursor. A nil or empty cursor gives the zero Key.
func DecodeCursor[Key any](cursor *string) (Key, error) {
	var key Key
	if cursor == nil || *cursor == "" {
		return key, nil
	}
	decoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || containsNUL(string(decoded)) || json.Unmarshal(decoded, &key) != nil {
		return key, errInvalidCursor
	}
	return key, nil
}

// DecodeDescendingCursor returns the exclusive upper bound of a page in descending order of a
// sequence number.
func DecodeDescendingCursor(cursor *string) (int64, error) {
	sequenceNumber, err := DecodeCursor[int64](cursor)
	return cmp.Or(sequenceNumber, math.MaxInt64), err
}

// containsNUL reports whether jsonText encodes U+0000, which PostgreSQL rejects in a parameter.
func containsNUL(jsonText string) bool {
	return strings.Contains(strings.ReplaceAll(jsonText, `\\`, ""), `\u0000`)
}

// TrimPage takes the rows of a query with LIMIT limit+1. It returns at most limit rows, and the
// cursor of the last one if more rows follow.
func TrimPage[Row, Key any](rows []Row, limit int32, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= int(limit) {
		return rows, nil, nil
	}
	cursor, err := EncodeCursor(getKey(rows[limit-1]))
	return rows[:limit], &cursor, err
}
