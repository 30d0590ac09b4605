-- name: UpsertAccessCode :exec
INSERT INTO access_codes (id, user_id, code_hash, expires_at) VALUES ($1, $2, $3, $4)
ON CONFLICT (id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at;

-- name: ConsumeAccessCode :one
DELETE FROM access_codes
WHERE code_hash = @code_hash AND expires_at > @now
    AND user_id = (SELECT users.id FROM users WHERE email = @email)
RETURNING user_id;

-- name: DeleteUserAccessCodes :exec
DELETE FROM access_codes WHERE user_id = $1;

-- name: DeleteExpiredAccessCodes :exec
DELETE FROM access_codes WHERE expires_at <= $1;
