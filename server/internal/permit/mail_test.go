package permit_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
	"hasp/server/internal/mail"
)

func (f *fixture) buildOverrideFields(permit api.Permit) apitest.Object {
	return apitest.Object{"lockId": f.listBreakerLocks(permit)[0].ID, "overrideReason": "Left the site with the key"}
}

func (f *fixture) requireRecipients(messages []mail.Message, expected ...*apitest.Client) {
	f.t.Helper()
	require.ElementsMatch(f.t,
		lo.Map(expected, func(client *apitest.Client, _ int) string { return client.User.Email }),
		lo.Map(messages, func(message mail.Message, _ int) string { return message.RecipientAddress }))
}

// runJobsAfter advances the clock, runs the scheduled jobs, and returns only the mail that they queued.
func (f *fixture) runJobsAfter(duration time.Duration) []mail.Message {
	f.DeliverMail()
	f.Clock.Advance(duration)
	f.RunScheduledJobs()
	return f.DeliverMail()
}

func listUniqueSubjects(messages []mail.Message) []string {
	return lo.UniqMap(messages, func(message mail.Message, _ int) string { return message.Subject })
}

func TestReleaseMailsAssigneesWithTimesInSiteZone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mixer := f.CreateEquipment(f.CreateSiteInZone("Osaka Works", "Asia/Tokyo"), "M-301")
	f.PublishTree(mixer, f.CreateTestPoint(f.CreateEnergyPoint(mixer, "Q-301", api.EnergyTypeElectrical), "T-301"))

	f.Admin.CreateReleasedPermit(mixer, f.CreateNamedUser("Ana Silva", apitest.LockerProfile))

	actual := f.DeliverOnlyMessage()
	require.Equal(t, "You are assigned to WP-2027-0001: Replace the seal", actual.Subject)
	require.Equal(t, `Hello Ana Silva,

Administrator has assigned you to a work permit.

Permit: WP-2027-0001, Replace the seal
Equipment: M-301, Process pump
Planned start: Friday 8 January 2027, 21:00 (JST)
Planned end: Saturday 9 January 2027, 05:00 (JST)

Open the permit in Hasp to see which points to lock and test. This message is not permission to start work.
`, actual.Body)
}

func TestDraftMailsNobody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.issuer.CreateDraftPermit(f.pump, f.worker)

	requireOK(f.issuer.Put(apitest.BuildPermitPath(draft, "/assignees"), apitest.Object{"assignedUserIds": []uuid.UUID{f.Admin.User.ID}}))

	require.Empty(t, f.DeliverMail())
}

func TestReassignmentMailsOnlyAddedUsers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createIsolatingPermit()
	f.DeliverMail()

	assigneeIDs := []uuid.UUID{f.worker.User.ID, f.Admin.User.ID}
	requireOK(f.issuer.Put(apitest.BuildPermitPath(permit, "/assignees"), apitest.Object{"assignedUserIds": assigneeIDs}))

	f.requireRecipients(f.DeliverMail(), f.Admin)
}

func TestLockPassAndOwnRemovalWriteNoOutboxRow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createIsolatingPermit()
	expected := f.CountRows("outgoing_mail")

	requireOK(f.worker.ApplyLock(permit, f.breaker.ID))
	requireOK(f.worker.RecordTest(permit, f.voltage.ID, passingValue))
	requireOK(f.worker.RemoveLock(permit, f.breaker.ID))

	require.Equal(t, expected, f.CountRows("outgoing_mail"))
}

func TestFailureMailsIssuerAssigneesAndLockOwners(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createLockedPermit()
	tester := f.CreateQualifiedWorker()
	requireOK(f.issuer.Put(apitest.BuildPermitPath(permit, "/assignees"), apitest.Object{"assignedUserIds": []uuid.UUID{tester.User.ID}}))
	f.DeliverMail()

	requireOK(tester.RecordTest(permit, f.voltage.ID, failingValue))

	f.requireRecipients(f.DeliverMail(), f.issuer, tester, f.worker)
}

func TestFailureDuringWorkMailsOrderToStop(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createStartedPermit()
	f.DeliverMail()

	requireOK(f.worker.RecordTest(permit, f.voltage.ID, failingValue))

	require.Contains(t, f.DeliverMail()[0].Body, `
A zero-energy test has failed, so P-101 may still be energised. Stop the work now, warn the crew and move everyone clear.

Permit: WP-2027-0001, Replace the seal
Equipment: P-101, Process pump
Test: T-101
Reading: 12 V
Reported by: `+f.worker.User.Name+`
Reported at: Friday 8 January 2027, 12:00 (UTC)
`)
}

func TestFailureMailsCrewOfEveryPermitWithThePoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createStartedPermit()
	f.issuer.CreateReleasedPermit(f.createFan(f.CreateTestPoint(f.breaker, "T-102")), f.worker)
	f.DeliverMail()

	requireOK(f.worker.RecordTest(permit, f.voltage.ID, failingValue))

	require.ElementsMatch(t,
		[]string{"STOP WORK: test T-101 failed on P-101 (WP-2027-0001)", "Test T-101 failed on F-201 (WP-2027-0002)"},
		listUniqueSubjects(f.DeliverMail()))
}

func TestRefusedFailureIsMailedOnceDespiteReplay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createReadyPermit()
	offlineFields := buildOfflineFields(permit)
	requireOK(f.sendCommand(permit, "/start"))
	f.DeliverMail()

	for range 2 {
		f.worker.RecordTest(permit, f.voltage.ID, failingValue, offlineFields).RequireError(http.StatusConflict, "permit_state_changed")
	}

	f.requireRecipients(f.DeliverMail(), f.issuer, f.worker)
}

func TestOverrideMailsLockOwnerEvenIfDisabled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := decodeResult(f.worker.ApplyLock(f.createIsolatingPermit(), f.breaker.ID, apitest.Object{"lockNumber": "L-17"})).Permit
	f.DeliverMail()
	requireOK(f.UpdateUser(f.worker, apitest.Object{"active": false}))

	requireOK(f.Admin.RemoveLock(permit, f.breaker.ID, f.buildOverrideFields(permit)))

	actual := f.DeliverOnlyMessage()
	require.Equal(t, f.worker.User.Email, actual.RecipientAddress)
	require.Equal(t, "Your lock on Q-101 was removed (WP-2027-0001)", actual.Subject)
	require.Contains(t, actual.Body, "\nLock number: L-17\nRemoved at: Friday 8 January 2027, 12:00 (UTC)\nReason: Left the site with the key\n")
}

func TestOverduePermitMailsIssuerAndLockOwners(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createLockedPermit(f.Admin)

	actual := f.runJobsAfter(9 * time.Hour)

	f.requireRecipients(actual, f.issuer, f.worker)
	require.Equal(t, []string{"WP-2027-0001 is overdue, with 1 lock still on"}, listUniqueSubjects(actual))
}

func TestOverdueRemindersStartAtPlannedEndAndRepeatDaily(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createLockedPermit()

	var messageCounts []int
	for _, duration := range []time.Duration{7 * time.Hour, 2 * time.Hour, 22 * time.Hour, time.Hour} {
		messageCounts = append(messageCounts, len(f.runJobsAfter(duration)))
	}

	require.Equal(t, []int{0, 2, 0, 2}, messageCounts)
}

func TestOverduePermitWithoutLocksMailsNobody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createIsolatingPermit()

	require.Empty(t, f.runJobsAfter(9*time.Hour))
}

func TestScheduledJobsChangeNoPermitOrLock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createStartedPermit()
	expectedPoints := f.listPoints(permit)

	f.runJobsAfter(3 * 365 * 24 * time.Hour)

	require.Equal(t, permit, f.getPermit(permit))
	require.Equal(t, expectedPoints, f.listPoints(permit))
}
