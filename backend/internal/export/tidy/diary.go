package tidy

import (
	"context"
	"time"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/export/archive"
	"calendula/internal/export/dataset"
)

const entryIDDescription = "Joins entries.csv."

func buildEntriesFile(d *dataset.Dataset) archive.File {
	type row = dataset.EntrySummary
	return newDailyCSV("entries.csv", "One row for each recorded day, symptom-free days included. A missed day has no row.", dataset.NewSource(d, dataset.ListEntrySummaries),
		archive.NewColumn("entry_id", "Identifies the entry.", func(r row) uuid.UUID { return r.Row.ID }),
		archive.NewColumn("is_symptom_free", "The participant finished the form with no symptom above grade 0.", row.IsSymptomFree),
		archive.NewColumn("is_partial", "The latest save was made at an alerting symptom, before the form was finished.", func(r row) bool { return r.Row.IsPartial }),
		archive.NewColumn("symptom_count", "The number of rows in symptoms.csv.", func(r row) int { return r.Row.SymptomCount }),
		archive.NewColumn("max_grade", "The highest patient-reported grade, from 0 to 4.", func(r row) int { return r.Row.MaxGrade }),
		archive.NewColumn("emotional_temperature", "From 0 (worst) to 100 (best). Empty if the form was never finished.", func(r row) *int { return r.Row.EmotionTemp }),
		archive.NewColumn("urgency", "none, urgent or emergency. An answer can raise it at any grade.", func(r row) string { return r.Row.Urgency }),
		archive.NewColumn("revision_count", "The number of stored revisions. The audit trail holds the earlier ones.", func(r row) int { return r.Row.RevisionCount }),
		archive.NewColumn("catalogue_version", "The version of the questions that she saw. Joins symptom_codebook.csv.", func(r row) int { return r.Row.CatalogueVersion }),
		archive.NewColumn("recorded_at", "When the latest revision was saved, by the phone's clock, in UTC.", func(r row) time.Time { return r.Row.RecordedAt }),
		archive.NewColumn("time_zone", "The phone's IANA time zone at recorded_at.", func(r row) string { return r.Row.TimeZone }),
		archive.NewColumn("received_at", "When the server received the latest revision, in UTC.", func(r row) time.Time { return r.Row.ReceivedAt }),
		archive.NewColumn("is_late", "The latest revision arrived after date had ended.", func(r row) bool { return r.Row.IsLate }),
		archive.NewColumn("clock_skew_seconds", "The phone's clock minus the server's, at upload.", func(r row) int64 { return r.Row.ClockSkewSeconds }),
	)
}

type symptomRow struct {
	*dataset.SymptomDay
	*dataset.Symptom
}

func listSymptoms(ctx context.Context, records *dataset.Records) (rows []symptomRow, err error) {
	days, err := dataset.ListSymptomDays(ctx, records)
	for dayIndex, day := range days {
		for symptomIndex := range day.Symptoms {
			rows = append(rows, symptomRow{&days[dayIndex], &day.Symptoms[symptomIndex]})
		}
	}
	return rows, err
}

func buildSymptomsFile(d *dataset.Dataset) archive.File {
	type row = symptomRow
	return newDailyCSV("symptoms.csv", "One row for each reported symptom. On a finished entry, a symptom with no row was not reported.", dataset.NewSource(d, listSymptoms),
		archive.NewColumn("entry_id", entryIDDescription, func(r row) uuid.UUID { return r.EntryID }),
		archive.NewColumn("symptom_id", "Identifies the symptom in every catalogue version.", func(r row) string { return r.Definition.ID }),
		archive.NewColumn("symptom_name", "The name that the participant saw.", func(r row) string { return r.Definition.Name }),
		archive.NewColumn("grade", "The patient-reported grade for the day's worst, from 0 to 4. It is not a clinician's CTCAE grade. See also is_grade_derived.", func(r row) int { return r.Item.Grade }),
		archive.NewColumn("ctcae_term", "The nearest CTCAE v5.0 term. Empty if there is none.", func(r row) string { return getText(r.Definition.CtcaeTerm) }),
		archive.NewColumn("is_outside_ctcae", "CTCAE defines no such grade for this symptom.", func(r row) bool { return dataset.IsOutsideCTCAE(r.Definition, r.Item.Grade) }),
		archive.NewColumn("photo_count", "The number of attached photos. Photos are not exported.", func(r row) int { return len(r.Item.PhotoIds) }),
		archive.NewColumn("is_grade_derived", "The participant chose no grade. To send an alerting answer, the app set the CTCAE grade of a fever's temperature, or else 0.", func(r row) bool { return r.Item.IsGradeDerived }),
	)
}

type answerRow struct {
	symptomRow
	answer *dataset.Answer
	option api.QuestionOption
}

func listAnswers(ctx context.Context, records *dataset.Records) (rows []answerRow, err error) {
	symptoms, err := listSymptoms(ctx, records)
	for _, symptom := range symptoms {
		for index, answer := range symptom.Answers {
			row := answerRow{symptomRow: symptom, answer: &symptom.Answers[index]}
			if len(answer.Options) == 0 {
				rows = append(rows, row)
			}
			for _, option := range answer.Options {
				row.option = *option
				rows = append(rows, row)
			}
		}
	}
	return rows, err
}

func buildAnswersFile(d *dataset.Dataset) archive.File {
	type row = answerRow
	return newDailyCSV("answers.csv", "One row for each answer to a symptom's question, or for each option chosen in it.", dataset.NewSource(d, listAnswers),
		archive.NewColumn("entry_id", entryIDDescription, func(r row) uuid.UUID { return r.EntryID }),
		archive.NewColumn("symptom_id", "With entry_id, joins symptoms.csv.", func(r row) string { return r.Definition.ID }),
		archive.NewColumn("question_id", "Identifies the question within the symptom. symptom_codebook.csv has its wording.", func(r row) string { return r.answer.QuestionID }),
		archive.NewColumn("question_type", "single, multi, scale, text, or number for a body temperature.", func(r row) string { return string(r.answer.Question.Type) }),
		archive.NewColumn("option_id", "The chosen option. Empty on a multi question if she chose none of them.", func(r row) string { return r.option.ID }),
		archive.NewColumn("option_label", "The chosen option's wording.", func(r row) string { return r.option.Label }),
		archive.NewColumn("number", "The point on a scale, or the temperature as entered.", func(r row) *float64 { return r.answer.Number }),
		archive.NewColumn("unit", "C or F, for a temperature.", func(r row) string { return getText(r.answer.Unit) }),
		archive.NewColumn("temperature_celsius", "The temperature in degrees Celsius.", func(r row) *float64 { return r.answer.GetCelsius() }),
		archive.NewColumn("text", "The participant's own words. An apostrophe precedes what a spreadsheet would run as a formula.", func(r row) string { return getText(r.answer.Text) }),
	)
}

func buildAnnotationsFile(d *dataset.Dataset) archive.File {
	type row = dataset.Annotation
	return newDailyCSV("annotations.csv", "One row for each note that staff added to an entry. A note never changes the entry.", dataset.NewSource(d, dataset.ListAnnotations),
		archive.NewColumn("entry_id", entryIDDescription, func(r row) uuid.UUID { return r.Row.EntryID }),
		archive.NewColumn("author_id", "The staff member's account id.", func(r row) uuid.UUID { return r.Row.AuthorID }),
		archive.NewColumn("author_role", "clinician or coordinator.", func(r row) string { return r.Row.AuthorRole }),
		archive.NewColumn("created_at", "When the note was added, in UTC.", func(r row) time.Time { return r.Row.CreatedAt }),
		archive.NewColumn("text", "The note.", func(r row) string { return r.Row.Text }),
	)
}
