package user_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func listUsers(server *apitest.Server, query string) api.UserList {
	return apitest.Decode[api.UserList](server.Admin.Get("/users?" + query))
}

func listNames(page api.UserList) []string {
	names := []string{}
	for _, summary := range page.Items {
		names = append(names, summary.User.Name)
	}
	return names
}

func createCertifiedUser(server *apitest.Server, name, validTo string) *apitest.Client {
	worker := server.CreateNamedUser(name, apitest.LockerProfile)
	server.AddHealthCertificate(worker, true, "2026-01-01", validTo)
	return worker
}

func TestListUsersPagesByNameIgnoringCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, name := range []string{"Zoe", "bea", "bea"} {
		server.CreateNamedUser(name, apitest.LockerProfile)
	}

	firstPage := listUsers(server, "limit=2")
	secondPage := listUsers(server, "limit=2&cursor="+*firstPage.NextCursor)

	require.Equal(t, []string{"Administrator", "bea"}, listNames(firstPage))
	require.Equal(t, []string{"bea", "Zoe"}, listNames(secondPage))
	require.Nil(t, secondPage.NextCursor)
}

func TestListUsersMatchesSearchAsPlainText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateNamedUser("Ana Silva", apitest.LockerProfile)
	server.CreateNamedUser("Émile Roy", apitest.LockerProfile)

	for search, expected := range map[string][]string{
		"+SILV+":         {"Ana Silva"},
		"%C3%A9mile":     {"Émile Roy"},
		"administrator@": {"Administrator"},
		"%25":            {},
	} {
		require.Equal(t, expected, listNames(listUsers(server, "search="+search)), "search=%s", search)
	}
}

func TestListUsersIgnoresEmptySearch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.Equal(t, []string{"Administrator"}, listNames(listUsers(server, "search=")))
}

func TestListUsersAppliesFilter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createCertifiedUser(server, "Ended yesterday", "2027-01-07")
	createCertifiedUser(server, "Ends today", "2027-01-08")
	createCertifiedUser(server, "In 30 days", "2027-02-07")
	createCertifiedUser(server, "In 31 days", "2027-02-08")
	server.UpdateUser(createCertifiedUser(server, "Retired", "2026-06-01"), apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	for filter, expected := range map[string][]string{
		"expired":  {"Ended yesterday"},
		"expiring": {"Ends today", "In 30 days"},
		"disabled": {"Retired"},
	} {
		require.Equal(t, expected, listNames(listUsers(server, "limit=2&filter="+filter)), "filter=%s", filter)
	}
}

func TestDateFilterFindsUsersBeyondFirstBatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createCertifiedUser(server, "Ana", "2027-01-07")
	createCertifiedUser(server, "Zoe", "2027-01-07")
	_, err := server.Pool.Exec(t.Context(), `
		INSERT INTO users (name, email, profile_id, created_at)
		SELECT 'Worker', number || '@example.com', $1, now() FROM generate_series(1, 600) AS number`,
		server.GetProfile(apitest.LockerProfile).ID)
	require.NoError(t, err)

	require.Equal(t, []string{"Ana", "Zoe"}, listNames(listUsers(server, "filter=expired")))
}

func TestListUsersReportsNearestEndDates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, expiresAt := range []string{"2026-03-01", "2026-12-01", "2027-01-20", "2027-01-25"} {
		server.AddTraining(server.Admin, expiresAt, api.EnergyTypeElectrical)
	}

	actual := listUsers(server, "").Items[0]

	require.Equal(t, "2026-12-01", actual.ExpiredOn.String())
	require.Equal(t, "2027-01-20", actual.ExpiresOn.String())
}

func TestListUsersIgnoresExpiredTrainingThatWasRenewed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expired := server.AddTraining(server.Admin, "2026-12-01", api.EnergyTypeElectrical)
	postTraining(server, apitest.Object{"qualificationTypeId": expired.QualificationTypeID, "issuedAt": "2026-12-01"}).RequireStatus(http.StatusCreated)

	require.Empty(t, listUsers(server, "filter=expired").Items)
}
