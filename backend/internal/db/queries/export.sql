-- name: GetExportSite :one
SELECT site.id, site.name, site.high_temperature_celsius, site.low_temperature_celsius, site.trial_id, trial.registry_id
FROM site JOIN trial ON trial.id = site.trial_id
WHERE site.id = @site_id;

-- name: ListExportParticipants :many
-- The collation is fixed, so that a database with another locale gives the same order.
SELECT id, participant_code, status, status_changed_at, approved_at::timestamptz AS approved_at, time_zone
FROM participant
WHERE site_id = @site_id AND approved_at IS NOT NULL
  AND (sqlc.narg(participant_code)::text IS NULL OR participant_code = sqlc.narg(participant_code))
ORDER BY participant_code COLLATE "C", id;

-- name: CountExportRecords :one
WITH included AS (
    SELECT participant.id FROM participant
    WHERE participant.site_id = @site_id AND participant.approved_at IS NOT NULL
      AND (sqlc.narg(participant_code)::text IS NULL OR participant.participant_code = sqlc.narg(participant_code))
)
SELECT (SELECT count(*) FROM included)::integer AS participant_count,
       (SELECT count(*) FROM entry JOIN included ON included.id = entry.participant_id
        WHERE entry.date BETWEEN @first_date::date AND @last_date::date)::integer AS entry_count,
       (SELECT count(*) FROM reading JOIN included ON included.id = reading.participant_id
        WHERE reading.date BETWEEN @first_date::date AND @last_date::date)::integer AS reading_count,
       (SELECT count(*) FROM survey JOIN included ON included.id = survey.participant_id
        WHERE survey.status = 'submitted' AND survey.due_date BETWEEN @first_date::date AND @last_date::date)::integer AS survey_count;

-- name: ListExportQuestionSets :many
SELECT version, title, attribution, questions FROM survey_question_set
WHERE site_id = @site_id::uuid OR site_id IS NULL
ORDER BY version;

-- name: ListExportEntries :many
SELECT entry.id, entry.date, entry.revision_count, entry.catalogue_version, entry.items, entry.emotion_temp,
       jsonb_array_length(entry.items)::integer AS symptom_count, entry.max_grade, entry.urgency, entry.recorded_at, entry.received_at,
       revision.is_partial, revision.is_late, revision.time_zone, revision.clock_skew_seconds
FROM entry JOIN entry_revision revision ON revision.id = entry.revision_id
WHERE entry.participant_id = @participant_id AND entry.date BETWEEN @first_date::date AND @last_date::date
ORDER BY entry.date;

-- name: ListExportEntryItems :many
-- Only a temperature answer has a unit.
SELECT id, date, catalogue_version, items FROM entry
WHERE participant_id = @participant_id AND date BETWEEN @first_date::date AND @last_date::date
  AND (NOT @needs_temperature::boolean OR jsonb_path_exists(items, '$[*].answers[*].unit'))
ORDER BY date;

-- name: ListExportAnnotations :many
SELECT annotation.id, annotation.entry_id, entry.date, annotation.author_id, account.role AS author_role,
       annotation.text, annotation.created_at
FROM entry
JOIN entry_annotation annotation ON annotation.entry_id = entry.id
JOIN account ON account.id = annotation.author_id
WHERE entry.participant_id = @participant_id AND entry.date BETWEEN @first_date::date AND @last_date::date
ORDER BY entry.date, annotation.created_at, annotation.id;

-- name: ListExportReadings :many
SELECT id, date, measured_at, time_quality, time_zone, systolic, diastolic, pulse, source, is_urgent, received_at
FROM reading
WHERE participant_id = @participant_id AND date BETWEEN @first_date::date AND @last_date::date
ORDER BY date, measured_at, sequence;

-- name: ListExportStepTotals :many
SELECT date, steps, recorded_at FROM step_total
WHERE participant_id = @participant_id AND date BETWEEN @first_date::date AND @last_date::date
ORDER BY date;

-- name: ListExportSurveys :many
SELECT id, cycle_number, due_date, status, answers, score, question_set_version, recorded_at, utc_offset_minutes, is_late
FROM survey
WHERE participant_id = @participant_id AND due_date BETWEEN @first_date::date AND @last_date::date
  AND status NOT IN ('scheduled', 'cancelled')
ORDER BY due_date, id;

-- name: ListExportMissionCompletions :many
SELECT date, guidance_id, guidance_version, done_at FROM mission_completion
WHERE participant_id = @participant_id AND date BETWEEN @first_date::date AND @last_date::date
ORDER BY date, guidance_id;

-- name: ListExportPublications :many
-- Leaves out the cards and videos, which no export holds.
SELECT item.id, version.version, (version.content - 'cards' - 'video')::jsonb AS content, publication.started_at, publication.ended_at
FROM guidance_item item
JOIN guidance_publication publication ON publication.guidance_id = item.id
JOIN guidance_version version ON version.guidance_id = item.id AND version.version = publication.version
WHERE item.site_id = @site_id
ORDER BY item.id, publication.id;

-- name: ListExportAlerts :many
SELECT alert.id, coalesce(entry.date, reading.date)::date AS date, alert.entry_id, alert.reading_id, alert.urgency,
       alert.causes, alert.status, alert.opened_at, alert.escalation_count, alert.acknowledged_at, alert.acknowledged_by,
       coalesce(alert.outcome, '')::text AS outcome
FROM alert
LEFT JOIN entry ON entry.id = alert.entry_id
LEFT JOIN reading ON reading.id = alert.reading_id
WHERE alert.participant_id = @participant_id AND coalesce(entry.date, reading.date) BETWEEN @first_date::date AND @last_date::date
ORDER BY coalesce(entry.date, reading.date), alert.opened_at, alert.id;

-- name: ListExportAbsences :many
SELECT start_date, end_date FROM absence
WHERE participant_id = @participant_id AND end_date >= @first_date::date AND start_date <= @last_date::date
ORDER BY start_date, end_date;
