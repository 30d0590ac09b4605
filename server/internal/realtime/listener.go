package realtime

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"hasp/server/internal/permit"
)

const (
	// sessionChannel carries the ids that the notify_session_change triggers send.
	sessionChannel = "session_changed"
	// planChannel carries the ids that the notify_plan_change trigger sends.
	planChannel    = "plan_changed"
	reconnectDelay = time.Second
)

var channels = []string{permit.NotificationChannel, sessionChannel, planChannel}

// The listener never writes, so only TCP keepalive can detect that its connection is dead.
var listenerDialer = net.Dialer{
	Timeout:         queryTimeout,
	KeepAliveConfig: net.KeepAliveConfig{Enable: true, Idle: 5 * time.Second, Interval: 2 * time.Second, Count: 3},
}

// Run listens for database notifications until ctx is cancelled, then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	defer h.server.Close(nil)
	var dispatcher sync.WaitGroup
	defer dispatcher.Wait()
	dispatcher.Go(func() { h.dispatchNotifications(ctx) })

	listener := pgxlisten.Listener{Connect: h.connectListener, LogError: h.handleOutage, ReconnectDelay: reconnectDelay}
	for _, channel := range channels {
		listener.Handle(channel, h)
	}
	_ = listener.Listen(ctx) // Returns only ctx.Err().
}

func (h *Hub) connectListener(ctx context.Context) (*pgx.Conn, error) {
	config := h.db.Pool.Config().ConnConfig
	config.DialFunc = listenerDialer.DialContext
	config.RuntimeParams["application_name"] = "hasp listener"
	return pgx.ConnectConfig(ctx, config)
}

func (h *Hub) isListening() bool {
	return int(h.activeChannelCount.Load()) == len(channels)
}

// handleOutage runs when the listener's connection fails. PostgreSQL does not resend the
// notifications that are sent before it reconnects.
func (h *Hub) handleOutage(ctx context.Context, err error) {
	h.activeChannelCount.Store(0)
	h.closeAllSockets()
	if ctx.Err() == nil {
		slog.ErrorContext(ctx, "database listener disconnected", "error", err)
	}
}

// HandleBacklog implements pgxlisten.BacklogHandler. It runs after each LISTEN statement.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.activeChannelCount.Add(1)
	return nil
}

// HandleNotification implements pgxlisten.Handler. It returns no error, because pgxlisten would
// pass it to handleOutage without reconnecting, and the hub would refuse sockets permanently.
func (h *Hub) HandleNotification(ctx context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	select {
	case h.notifications <- notification:
	case <-ctx.Done():
	}
	return nil
}
