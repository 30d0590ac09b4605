-- name: GetEquipment :one
SELECT * FROM equipment WHERE id = $1;

-- name: ListEquipment :many
SELECT sqlc.embed(equipment), lower(code) AS sort_code
FROM equipment
WHERE (lower(code), id) > (@after_code::text, @after_id::uuid)
    AND (sqlc.narg(location_id)::uuid IS NULL OR location_id = sqlc.narg(location_id))
    AND (code || ' ' || name) ILIKE @search_pattern::text
ORDER BY lower(code), id
LIMIT @row_limit;

-- name: ListEquipmentByID :many
SELECT * FROM equipment WHERE id = ANY(@ids::uuid[]);

-- name: ListEquipmentIDsByLocation :many
SELECT id FROM equipment WHERE location_id = ANY(@location_ids::uuid[]);

-- name: ListCodesUsedAtSite :many
-- The codes of the given equipment that other equipment at the site already has.
SELECT resident.code
FROM equipment moved
JOIN equipment resident ON lower(resident.code) = lower(moved.code) AND resident.id <> moved.id
WHERE moved.id = ANY(@equipment_ids::uuid[]) AND resident.site_id = @site_id
ORDER BY lower(resident.code);

-- name: UpsertEquipment :one
INSERT INTO equipment (id, location_id, site_id, code, name, description, created_by)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO UPDATE
SET location_id = excluded.location_id, site_id = excluded.site_id, code = excluded.code,
    name = excluded.name, description = excluded.description, version = equipment.version + 1
RETURNING *;

-- name: SetEquipmentArchived :one
UPDATE equipment SET archived = $2, version = version + 1 WHERE id = $1 RETURNING *;

-- name: UpdateTreeSummary :one
-- Call once after each change to the equipment's trees.
UPDATE equipment
SET tree_revision = tree_revision + 1,
    tree_version = (
        SELECT tree.version FROM loto_trees tree
        WHERE tree.equipment_id = equipment.id AND tree.status = 'published'
    ),
    tree_step_count = (
        SELECT nullif(count(*), 0) FROM loto_trees tree JOIN tree_steps step ON step.tree_id = tree.id
        WHERE tree.equipment_id = equipment.id AND tree.status = 'published'
    ),
    has_tree_draft = EXISTS (
        SELECT FROM loto_trees tree WHERE tree.equipment_id = equipment.id AND tree.status = 'draft'
    )
WHERE equipment.id = $1
RETURNING *;

-- name: DeleteEquipment :exec
DELETE FROM equipment WHERE id = $1;
