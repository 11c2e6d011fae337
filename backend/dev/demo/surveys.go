package demo

import (
	"context"
	"fmt"
	"math/rand/v2"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/survey"
)

// loadSurveys answers most surveys whose window has closed. The test login's current one stays due.
func (s *site) loadSurveys(ctx context.Context) error {
	response, err := survey.NewHandler(s.deps).ListSurveys(s.patients[0].Authenticate(ctx), api.ListSurveysRequestObject{})
	if err != nil {
		return fmt.Errorf("read question set: %w", err)
	}
	questionSet := response.(api.ListSurveys200JSONResponse).QuestionSets[0]
	for index, p := range s.patients {
		random := rand.New(rand.NewPCG(uint64(index), 8))
		for cycleIndex, cycleID := range p.cycleIDs[:p.profile.cycleNumber] {
			isOpen := cycleIndex == p.profile.cycleNumber-1 && p.profile.cycleDay <= 7
			isMissed := cycleIndex == 1 && index%4 == 3
			if isOpen || isMissed {
				continue
			}
			recordedAt := s.getInstant(p.startDate.AddDate(0, 0, cycleIndex*p.profile.cycleLength+random.IntN(3)), 15, random.IntN(60))
			write := api.SurveyWrite{
				ID: uuid.New(), RecordedAt: recordedAt, SentAt: recordedAt, TimeZone: timeZone, CycleID: cycleID,
				QuestionSetVersion: questionSet.Version, IsSubmitted: true, Answers: buildSurveyAnswers(questionSet.Questions, cycleIndex, random),
			}
			if err := survey.Save(p.Authenticate(ctx), s.withTime(recordedAt), write); err != nil {
				return fmt.Errorf("submit survey of %s in cycle %d: %w", p.Code, cycleIndex+1, err)
			}
		}
	}
	return survey.AdvanceSurveys(ctx, s.deps)
}

// buildSurveyAnswers returns answers that tend to worsen with each cycle.
func buildSurveyAnswers(questions []api.SurveyQuestion, cycleIndex int, random *rand.Rand) []api.SurveyAnswer {
	answers := make([]api.SurveyAnswer, len(questions))
	for index, question := range questions {
		maxValue := len(question.Labels) - 1
		value := max(0, maxValue-random.IntN(3)-random.IntN(cycleIndex+2)/2)
		if question.IsReversed {
			value = maxValue - value
		}
		answers[index] = api.SurveyAnswer{QuestionID: question.ID, Value: value}
	}
	return answers
}
