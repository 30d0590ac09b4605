-- name: UpsertPermitLock :exec
INSERT INTO permit_locks (
    id, permit_id, point_id, owner_id, lock_number, device_id, applied_at, applied_version,
    is_confirmed, is_rejected
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
ON CONFLICT (id) DO UPDATE SET
    lock_number = excluded.lock_number,
    device_id = excluded.device_id,
    applied_at = excluded.applied_at,
    applied_version = excluded.applied_version,
    is_confirmed = excluded.is_confirmed,
    is_rejected = excluded.is_rejected;

-- name: MarkPermitLockRemoved :exec
UPDATE permit_locks SET removed_at = @removed_at, removed_by = @removed_by WHERE id = @id;

-- name: ListLocksOfChangedPoints :many
-- The rows of ListPermitLocks that belong to the rows of ListPermitPoints.
SELECT
    locks.id, locks.point_id, locks.owner_id, users.name AS owner_name,
    locks.lock_number, locks.device_id, locks.applied_at, locks.applied_version,
    locks.is_confirmed, locks.is_rejected
FROM permit_points AS step
JOIN permit_locks AS locks ON locks.permit_id = step.permit_id AND locks.point_id = step.point_id
JOIN users ON users.id = locks.owner_id
WHERE step.permit_id = @permit_id AND step.version > @after_version AND locks.removed_at IS NULL
ORDER BY locks.applied_version;

-- name: ListPermitLocks :many
-- The padlocks that have not been removed, oldest first.
SELECT
    locks.id, locks.point_id, locks.owner_id, users.name AS owner_name,
    locks.lock_number, locks.device_id, locks.applied_at, locks.applied_version,
    locks.is_confirmed, locks.is_rejected
FROM permit_locks AS locks
JOIN users ON users.id = locks.owner_id
WHERE locks.permit_id = $1 AND locks.removed_at IS NULL
ORDER BY locks.applied_version;

-- name: IsTestedPointLocked :one
SELECT EXISTS (
    SELECT FROM permit_locks AS locks
    JOIN test_points ON test_points.energy_point_id = locks.point_id
    WHERE test_points.id = @test_point_id
        AND locks.permit_id = ANY(@permit_ids::uuid[])
        AND locks.removed_at IS NULL
        AND NOT locks.is_rejected
);

-- name: ListAccountLocks :many
SELECT locks.id, locks.permit_id, permits.number AS permit_number, locks.point_id,
    permit_points.code AS point_code, locks.lock_number, locks.applied_at
FROM permit_locks AS locks
JOIN permits ON permits.id = locks.permit_id
JOIN permit_points ON permit_points.permit_id = locks.permit_id AND permit_points.point_id = locks.point_id
WHERE locks.owner_id = $1 AND locks.removed_at IS NULL
ORDER BY locks.applied_at, locks.id;
