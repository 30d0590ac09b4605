package user_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestDefaultProfilesMatchTheFiveJobs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := map[string][]api.Permission{}
	for _, profile := range apitest.Decode[api.ProfileList](server.Admin.Get("/profiles")).Items {
		actual[profile.Name] = profile.Permissions
	}

	require.Equal(t, map[string][]api.Permission{
		"Administrator":     {"manage_users", "manage_catalogue", "issue_permit", "lock", "test", "view"},
		"Safety planner":    {"manage_catalogue", "view"},
		"Permit issuer":     {"issue_permit", "view"},
		"Authorised locker": {"lock", "test", "view"},
		"Observer":          {"view"},
	}, actual)
}

func TestCreateProfileRemovesRepeatedPermissions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := server.CreateProfile("lock", "view", "lock")

	require.Equal(t, []api.Permission{"lock", "view"}, actual.Permissions)
}

func TestCreateProfileRefusesDuplicateNameInOtherCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Admin.Post("/profiles", apitest.Object{"name": " observer ", "permissions": []string{}})

	response.RequireError(http.StatusConflict, "duplicate_name")
}

func TestUpdateProfileChangesPermissionsOfItsUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)

	server.Admin.Put("/profiles/"+worker.User.ProfileID.String(), apitest.Object{"name": "Tester", "permissions": []string{"test"}}).RequireStatus(http.StatusOK)

	require.Equal(t, []api.Permission{"test"}, apitest.Decode[api.Account](worker.Get("/account")).Permissions)
}

func TestUpdateProfileCannotDemoteLastAdministrator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Admin.Put("/profiles/"+server.Admin.User.ProfileID.String(), apitest.Object{"name": "Administrator", "permissions": []string{"view"}})

	response.RequireError(http.StatusConflict, "last_administrator")
}

func TestDeleteProfileRemovesUnusedProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Admin.Delete("/profiles/" + server.GetProfile(apitest.ObserverProfile).ID.String()).RequireStatus(http.StatusNoContent)

	require.Len(t, apitest.Decode[api.ProfileList](server.Admin.Get("/profiles")).Items, 4)
}

func TestDeleteProfileRefusesProfileInUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)

	server.Admin.Delete("/profiles/"+worker.User.ProfileID.String()).RequireError(http.StatusConflict, "record_in_use")
}
