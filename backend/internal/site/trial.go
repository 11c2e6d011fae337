package site

import (
	"context"
	"fmt"
	"net/http"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/service"
)

const registryIDConstraint = "trial_registry_id_key"

var (
	registryIDPattern = regexp.MustCompile(`^NCT[0-9]{8}$`)
	errTrialExists    = problem.Invalid("registryId", "trial_exists", "a trial with this registryId already exists")
)

// CreateTrial stores a trial and returns its id.
func CreateTrial(ctx context.Context, tx service.Tx, trial api.SiteTrial) (uuid.UUID, error) {
	trial, err := normalizeTrial(trial)
	if err != nil {
		return uuid.Nil, err
	}
	trialID, err := tx.CreateTrial(ctx, db.CreateTrialParams{
		RegistryID: trial.RegistryID, Title: trial.Title, OverallStatus: string(trial.OverallStatus), FetchedAt: tx.Now,
	})
	if db.IsConstraintViolation(err, registryIDConstraint) {
		return uuid.Nil, errTrialExists
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert trial: %w", err)
	}
	return trialID, audit.Record(ctx, tx, audit.Event{Action: "trial.create", ResourceID: trialID.String(), After: trial})
}

// UpdateSiteTrial lets the lead site change the trial, and records that in every site's audit trail.
func (h *Handler) UpdateSiteTrial(ctx context.Context, request api.UpdateSiteTrialRequestObject) (api.UpdateSiteTrialResponseObject, error) {
	trial, err := normalizeTrial(*request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateSiteTrial204Response{}, RunSiteTx(ctx, h.deps, func(tx service.Tx, site db.Site) error {
		if !site.IsLead {
			return problem.New(http.StatusForbidden, "forbidden", "only a coordinator of the lead site may change the trial")
		}
		before, err := tx.GetSiteTrial(ctx, site.ID)
		if err != nil {
			return fmt.Errorf("read trial: %w", err)
		}
		err = tx.UpdateSiteTrial(ctx, db.UpdateSiteTrialParams{
			ID: site.TrialID, RegistryID: trial.RegistryID, Title: trial.Title, OverallStatus: string(trial.OverallStatus), FetchedAt: tx.Now,
		})
		if db.IsConstraintViolation(err, registryIDConstraint) {
			return errTrialExists
		}
		if err != nil {
			return fmt.Errorf("update trial: %w", err)
		}
		siteIDs, err := tx.ListTrialSiteIDs(ctx, site.TrialID)
		if err != nil {
			return fmt.Errorf("list sites of trial %s: %w", site.TrialID, err)
		}
		for _, siteID := range siteIDs {
			if err := recordSettingsChange(ctx, tx, siteID, "trial.update", buildTrial(before), trial); err != nil {
				return err
			}
		}
		return nil
	})
}

func normalizeTrial(trial api.SiteTrial) (_ api.SiteTrial, err error) {
	trial.RegistryID = strings.ToUpper(strings.TrimSpace(trial.RegistryID))
	if !registryIDPattern.MatchString(trial.RegistryID) {
		return trial, problem.Invalid("registryId", "invalid_registry_id", "registryId must be NCT and 8 digits, got %q", trial.RegistryID)
	}
	if !trial.OverallStatus.Valid() {
		return trial, problem.Invalid("overallStatus", "invalid_field", "overallStatus %q is not a ClinicalTrials.gov status, such as RECRUITING", trial.OverallStatus)
	}
	trial.Title, err = RequireText("title", trial.Title)
	return trial, err
}

func buildTrial(row db.Trial) api.SiteTrial {
	return api.SiteTrial{RegistryID: row.RegistryID, Title: row.Title, OverallStatus: api.SiteTrialStatus(row.OverallStatus)}
}
