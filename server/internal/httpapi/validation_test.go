package httpapi_test

import (
	"net/http"
	"runtime"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hasp/server/internal/apitest"
)

func TestEveryInvalidFieldIsReportedInUsersWords(t *testing.T) {
	t.Parallel()
	id := uuid.NewString()
	cases := map[string]struct {
		method, path string
		body         any
		expected     map[string]string
	}{
		"text": {
			http.MethodPost, "/users",
			apitest.Object{"name": "  ", "email": "ana", "phone": strings.Repeat("1", 121), "password": "short"},
			map[string]string{
				"name":      "This is required.",
				"email":     "Enter an e-mail address, such as name@example.com.",
				"phone":     "Use at most 120 characters.",
				"password":  "Use at least 10 characters.",
				"profileId": "This is required.",
			},
		},
		"NUL, enum and range": {
			http.MethodPost, "/qualification-types",
			apitest.Object{"name": "a\x00b", "energyTypes": []string{"thermal", "nuclear"}, "validityDays": 0},
			map[string]string{
				"name":          "This contains a character that cannot be saved.",
				"energyTypes.1": "Choose one of the listed options.",
				"validityDays":  "Enter 1 or more.",
			},
		},
		"formats": {
			http.MethodPost, "/users/" + id + "/trainings",
			apitest.Object{"qualificationTypeId": "7", "issuedAt": "2027-02-30"},
			map[string]string{"qualificationTypeId": "This value is not valid.", "issuedAt": "Enter a valid date."},
		},
		"instant after year 9999": {
			http.MethodPost, "/permits/" + id + "/extend",
			apitest.Object{"plannedEnd": "9999-12-31T23:00:00-05:00"},
			map[string]string{"plannedEnd": "Enter a valid date."},
		},
		"allOf": {
			http.MethodPut, "/test-points/" + id,
			apitest.Object{"code": "T-101", "method": nil, "expectedValue": "0,3", "version": 1.5},
			map[string]string{"method": "This is required.", "expectedValue": "Enter a number.", "version": "Enter a whole number."},
		},
		"query": {
			http.MethodGet, "/users?limit=201&search=%00", nil,
			map[string]string{"limit": "Enter 200 or less.", "search": "This contains a character that cannot be saved."},
		},
		"missing query":  {http.MethodGet, "/eligibility", nil, map[string]string{"siteId": "This is required."}},
		"path parameter": {http.MethodGet, "/users/7", nil, map[string]string{"id": "This value is not valid."}},
		"cursor":         {http.MethodGet, "/users?cursor=7", nil, map[string]string{"cursor": "This list is out of date. Reload it."}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)

			actual := server.Admin.SendJSON(testCase.method, testCase.path, testCase.body).RequireFieldErrors()

			require.Equal(t, testCase.expected, actual)
		})
	}
}

func TestRequiredTextOfUnicodeSpacesIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	fieldsByPath := map[string]string{"/users": "name", "/permits": "title", "/equipment": "code", "/test-points": "method"}

	for path, field := range fieldsByPath {
		actual := server.Admin.Post(path, apitest.Object{field: " \v\u0085\u00a0\u2028\u3000"}).RequireFieldErrors()

		require.Equal(t, "This is required.", actual[field], path)
	}
}

func TestUnreadableBodyIsRefusedWithoutEchoingIt(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous

	for _, body := range []string{"", `{"password": "hunter2"`, `["hunter2"]`, "null"} {
		response := client.SendRequest(client.NewRequest(http.MethodPost, "/auth/login", []byte(body)))

		require.JSONEq(t, `{"code": "invalid_request", "reason": "The request could not be read."}`, string(response.Body))
	}
}

func TestQueryWithInvalidUTF8IsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Admin.Get("/users?search=%FF").RequireError(http.StatusUnprocessableEntity, "invalid_request")
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Admin.Post("/profiles", apitest.Object{"name": strings.Repeat("a", 2<<20)})

	actual := response.RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
	require.Equal(t, "This is too large to send. The limit is 2 MB.", actual.Reason)
}

func TestBodyWithTooManyItemsIsRefusedBeforeValidation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Admin.Put("/equipment/"+uuid.NewString()+"/tree", apitest.Object{"steps": make([]struct{}, 100_000)})

	actual := response.RequireError(http.StatusUnprocessableEntity, "invalid_request")
	require.Equal(t, "This has too many items to send.", actual.Reason)
}

func TestFieldNameInOtherCaseIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	step := apitest.Object{"id": uuid.New(), "order": 0, "kind": "lock", "pointId": uuid.New(), "Instruction": "\x00"}

	actual := server.Admin.Put("/equipment/"+uuid.NewString()+"/tree", apitest.Object{"steps": []any{step}}).RequireFieldErrors()

	require.Equal(t, map[string]string{"Instruction": "Write this field's name as instruction."}, actual)
}

// Not parallel, because it measures the whole process.
func TestDeepNestingIsRefusedWithLittleMemory(t *testing.T) {
	client := apitest.NewServer(t).Admin
	body := `{"name":` + strings.Repeat("[", 9_000) + strings.Repeat("]", 9_000) + "}"
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)

	client.SendRequest(client.NewRequest(http.MethodPost, "/energy-points", []byte(body))).RequireStatus(http.StatusUnprocessableEntity)

	runtime.ReadMemStats(&after)
	require.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(20<<20))
}
