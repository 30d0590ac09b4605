-- name: ListAPIKeys :many
SELECT * FROM api_key_details ORDER BY revoked_at IS NOT NULL, created_at DESC, lower(name);

-- name: GetAPIKey :one
SELECT * FROM api_key_details WHERE id = $1;

-- name: GetUnrevokedAPIKeyByHash :one
SELECT * FROM api_keys WHERE key_hash = $1 AND revoked_at IS NULL;

-- name: InsertAPIKey :one
INSERT INTO api_keys (name, key_hash, prefix, scopes, user_id, created_by, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
RETURNING id;

-- name: RecordAPIKeyUse :exec
UPDATE api_keys SET last_used_at = @now::timestamptz WHERE id = @id;

-- name: RevokeAPIKey :exec
UPDATE api_keys SET revoked_at = @now::timestamptz WHERE id = @id;
