package fakedaily

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"
)

const (
	// maxUnixSeconds tells a time in seconds from one in milliseconds.
	maxUnixSeconds  = 1e11
	maxUserIDLength = 36
	maxEjectedIDs   = 100
)

// RoomProperties are the documented room properties that the stand-in knows.
type RoomProperties struct {
	Exp               int64  `json:"exp"`
	EjectAtRoomExp    bool   `json:"eject_at_room_exp"`
	EnableKnocking    bool   `json:"enable_knocking"`
	EnableScreenshare bool   `json:"enable_screenshare"`
	MaxParticipants   int    `json:"max_participants"`
	Geo               string `json:"geo,omitempty"`
}

// Room is what the stand-in has recorded about a room.
type Room struct {
	Properties     RoomProperties `json:"properties"`
	EjectedUserIDs []string       `json:"ejectedUserIds"`
	IsOpen         bool           `json:"isOpen"`
}

// TokenProperties are the documented meeting token properties that the stand-in knows.
type TokenProperties struct {
	RoomName      string `json:"room_name"`
	Exp           int64  `json:"exp"`
	UserID        string `json:"user_id"`
	UserName      string `json:"user_name"`
	IsOwner       bool   `json:"is_owner"`
	StartVideoOff bool   `json:"start_video_off"`
	Permissions   struct {
		CanSend []string `json:"canSend"`
	} `json:"permissions"`
}

// GetRoom returns a room, or the zero Room if it never existed.
func (s *Server) GetRoom(name string) Room {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.rooms[name]
}

// GetToken returns what a meeting token grants.
func (s *Server) GetToken(token string) TokenProperties {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.tokens[token]
}

// createRoom behaves as in HIPAA mode, where a request with a name fails.
func (s *Server) createRoom(r *http.Request) (int, any) {
	var request struct {
		Privacy    string         `json:"privacy"`
		Properties RoomProperties `json:"properties"`
	}
	switch err := decodeStrictly(r, &request); {
	case err != nil:
		return refuseRequest(http.StatusBadRequest, err.Error())
	case request.Privacy != "private":
		return refuseRequest(http.StatusBadRequest, `privacy must be "private"`)
	case !isUnixSeconds(request.Properties.Exp):
		return refuseRequest(http.StatusBadRequest, "properties.exp must be a time in Unix seconds")
	}
	name := rand.Text()
	s.rooms[name] = Room{Properties: request.Properties, IsOpen: true}
	return http.StatusOK, map[string]any{
		"id": uuid.New(), "name": name, "url": s.http.URL + "/" + name, "privacy": request.Privacy,
		"api_created": true, "created_at": time.Now().UTC(), "config": request.Properties,
	}
}

func (s *Server) createToken(r *http.Request) (int, any) {
	var request struct {
		Properties TokenProperties `json:"properties"`
	}
	switch err := decodeStrictly(r, &request); {
	case err != nil:
		return refuseRequest(http.StatusBadRequest, err.Error())
	case request.Properties.RoomName == "":
		return refuseRequest(http.StatusBadRequest, "properties.room_name is required")
	case !isUnixSeconds(request.Properties.Exp):
		return refuseRequest(http.StatusBadRequest, "properties.exp must be a time in Unix seconds")
	case len(request.Properties.UserID) > maxUserIDLength:
		return refuseRequest(http.StatusBadRequest, "properties.user_id exceeds 36 characters")
	}
	token := rand.Text()
	s.tokens[token] = request.Properties
	return http.StatusOK, map[string]string{"token": token}
}

func (s *Server) ejectUsers(r *http.Request) (int, any) {
	var request struct {
		IDs     []string `json:"ids"`
		UserIDs []string `json:"user_ids"`
		Ban     bool     `json:"ban"`
	}
	room := s.rooms[r.PathValue("name")]
	switch err := decodeStrictly(r, &request); {
	case err != nil:
		return refuseRequest(http.StatusBadRequest, err.Error())
	case len(request.IDs) > maxEjectedIDs || len(request.UserIDs) > maxEjectedIDs:
		return refuseRequest(http.StatusBadRequest, "ids and user_ids hold at most 100 values each")
	case !room.IsOpen:
		return refuseRequest(http.StatusNotFound, "room was not found")
	}
	room.EjectedUserIDs = request.UserIDs
	s.rooms[r.PathValue("name")] = room
	return http.StatusOK, map[string]any{"ejectedIds": request.UserIDs}
}

func (s *Server) deleteRoom(r *http.Request) (int, any) {
	name := r.PathValue("name")
	room := s.rooms[name]
	if !room.IsOpen {
		return refuseRequest(http.StatusNotFound, "room was not found")
	}
	room.IsOpen = false
	s.rooms[name] = room
	return http.StatusOK, map[string]any{"deleted": true, "name": name}
}

func decodeStrictly(r *http.Request, target any) error {
	decoder := json.NewDecoder(r.Body)
	decoder.DisallowUnknownFields()
	return decoder.Decode(target)
}

func isUnixSeconds(value int64) bool { return value > 0 && value < maxUnixSeconds }
