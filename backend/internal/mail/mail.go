// Package mail sends plain-text e-mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"calendula/internal/config"
	"calendula/internal/problem"
)

const (
	// QueueName is the job queue for e-mail, so that an unresponsive SMTP server delays no other job.
	QueueName = "email"
	// sendTimeout is below the app's 10 s request timeout, so that the app receives the failure.
	sendTimeout = 8 * time.Second
)

// Message is one e-mail. It must hold no health data.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender sends each message on its own SMTP connection.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender returns a Sender that requires STARTTLS, unless options change the TLS policy.
func NewSender(cfg config.SMTP, options ...gomail.Option) (*Sender, error) {
	if _, err := netmail.ParseAddress(cfg.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	options = append(options, gomail.WithPort(cfg.Port), gomail.WithTimeout(sendTimeout))
	if cfg.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(cfg.Username), gomail.WithPassword(cfg.Password))
	}
	client, err := gomail.NewClient(cfg.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: cfg.From}, nil
}

// Send returns once the SMTP server has accepted the message. Its error omits the recipient's
// address, because errors are logged and an address identifies a participant.
func (s *Sender) Send(ctx context.Context, message Message) error {
	if err := s.deliverMessage(ctx, message); err != nil {
		return errors.New(strings.ReplaceAll(err.Error(), message.To, "[recipient]"))
	}
	return nil
}

func (s *Sender) deliverMessage(ctx context.Context, message Message) error {
	msg := gomail.NewMsg()
	if err := msg.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := msg.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	msg.Subject(message.Subject)
	msg.SetBodyString(gomail.TypeTextPlain, message.Body)
	// A failure to close the connection after delivery must not cause a retry.
	if err := s.client.DialAndSendWithContext(ctx, msg); err != nil && !msg.IsDelivered() {
		return fmt.Errorf("send e-mail: %w", err)
	}
	return nil
}

// NormalizeAddress trims and lower-cases an address, or returns a problem that names field.
func NormalizeAddress(field, address string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(address))
	parsed, err := netmail.ParseAddress(normalized)
	if err != nil || parsed.Address != normalized {
		return "", problem.Invalid(field, "invalid_email", "%s is not an e-mail address", field)
	}
	return normalized, nil
}
