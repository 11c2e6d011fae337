package sdtm

import (
	"fmt"

	"calendula/internal/export/dataset"
)

const (
	diaryCategory  = "DAILY SYMPTOM DIARY"
	surveyCategory = "QUALITY OF LIFE SURVEY"
	// maxTestNameLength is SDTM's limit on --TEST.
	maxTestNameLength = 40
)

// test is what a finding measures. code has at most 8 characters.
type test struct{ code, name, category, description string }

var (
	symptomFreeTest = test{"SYMFREE", "Symptom-Free Day", diaryCategory, "Y if the participant finished the form with no symptom above grade 0. Every recorded day has this record."}
	emotionTest     = test{"EMOTEMP", "Emotional Temperature", diaryCategory, "From 0 (worst) to 100 (best)."}
	wholeSurveyTest = test{"QSALL", "Questionnaire", surveyCategory, "A survey that was missed."}
	systolicTest    = test{"SYSBP", "Systolic Blood Pressure", "", "Measured at home."}
	diastolicTest   = test{"DIABP", "Diastolic Blood Pressure", "", "Measured at home."}
	pulseTest       = test{"PULSE", "Pulse Rate", "", "Measured at home."}
	temperatureTest = test{"TEMP", "Temperature", "", "Entered in the diary. The same value is in QS, under its symptom."}
	stepsTest       = test{"STEPS", "Daily Step Count", "", "The day's total in the phone's health store."}
)

// symptomKey names a symptom's question, or its grade if questionID is empty.
type symptomKey struct{ symptomID, questionID string }

// surveyKey names a survey's question, or its score if questionID is empty.
type surveyKey struct {
	version    int
	questionID string
}

type testCodes struct {
	all      []test
	symptoms map[symptomKey]test
	surveys  map[surveyKey]test
}

// assignTestCodes numbers symptoms and questions by first appearance. Versions are append-only, so
// a code keeps its meaning in every later export.
func assignTestCodes(d *dataset.Dataset) testCodes {
	codes := testCodes{
		all:      []test{systolicTest, diastolicTest, pulseTest, temperatureTest, stepsTest, symptomFreeTest, emotionTest, wholeSurveyTest},
		symptoms: map[symptomKey]test{}, surveys: map[surveyKey]test{},
	}
	questionCounts := map[string]int{}
	for _, symptoms := range d.Catalogues {
		for _, symptom := range symptoms.Symptoms {
			gradeKey := symptomKey{symptomID: symptom.ID}
			if _, isKnown := codes.symptoms[gradeKey]; !isKnown {
				questionCounts[symptom.ID] = 0
				code := fmt.Sprintf("SY%02d", len(questionCounts))
				codes.symptoms[gradeKey] = codes.addTest(code, symptom.ID+" grade", diaryCategory, symptom.Name+": the patient-reported grade, from 0 to 4.")
			}
			for _, question := range symptom.Questions {
				key := symptomKey{symptom.ID, question.ID}
				if _, isKnown := codes.symptoms[key]; !isKnown {
					questionCounts[symptom.ID]++
					code := fmt.Sprintf("%sQ%02d", codes.symptoms[gradeKey].code, questionCounts[symptom.ID])
					codes.symptoms[key] = codes.addTest(code, symptom.ID+": "+question.ID, diaryCategory, symptom.Name+": "+question.Text)
				}
			}
		}
	}
	for _, set := range d.QuestionSets {
		codePrefix, namePrefix := fmt.Sprintf("QL%02d", set.Version), fmt.Sprintf("survey v%d", set.Version)
		for index, question := range set.Questions {
			code := fmt.Sprintf("%sQ%02d", codePrefix, index+1)
			codes.surveys[surveyKey{set.Version, question.ID}] = codes.addTest(code, namePrefix+": "+question.ID, surveyCategory, question.Text)
		}
		codes.surveys[surveyKey{version: set.Version}] = codes.addTest(codePrefix+"TOT", namePrefix+" score", surveyCategory, "The mean of the answers, each rescaled from 0 (worst) to 100 (best).")
	}
	return codes
}

// addTest truncates name, which is ASCII because it is built from identifiers.
func (c *testCodes) addTest(code, name, category, description string) test {
	added := test{code, name[:min(len(name), maxTestNameLength)], category, description}
	c.all = append(c.all, added)
	return added
}
