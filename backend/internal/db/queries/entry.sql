-- name: LockDiary :one
-- Serialises one participant's saves, and reads her site's temperature limits.
SELECT site.high_temperature_celsius, site.low_temperature_celsius
FROM participant JOIN site ON site.id = participant.site_id
WHERE participant.id = @participant_id
FOR NO KEY UPDATE OF participant;

-- name: GetEntryReceipt :one
SELECT revision.entry_id, revision.urgency
FROM entry_revision revision JOIN entry ON entry.id = revision.entry_id
WHERE revision.id = @revision_id AND entry.participant_id = @participant_id;

-- name: GetEntryByDate :one
SELECT * FROM entry WHERE participant_id = @participant_id AND date = @date;

-- name: StoreRevision :exec
-- Appends a revision and makes it the entry's current one.
WITH saved AS (
    INSERT INTO entry (
        id, participant_id, date, cycle_id, revision_id, revision_count, catalogue_version,
        items, emotion_temp, max_grade, urgency, recorded_at, received_at
    ) VALUES (
        @entry_id, @participant_id, @date,
        (SELECT cycle.id FROM cycle
         WHERE cycle.participant_id = @participant_id AND cycle.start_date <= @date
         ORDER BY cycle.start_date DESC LIMIT 1),
        @revision_id, 1, @catalogue_version, @items, @emotion_temp, @max_grade, @urgency, @recorded_at, @received_at
    )
    ON CONFLICT (participant_id, date) DO UPDATE SET
        revision_id = excluded.revision_id, revision_count = entry.revision_count + 1,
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
