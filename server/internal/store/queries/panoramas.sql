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

-- name: ListPanoramaPointIDs :many
SELECT id FROM energy_points WHERE panorama_id = @panorama_id::uuid;

-- name: SetPanoramaPosition :exec
UPDATE energy_points
SET panorama_id = $2, pano360_url = $3, pano_yaw = $4, pano_pitch = $5, version = version + 1
WHERE id = $1;
