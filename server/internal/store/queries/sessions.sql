-- name: GetSessionAccess :one
SELECT name, active, permissions,
    EXISTS (SELECT 1 FROM sessions WHERE sessions.id = @session_id AND sessions.user_id = @user_id) AS has_session
FROM user_accounts
WHERE user_accounts.id = @user_id;

-- name: LockSessionByRefreshToken :one
SELECT * FROM sessions
WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = @token_hash) AND expires_at > @now
FOR UPDATE;

-- name: InsertSession :one
INSERT INTO sessions (user_id, created_at, expires_at) VALUES ($1, $2, $3) RETURNING *;

-- name: ExtendSession :exec
UPDATE sessions SET expires_at = $2 WHERE id = $1;

-- name: DeleteSessionByRefreshToken :exec
DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1);

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = $1;

-- name: DeleteOtherUserSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @retained_session_id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= $1;
