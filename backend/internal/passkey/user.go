package passkey

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"

	"calendula/internal/db"
)

// user is an account as a webauthn.User. Its user handle is the account's id.
type user struct {
	account     db.Account
	credentials []webauthn.Credential
}

func (u user) WebAuthnID() []byte                         { return u.account.ID[:] }
func (u user) WebAuthnName() string                       { return u.account.Email }
func (u user) WebAuthnDisplayName() string                { return u.account.Email }
func (u user) WebAuthnCredentials() []webauthn.Credential { return u.credentials }

func loadUser(ctx context.Context, queries *db.Queries, accountID uuid.UUID) (user, error) {
	account, err := queries.GetAccount(ctx, accountID)
	if err != nil {
		return user{}, fmt.Errorf("read account %s: %w", accountID, err)
	}
	rows, err := queries.ListPasskeys(ctx, accountID)
	if err != nil {
		return user{}, fmt.Errorf("list passkeys: %w", err)
	}
	credentials := make([]webauthn.Credential, len(rows))
	for index, row := range rows {
		if err := json.Unmarshal(row.Credential, &credentials[index]); err != nil {
			return user{}, fmt.Errorf("decode passkey %s: %w", row.ID, err)
		}
	}
	return user{account: account, credentials: credentials}, nil
}
