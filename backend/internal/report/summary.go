package report

import (
	"cmp"
	"slices"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/localtime"
)

// mean accumulates an arithmetic mean.
type mean struct{ sum, valueCount int }

// addValue ignores nil.
func (m *mean) addValue(value *int) {
	if value != nil {
		m.sum += *value
		m.valueCount++
	}
}

// getValue returns nil if no value was added.
func (m *mean) getValue() *float64 {
	if m.valueCount == 0 {
		return nil
	}
	return new(float64(m.sum) / float64(m.valueCount))
}

func summarisePeriod(p period, data diary, today time.Time) api.CycleReport {
	startDate := p.cycle.StartDate.Time
	daysByIndex := listDays(p, data)
	report := api.CycleReport{
		Cycle: p.cycle, Status: api.ReportStatusInProgress,
		ElapsedDayCount: min(len(daysByIndex), localtime.CountDays(startDate, today)+1),
		Figures:         computeFigures(daysByIndex, p.cycle.LengthDays),
		Symptoms:        summariseSymptoms(daysByIndex, data.symptomNames),
	}
	if localtime.CountDays(startDate, today) >= p.cycle.LengthDays {
		report.Status = api.ReportStatusIssued
	}
	for index, day := range daysByIndex {
		systolic, diastolic, pulse := computeReadingMeans(day.readings)
		report.Days = append(report.Days, api.ReportDay{
			Day: index + 1, Date: types.Date{Time: startDate.AddDate(0, 0, index)},
			IsRecorded: day.isRecorded, Grades: day.grades, EmotionTemp: day.emotionTemp,
			Steps: day.steps, Systolic: systolic, Diastolic: diastolic, Pulse: pulse,
		})
		if day.isRecorded {
			report.ElapsedDayCount = max(report.ElapsedDayCount, index+1)
		}
	}
	return report
}

// listDays returns every day of p's cycle, then the rest of p up to its last day with data.
func listDays(p period, data diary) []dayData {
	startDate, dayCount := p.cycle.StartDate.Time, p.cycle.LengthDays
	for date := range data.days {
		if !date.After(p.lastDate) {
			dayCount = max(dayCount, localtime.CountDays(startDate, date)+1)
		}
	}
	days := make([]dayData, dayCount)
	for index := range days {
		days[index] = *cmp.Or(data.days[startDate.AddDate(0, 0, index)], &dayData{grades: map[string]int{}})
	}
	return days
}

func computeFigures(days []dayData, lengthDays int) api.ReportFigures {
	var figures api.ReportFigures
	var emotionTemp, steps mean
	var readings []db.ListReportReadingsRow
	for index, day := range days {
		switch {
		case day.isRecorded && index < lengthDays:
			figures.RecordedDayCount++
		case day.isRecorded:
			figures.GapEntryCount++
		}
		emotionTemp.addValue(day.emotionTemp)
		steps.addValue(day.steps)
		readings = append(readings, day.readings...)
	}
	figures.MeanEmotionTemp, figures.MeanSteps = emotionTemp.getValue(), steps.getValue()
	figures.MeanSystolic, figures.MeanDiastolic, figures.MeanPulse = computeReadingMeans(readings)
	return figures
}

func computeReadingMeans(readings []db.ListReportReadingsRow) (systolic, diastolic, pulse *float64) {
	var systolicMean, diastolicMean, pulseMean mean
	for _, reading := range readings {
		systolicMean.addValue(&reading.Systolic)
		diastolicMean.addValue(&reading.Diastolic)
		pulseMean.addValue(reading.Pulse)
	}
	return systolicMean.getValue(), diastolicMean.getValue(), pulseMean.getValue()
}

// summariseSymptoms returns the symptoms graded above 0 on any of days, worst first.
func summariseSymptoms(days []dayData, names map[string]string) []api.ReportSymptom {
	entryCount, gradesBySymptom := 0, map[string][]int{}
	for _, day := range days {
		if day.isRecorded {
			entryCount++
		}
		for symptomID, grade := range day.grades {
			gradesBySymptom[symptomID] = append(gradesBySymptom[symptomID], grade)
		}
	}
	symptoms := []api.ReportSymptom{}
	for symptomID, grades := range gradesBySymptom {
		gradeSum := 0
		for _, grade := range grades {
			gradeSum += grade
		}
		symptoms = append(symptoms, api.ReportSymptom{
			SymptomID: symptomID, Name: cmp.Or(names[symptomID], symptomID), PresentDayCount: len(grades),
			MaxGrade: slices.Max(grades), MeanGrade: float64(gradeSum) / float64(entryCount),
		})
	}
	slices.SortFunc(symptoms, func(a, b api.ReportSymptom) int {
		return cmp.Or(cmp.Compare(b.MaxGrade, a.MaxGrade), cmp.Compare(b.MeanGrade, a.MeanGrade), cmp.Compare(a.SymptomID, b.SymptomID))
	})
	return symptoms
}

// addComparison sets report's previous figures, and adds the symptoms that only previous has.
// Grades are compared only if both have entries: a cycle with none says nothing about symptoms.
func addComparison(report *api.CycleReport, previous api.CycleReport) {
	report.Previous = &api.ReportComparison{Cycle: previous.Cycle, Figures: previous.Figures}
	if !hasEntries(report.Figures) || !hasEntries(previous.Figures) {
		return
	}
	for index := range report.Symptoms {
		report.Symptoms[index].Previous = &api.ReportGrades{}
	}
	for _, earlier := range previous.Symptoms {
		grades := &api.ReportGrades{MaxGrade: earlier.MaxGrade, MeanGrade: earlier.MeanGrade}
		index := slices.IndexFunc(report.Symptoms, func(symptom api.ReportSymptom) bool { return symptom.SymptomID == earlier.SymptomID })
		if index >= 0 {
			report.Symptoms[index].Previous = grades
		} else if earlier.MaxGrade > 0 {
			report.Symptoms = append(report.Symptoms, api.ReportSymptom{SymptomID: earlier.SymptomID, Name: earlier.Name, Previous: grades})
		}
	}
}

func hasEntries(figures api.ReportFigures) bool {
	return figures.RecordedDayCount+figures.GapEntryCount > 0
}
