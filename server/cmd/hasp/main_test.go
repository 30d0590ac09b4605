package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

var createAdminArgs = []string{"create-admin", "--email", "Ana@Example.com", "--name", "Ana Silva"}

func TestCreateAdminCreatesUserWhoCanSignIn(t *testing.T) {
	server := apitest.NewServer(t)
	t.Setenv("DATABASE_URL", server.Pool.Config().ConnString())

	require.NoError(t, runCommand(t.Context(), createAdminArgs, strings.NewReader(apitest.Password+"\r\n")))

	require.Equal(t, "Administrator", server.SignIn(api.User{Email: "ana@example.com"}).User.ProfileName)
}

func TestCreateAdminRefusesShortPassword(t *testing.T) {
	err := runCommand(t.Context(), createAdminArgs, strings.NewReader("hunter2\n"))

	require.EqualError(t, err, "invalid password: minimum string length is 10")
}

func TestMigrateAcceptsMigratedDatabase(t *testing.T) {
	t.Setenv("DATABASE_URL", apitest.CreateDatabase(t))

	require.NoError(t, runCommand(t.Context(), []string{"migrate"}, nil))
}

func TestServeHasNoDefaultSecret(t *testing.T) {
	t.Setenv("DATABASE_URL", apitest.CreateDatabase(t))
	t.Setenv("JWT_SECRET", "")

	require.ErrorContains(t, runCommand(t.Context(), []string{"serve"}, nil), "JWT_SECRET")
}

func TestServeRefusesShortSecret(t *testing.T) {
	t.Setenv("DATABASE_URL", apitest.CreateDatabase(t))
	t.Setenv("JWT_SECRET", "secret")

	require.EqualError(t, runCommand(t.Context(), []string{"serve"}, nil), "JWT_SECRET has 6 bytes; the minimum is 32")
}

func TestUnknownCommandIsReported(t *testing.T) {
	require.ErrorContains(t, runCommand(t.Context(), []string{"start"}, nil), `unknown command "start"`)
}
