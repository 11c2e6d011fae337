-- name: UpsertSignInCode :exec
INSERT INTO sign_in_code (email, code_hash, expires_at) VALUES (@email, @code_hash, @expires_at)
ON CONFLICT (email) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountSignInAttempt :one
UPDATE sign_in_code SET attempt_count = attempt_count + 1 WHERE email = @email RETURNING *;

-- name: ConsumeSignInCode :execrows
DELETE FROM sign_in_code WHERE email = @email AND code_hash = @code_hash;

-- name: GetAccountByEmail :one
SELECT * FROM account WHERE email = @email;

-- name: GetAccount :one
SELECT * FROM account WHERE id = @id;

-- name: CreateAccount :one
INSERT INTO account (email, role, name, site_id) VALUES (@email, @role, @name, @site_id) RETURNING *;

-- name: GetParticipantByAccount :one
SELECT * FROM participant WHERE account_id = @account_id;

-- name: GetParticipant :one
SELECT * FROM participant WHERE id = @id;

-- name: GetSite :one
SELECT * FROM site WHERE id = @id;

-- name: ListAbsencesSince :many
SELECT * FROM absence WHERE participant_id = @participant_id AND end_date >= @since ORDER BY start_date;

-- name: CreateSession :one
INSERT INTO session (account_id, client, created_at, expires_at)
VALUES (@account_id, @client, @created_at, @expires_at) RETURNING id;

-- name: DeleteSession :exec
DELETE FROM session WHERE id = @id;

-- name: DeleteAccountSessions :exec
DELETE FROM session WHERE account_id = @account_id;

-- name: DeleteExpiredCredentials :exec
WITH sessions AS (DELETE FROM session WHERE session.expires_at < @now),
     codes AS (DELETE FROM sign_in_code WHERE sign_in_code.expires_at < @now)
DELETE FROM rate_counter WHERE rate_counter.expires_at < @now;
