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

-- name: GetAlert :one
SELECT * FROM alert WHERE id = @id;

-- name: ListCareTeamEmails :many
SELECT account.email
FROM care_team_member member JOIN account ON account.id = member.account_id
WHERE member.participant_id = @participant_id AND account.deactivated_at IS NULL
ORDER BY account.email;
