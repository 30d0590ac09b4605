-- name: GetUserAccount :one
SELECT * FROM user_accounts WHERE id = $1;

-- name: GetCredentials :one
SELECT id, password_hash FROM users WHERE email = $1;

-- name: SearchUserAccounts :many
SELECT * FROM user_accounts
WHERE (lower(name), id) > (lower(@after_name::text), @after_id::uuid)
    AND (name ILIKE @search_pattern::text OR email ILIKE @search_pattern::text)
    AND NOT (active AND @is_disabled_only::boolean)
ORDER BY lower(name), id
LIMIT @row_limit;

-- name: SearchUserIDs :many
SELECT id FROM users WHERE name ILIKE @search_pattern::text;

-- name: ListActiveUserAccounts :many
SELECT * FROM user_accounts WHERE active ORDER BY id;

-- name: ListActiveUserPermissions :many
SELECT id, permissions FROM user_accounts WHERE active ORDER BY id;

-- name: CountAdministrators :one
-- An administrator who cannot sign in does not count.
SELECT count(*) FROM user_accounts
WHERE active AND has_password AND 'manage_users' = ANY (permissions);

-- name: InsertUser :one
INSERT INTO users (name, email, phone, profile_id, password_hash, created_at)
VALUES ($1, $2, $3, $4, $5, $6)
RETURNING id;

-- name: UpdateUser :exec
UPDATE users SET name = $2, email = $3, phone = $4, profile_id = $5, active = $6 WHERE id = $1;

-- name: UpdatePasswordHash :exec
UPDATE users SET password_hash = @password_hash::text WHERE id = @id;

-- name: LockPasswordHash :one
-- Blocks a concurrent UpdatePasswordHash until the transaction ends.
SELECT password_hash FROM users WHERE id = $1 FOR SHARE;

-- name: ListPeopleByID :many
SELECT id, name, phone, active FROM users WHERE id = ANY(@ids::uuid[]);

-- name: ListPermitAssignees :many
SELECT id, name, active FROM users WHERE id = ANY(@ids::uuid[]) ORDER BY lower(name);
