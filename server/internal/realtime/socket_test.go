package realtime_test

import (
	"encoding/json"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

// Packet prefixes of the Socket.IO protocol, version 5. Every emit uses acknowledgement id 0.
const (
	openPacket            = "0"
	pingPacket            = "2"
	pongPacket            = "3"
	connectPacket         = "40"
	eventPacket           = "42"
	emitPacket            = "420"
	acknowledgementPacket = "430"
	connectErrorPacket    = "44"
)

type event struct {
	name    string
	payload json.RawMessage
}

// testSocket is a synchronous Socket.IO client.
type testSocket struct {
	t      *testing.T
	server *apitest.Server
	conn   *websocket.Conn
}

func dialWebSocket(t *testing.T, server *apitest.Server, header http.Header) (*websocket.Conn, int) {
	t.Helper()
	url := strings.Replace(server.URL, "http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
	conn, response, err := websocket.DefaultDialer.DialContext(t.Context(), url, header)
	require.NotNil(t, response, "dial: %v", err)
	require.NoError(t, response.Body.Close())
	if conn != nil {
		t.Cleanup(func() { _ = conn.Close() })
		require.NoError(t, conn.SetReadDeadline(time.Now().Add(apitest.EventTimeout)))
	}
	return conn, response.StatusCode
}

// openSocket dials until the server's listener is connected, then sends accessToken.
func openSocket(t *testing.T, server *apitest.Server, accessToken any) *testSocket {
	t.Helper()
	socket := &testSocket{t: t, server: server}
	require.Eventually(t, func() bool {
		socket.conn, _ = dialWebSocket(t, server, nil)
		return socket.conn != nil
	}, apitest.EventTimeout, 10*time.Millisecond)
	socket.requirePacket(openPacket)
	socket.writePacket(connectPacket, apitest.Object{"token": accessToken})
	return socket
}

func connectSocket(t *testing.T, server *apitest.Server, accessToken string) *testSocket {
	t.Helper()
	socket := openSocket(t, server, accessToken)
	socket.requirePacket(connectPacket)
	socket.readEventsUntil(eventPacket + `["session:ready"]`)
	return socket
}

// waitForNotifications returns once the server has handled every earlier commit. It relies on
// notifications arriving in commit order, and on a sign-out closing the session's socket.
func waitForNotifications(t *testing.T, server *apitest.Server) {
	t.Helper()
	session := server.SignIn(server.Admin.User)
	socket := connectSocket(t, server, session.AccessToken)
	signOut(server, session)
	socket.requireClosed()
}

func signOut(server *apitest.Server, session api.Session) {
	server.Anonymous.Post("/auth/logout", apitest.Object{"refreshToken": session.RefreshToken}).RequireStatus(http.StatusNoContent)
}

func (s *testSocket) emitEvent(name string, payload any) api.JoinResult {
	s.t.Helper()
	s.writePacket(emitPacket, []any{name, payload})
	return decodeJSON[[]api.JoinResult](s.t, []byte(s.requirePacket(acknowledgementPacket)))[0]
}

// readEvents returns the events of every change committed so far.
func (s *testSocket) readEvents() []event {
	s.t.Helper()
	waitForNotifications(s.t, s.server)
	// This leaves no room; its acknowledgement marks the end of the events.
	s.writePacket(emitPacket, []any{"plan:leave"})
	return s.readEventsUntil(acknowledgementPacket)
}

func (s *testSocket) readEventNames() []string {
	s.t.Helper()
	var names []string
	for _, event := range s.readEvents() {
		names = append(names, event.name)
	}
	return names
}

func (s *testSocket) readEventsUntil(prefix string) []event {
	s.t.Helper()
	var events []event
	for {
		packet, err := s.readPacket()
		require.NoError(s.t, err)
		if strings.HasPrefix(packet, prefix) {
			return events
		}
		args := decodeJSON[[]json.RawMessage](s.t, []byte(strings.TrimPrefix(packet, eventPacket)))
		events = append(events, event{name: decodeJSON[string](s.t, args[0]), payload: args[1]})
	}
}

// requireClosed also fails on a disconnect packet, after which socket.io-client would not reconnect.
func (s *testSocket) requireClosed() {
	s.t.Helper()
	for {
		packet, err := s.readPacket()
		if err != nil {
			require.False(s.t, os.IsTimeout(err), "the socket is still open")
			return
		}
		require.Contains(s.t, []string{connectPacket, eventPacket}, packet[:2])
	}
}

// requirePacket returns the next packet without its prefix.
func (s *testSocket) requirePacket(expectedPrefix string) string {
	s.t.Helper()
	packet, err := s.readPacket()
	require.NoError(s.t, err)
	body, hasPrefix := strings.CutPrefix(packet, expectedPrefix)
	require.True(s.t, hasPrefix, "packet %q lacks prefix %q", packet, expectedPrefix)
	return body
}

func (s *testSocket) readPacket() (string, error) {
	for {
		_, packet, err := s.conn.ReadMessage()
		if err != nil || string(packet) != pingPacket {
			return string(packet), err
		}
		if err := s.conn.WriteMessage(websocket.TextMessage, []byte(pongPacket)); err != nil {
			return "", err
		}
	}
}

func (s *testSocket) writePacket(prefix string, body any) {
	s.t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(s.t, err)
	require.NoError(s.t, s.conn.WriteMessage(websocket.TextMessage, append([]byte(prefix), encoded...)))
}

func decodeJSON[T any](t *testing.T, data []byte) T {
	t.Helper()
	var value T
	require.NoError(t, json.Unmarshal(data, &value), "data: %s", data)
	return value
}
