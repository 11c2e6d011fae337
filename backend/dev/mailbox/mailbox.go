// Package mailbox is a loopback SMTP server that keeps the messages it receives in memory.
package mailbox

import (
	"context"
	"crypto/tls"
	"encoding/json"
	"fmt"
	"io"
	"mime/quotedprintable"
	"net"
	"net/http"
	netmail "net/mail"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
	gomail "github.com/wneessen/go-mail"

	"calendula/internal/config"
	"calendula/internal/mail"
)

// Mailbox is a running SMTP server.
type Mailbox struct {
	// IsDown makes the server answer 451, as in a mail outage.
	IsDown atomic.Bool
	Port   int

	server    *smtp.Server
	onMessage func(mail.Message)
	mutex     sync.Mutex
	messages  []mail.Message
}

// Start listens on a free loopback port, and calls onMessage for each message.
func Start(ctx context.Context, onMessage func(mail.Message)) (*Mailbox, error) {
	return startServer(ctx, nil, onMessage)
}

// startServer offers STARTTLS unless tlsConfig is nil.
func startServer(ctx context.Context, tlsConfig *tls.Config, onMessage func(mail.Message)) (*Mailbox, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	box := &Mailbox{Port: listener.Addr().(*net.TCPAddr).Port, onMessage: onMessage}
	box.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{box: box}, nil }))
	box.server.TLSConfig = tlsConfig
	// Serve returns when Close is called.
	go func() { _ = box.server.Serve(listener) }()
	return box, nil
}

// NewSender returns the production sender without TLS, which a server from Start does not offer.
func NewSender(cfg config.SMTP) (*mail.Sender, error) {
	return mail.NewSender(cfg, gomail.WithTLSPolicy(gomail.NoTLS))
}

// Close stops the server.
func (m *Mailbox) Close() error { return m.server.Close() }

// ListMessages returns the messages for one recipient, oldest first.
func (m *Mailbox) ListMessages(recipient string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := []mail.Message{}
	for _, message := range m.messages {
		if message.To == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}

// ServeHTTP answers ?to=ADDRESS with that recipient's messages as JSON.
func (m *Mailbox) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Content-Type", "application/json")
	// A write error means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(m.ListMessages(r.URL.Query().Get("to")))
}

type session struct {
	box       *Mailbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if s.box.IsDown.Load() {
		return &smtp.SMTPError{Code: 451, Message: "simulated outage"}
	}
	return nil
}

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.recipient = to
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	message := mail.Message{To: s.recipient, Subject: parsed.Header.Get("Subject"), Body: string(body)}
	s.box.mutex.Lock()
	s.box.messages = append(s.box.messages, message)
	s.box.mutex.Unlock()
	s.box.onMessage(message)
	return nil
}

func (*session) Reset()        {}
func (*session) Logout() error { return nil }
