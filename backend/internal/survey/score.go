package survey

import (
	"slices"

	"calendula/internal/api"
)

// computeScore returns the mean of the answers to questions, each rescaled from 0 (worst) to 100
// (best). Skipped questions are left out; hasAnswers is false if all were skipped.
func computeScore(questions []api.SurveyQuestion, answers []api.SurveyAnswer) (score float64, hasAnswers bool) {
	sum, answerCount := 0.0, 0
	for _, answer := range answers {
		question, exists := findQuestion(questions, answer.QuestionID)
		if !exists {
			continue
		}
		maxValue, value := len(question.Labels)-1, answer.Value
		if question.IsReversed {
			value = maxValue - value
		}
		sum += 100 * float64(value) / float64(maxValue)
		answerCount++
	}
	if answerCount == 0 {
		return 0, false
	}
	return sum / float64(answerCount), true
}

// computeDomainScores returns the score of each domain that has an answer.
func computeDomainScores(questions []api.SurveyQuestion, answers []api.SurveyAnswer) map[string]float64 {
	questionsByDomain := map[api.SurveyDomain][]api.SurveyQuestion{}
	for _, question := range questions {
		questionsByDomain[question.Domain] = append(questionsByDomain[question.Domain], question)
	}
	scores := map[string]float64{}
	for domain, domainQuestions := range questionsByDomain {
		if score, hasAnswers := computeScore(domainQuestions, answers); hasAnswers {
			scores[string(domain)] = score
		}
	}
	return scores
}

func findQuestion(questions []api.SurveyQuestion, questionID string) (api.SurveyQuestion, bool) {
	index := slices.IndexFunc(questions, func(question api.SurveyQuestion) bool { return question.ID == questionID })
	if index < 0 {
		return api.SurveyQuestion{}, false
	}
	return questions[index], true
}
