package sdtm

import (
	"context"
	"strings"
	"time"

	"calendula/internal/api"
	"calendula/internal/export/dataset"
	"calendula/internal/localtime"
)

func listReadingFindings(ctx context.Context, records *dataset.Records) (findings []finding, err error) {
	readings, err := dataset.ListReadings(ctx, records)
	for _, reading := range readings {
		findings = appendReading(findings, reading)
	}
	return findings, err
}

func listVitalSignFindings(ctx context.Context, records *dataset.Records) ([]finding, error) {
	findings, err := listReadingFindings(ctx, records)
	if err != nil {
		return nil, err
	}
	days, err := dataset.ListTemperatureDays(ctx, records)
	if err != nil {
		return nil, err
	}
	for _, day := range days {
		findings = appendTemperatures(findings, day)
	}
	totals, err := dataset.ListStepTotals(ctx, records)
	for _, total := range totals {
		findings = append(findings, finding{Day: total.Day}.withNumber(stepsTest, float64(total.Row.Steps), "steps/day"))
	}
	return findings, err
}

func appendReading(findings []finding, reading dataset.Reading) []finding {
	row := reading.Row
	base := finding{
		Day: reading.Day, groupID: row.ID.String(), dateTime: row.MeasuredAt.In(localtime.GetZone(row.TimeZone)).Format(time.RFC3339),
		qualifiers: []qualifier{{"SOURCE", "Source of the Reading", strings.ToUpper(row.Source), "Collected"}},
	}
	if row.TimeQuality != string(api.ReadingTimeQualityExact) {
		base.qualifiers = append(base.qualifiers, qualifier{"TIMEQUAL", "Quality of the Measurement Time", strings.ToUpper(row.TimeQuality), "Derived"})
	}
	findings = append(findings, base.withNumber(systolicTest, float64(row.Systolic), "mmHg"), base.withNumber(diastolicTest, float64(row.Diastolic), "mmHg"))
	if row.Pulse != nil {
		findings = append(findings, base.withNumber(pulseTest, float64(*row.Pulse), "beats/min"))
	}
	return findings
}

func appendTemperatures(findings []finding, day dataset.SymptomDay) []finding {
	for _, symptom := range day.Symptoms {
		for _, answer := range symptom.Answers {
			if answer.GetCelsius() != nil {
				findings = append(findings, finding{Day: day.Day, groupID: day.EntryID.String()}.withTemperature(temperatureTest, answer))
			}
		}
	}
	return findings
}
