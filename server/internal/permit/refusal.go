package permit

import (
	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/isolation"
)

func newRefusalError(refusal isolation.Refusal) *apperror.Error {
	code := api.ErrorCode(refusal.Code)
	switch refusal.Code {
	case isolation.CodePermissionDenied:
		return apperror.NewForbidden(code, refusal.Reason)
	case isolation.CodeInvalidState,
		isolation.CodePermitStateChanged,
		isolation.CodePointNotLocked,
		isolation.CodeAlreadyLocked,
		isolation.CodeLastLockRequired,
		isolation.CodeStaleTest:
		return apperror.NewConflict(code, refusal.Reason)
	default:
		return apperror.NewRefusal(code, refusal.Reason)
	}
}
