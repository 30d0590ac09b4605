package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"hasp/server/api"
	"hasp/server/internal/permit"
)

// publishChange emits the events of one permit.Notification. A socket that is in several of the
// target rooms receives each event once.
func (h *Hub) publishChange(ctx context.Context, payload string) error {
	if h.server.Sockets().Sockets().Len() == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()

	var notification permit.Notification
	if err := json.Unmarshal([]byte(payload), &notification); err != nil {
		return fmt.Errorf("decode notification %q: %w", payload, err)
	}
	change, err := permit.LoadChange(ctx, h.db, notification)
	if err != nil {
		return err
	}

	rooms := []socket.Room{getPermitRoom(change.Permit.ID)}
	for _, userID := range change.UserIDs {
		rooms = append(rooms, getUserRoom(userID))
	}
	if err := h.publishPointStates(ctx, buildPointEvents(change), rooms); err != nil {
		return err
	}

	rooms = append(rooms, permitListRoom)
	if notification.IsStateChanged {
		planIDs, err := h.db.ListPermitPlanIDs(ctx, change.Permit.ID)
		if err != nil {
			return fmt.Errorf("list plans of permit %s: %w", change.Permit.ID, err)
		}
		for _, planID := range planIDs {
			rooms = append(rooms, getPlanRoom(planID))
		}
	}
	return h.server.To(rooms...).Emit("permit:state", change.Permit)
}

// publishPlanChange notifies a plan's room that its set of points has changed. payload is the plan's id.
func (h *Hub) publishPlanChange(payload string) error {
	planID, err := uuid.Parse(payload)
	if err != nil {
		return fmt.Errorf("parse plan id %q: %w", payload, err)
	}
	return h.server.To(getPlanRoom(planID)).Emit("plan:changed", map[string]any{"planId": payload})
}

// publishPointStates emits each event to permitRooms, and to the room of the plan that shows its point.
func (h *Hub) publishPointStates(ctx context.Context, events []api.PointStateEvent, permitRooms []socket.Room) error {
	energyPointIDs := lo.Map(events, func(event api.PointStateEvent, _ int) uuid.UUID { return event.EnergyPointID })
	rows, err := h.db.ListPointPlans(ctx, energyPointIDs)
	if err != nil {
		return fmt.Errorf("list plans of %d points: %w", len(events), err)
	}
	planIDsByPointID := map[uuid.UUID]uuid.UUID{}
	for _, row := range rows {
		planIDsByPointID[row.EnergyPointID] = row.PlanID
	}

	for _, event := range events {
		rooms := slices.Clone(permitRooms)
		if planID, isPlaced := planIDsByPointID[event.EnergyPointID]; isPlaced {
			rooms = append(rooms, getPlanRoom(planID))
		}
		if err := h.server.To(rooms...).Emit("point:state", event); err != nil {
			return fmt.Errorf("emit state of point %s: %w", event.EnergyPointID, err)
		}
	}
	return nil
}

// buildPointEvents returns one event per energy point that has a changed row, in step order.
func buildPointEvents(change permit.Change) []api.PointStateEvent {
	var events []api.PointStateEvent
	for _, points := range lo.PartitionBy(change.Points, func(point api.PermitPoint) uuid.UUID { return point.EnergyPointID }) {
		var markerState api.MarkerState
		latest := points[0]
		for _, point := range points {
			if point.MarkerState != nil {
				markerState = *point.MarkerState
			}
			// A test becomes pending only as a side effect, such as that of removing the last lock.
			if point.State != api.PointStatePending && !lo.FromPtr(point.At).Before(lo.FromPtr(latest.At)) {
				latest = point
			}
		}
		events = append(events, api.PointStateEvent{
			PermitID:      change.Permit.ID,
			Version:       change.Permit.Version,
			EnergyPointID: latest.EnergyPointID,
			MarkerState:   markerState,
			PointID:       latest.PointID,
			State:         latest.State,
			ActorID:       latest.ActorID,
			At:            latest.At,
			Points:        points,
		})
	}
	return events
}
