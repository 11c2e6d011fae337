package participant_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"calendula/dev/servertest"
)

// generateSite inserts participants with 6 cycles and 126 days of entries. Of the participants, 5%
// stopped recording 4 days ago and 2% have an open alert; 1% of the entries have an acknowledged one.
func generateSite(s *servertest.Server, participantCount int) {
	s.Exec(`
		WITH patient AS (
			INSERT INTO account (email, role) SELECT n || '@example.org', 'patient' FROM generate_series(1, $2::integer) n RETURNING id, email
		)
		INSERT INTO participant (
			account_id, site_id, participant_code, birth_date, name, status, time_zone,
			privacy_notice_version, status_changed_at, privacy_accepted_at, enrolled_at
		)
		SELECT id, $1, split_part(email, '@', 1), '1961-03-14', 'Patient ' || email, 'active', 'Europe/London', 1, $3, $3, $3 FROM patient`,
		s.SiteID, participantCount, s.Now().AddDate(0, 0, -126))
	s.Exec("INSERT INTO care_team_member SELECT id, $1 FROM participant WHERE participant_code::integer <= 50", s.Clinician.AccountID)
	s.Exec(`
		INSERT INTO cycle (participant_id, number, start_date, length_days, regimen)
		SELECT id, n, $1::date - 120 + n * 21 - participant_code::integer % 21, 21, 'AC' FROM participant, generate_series(1, 6) n`, s.Now())
	s.Exec("ANALYZE participant")
	s.Exec(`
		INSERT INTO entry (id, participant_id, date, revision_id, revision_count, catalogue_version, items, max_grade, urgency, recorded_at, received_at)
		SELECT gen_random_uuid(), id, instant::date, id, 1, 1,
		       jsonb_build_array(jsonb_build_object('symptomId', 'nausea', 'grade', grade, 'answers', '[]'::jsonb, 'photoIds', '[]'::jsonb)),
		       grade, 'none', instant, instant
		FROM generate_series(125, 0, -1) days_ago, participant,
		     LATERAL (SELECT $1::timestamptz - days_ago * interval '1 day' AS instant, (participant_code::integer + days_ago) % 3 AS grade) day
		WHERE days_ago >= CASE WHEN participant_code::integer % 20 = 1 THEN 4 ELSE participant_code::integer % 2 END`, s.Now())
	s.Exec(`
		INSERT INTO alert (participant_id, entry_id, urgency, max_grade, causes, opened_at, updated_at)
		SELECT participant_id, entry.id, 'urgent', 3,
		       '[{"key": "nausea:grade", "urgency": "urgent", "severity": 3, "summary": "Nausea grade 3"}]', received_at, received_at
		FROM entry JOIN participant ON participant.id = participant_id
		WHERE CASE WHEN date = $1::date THEN participant_code::integer % 50 = 0 ELSE random() < 0.01 END`, s.Now())
	s.Exec(`
		UPDATE alert SET status = 'acknowledged', acknowledged_by = $1, acknowledged_at = opened_at + interval '9 minutes', outcome = 'other'
		WHERE opened_at < $2`, s.Coordinator.AccountID, s.Now())
	s.Exec("VACUUM ANALYZE")
}

// measureP95 alternates between the clients, so that machine load affects each alike.
func measureP95(path string, clients ...*servertest.Client) []time.Duration {
	const requestCount = 200
	durations := make([][]time.Duration, len(clients))
	for range requestCount {
		for index, client := range clients {
			start := time.Now()
			client.Get(path).RequireSuccess()
			durations[index] = append(durations[index], time.Since(start))
		}
	}
	percentiles := make([]time.Duration, len(clients))
	for index := range clients {
		slices.Sort(durations[index])
		percentiles[index] = durations[index][requestCount*95/100]
	}
	return percentiles
}

// BenchmarkSiteSize compares a coordinator's requests at 500 and at 5,000 participants.
func BenchmarkSiteSize(b *testing.B) {
	small, large := servertest.Start(b), servertest.Start(b)
	generateSite(small, 500)
	generateSite(large, 5000)
	paths := []string{
		"/participants", "/participants?isUnreviewed=true", "/participants?hasTreatmentThisWeek=true", "/participants?search=patient+4",
		"/caseload", "/alerts?limit=10", "/alerts?status=acknowledged", "/alerts/count",
	}
	for _, path := range paths {
		b.Run(path[1:], func(b *testing.B) {
			var percentiles []time.Duration
			for b.Loop() {
				percentiles = measureP95(path, small.Coordinator, large.Coordinator)
			}
			for index, participantCount := range []int{500, 5000} {
				b.ReportMetric(percentiles[index].Seconds()*1000, fmt.Sprintf("p95-ms-at-%d", participantCount))
			}
		})
	}
}
