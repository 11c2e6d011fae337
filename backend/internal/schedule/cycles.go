package schedule

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/problem"
)

// ListCycles returns the caller's cycles by start date.
func (h *Handler) ListCycles(ctx context.Context, _ api.ListCyclesRequestObject) (api.ListCyclesResponseObject, error) {
	cycles, err := h.loadCycles(ctx, access.GetPrincipal(ctx).ParticipantID)
	return api.ListCycles200JSONResponse(cycles), err
}

// ListParticipantCycles returns a participant's cycles by start date.
func (h *Handler) ListParticipantCycles(ctx context.Context, request api.ListParticipantCyclesRequestObject) (api.ListParticipantCyclesResponseObject, error) {
	cycles, err := h.loadCycles(ctx, request.ParticipantID)
	return api.ListParticipantCycles200JSONResponse(cycles), err
}

// PlanCycles adds a block of consecutive cycles, with the events that repeat in them.
func (h *Handler) PlanCycles(ctx context.Context, request api.PlanCyclesRequestObject) (api.PlanCyclesResponseObject, error) {
	block := request.Body
	regimen, err := validateCycle(block.Regimen, block.StartDate.Time)
	if err != nil {
		return nil, err
	}
	err = h.editCycles(ctx, request.ParticipantID, func(e editor) error {
		if err := checkOverlap(e.cycles, block.StartDate.Time, block.CycleCount*block.LengthDays); err != nil {
			return err
		}
		lastNumber := 0
		if len(e.cycles) > 0 {
			lastNumber = e.cycles[len(e.cycles)-1].Number
		}
		for index := range block.CycleCount {
			err := e.insertCycle(ctx, db.InsertPlannedCycleParams{
				ParticipantID: e.participantID, Number: lastNumber + index + 1, Regimen: regimen,
				StartDate: block.StartDate.AddDate(0, 0, index*block.LengthDays), LengthDays: block.LengthDays,
			})
			if err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	cycles, err := h.loadCycles(ctx, request.ParticipantID)
	return api.PlanCycles200JSONResponse(cycles), err
}

// UpdateCycle changes one cycle and its repeating events.
func (h *Handler) UpdateCycle(ctx context.Context, request api.UpdateCycleRequestObject) (api.UpdateCycleResponseObject, error) {
	details := request.Body
	regimen, err := validateCycle(details.Regimen, details.StartDate.Time)
	if err != nil {
		return nil, err
	}
	return api.UpdateCycle204Response{}, h.editCycles(ctx, request.ParticipantID, func(e editor) error {
		index, err := findCycleIndex(e.cycles, request.CycleID)
		if err != nil {
			return err
		}
		others := slices.Concat(e.cycles[:index], e.cycles[index+1:])
		if err := checkOverlap(others, details.StartDate.Time, details.LengthDays); err != nil {
			return err
		}
		previous, cycle := e.cycles[index], e.cycles[index]
		cycle.StartDate, cycle.LengthDays, cycle.Regimen = details.StartDate.Time, details.LengthDays, regimen
		if err := e.updateCycle(ctx, previous, cycle, audit.Event{Action: "cycle.update"}); err != nil {
			return err
		}
		return e.syncOccurrences(ctx, previous, cycle)
	})
}

// CancelCycles deletes a cycle and all later ones. Entries and single events are kept.
func (h *Handler) CancelCycles(ctx context.Context, request api.CancelCyclesRequestObject) (api.CancelCyclesResponseObject, error) {
	return api.CancelCycles204Response{}, h.editCycles(ctx, request.ParticipantID, func(e editor) error {
		index, err := findCycleIndex(e.cycles, request.CycleID)
		if err != nil {
			return err
		}
		for _, cycle := range e.cycles[index:] {
			if err := e.deleteCycle(ctx, cycle, freetext.Clean(request.Body.Reason)); err != nil {
				return err
			}
		}
		return nil
	})
}

func (h *Handler) loadCycles(ctx context.Context, participantID uuid.UUID) ([]api.Cycle, error) {
	rows, err := h.deps.Queries.ListCycles(ctx, participantID)
	if err != nil {
		return nil, fmt.Errorf("list cycles: %w", err)
	}
	return buildCycles(rows), nil
}

// validateCycle checks what the OpenAPI schema cannot, and returns the cleaned regimen.
func validateCycle(regimen string, startDate time.Time) (string, error) {
	regimen = freetext.Clean(regimen)
	if regimen == "" {
		return "", problem.Blank("regimen")
	}
	return regimen, validateYear("startDate", startDate)
}

// checkOverlap returns a 409 problem that names the first of cycles within dayCount days from startDate.
func checkOverlap(cycles []db.Cycle, startDate time.Time, dayCount int) error {
	// The portal shows this detail, and a named month is unambiguous in every locale.
	const layout = "2 January 2006"
	for _, other := range cycles {
		if other.StartDate.Before(startDate.AddDate(0, 0, dayCount)) && !getLastDate(other).Before(startDate) {
			return problem.Conflict("cycle_overlap", "the dates overlap cycle %d (%s, %s to %s)",
				other.Number, other.Regimen, other.StartDate.Format(layout), getLastDate(other).Format(layout))
		}
	}
	return nil
}

func findCycleIndex(cycles []db.Cycle, cycleID uuid.UUID) (int, error) {
	index := slices.IndexFunc(cycles, func(cycle db.Cycle) bool { return cycle.ID == cycleID })
	if index < 0 {
		return 0, problem.NotFound("cycle")
	}
	return index, nil
}

func getLastDate(cycle db.Cycle) time.Time { return cycle.StartDate.AddDate(0, 0, cycle.LengthDays-1) }

func buildCycle(row db.Cycle) api.Cycle {
	return api.Cycle{ID: row.ID, Number: row.Number, StartDate: types.Date{Time: row.StartDate}, LengthDays: row.LengthDays, Regimen: row.Regimen}
}

func buildCycles(rows []db.Cycle) []api.Cycle {
	cycles := make([]api.Cycle, len(rows))
	for index, row := range rows {
		cycles[index] = buildCycle(row)
	}
	return cycles
}
