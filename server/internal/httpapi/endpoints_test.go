package httpapi_test

import (
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

type endpoint struct {
	*openapi3.Operation
	method, path string
}

func listEndpoints() []endpoint {
	var endpoints []endpoint
	for path, item := range lo.Must(api.LoadSpec()).Paths.Map() {
		for method, operation := range item.Operations() {
			endpoints = append(endpoints, endpoint{operation, method, path})
		}
	}
	slices.SortFunc(endpoints, func(a, b endpoint) int { return strings.Compare(a.OperationID, b.OperationID) })
	return endpoints
}

func listJSONEndpoints() []endpoint {
	return lo.Filter(listEndpoints(), func(e endpoint, _ int) bool {
		return e.RequestBody != nil && e.RequestBody.Value.Content["application/json"] != nil
	})
}

func (e endpoint) buildPath(id string) string {
	return strings.Replace(e.path, "{id}", id, 1)
}

func (e endpoint) sendBody(client *apitest.Client, id uuid.UUID, body string) *apitest.Response {
	return client.SendRequest(client.NewRequest(e.method, e.buildPath(id.String()), []byte(body)))
}
