// Package catalogue stores each site's versioned list of symptoms, questions and alert rules.
package catalogue

import (
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/problem"
)

//go:embed starter.json
var starterSymptoms []byte

type versionKey struct {
	siteID  uuid.UUID
	version int
}

// versions caches api.Catalogue by versionKey. A stored version never changes.
var versions sync.Map

// Load returns one version of a site's catalogue. Callers share the result and must not modify it.
func Load(ctx context.Context, queries *db.Queries, siteID uuid.UUID, version int) (api.Catalogue, error) {
	key := versionKey{siteID: siteID, version: version}
	if cached, ok := versions.Load(key); ok {
		return cached.(api.Catalogue), nil
	}
	symptoms, err := queries.GetCatalogueSymptoms(ctx, db.GetCatalogueSymptomsParams{SiteID: siteID, Version: version})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Catalogue{}, problem.Invalid("catalogueVersion", "unknown_catalogue_version", "catalogue version %d does not exist", version)
	}
	if err != nil {
		return api.Catalogue{}, fmt.Errorf("read catalogue version %d: %w", version, err)
	}
	catalogue := api.Catalogue{Version: version}
	if err := json.Unmarshal(symptoms, &catalogue.Symptoms); err != nil {
		return api.Catalogue{}, fmt.Errorf("decode catalogue version %d: %w", version, err)
	}
	versions.Store(key, catalogue)
	return catalogue, nil
}

// LoadLatest returns the newest version of a site's catalogue.
func LoadLatest(ctx context.Context, queries *db.Queries, siteID uuid.UUID) (api.Catalogue, error) {
	version, err := queries.GetLatestCatalogueVersion(ctx, siteID)
	if err != nil {
		return api.Catalogue{}, fmt.Errorf("read latest catalogue version of site %s: %w", siteID, err)
	}
	return Load(ctx, queries, siteID, version)
}

// GetStarter returns the catalogue with which a new site begins.
func GetStarter() (api.Catalogue, error) {
	catalogue := api.Catalogue{Version: 1}
	err := json.Unmarshal(starterSymptoms, &catalogue.Symptoms)
	return catalogue, err
}

// InsertStarter stores the starter catalogue as version 1 of a new site.
func InsertStarter(ctx context.Context, queries *db.Queries, siteID uuid.UUID) error {
	return queries.InsertCatalogue(ctx, db.InsertCatalogueParams{SiteID: siteID, Version: 1, Symptoms: starterSymptoms})
}

// FindSymptom returns the symptom with that id, and whether it exists.
func FindSymptom(catalogue api.Catalogue, symptomID string) (api.Symptom, bool) {
	for _, symptom := range catalogue.Symptoms {
		if symptom.ID == symptomID {
			return symptom, true
		}
	}
	return api.Symptom{}, false
}

// FindQuestion returns the symptom's question with that id, and whether it exists.
func FindQuestion(symptom api.Symptom, questionID string) (api.Question, bool) {
	for _, question := range symptom.Questions {
		if question.ID == questionID {
			return question, true
		}
	}
	return api.Question{}, false
}
