package entry

import (
	"slices"

	"github.com/google/uuid"

	"calendula/internal/api"
)

// buildMerge combines the current entry with a write that was not based on it. The merge has an id
// of its own, so a further write from a phone that has not seen it is merged as well.
func buildMerge(current storedEntry, write api.EntryWrite) api.EntryWrite {
	merge := write
	merge.ID = uuid.Must(uuid.NewV7())
	merge.BaseRevisionID = &current.RevisionID
	merge.CatalogueVersion = max(current.CatalogueVersion, write.CatalogueVersion)
	merge.Items = mergeItems(current.Items, write.Items)
	if merge.EmotionTemp == nil {
		merge.EmotionTemp = current.EmotionTemp
	}
	merge.IsPartial = merge.EmotionTemp == nil
	return merge
}

// mergeItems keeps each symptom at its higher grade. At equal grades, added's answers win.
func mergeItems(current, added []api.SymptomItem) []api.SymptomItem {
	merged := append([]api.SymptomItem{}, current...)
	for _, item := range added {
		index := slices.IndexFunc(merged, func(other api.SymptomItem) bool { return other.SymptomID == item.SymptomID })
		switch {
		case index < 0:
			merged = append(merged, item)
		case item.Grade >= merged[index].Grade:
			merged[index] = supplementItem(item, merged[index])
		default:
			merged[index] = supplementItem(merged[index], item)
		}
	}
	return merged
}

// supplementItem adds other's photos to item, and other's answers to questions that item lacks.
// A derived grade becomes a chosen one if other chose the same grade.
func supplementItem(item, other api.SymptomItem) api.SymptomItem {
	item.Answers, item.PhotoIds = slices.Clone(item.Answers), slices.Clone(item.PhotoIds)
	item.IsGradeDerived = item.IsGradeDerived && (other.IsGradeDerived || other.Grade != item.Grade)
	for _, answer := range other.Answers {
		if !slices.ContainsFunc(item.Answers, func(own api.Answer) bool { return own.QuestionID == answer.QuestionID }) {
			item.Answers = append(item.Answers, answer)
		}
	}
	for _, photoID := range other.PhotoIds {
		if !slices.Contains(item.PhotoIds, photoID) {
			item.PhotoIds = append(item.PhotoIds, photoID)
		}
	}
	return item
}
