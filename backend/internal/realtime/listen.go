package realtime

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const (
	listenerReconnectDelay = time.Second
	heartbeatInterval      = 3 * time.Second
	// listenerReadTimeout ends a connection that stays open but delivers nothing, as after a failover.
	listenerReadTimeout = 10 * time.Second
)

// Listen relays notifications to sockets until ctx ends, and then closes every socket.
func (h *Hub) Listen(ctx context.Context) {
	listener := pgxlisten.Listener{
		Connect: h.connectListener,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				slog.WarnContext(ctx, "realtime listener failed", "error", err)
			}
		},
		ReconnectDelay: listenerReconnectDelay,
	}
	listener.Handle(channelName, h)
	var heartbeats sync.WaitGroup
	heartbeats.Go(func() { h.sendHeartbeats(ctx) })
	// Listen returns only ctx's error.
	_ = listener.Listen(ctx)
	heartbeats.Wait()
	h.sockets.Close(nil)
}

func (h *Hub) connectListener(ctx context.Context) (*pgx.Conn, error) {
	h.isListening.Store(false)
	h.sockets.DisconnectSockets(true)
	conn, err := pgx.ConnectConfig(ctx, h.deps.Pool.Config().ConnConfig)
	if err != nil {
		return nil, err
	}
	return conn, extendReadDeadline(conn)
}

// HandleBacklog implements pgxlisten.BacklogHandler. It runs each time LISTEN is established.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.isListening.Store(true)
	return nil
}

// HandleNotification implements pgxlisten.Handler.
func (h *Hub) HandleNotification(_ context.Context, notification *pgconn.Notification, conn *pgx.Conn) error {
	return errors.Join(extendReadDeadline(conn), h.relayMessage(notification.Payload))
}

func extendReadDeadline(conn *pgx.Conn) error {
	return conn.PgConn().Conn().SetReadDeadline(time.Now().Add(listenerReadTimeout))
}

// sendHeartbeats publishes a message for no room, so that a working listener never reaches its timeout.
func (h *Hub) sendHeartbeats(ctx context.Context) {
	ticks := time.Tick(heartbeatInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			sendCtx, cancel := context.WithTimeout(ctx, heartbeatInterval)
			// If heartbeats keep failing, the listener times out and logs that.
			_ = sendNotification(sendCtx, h.deps.Queries, message{})
			cancel()
		}
	}
}
