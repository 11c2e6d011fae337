package catalogue

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

var errVersionConflict = problem.Conflict("version_conflict", "the symptom has changed since baseVersion")

// auditedSymptom is one side of a change, as the audit trail shows it.
type auditedSymptom struct {
	Version       int         `json:"version"`
	Symptom       api.Symptom `json:"symptom"`
	WeakenedRules []string    `json:"weakenedRules,omitempty"`
	ApproverName  string      `json:"approverName,omitempty"`
}

// applyChange returns the latest catalogue, which is a new version unless change alters nothing.
func applyChange(ctx context.Context, deps *service.Dependencies, change api.CatalogueChange) (api.Catalogue, error) {
	siteID := access.GetPrincipal(ctx).SiteID
	base, err := Load(ctx, deps.Queries, siteID, change.BaseVersion)
	if err != nil {
		return api.Catalogue{}, err
	}
	latest, err := LoadLatest(ctx, deps.Queries, siteID)
	if err != nil {
		return api.Catalogue{}, err
	}
	edited := change.Symptom
	cleanSymptom(&edited)
	current, exists := FindSymptom(latest, edited.ID)
	if !exists {
		return api.Catalogue{}, problem.Invalid("symptom.id", "unknown_symptom", "symptom %q is not in the catalogue", edited.ID)
	}
	if isSameSymptom(current, edited) {
		return latest, nil
	}
	if baseSymptom, _ := FindSymptom(base, edited.ID); !isSameSymptom(baseSymptom, current) {
		return api.Catalogue{}, errVersionConflict
	}
	if err := ValidateSymptom(edited); err != nil {
		return api.Catalogue{}, err
	}
	if err := validateCompatibility(current, edited); err != nil {
		return api.Catalogue{}, err
	}
	weakenedRules := listWeakenedRules(current, edited)
	approval, err := requireApproval(weakenedRules, change.Approval)
	if err != nil {
		return api.Catalogue{}, err
	}
	next := buildNextVersion(latest, edited)
	return next, storeVersion(ctx, deps, next, audit.Event{
		Action: "catalogue.update", ResourceID: edited.ID, Reason: approval.Reason,
		Before: auditedSymptom{Version: latest.Version, Symptom: current},
		After:  auditedSymptom{Version: next.Version, Symptom: edited, WeakenedRules: weakenedRules, ApproverName: approval.ApproverName},
	})
}

// isSameSymptom compares the stored forms, in which an empty and an absent list of options are equal.
func isSameSymptom(a, b api.Symptom) bool {
	encodedA, errA := json.Marshal(a)
	encodedB, errB := json.Marshal(b)
	return errA == nil && errB == nil && bytes.Equal(encodedA, encodedB)
}

// requireApproval returns the cleaned approval, which must be complete if any rule is weakened.
func requireApproval(weakenedRules []string, given *api.CatalogueApproval) (api.CatalogueApproval, error) {
	var approval api.CatalogueApproval
	if given != nil {
		approval = api.CatalogueApproval{ApproverName: freetext.Clean(given.ApproverName), Reason: freetext.Clean(given.Reason)}
	}
	if len(weakenedRules) > 0 && (approval.ApproverName == "" || approval.Reason == "") {
		return approval, problem.Invalid("approval", "approval_required", "%s", strings.Join(weakenedRules, "\n"))
	}
	return approval, nil
}

func buildNextVersion(latest api.Catalogue, edited api.Symptom) api.Catalogue {
	symptoms := slices.Clone(latest.Symptoms)
	symptoms[slices.IndexFunc(symptoms, func(symptom api.Symptom) bool { return symptom.ID == edited.ID })] = edited
	return api.Catalogue{Version: latest.Version + 1, Symptoms: symptoms}
}

func storeVersion(ctx context.Context, deps *service.Dependencies, next api.Catalogue, event audit.Event) error {
	siteID := access.GetPrincipal(ctx).SiteID
	symptoms, err := json.Marshal(next.Symptoms)
	if err != nil {
		return fmt.Errorf("encode catalogue version %d: %w", next.Version, err)
	}
	err = deps.RunTx(ctx, func(tx service.Tx) error {
		if err := tx.InsertCatalogue(ctx, db.InsertCatalogueParams{SiteID: siteID, Version: next.Version, Symptoms: symptoms}); err != nil {
			return fmt.Errorf("insert catalogue version %d: %w", next.Version, err)
		}
		if err := audit.Record(ctx, tx, event); err != nil {
			return err
		}
		return realtime.Publish(ctx, tx.Queries, "catalogue:changed", nil, realtime.SiteRoom(siteID))
	})
	if db.IsConstraintViolation(err, "catalogue_pkey") {
		return problem.Conflict("concurrent_change", "another request stored catalogue version %d first", next.Version)
	}
	return err
}

func cleanSymptom(symptom *api.Symptom) {
	cleanTexts(&symptom.Name, symptom.CtcaeTerm)
	for index := range symptom.GradeAnchors {
		cleanTexts(&symptom.GradeAnchors[index])
	}
	for questionIndex := range symptom.Questions {
		question := &symptom.Questions[questionIndex]
		cleanTexts(&question.Text, question.MinLabel, question.MaxLabel)
		for optionIndex := range question.Options {
			option := &question.Options[optionIndex]
			cleanTexts(&option.Label)
			if option.Alert != nil {
				cleanTexts(&option.Alert.Summary)
			}
		}
	}
}

// cleanTexts cleans each text in place, and skips nil pointers.
func cleanTexts(texts ...*string) {
	for _, text := range texts {
		if text != nil {
			*text = freetext.Clean(*text)
		}
	}
}
