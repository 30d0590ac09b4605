package user_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

// lockBreaker has worker apply padlock 17 to Q-101 under a new permit.
func lockBreaker(server *apitest.Server, worker *apitest.Client) (api.Permit, api.EnergyPoint) {
	pump := server.CreateEquipment(server.CreateSite("Riverside Mill"), "P-101")
	breaker := server.CreateEnergyPoint(pump, "Q-101", api.EnergyTypeElectrical)
	server.PublishTree(pump, server.CreateTestPoint(breaker, "T-101"))
	permit := server.Admin.CreateReleasedPermit(pump, worker)
	worker.ApplyLock(permit, breaker.ID, apitest.Object{"lockNumber": "17"}).RequireStatus(http.StatusOK)
	return permit, breaker
}

func TestDetailListsLocksOfDisabledUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateQualifiedWorker()
	lockBreaker(server, worker)

	server.UpdateUser(worker, apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	actual := apitest.Decode[api.UserDetail](server.Admin.Get("/users/" + worker.User.ID.String())).Locks
	require.Len(t, actual, 1)
	require.Equal(t, "WP-2027-0001", actual[0].PermitNumber)
	require.Equal(t, "Q-101", actual[0].PointCode)
	require.Equal(t, new("17"), actual[0].LockNumber)
}

func TestDetailOmitsRemovedLock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateQualifiedWorker()
	permit, breaker := lockBreaker(server, worker)

	worker.RemoveLock(permit, breaker.ID).RequireStatus(http.StatusOK)

	require.Empty(t, getDetail(worker).Locks)
}
