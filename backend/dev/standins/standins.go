// Package standins starts the loopback services that the dev entry and the tests run against.
package standins

import (
	"context"
	"net/http"
	"strconv"

	"calendula/dev/mailbox"
	"calendula/internal/mail"
)

// Services are the running stand-ins.
type Services struct {
	Mailbox *mailbox.Mailbox
}

// Start starts every stand-in. onMessage receives each e-mail.
func Start(ctx context.Context, onMessage func(mail.Message)) (*Services, error) {
	box, err := mailbox.Start(ctx, onMessage)
	return &Services{Mailbox: box}, err
}

// GetSettings returns the environment variables that point the server at the stand-ins.
func (s *Services) GetSettings() map[string]string {
	return map[string]string{
		"SMTP_HOST": "127.0.0.1",
		"SMTP_PORT": strconv.Itoa(s.Mailbox.Port),
		"SMTP_FROM": "Calendula <calendula@example.org>",
	}
}

// MountControls adds the routes with which end-to-end tests read and script the stand-ins.
func (s *Services) MountControls(mux *http.ServeMux) {
	mux.Handle("GET /messages", s.Mailbox)
}

// Close stops every stand-in.
func (s *Services) Close() error { return s.Mailbox.Close() }
