package realtime

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/problem"
)

const queryTimeout = 5 * time.Second

// authenticateSocket refuses a handshake with a problem code as the connect_error message.
func (h *Hub) authenticateSocket(client *socket.Socket, next func(*socket.ExtendedError)) {
	if !h.IsListening() {
		next(socket.NewExtendedError("unavailable", nil))
		return
	}
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	principal, err := h.authenticator.Authenticate(ctx, h.getToken(client))
	if err == nil {
		err = access.CheckAccountOpen(principal)
	}
	if err != nil {
		next(socket.NewExtendedError(problem.From(err).Code, nil))
		return
	}
	client.SetData(principal)
	// Joining before the client is told that it is connected means that it misses no later event.
	client.Join(toSocketRooms(listRooms(principal))...)
	next(nil)
}

// getToken returns the handshake's token or, for a trusted origin, its session cookie.
func (h *Hub) getToken(client *socket.Socket) string {
	if token, ok := client.Handshake().Auth["token"].(string); ok {
		return token
	}
	request := client.Request().Request()
	cookie, err := request.Cookie(access.CookieName)
	if err != nil || !slices.Contains(h.deps.Config.ListTrustedOrigins(), request.Header.Get("Origin")) {
		return ""
	}
	return cookie.Value
}

func listRooms(principal access.Principal) []Room {
	rooms := []Room{AccountRoom(principal.AccountID), SessionRoom(principal.SessionID)}
	if principal.SiteID != uuid.Nil {
		rooms = append(rooms, SiteRoom(principal.SiteID))
	}
	if principal.ParticipantID != uuid.Nil {
		rooms = append(rooms, ParticipantRoom(principal.ParticipantID))
	}
	if principal.Role == api.RoleCoordinator {
		rooms = append(rooms, CoordinatorsRoom(principal.SiteID))
	}
	return rooms
}

func (h *Hub) attachSocket(client *socket.Socket) {
	principal := client.Data().(access.Principal)
	expiry := time.AfterFunc(principal.SessionExpiresAt.Sub(h.deps.Now()), func() { client.Disconnect(true) })
	// On fails only when it is given no listener.
	_ = client.On("disconnect", func(...any) { expiry.Stop() })
	_ = client.On("entry:saved", func(args ...any) {
		if err := h.relayEntrySaved(principal, args); err != nil {
			slog.Warn("relay of entry:saved failed", "error", err)
		}
	})
}

// relayEntrySaved forwards a client's {revisionId} to her care team if that revision is hers.
func (h *Hub) relayEntrySaved(principal access.Principal, args []any) error {
	revisionID, ok := parseRevisionID(args)
	if !ok {
		return nil
	}
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	receipt, err := h.deps.Queries.GetEntryReceipt(ctx, db.GetEntryReceiptParams{
		RevisionID: revisionID, ParticipantID: principal.ParticipantID,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	return PublishToCareTeam(ctx, h.deps.Queries, "entry:saved", principal.ParticipantID, IDs{"entryId": receipt.EntryID})
}

func parseRevisionID(args []any) (uuid.UUID, bool) {
	if len(args) == 0 {
		return uuid.Nil, false
	}
	payload, _ := args[0].(map[string]any)
	text, _ := payload["revisionId"].(string)
	revisionID, err := uuid.Parse(text)
	return revisionID, err == nil
}
