package access

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/batch"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/service"
)

const (
	// renewalInterval bounds how often use of an app session writes a new expiry.
	renewalInterval   = 24 * time.Hour
	lookupWorkerCount = 1
	lookupTimeout     = 5 * time.Second
)

var errUnauthenticated = problem.New(http.StatusUnauthorized, "unauthenticated", "the session is missing, invalid or expired")

// Authenticator reads the session row of every request. Concurrent requests share one query.
type Authenticator struct {
	deps    *service.Dependencies
	lookups *batch.Queue[uuid.UUID, db.ListSessionPrincipalsRow]
}

// NewAuthenticator returns an Authenticator.
func NewAuthenticator(deps *service.Dependencies) *Authenticator {
	process := func(ctx context.Context, sessionIDs []uuid.UUID) ([]db.ListSessionPrincipalsRow, error) {
		return loadSessions(ctx, deps, sessionIDs)
	}
	return &Authenticator{deps: deps, lookups: batch.NewQueue(lookupWorkerCount, lookupTimeout, process)}
}

// Authenticate returns the caller whose session token names, or a 401 problem.
func (a *Authenticator) Authenticate(ctx context.Context, token string) (Principal, error) {
	sessionID, err := parseSessionID(token, a.deps.Config.SessionSecret)
	if err != nil {
		return Principal{}, errUnauthenticated
	}
	row, err := a.lookups.Submit(sessionID)
	if err != nil {
		return Principal{}, fmt.Errorf("read session: %w", err)
	}
	if row.SessionID == uuid.Nil {
		return Principal{}, errUnauthenticated
	}
	renewedExpiry := a.deps.Now().Add(appSessionLifetime)
	if row.Client == string(api.ClientKindApp) && renewedExpiry.Sub(row.ExpiresAt) > renewalInterval {
		if err := a.deps.Queries.RenewSession(ctx, db.RenewSessionParams{ID: sessionID, ExpiresAt: renewedExpiry}); err != nil {
			return Principal{}, fmt.Errorf("renew session: %w", err)
		}
		row.ExpiresAt = renewedExpiry
	}
	return buildPrincipal(row), nil
}

// loadSessions returns a row for each of sessionIDs. An unknown or expired session has the zero row.
func loadSessions(ctx context.Context, deps *service.Dependencies, sessionIDs []uuid.UUID) ([]db.ListSessionPrincipalsRow, error) {
	found, err := deps.Queries.ListSessionPrincipals(ctx, db.ListSessionPrincipalsParams{SessionIds: sessionIDs, Now: deps.Now()})
	if err != nil {
		return nil, err
	}
	rowsByID := make(map[uuid.UUID]db.ListSessionPrincipalsRow, len(found))
	for _, row := range found {
		rowsByID[row.SessionID] = row
	}
	rows := make([]db.ListSessionPrincipalsRow, len(sessionIDs))
	for index, sessionID := range sessionIDs {
		rows[index] = rowsByID[sessionID]
	}
	return rows, nil
}

func parseSessionID(token, secret string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(secret), nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

func buildPrincipal(row db.ListSessionPrincipalsRow) Principal {
	principal := Principal{
		SessionID: row.SessionID, SessionExpiresAt: row.ExpiresAt, AccountID: row.AccountID, Role: api.Role(row.Role),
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
