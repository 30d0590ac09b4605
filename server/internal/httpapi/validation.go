package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	nethttpmiddleware "github.com/oapi-codegen/nethttp-middleware"

	"hasp/server/api"
	"hasp/server/internal/apperror"
)

// By default the validator does not check uuid, and accepts dates such as 30 February.
var formatValidators = map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
	"date":      newTimeValidator(time.DateOnly),
	"date-time": newTimeValidator(time.RFC3339),
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		parsed, err := time.Parse(layout, value)
		if err != nil {
			return err
		}
		// An offset can move the UTC year outside 0 to 9999, which no response could encode.
		_, err = parsed.UTC().MarshalText()
		return err
	})
}

// validateRequests refuses parameters and bodies that do not match their schemas in spec.
func validateRequests(spec *openapi3.T) func(http.Handler) http.Handler {
	return nethttpmiddleware.OapiRequestValidatorWithOptions(spec, &nethttpmiddleware.Options{
		Options: openapi3filter.Options{
			MultiError:         true,
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc, // authorizeRequests has run.
			SchemaValidationOptions: []openapi3.SchemaValidationOption{
				openapi3.WithStringFormatValidators(formatValidators),
				// The details hold the value as indented JSON, whose size is quadratic in its depth.
				openapi3.DisableSchemaErrorDetails(),
			},
		},
		ErrorHandlerWithOpts: func(_ context.Context, err error, w http.ResponseWriter, r *http.Request, _ nethttpmiddleware.ErrorHandlerOpts) {
			writeValidationError(w, r, err)
		},
	})
}

// validateQueryEncoding refuses invalid UTF-8, which passes a schema but fails in PostgreSQL.
func validateQueryEncoding(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if query, err := url.QueryUnescape(r.URL.RawQuery); err != nil || !utf8.ValidString(query) {
			writeError(w, r, errMalformedRequest)
			return
		}
		next.ServeHTTP(w, r)
	})
}

var errMalformedRequest = apperror.NewRefusal(api.ErrorCodeInvalidRequest, "The request could not be read.")

// writeValidationError neither logs nor sends the text of err, which can contain a password.
func writeValidationError(w http.ResponseWriter, r *http.Request, err error) {
	writeError(w, r, convertValidationError(err))
}

func convertValidationError(err error) *apperror.Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.NewTooLarge(fmt.Sprintf("This is too large to send. The limit is %d MB.", sizeError.Limit>>20))
	}
	fieldErrors := map[string]string{}
	collectFieldErrors(err, fieldErrors)
	if len(fieldErrors) == 0 {
		return errMalformedRequest
	}
	refusal := apperror.NewRefusal(api.ErrorCodeInvalidRequest, "Some details are missing or not valid.")
	refusal.FieldErrors = fieldErrors
	return refusal
}
