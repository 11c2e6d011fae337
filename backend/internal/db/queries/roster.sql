-- name: ListRosterRows :many
-- Without a search, only the page's rows are joined to their participants.
WITH matched AS (
    SELECT roster_row.id, roster_row.participant_code FROM roster_row
    LEFT JOIN participant searched
        ON searched.participant_code = roster_row.participant_code AND searched.status <> 'rejected' AND @search::text <> ''
    WHERE roster_row.site_id = @site_id
      AND (@search = '' OR strpos(lower(roster_row.participant_code || ' ' || coalesce(searched.name, roster_row.name)), lower(@search)) > 0)
), page AS (
    SELECT id FROM matched ORDER BY participant_code LIMIT @row_limit::int OFFSET @row_offset::int
)
SELECT roster_row.id, roster_row.participant_code, roster_row.birth_date,
       coalesce(participant.name, roster_row.name) AS name, coalesce(participant.phone, roster_row.phone) AS phone,
       participant.id AS participant_id, participant.status, (SELECT count(*) FROM matched)::int AS total_count
FROM page
JOIN roster_row ON roster_row.id = page.id
LEFT JOIN participant ON participant.participant_code = roster_row.participant_code AND participant.status <> 'rejected'
ORDER BY roster_row.participant_code;

-- name: LockRosterRow :one
SELECT * FROM roster_row WHERE id = @id AND site_id = @site_id FOR UPDATE;

-- name: LockRosterRowsByCode :exec
SELECT FROM roster_row WHERE site_id = @site_id AND participant_code = ANY (@participant_codes::text[]) FOR UPDATE;

-- name: ListRosterRowsByCode :many
SELECT sqlc.embed(roster_row), EXISTS (
    SELECT FROM participant WHERE participant.participant_code = roster_row.participant_code AND status <> 'rejected'
) AS is_claimed
FROM roster_row WHERE roster_row.participant_code = ANY (@participant_codes::text[]);

-- name: IsRosterCodeClaimed :one
SELECT EXISTS (SELECT FROM participant WHERE participant_code = @participant_code AND status <> 'rejected');

-- name: CreateRosterRow :one
INSERT INTO roster_row (site_id, participant_code, birth_date, name, phone)
VALUES (@site_id, @participant_code, @birth_date, @name, @phone) RETURNING id;

-- name: UpdateRosterRow :exec
UPDATE roster_row SET participant_code = @participant_code, birth_date = @birth_date, name = @name, phone = @phone
WHERE id = @id;

-- name: DeleteRosterRow :exec
DELETE FROM roster_row WHERE id = @id;

-- name: UpsertRosterRows :execrows
-- Another site's row is left alone, and so is missing from the count.
INSERT INTO roster_row (site_id, participant_code, birth_date, name, phone)
SELECT @site_id, unnest(@participant_codes::text[]), unnest(@birth_dates::date[]), unnest(@names::text[]), unnest(@phones::text[])
ON CONFLICT (participant_code) DO UPDATE SET birth_date = excluded.birth_date, name = excluded.name, phone = excluded.phone
WHERE roster_row.site_id = excluded.site_id;
