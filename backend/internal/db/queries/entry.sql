-- name: LockDiaries :exec
-- Orders saves against each other and against a change of cycles; the sort prevents deadlocks. Here and
-- below, an array is in a subquery so that PostgreSQL caches one plan instead of planning for each length.
SELECT (SELECT true FROM participant WHERE participant.id = sorted.participant_id FOR NO KEY UPDATE)
FROM (SELECT unnest((SELECT @participant_ids::uuid[])) AS participant_id ORDER BY 1) sorted;

-- name: ListSaveStates :many
-- For each save: the site's limits, whether its revision exists, and its date's entry or NULL. Scalar
-- subqueries stay index lookups, even in a plan that was cached while the tables were small.
SELECT save.participant_id::uuid AS participant_id, site.high_temperature_celsius, site.low_temperature_celsius,
       ((SELECT id FROM entry_revision WHERE entry_revision.id = save.revision_id) IS NOT NULL)::boolean AS is_repeat,
       (SELECT to_jsonb(entry) FROM entry WHERE entry.participant_id = save.participant_id AND entry.date = save.date)::jsonb AS entry
FROM (
    SELECT unnest((SELECT @site_ids::uuid[])) AS site_id, unnest((SELECT @participant_ids::uuid[])) AS participant_id,
           unnest((SELECT @dates::date[])) AS date, unnest((SELECT @revision_ids::uuid[])) AS revision_id
) save
JOIN site ON site.id = save.site_id;

-- name: GetEntryReceipt :one
SELECT revision.entry_id, revision.urgency
FROM entry_revision revision JOIN entry ON entry.id = revision.entry_id
WHERE revision.id = @revision_id AND entry.participant_id = @participant_id;

-- name: StoreRevisions :exec
-- Appends revisions, a JSON array of entry.revisionRow, and makes each entry's last one current.
WITH saved AS (
    INSERT INTO entry (
        id, participant_id, date, cycle_id, revision_id, revision_count, catalogue_version,
        items, emotion_temp, max_grade, urgency, recorded_at, received_at
    )
    SELECT DISTINCT ON (r.entry_id) r.entry_id, r.participant_id, r.date,
           (SELECT cycle.id FROM cycle
            WHERE cycle.participant_id = r.participant_id AND cycle.start_date <= r.date
            ORDER BY cycle.start_date DESC LIMIT 1),
           r.id, r.number, r.catalogue_version, r.items, r.emotion_temp, r.max_grade, r.urgency, r.recorded_at, @received_at::timestamptz
    FROM jsonb_to_recordset(@revisions::jsonb) AS r (
        entry_id uuid, participant_id uuid, date date, id uuid, number integer, catalogue_version integer,
        items jsonb, emotion_temp integer, max_grade integer, urgency text, recorded_at timestamptz
    )
    ORDER BY r.entry_id, r.number DESC
    ON CONFLICT (participant_id, date) DO UPDATE SET
        revision_id = excluded.revision_id, revision_count = excluded.revision_count,
        catalogue_version = excluded.catalogue_version, items = excluded.items,
        emotion_temp = coalesce(excluded.emotion_temp, entry.emotion_temp),
        max_grade = excluded.max_grade, urgency = excluded.urgency,
        recorded_at = excluded.recorded_at, received_at = excluded.received_at
)
INSERT INTO entry_revision (
    id, entry_id, number, base_revision_id, is_merge, is_partial, catalogue_version, items, emotion_temp,
    urgency, recorded_at, utc_offset_minutes, time_zone, received_at, is_late, clock_skew_seconds
)
SELECT r.id, r.entry_id, r.number, r.base_revision_id, r.is_merge, r.is_partial, r.catalogue_version, r.items, r.emotion_temp,
       r.urgency, r.recorded_at, r.utc_offset_minutes, r.time_zone, @received_at::timestamptz, r.is_late, r.clock_skew_seconds
FROM jsonb_populate_recordset(NULL::entry_revision, @revisions::jsonb) AS r;

-- name: ListOwnEntries :many
SELECT sqlc.embed(entry), alert.status AS alert_status, alert.acknowledged_at AS alert_acknowledged_at
FROM entry
LEFT JOIN alert ON alert.id = (
    SELECT latest.id FROM alert latest WHERE latest.entry_id = entry.id
    ORDER BY latest.status = 'open' DESC, latest.acknowledged_at DESC LIMIT 1
)
WHERE entry.participant_id = @participant_id AND entry.date < coalesce(sqlc.narg(before)::date, 'infinity')
ORDER BY entry.date DESC
LIMIT @row_limit::integer;
