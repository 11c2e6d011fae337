// Package fhir lays a dataset out as FHIR R4 resources, in one NDJSON file for each resource type.
// Its own systems and canonical URLs are URNs, so that they do not depend on the server's address.
package fhir

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"calendula/internal/export/archive"
	"calendula/internal/export/dataset"
)

// ListFiles returns the files of the FHIR export.
func ListFiles(d *dataset.Dataset) []archive.File {
	forms := formBuilder{dataset: d, optionSystem: deriveID(d.Site.ID, "options").URN()}
	return []archive.File{
		archive.NewNDJSON("Patient.ndjson", "Each participant, with her code and nothing else.", newPatientSource(d)),
		archive.NewNDJSON("Questionnaire.ndjson", "Every version of the daily diary and of the survey.", forms.emitQuestionnaires),
		archive.NewNDJSON("QuestionnaireResponse.ndjson", "Each diary entry and submitted survey.", dataset.NewSource(d, forms.listResponses)),
		archive.NewNDJSON("Observation.ndjson", "Blood pressure, pulse, temperature and steps.", dataset.NewSource(d, listObservations)),
		archive.NewNDJSON("Communication.ndjson", "The notes that staff added to diary entries.", dataset.NewSource(d, listCommunications)),
	}
}

type resource struct {
	ResourceType string    `json:"resourceType"`
	ID           uuid.UUID `json:"id"`
}

type coding struct {
	System  string `json:"system"`
	Code    string `json:"code"`
	Display string `json:"display,omitempty"`
}

type concept struct {
	Coding []coding `json:"coding,omitempty"`
	Text   string   `json:"text,omitempty"`
}

type quantity struct {
	Value  float64 `json:"value"`
	Unit   string  `json:"unit"`
	System string  `json:"system"`
	Code   string  `json:"code"`
}

type identifier struct {
	System string `json:"system"`
	Value  string `json:"value"`
}

type reference struct {
	Reference string `json:"reference"`
	Display   string `json:"display,omitempty"`
}

type patient struct {
	resource
	Identifier []identifier `json:"identifier"`
}

type payload struct {
	ContentString string `json:"contentString"`
}

type communication struct {
	resource
	Status  string      `json:"status"`
	Subject reference   `json:"subject"`
	About   []reference `json:"about"`
	Sent    string      `json:"sent"`
	Payload []payload   `json:"payload,omitempty"`
}

func newPatientSource(d *dataset.Dataset) archive.Source[patient] {
	return dataset.NewSource(d, func(_ context.Context, records *dataset.Records) ([]patient, error) {
		code := identifier{System: d.Site.TrialID.URN(), Value: records.Participant.ParticipantCode}
		return []patient{{resource{"Patient", records.Participant.ID}, []identifier{code}}}, nil
	})
}

func listCommunications(ctx context.Context, records *dataset.Records) (communications []communication, err error) {
	annotations, err := dataset.ListAnnotations(ctx, records)
	for _, annotation := range annotations {
		note := communication{
			resource: resource{"Communication", annotation.Row.ID}, Status: "completed", Subject: buildSubject(records),
			About: buildResponseReferences(annotation.Row.EntryID), Sent: formatInstant(annotation.Row.CreatedAt),
		}
		if text := cleanString(annotation.Row.Text); text != "" {
			note.Payload = []payload{{text}}
		}
		communications = append(communications, note)
	}
	return communications, err
}

func buildSubject(records *dataset.Records) reference {
	return reference{Reference: "Patient/" + records.Participant.ID.String(), Display: records.Participant.ParticipantCode}
}

func buildResponseReferences(entryID uuid.UUID) []reference {
	return []reference{{Reference: "QuestionnaireResponse/" + entryID.String()}}
}

func buildQuantity(value float64, unit, ucumCode string) *quantity {
	return &quantity{Value: value, Unit: unit, System: "http://unitsofmeasure.org", Code: ucumCode}
}

// deriveID returns the same id in every export for a resource that has no row of its own.
func deriveID(parentID uuid.UUID, name string) uuid.UUID { return uuid.NewSHA1(parentID, []byte(name)) }

func formatInstant(instant time.Time) string { return instant.UTC().Format(time.RFC3339) }

// cleanString removes the control characters and outer white space that a FHIR string may not hold.
func cleanString(text string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		if character < ' ' && !strings.ContainsRune("\t\r\n", character) {
			return -1
		}
		return character
	}, text))
}
