package entry

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"calendula/internal/api"
	"calendula/internal/catalogue"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/urgency"
)

// plan is what one submission stores and returns. A repeated submission has no revisions.
type plan struct {
	revisions []revision
	receipt   api.EntryReceipt
}

func (p plan) isAlerting() bool {
	return slices.ContainsFunc(p.revisions, func(r revision) bool { return len(r.causes) > 0 })
}

// planSaves returns a plan for each submission, in order. Each must come from a different participant.
func planSaves(ctx context.Context, queries *db.Queries, submissions ...submission) ([]plan, error) {
	states, err := loadSaveStates(ctx, queries, submissions)
	if err != nil {
		return nil, err
	}
	plans := make([]plan, len(submissions))
	for index, s := range submissions {
		if plans[index], err = planSave(ctx, queries, s, states[s.principal.ParticipantID]); err != nil {
			return nil, err
		}
	}
	return plans, nil
}

func planSave(ctx context.Context, queries *db.Queries, s submission, state db.ListSaveStatesRow) (plan, error) {
	if state.IsRepeat {
		receipt, err := getFirstReceipt(ctx, queries, s)
		return plan{receipt: receipt}, err
	}
	revisions, err := planRevisions(ctx, queries, s, state)
	if err != nil {
		return plan{}, err
	}
	submitted := revisions[0]
	receipt := api.EntryReceipt{ID: s.write.ID, EntryID: submitted.entryID, Urgency: urgency.GetHighest(submitted.causes)}
	return plan{revisions: revisions, receipt: receipt}, nil
}

// loadSaveStates returns what each save needs to read, by participant id.
func loadSaveStates(ctx context.Context, queries *db.Queries, submissions []submission) (map[uuid.UUID]db.ListSaveStatesRow, error) {
	var params db.ListSaveStatesParams
	for _, s := range submissions {
		params.SiteIds = append(params.SiteIds, s.principal.SiteID)
		params.ParticipantIds = append(params.ParticipantIds, s.principal.ParticipantID)
		params.Dates = append(params.Dates, s.write.Date.Time)
		params.RevisionIds = append(params.RevisionIds, s.write.ID)
	}
	rows, err := queries.ListSaveStates(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("read entries: %w", err)
	}
	states := make(map[uuid.UUID]db.ListSaveStatesRow, len(rows))
	for _, row := range rows {
		states[row.ParticipantID] = row
	}
	return states, nil
}

func getFirstReceipt(ctx context.Context, queries *db.Queries, s submission) (api.EntryReceipt, error) {
	first, err := queries.GetEntryReceipt(ctx, db.GetEntryReceiptParams{RevisionID: s.write.ID, ParticipantID: s.principal.ParticipantID})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.EntryReceipt{}, problem.Invalid("id", "id_in_use", "id %s belongs to another participant's revision", s.write.ID)
	}
	return api.EntryReceipt{ID: s.write.ID, EntryID: first.EntryID, Urgency: api.Urgency(first.Urgency)}, err
}

// planRevisions returns s as a revision, followed by a merge if its base is not the current one.
func planRevisions(ctx context.Context, queries *db.Queries, s submission, state db.ListSaveStatesRow) ([]revision, error) {
	revisions := []revision{{submission: s, entryID: uuid.Must(uuid.NewV7()), number: 1}}
	if state.Entry != nil {
		var current storedEntry
		if err := json.Unmarshal(state.Entry, &current); err != nil {
			return nil, fmt.Errorf("decode entry of participant %s: %w", state.ParticipantID, err)
		}
		revisions[0] = revision{submission: s, entryID: current.ID, number: current.RevisionCount + 1, previous: &current}
		if s.write.BaseRevisionID == nil || *s.write.BaseRevisionID != current.RevisionID {
			merge := submission{principal: s.principal, write: buildMerge(current, s.write)}
			revisions = append(revisions, revision{
				submission: merge, entryID: current.ID, number: current.RevisionCount + 2, previous: &current, isMerge: true,
			})
		}
	}
	limits := urgency.TemperatureLimits{HighCelsius: state.HighTemperatureCelsius, LowCelsius: state.LowTemperatureCelsius}
	for index, r := range revisions {
		symptoms, err := catalogue.Load(ctx, queries, s.principal.SiteID, r.write.CatalogueVersion)
		if err != nil {
			return nil, err
		}
		revisions[index].causes = urgency.FindCauses(symptoms, limits, r.write.Items)
		if r.previous == nil {
			continue
		}
		if symptoms, err = catalogue.Load(ctx, queries, s.principal.SiteID, r.previous.CatalogueVersion); err != nil {
			return nil, err
		}
		revisions[index].previousCauses = urgency.FindCauses(symptoms, limits, r.previous.Items)
	}
	return revisions, nil
}
