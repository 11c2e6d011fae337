package roster_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func sendFile(server *servertest.Server, path, content string) servertest.Response {
	return server.Coordinator.Send(http.MethodPost, path, map[string]string{"Content-Type": "application/octet-stream"}, strings.NewReader(content))
}

func importFile(server *servertest.Server, content string) api.RosterImportCounts {
	return servertest.Decode[api.RosterImportCounts](sendFile(server, "/roster-imports", content))
}

func previewFile(server *servertest.Server, content string) api.RosterImportPreview {
	return servertest.Decode[api.RosterImportPreview](sendFile(server, "/roster-imports/preview", content))
}

func getOnlyRow(t *testing.T, server *servertest.Server) api.RosterRow {
	t.Helper()
	rows := servertest.Decode[api.RosterPage](server.Coordinator.Get("/roster?page=1")).Items
	require.Len(t, rows, 1)
	return rows[0]
}

func buildRow(code string) map[string]string {
	return map[string]string{"participantCode": code, "birthDate": "1961-03-14"}
}

func TestPreviewStoresNothing(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	preview := previewFile(server, header+"A,1961-03-14")

	assert.Equal(t, api.RosterImportCounts{AddedCount: 1}, preview.Counts)
	assert.Zero(t, server.CountRows("roster_row"))
}

func TestPreviewListsFirst100Faults(t *testing.T) {
	t.Parallel()

	preview := previewFile(servertest.Start(t), header+strings.Repeat(",1961-03-14\n", 150))

	assert.Len(t, preview.Faults, 100)
	assert.Equal(t, 150, preview.FaultCount)
}

func TestRepeatedImportChangesNothing(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	file := "code,dob,name\nA,1961-03-14,Priya Nair\nB,1974-11-23,"
	importFile(server, file)

	assert.Equal(t, api.RosterImportCounts{UnchangedCount: 2}, importFile(server, file))
	assert.Equal(t, 1, server.CountRows("audit_event WHERE action = 'roster.import'"))
}

func TestImportWithOneBadRowStoresNothing(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	sendFile(server, "/roster-imports", header+"A,1961-03-14\nB,1961-02-30").RequireProblem(422, "invalid_roster")

	assert.Zero(t, server.CountRows("roster_row"))
}

func TestImportAppliesStatedDateOrder(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	sendFile(server, "/roster-imports?dateOrder=day_first", header+"A,03/04/1961").RequireSuccess()

	assert.Equal(t, "1961-04-03", getOnlyRow(t, server).BirthDate.String())
}

func TestImportAuditsEarlierValueOfUpdatedRow(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	importFile(server, header+"A,1961-03-14")

	importFile(server, header+"A,1961-03-15")

	assert.Equal(t, 1, server.CountRows(`audit_event
		WHERE before #>> '{updatedRows,0,birthDate}' = '1961-03-14' AND after #>> '{updatedRows,0,birthDate}' = '1961-03-15'`))
}

func TestImportKeepsNameThatFileOmits(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	importFile(server, "code,dob,name\nA,1961-03-14,Priya Nair")

	importFile(server, header+"A,1961-03-15")

	assert.Equal(t, "Priya Nair", getOnlyRow(t, server).Name)
}

func TestImportRefusesNewDateForClaimedRow(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	code := server.CreatePatient().Code

	preview := previewFile(server, header+code+",1961-03-15")

	assert.Equal(t, []api.RosterFault{{RowNumber: 2, Cause: "row_claimed", Value: code}}, preview.Faults)
}

func TestImportRefusesCodeOfOtherSite(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	require.NoError(t, fixture.CreateRosterRow(t.Context(), server.Deps, server.CreateSite(), "A"))

	preview := previewFile(server, header+"A,1961-03-14")

	assert.Equal(t, []api.RosterFault{{RowNumber: 2, Cause: "other_site", Value: "A"}}, preview.Faults)
}

func TestImportStores50000Rows(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	importFile(server, buildLargeFile(50_000))

	assert.Equal(t, 2000, servertest.Decode[api.RosterPage](server.Coordinator.Get("/roster?page=1")).PageCount)
}

func TestImportRefusesMoreThan10MB(t *testing.T) {
	t.Parallel()

	sendFile(servertest.Start(t), "/roster-imports", strings.Repeat("x", 10<<20+1)).RequireProblem(413, "body_too_large")
}

func TestCreateRowNormalizesCode(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	server.Coordinator.Post("/roster", buildRow(" 00417-a ")).RequireSuccess()

	assert.Equal(t, "00417-A", getOnlyRow(t, server).ParticipantCode)
}

func TestCreateRowRefusesDuplicateCode(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.Coordinator.Post("/roster", buildRow("A")).RequireSuccess()

	assert.Equal(t, "participantCode", server.Coordinator.Post("/roster", buildRow("a")).RequireProblem(422, "duplicate_code"))
}

func TestClaimedRowCannotChange(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.CreatePatient()
	path := "/roster/" + getOnlyRow(t, server).ID.String()

	server.Coordinator.Put(path, buildRow("B")).RequireProblem(409, "row_claimed")
	server.Coordinator.Delete(path).RequireProblem(409, "row_claimed")
}

func TestOtherSiteCannotChangeRow(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	importFile(server, header+"A,1961-03-14")
	otherCoordinator := server.CreateStaff(server.CreateSite(), api.RoleCoordinator)

	otherCoordinator.Put("/roster/"+getOnlyRow(t, server).ID.String(), buildRow("B")).RequireProblem(404, "not_found")
}
