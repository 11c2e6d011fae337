package access

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/service"
)

const (
	// CookieName is the cookie that holds the portal's session token.
	CookieName = "calendula_session"

	appSessionLifetime    = 90 * 24 * time.Hour
	portalSessionLifetime = 12 * time.Hour
)

// Session is a new session and the signed token that names it.
type Session struct {
	ID       uuid.UUID
	Token    string
	Lifetime time.Duration
}

// CreateSession stores a session row and signs its token. The row, not the token, holds the expiry.
func CreateSession(ctx context.Context, tx service.Tx, secret string, accountID uuid.UUID, client api.ClientKind) (Session, error) {
	lifetime := appSessionLifetime
	if client == api.ClientKindPortal {
		lifetime = portalSessionLifetime
	}
	sessionID, err := tx.CreateSession(ctx, db.CreateSessionParams{
		AccountID: accountID, Client: string(client), CreatedAt: tx.Now, ExpiresAt: tx.Now.Add(lifetime),
	})
	if err != nil {
		return Session{}, fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), IssuedAt: jwt.NewNumericDate(tx.Now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(secret))
	if err != nil {
		return Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return Session{ID: sessionID, Token: token, Lifetime: lifetime}, nil
}
