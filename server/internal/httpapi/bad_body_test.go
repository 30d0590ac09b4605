package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/internal/apitest"
)

const placeholder = "<replaced value>"

// invalidValues holds JSON text that no field accepts.
var invalidValues = []string{`{"a":1}`, "1e999", strings.Repeat("[", 100) + strings.Repeat("]", 100)}

// listExtremeValues returns JSON text of the same type as validValue. A field may accept some of it.
func listExtremeValues(validValue any) []string {
	switch value := validValue.(type) {
	case uuid.UUID:
		return quoteAll(uuid.NewString(), uuid.Nil.String(), "urn:uuid:"+value.String(), `\u0000`)
	case time.Time:
		return quoteAll("0000-01-01T00:00:00Z", "0000-01-01T00:00:00+14:00", "0001-01-01T00:00:00Z",
			"9999-12-31T23:59:59.999999999Z", "9999-12-31T23:59:59-12:00", "2027-06-01T00:00:00+24:00")
	case int, float64:
		return []string{"-1", "-0", "1.0", "5e-324", "2147483647", "2147483648", "9223372036854775807", "9223372036854775808", "1e308"}
	case bool:
		return []string{"false"}
	case string:
		if _, err := time.Parse(time.DateOnly, value); err == nil {
			return quoteAll("0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30")
		}
	}
	return quoteAll("", `a\u0000@b`, "a\xff@b", `\ud800`, `\u00a0`, strings.Repeat("🔒", 40), "/media/"+strings.Repeat("-", 36))
}

func quoteAll(texts ...string) []string {
	return lo.Map(texts, func(text string, _ int) string { return `"` + text + `"` })
}

// listLeaves returns the scalars in value by path, such as "/steps/0/id". Of an array, it visits
// only the first item.
func listLeaves(value any, path string) map[string]any {
	switch node := value.(type) {
	case object:
		leaves := map[string]any{}
		for key, child := range node {
			leaves = lo.Assign(leaves, listLeaves(child, path+"/"+key))
		}
		return leaves
	case []any:
		return listLeaves(node[0], path+"/0")
	default:
		return map[string]any{path: value}
	}
}

// insertPlaceholder returns a copy of value with placeholder at the leaf that keys lead to.
func insertPlaceholder(value any, keys []string) any {
	switch node := value.(type) {
	case object:
		return lo.Assign(node, object{keys[0]: insertPlaceholder(node[keys[0]], keys[1:])})
	case []any:
		return append([]any{insertPlaceholder(node[0], keys[1:])}, node[1:]...)
	default:
		return placeholder
	}
}

// replaceLeaf edits the encoded body, because json.Marshal would repair invalid UTF-8.
func replaceLeaf(body object, path, jsonText string) string {
	encoded := lo.Must(json.Marshal(insertPlaceholder(body, strings.Split(path, "/")[1:])))
	return strings.Replace(string(encoded), string(lo.Must(json.Marshal(placeholder))), jsonText, 1)
}

// requireReadable reads the lists that would contain a stored value that cannot be encoded again.
func (f *inputFixture) requireReadable() {
	for _, path := range []string{
		"/sync", "/audit-log?limit=200", "/users", "/users/" + f.worker.ID.String(), "/permits?limit=200",
		apitest.BuildPermitPath(f.permit, "/events?limit=200"),
	} {
		f.Admin.Get(path).RequireStatus(http.StatusOK)
	}
}

func TestBadFieldValueNeverCausesServerError(t *testing.T) {
	t.Parallel()
	for _, endpoint := range listJSONEndpoints() {
		t.Run(endpoint.OperationID, func(t *testing.T) {
			t.Parallel()
			f := newInputFixture(t)
			buildRequest := f.listRequestBuilders()[endpoint.OperationID]
			require.NotNil(t, buildRequest, "add the operation to listRequestBuilders")
			valid := buildRequest()
			response := f.Admin.SendJSON(endpoint.method, endpoint.buildPath(valid.id.String()), valid.body)
			require.Less(t, response.Status, http.StatusMultipleChoices, "the valid request returned %s", response.Body)

			for path, validValue := range listLeaves(valid.body, "") {
				for _, value := range invalidValues {
					response := endpoint.sendBody(f.Admin, valid.id, replaceLeaf(valid.body, path, value))
					assert.Equal(t, http.StatusUnprocessableEntity, response.Status, "%s = %s", path, value)
				}
				for _, value := range append(listExtremeValues(validValue), "null") {
					request := buildRequest()
					response := endpoint.sendBody(f.Admin, request.id, replaceLeaf(request.body, path, value))
					assert.Less(t, response.Status, http.StatusInternalServerError, "%s = %s", path, value)
				}
			}
			f.requireReadable()
		})
	}
}

func TestEveryOperationRefusesOversizedBody(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	body := "{}" + strings.Repeat(" ", 2<<20)

	for _, endpoint := range listJSONEndpoints() {
		assert.Equal(t, http.StatusRequestEntityTooLarge, endpoint.sendBody(server.Admin, uuid.New(), body).Status, endpoint.OperationID)
	}
}

func TestEveryOperationRefusesDeepNesting(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, depth := range []int{9_000, 100_000} {
		body := strings.Repeat("[", depth) + strings.Repeat("]", depth)
		for _, endpoint := range listJSONEndpoints() {
			assert.Equal(t, http.StatusUnprocessableEntity, endpoint.sendBody(server.Admin, uuid.New(), body).Status, endpoint.OperationID)
		}
	}
}
