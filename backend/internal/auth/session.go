package auth

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/config"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// SignInResponse is a sign-in result and, for the portal, the cookie that holds its token.
type SignInResponse struct {
	Result api.SignInResult
	Cookie *http.Cookie
}

// VisitVerifySignInCodeResponse writes the cookie and the result.
func (r SignInResponse) VisitVerifySignInCodeResponse(w http.ResponseWriter) error {
	if r.Cookie != nil {
		http.SetCookie(w, r.Cookie)
	}
	return api.VerifySignInCode200JSONResponse(r.Result).VisitVerifySignInCodeResponse(w)
}

// SignIn opens an audited session for an account that has proved its identity by method.
func SignIn(ctx context.Context, tx service.Tx, cfg config.Config, account db.Account, client api.ClientKind, method string) (SignInResponse, error) {
	if err := checkClient(account, client); err != nil {
		return SignInResponse{}, err
	}
	session, err := access.CreateSession(ctx, tx, cfg.SessionSecret, account.ID, client)
	if err != nil {
		return SignInResponse{}, err
	}
	profile, err := LoadAccount(ctx, tx.Queries, account.ID, tx.Now)
	if err != nil {
		return SignInResponse{}, err
	}
	event := audit.Event{
		Action: "session.sign_in", ActorID: account.ID, ResourceID: session.ID.String(),
		After: map[string]string{"client": string(client), "method": method},
	}
	if profile.Site != nil {
		event.SiteID = profile.Site.ID
	}
	if profile.Participant != nil {
		event.ParticipantID = profile.Participant.ID
	}
	response := SignInResponse{Result: api.SignInResult{Account: profile}}
	if client == api.ClientKindPortal {
		response.Cookie = buildCookie(cfg, session.Token, int(session.Lifetime.Seconds()))
		// At PostgreSQL's precision, because the portal treats another value in GET /me as a new session.
		response.Result.Account.SessionExpiresAt = new(tx.Now.Add(session.Lifetime).Truncate(time.Microsecond))
	} else {
		response.Result.Token = &session.Token
	}
	return response, audit.Record(ctx, tx, event)
}

func checkClient(account db.Account, client api.ClientKind) error {
	isPatient := account.Role == string(api.RolePatient)
	switch {
	case account.DeactivatedAt != nil:
		return problem.New(http.StatusForbidden, "account_deactivated", "the account is deactivated")
	case isPatient && client == api.ClientKindPortal:
		return problem.New(http.StatusForbidden, "not_staff", "the address has no staff account")
	case !isPatient && client == api.ClientKindApp:
		return problem.New(http.StatusForbidden, "staff_account", "a staff account signs in to the portal")
	default:
		return nil
	}
}

func buildCookie(cfg config.Config, token string, maxAgeSeconds int) *http.Cookie {
	return &http.Cookie{
		Name: access.CookieName, Value: token, Path: "/", MaxAge: maxAgeSeconds,
		HttpOnly: true, SameSite: http.SameSiteStrictMode, Secure: cfg.PublicURL.Scheme == "https",
	}
}

// SignOut deletes the caller's session and closes its sockets. A remaining cookie names no session.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	return api.SignOut204Response{}, h.deps.RunTx(ctx, func(tx service.Tx) error {
		if err := tx.DeleteSession(ctx, principal.SessionID); err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		if err := realtime.Disconnect(ctx, tx.Queries, realtime.SessionRoom(principal.SessionID)); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Event{
			Action: "session.sign_out", ParticipantID: principal.ParticipantID, ResourceID: principal.SessionID.String(),
		})
	})
}
