package devicesync_test

import (
	"net/url"
	"testing"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

// fixture is a site with pump P-101, its breaker Q-101 and test point T-101, and the phone of a
// qualified worker, which has not synced yet.
type fixture struct {
	*apitest.Server
	t       *testing.T
	site    api.Location
	pump    api.Equipment
	breaker api.EnergyPoint
	voltage api.TestPoint
	worker  *apitest.Client
	phone   *device
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{Server: apitest.NewServer(t), t: t}
	f.site = f.CreateSite("Riverside Mill")
	f.pump = f.CreateEquipment(f.site, "P-101")
	f.breaker = f.CreateEnergyPoint(f.pump, "Q-101", api.EnergyTypeElectrical)
	f.voltage = f.CreateTestPoint(f.breaker, "T-101")
	f.worker = f.CreateQualifiedWorker()
	f.phone = &device{client: f.worker}
	return f
}

// device keeps its cursor between requests, as the app does.
type device struct {
	client *apitest.Client
	cursor string
}

func (d *device) getPath() string {
	if d.cursor == "" {
		return "/sync"
	}
	return "/sync?since=" + url.QueryEscape(d.cursor)
}

func (d *device) fetchPage() api.Changes {
	changes := apitest.Decode[api.Changes](d.client.Get(d.getPath()))
	d.cursor = changes.Cursor
	return changes
}

func listEquipmentCodes(pages ...api.Changes) []string {
	var codes []string
	for _, page := range pages {
		for _, equipment := range page.Equipment {
			codes = append(codes, equipment.Code)
		}
	}
	return codes
}
