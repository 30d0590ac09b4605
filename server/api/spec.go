// Package api holds the API contract, openapi.yaml, and the models and server interface generated from it.
package api

//go:generate env CGO_ENABLED=0 go tool -modfile=../tools/oapi-codegen/go.mod oapi-codegen --config oapi-codegen.yaml openapi.yaml

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

// SpecYAML is the text of openapi.yaml.
//
//go:embed openapi.yaml
var SpecYAML string

// LoadSpec parses openapi.yaml once. Callers share the result and must not modify it.
var LoadSpec = sync.OnceValues(parseSpec)

func parseSpec() (*openapi3.T, error) {
	spec, err := openapi3.NewLoader().LoadFromData([]byte(SpecYAML))
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return spec, nil
}
