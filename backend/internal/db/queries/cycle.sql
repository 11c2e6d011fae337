-- name: ListCycles :many
SELECT * FROM cycle WHERE participant_id = @participant_id ORDER BY start_date;
