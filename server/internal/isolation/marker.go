package isolation

import "slices"

// MarkerState is the colour of an energy point in one permit.
type MarkerState string

// The marker states, worst first.
const (
	MarkerFailed   MarkerState = "failed"
	MarkerUnlocked MarkerState = "unlocked"
	MarkerLocked   MarkerState = "locked"
	MarkerTested   MarkerState = "tested"
)

// CountMarkers returns the number of energy points in each MarkerState.
func (p *Permit) CountMarkers() map[MarkerState]int {
	counts := make(map[MarkerState]int)
	for _, point := range p.Points {
		counts[point.MarkerState]++
	}
	return counts
}

func getMarkerState(permitState PermitState, point *EnergyPoint) MarkerState {
	hasFailedTest := slices.ContainsFunc(point.Tests, func(test *Test) bool {
		return test.State == PointFailed
	})
	hasUnprovenTest := slices.ContainsFunc(point.Tests, func(test *Test) bool {
		return test.State != PointTested || test.IsUnconfirmed
	})

	switch {
	case hasFailedTest:
		return MarkerFailed
	case !point.IsLocked():
		return MarkerUnlocked
	case hasUnprovenTest || point.HasUnconfirmedLock() || !permitState.IsActive():
		return MarkerLocked
	default:
		return MarkerTested
	}
}
