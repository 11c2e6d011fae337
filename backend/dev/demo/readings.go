package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/api"
	"calendula/internal/localtime"
	"calendula/internal/reading"
)

const (
	// The test login has a reading on most days of her treatment; the others on their latest days.
	recentReadingDayCount = 14
	stepHistoryDayCount   = 31
)

func (s *site) loadReadings(ctx context.Context) error {
	for index, patient := range s.patients {
		random := rand.New(rand.NewPCG(uint64(index), 0))
		lastDate := s.today.AddDate(0, 0, -max(patient.profile.silentDayCount, 1))
		firstDate := patient.startDate
		if index > 0 && localtime.CountDays(firstDate, lastDate) > recentReadingDayCount {
			firstDate = lastDate.AddDate(0, 0, -recentReadingDayCount)
		}
		if err := s.savePressures(ctx, patient, random, firstDate, lastDate); err != nil {
			return fmt.Errorf("save readings of %s: %w", patient.Code, err)
		}
		if err := s.saveSteps(ctx, patient, random, lastDate); err != nil {
			return fmt.Errorf("save steps of %s: %w", patient.Code, err)
		}
	}
	return nil
}

func (s *site) savePressures(ctx context.Context, patient patient, random *rand.Rand, firstDate, lastDate time.Time) error {
	baseline := 112 + random.IntN(20)
	serial := "518100" + patient.Code[len(patient.Code)-4:]
	for date := firstDate; !date.After(lastDate); date = date.AddDate(0, 0, 1) {
		if localtime.CountDays(date, lastDate) >= 7 && random.IntN(7) == 0 {
			continue
		}
		measuredAt := s.getInstant(date, 8, random.IntN(60))
		write := api.ReadingWrite{
			ID: uuid.New(), RecordedAt: measuredAt, SentAt: measuredAt, TimeZone: timeZone, Source: api.ReadingSourceManual,
			Systolic: baseline + random.IntN(14), Diastolic: baseline - 44 + random.IntN(9), Pulse: new(66 + random.IntN(18)),
		}
		if random.IntN(5) > 0 {
			write.Source, write.DeviceSerial, write.DeviceTime = api.ReadingSourceDevice, &serial, new(measuredAt.Format("2006-01-02T15:04:05"))
		}
		if err := reading.Save(patient.Authenticate(ctx), s.withTime(measuredAt), write); err != nil {
			return err
		}
	}
	return nil
}

// saveSteps stores totals that are lowest on day 4 of each cycle.
func (s *site) saveSteps(ctx context.Context, patient patient, random *rand.Rand, lastDate time.Time) error {
	recordedAt := s.getInstant(lastDate, 21, 0)
	write := api.StepTotalsWrite{
		ID: uuid.New(), RecordedAt: recordedAt, SentAt: recordedAt, TimeZone: timeZone, FirstSignInDate: types.Date{Time: patient.startDate},
	}
	for date := lastDate; !date.Before(patient.startDate) && len(write.Totals) < stepHistoryDayCount; date = date.AddDate(0, 0, -1) {
		cycleDay := localtime.CountDays(patient.startDate, date)%patient.profile.cycleLength + 1
		distance := min(max(cycleDay-4, 4-cycleDay), 9)
		write.Totals = append(write.Totals, api.StepTotal{Date: types.Date{Time: date}, Steps: 1500 + 430*distance + random.IntN(900)})
	}
	if len(write.Totals) == 0 {
		return nil
	}
	return reading.SaveSteps(patient.Authenticate(ctx), s.withTime(recordedAt), write)
}
