-- name: GetTestPoint :one
SELECT * FROM test_points WHERE id = $1;

-- name: ListTestPointsByEquipment :many
SELECT * FROM test_points WHERE equipment_id = $1 ORDER BY lower(code);

-- name: ListTestPointsByID :many
SELECT * FROM test_points WHERE id = ANY(@ids::uuid[]);

-- name: UpsertTestPoint :one
INSERT INTO test_points (
    id, energy_point_id, equipment_id, created_by, code, kind, method,
    expected_value, unit, tolerance, instrument
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
ON CONFLICT (id) DO UPDATE
SET code = excluded.code, kind = excluded.kind, method = excluded.method,
    expected_value = excluded.expected_value, unit = excluded.unit, tolerance = excluded.tolerance,
    instrument = excluded.instrument, version = test_points.version + 1
RETURNING *;

-- name: SetTestPointArchived :exec
UPDATE test_points SET archived = $2, version = version + 1 WHERE id = $1;

-- name: SetTestPointTag :exec
UPDATE test_points SET tag_uid = $2, tag_installed_at = $3, version = version + 1 WHERE id = $1;

-- name: DeleteTestPoint :exec
DELETE FROM test_points WHERE id = $1;
