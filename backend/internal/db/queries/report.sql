-- name: GetReportParticipant :one
SELECT site_id, name, participant_code, time_zone FROM participant WHERE id = @id;

-- name: GetReportCycleOwner :one
SELECT participant_id FROM cycle WHERE id = @id;

-- name: ListReportEntries :many
SELECT date, catalogue_version, items, emotion_temp FROM entry
WHERE participant_id = @participant_id AND date BETWEEN @first_date AND @last_date
ORDER BY date;

-- name: ListReportReadings :many
SELECT date, systolic, diastolic, pulse FROM reading
WHERE participant_id = @participant_id AND date BETWEEN @first_date AND @last_date;

-- name: ListReportStepTotals :many
SELECT date, steps FROM step_total
WHERE participant_id = @participant_id AND date BETWEEN @first_date AND @last_date;
