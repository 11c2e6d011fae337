-- name: FindRosterRow :one
SELECT * FROM roster_row WHERE participant_code = @participant_code AND birth_date = @birth_date FOR SHARE;

-- name: UpsertApplicant :one
-- A rejected applicant applies again on her existing row.
INSERT INTO participant (
    account_id, site_id, participant_code, birth_date, name, phone, status, status_changed_at,
    time_zone, privacy_notice_version, privacy_accepted_at, enrolled_at
) VALUES (
    @account_id, @site_id, @participant_code, @birth_date, @name, @phone, 'pending', @now,
    @time_zone, @privacy_notice_version, @now, @now
)
ON CONFLICT (account_id) DO UPDATE SET
    site_id = excluded.site_id, participant_code = excluded.participant_code,
    birth_date = excluded.birth_date, name = excluded.name, phone = excluded.phone,
    status = 'pending', status_reason = '', status_changed_at = excluded.status_changed_at,
    time_zone = excluded.time_zone, privacy_notice_version = excluded.privacy_notice_version,
    privacy_accepted_at = excluded.privacy_accepted_at, enrolled_at = excluded.enrolled_at
WHERE participant.status = 'rejected'
RETURNING id;

-- name: ListEnrolments :many
-- Only the page's participants are read whole.
WITH matched AS (
    SELECT participant.id, participant_code, status_changed_at,
           CASE WHEN @group_name::text = 'waiting' THEN coalesce(withdrawal_requested_at, enrolled_at) END AS waiting_since
    FROM participant
    LEFT JOIN account searched ON searched.id = participant.account_id AND @search::text <> ''
    WHERE participant.site_id = @site_id
      AND CASE WHEN @group_name = 'waiting' THEN status = 'pending' OR withdrawal_requested_at IS NOT NULL
               ELSE status = @group_name END
      AND (@search = '' OR strpos(lower(concat_ws(' ', participant_code, participant.name, searched.email)), lower(@search)) > 0)
), page AS (
    SELECT * FROM matched ORDER BY waiting_since, status_changed_at DESC, participant_code, id
    LIMIT @row_limit::int OFFSET @row_offset::int
)
SELECT sqlc.embed(participant), account.email, (SELECT count(*) FROM matched)::int AS total_count
FROM page
JOIN participant ON participant.id = page.id
JOIN account ON account.id = participant.account_id
ORDER BY page.waiting_since, page.status_changed_at DESC, page.participant_code, page.id;

-- name: CountEnrolments :one
SELECT count(*) FILTER (WHERE status = 'pending' OR withdrawal_requested_at IS NOT NULL)::int AS waiting,
       count(*) FILTER (WHERE status = 'active')::int AS active,
       count(*) FILTER (WHERE status = 'suspended')::int AS suspended,
       count(*) FILTER (WHERE status = 'withdrawn')::int AS withdrawn,
       count(*) FILTER (WHERE status = 'completed')::int AS completed,
       count(*) FILTER (WHERE status = 'rejected')::int AS rejected
FROM participant WHERE site_id = @site_id;

-- name: LockEnrolment :one
SELECT * FROM participant WHERE id = @id AND site_id = @site_id FOR NO KEY UPDATE;

-- name: SetEnrolmentStatus :exec
UPDATE participant
SET status = @status, status_reason = @status_reason, status_changed_at = @now,
    approved_at = coalesce(approved_at, CASE WHEN @status = 'active' THEN @now::timestamptz END)
WHERE id = @id;

-- name: DeleteApplicantSchedule :one
WITH deleted_event AS (DELETE FROM scheduled_event WHERE scheduled_event.participant_id = @participant_id RETURNING 1),
     deleted_series AS (DELETE FROM event_series WHERE event_series.participant_id = @participant_id),
     deleted_survey AS (DELETE FROM survey WHERE survey.participant_id = @participant_id),
     deleted_cycle AS (DELETE FROM cycle WHERE cycle.participant_id = @participant_id RETURNING 1)
SELECT (SELECT count(*) FROM deleted_cycle)::int AS cycle_count, (SELECT count(*) FROM deleted_event)::int AS event_count;

-- name: InsertWithdrawalRequest :execrows
INSERT INTO withdrawal_request (id, participant_id, note, recorded_at, received_at)
VALUES (@id, @participant_id, @note, @recorded_at, @received_at)
ON CONFLICT (id) DO NOTHING;

-- name: GetWithdrawalRequestOwner :one
SELECT participant_id FROM withdrawal_request WHERE id = @id;

-- name: OpenWithdrawalRequest :exec
-- A further request keeps the first one's position in the queue.
UPDATE participant
SET withdrawal_requested_at = coalesce(withdrawal_requested_at, @now::timestamptz),
    withdrawal_request_note = coalesce(nullif(@note::text, ''), withdrawal_request_note)
WHERE id = @id;

-- name: CloseWithdrawalRequest :exec
UPDATE participant SET withdrawal_requested_at = NULL, withdrawal_request_note = '' WHERE id = @id;
