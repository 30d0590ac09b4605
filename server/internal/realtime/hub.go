// Package realtime serves live updates over Socket.IO, as openapi.yaml describes.
//
// Each server process listens to PostgreSQL and emits to its own sockets. A client treats an open
// socket as proof that its data is current, so whenever this process may have missed a change it
// closes its sockets; the clients then reconnect and refetch.
package realtime

import (
	"net/http"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"hasp/server/internal/auth"
	"hasp/server/internal/permit"
	"hasp/server/internal/store"
)

const (
	// Each side detects a dead connection within pingInterval + pingTimeout.
	pingInterval = 5 * time.Second
	pingTimeout  = 10 * time.Second
	// connectTimeout is how long a connection can stay unauthenticated.
	connectTimeout = 10 * time.Second
	queryTimeout   = 10 * time.Second
	// Clients send only an access token, joins and leaves.
	maxMessageBytes = 4 << 10
	// The largest permit emits about 250 packets for one change.
	maxBufferedPacketCount = 2_000
)

// Hub is the Socket.IO endpoint of one server process. It accepts sockets only while Run is listening.
type Hub struct {
	db      *store.DB
	now     func() time.Time
	auth    *auth.Service
	permits *permit.Service

	server  *socket.Server
	handler http.Handler
	// notifications is the queue from the listener to dispatchNotifications.
	notifications chan *pgconn.Notification
	// activeChannelCount is the number of channels that the current database connection listens to.
	activeChannelCount atomic.Int32
}

// NewHub returns a Hub.
func NewHub(db *store.DB, now func() time.Time, authService *auth.Service, permits *permit.Service) *Hub {
	// CORS stays unset, because setting it refuses the server's own origin, which Android sends.
	// Compression stays off, because an inflated message bypasses maxMessageBytes.
	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetPingInterval(pingInterval)
	options.SetPingTimeout(pingTimeout)
	options.SetConnectTimeout(connectTimeout)
	options.SetMaxHttpBufferSize(maxMessageBytes)

	hub := &Hub{db: db, now: now, auth: authService, permits: permits, server: socket.NewServer(nil, options)}
	hub.notifications = make(chan *pgconn.Notification, maxQueuedNotifications)
	hub.server.Use(hub.authorizeConnection)
	_ = hub.server.On("connection", func(args ...any) { hub.handleConnection(args[0].(*socket.Socket)) })
	hub.handler = hub.server.ServeHandler(options)
	return hub
}

func (h *Hub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if !h.isListening() {
		http.Error(w, "the database listener is not connected", http.StatusServiceUnavailable)
		return
	}
	h.handler.ServeHTTP(w, r)
}

func (h *Hub) listSockets() []*socket.Socket {
	return h.server.Sockets().Sockets().Values()
}

func (h *Hub) closeAllSockets() {
	for _, client := range h.listSockets() {
		closeSocket(client)
	}
}

// closeSocket closes the transport, after which socket.io-client reconnects. After Disconnect it would not.
func closeSocket(client *socket.Socket) {
	client.Conn().Close(true)
}
