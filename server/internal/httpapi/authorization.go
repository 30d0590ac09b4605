package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"hasp/server/api"
	"hasp/server/internal/apikey"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
)

const (
	deviceIDHeader   = "X-Device-Id"
	maxDeviceIDBytes = 200
)

var errScopeMissing = apperror.NewForbidden(api.ErrorCodePermissionDenied, "This API key does not allow this.")

// authorizeRequests enforces each operation's security, x-permission and x-api-key-scope before the
// body is read, and puts the caller in the request's context.
func (h *Handler) authorizeRequests(spec *openapi3.T) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			operation := getOperation(spec, r)
			if isPublic(operation) {
				next.ServeHTTP(w, r)
				return
			}
			caller, err := h.authenticateRequest(r)
			if err != nil {
				writeError(w, r, err)
				return
			}
			if caller.IsAPIKey() && !hasScope(caller, operation) {
				writeError(w, r, errScopeMissing)
				return
			}
			if !isPermitted(caller, operation) {
				writeError(w, r, apperror.ErrPermissionDenied)
				return
			}
			next.ServeHTTP(w, r.WithContext(identity.WithCaller(r.Context(), caller)))
		})
	}
}

func (h *Handler) authenticateRequest(r *http.Request) (identity.Caller, error) {
	caller, err := h.authenticateBearerToken(r.Context(), getBearerToken(r))
	if err != nil {
		return identity.Caller{}, err
	}
	caller.DeviceID = r.Header.Get(deviceIDHeader)
	if len(caller.DeviceID) > maxDeviceIDBytes || !utf8.ValidString(caller.DeviceID) {
		return identity.Caller{}, apperror.NewInvalidField(deviceIDHeader, "This device's identifier is not valid.")
	}
	return caller, nil
}

func (h *Handler) authenticateBearerToken(ctx context.Context, token string) (identity.Caller, error) {
	if apikey.IsKey(token) {
		return h.APIKeys.AuthenticateKey(ctx, token)
	}
	return h.Auth.AuthenticateToken(ctx, token)
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

// isPublic reports whether operation overrides the default security with an empty list.
func isPublic(operation *openapi3.Operation) bool {
	return operation.Security != nil && len(*operation.Security) == 0
}

// hasScope reports whether operation has an x-api-key-scope that is among the scopes of caller's key.
func hasScope(caller identity.Caller, operation *openapi3.Operation) bool {
	scope, _ := operation.Extensions["x-api-key-scope"].(string)
	return slices.Contains(caller.APIKeyScopes, api.APIKeyScope(scope))
}

// isPermitted reports whether caller has one of the permissions in x-permission, if that is present.
func isPermitted(caller identity.Caller, operation *openapi3.Operation) bool {
	extension, isRestricted := operation.Extensions["x-permission"]
	if !isRestricted {
		return true
	}
	permissions, _ := extension.([]any)
	return slices.ContainsFunc(permissions, func(permission any) bool {
		return caller.HasPermission(api.Permission(fmt.Sprint(permission)))
	})
}
