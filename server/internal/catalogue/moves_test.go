package catalogue_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func (f *fixture) moveEquipment(equipment api.Equipment, location api.Location) *apitest.Response {
	return f.Admin.Put(getEquipmentPath(equipment), api.EquipmentUpdate{
		LocationID: location.ID, Code: equipment.Code, Name: equipment.Name, Version: equipment.Version,
	})
}

func TestSiteMovedUnderAnotherSiteTakesItsEquipment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherSite := f.CreateSite("North Works")

	f.moveLocation(f.site, &otherSite.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, otherSite.ID, f.getEquipment(f.pump).SiteID)
}

func TestAreaWithoutParentBecomesSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.moveLocation(f.area, nil).RequireStatus(http.StatusOK)

	assert.Equal(t, f.area.ID, f.getEquipment(f.pump).SiteID)
}

func TestMoveLocationNamesDuplicateCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherSite := f.CreateSite("North Works")
	f.CreateEquipment(otherSite, "p-101")

	body := f.moveLocation(f.area, &otherSite.ID).RequireError(http.StatusConflict, "duplicate_code")

	assert.Equal(t, "Utilities cannot move to that site, which already has equipment coded p-101.", body.Reason)
}

func TestMoveEquipmentRefusesDuplicateCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherSite := f.CreateSite("North Works")
	f.CreateEquipment(otherSite, "P-101")

	f.moveEquipment(f.pump, otherSite).RequireError(http.StatusConflict, "duplicate_code")
}

func TestMoveCannotSeparateTreeFromSharedPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	standbyPump := f.CreateEquipment(f.area, "P-102")
	f.PublishTree(standbyPump, f.voltage)
	otherSite := f.CreateSite("North Works")

	for _, equipment := range []api.Equipment{f.pump, standbyPump} {
		body := f.moveEquipment(equipment, otherSite).RequireError(http.StatusConflict, "record_in_use")

		assert.Equal(t, equipment.Code+" cannot move to another site while the LOTO tree of P-102 uses Q-101 on P-101.", body.Reason)
	}
}

func TestTreeAndSharedPointCanMoveTogether(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishTree(f.CreateEquipment(f.area, "P-102"), f.voltage)
	otherSite := f.CreateSite("North Works")

	f.moveLocation(f.area, &otherSite.ID).RequireStatus(http.StatusOK)
}

func TestMoveToAnotherSiteRefusesOpenPermit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createOpenPermit(f.pump)
	otherSite := f.CreateSite("North Works")

	body := f.moveLocation(f.area, &otherSite.ID).RequireError(http.StatusConflict, "record_in_use")

	assert.Equal(t, "Utilities cannot move to another site while it is used by open permit WP-2027-0001.", body.Reason)
}

func TestMoveWithinSiteAllowsOpenPermit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createOpenPermit(f.pump)

	f.moveEquipment(f.pump, f.site).RequireStatus(http.StatusOK)
}

func TestMoveClearsOnlyPositionsLeftAtOldSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	panoramaID := f.CreatePanorama(f.area).ID
	valve := f.CreateEnergyPoint(f.pump, "V-101", api.EnergyTypeHydraulic, apitest.Object{
		"planId": f.CreateFloorPlan(f.site).ID, "planX": 0.5, "planY": 0.5,
		"panoramaId": panoramaID, "panoYaw": 10, "panoPitch": 5,
	})
	otherSite := f.CreateSite("North Works")

	f.moveLocation(f.area, &otherSite.ID).RequireStatus(http.StatusOK)

	actual := f.getPoint(valve.ID).EnergyPoint
	assert.Nil(t, actual.PlanID)
	assert.Equal(t, &panoramaID, actual.PanoramaID)
}

func TestMoveEquipmentClearsPanoramaAtOldSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	position := apitest.Object{"panoramaId": f.CreatePanorama(f.area).ID, "panoYaw": 10, "panoPitch": 5}
	valve := f.CreateEnergyPoint(f.pump, "V-101", api.EnergyTypeHydraulic, position)

	f.moveEquipment(f.pump, f.CreateSite("North Works")).RequireStatus(http.StatusOK)

	assert.Nil(t, f.getPoint(valve.ID).EnergyPoint.PanoramaID)
}
