package site

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/catalogue"
	"calendula/internal/db"
	"calendula/internal/service"
)

// NewSite describes a site to create, and its first coordinator.
type NewSite struct {
	TrialID          uuid.UUID
	Name             string
	TimeZone         string
	CoordinatorName  string
	CoordinatorEmail string
}

// CreateSite stores a site with its first coordinator and the starter catalogue, and returns its id.
// It sends no e-mail.
func CreateSite(ctx context.Context, tx service.Tx, site NewSite) (uuid.UUID, error) {
	details, err := normalizeDetails(api.SiteDetails{Name: site.Name, TimeZone: site.TimeZone})
	if err != nil {
		return uuid.Nil, err
	}
	siteID, err := tx.CreateSite(ctx, db.CreateSiteParams{TrialID: site.TrialID, Name: details.Name, TimeZone: details.TimeZone})
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert site: %w", err)
	}
	if err := catalogue.InsertStarter(ctx, tx.Queries, siteID); err != nil {
		return uuid.Nil, fmt.Errorf("insert starter catalogue: %w", err)
	}
	if err := audit.Record(ctx, tx, audit.Event{Action: "site.create", SiteID: siteID, ResourceID: siteID.String(), After: details}); err != nil {
		return uuid.Nil, err
	}
	_, err = createStaff(ctx, tx, siteID, api.SiteStaffInvitation{
		Name: site.CoordinatorName, Email: site.CoordinatorEmail, Role: api.SiteStaffInvitationRoleCoordinator,
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create coordinator: %w", err)
	}
	return siteID, nil
}

// ListMissingSteps returns what a site must still do before it may approve an applicant.
func ListMissingSteps(ctx context.Context, queries *db.Queries, siteID uuid.UUID) ([]api.SiteSetupStep, error) {
	site, err := queries.GetSite(ctx, siteID)
	if err != nil {
		return nil, fmt.Errorf("read site %s: %w", siteID, err)
	}
	clinicianIDs, err := listActiveStaffIDs(ctx, queries, siteID, api.RoleClinician)
	if err != nil {
		return nil, err
	}
	missingSteps := []api.SiteSetupStep{}
	for _, check := range []struct {
		step   api.SiteSetupStep
		isDone bool
	}{
		{api.SiteSetupStepUrgentPhone, site.UrgentPhone != ""},
		{api.SiteSetupStepEmergencyPhone, site.EmergencyPhone != ""},
		{api.SiteSetupStepStaffPhone, site.StaffPhone != ""},
		{api.SiteSetupStepContentApproval, site.ContentApprovedOn != nil},
		{api.SiteSetupStepClinician, len(clinicianIDs) > 0},
	} {
		if !check.isDone {
			missingSteps = append(missingSteps, check.step)
		}
	}
	return missingSteps, nil
}
