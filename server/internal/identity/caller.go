// Package identity carries the authenticated caller of a request in its context.
package identity

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"hasp/server/api"
)

// Caller is the user on whose behalf a request runs. UserID is uuid.Nil for an API key that has no user.
type Caller struct {
	UserID      uuid.UUID
	Name        string
	Permissions []api.Permission
	SessionID   uuid.UUID
	// DeviceID is the X-Device-Id header, or empty.
	DeviceID string
	// ExpiresAt is the expiry of the access token.
	ExpiresAt time.Time
	// APIKeyName and APIKeyScopes are set if the request carries an API key.
	APIKeyName   string
	APIKeyScopes []api.APIKeyScope
}

// IsAPIKey reports whether the request carries an API key rather than an access token.
func (c Caller) IsAPIKey() bool {
	return c.APIKeyName != ""
}

// HasPermission reports whether the caller's profile grants permission.
func (c Caller) HasPermission(permission api.Permission) bool {
	return slices.Contains(c.Permissions, permission)
}

// CanReadAllPermits reports whether the caller may read and watch permits that do not involve them.
func (c Caller) CanReadAllPermits() bool {
	return c.HasPermission(api.PermissionView) ||
		c.HasPermission(api.PermissionIssuePermit) ||
		c.HasPermission(api.PermissionManageUsers)
}

type callerKey struct{}

// WithCaller returns a copy of ctx that carries caller.
func WithCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// GetCaller returns the caller in ctx, or the zero Caller, which has no permissions.
func GetCaller(ctx context.Context) Caller {
	caller, _ := ctx.Value(callerKey{}).(Caller)
	return caller
}
