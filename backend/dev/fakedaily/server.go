// Package fakedaily is a loopback stand-in for Daily's REST API. It carries no media. It refuses
// what Daily's documentation refuses, and also public or permanent rooms and unscoped tokens.
package fakedaily

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
)

// APIKey is the only key that the server accepts.
const APIKey = "fake-daily-key"

// Fault makes the server fail requests.
type Fault struct {
	// Status is 401, 429 or 500. Zero, without ShouldHang, means no fault.
	Status int `json:"status"`
	// ShouldHang holds each request until its client gives up.
	ShouldHang bool `json:"shouldHang"`
	// Path, if set, limits the fault to one path, such as "/v1/meeting-tokens".
	Path string `json:"path"`
	// RequestCount, if set, ends the fault after that many requests.
	RequestCount int `json:"requestCount"`
}

var errorTypes = map[int]string{
	http.StatusBadRequest:          "invalid-request-error",
	http.StatusUnauthorized:        "authentication-error",
	http.StatusNotFound:            "not-found",
	http.StatusTooManyRequests:     "rate-limit-error",
	http.StatusInternalServerError: "server-error",
}

// Server is a running stand-in.
type Server struct {
	// URL is the API's base URL.
	URL string

	http   *httptest.Server
	mutex  sync.Mutex
	fault  Fault
	rooms  map[string]Room
	tokens map[string]TokenProperties
}

// Start listens on a free loopback port.
func Start() *Server {
	s := &Server{rooms: map[string]Room{}, tokens: map[string]TokenProperties{}}
	mux := http.NewServeMux()
	mux.Handle("POST /v1/rooms", s.handleOperation(s.createRoom))
	mux.Handle("POST /v1/meeting-tokens", s.handleOperation(s.createToken))
	mux.Handle("POST /v1/rooms/{name}/eject", s.handleOperation(s.ejectUsers))
	mux.Handle("DELETE /v1/rooms/{name}", s.handleOperation(s.deleteRoom))
	s.http = httptest.NewServer(mux)
	s.URL = s.http.URL + "/v1"
	return s
}

// Close stops the server.
func (s *Server) Close() {
	s.http.CloseClientConnections()
	s.http.Close()
}

// SetFault replaces the current fault.
func (s *Server) SetFault(fault Fault) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.fault = fault
}

// MountControls adds the routes with which end-to-end tests set a fault and read a room.
func (s *Server) MountControls(mux *http.ServeMux) {
	mux.HandleFunc("POST /daily/fault", func(w http.ResponseWriter, r *http.Request) {
		var fault Fault
		if err := json.NewDecoder(r.Body).Decode(&fault); err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		s.SetFault(fault)
		writeJSON(w, http.StatusOK, fault)
	})
	mux.HandleFunc("GET /daily/rooms/{name}", func(w http.ResponseWriter, r *http.Request) {
		writeJSON(w, http.StatusOK, s.GetRoom(r.PathValue("name")))
	})
}

func (s *Server) takeFault(path string) Fault {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	fault := s.fault
	if fault.Path != "" && fault.Path != path {
		return Fault{}
	}
	switch {
	case fault.RequestCount == 1:
		s.fault = Fault{}
	case fault.RequestCount > 1:
		s.fault.RequestCount--
	}
	return fault
}

// handleOperation applies the fault and checks the key, then runs operation under the mutex.
func (s *Server) handleOperation(operation func(*http.Request) (status int, body any)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		key, hasKey := strings.CutPrefix(r.Header.Get("Authorization"), "Bearer ")
		switch fault := s.takeFault(r.URL.Path); {
		case fault.ShouldHang:
			// net/http notices a closed connection only after the body has been read.
			_, _ = io.Copy(io.Discard, r.Body)
			<-r.Context().Done()
		case fault.Status != 0:
			writeJSON(w, fault.Status, errorBody{errorTypes[fault.Status], "scripted fault"})
		case !hasKey:
			writeJSON(w, http.StatusBadRequest, errorBody{"authorization-header-error", "bearer key is missing"})
		case key != APIKey:
			writeJSON(w, http.StatusUnauthorized, errorBody{"authentication-error", "key is not valid"})
		default:
			s.mutex.Lock()
			defer s.mutex.Unlock()
			status, body := operation(r)
			writeJSON(w, status, body)
		}
	}
}

type errorBody struct {
	Error string `json:"error"`
	Info  string `json:"info"`
}

func refuseRequest(status int, info string) (int, any) {
	return status, errorBody{errorTypes[status], info}
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// A write error means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(body)
}
