-- name: GetEnergyPoint :one
SELECT * FROM energy_points WHERE id = $1;

-- name: ListEnergyPointsByEquipment :many
SELECT * FROM energy_points WHERE equipment_id = $1 ORDER BY lower(code);

-- name: ListEnergyPointsByID :many
SELECT * FROM energy_points WHERE id = ANY(@ids::uuid[]);

-- name: UpsertEnergyPoint :one
INSERT INTO energy_points (
    id, equipment_id, created_by, code, name, energy_type, energy_magnitude, device, method,
    normal_state, isolated_state, photo_url, plan_id, plan_x, plan_y,
    panorama_id, pano360_url, pano_yaw, pano_pitch
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)
ON CONFLICT (id) DO UPDATE
SET code = excluded.code, name = excluded.name, energy_type = excluded.energy_type,
    energy_magnitude = excluded.energy_magnitude, device = excluded.device, method = excluded.method,
    normal_state = excluded.normal_state, isolated_state = excluded.isolated_state,
    photo_url = excluded.photo_url,
    plan_id = excluded.plan_id, plan_x = excluded.plan_x, plan_y = excluded.plan_y,
    panorama_id = excluded.panorama_id, pano360_url = excluded.pano360_url,
    pano_yaw = excluded.pano_yaw, pano_pitch = excluded.pano_pitch,
    version = energy_points.version + 1
RETURNING *;

-- name: SetEnergyPointArchived :exec
UPDATE energy_points SET archived = $2, version = version + 1 WHERE id = $1;

-- name: SetEnergyPointTag :exec
UPDATE energy_points SET tag_uid = $2, tag_installed_at = $3, version = version + 1 WHERE id = $1;

-- name: ListPointsPlacedAtOtherSite :many
SELECT
    point.id,
    coalesce(plan_location.site_id <> equipment.site_id, false)::boolean AS is_plan_at_other_site,
    coalesce(panorama_location.site_id <> equipment.site_id, false)::boolean AS is_panorama_at_other_site
FROM energy_points point
JOIN equipment ON equipment.id = point.equipment_id
LEFT JOIN floor_plans plan ON plan.id = point.plan_id
LEFT JOIN locations plan_location ON plan_location.id = plan.location_id
LEFT JOIN panoramas panorama ON panorama.id = point.panorama_id
LEFT JOIN locations panorama_location ON panorama_location.id = panorama.location_id
WHERE plan_location.site_id <> equipment.site_id OR panorama_location.site_id <> equipment.site_id;

-- name: ClearPlanPosition :exec
UPDATE energy_points
SET plan_id = NULL, plan_x = NULL, plan_y = NULL, version = version + 1
WHERE id = $1 AND plan_id IS NOT NULL;

-- name: ClearPanoramaPosition :exec
UPDATE energy_points
SET panorama_id = NULL, pano360_url = NULL, pano_yaw = NULL, pano_pitch = NULL, version = version + 1
WHERE id = $1 AND panorama_id IS NOT NULL;

-- name: DeleteEnergyPoint :exec
DELETE FROM energy_points WHERE id = $1;

-- name: ListPointPlans :many
-- The subquery hides the array's length, so that PostgreSQL reuses one plan.
SELECT id AS energy_point_id, plan_id::uuid AS plan_id FROM energy_points
WHERE id = ANY(ARRAY(SELECT unnest(@energy_point_ids::uuid[]))) AND plan_id IS NOT NULL;

-- name: ListPlanPointIDs :many
SELECT id FROM energy_points WHERE plan_id = @plan_id::uuid;

-- name: SetPlanPosition :exec
UPDATE energy_points SET plan_id = $2, plan_x = $3, plan_y = $4, version = version + 1 WHERE id = $1;

-- name: ListPanoramaPointIDs :many
SELECT id FROM energy_points WHERE panorama_id = @panorama_id::uuid;

-- name: SetPanoramaPosition :exec
UPDATE energy_points
SET panorama_id = $2, pano360_url = $3, pano_yaw = $4, pano_pitch = $5, version = version + 1
WHERE id = $1;
