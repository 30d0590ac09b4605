package permit_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func listNotices(client *apitest.Client) []api.OverrideNotice {
	return apitest.Decode[api.Changes](client.Get("/sync")).Account.Notices
}

// overrideWorkersLock returns the notice that the worker receives.
func (f *fixture) overrideWorkersLock(permit api.Permit) api.OverrideNotice {
	requireOK(f.Admin.RemoveLock(permit, f.breaker.ID, apitest.Object{"lockId": f.listBreakerLocks(permit)[0].ID, "overrideReason": "Off site"}))
	notices := listNotices(f.worker)
	require.Len(f.t, notices, 1)
	return notices[0]
}

func TestOverrideGivesOwnerNotice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createLockedPermit()

	actual := f.overrideWorkersLock(permit)

	assert.Equal(t, api.OverrideNotice{
		ID: actual.ID, PermitID: permit.ID, PermitNumber: "WP-2027-0001", PointCode: "Q-101",
		RemovedByName: "Administrator", Reason: "Off site", At: apitest.StartTime,
	}, actual)
}

func TestOverrideNamesOwnerInHistory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createLockedPermit()

	f.overrideWorkersLock(permit)

	assert.Equal(t, &f.worker.User.Name, f.getOnlyEvent(permit, "lock_overridden").Payload.LockOwnerName)
}

func TestOverrideRefusesBlankReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Admin.RemoveLock(f.createLockedPermit(), f.breaker.ID, apitest.Object{"overrideReason": "  "})

	response.RequireError(http.StatusUnprocessableEntity, "reason_required")
}

func TestAcknowledgedNoticeIsNoLongerListed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	notice := f.overrideWorkersLock(f.createLockedPermit())

	f.worker.Post("/notices/"+notice.ID.String()+"/acknowledge", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listNotices(f.worker))
}

func TestOnlyOwnerAcknowledgesNotice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	notice := f.overrideWorkersLock(f.createLockedPermit())

	f.Admin.Post("/notices/"+notice.ID.String()+"/acknowledge", nil).RequireError(http.StatusNotFound, "not_found")
}
