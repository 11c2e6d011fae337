package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"calendula/internal/access"
	"calendula/internal/service"
)

const (
	listenerReconnectDelay = time.Second
	maxClientMessageBytes  = 4096
)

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

// Listen relays notifications to sockets until ctx ends, and then closes every socket.
func (h *Hub) Listen(ctx context.Context) {
	listener := pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			h.isListening.Store(false)
			h.sockets.DisconnectSockets(true)
			return pgx.ConnectConfig(ctx, h.deps.Pool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				slog.WarnContext(ctx, "realtime listener failed", "error", err)
			}
		},
		ReconnectDelay: listenerReconnectDelay,
	}
	listener.Handle(channelName, h)
	// Listen returns only ctx's error.
	_ = listener.Listen(ctx)
	h.sockets.Close(nil)
}

// HandleBacklog implements pgxlisten.BacklogHandler. It runs each time LISTEN is established.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.isListening.Store(true)
	return nil
}

// HandleNotification implements pgxlisten.Handler.
func (h *Hub) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var msg message
	if err := json.Unmarshal([]byte(notification.Payload), &msg); err != nil {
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
