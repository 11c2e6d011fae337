package alert

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/mail"
	"calendula/internal/service"
)

const (
	minRetryDelay = time.Second
	maxRetryDelay = 30 * time.Second
	// maxEmailAge ends the retries to an address that never accepts. An alert that is still open by
	// then has queued newer e-mails with each escalation.
	maxEmailAge = 7 * 24 * time.Hour
)

// emailArgs is one e-mail to one recipient, so that a failing address delays no other.
type emailArgs struct {
	ParticipantID uuid.UUID `json:"participantId"`
	Recipient     string    `json:"recipient"`
	IsEscalation  bool      `json:"isEscalation"`
}

func (emailArgs) Kind() string { return "alert_email" }

func (emailArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: mail.QueueName} }

// RegisterJobs adds the workers that e-mail staff about alerts and escalate the unacknowledged ones.
func RegisterJobs(registry *service.JobRegistry, deps *service.Dependencies) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[emailArgs]) error {
		return sendEmail(ctx, deps, job)
	}))
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[escalationArgs]) error {
		return EscalateOverdue(ctx, deps)
	}))
	registry.AddPeriodic(escalationCheckInterval, escalationArgs{})
}

// sendEmail snoozes the job on failure, because River's own backoff grows to hours. It drops an e-mail
// whose participant has no open alert, so that after an outage stale e-mails do not delay current ones.
func sendEmail(ctx context.Context, deps *service.Dependencies, job *river.Job[emailArgs]) error {
	openIDs, err := deps.Queries.ListParticipantAlertIDs(ctx, db.ListParticipantAlertIDsParams{
		ParticipantID: job.Args.ParticipantID, Status: string(api.AlertStatusOpen), RowLimit: 1,
	})
	if err != nil {
		return fmt.Errorf("list open alerts of participant %s: %w", job.Args.ParticipantID, err)
	}
	if len(openIDs) == 0 {
		return nil
	}
	err = deps.Mail.Send(ctx, buildMessage(deps.Config.GetPublicOrigin(), job.Args))
	if err == nil {
		return nil
	}
	slog.ErrorContext(ctx, "alert e-mail failed", "job_id", job.ID, "error", err)
	age := time.Since(job.CreatedAt)
	if age > maxEmailAge {
		return river.JobCancel(err)
	}
	return river.JobSnooze(min(max(age/2, minRetryDelay), maxRetryDelay))
}

func buildMessage(origin string, args emailArgs) mail.Message {
	link := fmt.Sprintf("%s/portal/patients/%s", origin, args.ParticipantID)
	if args.IsEscalation {
		return mail.Message{
			To:      args.Recipient,
			Subject: "Calendula: an alert has not been acknowledged",
			Body: "An alert is still open and nobody has acknowledged it. Sign in to see it:\n\n" + link +
				"\n\nIf you cannot sign in, phone the care team now. This message repeats until the alert is acknowledged.\n",
		}
	}
	return mail.Message{
		To:      args.Recipient,
		Subject: "Calendula: a participant needs attention",
		Body:    "An alert is open. Sign in to see it:\n\n" + link + "\n",
	}
}

// scheduleNotifications e-mails the care team. It adds the site's coordinators and on-call address
// once the alert has escalated, or at once if the care team has no active member.
func scheduleNotifications(ctx context.Context, tx service.Tx, alert db.Alert) error {
	recipients, err := tx.ListCareTeamEmails(ctx, alert.ParticipantID)
	if err != nil {
		return fmt.Errorf("list care team: %w", err)
	}
	isEscalation := alert.EscalationCount > 0
	if isEscalation || len(recipients) == 0 {
		siteRecipients, err := tx.ListEscalationEmails(ctx, alert.ParticipantID)
		if err != nil {
			return fmt.Errorf("list escalation recipients: %w", err)
		}
		recipients = append(recipients, siteRecipients...)
	}
	slices.Sort(recipients)
	for _, recipient := range slices.Compact(recipients) {
		args := emailArgs{ParticipantID: alert.ParticipantID, Recipient: recipient, IsEscalation: isEscalation}
		if err := tx.InsertJob(ctx, args, nil); err != nil {
			return fmt.Errorf("enqueue alert e-mail: %w", err)
		}
	}
	return nil
}
