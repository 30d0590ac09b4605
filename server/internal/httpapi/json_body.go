package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"

	"hasp/server/api"
	"hasp/server/internal/apperror"
)

const (
	// maxBodyBytes fits a tree of 500 steps that each have an instruction of 2,000 characters.
	maxBodyBytes = 2 << 20
	// maxBodyTokenCount bounds the validator, which allocates an error for every invalid item even
	// beyond maxItems. A tree of 500 steps has about 7,000 tokens.
	maxBodyTokenCount = 20_000
)

var errTooManyTokens = apperror.NewRefusal(api.ErrorCodeInvalidRequest, "This has too many items to send.")

// checkJSONBodies refuses a body that is too large to validate, or that would bypass validation.
func checkJSONBodies(spec *openapi3.T) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBodyBytes))
			if err != nil {
				writeValidationError(w, r, err)
				return
			}
			if err := checkJSONBody(body, getOperation(spec, r)); err != nil {
				writeError(w, r, err)
				return
			}
			r.Body = io.NopCloser(bytes.NewReader(body))
			next.ServeHTTP(w, r)
		})
	}
}

func checkJSONBody(body []byte, operation *openapi3.Operation) error {
	if len(body) == 0 || operation.RequestBody == nil {
		return nil
	}
	if hasTooManyTokens(body) {
		return errTooManyTokens
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return errMalformedRequest
	}
	return checkFieldNames(value, operation.RequestBody.Value.Content.Get("application/json").Schema.Value)
}

// hasTooManyTokens stops at a syntax error, which the caller reports.
func hasTooManyTokens(body []byte) bool {
	if len(body) <= maxBodyTokenCount {
		return false
	}
	decoder := json.NewDecoder(bytes.NewReader(body))
	// Otherwise a number outside the range of float64 would end the count.
	decoder.UseNumber()
	for range maxBodyTokenCount + 1 {
		if _, err := decoder.Token(); err != nil {
			return false
		}
	}
	return true
}
