-- name: GetFloorPlanAtSite :one
SELECT plan.* FROM floor_plans plan JOIN locations ON locations.id = plan.location_id
WHERE plan.id = $1 AND locations.site_id = $2;

-- name: ListFloorPlansByID :many
SELECT * FROM floor_plans WHERE id = ANY(@ids::uuid[]);

-- name: GetFloorPlan :one
SELECT * FROM floor_plans WHERE id = $1;

-- name: InsertFloorPlan :one
INSERT INTO floor_plans (location_id, name, image_url, width_px, height_px)
VALUES ($1, $2, $3, $4, $5)
RETURNING *;

-- name: UpdateFloorPlan :one
UPDATE floor_plans
SET name = $2, image_url = $3, width_px = $4, height_px = $5, is_review_required = $6,
    version = version + 1
WHERE id = $1
RETURNING *;

-- name: ConfirmFloorPlanReview :one
UPDATE floor_plans SET is_review_required = false, version = version + 1 WHERE id = $1 RETURNING *;

-- name: DeleteFloorPlan :exec
DELETE FROM floor_plans WHERE id = $1;
