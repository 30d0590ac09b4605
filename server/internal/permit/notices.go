package permit

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
	"hasp/server/internal/store"
)

// AcknowledgeNotice marks one of the caller's override notices as read. Repeating it changes nothing.
func (s *Service) AcknowledgeNotice(ctx context.Context, noticeID uuid.UUID) error {
	rowCount, err := s.db.AcknowledgeOverrideNotice(ctx, store.AcknowledgeOverrideNoticeParams{
		ID:             noticeID,
		UserID:         identity.GetCaller(ctx).UserID,
		AcknowledgedAt: new(s.now()),
	})
	if err != nil {
		return fmt.Errorf("acknowledge notice %s: %w", noticeID, err)
	}
	if rowCount == 0 {
		return apperror.NewNotFound("notice")
	}
	return nil
}
