package servertest

import (
	"encoding/json"
	"os"
	"strings"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// Socket is a minimal Socket.IO client that reads events in order.
type Socket struct {
	// Refusal is the connect_error message, or empty if the server accepted the handshake.
	Refusal string
	conn    *websocket.Conn
	server  *Server
}

// Engine.IO and Socket.IO packet prefixes.
const (
	packetPing         = "2"
	packetPong         = "3"
	packetConnect      = "40"
	packetEvent        = "42"
	packetConnectError = "44"
)

// OpenSocket connects with the client's token and waits for the server's answer.
func (c *Client) OpenSocket() *Socket {
	t := c.server.t
	address := "ws" + strings.TrimPrefix(c.server.URL, "http") + "/socket.io/?EIO=4&transport=websocket"
	conn, response, err := websocket.DefaultDialer.DialContext(t.Context(), address, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { conn.Close() })
	socket := &Socket{conn: conn, server: c.server}
	socket.readPacket()
	socket.writePacket(packetConnect, map[string]string{"token": c.Token})
	if refusal, isRefused := strings.CutPrefix(socket.readPacket(), packetConnectError); isRefused {
		var details struct{ Message string }
		require.NoError(t, json.Unmarshal([]byte(refusal), &details))
		socket.Refusal = details.Message
	}
	return socket
}

// Emit sends an event to the server.
func (s *Socket) Emit(event string, payload any) { s.writePacket(packetEvent, []any{event, payload}) }

// ReadEvent returns the next event, or "disconnect" once the server has closed the socket.
func (s *Socket) ReadEvent() (event string, ids map[string]string) {
	packet, isEvent := strings.CutPrefix(s.readPacket(), packetEvent)
	if !isEvent {
		return "disconnect", nil
	}
	require.NoError(s.server.t, json.Unmarshal([]byte(packet), &[]any{&event, &ids}))
	return event, ids
}

// WaitForEvent skips events until the named one, and returns its payload.
func (s *Socket) WaitForEvent(expected string) map[string]string {
	for {
		event, ids := s.ReadEvent()
		if event == expected {
			return ids
		}
		require.NotEqual(s.server.t, "disconnect", event, "socket closed before %s", expected)
	}
}

// readPacket returns "" if the connection has closed.
func (s *Socket) readPacket() string {
	t := s.server.t
	require.NoError(t, s.conn.SetReadDeadline(time.Now().Add(30*time.Second)))
	for {
		_, packet, err := s.conn.ReadMessage()
		require.False(t, os.IsTimeout(err), "no packet arrived within 30 s")
		if string(packet) != packetPing {
			return string(packet)
		}
		require.NoError(t, s.conn.WriteMessage(websocket.TextMessage, []byte(packetPong)))
	}
}

func (s *Socket) writePacket(prefix string, payload any) {
	encoded, err := json.Marshal(payload)
	require.NoError(s.server.t, err)
	require.NoError(s.server.t, s.conn.WriteMessage(websocket.TextMessage, append([]byte(prefix), encoded...)))
}
