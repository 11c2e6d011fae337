// Package schedule stores participants' cycles and calendar events.
package schedule

import (
	"context"
	"fmt"

	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/service"
)

// Handler implements the operations in openapi/schedule.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// ListCycles returns the caller's cycles by start date.
func (h *Handler) ListCycles(ctx context.Context, _ api.ListCyclesRequestObject) (api.ListCyclesResponseObject, error) {
	rows, err := h.deps.Queries.ListCycles(ctx, access.GetPrincipal(ctx).ParticipantID)
	if err != nil {
		return nil, fmt.Errorf("list cycles: %w", err)
	}
	cycles := make(api.ListCycles200JSONResponse, len(rows))
	for index, row := range rows {
		cycles[index] = api.Cycle{
			ID: row.ID, Number: row.Number, StartDate: types.Date{Time: row.StartDate}, LengthDays: row.LengthDays, Regimen: row.Regimen,
		}
	}
	return cycles, nil
}
