-- name: IncrementSignInAttempts :one
INSERT INTO sign_in_attempts (throttle_key, attempt_count, expires_at) VALUES ($1, 1, $2)
ON CONFLICT (throttle_key) DO UPDATE SET attempt_count = sign_in_attempts.attempt_count + 1
RETURNING attempt_count;

-- name: DeleteSignInAttempts :exec
DELETE FROM sign_in_attempts WHERE throttle_key = $1;

-- name: DeleteExpiredSignInAttempts :exec
DELETE FROM sign_in_attempts WHERE expires_at <= $1;
