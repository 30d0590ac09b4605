package catalogue_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

// putBreaker updates version 1 of Q-101, with fields added to the required ones.
func (f *fixture) putBreaker(fields apitest.Object) *apitest.Response {
	body := apitest.Object{"code": "Q-101", "energyType": "electrical", "device": "Breaker", "method": "Rack out", "version": 1}
	maps.Copy(body, fields)
	return f.Admin.Put("/energy-points/"+f.breaker.ID.String(), body)
}

// putVoltage updates version 1 of T-101, with fields added to the required ones.
func (f *fixture) putVoltage(fields apitest.Object) *apitest.Response {
	body := apitest.Object{"code": "T-101", "method": "Measure", "version": 1}
	maps.Copy(body, fields)
	return f.Admin.Put("/test-points/"+f.voltage.ID.String(), body)
}

func TestListEquipmentPointsReturnsOnlyItsOwn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateTestPoint(f.CreateEnergyPoint(f.CreateEquipment(f.area, "P-102"), "Q-101", api.EnergyTypeElectrical), "T-101")

	actual := apitest.Decode[api.EquipmentPoints](f.Admin.Get(getEquipmentPath(f.pump) + "/points"))

	assert.Equal(t, api.EquipmentPoints{EnergyPoints: []api.EnergyPoint{f.breaker}, TestPoints: []api.TestPoint{f.voltage}}, actual)
}

func TestUpdateEnergyPointStoresEveryField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	planID, panorama := f.CreateFloorPlan(f.area).ID, f.CreatePanorama(f.area)
	photo := f.UploadImage(api.MediaKindPhoto, 4, 3)

	f.putBreaker(apitest.Object{
		"code": "V-101", "name": " Suction valve ", "energyType": "hydraulic", "energyMagnitude": "6 bar",
		"normalState": "Open", "isolatedState": "Closed", "photoUrl": photo.URL,
		"planId": planID, "planX": 0.25, "planY": 0.75, "panoramaId": panorama.ID, "panoYaw": -120.5, "panoPitch": 12.25,
	}).RequireStatus(http.StatusOK)

	expected := api.EnergyPoint{
		ID: f.breaker.ID, EquipmentID: f.pump.ID, CreatedBy: f.Admin.User.ID, Version: 2, Device: "Breaker", Method: "Rack out",
		Code: "V-101", Name: new("Suction valve"), EnergyType: "hydraulic", EnergyMagnitude: new("6 bar"),
		NormalState: new("Open"), IsolatedState: new("Closed"), PhotoURL: &photo.URL,
		PlanID: &planID, PlanX: new(0.25), PlanY: new(0.75), PanoramaID: &panorama.ID, PanoYaw: new(-120.5), PanoPitch: new(12.25),
		Pano360URL: &panorama.ImageURL,
	}
	assert.Equal(t, &expected, f.getPoint(f.breaker.ID).EnergyPoint)
}

func TestUpdateEnergyPointClearsOmittedField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putBreaker(apitest.Object{"name": "Main breaker"}).RequireStatus(http.StatusOK)

	actual := apitest.Decode[api.EnergyPoint](f.putBreaker(apitest.Object{"version": 2}))

	assert.Nil(t, actual.Name)
}

func TestUpdateEnergyPointKeepsTag(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.BindTag(f.breaker.ID, tagUID)

	actual := apitest.Decode[api.EnergyPoint](f.putBreaker(apitest.Object{"version": 2}))

	assert.Equal(t, new(tagUID), actual.TagUID)
}

func TestUpdateEnergyPointRefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putBreaker(nil).RequireStatus(http.StatusOK)

	f.putBreaker(nil).RequireError(http.StatusConflict, "version_conflict")
}

func TestEnergyPointCodeIsUniqueInEquipment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateEnergyPoint(f.pump, "V-101", api.EnergyTypeHydraulic)

	body := f.putBreaker(apitest.Object{"code": "v-101"}).RequireError(http.StatusConflict, "duplicate_code")

	assert.Equal(t, &map[string]string{"code": "P-101 already has an energy point coded v-101."}, body.FieldErrors)
}

func TestEnergyPointRefusesIncompletePositions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.putBreaker(apitest.Object{"planId": f.CreateFloorPlan(f.area).ID, "planX": 0.5, "panoYaw": 10})

	expected := map[string]string{
		"planId":     "Choose both a floor plan and a position on it, or neither.",
		"panoramaId": "Choose both a 360° view and a position in it, or neither.",
	}
	assert.Equal(t, expected, response.RequireFieldErrors())
}

func TestEnergyPointRefusesPlanAtAnotherSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	planID := f.CreateFloorPlan(f.CreateSite("North Works")).ID

	response := f.putBreaker(apitest.Object{"planId": planID, "planX": 0.5, "planY": 0.5})

	assert.Equal(t, map[string]string{"planId": "Choose a floor plan at the equipment's site."}, response.RequireFieldErrors())
}

func TestUpdateTestPointStoresEveryField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.putVoltage(apitest.Object{"code": "PG-1", "expectedValue": -1.1, "unit": " bar ", "tolerance": 0.1, "instrument": "Gauge"}).RequireStatus(http.StatusOK)

	expected := api.TestPoint{
		ID: f.voltage.ID, EnergyPointID: f.breaker.ID, CreatedBy: f.Admin.User.ID, Version: 2, Kind: "measurement", Method: "Measure",
		Code: "PG-1", ExpectedValue: -1.1, Unit: "bar", Tolerance: 0.1, Instrument: "Gauge",
	}
	assert.Equal(t, &expected, f.getPoint(f.voltage.ID).TestPoint)
}

func TestMeasurementReportsEachMissingField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	expected := map[string]string{"expectedValue": "Enter the expected value.", "unit": "Enter a unit.", "tolerance": "Enter the tolerance."}
	assert.Equal(t, expected, f.putVoltage(nil).RequireFieldErrors())
}

func TestPassFailTestIgnoresSubmittedLimits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := apitest.Decode[api.TestPoint](f.putVoltage(apitest.Object{"kind": "pass_fail", "expectedValue": 1, "tolerance": 5}))

	assert.Zero(t, actual.ExpectedValue)
	assert.Zero(t, actual.Tolerance)
}

func TestUpdateTestPointRefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.BindTag(f.voltage.ID, tagUID)

	f.putVoltage(apitest.Object{"kind": "pass_fail"}).RequireError(http.StatusConflict, "version_conflict")
}

func TestTestPointCodeIsUniqueAcrossEnergyPoints(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateTestPoint(f.CreateEnergyPoint(f.pump, "V-101", api.EnergyTypeHydraulic), "PG-1")

	f.putVoltage(apitest.Object{"code": "pg-1", "kind": "pass_fail"}).RequireError(http.StatusConflict, "duplicate_code")
}

func TestCreateTestPointRequiresEnergyPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, id := range []uuid.UUID{uuid.New(), f.voltage.ID} {
		response := f.Admin.Post("/test-points", apitest.Object{"energyPointId": id, "code": "T-2", "method": "Try to start", "kind": "pass_fail"})

		assert.Contains(t, response.RequireFieldErrors(), "energyPointId")
	}
}
