package guidance

import (
	"embed"
	"encoding/json"
	"fmt"
	"io"
	"io/fs"
	"path"
	"strings"
	"sync"

	"calendula/internal/api"
)

//go:embed starter
var starterFiles embed.FS

// getStarterLibrary reads and hashes the embedded files once.
var getStarterLibrary = sync.OnceValues(readStarterLibrary)

type starterLibrary struct {
	items       []starterItem
	mediaByPath map[string]mediaFile
}

type starterItem struct {
	// key is "<symptom id>/<key in the symptom's file>".
	key     string
	content api.GuidanceContent
}

// itemSource is one element of starter/symptoms/<symptom id>.json. It names its media by file name.
type itemSource struct {
	Key                string
	MinGrade, MaxGrade int
	Purpose            api.GuidancePurpose
	Title              string
	Kind               api.GuidanceKind
	Cards              []struct{ Image, Title, Text string }
	Video              string
}

func readStarterLibrary() (*starterLibrary, error) {
	filePaths, err := fs.Glob(starterFiles, "starter/symptoms/*.json")
	if err != nil {
		return nil, err
	}
	library := &starterLibrary{mediaByPath: map[string]mediaFile{}}
	for _, filePath := range filePaths {
		var sources []itemSource
		if err := readStarterJSON(filePath, &sources); err != nil {
			return nil, err
		}
		symptomID := strings.TrimSuffix(path.Base(filePath), ".json")
		for _, source := range sources {
			content, err := library.buildContent(symptomID, source)
			if err != nil {
				return nil, fmt.Errorf("item %q in %s: %w", source.Key, filePath, err)
			}
			library.items = append(library.items, starterItem{key: symptomID + "/" + source.Key, content: content})
		}
	}
	return library, nil
}

func (l *starterLibrary) buildContent(symptomID string, source itemSource) (api.GuidanceContent, error) {
	content := api.GuidanceContent{
		SymptomID: symptomID, MinGrade: source.MinGrade, MaxGrade: source.MaxGrade, Purpose: source.Purpose,
		Title: source.Title, Kind: source.Kind, Cards: []api.GuidanceCard{},
	}
	for _, card := range source.Cards {
		imageID, err := l.addMedia("starter/images/"+card.Image+".png", "image/png")
		if err != nil {
			return content, err
		}
		content.Cards = append(content.Cards, api.GuidanceCard{ImageID: &imageID, Title: card.Title, Text: card.Text})
	}
	if source.Video != "" {
		video, err := l.buildVideo("starter/videos/" + source.Video)
		if err != nil {
			return content, err
		}
		content.Video = &video
	}
	return content, validateContent(content)
}

func (l *starterLibrary) buildVideo(basePath string) (video api.GuidanceVideo, err error) {
	if err := readStarterJSON(basePath+".json", &video); err != nil {
		return video, err
	}
	if video.VideoID, err = l.addMedia(basePath+".mp4", "video/mp4"); err != nil {
		return video, err
	}
	video.PosterID, err = l.addMedia(basePath+".png", "image/png")
	return video, err
}

// addMedia returns the media id of an embedded file.
func (l *starterLibrary) addMedia(filePath, contentType string) (string, error) {
	if file, exists := l.mediaByPath[filePath]; exists {
		return file.id, nil
	}
	// An embedded file holds no resource, so it stays open instead of being copied to the heap.
	embedded, err := starterFiles.Open(filePath)
	if err != nil {
		return "", err
	}
	info, err := embedded.Stat()
	if err != nil {
		return "", err
	}
	file, err := newMediaFile(embedded.(io.ReaderAt), info.Size(), contentType)
	l.mediaByPath[filePath] = file
	return file.id, err
}

func readStarterJSON(filePath string, value any) error {
	content, err := starterFiles.ReadFile(filePath)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(content, value); err != nil {
		return fmt.Errorf("decode %s: %w", filePath, err)
	}
	return nil
}
