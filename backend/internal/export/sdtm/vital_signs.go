package sdtm

import (
	"context"
	"strings"
	"time"

	"calendula/internal/api"
	"calendula/internal/export/dataset"
	"calendula/internal/localtime"
)

func listVitalSignFindings(ctx context.Context, records *dataset.Records) (findings []finding, err error) {
	readings, err := dataset.ListReadings(ctx, records)
	if err != nil {
		return nil, err
	}
	for _, reading := range readings {
		findings = appendReading(findings, reading)
	}
	entries, err := dataset.ListEntries(ctx, records)
	if err != nil {
		return nil, err
	}
	for _, entry := range entries {
		findings = appendTemperatures(findings, entry)
	}
	totals, err := dataset.ListStepTotals(ctx, records)
	for _, total := range totals {
		findings = append(findings, finding{Day: total.Day}.withNumber(stepsTest, float64(total.Row.Steps), "steps/day"))
	}
	return findings, err
}

func appendReading(findings []finding, reading dataset.Reading) []finding {
	row := reading.Row
	zone, exists := localtime.LoadZone(row.TimeZone)
	if !exists {
		zone = time.UTC
	}
	base := finding{
		Day: reading.Day, groupID: row.ID.String(), dateTime: row.MeasuredAt.In(zone).Format(time.RFC3339),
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

func appendTemperatures(findings []finding, entry dataset.Entry) []finding {
	for _, symptom := range entry.Symptoms {
		for _, answer := range symptom.Answers {
			if answer.GetCelsius() != nil {
				findings = append(findings, finding{Day: entry.Day, groupID: entry.Row.ID.String()}.withTemperature(temperatureTest, answer))
			}
		}
	}
	return findings
}
