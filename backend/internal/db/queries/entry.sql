-- name: LockDiary :exec
-- Orders a save against a change of the participant's cycles.
SELECT FROM participant WHERE id = @participant_id FOR NO KEY UPDATE;

-- name: GetSaveState :one
-- Everything that a save reads: the site's limits, whether the revision exists, and the date's entry.
SELECT site.high_temperature_celsius, site.low_temperature_celsius,
       EXISTS (SELECT FROM entry_revision WHERE entry_revision.id = @revision_id) AS is_repeat,
       entry.id AS entry_id, entry.revision_id, entry.revision_count, entry.catalogue_version,
       entry.items, entry.emotion_temp
FROM site
LEFT JOIN entry ON entry.participant_id = @participant_id AND entry.date = @date
WHERE site.id = @site_id;

-- name: GetEntryReceipt :one
SELECT revision.entry_id, revision.urgency
FROM entry_revision revision JOIN entry ON entry.id = revision.entry_id
WHERE revision.id = @revision_id AND entry.participant_id = @participant_id;

-- name: StoreRevision :exec
-- Appends a revision and makes it the entry's current one. If another save has taken
-- revision_number, the statement fails on entry_revision's unique constraint.
WITH saved AS (
    INSERT INTO entry (
        id, participant_id, date, cycle_id, revision_id, revision_count, catalogue_version,
        items, emotion_temp, max_grade, urgency, recorded_at, received_at
    ) VALUES (
        @entry_id, @participant_id, @date,
        (SELECT cycle.id FROM cycle
         WHERE cycle.participant_id = @participant_id AND cycle.start_date <= @date
         ORDER BY cycle.start_date DESC LIMIT 1),
        @revision_id, @revision_number, @catalogue_version, @items, @emotion_temp, @max_grade, @urgency, @recorded_at, @received_at
    )
    ON CONFLICT (participant_id, date) DO UPDATE SET
        revision_id = excluded.revision_id, revision_count = excluded.revision_count,
        catalogue_version = excluded.catalogue_version, items = excluded.items,
        emotion_temp = coalesce(excluded.emotion_temp, entry.emotion_temp),
        max_grade = excluded.max_grade, urgency = excluded.urgency,
        recorded_at = excluded.recorded_at, received_at = excluded.received_at
    RETURNING entry.id, entry.revision_count
)
INSERT INTO entry_revision (
    id, entry_id, number, base_revision_id, is_merge, is_partial, catalogue_version, items, emotion_temp,
    urgency, recorded_at, utc_offset_minutes, time_zone, received_at, is_late, clock_skew_seconds
)
SELECT @revision_id, saved.id, saved.revision_count, @base_revision_id, @is_merge, @is_partial,
       @catalogue_version, @items, @emotion_temp, @urgency, @recorded_at, @utc_offset_minutes,
       @time_zone, @received_at, @is_late, @clock_skew_seconds
FROM saved;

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
