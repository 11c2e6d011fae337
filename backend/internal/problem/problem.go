// Package problem defines the errors that clients may see, and writes them as RFC 9457 details.
package problem

import (
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/jackc/pgx/v5/pgconn"

	"calendula/internal/api"
)

// Error is a failure whose code, detail and field are safe to send to the client.
type Error struct {
	Status int
	Code   string
	Detail string
	Field  string
}

func (e *Error) Error() string { return e.Code + ": " + e.Detail }

// New returns an error with an HTTP status and a stable code.
func New(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// Invalid returns a 422 error that names the field at fault.
func Invalid(field, code, format string, args ...any) *Error {
	err := New(http.StatusUnprocessableEntity, code, format, args...)
	err.Field = field
	return err
}

// Blank returns a 422 error for a field that holds no text.
func Blank(field string) *Error {
	return Invalid(field, "invalid_field", "%s must not be blank", field)
}

// NotFound returns a 404 error. It also answers for a resource that the caller may not see.
func NotFound(resource string) *Error {
	return New(http.StatusNotFound, "not_found", "%s was not found", resource)
}

// Conflict returns a 409 error.
func Conflict(code, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// From converts any error to one that is safe to send. An unknown error becomes a bare 500.
func From(err error) *Error {
	if known, ok := errors.AsType[*Error](err); ok {
		return known
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		known := New(http.StatusRequestEntityTooLarge, "body_too_large", "request body exceeds %d bytes", tooLarge.Limit)
		known.Field = "body"
		return known
	}
	if isUnstorableText(err) {
		return New(http.StatusUnprocessableEntity, "invalid_character", "a value contains U+0000 or invalid UTF-8")
	}
	return New(http.StatusInternalServerError, "internal_error", "the server could not complete the request")
}

func isUnstorableText(err error) bool {
	const characterNotInRepertoire, untranslatableCharacter = "22021", "22P05"
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgErr.Code == characterNotInRepertoire || pgErr.Code == untranslatableCharacter)
}

// Write sends err as problem details, and logs it if the server is at fault.
func Write(w http.ResponseWriter, r *http.Request, err error) {
	known := From(err)
	if known.Status >= http.StatusInternalServerError && r.Context().Err() == nil {
		slog.ErrorContext(r.Context(), "request failed", "method", r.Method, "path", r.URL.Path, "error", err)
	}
	body := api.Problem{Title: http.StatusText(known.Status), Status: known.Status, Code: known.Code, Detail: known.Detail}
	if known.Field != "" {
		body.Field = &known.Field
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(known.Status)
	// A write error means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(body)
}
