-- name: LockSchedule :one
-- Takes the same lock as LockDiaries, so that no entry is tagged with a cycle that is being changed.
SELECT participant_code, status FROM participant WHERE id = @participant_id FOR NO KEY UPDATE;

-- name: ListRecordedDates :many
SELECT date FROM entry WHERE participant_id = @participant_id ORDER BY date;

-- name: ListScheduledEvents :many
SELECT * FROM scheduled_event WHERE participant_id = @participant_id ORDER BY start_at, id;

-- name: ListAgendaEvents :many
-- A coordinator's access is tested by site, because a join with staff_participant would look up
-- the events of every participant.
SELECT sqlc.embed(scheduled_event), participant.name, participant.participant_code
FROM scheduled_event
JOIN participant ON participant.id = scheduled_event.participant_id
WHERE participant.site_id = @site_id AND participant.status = 'active'
  AND (@is_coordinator::boolean OR scheduled_event.participant_id = ANY(ARRAY(
      SELECT staff_participant.participant_id FROM staff_participant WHERE staff_participant.account_id = @account_id::uuid
  )))
  AND (scheduled_event.start_at, scheduled_event.id) > (@after_start::timestamptz, @after_id::uuid)
  AND scheduled_event.start_at < @before_start::timestamptz
ORDER BY scheduled_event.start_at, scheduled_event.id
LIMIT @row_limit::integer;

-- name: InsertScheduledEvent :one
INSERT INTO scheduled_event (
    participant_id, type, title, note, start_at, end_at, created_by, series_id, cycle_id, cycle_day
) VALUES (
    @participant_id, @type, @title, @note, @start_at, @end_at, @created_by, @series_id, @cycle_id, @cycle_day
)
RETURNING *;

-- name: UpdateScheduledEvent :one
UPDATE scheduled_event SET type = @type, title = @title, note = @note, start_at = @start_at, end_at = @end_at
WHERE id = @id
RETURNING *;

-- name: DeleteScheduledEvent :exec
DELETE FROM scheduled_event WHERE id = @id;

-- name: HasScheduledEvent :one
SELECT EXISTS (SELECT FROM scheduled_event WHERE participant_id = @participant_id AND id = @id);

-- name: ListOpenEventSeries :many
-- Staff see a series only through its occurrences, so one with none left counts as ended.
SELECT * FROM event_series
WHERE event_series.participant_id = @participant_id AND NOT is_ended
  AND event_series.id IN (SELECT series_id FROM scheduled_event WHERE scheduled_event.participant_id = @participant_id);

-- name: InsertEventSeries :one
INSERT INTO event_series (participant_id, cycle_days, regimen, type, title, note, start_minute, duration_minutes)
VALUES (@participant_id, @cycle_days, @regimen, @type, @title, @note, @start_minute, @duration_minutes)
RETURNING *;

-- name: UpdateEventSeries :exec
UPDATE event_series
SET type = @type, title = @title, note = @note, start_minute = @start_minute, duration_minutes = @duration_minutes
WHERE id = @id;

-- name: EndEventSeries :exec
UPDATE event_series SET is_ended = true WHERE id = @id;

-- name: ListPersonalEvents :many
SELECT * FROM personal_event WHERE participant_id = @participant_id ORDER BY start_at, id;

-- name: CountOtherPersonalEvents :one
SELECT count(*) FROM personal_event WHERE participant_id = @participant_id AND id <> @id;

-- name: ClaimPersonalEventWrite :execrows
INSERT INTO personal_event_write (participant_id, id) VALUES (@participant_id, @id) ON CONFLICT DO NOTHING;

-- name: UpsertPersonalEvent :exec
INSERT INTO personal_event (participant_id, id, title, note, start_at, end_at)
VALUES (@participant_id, @id, @title, @note, @start_at, @end_at)
ON CONFLICT (participant_id, id) DO UPDATE
SET title = excluded.title, note = excluded.note, start_at = excluded.start_at, end_at = excluded.end_at;

-- name: DeletePersonalEvent :exec
DELETE FROM personal_event WHERE participant_id = @participant_id AND id = @id;
