package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

// callEveryOperation sends each operation with no body and an unknown id, and returns the statuses.
func callEveryOperation(t *testing.T, client *apitest.Client) map[*openapi3.Operation]int {
	t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	statuses := map[*openapi3.Operation]int{}
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			statuses[operation] = client.SendJSON(method, strings.ReplaceAll(path, "{id}", uuid.NewString()), nil).Status
		}
	}
	return statuses
}

func TestEveryOperationEnforcesItsPermissions(t *testing.T) {
	t.Parallel()
	for _, permission := range []string{"manage_users", "manage_catalogue", "issue_permit", "lock", "test", "view"} {
		t.Run(permission, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			client := server.CreateUser(server.CreateProfile(api.Permission(permission)).Name)

			for operation, status := range callEveryOperation(t, client) {
				allowed, isRestricted := operation.Extensions["x-permission"].([]any)
				isDenialExpected := isRestricted && !slices.Contains(allowed, any(permission))
				require.Equal(t, isDenialExpected, status == http.StatusForbidden, "%s returned %d", operation.OperationID, status)
			}
		})
	}
}

func TestNoOperationFailsOnUnknownIDOrMissingBody(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for operation, status := range callEveryOperation(t, server.Admin) {
		require.Less(t, status, http.StatusInternalServerError, operation.OperationID)
	}
}

func TestBearerSchemeIgnoresCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.Anonymous.NewRequest(http.MethodGet, "/account", nil)
	request.Header.Set("Authorization", "bearer "+server.Admin.GetAccessToken())

	server.Anonymous.SendRequest(request).RequireStatus(http.StatusOK)
}

func TestInvalidDeviceIDIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, deviceID := range []string{"\xff", strings.Repeat("a", 201)} {
		require.Contains(t, server.Admin.WithDeviceID(deviceID).Get("/account").RequireFieldErrors(), "X-Device-Id")
	}
}

func TestWriteKeyNeedsPermissionOfItsUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateKeyClient(server.CreateUser(apitest.ObserverProfile), api.APIKeyScopePermitsWrite)

	client.Post("/permits", nil).RequireError(http.StatusForbidden, "permission_denied")
}

func TestSpecificationIsServedWithoutToken(t *testing.T) {
	t.Parallel()

	actual := apitest.NewServer(t).Anonymous.Get("/openapi.yaml")

	require.Equal(t, "application/yaml", actual.Header.Get("Content-Type"))
	require.Equal(t, api.SpecYAML, string(actual.Body))
}
