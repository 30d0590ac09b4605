-- name: ListQualificationTypes :many
SELECT * FROM qualification_types ORDER BY lower(name);

-- name: GetQualificationType :one
SELECT * FROM qualification_types WHERE id = $1;

-- name: InsertQualificationType :one
INSERT INTO qualification_types (name, energy_types, validity_days) VALUES ($1, $2, $3) RETURNING *;

-- name: UpdateQualificationType :one
UPDATE qualification_types SET name = $2, energy_types = $3, validity_days = $4 WHERE id = $1 RETURNING *;

-- name: DeleteQualificationType :one
DELETE FROM qualification_types WHERE id = $1 RETURNING *;
