-- name: InsertCall :execrows
INSERT INTO call (id, participant_id, direction, staff_id, mode, status, created_at)
VALUES (@id, @participant_id, @direction, @staff_id, @mode, 'ringing', @created_at)
ON CONFLICT DO NOTHING;

-- name: LockCall :exec
SELECT FROM call WHERE id = @id FOR UPDATE;

-- name: GetCall :one
SELECT * FROM call_detail WHERE id = @id;

-- name: LockOpenCall :one
SELECT id FROM call WHERE participant_id = @participant_id AND status IN ('ringing', 'active') FOR UPDATE;

-- name: SetCallRoom :exec
UPDATE call SET room_name = @room_name, room_url = @room_url WHERE id = @id;

-- name: MarkCallDelivered :exec
UPDATE call SET ring_delivered_at = @now::timestamptz WHERE id = @id;

-- name: AnswerCall :exec
UPDATE call SET status = 'active', staff_id = @staff_id, started_at = @now::timestamptz,
                ring_delivered_at = coalesce(ring_delivered_at, @now::timestamptz)
WHERE id = @id;

-- name: SwitchCallToVoice :exec
UPDATE call SET mode = 'voice' WHERE id = @id;

-- name: FinishCall :exec
UPDATE call SET status = @status, miss_reason = @miss_reason, ended_at = @now::timestamptz WHERE id = @id;

-- name: ResolveMissedCalls :execrows
UPDATE call SET resolved_at = @now::timestamptz, resolved_by = @resolved_by
WHERE participant_id = @participant_id AND status = 'missed' AND resolved_at IS NULL
  AND direction = ANY (@directions::text[]) AND created_at <= @created_until;

-- name: ListOpenCalls :many
SELECT * FROM call_detail
WHERE status IN ('ringing', 'active') AND room_name <> '' AND (
    patient_account_id = @account_id::uuid
    OR staff_id = @account_id::uuid
    OR (staff_id IS NULL AND EXISTS (
        SELECT FROM care_team_member member
        WHERE member.participant_id = call_detail.participant_id AND member.account_id = @account_id::uuid
    ))
)
ORDER BY created_at, id;

-- name: GetLatestUnresolvedCall :one
SELECT * FROM call_detail
WHERE participant_id = @participant_id AND direction = @direction
  AND status = 'missed' AND resolved_at IS NULL AND miss_reason <> 'declined'
ORDER BY created_at DESC LIMIT 1;

-- name: ListParticipantCalls :many
SELECT * FROM call_detail
WHERE call_detail.participant_id = @participant_id AND (
    sqlc.narg(before_id)::uuid IS NULL
    OR (call_detail.created_at, call_detail.id) < (SELECT call.created_at, call.id FROM call WHERE call.id = sqlc.narg(before_id)::uuid)
)
ORDER BY call_detail.created_at DESC, call_detail.id DESC LIMIT @row_limit;
