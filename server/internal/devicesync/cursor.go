package devicesync

import (
	"context"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"fmt"

	"hasp/server/internal/pagination"
	"hasp/server/internal/store"
)

// cursor records what a device has received. The server keeps no state per device.
type cursor struct {
	// Epoch identifies the database history in which Revision is meaningful.
	Epoch       string `json:"epoch"`
	Revision    int64  `json:"revision"`
	PermitHash  string `json:"permitHash"`
	AccountHash string `json:"accountHash"`
}

// resolveCursor returns the position to continue from. If since is unreadable or from another
// epoch, that is the start of a full download and isReset is true.
func resolveCursor(ctx context.Context, queries *store.Queries, since *string) (position cursor, isReset bool, err error) {
	databaseEpoch, err := queries.GetDatabaseEpoch(ctx)
	if err != nil {
		return cursor{}, false, err
	}
	epoch, err := hashValues(databaseEpoch)
	if err != nil {
		return cursor{}, false, err
	}
	position, decodeErr := pagination.DecodeCursor[cursor](since)
	if decodeErr == nil && position.Epoch == epoch {
		return position, false, nil
	}
	return cursor{Epoch: epoch}, since != nil, nil
}

func hashValues(values ...any) (string, error) {
	encoded, err := json.Marshal(values)
	if err != nil {
		return "", fmt.Errorf("encode values to hash: %w", err)
	}
	digest := sha256.Sum256(encoded)
	return base64.RawURLEncoding.EncodeToString(digest[:]), nil
}
