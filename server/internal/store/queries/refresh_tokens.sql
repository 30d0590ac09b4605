-- name: GetRefreshToken :one
SELECT * FROM refresh_tokens WHERE token_hash = $1;

-- name: InsertRefreshToken :exec
INSERT INTO refresh_tokens (token_hash, session_id, generation) VALUES ($1, $2, $3);

-- name: DeleteSupersededRefreshTokens :exec
DELETE FROM refresh_tokens WHERE token_hash <> $1 AND session_id = $2 AND generation <= $3;
