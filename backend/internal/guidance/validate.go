package guidance

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/catalogue"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/problem"
)

// prepareContent cleans content's text, and checks it against the catalogue and media of the caller's site.
func prepareContent(ctx context.Context, queries *db.Queries, content api.GuidanceContent) (api.GuidanceContent, error) {
	siteID := access.GetPrincipal(ctx).SiteID
	cleanContent(&content)
	if err := validateContent(content); err != nil {
		return content, err
	}
	symptoms, err := catalogue.LoadLatest(ctx, queries, siteID)
	if err != nil {
		return content, err
	}
	if _, exists := catalogue.FindSymptom(symptoms, content.SymptomID); !exists {
		return content, problem.Invalid("content.symptomId", "unknown_symptom", "symptom %q is not in the catalogue", content.SymptomID)
	}
	return content, validateMediaReferences(ctx, queries, siteID, listMediaReferences(content))
}

func cleanContent(content *api.GuidanceContent) {
	content.Title = freetext.Clean(content.Title)
	for index, card := range content.Cards {
		content.Cards[index].Title, content.Cards[index].Text = freetext.Clean(card.Title), freetext.Clean(card.Text)
	}
	if content.Video != nil {
		for index, caption := range content.Video.Captions {
			content.Video.Captions[index].Text = freetext.Clean(caption.Text)
		}
	}
}

// validateContent checks what the OpenAPI schema cannot.
func validateContent(content api.GuidanceContent) error {
	switch {
	case content.Title == "":
		return problem.Blank("content.title")
	case content.MinGrade > content.MaxGrade:
		return problem.Invalid("content.maxGrade", "invalid_grade_range", "maxGrade %d is below minGrade %d", content.MaxGrade, content.MinGrade)
	case content.Kind == api.GuidanceKindCards && (len(content.Cards) == 0 || content.Video != nil):
		return problem.Invalid("content.cards", "invalid_field", "kind cards needs at least one card and no video")
	case content.Kind == api.GuidanceKindVideo && (len(content.Cards) > 0 || content.Video == nil):
		return problem.Invalid("content.video", "invalid_field", "kind video needs a video and no cards")
	case content.Video != nil:
		return validateCaptions(*content.Video)
	}
	for index, card := range content.Cards {
		if card.Title == "" {
			return problem.Blank(fmt.Sprintf("content.cards.%d.title", index))
		}
		if card.Text == "" {
			return problem.Blank(fmt.Sprintf("content.cards.%d.text", index))
		}
	}
	return nil
}

func validateCaptions(video api.GuidanceVideo) error {
	previousEndSeconds := 0.0
	for index, caption := range video.Captions {
		field := fmt.Sprintf("content.video.captions.%d", index)
		if caption.Text == "" {
			return problem.Blank(field + ".text")
		}
		if caption.StartSeconds < previousEndSeconds || caption.StartSeconds >= min(caption.EndSeconds, video.DurationSeconds) {
			return problem.Invalid(field+".startSeconds", "invalid_caption_time",
				"startSeconds %g must be at least %g, and below endSeconds and durationSeconds", caption.StartSeconds, previousEndSeconds)
		}
		previousEndSeconds = caption.EndSeconds
	}
	return nil
}

// mediaReference is a field of GuidanceContent that names an image or a video.
type mediaReference struct {
	field string
	id    string
	kind  api.GuidanceMediaKind
}

func listMediaReferences(content api.GuidanceContent) []mediaReference {
	if content.Video != nil {
		return []mediaReference{
			{"content.video.videoId", content.Video.VideoID, api.GuidanceMediaKindVideo},
			{"content.video.posterId", content.Video.PosterID, api.GuidanceMediaKindImage},
		}
	}
	var references []mediaReference
	for index, card := range content.Cards {
		if card.ImageID != nil {
			references = append(references, mediaReference{fmt.Sprintf("content.cards.%d.imageId", index), *card.ImageID, api.GuidanceMediaKindImage})
		}
	}
	return references
}

func validateMediaReferences(ctx context.Context, queries *db.Queries, siteID uuid.UUID, references []mediaReference) error {
	ids := make([]string, len(references))
	for index, reference := range references {
		ids[index] = reference.id
	}
	stored, err := queries.ListGuidanceMedia(ctx, db.ListGuidanceMediaParams{SiteID: siteID, Ids: ids})
	if err != nil {
		return fmt.Errorf("list guidance media: %w", err)
	}
	for _, reference := range references {
		exists := slices.ContainsFunc(stored, func(media db.ListGuidanceMediaRow) bool {
			return media.ID == reference.id && strings.HasPrefix(media.ContentType, string(reference.kind)+"/")
		})
		if !exists {
			return problem.Invalid(reference.field, "unknown_media", "the site has no %s with id %s", reference.kind, reference.id)
		}
	}
	return nil
}
