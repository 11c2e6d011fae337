package guidance_test

import (
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func buildDeck(title string, minGrade, maxGrade int) api.GuidanceContent {
	return api.GuidanceContent{
		SymptomID: "fatigue", MinGrade: minGrade, MaxGrade: maxGrade, Purpose: api.GuidancePurposeSelfCare, Title: title,
		Kind: api.GuidanceKindCards, Cards: []api.GuidanceCard{{Title: "Rest", Text: "Take a short nap."}},
	}
}

func postItem(client *servertest.Client, content api.GuidanceContent, shouldPublish bool) servertest.Response {
	return client.Post("/guidance/items", api.CreateGuidanceItemJSONBody{Content: content, ShouldPublish: shouldPublish})
}

func publishItem(s *servertest.Server, content api.GuidanceContent) api.GuidanceItem {
	return servertest.Decode[api.GuidanceItem](postItem(s.Coordinator, content, true))
}

func putTitle(client *servertest.Client, item api.GuidanceItem, title string, shouldPublish bool) servertest.Response {
	item.Content.Title = title
	return client.Put("/guidance/items/"+item.ID.String(),
		api.UpdateGuidanceItemJSONBody{BaseVersion: item.Version, Content: item.Content, ShouldPublish: shouldPublish})
}

func retireItem(s *servertest.Server, item api.GuidanceItem) {
	s.Coordinator.Post("/guidance/items/"+item.ID.String()+"/retirement", nil).RequireSuccess()
}

func listItems(s *servertest.Server) []api.GuidanceItem {
	return servertest.Decode[[]api.GuidanceItem](s.Coordinator.Get("/guidance/items"))
}

func listPublishedTitles(client *servertest.Client) []string {
	titles := []string{}
	for _, published := range servertest.Decode[[]api.Guidance](client.Get("/guidance")) {
		titles = append(titles, published.Content.Title)
	}
	return titles
}

func listMissionTitles(missions []api.Mission) []string {
	titles := []string{}
	for _, mission := range missions {
		titles = append(titles, mission.Guidance.Content.Title)
	}
	return titles
}
