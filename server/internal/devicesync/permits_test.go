package devicesync_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

// createRestrictedPhone returns the phone of a user who, lacking view, reads only their own permits.
func (f *fixture) createRestrictedPhone() *device {
	return &device{client: f.CreateUser(f.CreateProfile(api.PermissionLock).Name)}
}

func (f *fixture) createOpenPermit(assignee *apitest.Client) api.Permit {
	f.PublishTree(f.pump, f.voltage)
	return f.Admin.CreateReleasedPermit(f.pump, assignee)
}

func (f *fixture) reassignPermit(permit api.Permit, assignee *apitest.Client) api.Permit {
	body := apitest.Object{"assignedUserIds": []uuid.UUID{assignee.User.ID}}
	return apitest.Decode[api.Permit](f.Admin.Put(apitest.BuildPermitPath(permit, "/assignees"), body))
}

func TestNewAssignmentAddsPermitToList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createOpenPermit(f.worker)
	phone := f.createRestrictedPhone()
	require.Equal(t, &[]api.PermitVersion{}, phone.fetchPage().Permits)

	permit = f.reassignPermit(permit, phone.client)

	assert.Equal(t, &[]api.PermitVersion{{ID: permit.ID, Version: permit.Version}}, phone.fetchPage().Permits)
}

func TestRemovedAssignmentRemovesPermitFromList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone := f.createRestrictedPhone()
	permit := f.createOpenPermit(phone.client)
	require.Len(t, *phone.fetchPage().Permits, 1)

	f.reassignPermit(permit, f.worker)

	assert.Equal(t, &[]api.PermitVersion{}, phone.fetchPage().Permits)
}

func TestViewPermissionListsOtherUsersPermits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	permit := f.createOpenPermit(f.Admin)

	assert.Equal(t, &[]api.PermitVersion{{ID: permit.ID, Version: permit.Version}}, f.phone.fetchPage().Permits)
}

func TestUnchangedPermitListIsOmitted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createOpenPermit(f.worker)
	f.phone.fetchPage()

	assert.Nil(t, f.phone.fetchPage().Permits)
}

func TestListIsSentForPermitOpenedAndCancelledBetweenSyncs(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.phone.fetchPage()

	permit := f.createOpenPermit(f.worker)
	f.Admin.Post(apitest.BuildPermitPath(permit, "/cancel"), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, &[]api.PermitVersion{}, f.phone.fetchPage().Permits)
}

func TestSnapshotHasPermitAndItsPoints(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createOpenPermit(f.worker)
	points := apitest.Decode[api.PermitPointList](f.worker.Get(apitest.BuildPermitPath(permit, "/points"))).Items

	actual := apitest.Decode[api.PermitSnapshotList](f.worker.Get("/sync/permits?ids=" + permit.ID.String()))

	assert.Equal(t, []api.PermitSnapshot{{Permit: permit, Points: points}}, actual.Items)
}

func TestSnapshotsOmitUnreadableAndUnknownPermits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createOpenPermit(f.worker)

	response := f.createRestrictedPhone().client.Get("/sync/permits?ids=" + permit.ID.String() + "," + uuid.NewString())

	assert.Empty(t, apitest.Decode[api.PermitSnapshotList](response).Items)
}
