-- name: InsertGuidanceMedia :execrows
INSERT INTO guidance_media (site_id, id, content_type, created_at)
SELECT @site_id, unnest(@ids::text[]), unnest(@content_types::text[]), @created_at
ON CONFLICT DO NOTHING;

-- name: ListGuidanceMedia :many
SELECT id, content_type FROM guidance_media WHERE site_id = @site_id AND id = ANY(@ids::text[]);

-- name: ListPublishedGuidance :many
SELECT item.id, version.version, version.content
FROM guidance_item item
JOIN guidance_publication publication ON publication.guidance_id = item.id AND publication.ended_at IS NULL
JOIN guidance_version version ON version.guidance_id = item.id AND version.version = publication.version
WHERE item.site_id = @site_id
ORDER BY item.position, item.id;

-- name: GetPublishedGuidanceHash :one
SELECT md5(coalesce(string_agg(publication.id::text || item.id::text, ',' ORDER BY item.position, item.id), ''))::text
FROM guidance_item item
JOIN guidance_publication publication ON publication.guidance_id = item.id AND publication.ended_at IS NULL
WHERE item.site_id = @site_id;

-- name: ListGuidancePublications :many
-- Lists the publications that had not ended by @since.
SELECT item.id, version.version, version.content, publication.started_at, publication.ended_at
FROM guidance_item item
JOIN guidance_publication publication ON publication.guidance_id = item.id
JOIN guidance_version version ON version.guidance_id = item.id AND version.version = publication.version
WHERE item.site_id = @site_id AND coalesce(publication.ended_at, 'infinity') > @since::timestamptz
ORDER BY item.position, item.id;

-- name: ListGuidanceItems :many
SELECT sqlc.embed(item), version.content, version.created_at AS updated_at,
       publication.version AS published_version, approval.approver_name, approval.approved_on
FROM guidance_item item
JOIN guidance_version version ON version.guidance_id = item.id AND version.version = item.latest_version
LEFT JOIN guidance_publication publication ON publication.guidance_id = item.id AND publication.ended_at IS NULL
LEFT JOIN guidance_approval approval ON approval.guidance_id = item.id AND approval.version = item.latest_version
WHERE item.site_id = @site_id AND (sqlc.narg(id)::uuid IS NULL OR item.id = sqlc.narg(id))
ORDER BY item.position, item.id;

-- name: LockGuidanceItem :exec
SELECT id FROM guidance_item WHERE id = @id AND site_id = @site_id FOR NO KEY UPDATE;

-- name: InsertGuidanceItem :one
INSERT INTO guidance_item (site_id, position, status, latest_version)
SELECT @site_id, coalesce(max(other.position), 0) + 1, 'draft', 0 FROM guidance_item other WHERE other.site_id = @site_id
RETURNING id;

-- name: AppendGuidanceVersion :one
WITH item AS (
    UPDATE guidance_item SET latest_version = latest_version + 1 WHERE id = @guidance_id
    RETURNING id, latest_version
)
INSERT INTO guidance_version (guidance_id, version, content, created_at)
SELECT item.id, item.latest_version, @content, @created_at FROM item
RETURNING version;

-- name: SetGuidanceStatus :exec
UPDATE guidance_item SET status = @status WHERE id = @id;

-- name: EndGuidancePublication :exec
UPDATE guidance_publication SET ended_at = @ended_at::timestamptz WHERE guidance_id = @guidance_id AND ended_at IS NULL;

-- name: StartGuidancePublication :exec
INSERT INTO guidance_publication (guidance_id, version, started_at) VALUES (@guidance_id, @version, @started_at);

-- name: SetGuidancePositions :execrows
UPDATE guidance_item SET position = array_position(@ids::uuid[], id)
WHERE site_id = @site_id AND id = ANY(@ids::uuid[]);

-- name: UpsertGuidanceApproval :execrows
INSERT INTO guidance_approval (guidance_id, version, approver_name, approved_on)
SELECT item.id, item.latest_version, @approver_name, @approved_on
FROM guidance_item item
WHERE item.id = @guidance_id AND item.site_id = @site_id AND item.latest_version = @version
ON CONFLICT (guidance_id, version) DO UPDATE SET approver_name = excluded.approver_name, approved_on = excluded.approved_on;

-- name: InsertStarterGuidance :execrows
-- Publishes version 1 of each key that the site does not have.
WITH starter AS (
    SELECT unnest(@starter_keys::text[]) AS starter_key, unnest(@contents::jsonb[]) AS content
), item AS (
    INSERT INTO guidance_item (site_id, starter_key, position, status, latest_version)
    SELECT @site_id, starter.starter_key, array_position(@starter_keys::text[], starter.starter_key), 'published', 1 FROM starter
    ON CONFLICT (site_id, starter_key) DO NOTHING
    RETURNING guidance_item.id, guidance_item.starter_key
), version AS (
    INSERT INTO guidance_version (guidance_id, version, content, created_at)
    SELECT item.id, 1, starter.content, @created_at FROM item JOIN starter ON starter.starter_key = item.starter_key
    RETURNING guidance_version.guidance_id
)
INSERT INTO guidance_publication (guidance_id, version, started_at)
SELECT version.guidance_id, 1, @created_at FROM version;

-- name: WasGuidancePublished :one
SELECT EXISTS (
    SELECT FROM guidance_publication publication JOIN guidance_item item ON item.id = publication.guidance_id
    WHERE item.site_id = @site_id AND item.id = @guidance_id AND publication.version = @version
);

-- name: InsertMissionCompletion :execrows
INSERT INTO mission_completion (participant_id, date, guidance_id, guidance_version, done_at, received_at)
VALUES (@participant_id, @date, @guidance_id, @guidance_version, @done_at, @received_at)
ON CONFLICT DO NOTHING;

-- name: ListMissionCompletions :many
SELECT completion.date, completion.guidance_id, completion.guidance_version, completion.done_at, version.content
FROM mission_completion completion
JOIN guidance_version version ON version.guidance_id = completion.guidance_id AND version.version = completion.guidance_version
WHERE completion.participant_id = @participant_id AND completion.date BETWEEN @first_date AND @last_date
ORDER BY completion.date, completion.done_at, completion.guidance_id;

-- name: GetMissionContext :one
SELECT participant.site_id, participant.time_zone, site.high_temperature_celsius, site.low_temperature_celsius
FROM participant JOIN site ON site.id = participant.site_id
WHERE participant.id = @participant_id;

-- name: ListMissionEntries :many
SELECT date, catalogue_version, items FROM entry
WHERE participant_id = @participant_id AND date < coalesce(sqlc.narg(before)::date, 'infinity')
ORDER BY date DESC
LIMIT @row_limit::integer;
