package httpapi

import (
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"

	"hasp/server/api"
	"hasp/server/internal/apperror"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRefusal:         http.StatusUnprocessableEntity,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindInternal:        http.StatusInternalServerError,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

var (
	errUnknownRoute    = apperror.NewNotFound("address")
	errTooManyRequests = apperror.NewRateLimited("Too many requests. Try again in a minute.")
	errUnavailable     = &apperror.Error{
		Kind: apperror.KindUnavailable, Code: api.ErrorCodeUnavailable, Reason: "The server is not available. Try again shortly.",
	}
	errInternal = &apperror.Error{
		Kind: apperror.KindInternal, Code: api.ErrorCodeInternalError, Reason: "Something went wrong on the server. Try again.",
	}
)

// writeError sends an *apperror.Error as it is. It logs any other error and hides its text.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	appError, isExpected := errors.AsType[*apperror.Error](err)
	if !isExpected {
		appError = errInternal
		// A client that disconnects cancels the context, which fails the query in progress.
		if r.Context().Err() == nil {
			slog.ErrorContext(r.Context(), "request failed", "method", r.Method, "path", r.URL.Path, "error", err)
		}
	}

	body := api.Error{Code: appError.Code, Reason: appError.Reason}
	if len(appError.FieldErrors) > 0 {
		body.FieldErrors = &appError.FieldErrors
	}
	if appError.IsRecorded {
		body.IsRecorded = &appError.IsRecorded
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(statusByKind[appError.Kind])
	_ = json.NewEncoder(w).Encode(body) // Fails only if the client has disconnected.
}

func newErrorHandler(err error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		writeError(w, r, err)
	}
}
