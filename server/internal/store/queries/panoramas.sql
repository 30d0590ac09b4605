-- name: GetPanoramaAtSite :one
SELECT panorama.* FROM panoramas panorama JOIN locations ON locations.id = panorama.location_id
WHERE panorama.id = $1 AND locations.site_id = $2;

-- name: ListPanoramasByID :many
SELECT * FROM panoramas WHERE id = ANY(@ids::uuid[]);
