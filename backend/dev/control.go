package main

import (
	"context"
	"encoding/json"
	"net"
	"net/http"
	"time"

	"github.com/google/uuid"

	"calendula/dev/fixture"
	"calendula/dev/standins"
	"calendula/internal/api"
	"calendula/internal/guidance"
	"calendula/internal/service"
)

// signedInPerson is a fixture with a session.
type signedInPerson struct {
	fixture.Person
	Token string `json:"token"`
}

type siteRequest struct {
	TimeZone    string `json:"timeZone"`
	HasGuidance bool   `json:"hasGuidance"`
}

type staffRequest struct {
	SiteID uuid.UUID `json:"siteId"`
	Role   api.Role  `json:"role"`
	Name   string    `json:"name"`
}

// startControlServer serves the routes with which e2e/support/fixtures.ts arranges its data.
func startControlServer(ctx context.Context, address string, deps *service.Dependencies, services *standins.Services) error {
	signIn := func(person fixture.Person, err error) (any, error) {
		if err != nil {
			return nil, err
		}
		token, err := fixture.CreateToken(ctx, deps, person)
		return signedInPerson{Person: person, Token: token}, err
	}
	mux := http.NewServeMux()
	services.MountControls(mux)
	mux.Handle("POST /sites", handleJSON(func(request siteRequest) (any, error) {
		siteID, err := fixture.CreateSite(ctx, deps, "Riverside Hospital", request.TimeZone)
		if err != nil || !request.HasGuidance {
			return siteID, err
		}
		return siteID, guidance.LoadStarterLibrary(ctx, deps, siteID)
	}))
	mux.Handle("POST /staff", handleJSON(func(request staffRequest) (any, error) {
		return signIn(fixture.CreateStaff(ctx, deps, request.SiteID, request.Role, request.Name, fixture.GenerateEmail(string(request.Role))))
	}))
	mux.Handle("POST /participants", handleJSON(func(request fixture.Participant) (any, error) {
		return signIn(fixture.CreateParticipant(ctx, deps, request))
	}))
	mux.Handle("POST /sessions", handleJSON(func(person fixture.Person) (any, error) { return signIn(person, nil) }))

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return err
	}
	controlServer := &http.Server{Handler: mux, ReadHeaderTimeout: 10 * time.Second}
	// The control server ends with the process.
	go func() { _ = controlServer.Serve(listener) }()
	return nil
}

func handleJSON[Request any](handle func(Request) (any, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		var request Request
		if err := json.NewDecoder(r.Body).Decode(&request); err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		response, err := handle(request)
		if err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		// A write error means that the client has disconnected.
		_ = json.NewEncoder(w).Encode(response)
	}
}
