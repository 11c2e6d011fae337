-- name: GetReadingContext :one
SELECT participant.enrolled_at, participant.time_zone,
       site.high_systolic, site.high_diastolic, site.low_systolic, site.high_pulse
FROM participant JOIN site ON site.id = participant.site_id
WHERE participant.id = @participant_id;

-- name: InsertReading :execrows
-- Inserts no row for a known id, or for a known device_serial and device_time.
INSERT INTO reading (
    id, participant_id, date, measured_at, time_quality, systolic, diastolic, pulse, source, device_serial,
    device_time, is_urgent, recorded_at, utc_offset_minutes, time_zone, received_at, clock_skew_seconds
) VALUES (
    @id, @participant_id, @date, @measured_at, @time_quality, @systolic, @diastolic, @pulse, @source, @device_serial,
    @device_time, @is_urgent, @recorded_at, @utc_offset_minutes, @time_zone, @received_at, @clock_skew_seconds
)
ON CONFLICT DO NOTHING;

-- name: IsReadingOfOtherParticipant :one
SELECT EXISTS (SELECT FROM reading WHERE id = @id AND participant_id <> @participant_id);

-- name: ListReadings :many
SELECT reading.* FROM reading
WHERE reading.participant_id = @participant_id
  AND (sqlc.narg(before_id)::uuid IS NULL OR (reading.measured_at, reading.sequence) < (
      SELECT boundary.measured_at, boundary.sequence FROM reading boundary
      WHERE boundary.id = sqlc.narg(before_id) AND boundary.participant_id = @participant_id
  ))
ORDER BY reading.measured_at DESC, reading.sequence DESC
LIMIT @row_limit::integer;

-- name: ListDailyReadingMeans :many
-- pulse is 0 for a date whose readings have none.
SELECT date, round(avg(systolic))::integer AS systolic, round(avg(diastolic))::integer AS diastolic,
       coalesce(round(avg(pulse)), 0)::integer AS pulse
FROM reading
WHERE participant_id = @participant_id AND date BETWEEN @first_date AND @last_date
GROUP BY date;

-- name: LockStepTotals :exec
-- Serialises one participant's step writes, including those that insert a date.
SELECT id FROM participant WHERE id = @participant_id FOR NO KEY UPDATE;

-- name: ListStepTotalsInRange :many
SELECT * FROM step_total WHERE participant_id = @participant_id AND date BETWEEN @first_date AND @last_date;

-- name: ListLatestStepTotals :many
SELECT * FROM step_total WHERE participant_id = @participant_id ORDER BY date DESC LIMIT @row_limit::integer;

-- name: UpsertStepTotals :exec
INSERT INTO step_total (participant_id, date, steps, recorded_at, received_at)
SELECT @participant_id, unnest(@dates::date[]), unnest(@step_counts::integer[]), @recorded_at, @received_at
ON CONFLICT (participant_id, date) DO UPDATE
SET steps = excluded.steps, recorded_at = excluded.recorded_at, received_at = excluded.received_at;
