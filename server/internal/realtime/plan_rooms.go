package realtime

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"hasp/server/internal/permit"
	"hasp/server/internal/store"
)

// planRooms holds the rooms of the plans that receive the events of some changes.
type planRooms struct {
	// byEnergyPointID has the plan that shows each changed point.
	byEnergyPointID map[uuid.UUID][]socket.Room
	// byPermitID has, for each permit whose state changed, every plan that shows one of its points.
	byPermitID map[uuid.UUID][]socket.Room
}

func loadPlanRooms(ctx context.Context, queries *store.Queries, changes []permit.Change) (planRooms, error) {
	rooms := planRooms{byEnergyPointID: map[uuid.UUID][]socket.Room{}, byPermitID: map[uuid.UUID][]socket.Room{}}
	var energyPointIDs []uuid.UUID
	for _, change := range changes {
		for _, point := range change.Points {
			energyPointIDs = append(energyPointIDs, point.EnergyPointID)
		}
		if !change.IsStateChanged {
			continue
		}
		planIDs, err := queries.ListPermitPlanIDs(ctx, change.Permit.ID)
		if err != nil {
			return planRooms{}, fmt.Errorf("list plans of permit %s: %w", change.Permit.ID, err)
		}
		for _, planID := range planIDs {
			rooms.byPermitID[change.Permit.ID] = append(rooms.byPermitID[change.Permit.ID], getPlanRoom(planID))
		}
	}

	rows, err := queries.ListPointPlans(ctx, energyPointIDs)
	if err != nil {
		return planRooms{}, fmt.Errorf("list plans of %d points: %w", len(energyPointIDs), err)
	}
	for _, row := range rows {
		rooms.byEnergyPointID[row.EnergyPointID] = []socket.Room{getPlanRoom(row.PlanID)}
	}
	return rooms, nil
}
