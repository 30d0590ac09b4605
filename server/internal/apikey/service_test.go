package apikey_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

const readScope = api.APIKeyScopePermitsRead

func listKeys(server *apitest.Server) []api.APIKey {
	return apitest.Decode[api.APIKeyList](server.Admin.Get("/api-keys")).Items
}

func postReadKey(server *apitest.Server, name string) *apitest.Response {
	return server.Admin.Post("/api-keys", apitest.Object{"name": name, "scopes": []string{"permits:read"}})
}

func TestListDescribesKey(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issuer := server.CreateNamedUser("Grace Okafor", apitest.IssuerProfile)

	created := apitest.Decode[api.CreatedAPIKey](server.Admin.Post("/api-keys", apitest.Object{
		"name": " Maintenance system ", "scopes": []string{"permits:write", "permits:write"}, "userId": issuer.User.ID,
	}))

	require.Equal(t, []api.APIKey{{
		ID:            created.ID,
		Name:          "Maintenance system",
		Prefix:        created.Key[:9],
		Scopes:        api.APIKeyScopes{"permits:write"},
		UserID:        &issuer.User.ID,
		UserName:      new("Grace Okafor"),
		CreatedAt:     apitest.StartTime,
		CreatedByName: "Administrator",
	}}, listKeys(server))
}

func TestDatabaseHoldsOnlyPrefixOfKey(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	key := server.CreateAPIKey(nil, readScope)

	actual := server.DumpDatabase()

	require.Contains(t, actual, key.Prefix)
	require.NotContains(t, actual, key.Key[len(key.Prefix):])
}

func TestInvalidKeyInputIsFieldError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	cases := []struct {
		input         apitest.Object
		expectedField string
	}{
		{apitest.Object{"name": "\u00a0", "scopes": []string{"permits:read"}}, "name"},
		{apitest.Object{"name": "CMMS", "scopes": []string{}}, "scopes"},
		{apitest.Object{"name": "CMMS", "scopes": []string{"permits:write"}}, "userId"},
		{apitest.Object{"name": "CMMS", "scopes": []string{"permits:write"}, "userId": uuid.New()}, "userId"},
	}

	for _, testCase := range cases {
		require.Contains(t, server.Admin.Post("/api-keys", testCase.input).RequireFieldErrors(), testCase.expectedField)
	}
}

func TestDuplicateKeyNameIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	postReadKey(server, "CMMS").RequireStatus(http.StatusCreated)

	postReadKey(server, " cmms").RequireError(http.StatusConflict, "duplicate_name")
}

func TestNameOfRevokedKeyCanBeReused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	revoked := server.RevokeAPIKey(server.CreateAPIKey(nil, readScope))

	postReadKey(server, revoked.Name).RequireStatus(http.StatusCreated)
}

func TestListHasRevokedKeysLast(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateAPIKey(nil, readScope)
	server.Clock.Advance(time.Minute)

	server.RevokeAPIKey(server.CreateAPIKey(nil, readScope))

	require.Equal(t, []bool{false, true}, lo.Map(listKeys(server), func(key api.APIKey, _ int) bool { return key.Revoked }))
}

func TestRepeatedRevocationKeepsFirstTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	key := server.CreateAPIKey(nil, readScope)
	server.RevokeAPIKey(key)
	server.Clock.Advance(time.Hour)

	require.Equal(t, &apitest.StartTime, server.RevokeAPIKey(key).RevokedAt)
}

func TestLastUseIsRecordedAtMostOncePerMinute(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateKeyClient(nil, readScope)

	var actual []string
	for range 3 {
		client.Get("/permits").RequireStatus(http.StatusOK)
		actual = append(actual, listKeys(server)[0].LastUsedAt.Format(time.TimeOnly))
		server.Clock.Advance(30 * time.Second)
	}

	require.Equal(t, []string{"12:00:00", "12:00:00", "12:01:00"}, actual)
}

func TestUnknownKeyIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewTokenClient(server.CreateAPIKey(nil, readScope).Prefix).Get("/permits").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestKeyOfDisabledUserIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issuer := server.CreateUser(apitest.IssuerProfile)
	client := server.CreateKeyClient(issuer, readScope)

	server.UpdateUser(issuer, apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	client.Get("/permits").RequireError(http.StatusForbidden, "disabled")
}
