-- name: ListSiteTimeZones :many
SELECT id, time_zone::text AS time_zone FROM locations WHERE parent_id IS NULL ORDER BY id;

-- name: ListAccountLocks :many
SELECT locks.id, locks.permit_id, permits.number AS permit_number, locks.point_id,
    permit_points.code AS point_code, locks.lock_number, locks.applied_at
FROM permit_locks AS locks
JOIN permits ON permits.id = locks.permit_id
JOIN permit_points ON permit_points.permit_id = locks.permit_id AND permit_points.point_id = locks.point_id
WHERE locks.owner_id = $1 AND locks.removed_at IS NULL
ORDER BY locks.applied_at, locks.id;
