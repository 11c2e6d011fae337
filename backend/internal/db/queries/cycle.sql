-- name: ListCycles :many
SELECT * FROM cycle WHERE participant_id = @participant_id ORDER BY start_date;

-- name: InsertPlannedCycle :one
INSERT INTO cycle (participant_id, number, start_date, length_days, regimen)
VALUES (@participant_id, @number, @start_date, @length_days, @regimen)
RETURNING *;

-- name: UpdateCycle :exec
UPDATE cycle SET start_date = @start_date, length_days = @length_days, regimen = @regimen WHERE id = @id;

-- name: DeleteCycle :exec
DELETE FROM cycle WHERE id = @id;

-- name: RenumberCycles :exec
-- Numbers a participant's cycles by start date, from her lowest number.
UPDATE cycle SET number = ranked.number
FROM (
    SELECT own.id, (min(own.number) OVER () + row_number() OVER (ORDER BY own.start_date) - 1)::integer AS number
    FROM cycle own WHERE own.participant_id = @participant_id
) ranked
WHERE cycle.id = ranked.id AND cycle.number <> ranked.number;

-- name: RetagEntries :exec
-- Tags each of a participant's entries with the latest cycle that started on or before its date.
UPDATE entry SET cycle_id = tagged.cycle_id
FROM (
    SELECT own.id, (
        SELECT cycle.id FROM cycle
        WHERE cycle.participant_id = own.participant_id AND cycle.start_date <= own.date
        ORDER BY cycle.start_date DESC LIMIT 1
    ) AS cycle_id
    FROM entry own WHERE own.participant_id = @participant_id
) tagged
WHERE entry.id = tagged.id AND entry.cycle_id IS DISTINCT FROM tagged.cycle_id;

-- name: HasCycleSubmittedSurvey :one
SELECT EXISTS (SELECT FROM survey WHERE cycle_id = @cycle_id AND status = 'submitted');
