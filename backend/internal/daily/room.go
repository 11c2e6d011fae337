package daily

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
)

// maxRoomParticipants allows each of the two people to rejoin before Daily drops her old connection.
const maxRoomParticipants = 4

// Room is a Daily room.
type Room struct {
	Name string `json:"name"`
	URL  string `json:"url"`
}

// CreateRoom creates a private room that ejects everyone at expiresAt. Daily generates the name,
// as its HIPAA mode requires.
func (c *Client) CreateRoom(ctx context.Context, expiresAt time.Time) (Room, error) {
	properties := map[string]any{
		"exp":                expiresAt.Unix(),
		"eject_at_room_exp":  true,
		"enable_knocking":    false,
		"enable_screenshare": false,
		"max_participants":   maxRoomParticipants,
	}
	if c.cfg.Region != "" {
		properties["geo"] = c.cfg.Region
	}
	var room Room
	if err := c.send(ctx, http.MethodPost, "rooms", map[string]any{"privacy": "private", "properties": properties}, &room); err != nil {
		return Room{}, err
	}
	// A token for an empty room name would open every room.
	if room.Name == "" || room.URL == "" {
		return Room{}, errors.New("daily POST rooms: the response has no name or no url")
	}
	return room, nil
}

// Grant describes what one person's meeting token allows. Daily learns her id, and never her name.
type Grant struct {
	RoomName  string
	UserID    uuid.UUID
	ExpiresAt time.Time
	HasVideo  bool
}

// CreateToken returns a meeting token for one person and one room.
func (c *Client) CreateToken(ctx context.Context, grant Grant) (string, error) {
	canSend := []string{"audio"}
	if grant.HasVideo {
		canSend = append(canSend, "video")
	}
	properties := map[string]any{
		"room_name":       grant.RoomName,
		"exp":             grant.ExpiresAt.Unix(),
		"user_id":         grant.UserID,
		"is_owner":        false,
		"start_video_off": !grant.HasVideo,
		"permissions":     map[string]any{"canSend": canSend},
	}
	var response struct {
		Token string `json:"token"`
	}
	if err := c.send(ctx, http.MethodPost, "meeting-tokens", map[string]any{"properties": properties}, &response); err != nil {
		return "", err
	}
	if response.Token == "" {
		return "", errors.New("daily POST meeting-tokens: the response has no token")
	}
	return response.Token, nil
}

// CloseRoom ejects userIDs and deletes the room. A room that is missing or expired counts as closed.
func (c *Client) CloseRoom(ctx context.Context, roomName string, userIDs []uuid.UUID) error {
	ejectErr := c.send(ctx, http.MethodPost, "rooms/"+roomName+"/eject", map[string]any{"user_ids": userIDs, "ban": true}, nil)
	if ejectErr != nil && !hasStatus(ejectErr, http.StatusNotFound) {
		return ejectErr
	}
	if err := c.send(ctx, http.MethodDelete, "rooms/"+roomName, nil, nil); !hasStatus(err, http.StatusNotFound) {
		return err
	}
	return nil
}
