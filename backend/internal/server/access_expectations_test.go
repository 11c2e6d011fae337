package server_test

// expectation is an operation's policy and a valid request. Each {name} in the path, the query and
// the body is replaced by scenario.getValue(name).
type expectation struct {
	policy policy
	// path replaces the path in openapi.yaml.
	path  string
	query string
	body  string
}

const (
	envelopeFields = `"id":"{newId}","recordedAt":"2027-01-12T10:00:00Z","sentAt":"2027-01-12T10:00:00Z","timeZone":"Europe/London"`
	cycleFields    = `"regimen":"EC","startDate":"2027-01-12","lengthDays":21`
	eventFields    = `"date":"2027-01-13","details":{"type":"visit","title":"Blood test","note":"","startTime":"09:00","endTime":"09:30"}`
	deckFields     = `"symptomId":"fatigue","minGrade":1,"maxGrade":2,"purpose":"self_care","title":"Rest","kind":"cards"`
	reasonBody     = `{"reason":"Requested"}`
	absenceBody    = `{"startDate":"2027-02-01","endDate":"2027-02-03","reason":"Holiday"}`
	approvalBody   = `{"approverName":"Dr Rao","approvedOn":"2027-01-11"}`
	rosterRowBody  = `{"participantCode":"{newCode}","birthDate":"1961-03-14"}`
	rosterFile     = "participant_code,birth_date\n{newCode},1961-03-14\n"
	idPart         = "--boundary\r\nContent-Disposition: form-data; name=\"id\"\r\n\r\n{newId}\r\n"
	filePart       = "--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"image.jpg\"\r\n\r\n{jpeg}\r\n--boundary--\r\n"
)

var otherMembers = []caller{otherPatient, clinician, otherClinician, coordinator, otherCoordinator}

// expectations is keyed by operationId.
var expectations = map[string]expectation{
	// Accounts and passkeys
	"requestSignInCode":          {policy: everyone, body: `{"email":"{newEmail}"}`},
	"verifySignInCode":           {policy: everyone, body: `{"email":"{newEmail}","code":"{signInCode}"}`},
	"beginPasskeySignIn":         {policy: everyone},
	"verifyPasskeySignIn":        {policy: everyone, body: `{passkeyAssertion}`},
	"getAppleAppSiteAssociation": {policy: everyone},
	"getAndroidAssetLinks":       {policy: everyone},
	"getAccount":                 {policy: anyAccount},
	"signOut":                    {policy: anyAccount},
	"listPasskeys":               {policy: anyMember},
	"beginPasskeyRegistration":   {policy: anyMember},
	"registerPasskey":            {policy: anyMember.except("422 expired_challenge", otherMembers...), body: `{passkeyAttestation}`},
	"deletePasskey":              {policy: anyMember.except(notFound, otherMembers...)},

	// Enrolment and the roster
	"enrol": {
		policy: anyApplicant,
		body:   `{"participantCode":"{newCode}","birthDate":"1961-03-14","privacyNoticeVersion":1,"timeZone":"Europe/London"}`,
	},
	"approveEnrolment": {
		policy: ownCoordinator, path: "/participants/{applicantId}/approval",
		body: `{"name":"Ada Byron","phone":"07700 900123","careTeamIds":["{clinicianId}"]}`,
	},
	"changeEnrolmentStatus": {policy: ownStaff.except(forbidden, clinician), body: `{"action":"suspend","reason":"Requested"}`},
	"listEnrolments":        {policy: anyCoordinator, query: "group=active&page=1"},
	"countEnrolments":       {policy: anyCoordinator},
	"getEnrolment":          {policy: ownStaff},
	"requestWithdrawal":     {policy: anyPatient, body: `{` + envelopeFields + `}`},
	"listRosterRows":        {policy: anyCoordinator, query: "page=1"},
	"createRosterRow":       {policy: anyCoordinator, body: rosterRowBody},
	"updateRosterRow":       {policy: ownCoordinator, body: rosterRowBody},
	"deleteRosterRow":       {policy: ownCoordinator},
	"previewRosterImport":   {policy: anyCoordinator, body: rosterFile},
	"importRoster":          {policy: anyCoordinator, body: rosterFile},

	// The diary and alerts
	"saveEntry": {
		policy: anyPatient,
		body: `{` + envelopeFields + `,"date":"2027-01-12","catalogueVersion":1,"isPartial":true,` +
			`"items":[{"symptomId":"nausea","grade":3,"answers":[],"photoIds":[]}]}`,
	},
	"listEntries":            {policy: anyPatient},
	"listRecordedDates":      {policy: anyPatient},
	"uploadPhoto":            {policy: anyPatient, body: idPart + filePart},
	"getPhoto":               {policy: ownPatientOrStaff},
	"getCatalogue":           {policy: anyMember},
	"createCatalogueVersion": {policy: anyCoordinator, body: `{"baseVersion":1,"symptom":{symptom}}`},
	"listAlerts":             {policy: anyStaff},
	"countOpenAlerts":        {policy: anyStaff},
	"getAlert":               {policy: ownStaff},
	"acknowledgeAlert":       {policy: ownStaff, body: `{"alertVersion":1,"outcome":"advised_by_phone"}`},
	"listParticipantAlerts":  {policy: ownStaff},
	"listParticipants":       {policy: anyStaff},
	"getCaseload":            {policy: anyStaff},
	"getParticipant":         {policy: ownStaff},
	"getTimeline":            {policy: ownStaff},
	"reviewDiary":            {policy: ownStaff, body: `{"reviewedThrough":"2027-01-12T10:00:00Z"}`},
	"annotateEntry":          {policy: ownStaff, body: `{"text":"Phoned her"}`},

	// Guidance and missions
	"listGuidance":      {policy: anyMember},
	"listGuidanceItems": {policy: anyCoordinator},
	"createGuidanceItem": {
		policy: ownCoordinator.except("422 unknown_media", otherCoordinator),
		body:   `{"shouldPublish":true,"content":{` + deckFields + `,"cards":[{"title":"Nap","text":"Lie down.","imageId":"{mediaId}"}]}}`,
	},
	"updateGuidanceItem": {
		policy: ownCoordinator,
		body:   `{"baseVersion":1,"shouldPublish":true,"content":{` + deckFields + `,"cards":[{"title":"Sit","text":"Sit down."}]}}`,
	},
	"approveGuidance": {
		policy: ownCoordinator.except("409 version_conflict", otherCoordinator),
		body:   `{"approval":` + approvalBody + `,"items":[{"id":"{guidanceId}","version":1}]}`,
	},
	"retireGuidanceItem":      {policy: ownCoordinator},
	"reorderGuidance":         {policy: ownCoordinator, body: `{"guidanceIds":["{guidanceId}"]}`},
	"uploadGuidanceMedia":     {policy: anyCoordinator, query: "kind=image", body: filePart},
	"getGuidanceMedia":        {policy: ownMembers},
	"listMissionCompletions":  {policy: anyPatient},
	"completeMission":         {policy: anyPatient, body: `{` + envelopeFields + `,"date":"2027-01-12","guidanceId":"{guidanceId}","guidanceVersion":1}`},
	"listParticipantMissions": {policy: ownStaff},

	// Readings, surveys and reports
	"saveReading":             {policy: anyPatient, body: `{` + envelopeFields + `,"source":"manual","systolic":120,"diastolic":80}`},
	"saveStepTotals":          {policy: anyPatient, body: `{` + envelopeFields + `,"firstSignInDate":"2027-01-12","totals":[{"date":"2027-01-12","steps":900}]}`},
	"listOwnReadings":         {policy: anyPatient},
	"listOwnStepTotals":       {policy: anyPatient},
	"listParticipantReadings": {policy: ownStaff},
	"getParticipantVitals":    {policy: ownStaff, query: "dayCount=7"},
	"saveSurvey": {
		policy: anyPatient.except(notFound, otherPatient),
		body:   `{` + envelopeFields + `,"cycleId":"{cycleId}","questionSetVersion":1,"isSubmitted":true,"answers":[{"questionId":"calm","value":2}]}`,
	},
	"publishSurveyQuestionSet": {
		policy: anyCoordinator,
		body: `{"baseVersion":1,"title":"Week","introduction":"","attribution":"","isValidated":false,` +
			`"questions":[{"id":"calm","text":"Calm?","domain":"emotional","labels":["No","Yes"],"isReversed":false}]}`,
	},
	"listSurveys":            {policy: anyPatient},
	"listParticipantSurveys": {policy: ownStaff},
	"listSurveyQuestionSets": {policy: anyCoordinator},
	"listReports":            {policy: anyPatient},
	"getReport":              {policy: ownPatientOrStaff},
	"listParticipantReports": {policy: ownStaff},

	// Cycles and the calendar
	"savePersonalEvent": {
		policy: anyPatient,
		body: `{` + envelopeFields + `,"eventId":"{newId}",` +
			`"content":{"title":"Wig fitting","note":"","start":"2027-01-13T14:00:00Z","end":"2027-01-13T15:00:00Z"}}`,
	},
	"listCalendarEvents":       {policy: anyPatient},
	"listCycles":               {policy: anyPatient},
	"listParticipantCycles":    {policy: ownStaff},
	"planCycles":               {policy: ownCoordinator, body: `{` + cycleFields + `,"cycleCount":1}`},
	"updateCycle":              {policy: ownCoordinator, body: `{` + cycleFields + `}`},
	"previewCyclePostponement": {policy: ownCoordinator, query: "startDate=2027-01-19"},
	"postponeCycle":            {policy: ownCoordinator, body: `{"startDate":"2027-01-19"}`},
	"cancelCycles":             {policy: ownCoordinator, body: reasonBody},
	"listAgenda":               {policy: anyStaff, query: "from=2027-01-12&dayCount=7"},
	"scheduleEvents":           {policy: ownStaff, body: `{` + eventFields + `,"participantIds":["{participantId}"]}`},
	"listScheduledEvents":      {policy: ownStaff},
	"updateScheduledEvent":     {policy: ownStaff, body: `{` + eventFields + `}`},
	"deleteScheduledEvent":     {policy: ownStaff},

	// Calls. A patient calls her own care team, whichever participantId she sends.
	"startCall":            {policy: ownPatientOrStaff.except(allowed, otherPatient), body: `{"mode":"voice","participantId":"{participantId}"}`},
	"getCallOverview":      {policy: anyMember},
	"getCall":              {policy: ownPatientOrStaff},
	"confirmCallDelivery":  {policy: ownPatientOrStaff},
	"joinCall":             {policy: ownPatientOrStaff, body: `{"mode":"voice"}`},
	"endCall":              {policy: ownPatientOrStaff, body: `{"hasFailed":false}`},
	"resolveMissedCall":    {policy: ownPatientOrStaff.except(forbidden, patient)},
	"listParticipantCalls": {policy: ownStaff},

	// The site and its staff
	"updateSiteTrial": {
		policy: anyCoordinator.except(forbidden, otherCoordinator),
		body:   `{"registryId":"NCT00000000","title":"Diary trial","overallStatus":"RECRUITING"}`,
	},
	"updateSiteContacts": {
		policy: anyCoordinator,
		body: `{"staffName":"Research team","staffPhone":"020 7946 0456","staffEmail":"","urgentPhone":"020 7946 0123",` +
			`"emergencyPhone":"999","crisisPhone":"","staffedHours":""}`,
	},
	"updateSiteAlertSettings": {
		policy: anyCoordinator,
		body: `{"onCallEmail":"","urgentEscalationMinutes":30,"emergencyEscalationMinutes":10,"thresholds":{"highTemperatureCelsius":38,` +
			`"lowTemperatureCelsius":36,"highSystolic":180,"highDiastolic":110,"lowSystolic":90,"highPulse":120}}`,
	},
	"getSiteSettings":           {policy: anyCoordinator},
	"updateSiteDetails":         {policy: anyCoordinator, body: `{"name":"General Hospital","timeZone":"Europe/London"}`},
	"updateSiteContentApproval": {policy: anyCoordinator, body: approvalBody},
	"listSiteStaff":             {policy: anyCoordinator},
	"inviteSiteStaff":           {policy: anyCoordinator, body: `{"name":"Dr Rao","email":"{newEmail}","role":"clinician"}`},
	"renameSiteStaff":           {policy: ownCoordinator, body: `{"name":"Dr Rao"}`},
	"resendSiteStaffInvitation": {policy: ownCoordinator},
	"deactivateSiteStaff":       {policy: ownCoordinator, body: reasonBody},
	"reactivateSiteStaff":       {policy: ownCoordinator, body: reasonBody},
	"reassignCareTeams":         {policy: ownCoordinator, body: `{"toAccountId":"{clinicianId}","mode":"cover","reason":"Leave"}`},
	"endCareTeamCover":          {policy: ownCoordinator},

	// A participant's account
	"updateParticipantContact": {policy: ownStaff, body: `{"name":"Ada Byron","phone":"07700 900123"}`},
	"listCareTeamClinicians":   {policy: ownStaff},
	"replaceCareTeam":          {policy: ownCoordinator, body: `{"careTeamIds":["{clinicianId}"]}`},
	"listParticipantAbsences":  {policy: ownStaff},
	"createAbsence":            {policy: ownStaff, body: absenceBody},
	"updateAbsence":            {policy: ownStaff, body: absenceBody},
	"deleteAbsence":            {policy: ownStaff},
	"changeParticipantEmail":   {policy: ownCoordinator, body: `{"email":"{newEmail}","reason":"Requested"}`},
	"endParticipantSessions":   {policy: ownCoordinator, body: reasonBody},

	// The audit trail and exports
	"listAuditEvents":         {policy: anyCoordinator},
	"getAuditFilters":         {policy: anyCoordinator},
	"searchAuditParticipants": {policy: anyCoordinator},
	"listExports":             {policy: anyCoordinator},
	"countExportRecords":      {policy: anyCoordinator},
	"exportTrialData":         {policy: anyCoordinator, query: "format=csv"},
	"exportAuditTrail":        {policy: anyCoordinator},
}
