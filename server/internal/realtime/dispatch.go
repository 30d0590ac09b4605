package realtime

import (
	"context"
	"log/slog"

	"github.com/jackc/pgx/v5/pgconn"

	"hasp/server/internal/identity"
	"hasp/server/internal/permit"
)

// maxQueuedNotifications bounds the hub's queue. Further notifications wait in PostgreSQL.
const maxQueuedNotifications = 256

// dispatchNotifications handles the queue in order, until ctx is cancelled. The permit notifications
// that arrive during one publication are published together, so a burst causes no growing delay.
func (h *Hub) dispatchNotifications(ctx context.Context) {
	var permitPayloads []string
	for {
		var notification *pgconn.Notification
		select {
		case <-ctx.Done():
			return
		case notification = <-h.notifications:
		}

		if notification.Channel == permit.NotificationChannel {
			permitPayloads = append(permitPayloads, notification.Payload)
			if len(h.notifications) > 0 && len(permitPayloads) < maxQueuedNotifications {
				continue
			}
		}
		h.closeSocketsOnError(ctx, h.publishChanges(ctx, permitPayloads))
		permitPayloads = nil

		switch notification.Channel {
		case sessionChannel:
			h.closeSessionSockets(notification.Payload)
		case planChannel:
			h.closeSocketsOnError(ctx, h.publishPlanChange(notification.Payload))
		}
	}
}

func (h *Hub) closeSocketsOnError(ctx context.Context, err error) {
	if err != nil && ctx.Err() == nil {
		slog.ErrorContext(ctx, "publishing a change failed", "error", err)
		h.closeAllSockets()
	}
}

func (h *Hub) closeSessionSockets(sessionID string) {
	for _, client := range h.listSockets() {
		if client.Data().(identity.Caller).SessionID.String() == sessionID {
			closeSocket(client)
		}
	}
}
