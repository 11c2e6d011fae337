package site

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/auth"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// GetSiteSettings returns the settings of the caller's site.
func (h *Handler) GetSiteSettings(ctx context.Context, _ api.GetSiteSettingsRequestObject) (api.GetSiteSettingsResponseObject, error) {
	site, err := h.deps.Queries.GetSite(ctx, access.GetPrincipal(ctx).SiteID)
	if err != nil {
		return nil, fmt.Errorf("read site: %w", err)
	}
	trial, err := h.deps.Queries.GetSiteTrial(ctx, site.ID)
	if err != nil {
		return nil, fmt.Errorf("read trial: %w", err)
	}
	missingSteps, err := ListMissingSteps(ctx, h.deps.Queries, site.ID)
	return api.GetSiteSettings200JSONResponse{
		Details: buildDetails(site), Trial: buildTrial(trial), IsLeadSite: site.IsLead, Contacts: auth.BuildSiteProfile(site).Contacts,
		AlertSettings: buildAlertSettings(site), ContentApproval: buildContentApproval(site), MissingSteps: missingSteps,
	}, err
}

// UpdateSiteDetails sets the site's name and time zone.
func (h *Handler) UpdateSiteDetails(ctx context.Context, request api.UpdateSiteDetailsRequestObject) (api.UpdateSiteDetailsResponseObject, error) {
	details, err := normalizeDetails(*request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateSiteDetails204Response{}, RunSiteTx(ctx, h.deps, func(tx service.Tx, site db.Site) error {
		if err := tx.UpdateSiteDetails(ctx, db.UpdateSiteDetailsParams{ID: site.ID, Name: details.Name, TimeZone: details.TimeZone}); err != nil {
			return fmt.Errorf("update site details: %w", err)
		}
		return recordSettingsChange(ctx, tx, site.ID, "site.update_details", buildDetails(site), details)
	})
}

// UpdateSiteAlertSettings sets the alert thresholds and the escalation.
func (h *Handler) UpdateSiteAlertSettings(ctx context.Context, request api.UpdateSiteAlertSettingsRequestObject) (_ api.UpdateSiteAlertSettingsResponseObject, err error) {
	settings := *request.Body
	if settings.OnCallEmail, err = normalizeOptionalAddress("onCallEmail", settings.OnCallEmail); err != nil {
		return nil, err
	}
	if settings.EmergencyEscalationMinutes > settings.UrgentEscalationMinutes {
		return nil, problem.Invalid("emergencyEscalationMinutes", "escalation_order", "emergencyEscalationMinutes must not exceed urgentEscalationMinutes")
	}
	return api.UpdateSiteAlertSettings204Response{}, RunSiteTx(ctx, h.deps, func(tx service.Tx, site db.Site) error {
		thresholds := settings.Thresholds
		err := tx.UpdateSiteAlertSettings(ctx, db.UpdateSiteAlertSettingsParams{
			ID: site.ID, HighTemperatureCelsius: thresholds.HighTemperatureCelsius, LowTemperatureCelsius: thresholds.LowTemperatureCelsius,
			HighSystolic: thresholds.HighSystolic, HighDiastolic: thresholds.HighDiastolic, LowSystolic: thresholds.LowSystolic,
			HighPulse: thresholds.HighPulse, OnCallEmail: settings.OnCallEmail,
			UrgentEscalationMinutes: settings.UrgentEscalationMinutes, EmergencyEscalationMinutes: settings.EmergencyEscalationMinutes,
		})
		if err != nil {
			return fmt.Errorf("update alert settings: %w", err)
		}
		return recordSettingsChange(ctx, tx, site.ID, "site.update_alert_settings", buildAlertSettings(site), settings)
	})
}

// UpdateSiteContentApproval records who approved the clinical content, and when.
func (h *Handler) UpdateSiteContentApproval(ctx context.Context, request api.UpdateSiteContentApprovalRequestObject) (_ api.UpdateSiteContentApprovalResponseObject, err error) {
	approval := *request.Body
	if approval.ApproverName, err = RequireText("approverName", approval.ApproverName); err != nil {
		return nil, err
	}
	return api.UpdateSiteContentApproval204Response{}, RunSiteTx(ctx, h.deps, func(tx service.Tx, site db.Site) error {
		if approval.ApprovedOn.After(localtime.GetDateInZone(tx.Now, site.TimeZone)) {
			return problem.Invalid("approvedOn", "future_date", "approvedOn must not be in the future")
		}
		err := tx.UpdateSiteContentApproval(ctx, db.UpdateSiteContentApprovalParams{
			ID: site.ID, ContentApproverName: &approval.ApproverName, ContentApprovedOn: &approval.ApprovedOn.Time,
		})
		if err != nil {
			return fmt.Errorf("update content approval: %w", err)
		}
		var before any
		if previous := buildContentApproval(site); previous != nil {
			before = previous
		}
		return recordSettingsChange(ctx, tx, site.ID, "site.approve_content", before, approval)
	})
}

func recordSettingsChange(ctx context.Context, tx service.Tx, siteID uuid.UUID, action string, before, after any) error {
	if err := realtime.Publish(ctx, tx.Queries, "site:changed", nil, realtime.SiteRoom(siteID)); err != nil {
		return err
	}
	return audit.Record(ctx, tx, audit.Event{Action: action, SiteID: siteID, ResourceID: siteID.String(), Before: before, After: after})
}

func normalizeDetails(details api.SiteDetails) (_ api.SiteDetails, err error) {
	if details.Name, err = RequireText("name", details.Name); err != nil {
		return details, err
	}
	return details, validateTimeZone(details.TimeZone)
}

func buildDetails(site db.Site) api.SiteDetails {
	return api.SiteDetails{Name: site.Name, TimeZone: site.TimeZone}
}

func buildAlertSettings(site db.Site) api.SiteAlertSettings {
	return api.SiteAlertSettings{
		Thresholds: auth.BuildSiteProfile(site).Thresholds, OnCallEmail: site.OnCallEmail,
		UrgentEscalationMinutes: site.UrgentEscalationMinutes, EmergencyEscalationMinutes: site.EmergencyEscalationMinutes,
	}
}

func buildContentApproval(site db.Site) *api.SiteContentApproval {
	if site.ContentApprovedOn == nil {
		return nil
	}
	return &api.SiteContentApproval{ApproverName: *site.ContentApproverName, ApprovedOn: types.Date{Time: *site.ContentApprovedOn}}
}
