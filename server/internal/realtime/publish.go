package realtime

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"hasp/server/api"
	"hasp/server/internal/permit"
	"hasp/server/internal/store"
)

// publishChanges emits the events of the permit.Notification in each of payloads.
func (h *Hub) publishChanges(ctx context.Context, payloads []string) error {
	if len(payloads) == 0 || h.server.Sockets().Sockets().Len() == 0 {
		return nil
	}
	notifications := make([]permit.Notification, len(payloads))
	for index, payload := range payloads {
		if err := json.Unmarshal([]byte(payload), &notifications[index]); err != nil {
			return fmt.Errorf("decode notification %q: %w", payload, err)
		}
	}

	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	var changes []permit.Change
	var plans planRooms
	err := h.db.RunSnapshot(ctx, func(queries *store.Queries) (err error) {
		if changes, err = permit.LoadChanges(ctx, queries, notifications); err != nil {
			return err
		}
		plans, err = loadPlanRooms(ctx, queries, changes)
		return err
	})
	if err != nil {
		return err
	}

	for _, change := range changes {
		if err := h.emitChange(change, plans); err != nil {
			return fmt.Errorf("emit change of permit %s: %w", change.Permit.ID, err)
		}
	}
	return nil
}

// emitChange sends each event once to a socket, even if that is in several of the event's rooms.
func (h *Hub) emitChange(change permit.Change, plans planRooms) error {
	rooms := []socket.Room{getPermitRoom(change.Permit.ID)}
	for _, userID := range change.UserIDs {
		rooms = append(rooms, getUserRoom(userID))
	}
	recipients := h.server.To(rooms...)

	for _, event := range buildPointEvents(change) {
		if err := recipients.To(plans.byEnergyPointID[event.EnergyPointID]...).Emit("point:state", event); err != nil {
			return err
		}
	}
	return recipients.To(permitListRoom).To(plans.byPermitID[change.Permit.ID]...).Emit("permit:state", change.Permit)
}

// publishPlanChange notifies a plan's room that its set of points has changed. payload is the plan's id.
func (h *Hub) publishPlanChange(payload string) error {
	planID, err := uuid.Parse(payload)
	if err != nil {
		return fmt.Errorf("parse plan id %q: %w", payload, err)
	}
	return h.server.To(getPlanRoom(planID)).Emit("plan:changed", map[string]any{"planId": payload})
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
