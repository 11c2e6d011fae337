package main

import (
	"encoding/json"
	"net/http"
	"slices"
	"sync"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/problem"
)

// state is the remaining faults, the number of requests to patient routes, and the ids of the stored writes.
type state struct {
	mutex        sync.Mutex
	faults       []string
	requestCount int
	storedIDs    []uuid.UUID
}

func newRouter() http.Handler {
	s := &state{storedIDs: []uuid.UUID{}}
	account := api.Account{
		Email: "patient@example.org", Role: api.RolePatient,
		Participant: &api.OwnParticipant{ParticipantCode: "LDN-0101", Status: api.ParticipantStatusActive, Absences: []api.DateRange{}},
	}
	router := chi.NewRouter()
	router.Put("/script/faults", s.setFaults)
	router.Get("/script/outcome", s.getOutcome)
	router.Group(func(routes chi.Router) {
		routes.Use(s.applyNextFault)
		routes.Post("/auth/code", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusNoContent) })
		routes.Post("/auth/verify", respondWith(api.SignInResult{Token: new("token"), Account: account}))
		routes.Post("/enrol", respondWith(account))
		routes.Get("/me", respondWith(account))
		routes.Get("/guidance", respondWith([]api.Guidance{}))
		routes.Get("/reports/{cycleId}", respondWith(api.CycleReport{}))
		routes.Post("/entries", s.storeJSON)
		routes.Post("/readings", s.storeJSON)
		routes.Post("/photos", s.storePhoto)
	})
	return router
}

func respondWith(body any) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		// A write error means that the client has disconnected.
		_ = json.NewEncoder(w).Encode(body)
	}
}

func (s *state) storeJSON(w http.ResponseWriter, r *http.Request) {
	var write api.WriteEnvelope
	err := json.NewDecoder(r.Body).Decode(&write)
	s.storeID(w, r, write.ID, err)
}

func (s *state) storePhoto(w http.ResponseWriter, r *http.Request) {
	id, err := uuid.Parse(r.FormValue("id"))
	s.storeID(w, r, id, err)
}

func (s *state) storeID(w http.ResponseWriter, r *http.Request, id uuid.UUID, parseErr error) {
	if parseErr != nil {
		problem.Write(w, r, problem.Invalid("body", "invalid_field", "%v", parseErr))
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !slices.Contains(s.storedIDs, id) {
		s.storedIDs = append(s.storedIDs, id)
	}
	respondWith(api.WriteReceipt{ID: id})(w, r)
}

func (s *state) getOutcome(w http.ResponseWriter, r *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	respondWith(map[string]any{"requestCount": s.requestCount, "storedIds": s.storedIDs})(w, r)
}
