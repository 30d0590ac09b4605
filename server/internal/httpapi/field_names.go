package httpapi

import (
	"maps"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"hasp/server/internal/apperror"
)

// checkFieldNames refuses a key of value that differs only in case from a property of schema. The
// validator would skip it as unknown, but encoding/json would assign it to that property's field.
func checkFieldNames(value any, schema *openapi3.Schema) error {
	switch node := value.(type) {
	case map[string]any:
		return checkObjectFieldNames(node, schema)
	case []any:
		if schema.Items == nil {
			return nil
		}
		for _, item := range node {
			if err := checkFieldNames(item, schema.Items.Value); err != nil {
				return err
			}
		}
	}
	return nil
}

func checkObjectFieldNames(object map[string]any, schema *openapi3.Schema) error {
	for name, property := range listProperties(schema) {
		for key := range object {
			if key != name && strings.EqualFold(key, name) {
				return apperror.NewInvalidField(key, "Write this field's name as "+name+".")
			}
		}
		if err := checkFieldNames(object[name], property.Value); err != nil {
			return err
		}
	}
	return nil
}

func listProperties(schema *openapi3.Schema) openapi3.Schemas {
	properties := openapi3.Schemas{}
	maps.Copy(properties, schema.Properties)
	for _, part := range schema.AllOf {
		maps.Copy(properties, listProperties(part.Value))
	}
	return properties
}
