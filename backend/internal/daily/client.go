// Package daily calls Daily's REST API.
package daily

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"calendula/internal/config"
)

const (
	requestTimeout     = 6 * time.Second
	maxResponseBytes   = 1 << 20
	maxAttempts        = 3
	initialRetryDelay  = 250 * time.Millisecond
	retryBackoffFactor = 2
)

// Error is a response from Daily with a status other than 200.
type Error struct {
	Status int
	// Type is Daily's stable error name, such as "rate-limit-error".
	Type string `json:"error"`
}

func (e *Error) Error() string { return fmt.Sprintf("status %d, error %q", e.Status, e.Type) }

func hasStatus(err error, status int) bool {
	dailyErr, ok := errors.AsType[*Error](err)
	return ok && dailyErr.Status == status
}

// Client calls one Daily domain.
type Client struct {
	cfg  config.Daily
	http *http.Client
}

// NewClient returns a Client.
func NewClient(cfg config.Daily) *Client {
	return &Client{cfg: cfg, http: &http.Client{Timeout: requestTimeout}}
}

// IsConfigured reports whether the client has an API key.
func (c *Client) IsConfigured() bool { return c.cfg.APIKey != "" }

// send makes a request, backing off after a 429, and decodes the response into result.
func (c *Client) send(ctx context.Context, method, path string, body, result any) error {
	delay := initialRetryDelay
	for attempt := 1; ; attempt++ {
		err := c.sendOnce(ctx, method, path, body, result)
		if err == nil {
			return nil
		}
		if !hasStatus(err, http.StatusTooManyRequests) || attempt == maxAttempts {
			return fmt.Errorf("daily %s %s: %w", method, path, err)
		}
		select {
		case <-time.After(delay):
			delay *= retryBackoffFactor
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}

func (c *Client) sendOnce(ctx context.Context, method, path string, body, result any) error {
	var encoded bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encoded).Encode(body); err != nil {
			return fmt.Errorf("encode request: %w", err)
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.cfg.APIURL.JoinPath(path).String(), &encoded)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+c.cfg.APIKey)
	request.Header.Set("Content-Type", "application/json")
	response, err := c.http.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	decoder := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes))
	if response.StatusCode != http.StatusOK {
		dailyErr := &Error{}
		// A proxy's error page has no JSON body, which leaves Type empty.
		_ = decoder.Decode(dailyErr)
		dailyErr.Status = response.StatusCode
		return dailyErr
	}
	if result == nil {
		return nil
	}
	return decoder.Decode(result)
}
