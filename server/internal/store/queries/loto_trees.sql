-- name: GetTree :one
SELECT * FROM loto_trees WHERE id = $1;

-- name: GetTreeByStatus :one
SELECT * FROM loto_trees WHERE equipment_id = $1 AND status = $2;

-- name: ListTreeVersions :many
-- Published and retired trees, newest first.
SELECT
    tree.id, tree.version, tree.status,
    tree.published_at::timestamptz AS published_at,
    publisher.name AS published_by_name,
    (SELECT count(*) FROM tree_steps WHERE tree_id = tree.id) AS step_count
FROM loto_trees tree
JOIN users publisher ON publisher.id = tree.published_by
WHERE tree.equipment_id = $1
ORDER BY tree.version DESC;

-- name: UpsertTreeDraft :one
INSERT INTO loto_trees (equipment_id, version, status, shutdown_instructions, restore_instructions)
SELECT equipment.id, coalesce(tree_version, 0) + 1, 'draft', @shutdown_instructions, @restore_instructions
FROM equipment
WHERE equipment.id = @equipment_id
ON CONFLICT (equipment_id, status) WHERE status <> 'retired' DO UPDATE
SET shutdown_instructions = excluded.shutdown_instructions,
    restore_instructions = excluded.restore_instructions
RETURNING *;

-- name: RetirePublishedTree :exec
UPDATE loto_trees SET status = 'retired' WHERE equipment_id = $1 AND status = 'published';

-- name: PublishTree :one
UPDATE loto_trees SET status = 'published', published_at = $2, published_by = $3
WHERE id = $1
RETURNING *;

-- name: DeleteTreeDraft :exec
DELETE FROM loto_trees WHERE equipment_id = $1 AND status = 'draft';
