-- name: ListPasskeys :many
SELECT * FROM passkey WHERE account_id = @account_id ORDER BY created_at, id;

-- name: InsertPasskey :one
INSERT INTO passkey (account_id, credential_id, credential, name, created_at)
VALUES (@account_id, @credential_id, @credential, @name, @created_at)
ON CONFLICT (credential_id) DO NOTHING RETURNING *;

-- name: LockPasskeyByCredentialID :one
SELECT * FROM passkey WHERE credential_id = @credential_id FOR UPDATE;

-- name: RecordPasskeyUse :exec
UPDATE passkey SET credential = @credential, last_used_at = @now::timestamptz WHERE id = @id;

-- name: DeletePasskey :one
DELETE FROM passkey WHERE id = @id AND account_id = @account_id RETURNING *;

-- name: InsertPasskeyChallenge :one
INSERT INTO passkey_challenge (account_id, session_data, expires_at)
VALUES (@account_id, @session_data, @expires_at) RETURNING id;

-- name: ConsumePasskeyChallenge :one
DELETE FROM passkey_challenge
WHERE id = @id AND account_id IS NOT DISTINCT FROM sqlc.narg(account_id)::uuid AND expires_at > @now
RETURNING session_data;

-- name: DeleteExpiredPasskeyChallenges :exec
DELETE FROM passkey_challenge WHERE expires_at <= @now;
