package isolation

// EnergyType is the kind of hazardous energy that an energy point isolates.
type EnergyType string

// The energy types.
const (
	Electrical    EnergyType = "electrical"
	Pneumatic     EnergyType = "pneumatic"
	Hydraulic     EnergyType = "hydraulic"
	Mechanical    EnergyType = "mechanical"
	Thermal       EnergyType = "thermal"
	Chemical      EnergyType = "chemical"
	Gravitational EnergyType = "gravitational"
	OtherEnergy   EnergyType = "other"
)

// EnergyTypes lists every EnergyType in display order.
var EnergyTypes = []EnergyType{
	Electrical, Pneumatic, Hydraulic, Mechanical, Thermal, Chemical, Gravitational, OtherEnergy,
}
