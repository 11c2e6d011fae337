package server

import (
	"github.com/riverqueue/river"

	"calendula/internal/alert"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/auth"
	"calendula/internal/call"
	"calendula/internal/catalogue"
	"calendula/internal/enrolment"
	"calendula/internal/entry"
	"calendula/internal/export"
	"calendula/internal/guidance"
	"calendula/internal/participant"
	"calendula/internal/passkey"
	"calendula/internal/photo"
	"calendula/internal/reading"
	"calendula/internal/report"
	"calendula/internal/roster"
	"calendula/internal/schedule"
	"calendula/internal/service"
	"calendula/internal/site"
	"calendula/internal/survey"
)

// The aliases give each embedded Handler a distinct field name.
type (
	alertHandler       = alert.Handler
	auditHandler       = audit.Handler
	authHandler        = auth.Handler
	callHandler        = call.Handler
	catalogueHandler   = catalogue.Handler
	enrolmentHandler   = enrolment.Handler
	entryHandler       = entry.Handler
	exportHandler      = export.Handler
	guidanceHandler    = guidance.Handler
	participantHandler = participant.Handler
	passkeyHandler     = passkey.Handler
	photoHandler       = photo.Handler
	readingHandler     = reading.Handler
	reportHandler      = report.Handler
	rosterHandler      = roster.Handler
	scheduleHandler    = schedule.Handler
	siteHandler        = site.Handler
	surveyHandler      = survey.Handler
)

// featureHandlers implements the whole API: each feature package contributes its operations.
type featureHandlers struct {
	*alertHandler
	*auditHandler
	*authHandler
	*callHandler
	*catalogueHandler
	*enrolmentHandler
	*entryHandler
	*exportHandler
	*guidanceHandler
	*participantHandler
	*passkeyHandler
	*photoHandler
	*readingHandler
	*reportHandler
	*rosterHandler
	*scheduleHandler
	*siteHandler
	*surveyHandler
}

func newFeatureHandlers(deps *service.Dependencies) api.StrictServerInterface {
	return featureHandlers{
		alert.NewHandler(deps),
		audit.NewHandler(deps),
		auth.NewHandler(deps),
		call.NewHandler(deps),
		catalogue.NewHandler(deps),
		enrolment.NewHandler(deps),
		entry.NewHandler(deps),
		export.NewHandler(deps),
		guidance.NewHandler(deps),
		participant.NewHandler(deps),
		passkey.NewHandler(deps),
		photo.NewHandler(deps),
		reading.NewHandler(deps),
		report.NewHandler(deps),
		roster.NewHandler(deps),
		schedule.NewHandler(deps),
		site.NewHandler(deps),
		survey.NewHandler(deps),
	}
}

func registerJobs(deps *service.Dependencies) *service.JobRegistry {
	registry := &service.JobRegistry{Workers: river.NewWorkers()}
	alert.RegisterJobs(registry, deps)
	auth.RegisterJobs(registry, deps)
	call.RegisterJobs(registry, deps)
	passkey.RegisterJobs(registry, deps)
	site.RegisterJobs(registry, deps)
	survey.RegisterJobs(registry, deps)
	return registry
}
