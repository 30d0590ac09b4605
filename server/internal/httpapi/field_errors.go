package httpapi

import (
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
)

const (
	maxFieldErrorCount = 50

	reasonRequired = "This is required."
	reasonInvalid  = "This value is not valid."
)

// collectFieldErrors walks the validator's error tree, and adds a reason for each invalid field to
// fieldErrors. The key of a nested field is its path, such as "steps.2.pointId".
func collectFieldErrors(err error, fieldErrors map[string]string) {
	if err == nil || len(fieldErrors) == maxFieldErrorCount {
		return
	}
	switch node := err.(type) { //nolint:errorlint // errors.As would skip the nodes in between.
	case openapi3.MultiError:
		for _, child := range node {
			collectFieldErrors(child, fieldErrors)
		}
	case *openapi3filter.RequestError:
		if node.Parameter != nil {
			fieldErrors[node.Parameter.Name] = describeParameterError(node)
			return
		}
	case *openapi3.SchemaError:
		if field := strings.Join(node.JSONPointer(), "."); field != "" {
			fieldErrors[field] = describeSchemaError(field, node)
			return
		}
	}
	collectFieldErrors(errors.Unwrap(err), fieldErrors)
}

func describeParameterError(err *openapi3filter.RequestError) string {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return describeSchemaError(err.Parameter.Name, schemaError)
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return reasonRequired
	}
	return reasonInvalid
}

func describeSchemaError(field string, err *openapi3.SchemaError) string {
	schema := err.Schema
	switch err.SchemaField {
	case "required", "nullable":
		return reasonRequired
	case "minLength":
		return fmt.Sprintf("Use at least %d characters.", schema.MinLength)
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case "minItems":
		return fmt.Sprintf("Choose at least %d.", schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("The limit is %d.", *schema.MaxItems)
	case "minimum":
		return fmt.Sprintf("Enter %s or more.", strconv.FormatFloat(*schema.Min, 'f', -1, 64))
	case "maximum":
		return fmt.Sprintf("Enter %s or less.", strconv.FormatFloat(*schema.Max, 'f', -1, 64))
	case "enum":
		return "Choose one of the listed options."
	case "pattern":
		return describePatternError(field, fmt.Sprint(err.Value))
	}
	switch {
	case schema.Format == "date", schema.Format == "date-time":
		return "Enter a valid date."
	case schema.Type.Is(openapi3.TypeNumber):
		return "Enter a number."
	case schema.Type.Is(openapi3.TypeInteger):
		return "Enter a whole number."
	default:
		return reasonInvalid
	}
}

func describePatternError(field, value string) string {
	switch {
	case strings.TrimSpace(value) == "":
		return reasonRequired
	case field == "email":
		return "Enter an e-mail address, such as name@example.com."
	case strings.ContainsRune(value, 0):
		return "This contains a character that cannot be saved."
	default:
		return reasonInvalid
	}
}
