-- name: GetPanoramaAtSite :one
SELECT panorama.* FROM panoramas panorama JOIN locations ON locations.id = panorama.location_id
WHERE panorama.id = $1 AND locations.site_id = $2;

-- name: ListPanoramasByID :many
SELECT * FROM panoramas WHERE id = ANY(@ids::uuid[]);

-- name: GetPanorama :one
SELECT * FROM panoramas WHERE id = $1;

-- name: InsertPanorama :one
INSERT INTO panoramas (location_id, name, image_url) VALUES ($1, $2, $3) RETURNING *;

-- name: RenamePanorama :one
UPDATE panoramas SET name = $2, version = version + 1 WHERE id = $1 RETURNING *;

-- name: DeletePanorama :exec
DELETE FROM panoramas WHERE id = $1;
