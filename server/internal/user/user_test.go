package user_test

import (
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func postUser(server *apitest.Server, changes apitest.Object) *apitest.Response {
	body := apitest.Object{"name": "Ana Silva", "email": "ana@example.com", "profileId": server.GetProfile(apitest.LockerProfile).ID}
	maps.Copy(body, changes)
	return server.Admin.Post("/users", body)
}

func TestCreateUserNormalizesText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := apitest.Decode[api.User](postUser(server, apitest.Object{"name": " Ana Silva ", "email": " Ana@Example.com ", "phone": " "}))

	require.Equal(t, "Ana Silva", actual.Name)
	require.Equal(t, "ana@example.com", actual.Email)
	require.Nil(t, actual.Phone)
}

func TestCreateUserRefusesDuplicateEmailInOtherCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := postUser(server, apitest.Object{"email": "ADMINISTRATOR@example.com"}).RequireError(http.StatusConflict, "duplicate_email")

	require.Equal(t, &map[string]string{"email": "Someone already has this e-mail address."}, actual.FieldErrors)
}

func TestCreateUserRefusesUnknownProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := postUser(server, apitest.Object{"profileId": uuid.New()}).RequireFieldErrors()

	require.Equal(t, map[string]string{"profileId": "This profile no longer exists. Choose another."}, actual)
}

func TestCreateUserRefusesPasswordOver72Bytes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := postUser(server, apitest.Object{"password": strings.Repeat("é", 37)}).RequireFieldErrors()

	require.Equal(t, map[string]string{"password": "Choose a shorter password."}, actual)
}

func TestUpdateUserStoresContactDetails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)

	server.UpdateUser(worker, apitest.Object{"email": "Ana@example.com", "phone": " +44 7700 900123 "}).RequireStatus(http.StatusOK)

	actual := apitest.Decode[api.UserDetail](server.Admin.Get("/users/" + worker.User.ID.String())).User
	require.Equal(t, "ana@example.com", actual.Email)
	require.Equal(t, new("+44 7700 900123"), actual.Phone)
}

func TestGetUserReportsUnknownID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Admin.Get("/users/"+uuid.NewString()).RequireError(http.StatusNotFound, "not_found")
}

func TestLastAdministratorCannotBeDisabled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.UpdateUser(server.Admin, apitest.Object{"active": false}).RequireError(http.StatusConflict, "last_administrator")

	server.Admin.Get("/users").RequireStatus(http.StatusOK)
}

func TestLastAdministratorCannotBeDemoted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	observer := server.GetProfile(apitest.ObserverProfile)

	server.UpdateUser(server.Admin, apitest.Object{"profileId": observer.ID}).RequireError(http.StatusConflict, "last_administrator")
}

func TestAdministratorWithoutPasswordCannotBeTheLast(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	postUser(server, apitest.Object{"profileId": server.Admin.User.ProfileID}).RequireStatus(http.StatusCreated)

	server.UpdateUser(server.Admin, apitest.Object{"active": false}).RequireError(http.StatusConflict, "last_administrator")
}

func TestConcurrentDisablingLeavesOneAdministrator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deputy := server.CreateUser(apitest.AdministratorProfile)

	var group sync.WaitGroup
	group.Go(func() { server.UpdateUser(server.Admin, apitest.Object{"active": false}) })
	group.Go(func() { server.UpdateUser(deputy, apitest.Object{"active": false}) })
	group.Wait()

	administratorCount, err := server.DB.CountAdministrators(t.Context())
	require.NoError(t, err)
	require.EqualValues(t, 1, administratorCount)
}
