// Package apperror defines the error type whose code and reason reach API clients.
// Every other error is logged and reported as an internal error.
package apperror

import (
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"hasp/server/api"
)

// Kind classifies an Error. Package httpapi maps each Kind to an HTTP status.
type Kind int

// Values of Kind.
const (
	KindRefusal Kind = iota
	KindConflict
	KindNotFound
	KindUnauthenticated
	KindForbidden
	KindTooLarge
	KindRateLimited
	KindUnavailable
	KindInternal
)

// Error is an expected failure. Reason and the values of FieldErrors are text for users.
type Error struct {
	Kind   Kind
	Code   api.ErrorCode
	Reason string
	// FieldErrors is keyed by the JSON name of the request field.
	FieldErrors map[string]string
	// IsRecorded marks a refused action that was still stored.
	IsRecorded bool
}

// ErrPermissionDenied reports that the caller's profile lacks a required permission.
var ErrPermissionDenied = NewForbidden(api.ErrorCodePermissionDenied, "Your profile does not allow this.")

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Reason)
}

// WithField returns a copy of e that also reports its Reason on the named request field.
func (e *Error) WithField(field string) *Error {
	return &Error{Kind: e.Kind, Code: e.Code, Reason: e.Reason, FieldErrors: map[string]string{field: e.Reason}}
}

// NewRefusal reports a request that breaks a rule.
func NewRefusal(code api.ErrorCode, reason string) *Error {
	return &Error{Kind: KindRefusal, Code: code, Reason: reason}
}

// NewConflict reports a request that the current state of a record does not allow.
func NewConflict(code api.ErrorCode, reason string) *Error {
	return &Error{Kind: KindConflict, Code: code, Reason: reason}
}

// NewUnauthenticated reports missing or invalid credentials.
func NewUnauthenticated(code api.ErrorCode, reason string) *Error {
	return &Error{Kind: KindUnauthenticated, Code: code, Reason: reason}
}

// NewForbidden reports a caller who lacks the right to make the request.
func NewForbidden(code api.ErrorCode, reason string) *Error {
	return &Error{Kind: KindForbidden, Code: code, Reason: reason}
}

// NewTooLarge reports a request body or a file that exceeds its size limit.
func NewTooLarge(reason string) *Error {
	return &Error{Kind: KindTooLarge, Code: api.ErrorCodePayloadTooLarge, Reason: reason}
}

// NewRateLimited reports a request that exceeds a rate limit.
func NewRateLimited(reason string) *Error {
	return &Error{Kind: KindRateLimited, Code: api.ErrorCodeTooManyRequests, Reason: reason}
}

// NewInvalidField reports an invalid value in the named request field.
func NewInvalidField(field, reason string) *Error {
	return NewRefusal(api.ErrorCodeInvalidRequest, reason).WithField(field)
}

// NewNotFound reports a missing record. entityName is the users' word for it, such as "permit".
func NewNotFound(entityName string) *Error {
	return &Error{Kind: KindNotFound, Code: api.ErrorCodeNotFound, Reason: fmt.Sprintf("This %s could not be found.", entityName)}
}

// MapNoRows converts pgx.ErrNoRows to NewNotFound(entityName), and returns any other err unchanged.
func MapNoRows(err error, entityName string) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return NewNotFound(entityName)
	}
	return err
}

// MapNoRowsToField is MapNoRows for an id that came in the named field of the request body.
func MapNoRowsToField(err error, field, reason string) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return NewInvalidField(field, reason)
	}
	return err
}
