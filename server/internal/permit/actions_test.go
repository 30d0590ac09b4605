package permit_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestLockReturnsOnlyChangedPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	points := decodeResult(f.worker.ApplyLock(f.createIsolatingPermit(), f.breaker.ID, apitest.Object{"lockNumber": " L-17 "})).Points

	require.Len(t, points, 1)
	assert.Equal(t, api.PointStateLocked, points[0].State)
	assert.Equal(t, new("L-17"), points[0].LockNumber)
	assert.Equal(t, &f.worker.User.Name, points[0].ActorName)
}

func TestHistoryKeepsOriginOfReading(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createLockedPermit()
	actionID, deviceTime := uuid.New(), apitest.StartTime.Add(-time.Hour)

	requireOK(f.worker.WithDeviceID("tablet").RecordTest(permit, f.voltage.ID, 0.3, apitest.Object{"actionId": actionID, "deviceTime": deviceTime}))

	actual := f.getOnlyEvent(permit, "test_passed")
	assert.Equal(t, api.PermitEvent{
		ID: actual.ID, PermitID: permit.ID, Type: "test_passed", At: apitest.StartTime,
		UserID: f.worker.User.ID, UserName: f.worker.User.Name, DeviceID: new("tablet"), DeviceTime: &deviceTime, ActionID: &actionID,
		Payload: api.PermitEventPayload{
			PointID: &f.voltage.ID, PointCode: new("T-101"), TestKind: new(api.TestKindMeasurement),
			MeasuredValue: new(0.3), Unit: new("V"), IsScanned: new(false),
		},
	}, actual)
}

func TestDeviceTimeDoesNotReviveExpiredCertificate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	worker := f.CreateUser(apitest.LockerProfile)
	f.AddTraining(worker, "2028-01-01", api.EnergyTypeElectrical)
	f.AddHealthCertificate(worker, true, "2026-01-01", "2027-01-07")

	response := worker.ApplyLock(f.createIsolatingPermit(worker), f.breaker.ID, apitest.Object{"deviceTime": "2027-01-07T12:00:00Z"})

	actual := response.RequireError(http.StatusUnprocessableEntity, "health_certificate_expired")
	assert.Equal(t, api.Error{Code: "health_certificate_expired", Reason: "health certificate expired"}, actual)
}

func TestQualificationsExpireInTimeZoneOfSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	kiln := f.CreateEquipment(f.CreateSiteInZone("Auckland Works", "Pacific/Auckland"), "K-1")
	isolator := f.CreateEnergyPoint(kiln, "Q-1", api.EnergyTypeElectrical)
	f.PublishTree(kiln, f.CreateTestPoint(isolator, "T-1"))
	// The worker's last valid date is 8 January 2028, which has ended in Auckland only.
	f.Clock.Set(time.Date(2028, 1, 8, 12, 0, 0, 0, time.UTC))

	requireOK(f.worker.ApplyLock(f.createIsolatingPermit(), f.breaker.ID))
	f.worker.ApplyLock(f.issuer.CreateReleasedPermit(kiln, f.worker), isolator.ID).RequireError(http.StatusUnprocessableEntity, "training_expired")
}

func TestReadingAtDecimalLimitPasses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	gauge := f.CreateTestPoint(f.breaker, "PG-1", apitest.Object{"expectedValue": 1.0, "tolerance": 0.1})
	f.PublishTree(f.pump, gauge)

	actual := decodeResult(f.worker.RecordTest(f.createLockedPermit(), gauge.ID, 1.1)).Permit

	assert.Equal(t, api.MarkerCounts{Tested: 1}, actual.MarkerCounts)
}

func TestIncompleteActionNamesField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createLockedPermit()
	tests := []struct {
		action        apitest.Object
		expectedField string
	}{
		{apitest.Object{"type": "lock"}, "pointId"},
		{apitest.Object{"type": "test", "pointId": f.voltage.ID}, "measuredValue"},
		{apitest.Object{"type": "test", "pointId": f.voltage.ID, "measuredValue": nil}, "measuredValue"},
		{apitest.Object{"type": "lock", "pointId": f.breaker.ID, "isRecordedOffline": true}, "isRecordedOffline"},
		{apitest.Object{"type": "lock", "pointId": f.breaker.ID, "tagUid": "::::::::"}, "tagUid"},
		{apitest.Object{"type": "lock", "pointId": f.breaker.ID, "deviceTime": "9999-12-31T23:00:00-05:00"}, "deviceTime"},
	}
	for _, test := range tests {
		assert.Contains(t, f.worker.SendAction(permit, test.action).RequireFieldErrors(), test.expectedField)
	}
}

func TestActionOnUnknownPermitIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.worker.RecordTest(api.Permit{ID: uuid.New()}, f.voltage.ID, failingValue).RequireError(http.StatusNotFound, "not_found")
}

func TestScanConfirmsManualRecords(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.BindTag(f.breaker.ID, breakerTag)
	unconfirmed := decodeResult(f.worker.RecordTest(f.createLockedPermit(), f.voltage.ID, passingValue)).Permit

	actual := decodeResult(f.issuer.SendAction(unconfirmed, apitest.Object{
		"type": "confirm_point", "pointId": f.breaker.ID, "tagUid": "04:a1:b2:c3:d4:e5:f6",
	}))

	assert.Equal(t, []api.StartBlocker{{Code: "scan_required", PointCount: 2}}, unconfirmed.StartBlockers)
	assert.Equal(t, api.PermitStateReady, actual.Permit.State)
	assert.True(t, f.listBreakerLocks(unconfirmed)[0].IsConfirmed)
}

func TestTagReplacedAfterReleaseIdentifiesPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.BindTag(f.breaker.ID, breakerTag)
	permit := f.createIsolatingPermit()
	f.BindTag(f.breaker.ID, "04FFEEDDCCBBAA")

	f.worker.ApplyLock(permit, f.breaker.ID, apitest.Object{"tagUid": breakerTag}).RequireError(http.StatusUnprocessableEntity, "tag_mismatch")
	requireOK(f.worker.ApplyLock(permit, f.breaker.ID, apitest.Object{"tagUid": "04FFEEDDCCBBAA"}))
}

func TestLockQueuedBeforeCancellationIsListedAsRejected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createIsolatingPermit()
	requireOK(f.sendCommand(permit, "/cancel"))

	refusal := f.worker.ApplyLock(permit, f.breaker.ID, buildOfflineFields(permit)).RequireError(http.StatusConflict, "permit_state_changed")

	assert.Equal(t, new(true), refusal.IsRecorded)
	assert.True(t, f.listBreakerLocks(permit)[0].IsRejected)
	assert.Equal(t, []string{permit.Number}, listPermitNumbers(f.issuer, "isOpen=true"))
}

func TestLockingAgainReplacesRejectedLock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	permit := f.createIsolatingPermit()
	f.worker.ApplyLock(permit, f.breaker.ID, apitest.Object{"expectedPermitState": "ready"}).RequireStatus(http.StatusConflict)

	requireOK(f.worker.ApplyLock(permit, f.breaker.ID))

	locks := f.listBreakerLocks(permit)
	require.Len(t, locks, 1)
	assert.False(t, locks[0].IsRejected)
}

func TestRemovalNamesPermitOfOtherEquipmentOnSamePoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fanPermit := f.issuer.CreateReleasedPermit(f.createFan(f.voltage), f.worker)
	requireOK(f.worker.ApplyLock(fanPermit, f.breaker.ID))

	actual := decodeResult(f.worker.RemoveLock(f.createLockedPermit(), f.breaker.ID))

	assert.Equal(t, &[]string{fanPermit.Number}, actual.OtherPermitNumbers)
}
