package apitest

import (
	"maps"

	"github.com/google/uuid"

	"hasp/server/api"
)

// CreateSite creates a site in the UTC time zone.
func (s *Server) CreateSite(name string) api.Location {
	return s.CreateSiteInZone(name, "UTC")
}

// CreateSiteInZone creates a site in the IANA time zone timeZone.
func (s *Server) CreateSiteInZone(name, timeZone string) api.Location {
	return Decode[api.Location](s.Admin.Post("/locations", Object{"name": name, "kind": "site", "timeZone": timeZone}))
}

// CreateLocation creates an area under parent.
func (s *Server) CreateLocation(parent api.Location, name string) api.Location {
	return Decode[api.Location](s.Admin.Post("/locations", Object{"parentId": parent.ID, "name": name, "kind": "area"}))
}

// CreateEquipment creates equipment named "Process pump".
func (s *Server) CreateEquipment(location api.Location, code string) api.Equipment {
	return Decode[api.Equipment](s.Admin.Post("/equipment", Object{"locationId": location.ID, "code": code, "name": "Process pump"}))
}

// CreateEnergyPoint creates an energy point without a tag. overrides replace fields of the request.
func (s *Server) CreateEnergyPoint(equipment api.Equipment, code string, energyType api.EnergyType, overrides ...Object) api.EnergyPoint {
	body := Object{
		"equipmentId": equipment.ID,
		"code":        code,
		"energyType":  energyType,
		"device":      "Isolator",
		"method":      "Turn off and padlock",
	}
	return Decode[api.EnergyPoint](s.Admin.Post("/energy-points", applyOverrides(body, overrides)))
}

// CreateTestPoint creates a measurement of 0 V with tolerance 0.5. overrides replace fields of the request.
func (s *Server) CreateTestPoint(energyPoint api.EnergyPoint, code string, overrides ...Object) api.TestPoint {
	body := Object{
		"energyPointId": energyPoint.ID,
		"code":          code,
		"method":        "Measure at the terminals",
		"expectedValue": 0,
		"unit":          "V",
		"tolerance":     0.5,
		"instrument":    "Voltage tester",
	}
	return Decode[api.TestPoint](s.Admin.Post("/test-points", applyOverrides(body, overrides)))
}

// BindTag binds tagUID to an energy point or a test point.
func (s *Server) BindTag(pointID uuid.UUID, tagUID string) api.PointRecord {
	return Decode[api.PointRecord](s.Admin.Put("/points/"+pointID.String()+"/tag", Object{"tagUid": tagUID}))
}

// SaveTreeDraft saves BuildSteps(testPoints...) as the equipment's draft.
func (s *Server) SaveTreeDraft(equipment api.Equipment, testPoints ...api.TestPoint) api.LotoTree {
	return Decode[api.LotoTree](s.Admin.Put("/equipment/"+equipment.ID.String()+"/tree", Object{"steps": BuildSteps(testPoints...)}))
}

// PublishTree publishes BuildSteps(testPoints...) as the equipment's next tree version.
func (s *Server) PublishTree(equipment api.Equipment, testPoints ...api.TestPoint) api.LotoTree {
	s.SaveTreeDraft(equipment, testPoints...)
	return Decode[api.LotoTree](s.Admin.Post("/equipment/"+equipment.ID.String()+"/tree/publish", nil))
}

// BuildSteps returns a lock step for each energy point of testPoints, in order of first appearance,
// with its test points under it.
func BuildSteps(testPoints ...api.TestPoint) []api.TreeStep {
	steps := []api.TreeStep{}
	lockStepIDByPointID := map[uuid.UUID]uuid.UUID{}
	for index, testPoint := range testPoints {
		lockStepID, hasLockStep := lockStepIDByPointID[testPoint.EnergyPointID]
		if !hasLockStep {
			lockStepID = uuid.New()
			lockStepIDByPointID[testPoint.EnergyPointID] = lockStepID
			steps = append(steps, api.TreeStep{ID: lockStepID, Order: index, Kind: api.StepKindLock, PointID: testPoint.EnergyPointID})
		}
		steps = append(steps, api.TreeStep{ID: uuid.New(), ParentStepID: &lockStepID, Order: index, Kind: api.StepKindTest, PointID: testPoint.ID})
	}
	return steps
}

func applyOverrides(body Object, overrides []Object) Object {
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return body
}
