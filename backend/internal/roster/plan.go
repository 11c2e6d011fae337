package roster

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/api"
	"calendula/internal/db"
)

// importPlan is the difference between a file and the stored roster. An import removes no row.
type importPlan struct {
	updates        []api.RosterChange
	additions      []api.RosterChange
	unchangedCount int
}

// planImport returns a Faults error if rows conflict with another site or with an enrolment.
func planImport(ctx context.Context, queries *db.Queries, siteID uuid.UUID, rows []Row) (importPlan, error) {
	storedRows, err := queries.ListRosterRowsByCode(ctx, listCodes(rows))
	if err != nil {
		return importPlan{}, fmt.Errorf("list roster rows: %w", err)
	}
	storedByCode := make(map[string]db.ListRosterRowsByCodeRow, len(storedRows))
	for _, stored := range storedRows {
		storedByCode[stored.RosterRow.ParticipantCode] = stored
	}
	var plan importPlan
	var faults Faults
	for _, row := range rows {
		stored, isStored := storedByCode[row.Code]
		before := buildRowWrite(stored.RosterRow)
		// An empty cell keeps the stored name or phone number.
		after := api.RosterRowWrite{
			ParticipantCode: row.Code, BirthDate: types.Date{Time: row.BirthDate},
			Name: cmp.Or(row.Name, before.Name), Phone: cmp.Or(row.Phone, before.Phone),
		}
		isSameDate := row.BirthDate.Equal(before.BirthDate.Time)
		switch {
		case !isStored:
			plan.additions = append(plan.additions, api.RosterChange{After: after})
		case stored.RosterRow.SiteID != siteID:
			faults = append(faults, newFault(row.Number, api.RosterFaultCauseOtherSite, row.Code))
		case stored.IsClaimed && !isSameDate:
			faults = append(faults, newFault(row.Number, api.RosterFaultCauseRowClaimed, row.Code))
		case stored.IsClaimed, isSameDate && after.Name == before.Name && after.Phone == before.Phone:
			plan.unchangedCount++
		default:
			plan.updates = append(plan.updates, api.RosterChange{Before: &before, After: after})
		}
	}
	if faults != nil {
		return importPlan{}, faults
	}
	return plan, nil
}

func (p importPlan) countRows() api.RosterImportCounts {
	return api.RosterImportCounts{AddedCount: len(p.additions), UpdatedCount: len(p.updates), UnchangedCount: p.unchangedCount}
}

// listChanges lists updates first, since they overwrite data and so most need a look.
func (p importPlan) listChanges() []api.RosterChange {
	changes := make([]api.RosterChange, 0, len(p.updates)+len(p.additions))
	return append(append(changes, p.updates...), p.additions...)
}

func listCodes(rows []Row) []string {
	codes := make([]string, len(rows))
	for index, row := range rows {
		codes[index] = row.Code
	}
	return codes
}
