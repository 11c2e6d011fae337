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
