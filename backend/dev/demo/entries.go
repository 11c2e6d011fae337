package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"calendula/dev/fixture"
	"calendula/internal/api"
	"calendula/internal/entry"
	"calendula/internal/localtime"
)

// course is a symptom's usual grade on each cycle day, one digit a day, with its harmless answers.
type course struct {
	symptomID string
	grades    string
	answers   []api.Answer
}

var (
	nauseaCourse  = course{"nausea", "122211", []api.Answer{fixture.BuildChoice("fluids", "yes")}}
	fatigueCourse = course{"fatigue", "112222111110001", nil}
	noSigns       = []api.Answer{fixture.BuildChoice("signs")}
	canDrink      = []api.Answer{fixture.BuildChoice("can_drink", "yes")}
	achesAnswers  = []api.Answer{fixture.BuildTemperature(36.8)}
)

var coursesByRegimen = map[string][]course{
	"AC":           {nauseaCourse, fatigueCourse, {"sore_mouth", "0000112211", canDrink}, {"constipation", "0111", noSigns}},
	"TC":           {fatigueCourse, {"aches", "0122211", achesAnswers}, {"taste_change", "001122111", nil}, {"sleep_trouble", "211", nil}},
	"Paclitaxel":   {fatigueCourse, {"aches", "012210", achesAnswers}, {"numbness", "011111111111111111111", noSigns}},
	"Capecitabine": {{"fatigue", "001111112222221111", nil}, {"diarrhoea", "0000001101111", noSigns}, {"hand_foot", "0000000111111111", []api.Answer{fixture.BuildChoice("broken_skin", "no")}}},
}

func (s *site) loadEntries(ctx context.Context) error {
	for index, p := range s.patients {
		random := rand.New(rand.NewPCG(uint64(index), 1))
		lastDate := s.today.AddDate(0, 0, -p.profile.silentDayCount)
		for date := p.startDate; !date.After(lastDate); date = date.AddDate(0, 0, 1) {
			isMissed := random.IntN(12) == 0 && localtime.CountDays(date, lastDate) > 1
			if isMissed {
				continue
			}
			write := s.buildEntry(p, date, random)
			if _, err := entry.NewSaver(s.withTime(write.RecordedAt)).Save(p.Authenticate(ctx), write); err != nil {
				return fmt.Errorf("save entry of %s on %s: %w", p.Code, write.Date, err)
			}
		}
	}
	return nil
}

func (s *site) buildEntry(p patient, date time.Time, random *rand.Rand) api.EntryWrite {
	dayIndex := localtime.CountDays(p.startDate, date) % p.profile.cycleLength
	items := buildItems(coursesByRegimen[p.profile.regimen], dayIndex, random)
	recordedAt := s.getInstant(date, 17+random.IntN(4), random.IntN(60))
	if date.Equal(s.today) {
		minutesAgo := 40 + random.IntN(200)
		if p.profile.todayItems != nil {
			items, minutesAgo = p.profile.todayItems, p.profile.minutesAgo
		}
		recordedAt = s.deps.Now().Add(-time.Duration(minutesAgo) * time.Minute).In(s.zone)
		if midnight := s.getInstant(date, 0, 0); recordedAt.Before(midnight) {
			recordedAt = midnight
		}
	}
	gradeSum := 0
	for _, item := range items {
		gradeSum += item.Grade
	}
	write := fixture.BuildEntry(recordedAt, items...)
	write.EmotionTemp = new(max(10, 75-gradeSum*8+random.IntN(15)) / 5 * 5)
	return write
}

func buildItems(courses []course, dayIndex int, random *rand.Rand) []api.SymptomItem {
	var items []api.SymptomItem
	for _, course := range courses {
		if dayIndex >= len(course.grades) {
			continue
		}
		grade := int(course.grades[dayIndex] - '0')
		if random.IntN(5) == 0 {
			grade--
		}
		if grade > 0 {
			items = append(items, fixture.BuildItem(course.symptomID, grade, course.answers...))
		}
	}
	return items
}
