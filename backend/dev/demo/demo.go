// Package demo loads a fictional site whose histories end today. Every person in it is invented.
package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"calendula/dev/fixture"
	"calendula/internal/api"
	"calendula/internal/localtime"
	"calendula/internal/service"
)

// Logins lists the test logins.
const Logins = `
Test logins (each sign-in code is printed here):
  App     patient@example.org      Cycle 2, Day 5, nothing recorded yet today
  App     any other address        enrols with LDN-0201, LDN-0202 or LDN-0203, born 14 March 1961
  Portal  nurse@example.org        clinician
  Portal  coordinator@example.org  coordinator

`

const timeZone = "Europe/London"

// site is what each feature's loader builds on.
type site struct {
	deps        *service.Dependencies
	id          uuid.UUID
	zone        *time.Location
	today       time.Time
	coordinator fixture.Person
	nurse       fixture.Person
	doctor      fixture.Person
	// patients are those who have been approved. The first is the test login.
	patients []patient
}

// LoadOnce loads the demo data unless the database already has a site.
func LoadOnce(ctx context.Context, deps *service.Dependencies) error {
	var isLoaded bool
	if err := deps.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM site)").Scan(&isLoaded); err != nil || isLoaded {
		return err
	}
	s, err := createSite(ctx, deps)
	if err != nil {
		return fmt.Errorf("create site: %w", err)
	}
	loaders := []func(context.Context) error{
		s.loadParticipants, s.loadAbsences, s.loadEntries, s.loadGuidance, s.loadReadings,
		s.loadSchedule, s.loadSurveys, s.loadCalls, s.loadFollowUps,
	}
	for _, load := range loaders {
		if err := load(ctx); err != nil {
			return err
		}
	}
	return nil
}

func createSite(ctx context.Context, deps *service.Dependencies) (s *site, err error) {
	s = &site{deps: deps, today: localtime.GetDateInZone(deps.Now(), timeZone)}
	s.zone, _ = localtime.LoadZone(timeZone)
	if s.id, err = fixture.CreateSite(ctx, deps, "Riverside Hospital", timeZone); err != nil {
		return nil, err
	}
	if s.coordinator, err = fixture.CreateStaff(ctx, deps, s.id, api.RoleCoordinator, "Helen Marsh", "coordinator@example.org"); err != nil {
		return nil, err
	}
	if s.nurse, err = fixture.CreateStaff(ctx, deps, s.id, api.RoleClinician, "Grace Adeyemi", "nurse@example.org"); err != nil {
		return nil, err
	}
	s.doctor, err = fixture.CreateStaff(ctx, deps, s.id, api.RoleClinician, "Dr Samir Haddad", "doctor@example.org")
	return s, err
}

// getInstant returns the site's wall-clock time on date.
func (s *site) getInstant(date time.Time, hour, minute int) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), hour, minute, 0, 0, s.zone)
}

// withTime returns dependencies whose clock stands at now, so that production code writes history.
func (s *site) withTime(now time.Time) *service.Dependencies {
	deps := *s.deps
	deps.Now = func() time.Time { return now }
	return &deps
}
