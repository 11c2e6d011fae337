package alert

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"calendula/internal/db"
	"calendula/internal/mail"
	"calendula/internal/service"
)

// emailArgs is one e-mail to one recipient, so that a failing address delays no other.
type emailArgs struct {
	ParticipantID uuid.UUID `json:"participantId"`
	Recipient     string    `json:"recipient"`
}

func (emailArgs) Kind() string { return "alert_email" }

// RegisterJobs adds the worker that e-mails staff about alerts.
func RegisterJobs(registry *service.JobRegistry, deps *service.Dependencies) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[emailArgs]) error {
		return deps.Mail.Send(ctx, mail.Message{
			To:      job.Args.Recipient,
			Subject: "Calendula: a participant needs attention",
			Body: fmt.Sprintf("An alert is open. Sign in to see it:\n\n%s/portal/patients/%s\n",
				deps.Config.GetPublicOrigin(), job.Args.ParticipantID),
		})
	}))
}

func scheduleNotifications(ctx context.Context, tx service.Tx, alert db.Alert) error {
	recipients, err := tx.ListCareTeamEmails(ctx, alert.ParticipantID)
	if err != nil {
		return fmt.Errorf("list care team: %w", err)
	}
	for _, recipient := range recipients {
		if err := tx.InsertJob(ctx, emailArgs{ParticipantID: alert.ParticipantID, Recipient: recipient}, nil); err != nil {
			return fmt.Errorf("enqueue alert e-mail: %w", err)
		}
	}
	return nil
}
