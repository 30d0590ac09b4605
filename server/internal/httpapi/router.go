package httpapi

import (
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"hasp/server/api"
)

// NewRouter returns the API's routes. X-Forwarded-For is read only if trustedProxies, a list of
// CIDR prefixes, is not empty.
func NewRouter(handler *Handler, trustedProxies []string) (chi.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	compressResponses, err := newCompressor()
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.NotFound(newErrorHandler(errUnknownRoute))
	router.MethodNotAllowed(newErrorHandler(errUnknownRoute))

	// Middleware added by With runs after routing, so it can read the route pattern.
	operations := router.With(
		resolveClientIP(trustedProxies),
		logRequests,
		middleware.Recoverer,
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		compressResponses,
		limitSignInRate(),
		handler.authorizeRequests(spec),
		validateQueryEncoding,
		middleware.Maybe(applyUploadLimits, isUpload),
		middleware.Maybe(checkJSONBodies(spec), isNotUpload),
		// The validator holds a whole body in memory, so package media validates uploads itself.
		middleware.Maybe(validateRequests(spec), isNotUpload),
	)
	server := api.NewStrictHandlerWithOptions(handler, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeValidationError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.HandlerWithOptions(server, api.ChiServerOptions{BaseRouter: operations, ErrorHandlerFunc: writeValidationError})
	return router, nil
}

// getOperation returns the operation of the route that r has matched.
func getOperation(spec *openapi3.T, r *http.Request) *openapi3.Operation {
	return spec.Paths.Value(chi.RouteContext(r.Context()).RoutePattern()).GetOperation(r.Method)
}
