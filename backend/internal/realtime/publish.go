// Package realtime delivers events to Socket.IO clients on every server instance. An event is
// published with PostgreSQL's NOTIFY, so clients receive it only after its transaction commits.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"

	"github.com/google/uuid"

	"calendula/internal/db"
)

const channelName = "realtime"

// IDs is an event's payload. Clients fetch the data over HTTP, so it holds no health data.
type IDs map[string]uuid.UUID

// Room is a set of sockets. The query NotifyCareTeams builds the same names.
type Room string

// AccountRoom holds an account's sockets.
func AccountRoom(accountID uuid.UUID) Room { return Room("account:" + accountID.String()) }

// SessionRoom holds one session's sockets.
func SessionRoom(sessionID uuid.UUID) Room { return Room("session:" + sessionID.String()) }

// ParticipantRoom holds the sockets of a participant's own phones.
func ParticipantRoom(participantID uuid.UUID) Room {
	return Room("participant:" + participantID.String())
}

// CoordinatorsRoom holds the sockets of a site's coordinators.
func CoordinatorsRoom(siteID uuid.UUID) Room { return Room("coordinators:" + siteID.String()) }

// SiteRoom holds the sockets of a site's staff and participants.
func SiteRoom(siteID uuid.UUID) Room { return Room("site:" + siteID.String()) }

type message struct {
	Rooms      []Room `json:"rooms"`
	Event      string `json:"event,omitempty"`
	Payload    IDs    `json:"payload,omitempty"`
	Disconnect bool   `json:"disconnect,omitempty"`
}

// Publish sends event to the sockets in rooms.
func Publish(ctx context.Context, queries *db.Queries, event string, ids IDs, rooms ...Room) error {
	return sendNotification(ctx, queries, message{Rooms: rooms, Event: event, Payload: ids})
}

// PublishToCareTeam sends event to the staff who may see a participant, adding participantId to ids.
func PublishToCareTeam(ctx context.Context, queries *db.Queries, event string, participantID uuid.UUID, ids IDs) error {
	payload := IDs{"participantId": participantID}
	maps.Copy(payload, ids)
	return PublishToCareTeams(ctx, queries, event, []IDs{payload})
}

// PublishToCareTeams sends event once for each payload, to the staff who may see its participantId.
func PublishToCareTeams(ctx context.Context, queries *db.Queries, event string, payloads []IDs) error {
	encoded, err := json.Marshal(payloads)
	if err != nil {
		return fmt.Errorf("encode payloads of %s: %w", event, err)
	}
	return queries.NotifyCareTeams(ctx, db.NotifyCareTeamsParams{EventName: event, Payloads: encoded})
}

// Disconnect closes the sockets in rooms. Their clients reconnect, which rechecks their sessions.
func Disconnect(ctx context.Context, queries *db.Queries, rooms ...Room) error {
	return sendNotification(ctx, queries, message{Rooms: rooms, Disconnect: true})
}

func sendNotification(ctx context.Context, queries *db.Queries, msg message) error {
	encoded, err := json.Marshal(msg)
	if err != nil {
		return fmt.Errorf("encode realtime message: %w", err)
	}
	return queries.NotifyRealtime(ctx, string(encoded))
}
