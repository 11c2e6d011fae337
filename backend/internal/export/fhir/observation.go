package fhir

import (
	"context"
	"time"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/export/dataset"
)

var (
	bloodPressureCode = buildLOINC("85354-9", "Blood pressure panel with all children optional")
	systolicCode      = buildLOINC("8480-6", "Systolic blood pressure")
	diastolicCode     = buildLOINC("8462-4", "Diastolic blood pressure")
	heartRateCode     = buildLOINC("8867-4", "Heart rate")
	stepsCode         = buildLOINC("41950-7", "Number of steps in 24 hour Measured")
	temperatureCode   = buildLOINC("8310-5", "Body temperature")

	vitalSignsCategory = buildCategory("vital-signs", "Vital Signs")
	activityCategory   = buildCategory("activity", "Activity")

	methodsBySource = map[api.ReadingSource]*concept{
		api.ReadingSourceDevice: {Text: "Imported from a home monitor"},
		api.ReadingSourceManual: {Text: "Typed by the participant"},
	}
	notesByTimeQuality = map[api.ReadingTimeQuality][]annotation{
		api.ReadingTimeQualityEstimated:  {{"The monitor sent no time, so this is the time of import."}},
		api.ReadingTimeQualityUnreliable: {{"The reported time was in the future or preceded enrolment."}},
	}
)

type annotation struct {
	Text string `json:"text"`
}

type component struct {
	Code          concept   `json:"code"`
	ValueQuantity *quantity `json:"valueQuantity"`
}

type observation struct {
	resource
	Status            string       `json:"status"`
	Category          []concept    `json:"category"`
	Code              concept      `json:"code"`
	Subject           reference    `json:"subject"`
	EffectiveDateTime string       `json:"effectiveDateTime"`
	ValueQuantity     *quantity    `json:"valueQuantity,omitempty"`
	Note              []annotation `json:"note,omitempty"`
	Method            *concept     `json:"method,omitempty"`
	DerivedFrom       []reference  `json:"derivedFrom,omitempty"`
	Component         []component  `json:"component,omitempty"`
}

func buildLOINC(code, display string) concept {
	return concept{Coding: []coding{{"http://loinc.org", code, display}}}
}

func buildCategory(code, display string) []concept {
	return []concept{{Coding: []coding{{"http://terminology.hl7.org/CodeSystem/observation-category", code, display}}}}
}

func newObservation(id uuid.UUID, code concept, subject reference, effective string) observation {
	return observation{
		resource: resource{"Observation", id}, Status: "final", Category: vitalSignsCategory, Code: code, Subject: subject, EffectiveDateTime: effective,
	}
}

func listObservations(ctx context.Context, records *dataset.Records) (observations []observation, err error) {
	subject := buildSubject(records)
	readings, err := dataset.ListReadings(ctx, records)
	if err != nil {
		return nil, err
	}
	for _, reading := range readings {
		observations = appendReading(observations, subject, reading)
	}
	days, err := dataset.ListTemperatureDays(ctx, records)
	if err != nil {
		return nil, err
	}
	for _, day := range days {
		observations = appendTemperatures(observations, subject, day)
	}
	totals, err := dataset.ListStepTotals(ctx, records)
	for _, total := range totals {
		date := total.Date.Format(time.DateOnly)
		steps := newObservation(deriveID(records.Participant.ID, "steps/"+date), stepsCode, subject, date)
		steps.Category, steps.ValueQuantity = activityCategory, buildQuantity(float64(total.Row.Steps), "steps/day", "/d")
		observations = append(observations, steps)
	}
	return observations, err
}

func appendReading(observations []observation, subject reference, reading dataset.Reading) []observation {
	row := reading.Row
	pressure := newObservation(row.ID, bloodPressureCode, subject, formatInstant(row.MeasuredAt))
	pressure.Method, pressure.Note = methodsBySource[api.ReadingSource(row.Source)], notesByTimeQuality[api.ReadingTimeQuality(row.TimeQuality)]
	pressure.Component = []component{
		{systolicCode, buildQuantity(float64(row.Systolic), "mmHg", "mm[Hg]")},
		{diastolicCode, buildQuantity(float64(row.Diastolic), "mmHg", "mm[Hg]")},
	}
	if row.Pulse == nil {
		return append(observations, pressure)
	}
	pulse := newObservation(deriveID(row.ID, "pulse"), heartRateCode, subject, pressure.EffectiveDateTime)
	pulse.Method, pulse.Note, pulse.ValueQuantity = pressure.Method, pressure.Note, buildQuantity(float64(*row.Pulse), "beats/min", "/min")
	return append(observations, pressure, pulse)
}

func appendTemperatures(observations []observation, subject reference, day dataset.SymptomDay) []observation {
	for _, symptom := range day.Symptoms {
		for _, answer := range symptom.Answers {
			celsius := answer.GetCelsius()
			if celsius == nil {
				continue
			}
			id := deriveID(day.EntryID, getQuestionLinkID(symptom.Definition.ID, answer.QuestionID))
			temperature := newObservation(id, temperatureCode, subject, day.Date.Format(time.DateOnly))
			temperature.ValueQuantity, temperature.DerivedFrom = buildQuantity(*celsius, "°C", "Cel"), buildResponseReferences(day.EntryID)
			observations = append(observations, temperature)
		}
	}
	return observations
}
