package realtime

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"sync/atomic"

	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"calendula/internal/access"
	"calendula/internal/service"
)

const maxClientMessageBytes = 4096

// Hub is one instance's Socket.IO server, fed by PostgreSQL notifications.
type Hub struct {
	deps          *service.Dependencies
	authenticator *access.Authenticator
	sockets       *socket.Server
	// isListening is false while notifications would be lost. No socket stays open meanwhile, so
	// clients show that they are not live, and refetch when they reconnect.
	isListening atomic.Bool
}

// NewHub returns a Hub that accepts sockets once Listen is running.
func NewHub(deps *service.Dependencies) *Hub {
	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetMaxHttpBufferSize(maxClientMessageBytes)
	options.SetServeClient(false)
	// Phones send varying origins. getToken checks the origin of cookie handshakes.
	options.SetCors(&types.Cors{Origin: "*"})
	hub := &Hub{deps: deps, authenticator: access.NewAuthenticator(deps), sockets: socket.NewServer(nil, options)}
	hub.sockets.Use(hub.authenticateSocket)
	// On fails only when it is given no listener.
	_ = hub.sockets.On("connection", func(args ...any) { hub.attachSocket(args[0].(*socket.Socket)) })
	return hub
}

// Handler serves /socket.io/.
func (h *Hub) Handler() http.Handler { return h.sockets.ServeHandler(nil) }

// IsListening reports whether this instance currently receives events.
func (h *Hub) IsListening() bool { return h.isListening.Load() }

// CountSockets returns the number of open connections.
func (h *Hub) CountSockets() int { return h.sockets.Sockets().Sockets().Len() }

// relayMessage applies an encoded message to this instance's sockets.
func (h *Hub) relayMessage(encoded string) error {
	var msg message
	if err := json.Unmarshal([]byte(encoded), &msg); err != nil {
		return fmt.Errorf("decode realtime message: %w", err)
	}
	// Every instance receives every message. This also stops an empty list, which Socket.IO treats as every socket.
	if !slices.ContainsFunc(msg.Rooms, h.hasSockets) {
		return nil
	}
	target := h.sockets.To(toSocketRooms(msg.Rooms)...)
	if msg.Disconnect {
		target.DisconnectSockets(true)
		return nil
	}
	payload := make(map[string]any, len(msg.Payload))
	for name, id := range msg.Payload {
		payload[name] = id.String()
	}
	return target.Emit(msg.Event, payload)
}

func (h *Hub) hasSockets(room Room) bool {
	_, exists := h.sockets.Sockets().Adapter().Rooms().Load(socket.Room(room))
	return exists
}

func toSocketRooms(rooms []Room) []socket.Room {
	socketRooms := make([]socket.Room, len(rooms))
	for index, room := range rooms {
		socketRooms[index] = socket.Room(room)
	}
	return socketRooms
}
