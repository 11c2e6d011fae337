package server

import (
	"fmt"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/rs/cors"

	"calendula/internal/api"
	"calendula/internal/config"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

func newRouter(deps *service.Dependencies, hub *realtime.Hub, metrics *metrics) (http.Handler, error) {
	guard, err := newGuard(deps)
	if err != nil {
		return nil, err
	}
	protectOrigin, err := newOriginProtection(deps.Config)
	if err != nil {
		return nil, err
	}
	router := chi.NewRouter()
	router.Use(observeRequests(metrics), recoverPanics, setSecurityHeaders(deps.Config))
	router.Use(resolveClientIP(deps.Config), allowOrigins(deps.Config), protectOrigin)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { problem.Write(w, r, problem.NotFound("route")) })
	router.Get("/healthz", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusOK) })
	router.Get("/readyz", func(w http.ResponseWriter, r *http.Request) {
		if deps.Pool.Ping(r.Context()) != nil || !hub.IsListening() {
			w.WriteHeader(http.StatusServiceUnavailable)
		}
	})
	router.Handle("/socket.io/*", hub.Handler())
	mountPortal(router, deps.Config.PortalDirectory)

	strict := api.NewStrictHandlerWithOptions(newFeatureHandlers(deps), nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: writeRequestError, ResponseErrorHandlerFunc: problem.Write,
	})
	return api.HandlerWithOptions(strict, api.ChiServerOptions{
		BaseRouter: router, Middlewares: []api.MiddlewareFunc{guard.wrap}, ErrorHandlerFunc: writeRequestError,
	}), nil
}

func resolveClientIP(cfg config.Config) func(http.Handler) http.Handler {
	if len(cfg.TrustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(cfg.TrustedProxies))
	for index, prefix := range cfg.TrustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}

// allowOrigins lets pages on the trusted origins call the API with a bearer token.
func allowOrigins(cfg config.Config) func(http.Handler) http.Handler {
	return cors.New(cors.Options{
		AllowedOrigins: cfg.ListTrustedOrigins(),
		AllowedMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"Authorization", "Content-Type", "Range", timeZoneHeader},
		MaxAge:         3600,
	}).Handler
}

// newOriginProtection refuses a browser's write from any other origin.
func newOriginProtection(cfg config.Config) (func(http.Handler) http.Handler, error) {
	protection := http.NewCrossOriginProtection()
	for _, origin := range cfg.ListTrustedOrigins() {
		if err := protection.AddTrustedOrigin(origin); err != nil {
			return nil, fmt.Errorf("parse ALLOWED_ORIGINS: %w", err)
		}
	}
	protection.SetDenyHandler(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		problem.Write(w, r, problem.New(http.StatusForbidden, "cross_origin", "cross-origin request refused"))
	}))
	return protection.Handler, nil
}
