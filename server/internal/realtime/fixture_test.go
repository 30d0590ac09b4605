package realtime_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

// fixture has an isolating permit, assigned to worker, with two energy points. Only breaker is on the plan.
type fixture struct {
	*apitest.Server
	t       *testing.T
	worker  *apitest.Client
	planID  uuid.UUID
	breaker api.EnergyPoint
	valve   api.EnergyPoint
	voltage api.TestPoint
	permit  api.Permit
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{Server: apitest.NewServer(t), t: t}
	site := f.CreateSite("Riverside Mill")
	pump := f.CreateEquipment(site, "P-101")
	f.worker = f.CreateQualifiedWorker()
	f.planID = f.CreateFloorPlan(site).ID
	f.breaker = f.CreateEnergyPoint(pump, "Q-101", api.EnergyTypeElectrical, apitest.Object{"planId": f.planID, "planX": 0.5, "planY": 0.5})
	f.valve = f.CreateEnergyPoint(pump, "V-101", api.EnergyTypeHydraulic)
	f.voltage = f.CreateTestPoint(f.breaker, "T-101")
	f.PublishTree(pump, f.voltage, f.CreateTestPoint(f.valve, "T-102"))
	f.permit = f.Admin.CreateReleasedPermit(pump, f.worker)
	waitForNotifications(t, f.Server)
	return f
}

func (f *fixture) lockPoint(point api.EnergyPoint) api.Permit {
	return apitest.Decode[api.ActionResult](f.worker.ApplyLock(f.permit, point.ID)).Permit
}

func (f *fixture) connectUser(client *apitest.Client) *testSocket {
	return connectSocket(f.t, f.Server, client.GetAccessToken())
}

func (f *fixture) connectObserver() *testSocket {
	return f.connectUser(f.CreateUser(apitest.ObserverProfile))
}

// buildRoomPayload suits every join and leave.
func (f *fixture) buildRoomPayload() apitest.Object {
	return apitest.Object{"permitId": f.permit.ID, "planId": f.planID}
}

func (f *fixture) subscribeObserver(joinEvent string) *testSocket {
	socket := f.connectObserver()
	require.Equal(f.t, api.JoinResult{IsJoined: true}, socket.emitEvent(joinEvent, f.buildRoomPayload()))
	return socket
}
