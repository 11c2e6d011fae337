package access

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/service"
)

const (
	// CookieName is the cookie that holds the portal's session token.
	CookieName = "calendula_session"

	appSessionLifetime    = 90 * 24 * time.Hour
	portalSessionLifetime = 12 * time.Hour
	// renewalInterval bounds how often use of an app session writes a new expiry.
	renewalInterval = 24 * time.Hour
)

var errUnauthenticated = problem.New(http.StatusUnauthorized, "unauthenticated", "the session is missing, invalid or expired")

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

// Authenticate returns the caller whose session token names, or a 401 problem.
func Authenticate(ctx context.Context, deps *service.Dependencies, token string) (Principal, error) {
	sessionID, err := parseSessionID(token, deps.Config.SessionSecret)
	if err != nil {
		return Principal{}, errUnauthenticated
	}
	now := deps.Now()
	row, err := deps.Queries.GetSessionPrincipal(ctx, db.GetSessionPrincipalParams{SessionID: sessionID, Now: now})
	if errors.Is(err, pgx.ErrNoRows) {
		return Principal{}, errUnauthenticated
	}
	if err != nil {
		return Principal{}, fmt.Errorf("read session: %w", err)
	}
	renewedExpiry := now.Add(appSessionLifetime)
	if row.Client == string(api.ClientKindApp) && renewedExpiry.Sub(row.ExpiresAt) > renewalInterval {
		if err := deps.Queries.RenewSession(ctx, db.RenewSessionParams{ID: sessionID, ExpiresAt: renewedExpiry}); err != nil {
			return Principal{}, fmt.Errorf("renew session: %w", err)
		}
		row.ExpiresAt = renewedExpiry
	}
	return buildPrincipal(sessionID, row), nil
}

func parseSessionID(token, secret string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(secret), nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

func buildPrincipal(sessionID uuid.UUID, row db.GetSessionPrincipalRow) Principal {
	principal := Principal{
		SessionID: sessionID, SessionExpiresAt: row.ExpiresAt, AccountID: row.AccountID, Role: api.Role(row.Role),
	}
	if row.StaffSiteID != nil {
		principal.SiteID = *row.StaffSiteID
	}
	if row.ParticipantID != nil {
		principal.SiteID = *row.ParticipantSiteID
		principal.ParticipantID = *row.ParticipantID
		principal.Status = api.ParticipantStatus(*row.Status)
		principal.TimeZone = *row.TimeZone
	}
	return principal
}
