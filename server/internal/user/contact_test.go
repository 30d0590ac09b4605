package user_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestUserSetsOwnPhone(t *testing.T) {
	t.Parallel()
	worker := apitest.NewServer(t).CreateUser(apitest.LockerProfile)

	apitest.Decode[api.User](worker.Put("/account", apitest.Object{"phone": " +44 7700 900123 "}))

	require.Equal(t, new("+44 7700 900123"), getDetail(worker).User.Phone)
}

func TestUserCannotChangeOwnNameAddressOrProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateUser(apitest.LockerProfile)

	actual := apitest.Decode[api.User](worker.Put("/account", apitest.Object{
		"name": "Someone Else", "email": "else@example.com", "profileId": server.Admin.User.ProfileID,
	}))

	require.Equal(t, worker.User, actual)
}
