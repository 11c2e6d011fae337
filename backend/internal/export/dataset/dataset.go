// Package dataset reads a site's trial records for the export formats. It holds a few participants
// at a time, so memory does not grow with the number of records.
package dataset

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/api"
	"calendula/internal/catalogue"
	"calendula/internal/cycle"
	"calendula/internal/db"
	"calendula/internal/guidance"
	"calendula/internal/problem"
)

// Scope selects the records to export. A nil field selects all. From and To are inclusive.
type Scope struct {
	SiteID          uuid.UUID
	ParticipantCode *string
	From, To        *types.Date
}

// GetBounds returns the first and last date in scope.
func (s Scope) GetBounds() (firstDate, lastDate time.Time) {
	firstDate, lastDate = time.Time{}, time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)
	if s.From != nil {
		firstDate = s.From.Time
	}
	if s.To != nil {
		lastDate = s.To.Time
	}
	return firstDate, lastDate
}

// Participant holds no name, contact detail or date of birth.
type Participant = db.ListExportParticipantsRow

// Dataset is the records in one Scope.
type Dataset struct {
	Site         db.GetExportSiteRow
	Participants []Participant
	// Catalogues and QuestionSets hold every version, oldest first.
	Catalogues   []api.Catalogue
	QuestionSets []QuestionSet

	// queryLock serialises the use of queries, which has one connection.
	queryLock             sync.Mutex
	queries               *db.Queries
	firstDate, lastDate   time.Time
	publicationsBySymptom map[string][]guidance.Publication
}

// Load reads the participants and definitions. queries must stay on one snapshot while the Dataset is in use.
func Load(ctx context.Context, queries *db.Queries, scope Scope) (d *Dataset, err error) {
	d = &Dataset{queries: queries}
	d.firstDate, d.lastDate = scope.GetBounds()
	if d.Site, err = queries.GetExportSite(ctx, scope.SiteID); err != nil {
		return nil, fmt.Errorf("read site %s: %w", scope.SiteID, err)
	}
	d.Participants, err = queries.ListExportParticipants(ctx, db.ListExportParticipantsParams{SiteID: scope.SiteID, ParticipantCode: scope.ParticipantCode})
	if err != nil {
		return nil, fmt.Errorf("list participants: %w", err)
	}
	if scope.ParticipantCode != nil && len(d.Participants) == 0 {
		return nil, problem.NotFound("participant")
	}
	if d.Catalogues, err = loadCatalogues(ctx, queries, scope.SiteID); err != nil {
		return nil, err
	}
	if d.QuestionSets, err = loadQuestionSets(ctx, queries, scope.SiteID); err != nil {
		return nil, err
	}
	d.publicationsBySymptom, err = loadPublications(ctx, queries, scope.SiteID)
	return d, err
}

func loadCatalogues(ctx context.Context, queries *db.Queries, siteID uuid.UUID) ([]api.Catalogue, error) {
	latest, err := catalogue.LoadLatest(ctx, queries, siteID)
	if err != nil {
		return nil, err
	}
	catalogues := make([]api.Catalogue, latest.Version)
	for index := range catalogues {
		if catalogues[index], err = catalogue.Load(ctx, queries, siteID, index+1); err != nil {
			return nil, err
		}
	}
	return catalogues, nil
}

// Records reads one participant's records.
type Records struct {
	Participant Participant
	dataset     *Dataset
	cycles      []db.Cycle
}

// Day locates a record in a participant's treatment.
type Day struct {
	ParticipantCode string
	Date            time.Time
	// CycleNumber is the latest cycle that started on or before Date. It and CycleDay are nil before the first.
	CycleNumber *int
	// CycleDay exceeds the cycle's length between cycles.
	CycleDay *int
}

// GetDay returns d. It lets generic code read the Day that a row embeds.
func (d Day) GetDay() Day { return d }

// LocateDate returns date's position in the participant's cycles.
func (r *Records) LocateDate(date time.Time) Day {
	day := Day{ParticipantCode: r.Participant.ParticipantCode, Date: date}
	for index := len(r.cycles) - 1; index >= 0; index-- {
		candidate := &r.cycles[index]
		if cycleDay, _ := cycle.GetDay(candidate.StartDate, candidate.LengthDays, date); cycleDay >= 1 {
			day.CycleNumber, day.CycleDay = &candidate.Number, &cycleDay
			break
		}
	}
	return day
}

// GetFirstCycleStart returns the first day of treatment, whatever the scope's dates, and whether there is one.
func (r *Records) GetFirstCycleStart() (time.Time, bool) {
	if len(r.cycles) == 0 {
		return time.Time{}, false
	}
	return r.cycles[0].StartDate, true
}
