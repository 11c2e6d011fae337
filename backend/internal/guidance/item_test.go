package guidance_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

func postApproval(s *servertest.Server, approvedOn time.Time, items ...api.GuidanceItem) servertest.Response {
	body := api.ApproveGuidanceJSONBody{Approval: api.GuidanceApproval{ApproverName: "Dr Okafor", ApprovedOn: types.Date{Time: approvedOn}}}
	for _, item := range items {
		body.Items = append(body.Items, api.GuidanceReference{ID: item.ID, Version: item.Version})
	}
	return s.Coordinator.Post("/guidance/approvals", body)
}

func TestPatientGetsOnlyPublishedItems(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	postItem(s.Coordinator, buildDeck("Draft", 1, 2), false).RequireSuccess()
	publishItem(s, buildDeck("Published", 1, 2))
	retireItem(s, publishItem(s, buildDeck("Retired", 1, 2)))

	assert.Equal(t, []string{"Published"}, listPublishedTitles(s.CreatePatient()))
}

func TestUnpublishedEditLeavesPublishedVersion(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	edited := servertest.Decode[api.GuidanceItem](putTitle(s.Coordinator, publishItem(s, buildDeck("First", 1, 2)), "Second", false))

	assert.Equal(t, 2, edited.Version)
	assert.Equal(t, new(1), edited.PublishedVersion)
	assert.Equal(t, []string{"First"}, listPublishedTitles(s.CreatePatient()))
}

func TestPublishingRetiredItemRestoresItWithoutNewVersion(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	item := publishItem(s, buildDeck("Naps", 1, 2))
	retireItem(s, item)

	restored := servertest.Decode[api.GuidanceItem](putTitle(s.Coordinator, item, "Naps", true))

	assert.Equal(t, 1, restored.Version)
	assert.Equal(t, []string{"Naps"}, listPublishedTitles(s.CreatePatient()))
}

func TestUpdateItemRefusesStaleBaseVersion(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	item := publishItem(s, buildDeck("First", 1, 2))
	putTitle(s.Coordinator, item, "Second", true).RequireSuccess()

	putTitle(s.Coordinator, item, "Third", true).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestReorderGuidanceChangesPatientsOrder(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	first, second := publishItem(s, buildDeck("A", 1, 2)), publishItem(s, buildDeck("B", 1, 2))

	s.Coordinator.Put("/guidance/order", api.ReorderGuidanceJSONBody{GuidanceIds: []uuid.UUID{second.ID, first.ID}}).RequireSuccess()

	assert.Equal(t, []string{"B", "A"}, listPublishedTitles(s.CreatePatient()))
}

func TestListGuidanceAnswers304UntilLibraryChanges(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient, item := s.CreatePatient(), publishItem(s, buildDeck("First", 1, 2))
	headers := map[string]string{"If-None-Match": patient.Get("/guidance").Header.Get("ETag")}
	assert.Equal(t, http.StatusNotModified, patient.Send(http.MethodGet, "/guidance", headers, nil).Status)

	putTitle(s.Coordinator, item, "Second", true).RequireSuccess()

	assert.Equal(t, http.StatusOK, patient.Send(http.MethodGet, "/guidance", headers, nil).Status)
}

func TestGuidanceIsSeparateForEachSite(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	item := publishItem(s, buildDeck("Ours", 1, 2))
	outsider := s.CreateStaff(s.CreateSite(), api.RoleCoordinator)

	assert.Empty(t, listPublishedTitles(outsider))
	putTitle(outsider, item, "Theirs", true).RequireProblem(http.StatusNotFound, "not_found")
	outsider.Put("/guidance/order", api.ReorderGuidanceJSONBody{GuidanceIds: []uuid.UUID{item.ID}}).RequireProblem(http.StatusNotFound, "not_found")
}

func TestClinicianCannotCreateItem(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	postItem(s.Clinician, buildDeck("Naps", 1, 2), true).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestCreateItemNamesInvalidField(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	unknownID := strings.Repeat("a", 32)
	overlappingVideo := &api.GuidanceVideo{VideoID: unknownID, PosterID: unknownID, DurationSeconds: 30, Captions: []api.GuidanceCaption{
		{StartSeconds: 0, EndSeconds: 6, Text: "One"}, {StartSeconds: 5, EndSeconds: 9, Text: "Two"},
	}}
	cases := []struct {
		field, code string
		edit        func(*api.GuidanceContent)
	}{
		{"content.title", "invalid_field", func(c *api.GuidanceContent) { c.Title = "  " }},
		{"content.maxGrade", "invalid_grade_range", func(c *api.GuidanceContent) { c.MinGrade = 3 }},
		{"content.symptomId", "unknown_symptom", func(c *api.GuidanceContent) { c.SymptomID = "hiccups" }},
		{"content.cards", "invalid_field", func(c *api.GuidanceContent) { c.Cards = []api.GuidanceCard{} }},
		{"content.cards.0.imageId", "unknown_media", func(c *api.GuidanceContent) { c.Cards[0].ImageID = &unknownID }},
		{"content.video", "invalid_field", func(c *api.GuidanceContent) { c.Kind = api.GuidanceKindVideo }},
		{"content.video.captions.1.startSeconds", "invalid_caption_time", func(c *api.GuidanceContent) {
			c.Kind, c.Cards, c.Video = api.GuidanceKindVideo, []api.GuidanceCard{}, overlappingVideo
		}},
	}
	for _, testCase := range cases {
		content := buildDeck("Naps", 1, 2)
		testCase.edit(&content)
		assert.Equal(t, testCase.field, postItem(s.Coordinator, content, true).RequireProblem(http.StatusUnprocessableEntity, testCase.code))
	}
	assert.Zero(t, s.CountRows("guidance_item"))
}

func TestApprovalDoesNotCarryOverToNextVersion(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	item := publishItem(s, buildDeck("First", 1, 2))
	postApproval(s, s.Now(), item).RequireSuccess()
	assert.Equal(t, "Dr Okafor", listItems(s)[0].Approval.ApproverName)

	putTitle(s.Coordinator, item, "Second", true).RequireSuccess()

	assert.Nil(t, listItems(s)[0].Approval)
}

func TestApprovalOfStaleVersionStoresNothing(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	unchanged, edited := publishItem(s, buildDeck("A", 1, 2)), publishItem(s, buildDeck("B", 1, 2))
	putTitle(s.Coordinator, edited, "C", false).RequireSuccess()

	postApproval(s, s.Now(), unchanged, edited).RequireProblem(http.StatusConflict, "version_conflict")

	assert.Zero(t, s.CountRows("guidance_approval"))
}

func TestApprovalRefusesFutureDate(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	postApproval(s, s.Now().AddDate(0, 0, 2), publishItem(s, buildDeck("A", 1, 2))).RequireProblem(http.StatusUnprocessableEntity, "future_date")
}
