package permit_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

const writeScope = api.APIKeyScopePermitsWrite

func TestKeyCannotStartIsolatingPermit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createLockedPermit()
	client := f.CreateKeyClient(f.issuer, writeScope)

	client.Post(apitest.BuildPermitPath(permit, "/start"), nil).RequireError(http.StatusConflict, "invalid_state")
	client.SendAction(permit, apitest.Object{"type": "start"}).RequireError(http.StatusConflict, "invalid_state")

	require.Equal(t, api.PermitStateIsolating, f.getPermit(permit).State)
}

func TestKeyStartsReadyPermit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createReadyPermit()

	actual := decodePermit(f.CreateKeyClient(f.issuer, writeScope).Post(apitest.BuildPermitPath(permit, "/start"), nil))

	require.Equal(t, api.PermitStateInProgress, actual.State)
}

func TestKeyWithoutUserReadsPointStates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := apitest.BuildPermitPath(f.createLockedPermit(), "/points")

	actual := apitest.Decode[api.PermitPointList](f.CreateKeyClient(nil, api.APIKeyScopePermitsRead).Get(path)).Items

	require.Equal(t, api.PointStateLocked, actual[0].State)
}

func TestEventNamesKeyAndItsUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createIsolatingPermit()
	key := f.CreateAPIKey(f.worker, writeScope)

	requireOK(f.NewTokenClient(key.Key).ApplyLock(permit, f.breaker.ID))

	actual := f.getOnlyEvent(permit, api.PermitEventTypeLockApplied)
	require.Equal(t, f.worker.User.ID, actual.UserID)
	require.Equal(t, &key.Name, actual.APIKeyName)
}

func TestKeyNeedsQualificationsOfItsUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	untrained := f.CreateUser(apitest.LockerProfile)
	permit := f.createIsolatingPermit(untrained)

	f.CreateKeyClient(untrained, writeScope).ApplyLock(permit, f.breaker.ID).RequireError(http.StatusUnprocessableEntity, "training_missing")
}

func TestKeyOfAdministratorCannotOverride(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createLockedPermit()

	response := f.CreateKeyClient(f.Admin, writeScope).RemoveLock(permit, f.breaker.ID, f.buildOverrideFields(permit))

	response.RequireError(http.StatusUnprocessableEntity, "not_lock_owner")
	require.Len(t, f.listBreakerLocks(permit), 1)
}
