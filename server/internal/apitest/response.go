package apitest

import (
	"encoding/json"
	"errors"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// IsCompressed reports whether Body was transferred with gzip.
	IsCompressed bool

	t testing.TB
}

// Decode requires a 2xx status, and returns the decoded body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus fails the test unless the status is expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
}

// RequireError requires an error response with expectedStatus and expectedCode, and returns its body.
func (r *Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code, "body: %s", r.Body)
	return body
}

// RequireFieldErrors requires 422 invalid_request, and returns its fieldErrors.
func (r *Response) RequireFieldErrors() map[string]string {
	r.t.Helper()
	body := r.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidRequest)
	require.NotNil(r.t, body.FieldErrors, "body: %s", r.Body)
	return *body.FieldErrors
}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadSpecRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if errors.Is(err, routers.ErrPathNotFound) && response.Status == http.StatusNotFound {
		return nil
	}
	if err != nil {
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
