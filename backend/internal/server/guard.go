package server

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"calendula"
	"calendula/internal/access"
	"calendula/internal/audit"
	"calendula/internal/problem"
	"calendula/internal/service"
	"calendula/internal/timezone"
)

const (
	defaultMaxBodyBytes = 1 << 20
	// writeTimeout bounds a JSON write, which continues after its client has disconnected.
	writeTimeout = 30 * time.Second
	// timeZoneHeader carries the phone's current IANA zone.
	timeZoneHeader = "Time-Zone"
)

// operation is what openapi.yaml declares about one method and path.
type operation struct {
	route        *routers.Route
	level        access.Level
	maxBodyBytes int64
}

// getBodyTimeout allows a minute, plus the time that the largest body takes at 100 kB a second.
func (o operation) getBodyTimeout() time.Duration {
	const minBytesPerSecond = 100_000
	return time.Minute + time.Duration(o.maxBodyBytes/minBytesPerSecond)*time.Second
}

// guard enforces openapi.yaml before a handler runs: access first, then body size, then schemas.
type guard struct {
	deps          *service.Dependencies
	authenticator *access.Authenticator
	// operations is keyed by method and path pattern, such as "GET /photos/{photoId}".
	operations map[string]operation
}

func newGuard(deps *service.Dependencies) (*guard, error) {
	spec, err := openapi3.NewLoader().LoadFromData(calendula.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	operations := map[string]operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			level, ok := declared.Extensions["x-access"].(string)
			if !ok {
				return nil, fmt.Errorf("%s %s has no x-access", method, path)
			}
			maxBodyBytes, ok := declared.Extensions["x-max-body-bytes"].(float64)
			if !ok {
				maxBodyBytes = defaultMaxBodyBytes
			}
			// The guard authenticates; without this, the validator would buffer every body to do so again.
			declared.Security = openapi3.NewSecurityRequirements()
			operations[method+" "+path] = operation{
				route:        &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: declared},
				level:        access.Level(level),
				maxBodyBytes: int64(maxBodyBytes),
			}
		}
	}
	return &guard{deps: deps, authenticator: access.NewAuthenticator(deps), operations: operations}, nil
}

func (g *guard) wrap(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		op := g.operations[r.Method+" "+chi.RouteContext(r.Context()).RoutePattern()]
		ctx, err := g.authorize(r, op)
		if err != nil {
			problem.Write(w, r, err)
			return
		}
		r = r.WithContext(ctx)
		if r.ContentLength != 0 {
			// It fails only for a ResponseWriter with no connection.
			_ = http.NewResponseController(w).SetReadDeadline(time.Now().Add(op.getBodyTimeout()))
		}
		r.Body = http.MaxBytesReader(w, r.Body, op.maxBodyBytes)
		if err := validateRequest(r, op.route); err != nil {
			problem.Write(w, r, err)
			return
		}
		if hasJSONBody(op.route) {
			// A phone that times out or loses its signal must not roll back an alert that has arrived.
			writeCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), writeTimeout)
			defer cancel()
			r = r.WithContext(writeCtx)
		}
		next.ServeHTTP(w, r)
	})
}

// authorize returns the request's context with its caller, if she may call op.
func (g *guard) authorize(r *http.Request, op operation) (context.Context, error) {
	ctx := r.Context()
	if op.level == access.LevelPublic {
		return ctx, nil
	}
	principal, err := g.authenticator.Authenticate(ctx, getSessionToken(r))
	if err != nil {
		return nil, err
	}
	if err := access.Authorize(principal, op.level); err != nil {
		return nil, err
	}
	if err := timezone.Report(ctx, g.deps, &principal, r.Header.Get(timeZoneHeader)); err != nil {
		return nil, err
	}
	ctx = access.WithPrincipal(ctx, principal)
	if participantID := chi.URLParam(r, "participantId"); participantID != "" {
		return ctx, g.authorizeParticipant(ctx, participantID, op)
	}
	return ctx, nil
}

func (g *guard) authorizeParticipant(ctx context.Context, pathValue string, op operation) error {
	participantID, err := uuid.Parse(pathValue)
	if err != nil {
		return problem.NotFound("resource")
	}
	if err := access.RequireParticipant(ctx, g.deps.Queries, participantID); err != nil {
		return err
	}
	if op.route.Method != http.MethodGet {
		return nil
	}
	return audit.RecordView(ctx, g.deps, participantID, op.route.Operation.OperationID)
}

func getSessionToken(r *http.Request) string {
	if token, ok := strings.CutPrefix(r.Header.Get("Authorization"), "Bearer "); ok {
		return token
	}
	if cookie, err := r.Cookie(access.CookieName); err == nil {
		return cookie.Value
	}
	return ""
}
