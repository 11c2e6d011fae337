package passkey

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/jackc/pgx/v5"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/problem"
	"calendula/internal/ratelimit"
	"calendula/internal/service"
)

const (
	maxPasskeysPerAccount   = 10
	maxRegistrationsPerHour = 30
)

// BeginPasskeyRegistration issues creation options that exclude the caller's existing passkeys.
func (h *Handler) BeginPasskeyRegistration(ctx context.Context, _ api.BeginPasskeyRegistrationRequestObject) (api.BeginPasskeyRegistrationResponseObject, error) {
	if h.setupErr != nil {
		return nil, h.setupErr
	}
	accountID := access.GetPrincipal(ctx).AccountID
	if err := ratelimit.CountAttempt(ctx, h.deps, "passkey:account:"+accountID.String(), maxRegistrationsPerHour); err != nil {
		return nil, err
	}
	owner, err := h.loadRegistrant(ctx)
	if err != nil {
		return nil, err
	}
	exclusions := webauthn.WithExclusions(webauthn.Credentials(owner.credentials).CredentialDescriptors())
	creation, session, err := h.relyingParty.BeginRegistration(owner, exclusions)
	if err != nil {
		return nil, fmt.Errorf("begin passkey registration: %w", err)
	}
	challenge, err := h.storeChallenge(ctx, &accountID, creation.Response, session)
	return api.BeginPasskeyRegistration200JSONResponse(challenge), err
}

// RegisterPasskey verifies and stores a new credential.
func (h *Handler) RegisterPasskey(ctx context.Context, request api.RegisterPasskeyRequestObject) (api.RegisterPasskeyResponseObject, error) {
	name := freetext.Clean(request.Body.Name)
	if name == "" {
		return nil, problem.Blank("name")
	}
	owner, err := h.loadRegistrant(ctx)
	if err != nil {
		return nil, err
	}
	session, err := h.consumeChallenge(ctx, &owner.account.ID, request.Body.ChallengeID)
	if err != nil {
		return nil, err
	}
	parsed, err := protocol.ParseCredentialCreationResponseBytes(request.Body.Credential)
	if err != nil {
		return nil, refuseCredential(err)
	}
	credential, err := h.relyingParty.CreateCredential(owner, session, parsed)
	if err != nil {
		return nil, refuseCredential(err)
	}
	var passkey api.Passkey
	err = h.deps.RunTx(ctx, func(tx service.Tx) (err error) {
		passkey, err = insertPasskey(ctx, tx, name, credential)
		return err
	})
	return api.RegisterPasskey201JSONResponse(passkey), err
}

// loadRegistrant returns the caller, or a 409 problem if she may add no more passkeys.
func (h *Handler) loadRegistrant(ctx context.Context) (user, error) {
	owner, err := loadUser(ctx, h.deps.Queries, access.GetPrincipal(ctx).AccountID)
	if err == nil && len(owner.credentials) >= maxPasskeysPerAccount {
		return user{}, problem.Conflict("too_many_passkeys", "an account has at most %d passkeys", maxPasskeysPerAccount)
	}
	return owner, err
}

func insertPasskey(ctx context.Context, tx service.Tx, name string, credential *webauthn.Credential) (api.Passkey, error) {
	encoded, err := json.Marshal(credential)
	if err != nil {
		return api.Passkey{}, fmt.Errorf("encode credential: %w", err)
	}
	principal := access.GetPrincipal(ctx)
	row, err := tx.InsertPasskey(ctx, db.InsertPasskeyParams{
		AccountID: principal.AccountID, CredentialID: credential.ID, Credential: encoded, Name: name, CreatedAt: tx.Now,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Passkey{}, problem.Conflict("passkey_exists", "credential is already registered")
	}
	if err != nil {
		return api.Passkey{}, fmt.Errorf("insert passkey: %w", err)
	}
	passkey := buildPasskey(row)
	return passkey, audit.Record(ctx, tx, audit.Event{
		Action: "passkey.create", ParticipantID: principal.ParticipantID, ResourceID: row.ID.String(), After: passkey,
	})
}
