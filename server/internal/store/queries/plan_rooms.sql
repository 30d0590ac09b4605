-- name: ListPointPlans :many
SELECT id AS energy_point_id, plan_id::uuid AS plan_id FROM energy_points
WHERE id = ANY (@energy_point_ids::uuid[]) AND plan_id IS NOT NULL;

-- name: ListPermitPlanIDs :many
SELECT DISTINCT energy_points.plan_id::uuid AS plan_id
FROM permit_points
JOIN energy_points ON energy_points.id = permit_points.energy_point_id
WHERE permit_points.permit_id = $1 AND energy_points.plan_id IS NOT NULL;
