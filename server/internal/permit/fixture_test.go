package permit_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

const (
	passingValue = 0.3
	failingValue = 12.0
	breakerTag   = "04A1B2C3D4E5F6"
)

// fixture is a pump whose tree has one untagged breaker and one test of 0 V with tolerance 0.5.
type fixture struct {
	*apitest.Server
	t       *testing.T
	issuer  *apitest.Client
	worker  *apitest.Client
	site    api.Location
	pump    api.Equipment
	breaker api.EnergyPoint
	voltage api.TestPoint
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	server := apitest.NewServer(t)
	f := &fixture{Server: server, t: t, issuer: server.CreateUser(apitest.IssuerProfile), worker: server.CreateQualifiedWorker()}
	f.site = server.CreateSite("Riverside Mill")
	f.pump = server.CreateEquipment(f.site, "P-101")
	f.breaker = server.CreateEnergyPoint(f.pump, "Q-101", api.EnergyTypeElectrical)
	f.voltage = server.CreateTestPoint(f.breaker, "T-101")
	server.PublishTree(f.pump, f.voltage)
	return f
}

// createFan creates other equipment whose tree uses testPoint, and so shares its energy point.
func (f *fixture) createFan(testPoint api.TestPoint) api.Equipment {
	fan := f.CreateEquipment(f.site, "F-201")
	f.PublishTree(fan, testPoint)
	return fan
}

func (f *fixture) createIsolatingPermit(otherAssignees ...*apitest.Client) api.Permit {
	return f.issuer.CreateReleasedPermit(f.pump, append(otherAssignees, f.worker)...)
}

func (f *fixture) createLockedPermit(otherAssignees ...*apitest.Client) api.Permit {
	return decodeResult(f.worker.ApplyLock(f.createIsolatingPermit(otherAssignees...), f.breaker.ID)).Permit
}

func (f *fixture) createReadyPermit(otherAssignees ...*apitest.Client) api.Permit {
	return decodeResult(f.worker.RecordTest(f.createLockedPermit(otherAssignees...), f.voltage.ID, passingValue)).Permit
}

func (f *fixture) createStartedPermit(otherAssignees ...*apitest.Client) api.Permit {
	return decodePermit(f.sendCommand(f.createReadyPermit(otherAssignees...), "/start"))
}

// sendCommand posts, as the issuer, to a route that needs no body.
func (f *fixture) sendCommand(permit api.Permit, suffix string) *apitest.Response {
	return f.issuer.Post(apitest.BuildPermitPath(permit, suffix), nil)
}

func (f *fixture) endWork(permit api.Permit) api.Permit {
	return decodePermit(f.issuer.Post(apitest.BuildPermitPath(permit, "/end-work"), apitest.Object{"isAreaClear": true}))
}

func (f *fixture) getPermit(permit api.Permit) api.Permit {
	return decodePermit(f.issuer.Get(apitest.BuildPermitPath(permit, "")))
}

func (f *fixture) listPoints(permit api.Permit) []api.PermitPoint {
	return apitest.Decode[api.PermitPointList](f.issuer.Get(apitest.BuildPermitPath(permit, "/points"))).Items
}

func (f *fixture) getPoint(permit api.Permit, pointID uuid.UUID) api.PermitPoint {
	point, ok := lo.Find(f.listPoints(permit), func(point api.PermitPoint) bool { return point.PointID == pointID })
	require.True(f.t, ok, "permit %s has no point %s", permit.Number, pointID)
	return point
}

func (f *fixture) listBreakerLocks(permit api.Permit) []api.PermitLock {
	return *f.getPoint(permit, f.breaker.ID).Locks
}

// listEvents returns the history oldest first.
func (f *fixture) listEvents(permit api.Permit) []api.PermitEvent {
	events := apitest.Decode[api.PermitEventList](f.issuer.Get(apitest.BuildPermitPath(permit, "/events?limit=200"))).Items
	slices.Reverse(events)
	return events
}

func (f *fixture) listEventTypes(permit api.Permit) []string {
	return lo.Map(f.listEvents(permit), func(event api.PermitEvent, _ int) string { return string(event.Type) })
}

func (f *fixture) getOnlyEvent(permit api.Permit, eventType api.PermitEventType) api.PermitEvent {
	events := lo.Filter(f.listEvents(permit), func(event api.PermitEvent, _ int) bool { return event.Type == eventType })
	require.Len(f.t, events, 1)
	return events[0]
}

func decodePermit(response *apitest.Response) api.Permit {
	return apitest.Decode[api.Permit](response)
}

func decodeResult(response *apitest.Response) api.ActionResult {
	return apitest.Decode[api.ActionResult](response)
}

func requireOK(response *apitest.Response) {
	response.RequireStatus(http.StatusOK)
}

// buildOfflineFields returns the fields of an action queued by a device that had last seen permit.
func buildOfflineFields(permit api.Permit) apitest.Object {
	return apitest.Object{
		"isRecordedOffline":   true,
		"actionId":            uuid.New(),
		"basePermitVersion":   permit.Version,
		"expectedPermitState": permit.State,
	}
}

func listPointCodes(points []api.PermitPoint) []string {
	return lo.Map(points, func(point api.PermitPoint, _ int) string { return point.Code })
}
