-- name: ListParticipantIDsByUrgency :many
-- Each tier reads at most one page's depth from its own index, so the cost does not grow with the
-- site. A participant who is in several tiers keeps the first. A coordinator's access is tested by
-- site, because a join with staff_participant would read all of the site's participants.
WITH listed AS NOT MATERIALIZED (
    SELECT participant.* FROM participant
    WHERE participant.site_id = @site_id
      AND (@is_coordinator::boolean OR participant.id = ANY(ARRAY(
          SELECT participant_id FROM staff_participant WHERE account_id = @account_id::uuid
      )))
      AND (@search::text = '' OR strpos(lower(participant_code || ' ' || name), lower(@search::text)) > 0)
      AND (NOT @is_unreviewed::boolean OR diary_updated_at > coalesce((
          SELECT reviewed_through FROM diary_review review
          WHERE review.account_id = @account_id::uuid AND review.participant_id = participant.id
      ), '-infinity'))
      AND (sqlc.narg(treatment_week_start)::date IS NULL OR 0 < (
          SELECT count(*) FROM cycle
          WHERE cycle.participant_id = participant.id
            AND start_date BETWEEN sqlc.narg(treatment_week_start)::date AND sqlc.narg(treatment_week_start)::date + 6
      ))
), candidate AS (
    (SELECT listed.id, 1 AS tier, row_number() OVER (ORDER BY alert.urgency, alert.opened_at, alert.id) AS rank
     FROM alert JOIN listed ON listed.id = alert.participant_id
     WHERE alert.site_id = @site_id AND alert.status = 'open' AND alert.id = (
         SELECT first.id FROM alert first WHERE first.participant_id = alert.participant_id AND first.status = 'open'
         ORDER BY first.urgency, first.opened_at, first.id LIMIT 1
     )
     ORDER BY alert.urgency, alert.opened_at, alert.id LIMIT @tier_limit::integer)
    UNION ALL
    (SELECT listed.id, 2, row_number() OVER (ORDER BY min(missed.created_at), listed.id)
     FROM unreturned_call missed JOIN listed ON listed.id = missed.participant_id
     GROUP BY listed.id ORDER BY min(missed.created_at), listed.id LIMIT @tier_limit::integer)
    UNION ALL
    (SELECT id, 3, row_number() OVER (ORDER BY latest_max_grade DESC, id DESC)
     FROM listed WHERE status = 'active' AND grade_rises IS NOT NULL
     ORDER BY latest_max_grade DESC, id DESC LIMIT @tier_limit::integer)
    UNION ALL
    -- The test of recorded_until only bounds the index scan. A day has 23 hours or more.
    (SELECT id, 4, row_number() OVER (ORDER BY recorded_until, latest_max_grade, id)
     FROM listed
     WHERE status = 'active' AND recorded_until <= sqlc.arg(now)::timestamptz - interval '23 hours'
       AND count_days_without_record(listed::participant, @now::timestamptz) >= @flagged_day_count::integer
     ORDER BY recorded_until, latest_max_grade, id LIMIT @tier_limit::integer)
    UNION ALL
    (SELECT id, 5, row_number() OVER (ORDER BY withdrawal_requested_at, id)
     FROM listed WHERE status IN ('active', 'suspended') AND withdrawal_requested_at IS NOT NULL
     ORDER BY withdrawal_requested_at, id LIMIT @tier_limit::integer)
    UNION ALL
    (SELECT id, 6, row_number() OVER (ORDER BY recorded_until DESC, latest_max_grade DESC, id DESC)
     FROM listed WHERE status = 'active'
     ORDER BY recorded_until DESC, latest_max_grade DESC, id DESC LIMIT @tier_limit::integer)
    UNION ALL
    (SELECT id, 7, row_number() OVER (ORDER BY participant_code)
     FROM listed WHERE status IN ('suspended', 'withdrawn', 'completed')
     ORDER BY participant_code LIMIT @tier_limit::integer)
)
SELECT candidate.id FROM candidate
GROUP BY candidate.id ORDER BY min(ARRAY[candidate.tier, candidate.rank])
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListParticipantDetails :many
SELECT sqlc.embed(participant), cycle.number AS cycle_number, cycle.start_date AS cycle_start_date,
       cycle.length_days AS cycle_length_days, cycle.regimen, absence.end_date AS absent_until,
       latest.recorded_at AS latest_recorded_at, latest.received_at AS latest_received_at,
       latest.catalogue_version AS latest_catalogue_version,
       earliest.date AS first_entry_date, review.reviewed_through,
       count_days_without_record(participant, @now::timestamptz)::integer AS days_without_record,
       (SELECT count(*) FROM entry WHERE entry.participant_id = participant.id)::integer AS recorded_day_count
FROM participant
LEFT JOIN cycle ON cycle.id = (
    SELECT started.id FROM cycle started
    WHERE started.participant_id = participant.id AND started.start_date <= get_local_date(@now::timestamptz, participant.time_zone)
    ORDER BY started.start_date DESC LIMIT 1
)
LEFT JOIN absence ON absence.id = (
    SELECT ongoing.id FROM absence ongoing
    WHERE ongoing.participant_id = participant.id
      AND get_local_date(@now::timestamptz, participant.time_zone) BETWEEN ongoing.start_date AND ongoing.end_date
    ORDER BY ongoing.end_date DESC LIMIT 1
)
LEFT JOIN entry latest ON latest.participant_id = participant.id AND latest.date = participant.latest_entry_date
LEFT JOIN entry earliest ON earliest.id = (
    SELECT entry.id FROM entry WHERE entry.participant_id = participant.id ORDER BY entry.date LIMIT 1
)
LEFT JOIN diary_review review ON review.participant_id = participant.id AND review.account_id = @account_id
WHERE participant.id = ANY(@ids::uuid[])
ORDER BY array_position(@ids::uuid[], participant.id);

-- name: ListParticipantRecentGrades :many
SELECT participant_id, date, max_grade FROM entry WHERE participant_id = ANY(@ids::uuid[]) AND date >= @from_date;

-- name: ListParticipantOpenCauses :many
SELECT participant_id, causes FROM alert WHERE participant_id = ANY(@ids::uuid[]) AND status = 'open' ORDER BY opened_at;

-- name: ListParticipantMissedCalls :many
SELECT participant_id, max(created_at)::timestamptz AS missed_at FROM unreturned_call
WHERE participant_id = ANY(@ids::uuid[]) GROUP BY participant_id;

-- name: CountCaseload :one
-- Each role has a branch of its own, so that one cached plan serves both: a coordinator's counts are
-- ranges of the index on recorded_until, and a clinician's read only her participants.
WITH caseload AS NOT MATERIALIZED (
    SELECT participant.* FROM participant
    WHERE @is_coordinator::boolean AND participant.site_id = @site_id AND participant.status = 'active'
    UNION ALL
    SELECT participant.* FROM participant
    WHERE NOT @is_coordinator::boolean AND participant.site_id = @site_id AND participant.status = 'active'
      AND participant.id = ANY(ARRAY(SELECT participant_id FROM staff_participant WHERE account_id = @account_id::uuid))
)
SELECT (SELECT count(*) FROM caseload)::integer AS active_count,
       (SELECT count(*) FROM caseload WHERE recorded_until > @now::timestamptz)::integer AS recorded_today_count,
       (SELECT count(*) FROM caseload
        WHERE recorded_until <= sqlc.arg(now)::timestamptz - interval '23 hours'
          AND count_days_without_record(caseload::participant, @now::timestamptz) >= @flagged_day_count::integer
       )::integer AS without_record_count;

-- name: ListTimelineEntries :many
SELECT entry.id, entry.date, entry.emotion_temp, entry.received_at, cycle.number AS cycle_number,
       cycle.start_date AS cycle_start_date, cycle.length_days AS cycle_length_days, cycle.regimen
FROM entry LEFT JOIN cycle ON cycle.id = entry.cycle_id
WHERE entry.participant_id = @participant_id AND entry.date < coalesce(sqlc.narg(before)::date, 'infinity')
ORDER BY entry.date DESC LIMIT @row_limit::integer;

-- name: ListTimelineRevisions :many
SELECT * FROM entry_revision WHERE entry_id = ANY(@entry_ids::uuid[]) ORDER BY number DESC;

-- name: ListTimelineAnnotations :many
SELECT annotation.*, coalesce(account.name, '') AS author_name
FROM entry_annotation annotation JOIN account ON account.id = annotation.author_id
WHERE annotation.entry_id = ANY(@entry_ids::uuid[]) ORDER BY annotation.created_at, annotation.id;

-- name: InsertEntryAnnotation :execrows
INSERT INTO entry_annotation (id, entry_id, author_id, text, created_at)
SELECT @id, entry.id, @author_id, @text, @created_at FROM entry
WHERE entry.id = @entry_id AND entry.participant_id = @participant_id;

-- name: GetDiaryReview :one
SELECT participant.diary_updated_at, review.reviewed_through
FROM participant
LEFT JOIN diary_review review ON review.participant_id = participant.id AND review.account_id = @account_id
WHERE participant.id = @participant_id;

-- name: StoreDiaryReview :exec
INSERT INTO diary_review (account_id, participant_id, reviewed_through) VALUES (@account_id, @participant_id, @reviewed_through)
ON CONFLICT (account_id, participant_id)
DO UPDATE SET reviewed_through = greatest(diary_review.reviewed_through, excluded.reviewed_through);
