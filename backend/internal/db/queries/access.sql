-- name: ListSessionPrincipals :many
-- The subquery in unnest lets PostgreSQL cache one plan, and LIMIT keeps it on index lookups.
SELECT principal.* FROM unnest((SELECT @session_ids::uuid[])) AS requested_id, LATERAL (
    SELECT session.id AS session_id, session.client, session.expires_at, account.id AS account_id, account.role,
           account.site_id AS staff_site_id, participant.site_id AS participant_site_id,
           participant.id AS participant_id, participant.status, participant.time_zone
    FROM session
    JOIN account ON account.id = session.account_id
    LEFT JOIN participant ON participant.account_id = account.id
    WHERE session.id = requested_id AND session.expires_at > @now AND account.deactivated_at IS NULL
    LIMIT 1
) principal;

-- name: RenewSession :exec
UPDATE session SET expires_at = @expires_at WHERE id = @id;

-- name: SetParticipantTimeZone :execrows
UPDATE participant SET time_zone = @time_zone WHERE id = @id AND time_zone <> @time_zone;

-- name: CanStaffSeeParticipant :one
SELECT EXISTS (
    SELECT FROM staff_participant WHERE account_id = @account_id AND participant_id = @participant_id
);

-- name: IncrementRateCounter :one
INSERT INTO rate_counter (key, attempt_count, expires_at) VALUES (@key, 1, @expires_at)
ON CONFLICT (key) DO UPDATE SET
    attempt_count = CASE WHEN rate_counter.expires_at <= @now THEN 1 ELSE rate_counter.attempt_count + 1 END,
    expires_at = CASE WHEN rate_counter.expires_at <= @now THEN excluded.expires_at ELSE rate_counter.expires_at END
RETURNING attempt_count;
