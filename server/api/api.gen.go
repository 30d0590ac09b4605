// Package api holds the types of the HTTP API.
package api

// ErrorCode identifies the cause of an error response.
type ErrorCode string

// Permission is one right that a profile grants.
type Permission string

// Values of ErrorCode.
const (
	ErrorCodeInvalidRequest ErrorCode = "invalid_request"
	ErrorCodeNotFound       ErrorCode = "not_found"
)
