package site_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula"
	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
	"calendula/internal/service"
	"calendula/internal/site"
)

func getSettings(coordinator *servertest.Client) api.SiteSettings {
	return servertest.Decode[api.SiteSettings](coordinator.Get("/site"))
}

func createTrialAndSite(t *testing.T, server *servertest.Server, registryID, coordinatorEmail string) (siteID uuid.UUID, err error) {
	t.Helper()
	err = server.Deps.RunTx(t.Context(), func(tx service.Tx) error {
		trialID, err := site.CreateTrial(t.Context(), tx, api.SiteTrial{RegistryID: registryID, Title: "A trial", OverallStatus: "RECRUITING"})
		if err != nil {
			return err
		}
		siteID, err = site.CreateSite(t.Context(), tx, site.NewSite{
			TrialID: trialID, Name: "North Hospital", TimeZone: "Europe/Paris", CoordinatorName: "Ada Okafor", CoordinatorEmail: coordinatorEmail,
		})
		return err
	})
	return siteID, err
}

func TestNewSiteListsEverySetupStep(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	siteID, err := createTrialAndSite(t, server, "NCT01234567", "ada@example.org")

	require.NoError(t, err)
	expected := []api.SiteSetupStep{"urgent_phone", "emergency_phone", "staff_phone", "content_approval", "clinician"}
	assert.Equal(t, expected, getSettings(server.CreateStaff(siteID, api.RoleCoordinator)).MissingSteps)
}

func TestNewSiteHasCoordinatorAndCatalogue(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	siteID, err := createTrialAndSite(t, server, "NCT01234567", " Ada@Example.org ")

	require.NoError(t, err)
	assert.Equal(t, 1, server.CountRows("account WHERE site_id = $1 AND role = 'coordinator' AND email = 'ada@example.org'", siteID))
	assert.Equal(t, 1, server.CountRows("catalogue WHERE site_id = $1", siteID))
}

func TestCreateTrialRefusesMalformedRegistryID(t *testing.T) {
	t.Parallel()

	_, err := createTrialAndSite(t, servertest.Start(t), "NCT123", fixture.GenerateEmail("ada"))

	assert.ErrorContains(t, err, "invalid_registry_id")
}

func TestUpdateTrialStoresStatus(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	server.Coordinator.Put("/site/trial", api.SiteTrial{RegistryID: "nct07654321", Title: "New title", OverallStatus: "COMPLETED"}).RequireSuccess()

	assert.Equal(t, api.SiteTrial{RegistryID: "NCT07654321", Title: "New title", OverallStatus: "COMPLETED"}, getSettings(server.Coordinator).Trial)
}

func TestOnlyFirstSiteOfTrialIsLead(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	firstID, err := createTrialAndSite(t, server, "NCT01234567", "ada@example.org")
	require.NoError(t, err)
	first, err := server.Deps.Queries.GetSite(t.Context(), firstID)
	require.NoError(t, err)

	var secondID uuid.UUID
	require.NoError(t, server.Deps.RunTx(t.Context(), func(tx service.Tx) (err error) {
		secondID, err = site.CreateSite(t.Context(), tx, site.NewSite{
			TrialID: first.TrialID, Name: "South Hospital", TimeZone: "Europe/Paris", CoordinatorName: "Bea Rao", CoordinatorEmail: "bea@example.org",
		})
		return err
	}))

	assert.True(t, getSettings(server.CreateStaff(firstID, api.RoleCoordinator)).IsLeadSite)
	assert.False(t, getSettings(server.CreateStaff(secondID, api.RoleCoordinator)).IsLeadSite)
}

func TestMigrationMakesEarliestSiteLead(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	earliestID := server.CreateSite()
	server.Exec("INSERT INTO audit_event (occurred_at, action, site_id) SELECT now(), 'site.create', unnest($1::uuid[])", []uuid.UUID{earliestID, server.SiteID})
	server.Exec("ALTER TABLE site DROP COLUMN is_lead")
	migration, err := calendula.Migrations.ReadFile("migrations/0012_lead_site.up.sql")
	require.NoError(t, err)

	server.Exec(string(migration))

	assert.Equal(t, 1, server.CountRows("site WHERE is_lead AND id = $1", earliestID))
}

func TestUpdateTrialIsAuditedAtEverySite(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	otherSiteID := server.CreateSite()

	server.Coordinator.Put("/site/trial", api.SiteTrial{RegistryID: "NCT07654321", Title: "New title", OverallStatus: "COMPLETED"}).RequireSuccess()

	for _, siteID := range []uuid.UUID{server.SiteID, otherSiteID} {
		assert.Equal(t, 1, server.CountRows("audit_event WHERE action = 'trial.update' AND site_id = $1", siteID))
	}
}

func TestUpdateDetailsRefusesUnknownTimeZone(t *testing.T) {
	t.Parallel()

	response := servertest.Start(t).Coordinator.Put("/site/details", api.SiteDetails{Name: "North", TimeZone: "Europe/Atlantis"})

	assert.Equal(t, "timeZone", response.RequireProblem(422, "unknown_time_zone"))
}

func TestNewNumberReachesConnectedPatient(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient := server.CreatePatient()
	socket := patient.OpenSocket()
	contacts := getSettings(server.Coordinator).Contacts
	contacts.UrgentPhone = "+44 20 7946 0999"

	server.Coordinator.Put("/site/contacts", contacts).RequireSuccess()

	socket.WaitForEvent("site:changed")
	assert.Equal(t, "+44 20 7946 0999", servertest.Decode[api.Account](patient.Get("/me")).Site.Contacts.UrgentPhone)
}

func TestUrgentNumberMustStayDiallable(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	contacts := getSettings(server.Coordinator).Contacts
	for phone, code := range map[string]string{" ": "required_field", "ask the ward": "invalid_phone", "020 7946 0123 ext 4": "invalid_phone"} {
		contacts.UrgentPhone = phone

		assert.Equal(t, "urgentPhone", server.Coordinator.Put("/site/contacts", contacts).RequireProblem(422, code))
	}
}

func TestLoweredFeverThresholdAlerts(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	settings := getSettings(server.Coordinator).AlertSettings
	settings.Thresholds.HighTemperatureCelsius = 37.5
	server.Coordinator.Put("/site/alert-settings", settings).RequireSuccess()

	entry := fixture.BuildEntry(server.Now(), fixture.BuildItem("fever", 0, fixture.BuildTemperature(37.6)))
	server.CreatePatient().Post("/entries", entry).RequireSuccess()

	assert.Equal(t, 1, server.CountRows("alert"))
}

func TestFeverThresholdCannotExceed38(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	settings := getSettings(server.Coordinator).AlertSettings
	settings.Thresholds.HighTemperatureCelsius = 38.1

	field := server.Coordinator.Put("/site/alert-settings", settings).RequireProblem(422, "invalid_field")

	assert.Equal(t, "thresholds.highTemperatureCelsius", field)
}

func TestEmergencyCannotEscalateLaterThanUrgentAlert(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	settings := getSettings(server.Coordinator).AlertSettings
	settings.EmergencyEscalationMinutes = 31

	server.Coordinator.Put("/site/alert-settings", settings).RequireProblem(422, "escalation_order")
}

func TestSettingsChangeAuditsEarlierValue(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	server.Coordinator.Put("/site/details", api.SiteDetails{Name: "North Hospital", TimeZone: "Europe/London"}).RequireSuccess()

	assert.Equal(t, 1, server.CountRows("audit_event WHERE before->>'name' = 'Test Hospital' AND after->>'name' = 'North Hospital'"))
}

func TestContentApprovalCannotBeInFuture(t *testing.T) {
	t.Parallel()

	response := servertest.Start(t).Coordinator.Put("/site/content-approval", map[string]string{"approverName": "Ada Okafor", "approvedOn": "2027-01-13"})

	response.RequireProblem(422, "future_date")
}
