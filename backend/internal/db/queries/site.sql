-- name: CreateTrial :one
INSERT INTO trial (registry_id, title, overall_status, fetched_at)
VALUES (@registry_id, @title, @overall_status, @fetched_at) RETURNING id;

-- name: GetSiteTrial :one
SELECT trial.* FROM trial JOIN site ON site.trial_id = trial.id WHERE site.id = @site_id;

-- name: ListSiteTrials :many
SELECT * FROM trial ORDER BY registry_id;

-- name: UpdateSiteTrial :exec
UPDATE trial SET registry_id = @registry_id, title = @title, overall_status = @overall_status, fetched_at = @fetched_at
WHERE id = @id;

-- name: CreateSite :one
INSERT INTO site (trial_id, name, time_zone, is_lead)
VALUES (@trial_id, @name, @time_zone, NOT EXISTS (SELECT FROM site WHERE site.trial_id = @trial_id))
RETURNING id;

-- name: ListTrialSiteIDs :many
SELECT id FROM site WHERE trial_id = @trial_id ORDER BY id;

-- name: GetSiteTimeZone :one
SELECT time_zone FROM site WHERE id = @site_id;

-- name: LockSiteSettings :one
SELECT * FROM site WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateSiteDetails :exec
UPDATE site SET name = @name, time_zone = @time_zone WHERE id = @id;

-- name: UpdateSiteContacts :exec
UPDATE site
SET staff_name = @staff_name, staff_phone = @staff_phone, staff_email = @staff_email, urgent_phone = @urgent_phone,
    emergency_phone = @emergency_phone, crisis_phone = @crisis_phone, staffed_hours = @staffed_hours
WHERE id = @id;

-- name: UpdateSiteAlertSettings :exec
UPDATE site
SET high_temperature_celsius = @high_temperature_celsius, low_temperature_celsius = @low_temperature_celsius,
    high_systolic = @high_systolic, high_diastolic = @high_diastolic, low_systolic = @low_systolic,
    high_pulse = @high_pulse, on_call_email = @on_call_email, urgent_escalation_minutes = @urgent_escalation_minutes,
    emergency_escalation_minutes = @emergency_escalation_minutes
WHERE id = @id;

-- name: UpdateSiteContentApproval :exec
UPDATE site SET content_approver_name = @content_approver_name, content_approved_on = @content_approved_on WHERE id = @id;

-- name: ListSiteStaff :many
WITH membership AS (
    SELECT member.account_id, member.is_cover, participant.status,
           count(*) OVER (PARTITION BY member.participant_id) AS team_size
    FROM care_team_member member
    JOIN participant ON participant.id = member.participant_id
    WHERE participant.site_id = @site_id::uuid
)
SELECT sqlc.embed(account),
       count(*) FILTER (WHERE membership.status IN ('active', 'suspended'))::int AS participant_count,
       count(*) FILTER (WHERE membership.status = 'active' AND membership.team_size = 1)::int AS sole_participant_count,
       count(*) FILTER (WHERE membership.is_cover)::int AS cover_count
FROM account
LEFT JOIN membership ON membership.account_id = account.id
WHERE account.site_id = @site_id::uuid
GROUP BY account.id
ORDER BY account.deactivated_at IS NOT NULL, account.name, account.id;

-- name: GetSiteStaffMember :one
SELECT * FROM account WHERE id = @id AND site_id = @site_id::uuid;

-- name: ListActiveStaffIDs :many
SELECT id FROM account WHERE site_id = @site_id::uuid AND role = @role AND deactivated_at IS NULL;

-- name: SetAccountName :exec
UPDATE account SET name = @name WHERE id = @id;

-- name: SetAccountEmail :exec
UPDATE account SET email = @email WHERE id = @id;

-- name: SetAccountDeactivatedAt :exec
UPDATE account SET deactivated_at = @deactivated_at WHERE id = @id;

-- name: ReleaseUnenrolledAddress :many
-- Deactivates the account that holds an address, if it is a patient's with no claim on the roster.
UPDATE account SET email = account.id || '@released.invalid', deactivated_at = @now::timestamptz
WHERE account.email = @email AND account.role = 'patient'
  AND NOT EXISTS (SELECT FROM participant WHERE participant.account_id = account.id AND status <> 'rejected')
RETURNING account.id;

-- name: ListCareTeamClinicians :many
SELECT account.id, account.name, account.email, member.is_cover
FROM care_team_member member
JOIN account ON account.id = member.account_id
WHERE member.participant_id = @participant_id
ORDER BY account.name, account.id;

-- name: ReplaceCareTeam :exec
WITH removed AS (
    DELETE FROM care_team_member WHERE participant_id = @participant_id AND account_id <> ALL (@account_ids::uuid[])
)
INSERT INTO care_team_member (participant_id, account_id)
SELECT @participant_id, unnest(@account_ids::uuid[])
ON CONFLICT DO NOTHING;

-- name: ListCareTeamsOfClinician :many
SELECT own.participant_id, own.is_cover, participant.participant_code, participant.status,
       array_agg(member.account_id ORDER BY member.account_id)::uuid[] AS account_ids
FROM care_team_member own
JOIN participant ON participant.id = own.participant_id
JOIN care_team_member member ON member.participant_id = own.participant_id
WHERE own.account_id = @account_id
GROUP BY own.participant_id, own.is_cover, participant.participant_code, participant.status
ORDER BY participant.participant_code;

-- name: JoinCareTeams :exec
-- A permanent member stays permanent.
INSERT INTO care_team_member (participant_id, account_id, is_cover)
SELECT unnest(@participant_ids::uuid[]), @account_id, @is_cover
ON CONFLICT (participant_id, account_id) DO UPDATE SET is_cover = care_team_member.is_cover AND excluded.is_cover;

-- name: LeaveCareTeams :exec
DELETE FROM care_team_member WHERE account_id = @account_id AND participant_id = ANY (@participant_ids::uuid[]);

-- name: MakeCareTeamCoverPermanent :exec
UPDATE care_team_member SET is_cover = false WHERE account_id = @account_id AND is_cover;

-- name: SetParticipantContact :exec
UPDATE participant SET name = @name, phone = @phone WHERE id = @id;

-- name: ListParticipantAbsences :many
SELECT * FROM absence WHERE participant_id = @participant_id ORDER BY start_date DESC, id;

-- name: GetAbsence :one
SELECT * FROM absence WHERE id = @id AND participant_id = @participant_id;

-- name: UpsertAbsence :exec
INSERT INTO absence (id, participant_id, start_date, end_date, reason)
VALUES (@id, @participant_id, @start_date, @end_date, @reason)
ON CONFLICT (id) DO UPDATE SET start_date = excluded.start_date, end_date = excluded.end_date, reason = excluded.reason;

-- name: DeleteAbsence :exec
DELETE FROM absence WHERE id = @id;

-- name: ListSiteStaffAccounts :many
SELECT * FROM account WHERE site_id = @site_id::uuid ORDER BY name, id;

-- name: RevokeAccountPasskeys :exec
DELETE FROM passkey WHERE account_id = @account_id;
