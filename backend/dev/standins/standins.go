// Package standins starts the loopback services that the dev entry and the tests run against.
package standins

import (
	"context"
	"net/http"
	"strconv"

	"calendula/dev/fakedaily"
	"calendula/dev/mailbox"
	"calendula/internal/mail"
)

// Services are the running stand-ins.
type Services struct {
	Mailbox *mailbox.Mailbox
	Daily   *fakedaily.Server
}

// Start starts every stand-in. onMessage receives each e-mail.
func Start(ctx context.Context, onMessage func(mail.Message)) (*Services, error) {
	box, err := mailbox.Start(ctx, onMessage)
	if err != nil {
		return nil, err
	}
	return &Services{Mailbox: box, Daily: fakedaily.Start()}, nil
}

// GetSettings returns the environment variables that point the server at the stand-ins.
func (s *Services) GetSettings() map[string]string {
	return map[string]string{
		"SMTP_HOST":     "127.0.0.1",
		"SMTP_PORT":     strconv.Itoa(s.Mailbox.Port),
		"SMTP_FROM":     "Calendula <calendula@example.org>",
		"DAILY_API_URL": s.Daily.URL,
		"DAILY_API_KEY": fakedaily.APIKey,
	}
}

// MountControls adds the routes with which end-to-end tests read and script the stand-ins.
func (s *Services) MountControls(mux *http.ServeMux) {
	mux.Handle("GET /messages", s.Mailbox)
	s.Daily.MountControls(mux)
}

// Close stops every stand-in.
func (s *Services) Close() error {
	s.Daily.Close()
	return s.Mailbox.Close()
}
