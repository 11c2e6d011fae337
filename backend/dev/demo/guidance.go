package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/guidance"
)

// completionDayCount is the number of latest recorded days that get completed missions.
const completionDayCount = 6

func (s *site) loadGuidance(ctx context.Context) error {
	// Missions are matched against what was published on their date, so the library predates every entry.
	if err := guidance.LoadStarterLibrary(ctx, s.withTime(s.today.AddDate(0, -6, 0)), s.id); err != nil {
		return err
	}
	for index, p := range s.patients {
		if err := s.completeMissions(p.Authenticate(ctx), p, rand.New(rand.NewPCG(uint64(index), 3))); err != nil {
			return fmt.Errorf("complete missions of %s: %w", p.Code, err)
		}
	}
	return nil
}

func (s *site) completeMissions(ctx context.Context, p patient, random *rand.Rand) error {
	response, err := guidance.NewHandler(s.deps).ListParticipantMissions(ctx, api.ListParticipantMissionsRequestObject{ParticipantID: p.ParticipantID})
	if err != nil {
		return err
	}
	days := response.(api.ListParticipantMissions200JSONResponse).Days
	for _, day := range days[:min(len(days), completionDayCount)] {
		for index, mission := range day.Missions {
			if day.Date.Equal(s.today) || random.IntN(3) == 0 {
				continue
			}
			doneAt := s.getInstant(day.Date.Time, 21, random.IntN(4)).Add(time.Duration(index) * 4 * time.Minute)
			write := api.MissionWrite{
				ID: uuid.New(), RecordedAt: doneAt, SentAt: doneAt, TimeZone: timeZone,
				Date: day.Date, GuidanceID: mission.Guidance.ID, GuidanceVersion: mission.Guidance.Version,
			}
			if _, err := guidance.NewHandler(s.withTime(doneAt)).CompleteMission(ctx, api.CompleteMissionRequestObject{Body: &write}); err != nil {
				return err
			}
		}
	}
	return nil
}
