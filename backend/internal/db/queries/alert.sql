-- name: LockSourceAlerts :many
SELECT * FROM alert WHERE entry_id = @entry_id OR reading_id = @reading_id ORDER BY opened_at FOR UPDATE;

-- name: InsertAlert :one
INSERT INTO alert (participant_id, entry_id, reading_id, urgency, max_grade, causes, opened_at, updated_at)
VALUES (@participant_id, @entry_id, @reading_id, @urgency, @max_grade, @causes, @now, @now)
RETURNING *;

-- name: UpgradeAlert :one
UPDATE alert
SET urgency = @urgency, max_grade = greatest(max_grade, @max_grade::integer), causes = @causes,
    version = version + 1, updated_at = @now
WHERE id = @id
RETURNING *;

-- name: ListCareTeamEmails :many
SELECT account.email
FROM care_team_member member JOIN account ON account.id = member.account_id
WHERE member.participant_id = @participant_id AND account.deactivated_at IS NULL
ORDER BY account.email;

-- name: ListEscalationEmails :many
SELECT account.email FROM participant JOIN account ON account.site_id = participant.site_id
WHERE participant.id = @participant_id AND account.role = 'coordinator' AND account.deactivated_at IS NULL
UNION
SELECT lower(site.on_call_email) FROM participant JOIN site ON site.id = participant.site_id
WHERE participant.id = @participant_id AND site.on_call_email <> '';

-- name: ListOverdueAlertIDs :many
SELECT alert_id FROM alert_escalation WHERE due_at <= @now ORDER BY due_at;

-- name: EscalateAlertIfOverdue :one
UPDATE alert SET escalated_at = @now::timestamptz, escalation_count = escalation_count + 1
WHERE id = @id AND EXISTS (SELECT FROM alert_escalation WHERE alert_id = @id AND due_at <= @now::timestamptz)
RETURNING *;

-- name: LockAlert :one
SELECT * FROM alert WHERE id = @id FOR UPDATE;

-- name: AcknowledgeAlert :exec
UPDATE alert
SET status = 'acknowledged', acknowledged_by = @account_id::uuid, acknowledged_at = @now::timestamptz,
    updated_at = @now::timestamptz, outcome = @outcome::text, note = @note
WHERE id = @id;

-- name: CountOpenAlerts :one
-- The inbox tests a coordinator's access by site, because a join with staff_participant would read
-- all of the site's participants.
SELECT count(*)::integer FROM alert
WHERE alert.site_id = @site_id AND alert.status = 'open'
  AND (@is_coordinator::boolean OR alert.participant_id = ANY(ARRAY(
      SELECT participant_id FROM staff_participant WHERE account_id = @account_id::uuid
  )));

-- name: ListOpenAlertIDs :many
SELECT alert.id FROM alert
WHERE alert.site_id = @site_id AND alert.status = 'open'
  AND (@is_coordinator::boolean OR alert.participant_id = ANY(ARRAY(
      SELECT participant_id FROM staff_participant WHERE account_id = @account_id::uuid
  )))
ORDER BY alert.urgency, alert.opened_at, alert.id
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListAcknowledgedAlertIDs :many
-- These accumulate, so a clinician's are read by participant, not filtered from all of the site's.
WITH own_alert AS MATERIALIZED (
    SELECT alert.id, alert.acknowledged_at FROM alert
    WHERE NOT @is_coordinator::boolean AND alert.status = 'acknowledged'
      AND alert.participant_id = ANY(ARRAY(SELECT participant_id FROM staff_participant WHERE account_id = @account_id::uuid))
), site_alert AS (
    SELECT alert.id, alert.acknowledged_at FROM alert
    WHERE @is_coordinator::boolean AND alert.site_id = @site_id AND alert.status = 'acknowledged'
    ORDER BY alert.acknowledged_at DESC, alert.id DESC
    LIMIT sqlc.arg(row_offset)::integer + sqlc.arg(row_limit)::integer
)
SELECT visible.id FROM (SELECT * FROM own_alert UNION ALL SELECT * FROM site_alert) visible
ORDER BY visible.acknowledged_at DESC, visible.id DESC
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListAcknowledgeSeconds :many
SELECT extract(epoch FROM acknowledged_at - opened_at)::integer FROM alert WHERE id = ANY(@ids::uuid[]);

-- name: ListParticipantAlertIDs :many
SELECT id FROM alert WHERE participant_id = @participant_id AND status = @status
ORDER BY acknowledged_at DESC, urgency, opened_at, id
LIMIT @row_limit::integer OFFSET @row_offset::integer;

-- name: ListAlertDetails :many
SELECT sqlc.embed(alert), sqlc.embed(participant), entry.items AS entry_items,
       coalesce(entry.date, get_local_date(alert.opened_at, participant.time_zone))::date AS date,
       coalesce((SELECT due_at FROM alert_escalation WHERE alert_id = alert.id), alert.opened_at)::timestamptz AS escalates_at,
       staff.name AS staff_name
FROM alert
JOIN participant ON participant.id = alert.participant_id
LEFT JOIN entry ON entry.id = alert.entry_id
LEFT JOIN account staff ON staff.id = alert.acknowledged_by
WHERE alert.id = ANY(@ids::uuid[])
ORDER BY array_position(@ids::uuid[], alert.id);

-- name: ListRepeatedAlerts :many
-- For each open alert, the latest acknowledged one with a shared cause on its date or the day before.
SELECT DISTINCT ON (alert.id) alert.id AS repeat_id, sqlc.embed(earlier), staff.name AS staff_name,
       coalesce(earlier_entry.date, get_local_date(earlier.opened_at, participant.time_zone))::date AS date
FROM alert
JOIN participant ON participant.id = alert.participant_id
JOIN alert earlier ON earlier.participant_id = alert.participant_id AND earlier.status = 'acknowledged'
JOIN account staff ON staff.id = earlier.acknowledged_by
LEFT JOIN entry ON entry.id = alert.entry_id
LEFT JOIN entry earlier_entry ON earlier_entry.id = earlier.entry_id
WHERE alert.id = ANY(@ids::uuid[]) AND alert.status = 'open'
  AND coalesce(entry.date, get_local_date(alert.opened_at, participant.time_zone))
      - coalesce(earlier_entry.date, get_local_date(earlier.opened_at, participant.time_zone)) IN (0, 1)
  AND EXISTS (
      SELECT FROM jsonb_path_query(earlier.causes, '$[*].key') AS cause_key
      WHERE jsonb_path_query_array(alert.causes, '$[*].key') @> cause_key
  )
ORDER BY alert.id, earlier.acknowledged_at DESC;

-- name: ListPendingPhotoIDs :many
SELECT unnest(@ids::uuid[])::uuid AS id
EXCEPT
SELECT photo.id FROM photo WHERE photo.id = ANY(@ids::uuid[]) AND photo.participant_id = @participant_id;
