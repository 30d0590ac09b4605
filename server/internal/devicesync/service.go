// Package devicesync serves the incremental download from which devices work offline.
package devicesync

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/identity"
	"hasp/server/internal/pagination"
	"hasp/server/internal/permit"
	"hasp/server/internal/store"
	"hasp/server/internal/user"
)

// pageSize keeps a page near 1 MB of JSON, which a phone parses without a visible pause.
const pageSize = 2000

// Service implements the Sync operations of the API.
type Service struct {
	db  *store.DB
	now func() time.Time
}

// NewService returns a Service that reads from db and takes the time from now.
func NewService(db *store.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// GetChanges returns the next page of what has changed for the caller after the cursor since.
// A nil since starts a full download.
func (s *Service) GetChanges(ctx context.Context, since *string) (api.Changes, error) {
	changes := api.Changes{ServerTime: s.now()}
	err := s.db.RunSnapshot(ctx, func(queries *store.Queries) error {
		position, isReset, err := resolveCursor(ctx, queries, since)
		if err != nil {
			return err
		}
		changes.IsReset = isReset
		if err := addCatalogue(ctx, queries, &changes, &position); err != nil {
			return err
		}
		if !changes.HasMore {
			if err := addPermits(ctx, queries, &changes, &position); err != nil {
				return err
			}
			if err := addAccount(ctx, queries, &changes, &position); err != nil {
				return err
			}
		}
		changes.Cursor, err = pagination.EncodeCursor(position)
		return err
	})
	return changes, err
}

// ListPermitSnapshots returns those of the permits that the caller can read, with their points.
func (s *Service) ListPermitSnapshots(ctx context.Context, permitIDs []uuid.UUID) (list api.PermitSnapshotList, err error) {
	err = s.db.RunSnapshot(ctx, func(queries *store.Queries) error {
		list.Items, err = permit.LoadSnapshots(ctx, queries, permitIDs)
		return err
	})
	return list, err
}

// addPermits sets changes.Permits, unless position shows that the device has the same list.
func addPermits(ctx context.Context, queries *store.Queries, changes *api.Changes, position *cursor) error {
	versions, err := permit.ListVisibleVersions(ctx, queries)
	if err != nil {
		return err
	}
	// A permit can reach the device live and close between two syncs, leaving the list as it was.
	// The list revision still changes, so the device gets the list and drops that permit.
	listRevision, err := queries.GetPermitListRevision(ctx)
	if err != nil {
		return err
	}
	hash, err := hashValues(versions, listRevision)
	if err != nil {
		return err
	}
	if hash != position.PermitHash {
		changes.Permits = &versions
		position.PermitHash = hash
	}
	return nil
}

// addAccount sets changes.Account, unless position shows that the device has the same one. It
// compares the computed value, because eligibility changes with the date while no row does.
func addAccount(ctx context.Context, queries *store.Queries, changes *api.Changes, position *cursor) error {
	account, err := user.LoadAccount(ctx, queries, identity.GetCaller(ctx).UserID, changes.ServerTime)
	if err != nil {
		return err
	}
	hash, err := hashValues(account)
	if err != nil {
		return err
	}
	if hash != position.AccountHash {
		changes.Account = &account
		position.AccountHash = hash
	}
	return nil
}
