package passkey

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/problem"
)

const challengeLifetime = 5 * time.Minute

// storeChallenge keeps session in PostgreSQL, so that any instance can finish the ceremony.
// accountID is nil for a sign-in.
func (h *Handler) storeChallenge(ctx context.Context, accountID *uuid.UUID, options any, session *webauthn.SessionData) (api.PasskeyChallenge, error) {
	encodedOptions, err := json.Marshal(options)
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("encode passkey options: %w", err)
	}
	sessionData, err := json.Marshal(session)
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("encode passkey challenge: %w", err)
	}
	challengeID, err := h.deps.Queries.InsertPasskeyChallenge(ctx, db.InsertPasskeyChallengeParams{
		AccountID: accountID, SessionData: sessionData, ExpiresAt: h.deps.Now().Add(challengeLifetime),
	})
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("store passkey challenge: %w", err)
	}
	return api.PasskeyChallenge{ID: challengeID, Options: encodedOptions}, nil
}

// consumeChallenge deletes a challenge outside any transaction, so that a failed attempt uses it up.
func (h *Handler) consumeChallenge(ctx context.Context, accountID *uuid.UUID, challengeID uuid.UUID) (session webauthn.SessionData, err error) {
	if h.setupErr != nil {
		return session, h.setupErr
	}
	sessionData, err := h.deps.Queries.ConsumePasskeyChallenge(ctx, db.ConsumePasskeyChallengeParams{
		ID: challengeID, AccountID: accountID, Now: h.deps.Now(),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return session, problem.Invalid("challengeId", "expired_challenge", "challengeId has expired or was used")
	}
	if err != nil {
		return session, fmt.Errorf("consume passkey challenge: %w", err)
	}
	err = json.Unmarshal(sessionData, &session)
	return session, err
}

func refuseCredential(cause error) error {
	return problem.Invalid("credential", "invalid_passkey", "credential was not accepted: %v", cause)
}
