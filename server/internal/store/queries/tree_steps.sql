-- name: ListTreeSteps :many
SELECT * FROM tree_steps WHERE tree_id = $1 ORDER BY step_index;

-- name: InsertTreeSteps :copyfrom
INSERT INTO tree_steps (tree_id, id, parent_step_id, sibling_order, step_index, kind, point_id, instruction)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: DeleteTreeSteps :exec
DELETE FROM tree_steps WHERE tree_id = $1;

-- name: ListEquipmentCodesByPublishedPoint :many
-- The equipment that has ever published a tree with one of the points.
SELECT DISTINCT equipment.code
FROM tree_steps step
JOIN loto_trees tree ON tree.id = step.tree_id
JOIN equipment ON equipment.id = tree.equipment_id
WHERE step.point_id = ANY(@point_ids::uuid[]) AND tree.status <> 'draft'
ORDER BY equipment.code;

-- name: GetSharedTreePoint :one
-- A lock step of a published tree where either the tree or the point, but not both, belongs to the
-- given equipment.
SELECT tree_owner.code AS tree_equipment_code, point.code AS point_code, point_owner.code AS point_equipment_code
FROM tree_steps step
JOIN loto_trees tree ON tree.id = step.tree_id
JOIN equipment tree_owner ON tree_owner.id = tree.equipment_id
JOIN energy_points point ON point.id = step.point_id
JOIN equipment point_owner ON point_owner.id = point.equipment_id
WHERE tree.status = 'published'
    AND tree.equipment_id <> point.equipment_id
    AND (tree.equipment_id = ANY(@equipment_ids::uuid[])) <> (point.equipment_id = ANY(@equipment_ids::uuid[]))
ORDER BY tree_owner.code, step.step_index
LIMIT 1;
