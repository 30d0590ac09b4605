-- name: GetFloorPlanAtSite :one
SELECT plan.* FROM floor_plans plan JOIN locations ON locations.id = plan.location_id
WHERE plan.id = $1 AND locations.site_id = $2;

-- name: ListFloorPlansByID :many
SELECT * FROM floor_plans WHERE id = ANY(@ids::uuid[]);
