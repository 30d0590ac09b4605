-- name: GetLocation :one
SELECT * FROM locations WHERE id = $1;

-- name: ListLocations :many
SELECT * FROM locations ORDER BY lower(path), id;

-- name: ListLocationsByID :many
SELECT * FROM locations WHERE id = ANY(@ids::uuid[]);

-- name: InsertLocation :one
INSERT INTO locations (id, parent_id, site_id, name, kind, path, time_zone)
VALUES ($1, $2, $3, $4, $5, $6, $7)
RETURNING *;

-- name: UpdateLocation :one
UPDATE locations
SET parent_id = $2, site_id = $3, name = $4, kind = $5, path = $6, time_zone = $7,
    version = version + 1
WHERE id = $1
RETURNING *;

-- name: DeleteLocation :exec
DELETE FROM locations WHERE id = $1;

-- name: ListSubtreeLocationIDs :many
-- The location and all its descendants.
WITH RECURSIVE subtree AS (
    SELECT root.id FROM locations root WHERE root.id = @root_id
    UNION ALL
    SELECT child.id FROM locations child JOIN subtree ON child.parent_id = subtree.id
)
SELECT id FROM subtree;

-- name: UpdateDescendantLocations :exec
-- Derives the site and path of every descendant from those of the root.
WITH RECURSIVE subtree AS (
    SELECT root.id, root.site_id, root.path FROM locations root WHERE root.id = @root_id
    UNION ALL
    SELECT child.id, subtree.site_id, subtree.path || @path_separator::text || child.name
    FROM locations child JOIN subtree ON child.parent_id = subtree.id
)
UPDATE locations
SET site_id = subtree.site_id, path = subtree.path
FROM subtree
WHERE locations.id = subtree.id
    AND (locations.site_id <> subtree.site_id OR locations.path <> subtree.path);

-- name: CountLocationContents :one
SELECT
    (SELECT count(*) FROM locations WHERE parent_id = @id::uuid) AS location_count,
    (SELECT count(*) FROM equipment WHERE location_id = @id::uuid AND NOT archived) AS equipment_count,
    (SELECT count(*) FROM equipment WHERE location_id = @id::uuid AND archived) AS archived_equipment_count,
    (SELECT count(*) FROM floor_plans WHERE location_id = @id::uuid) AS floor_plan_count,
    (SELECT count(*) FROM panoramas WHERE location_id = @id::uuid) AS panorama_count;

-- name: ListSiteTimeZones :many
SELECT id, time_zone::text AS time_zone FROM locations WHERE parent_id IS NULL ORDER BY id;
