package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/localtime"
)

// GetAccount returns the caller's account, whatever her status.
func (h *Handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	account, err := LoadAccount(ctx, h.deps.Queries, principal.AccountID, h.deps.Now())
	if principal.IsStaff() {
		account.SessionExpiresAt = &principal.SessionExpiresAt
	}
	return api.GetAccount200JSONResponse(account), err
}

// LoadAccount returns an account as its owner sees it, with her participant record and site.
func LoadAccount(ctx context.Context, queries *db.Queries, accountID uuid.UUID, now time.Time) (api.Account, error) {
	row, err := queries.GetAccount(ctx, accountID)
	if err != nil {
		return api.Account{}, fmt.Errorf("read account %s: %w", accountID, err)
	}
	account := api.Account{ID: row.ID, Email: row.Email, Role: api.Role(row.Role), Name: row.Name}
	siteID := row.SiteID
	if account.Role == api.RolePatient {
		participant, err := queries.GetParticipantByAccount(ctx, accountID)
		if errors.Is(err, pgx.ErrNoRows) {
			return account, nil
		}
		if err != nil {
			return api.Account{}, fmt.Errorf("read participant of account %s: %w", accountID, err)
		}
		if account.Participant, err = loadOwnParticipant(ctx, queries, participant, now); err != nil {
			return api.Account{}, err
		}
		// Until approval, nothing shows that the applicant is the person named on the roster.
		if participant.ApprovedAt != nil {
			account.Name = &participant.Name
		}
		siteID = &participant.SiteID
	}
	site, err := queries.GetSite(ctx, *siteID)
	if err != nil {
		return api.Account{}, fmt.Errorf("read site %s: %w", siteID, err)
	}
	account.Site = new(BuildSiteProfile(site))
	return account, nil
}

func loadOwnParticipant(ctx context.Context, queries *db.Queries, row db.Participant, now time.Time) (*api.OwnParticipant, error) {
	yesterday := localtime.GetDateInZone(now, row.TimeZone).AddDate(0, 0, -1)
	absences, err := queries.ListAbsencesSince(ctx, db.ListAbsencesSinceParams{ParticipantID: row.ID, Since: yesterday})
	if err != nil {
		return nil, fmt.Errorf("list absences: %w", err)
	}
	participant := &api.OwnParticipant{
		ID: row.ID, ParticipantCode: row.ParticipantCode, Status: api.ParticipantStatus(row.Status),
		EnrolledAt: row.EnrolledAt, WithdrawalRequestedAt: row.WithdrawalRequestedAt,
		Absences: make([]api.DateRange, len(absences)),
	}
	for index, absence := range absences {
		participant.Absences[index] = api.DateRange{
			StartDate: types.Date{Time: absence.StartDate}, EndDate: types.Date{Time: absence.EndDate},
		}
	}
	if participant.Status == api.ParticipantStatusRejected {
		participant.RejectionReason = &row.StatusReason
	}
	return participant, nil
}

// BuildSiteProfile returns the part of a site's settings that its participants receive.
func BuildSiteProfile(site db.Site) api.SiteProfile {
	return api.SiteProfile{
		ID: site.ID, Name: site.Name, TimeZone: site.TimeZone,
		Contacts: api.SiteContacts{
			StaffName: site.StaffName, StaffPhone: site.StaffPhone, StaffEmail: site.StaffEmail,
			UrgentPhone: site.UrgentPhone, EmergencyPhone: site.EmergencyPhone, CrisisPhone: site.CrisisPhone,
			StaffedHours: site.StaffedHours,
		},
		Thresholds: api.AlertThresholds{
			HighTemperatureCelsius: site.HighTemperatureCelsius, LowTemperatureCelsius: site.LowTemperatureCelsius,
			HighSystolic: site.HighSystolic, HighDiastolic: site.HighDiastolic,
			LowSystolic: site.LowSystolic, HighPulse: site.HighPulse,
		},
	}
}
