package passkey

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/jackc/pgx/v5"

	"calendula/internal/api"
	"calendula/internal/auth"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/ratelimit"
	"calendula/internal/service"
)

// signInResponse is written exactly as the response to a code sign-in is.
type signInResponse struct{ auth.SignInResponse }

func (r signInResponse) VisitVerifyPasskeySignInResponse(w http.ResponseWriter) error {
	return r.VisitVerifySignInCodeResponse(w)
}

// BeginPasskeySignIn issues a challenge that any of this host's passkeys may sign.
func (h *Handler) BeginPasskeySignIn(ctx context.Context, _ api.BeginPasskeySignInRequestObject) (api.BeginPasskeySignInResponseObject, error) {
	if h.setupErr != nil {
		return nil, h.setupErr
	}
	if err := ratelimit.CountClientAttempt(ctx, h.deps, "passkey"); err != nil {
		return nil, err
	}
	assertion, session, err := h.relyingParty.BeginDiscoverableLogin()
	if err != nil {
		return nil, fmt.Errorf("begin passkey sign-in: %w", err)
	}
	challenge, err := h.storeChallenge(ctx, nil, assertion.Response, session)
	return api.BeginPasskeySignIn200JSONResponse(challenge), err
}

// VerifyPasskeySignIn checks a signed challenge and opens a session for the passkey's account.
func (h *Handler) VerifyPasskeySignIn(ctx context.Context, request api.VerifyPasskeySignInRequestObject) (api.VerifyPasskeySignInResponseObject, error) {
	session, err := h.consumeChallenge(ctx, nil, request.Body.ChallengeID)
	if err != nil {
		return nil, err
	}
	assertion, err := protocol.ParseCredentialRequestResponseBytes(request.Body.Credential)
	if err != nil {
		return nil, refuseCredential(err)
	}
	var response signInResponse
	err = h.deps.RunTx(ctx, func(tx service.Tx) error {
		account, err := h.verifyAssertion(ctx, tx, session, assertion)
		if err != nil {
			return err
		}
		response.SignInResponse, err = auth.SignIn(ctx, tx, h.deps.Config, account, request.Body.Client, "passkey")
		return err
	})
	return response, err
}

// verifyAssertion returns the account that assertion proves, and stores the passkey's new counter.
func (h *Handler) verifyAssertion(ctx context.Context, tx service.Tx, session webauthn.SessionData, assertion *protocol.ParsedCredentialAssertionData) (db.Account, error) {
	row, err := tx.LockPasskeyByCredentialID(ctx, assertion.RawID)
	if errors.Is(err, pgx.ErrNoRows) {
		return db.Account{}, problem.Invalid("credential", "unknown_passkey", "credential is not registered")
	}
	if err != nil {
		return db.Account{}, fmt.Errorf("read passkey: %w", err)
	}
	owner, err := loadUser(ctx, tx.Queries, row.AccountID)
	if err != nil {
		return db.Account{}, err
	}
	getOwner := func(_, _ []byte) (webauthn.User, error) { return owner, nil }
	credential, err := h.relyingParty.ValidateDiscoverableLogin(getOwner, session, assertion)
	if err != nil {
		return db.Account{}, refuseCredential(err)
	}
	if credential.Authenticator.CloneWarning {
		return db.Account{}, refuseCredential(errors.New("its signature counter did not increase"))
	}
	encoded, err := json.Marshal(credential)
	if err != nil {
		return db.Account{}, fmt.Errorf("encode credential: %w", err)
	}
	if err := tx.RecordPasskeyUse(ctx, db.RecordPasskeyUseParams{ID: row.ID, Credential: encoded, Now: tx.Now}); err != nil {
		return db.Account{}, fmt.Errorf("record use of passkey %s: %w", row.ID, err)
	}
	return owner.account, nil
}
