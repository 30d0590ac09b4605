package media

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"

	"hasp/server/internal/store"
)

// unreferencedRetention is the time that a user has to save the form that an upload belongs to.
const unreferencedRetention = 24 * time.Hour

// RemoveUnreferenced removes the uploads older than unreferencedRetention that no record refers to,
// and the staged files of a process that crashed. Several processes may call it at once.
func (s *Service) RemoveUnreferenced(ctx context.Context) error {
	createdBefore := s.now().Add(-unreferencedRetention)
	deletedIDs, err := s.deleteUnreferencedRows(ctx, createdBefore)
	if err != nil {
		return err
	}
	for _, id := range deletedIDs {
		err = errors.Join(err, os.RemoveAll(s.getUploadDirectory(id)))
	}
	return errors.Join(err, s.removeStagedUploads(createdBefore))
}

func (s *Service) deleteUnreferencedRows(ctx context.Context, createdBefore time.Time) (deletedIDs []uuid.UUID, err error) {
	// The full scan runs without the global lock, for which a failing reading would have to wait.
	candidateIDs, err := s.db.ListUnreferencedUploads(ctx, createdBefore)
	if err != nil || len(candidateIDs) == 0 {
		return nil, err
	}
	err = s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		deletedIDs, err = queries.DeleteUnreferencedUploads(ctx, candidateIDs)
		return err
	})
	return deletedIDs, err
}

func (s *Service) removeStagedUploads(modifiedBefore time.Time) error {
	entries, err := os.ReadDir(s.stagingDirectory)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		fileInfo, err := entry.Info()
		if errors.Is(err, fs.ErrNotExist) {
			continue // The upload has just finished.
		}
		if err != nil {
			return err
		}
		if fileInfo.ModTime().Before(modifiedBefore) {
			if err := os.RemoveAll(filepath.Join(s.stagingDirectory, entry.Name())); err != nil {
				return err
			}
		}
	}
	return nil
}
