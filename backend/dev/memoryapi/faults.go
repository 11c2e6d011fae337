package main

import (
	"encoding/json"
	"io"
	"net/http"

	"calendula/internal/problem"
)

// faultHandlers answer one request each, in place of its route.
var faultHandlers = map[string]http.HandlerFunc{
	"slow": func(_ http.ResponseWriter, r *http.Request) {
		// The request's context ends when the client disconnects, but only once the body has been read.
		_, _ = io.Copy(io.Discard, r.Body)
		<-r.Context().Done()
	},
	"server_error":    respondWithProblem(problem.New(http.StatusServiceUnavailable, "internal_error", "scripted outage")),
	"unauthenticated": respondWithProblem(problem.New(http.StatusUnauthorized, "unauthenticated", "scripted end of session")),
	"invalid":         respondWithProblem(problem.Invalid("items.0.symptomId", "unknown_symptom", "scripted validation error")),
	"login_page": func(w http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(w, "<html><body>Sign in to the guest network</body></html>")
	},
}

func respondWithProblem(err error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) { problem.Write(w, r, err) }
}

// setFaults takes a JSON array of faultHandlers keys, which answer the next requests in order.
func (s *state) setFaults(w http.ResponseWriter, r *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := json.NewDecoder(r.Body).Decode(&s.faults); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
	}
}

func (s *state) applyNextFault(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		handler := next
		s.mutex.Lock()
		s.requestCount++
		if len(s.faults) > 0 {
			handler, s.faults = faultHandlers[s.faults[0]], s.faults[1:]
		}
		s.mutex.Unlock()
		handler.ServeHTTP(w, r)
	})
}
