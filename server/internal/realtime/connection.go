package realtime

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/identity"
)

// authorizeConnection gives a refused client a connect_error whose message is an api.ErrorCode.
func (h *Hub) authorizeConnection(client *socket.Socket, next func(*socket.ExtendedError)) {
	caller, err := h.authenticateSocket(client)
	if err != nil {
		next(socket.NewExtendedError(string(getErrorCode(err)), nil))
		return
	}
	client.SetData(caller)
	next(nil)
}

func (h *Hub) handleConnection(client *socket.Socket) {
	// The socket was not in listSockets until now, so it would have survived a session change or
	// a listener outage since the first checks.
	caller, err := h.authenticateSocket(client)
	if err != nil || !h.isListening() {
		closeSocket(client)
		return
	}

	expiryTimer := time.AfterFunc(caller.ExpiresAt.Sub(h.now()), func() { closeSocket(client) })
	_ = client.On("disconnect", func(...any) { expiryTimer.Stop() })

	limitSendBuffer(client)
	client.Join(getUserRoom(caller.UserID))
	h.handleSubscriptions(client, caller)
	// A join sent on the client's connect event could arrive before the handlers above exist.
	_ = client.Emit("session:ready")
}

// limitSendBuffer closes client once maxBufferedPacketCount packets wait for its transport. The
// heartbeat does not detect a client that still writes but no longer reads.
func limitSendBuffer(client *socket.Socket) {
	var bufferedPacketCount atomic.Int32
	_ = client.Conn().On("flush", func(...any) { bufferedPacketCount.Store(0) })
	_ = client.Conn().On("packetCreate", func(...any) {
		if bufferedPacketCount.Add(1) == maxBufferedPacketCount {
			// This listener runs inside a broadcast, which must not wait for the close.
			go closeSocket(client)
		}
	})
}

func (h *Hub) authenticateSocket(client *socket.Socket) (identity.Caller, error) {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	accessToken, _ := client.Handshake().Auth["token"].(string)
	return h.auth.AuthenticateToken(ctx, accessToken)
}

// getErrorCode logs err unless it is an *apperror.Error.
func getErrorCode(err error) api.ErrorCode {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError.Code
	}
	slog.Error("socket request failed", "error", err)
	return api.ErrorCodeInternalError
}
