package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"calendula/dev/fixture"
	"calendula/internal/alert"
	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/entry"
	"calendula/internal/participant"
)

// followUp is an earlier day on which a participant added an alerting symptom, and what the nurse did.
type followUp struct {
	code                 string
	daysAgo              int
	item                 api.SymptomItem
	minutesToAcknowledge int
	outcome              api.AlertOutcome
	note, annotation     string
}

var followUps = []followUp{
	{
		code: "LDN-0117", daysAgo: 1, item: fixture.BuildItem("nausea", 3, fixture.BuildChoice("fluids", "yes")),
		minutesToAcknowledge: 11, outcome: api.AlertOutcomeAdvisedByPhone, note: "Keeping fluids down. To phone again if no better by the morning.",
	},
	{
		code: "LDN-0142", daysAgo: 6, item: fixture.BuildItem("nausea", 3, fixture.BuildChoice("fluids", "yes")),
		minutesToAcknowledge: 7, outcome: api.AlertOutcomeClinicVisit, note: "Booked into the day unit for a review of her anti-sickness medicine.",
		annotation: "Seen in the day unit the next morning. She had missed her evening tablet.",
	},
	{
		code: "LDN-0133", daysAgo: 4, item: fixture.BuildItem("diarrhoea", 3, noSigns...),
		minutesToAcknowledge: 16, outcome: api.AlertOutcomeClinicVisit, note: "Discussed with Dr Haddad.",
	},
}

func (s *site) loadFollowUps(ctx context.Context) error {
	for _, event := range followUps {
		p := s.patients[slices.IndexFunc(s.patients, func(p patient) bool { return p.Code == event.code })]
		if err := s.loadFollowUp(ctx, p, event); err != nil {
			return fmt.Errorf("load follow-up of %s: %w", p.Code, err)
		}
	}
	_, err := s.deps.Pool.Exec(ctx, `
		UPDATE participant SET withdrawal_requested_at = $1, withdrawal_request_note = 'The daily questions are too much just now.'
		WHERE participant_code = 'LDN-0151'`, s.deps.Now().Add(-2*time.Hour))
	if err != nil {
		return fmt.Errorf("request withdrawal: %w", err)
	}
	return s.loadReviews(ctx)
}

func (s *site) loadFollowUp(ctx context.Context, p patient, event followUp) error {
	// The write names no base revision, so it is merged with the day's earlier entry.
	write := fixture.BuildEntry(s.getInstant(s.today.AddDate(0, 0, -event.daysAgo), 21, 20), event.item)
	write.EmotionTemp = new(35)
	receipt, err := entry.NewSaver(s.withTime(write.RecordedAt)).Save(p.Authenticate(ctx), write)
	if err != nil {
		return err
	}
	alerts, err := s.deps.Queries.LockSourceAlerts(ctx, db.LockSourceAlertsParams{EntryID: &receipt.EntryID})
	if err != nil {
		return err
	}
	ctx = s.nurse.Authenticate(ctx)
	acknowledgedAt := write.RecordedAt.Add(time.Duration(event.minutesToAcknowledge) * time.Minute)
	body := api.AcknowledgeAlertJSONRequestBody{AlertVersion: alerts[0].Version, Outcome: event.outcome, Note: event.note}
	if err := alert.Acknowledge(ctx, s.withTime(acknowledgedAt), alerts[0].ID, body); err != nil || event.annotation == "" {
		return err
	}
	_, err = participant.NewHandler(s.withTime(acknowledgedAt.Add(14*time.Hour))).AnnotateEntry(ctx, api.AnnotateEntryRequestObject{
		ParticipantID: p.ParticipantID, EntryID: receipt.EntryID, Body: &api.AnnotateEntryJSONRequestBody{Text: event.annotation},
	})
	return err
}

// loadReviews leaves only the entries of the last two hours unreviewed.
func (s *site) loadReviews(ctx context.Context) error {
	for _, staff := range []fixture.Person{s.nurse, s.doctor, s.coordinator} {
		for _, p := range s.patients {
			err := s.deps.Queries.StoreDiaryReview(ctx, db.StoreDiaryReviewParams{
				AccountID: staff.AccountID, ParticipantID: p.ParticipantID, ReviewedThrough: s.deps.Now().Add(-2 * time.Hour),
			})
			if err != nil {
				return fmt.Errorf("store review of %s: %w", p.Code, err)
			}
		}
	}
	return nil
}
