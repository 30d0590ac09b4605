-- name: GetPoint :one
SELECT * FROM points WHERE id = $1;

-- name: GetPointByTagUID :one
SELECT * FROM points WHERE tag_uid = @tag_uid::text;

-- name: ListPointsByID :many
-- The subquery hides the array's length from the planner, which for 500 ids would choose a
-- sequential scan that is ten times slower than the index.
SELECT id, is_energy_point, energy_point_id, site_id, code, archived, is_parent_archived
FROM points WHERE id = ANY(ARRAY(SELECT unnest(@ids::uuid[])));

-- name: ListPointsByEquipment :many
-- Test points come first, which is the order in which foreign keys allow deletion.
SELECT * FROM points WHERE equipment_id = $1 ORDER BY is_energy_point, lower(code);

-- name: ListOpenPermitNumbersByPoint :many
SELECT permit.number
FROM permits permit
JOIN permit_points step ON step.permit_id = permit.id
WHERE permit.is_open AND step.point_id = $1
ORDER BY permit.number;

-- name: ListOpenPermitNumbersByEquipment :many
-- Open permits that are for the given equipment, or that contain one of its points.
SELECT permit.number
FROM permits permit
WHERE permit.is_open AND (
    permit.equipment_id = ANY(@equipment_ids::uuid[])
    OR EXISTS (
        SELECT FROM permit_points step JOIN energy_points point ON point.id = step.energy_point_id
        WHERE step.permit_id = permit.id AND point.equipment_id = ANY(@equipment_ids::uuid[])
    )
)
ORDER BY permit.number;
