package catalogue_test

import (
	"testing"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

// fixture is Riverside Mill › Utilities › pump P-101, with breaker Q-101 and its test point T-101.
// It has no tags and no tree.
type fixture struct {
	*apitest.Server
	t       *testing.T
	site    api.Location
	area    api.Location
	pump    api.Equipment
	breaker api.EnergyPoint
	voltage api.TestPoint
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{Server: apitest.NewServer(t), t: t}
	f.site = f.CreateSite("Riverside Mill")
	f.area = f.CreateLocation(f.site, "Utilities")
	f.pump = f.CreateEquipment(f.area, "P-101")
	f.breaker = f.CreateEnergyPoint(f.pump, "Q-101", api.EnergyTypeElectrical)
	f.voltage = f.CreateTestPoint(f.breaker, "T-101")
	return f
}

func getLocationPath(location api.Location) string {
	return "/locations/" + location.ID.String()
}

func getEquipmentPath(equipment api.Equipment) string {
	return "/equipment/" + equipment.ID.String()
}

func getTreePath(equipment api.Equipment) string {
	return getEquipmentPath(equipment) + "/tree"
}

func getPointPath(pointID uuid.UUID) string {
	return "/points/" + pointID.String()
}

func (f *fixture) getEquipment(equipment api.Equipment) api.Equipment {
	return apitest.Decode[api.Equipment](f.Admin.Get(getEquipmentPath(equipment)))
}

func (f *fixture) getPoint(pointID uuid.UUID) api.PointRecord {
	return apitest.Decode[api.PointRecord](f.Admin.Get(getPointPath(pointID)))
}

func (f *fixture) getTree(equipment api.Equipment) api.TreeOverview {
	return apitest.Decode[api.TreeOverview](f.Admin.Get(getTreePath(equipment)))
}

func (f *fixture) listLocationPaths() []string {
	var paths []string
	for _, location := range apitest.Decode[api.LocationList](f.Admin.Get("/locations")).Items {
		paths = append(paths, location.Path)
	}
	return paths
}

// createOpenPermit publishes a tree of Q-101 and T-101 for equipment, and releases a permit on it.
func (f *fixture) createOpenPermit(equipment api.Equipment) api.Permit {
	f.PublishTree(equipment, f.voltage)
	return f.Admin.CreateReleasedPermit(equipment, f.Admin)
}

func listErrorCodes(validationErrors []api.TreeValidationError) []string {
	var codes []string
	for _, validationError := range validationErrors {
		codes = append(codes, string(validationError.Code))
	}
	return codes
}
