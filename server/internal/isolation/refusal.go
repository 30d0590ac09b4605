package isolation

// RefusalCode identifies the rule behind a Refusal. The values are error codes of the API.
type RefusalCode string

// The refusal codes.
const (
	CodePermissionDenied         RefusalCode = "permission_denied"
	CodeNotAssigned              RefusalCode = "not_assigned"
	CodeTrainingMissing          RefusalCode = "training_missing"
	CodeTrainingExpired          RefusalCode = "training_expired"
	CodeHealthCertificateMissing RefusalCode = "health_certificate_missing"
	CodeHealthCertificateExpired RefusalCode = "health_certificate_expired"
	CodeHealthCertificateUnfit   RefusalCode = "health_certificate_unfit"
	CodeInvalidRequest           RefusalCode = "invalid_request"
	CodeInvalidState             RefusalCode = "invalid_state"
	CodePermitStateChanged       RefusalCode = "permit_state_changed"
	CodePointNotInPermit         RefusalCode = "point_not_in_permit"
	CodePointNotLocked           RefusalCode = "point_not_locked"
	CodeAlreadyLocked            RefusalCode = "already_locked"
	CodeNotLockOwner             RefusalCode = "not_lock_owner"
	CodeReasonRequired           RefusalCode = "reason_required"
	CodeLastLockRequired         RefusalCode = "last_lock_required"
	CodeAreaNotClear             RefusalCode = "area_not_clear"
	CodeStaleTest                RefusalCode = "stale_test"
	CodeTagMismatch              RefusalCode = "tag_mismatch"
)

// Refusal is the outcome of a request that a rule forbids. It is deliberately not an error: a
// refused action can still change the permit, so its transaction has to commit.
type Refusal struct {
	Code RefusalCode
	// Reason is shown to the user.
	Reason string
}

func newRefusal(code RefusalCode, reason string) *Refusal {
	return &Refusal{Code: code, Reason: reason}
}
