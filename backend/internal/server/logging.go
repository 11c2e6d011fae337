package server

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"calendula/internal/problem"
)

type requestIDKey struct{}

// NewLogger returns a JSON logger that adds requestId to each record made during a request.
func NewLogger(output io.Writer) *slog.Logger {
	return slog.New(requestIDHandler{slog.NewJSONHandler(output, nil)})
}

type requestIDHandler struct{ slog.Handler }

func (h requestIDHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID, ok := ctx.Value(requestIDKey{}).(string); ok {
		record.AddAttrs(slog.String("requestId", requestID))
	}
	return h.Handler.Handle(ctx, record)
}

// observeRequests gives each request an id, and logs and measures it. It records the route's
// pattern, never the URL, whose query may hold a name.
func observeRequests(metrics *metrics) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			start, requestID := time.Now(), rand.Text()
			ctx := context.WithValue(r.Context(), requestIDKey{}, requestID)
			w.Header().Set("X-Request-Id", requestID)
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(recorder, r.WithContext(ctx))

			route, status, duration := chi.RouteContext(ctx).RoutePattern(), cmp.Or(recorder.Status(), http.StatusOK), time.Since(start)
			metrics.observeRequest(r.Method, route, status, duration)
			slog.LogAttrs(ctx, slog.LevelInfo, "request", slog.String("method", r.Method), slog.String("route", route),
				slog.Int("status", status), slog.Float64("durationMs", float64(duration.Microseconds())/1000))
		})
	}
}

// recoverPanics logs a panic and answers 500. http.ErrAbortHandler passes, to break the connection.
func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			value := recover()
			if err, ok := value.(error); ok && errors.Is(err, http.ErrAbortHandler) {
				panic(value)
			}
			if value != nil {
				problem.Write(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
