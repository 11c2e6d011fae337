// Package passkey registers passkeys and signs in with them.
package passkey

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/jackc/pgx/v5"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/service"
)

// Handler implements the operations in openapi/passkey.yaml.
type Handler struct {
	deps         *service.Dependencies
	relyingParty *webauthn.WebAuthn
	// setupErr is set when PUBLIC_URL cannot have passkeys, as when its host is an IP address.
	setupErr error
}

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler {
	relyingParty, err := newRelyingParty(deps.Config)
	if err != nil {
		err = errors.Join(problem.New(http.StatusServiceUnavailable, "passkeys_unavailable", "passkeys are not set up on this server"), err)
	}
	return &Handler{deps: deps, relyingParty: relyingParty, setupErr: err}
}

// ListPasskeys returns the caller's passkeys.
func (h *Handler) ListPasskeys(ctx context.Context, _ api.ListPasskeysRequestObject) (api.ListPasskeysResponseObject, error) {
	rows, err := h.deps.Queries.ListPasskeys(ctx, access.GetPrincipal(ctx).AccountID)
	if err != nil {
		return nil, fmt.Errorf("list passkeys: %w", err)
	}
	passkeys := make(api.ListPasskeys200JSONResponse, len(rows))
	for index, row := range rows {
		passkeys[index] = buildPasskey(row)
	}
	return passkeys, nil
}

// DeletePasskey removes one of the caller's passkeys.
func (h *Handler) DeletePasskey(ctx context.Context, request api.DeletePasskeyRequestObject) (api.DeletePasskeyResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	return api.DeletePasskey204Response{}, h.deps.RunTx(ctx, func(tx service.Tx) error {
		row, err := tx.DeletePasskey(ctx, db.DeletePasskeyParams{ID: request.PasskeyID, AccountID: principal.AccountID})
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.NotFound("passkey")
		}
		if err != nil {
			return fmt.Errorf("delete passkey %s: %w", request.PasskeyID, err)
		}
		return audit.Record(ctx, tx, audit.Event{
			Action: "passkey.delete", ParticipantID: principal.ParticipantID, ResourceID: row.ID.String(), Before: buildPasskey(row),
		})
	})
}

func buildPasskey(row db.Passkey) api.Passkey {
	return api.Passkey{ID: row.ID, Name: row.Name, CreatedAt: row.CreatedAt, LastUsedAt: row.LastUsedAt}
}
