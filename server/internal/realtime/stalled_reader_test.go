package realtime_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func TestStalledReaderDoesNotBlockOtherSockets(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := apitest.BuildPermitInput(api.Equipment{ID: f.permit.EquipmentID}, f.worker)
	// Encodes as 12 kB, so 500 events exceed the kernel's socket buffers.
	input["description"] = strings.Repeat("&", 2000)
	permit := apitest.Decode[api.Permit](f.Admin.Post("/permits", input))
	f.Admin.Post(apitest.BuildPermitPath(permit, "/release"), nil).RequireStatus(http.StatusOK)
	waitForNotifications(t, f.Server)
	f.subscribeObserver("permit-list:join") // Never read.
	reader := f.subscribeObserver("permit-list:join")

	for index := range 500 {
		plannedEnd := permit.PlannedEnd.Add(time.Duration(index+1) * time.Minute).Format(time.RFC3339)
		f.Admin.Post(apitest.BuildPermitPath(permit, "/extend"), apitest.Object{"plannedEnd": plannedEnd}).RequireStatus(http.StatusOK)

		require.Contains(t, reader.requirePacket(eventPacket), plannedEnd)
	}
}

func TestStalledReaderIsDisconnectedDespiteHeartbeats(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := connectSocket(t, server, server.Admin.GetAccessToken())

	// The unread acknowledgements fill the kernel's buffers, then the server's.
	var err error
	for index := 0; index < 1_000_000 && err == nil; index++ {
		err = errors.Join(
			socket.conn.WriteMessage(websocket.TextMessage, []byte(emitPacket+`["plan:leave"]`)),
			socket.conn.WriteMessage(websocket.TextMessage, []byte(pongPacket)),
		)
	}

	require.Error(t, err, "the socket is still open")
}
