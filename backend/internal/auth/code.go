package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/mail"
	"calendula/internal/problem"
	"calendula/internal/ratelimit"
	"calendula/internal/service"
)

const (
	codeLifetime       = 10 * time.Minute
	maxAttemptsPerCode = 5
	maxCodesPerAddress = 6
)

var (
	errWrongCode   = problem.Invalid("code", "wrong_code", "code does not match")
	errExpiredCode = problem.Invalid("code", "expired_code", "code has expired, was used or had too many attempts")
)

// RequestSignInCode e-mails a new code, which replaces any earlier one.
func (h *Handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	email, err := mail.NormalizeAddress("email", request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := ratelimit.CountClientAttempt(ctx, h.deps, "code"); err != nil {
		return nil, err
	}
	if err := ratelimit.CountAttempt(ctx, h.deps, "code:address:"+email, maxCodesPerAddress); err != nil {
		return nil, err
	}
	code, err := generateCode()
	if err != nil {
		return nil, err
	}
	err = h.deps.Queries.UpsertSignInCode(ctx, db.UpsertSignInCodeParams{
		Email: email, CodeHash: h.hashCode(email, code), ExpiresAt: h.deps.Now().Add(codeLifetime),
	})
	if err != nil {
		return nil, fmt.Errorf("store sign-in code: %w", err)
	}
	if err := h.deps.Mail.Send(ctx, buildCodeMessage(email, code)); err != nil {
		return nil, errors.Join(problem.New(http.StatusServiceUnavailable, "mail_unavailable", "the code could not be sent"), err)
	}
	return api.RequestSignInCode204Response{}, nil
}

// VerifySignInCode consumes a code and opens a session.
func (h *Handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	email, err := mail.NormalizeAddress("email", request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := ratelimit.CountClientAttempt(ctx, h.deps, "verify"); err != nil {
		return nil, err
	}
	codeHash := h.hashCode(email, request.Body.Code)
	if err := h.checkCode(ctx, email, codeHash); err != nil {
		return nil, err
	}
	client := api.ClientKindApp
	if request.Body.Client != nil {
		client = *request.Body.Client
	}
	var response SignInResponse
	err = h.deps.RunTx(ctx, func(tx service.Tx) error {
		deletedCount, err := tx.ConsumeSignInCode(ctx, db.ConsumeSignInCodeParams{Email: email, CodeHash: codeHash})
		if err != nil {
			return fmt.Errorf("consume sign-in code: %w", err)
		}
		if deletedCount == 0 {
			return errExpiredCode
		}
		account, err := findOrCreateAccount(ctx, tx, email)
		if err != nil {
			return err
		}
		response, err = SignIn(ctx, tx, h.deps.Config, account, client, "code")
		return err
	})
	return response, err
}

// checkCode counts the attempt outside the sign-in transaction, so that a failure keeps the count.
func (h *Handler) checkCode(ctx context.Context, email string, codeHash []byte) error {
	stored, err := h.deps.Queries.CountSignInAttempt(ctx, email)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return errExpiredCode
	case err != nil:
		return fmt.Errorf("read sign-in code: %w", err)
	case stored.AttemptCount > maxAttemptsPerCode || !h.deps.Now().Before(stored.ExpiresAt):
		return errExpiredCode
	case !hmac.Equal(stored.CodeHash, codeHash):
		return errWrongCode
	default:
		return nil
	}
}

func findOrCreateAccount(ctx context.Context, tx service.Tx, email string) (db.Account, error) {
	account, err := tx.GetAccountByEmail(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return tx.CreateAccount(ctx, db.CreateAccountParams{Email: email, Role: string(api.RolePatient)})
	}
	return account, err
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func (h *Handler) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, []byte(h.deps.Config.SessionSecret))
	mac.Write([]byte("sign-in-code:" + email + ":" + code))
	return mac.Sum(nil)
}

func buildCodeMessage(email, code string) mail.Message {
	return mail.Message{
		To:      email,
		Subject: "Your Calendula sign-in code",
		Body: "Your Calendula code is " + code + "\n\n" +
			"It works once, for the next 10 minutes. If you did not ask for it, you can ignore this message.\n",
	}
}
