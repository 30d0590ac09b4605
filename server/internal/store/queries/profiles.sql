-- name: ListProfiles :many
SELECT *, (SELECT count(*) FROM users WHERE users.profile_id = profiles.id) AS user_count
FROM profiles
ORDER BY lower(name);

-- name: GetProfile :one
SELECT *, (SELECT count(*) FROM users WHERE users.profile_id = profiles.id) AS user_count
FROM profiles
WHERE profiles.id = $1;

-- name: GetAdministratorProfileID :one
SELECT id FROM profiles
WHERE 'manage_users' = ANY (permissions)
ORDER BY cardinality(permissions) DESC, name
LIMIT 1;

-- name: InsertProfile :one
INSERT INTO profiles (name, permissions) VALUES ($1, $2) RETURNING id;

-- name: UpdateProfile :exec
UPDATE profiles SET name = $2, permissions = $3 WHERE id = $1;

-- name: DeleteProfile :exec
DELETE FROM profiles WHERE id = $1;
