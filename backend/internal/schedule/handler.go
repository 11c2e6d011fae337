// Package schedule stores participants' cycles and calendar events.
package schedule

import (
	"context"
	"fmt"
	"time"

	"calendula/internal/access"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/service"
)

// The years between which a date is accepted. One outside them is a typing error.
const (
	minYear = 2000
	maxYear = 2100
)

// Handler implements the operations in openapi/schedule.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// loadSiteZone returns the time zone of the caller's site, in which staff read and write times.
func (h *Handler) loadSiteZone(ctx context.Context) (*time.Location, error) {
	name, err := h.deps.Queries.GetSiteTimeZone(ctx, access.GetPrincipal(ctx).SiteID)
	if err != nil {
		return nil, fmt.Errorf("read site time zone: %w", err)
	}
	zone, ok := localtime.LoadZone(name)
	if !ok {
		return nil, fmt.Errorf("site time zone %q is unknown", name)
	}
	return zone, nil
}

func validateYear(field string, value time.Time) error {
	if value.Year() < minYear || value.Year() > maxYear {
		return problem.Invalid(field, "date_out_of_range", "%s must be in the years %d to %d", field, minYear, maxYear)
	}
	return nil
}
