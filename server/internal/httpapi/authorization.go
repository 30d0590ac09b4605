package httpapi

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/auth"
	"hasp/server/internal/identity"
)

const (
	deviceIDHeader   = "X-Device-Id"
	maxDeviceIDBytes = 200
)

// authorizeRequests enforces each operation's security and x-permission before the body is read,
// and puts the caller in the request's context.
func authorizeRequests(spec *openapi3.T, authService *auth.Service) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			operation := spec.Paths.Value(chi.RouteContext(r.Context()).RoutePattern()).GetOperation(r.Method)
			if isPublic(operation) {
				next.ServeHTTP(w, r)
				return
			}
			caller, err := authenticateRequest(r, authService)
			if err != nil {
				writeError(w, r, err)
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

func authenticateRequest(r *http.Request, authService *auth.Service) (identity.Caller, error) {
	caller, err := authService.AuthenticateToken(r.Context(), getBearerToken(r))
	if err != nil {
		return identity.Caller{}, err
	}
	caller.DeviceID = r.Header.Get(deviceIDHeader)
	if len(caller.DeviceID) > maxDeviceIDBytes || !utf8.ValidString(caller.DeviceID) {
		return identity.Caller{}, apperror.NewInvalidField(deviceIDHeader, "This device's identifier is not valid.")
	}
	return caller, nil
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
