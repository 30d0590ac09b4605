package catalogue

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
)

const maxListedItemCount = 5

func checkVersion(entityName string, currentVersion int32, readVersion int) error {
	if int(currentVersion) == readVersion {
		return nil
	}
	reason := fmt.Sprintf("Someone else changed this %s while you were editing. Check their changes, then try again.", entityName)
	return apperror.NewConflict(api.ErrorCodeVersionConflict, reason)
}

func checkDeletePermission(ctx context.Context, code string, creatorID uuid.UUID) error {
	caller := identity.GetCaller(ctx)
	if caller.UserID == creatorID || caller.HasPermission(api.PermissionManageUsers) {
		return nil
	}
	reason := fmt.Sprintf("Only the person who added %s, or an administrator, can delete it.", code)
	return apperror.NewForbidden(api.ErrorCodePermissionDenied, reason)
}

func newArchivedError(label string) error {
	return apperror.NewConflict(api.ErrorCodeArchived, fmt.Sprintf("%s is archived. Restore it first.", label))
}

func newDuplicateCodeError(reason string) error {
	return apperror.NewConflict(api.ErrorCodeDuplicateCode, reason).WithField("code")
}

// formatList joins one or more items as "A", "A, B and C" or "A, B, C, D, E and 4 more".
func formatList(items []string) string {
	lastIndex := len(items) - 1
	switch {
	case len(items) == 1:
		return items[0]
	case len(items) > maxListedItemCount:
		return fmt.Sprintf("%s and %d more", strings.Join(items[:maxListedItemCount], ", "), len(items)-maxListedItemCount)
	default:
		return strings.Join(items[:lastIndex], ", ") + " and " + items[lastIndex]
	}
}

func formatOpenPermits(permitNumbers []string) string {
	if len(permitNumbers) == 1 {
		return "open permit " + permitNumbers[0]
	}
	return "open permits " + formatList(permitNumbers)
}
