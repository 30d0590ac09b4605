package realtime

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
)

const permitListRoom socket.Room = "permit-list"

func getUserRoom(userID uuid.UUID) socket.Room {
	return socket.Room("user:" + userID.String())
}

func getPermitRoom(permitID uuid.UUID) socket.Room {
	return socket.Room("permit:" + permitID.String())
}

func getPlanRoom(planID uuid.UUID) socket.Room {
	return socket.Room("plan:" + planID.String())
}

// subscription is a kind of room that clients enter with "<name>:join" and exit with "<name>:leave".
type subscription struct {
	name string
	// idField is the payload field that holds the id passed to getRoom and checkAccess.
	idField     string
	getRoom     func(id uuid.UUID) socket.Room
	checkAccess func(ctx context.Context, id uuid.UUID) error
}

func (h *Hub) listSubscriptions() []subscription {
	return []subscription{
		{name: "permit", idField: "permitId", getRoom: getPermitRoom, checkAccess: h.checkPermitAccess},
		{name: "plan", idField: "planId", getRoom: getPlanRoom, checkAccess: h.checkPlanAccess},
		{
			name:        "permit-list",
			getRoom:     func(uuid.UUID) socket.Room { return permitListRoom },
			checkAccess: func(ctx context.Context, _ uuid.UUID) error { return checkAllPermitsAccess(ctx) },
		},
	}
}

func (h *Hub) handleSubscriptions(client *socket.Socket, caller identity.Caller) {
	for _, subscription := range h.listSubscriptions() {
		_ = client.On(subscription.name+":join", func(args ...any) {
			sendAcknowledgement(args, subscription.joinRoom(client, caller, parseID(args, subscription.idField)))
		})
		_ = client.On(subscription.name+":leave", func(args ...any) {
			client.Leave(subscription.getRoom(parseID(args, subscription.idField)))
			sendAcknowledgement(args, api.JoinResult{IsJoined: false})
		})
	}
}

func (s subscription) joinRoom(client *socket.Socket, caller identity.Caller, id uuid.UUID) api.JoinResult {
	ctx, cancel := context.WithTimeout(identity.WithCaller(context.Background(), caller), queryTimeout)
	defer cancel()
	if err := s.checkAccess(ctx, id); err != nil {
		return api.JoinResult{Code: new(getErrorCode(err))}
	}
	client.Join(s.getRoom(id))
	return api.JoinResult{IsJoined: true}
}

func (h *Hub) checkPermitAccess(ctx context.Context, permitID uuid.UUID) error {
	_, err := h.permits.GetPermit(ctx, permitID)
	return err
}

func (h *Hub) checkPlanAccess(ctx context.Context, planID uuid.UUID) error {
	if err := checkAllPermitsAccess(ctx); err != nil {
		return err
	}
	_, err := h.db.GetFloorPlan(ctx, planID)
	return apperror.MapNoRows(err, "floor plan")
}

func checkAllPermitsAccess(ctx context.Context) error {
	if !identity.GetCaller(ctx).CanReadAllPermits() {
		return apperror.ErrPermissionDenied
	}
	return nil
}

// parseID returns uuid.Nil, which no record has, if the payload in args has no valid id in field.
func parseID(args []any, field string) uuid.UUID {
	payload, _ := lo.FirstOrEmpty(args).(map[string]any)
	text, _ := payload[field].(string)
	id, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil
	}
	return id
}

// sendAcknowledgement does nothing unless the client asked for one, which adds a callback to args.
func sendAcknowledgement(args []any, result api.JoinResult) {
	if acknowledge, ok := lo.LastOrEmpty(args).(socket.Ack); ok {
		acknowledge([]any{result}, nil)
	}
}
