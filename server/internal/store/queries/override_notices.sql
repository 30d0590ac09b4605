-- name: InsertOverrideNotice :exec
INSERT INTO override_notices (user_id, lock_id, reason, at) VALUES ($1, $2, $3, $4);

-- name: ListOverrideNotices :many
-- The user's unacknowledged notices, oldest first.
SELECT
    notices.id, notices.reason, notices.at, permits.id AS permit_id,
    permits.number AS permit_number, points.code AS point_code, locks.lock_number,
    users.name AS removed_by_name
FROM override_notices AS notices
JOIN permit_locks AS locks ON locks.id = notices.lock_id
JOIN permit_points AS points
    ON points.permit_id = locks.permit_id AND points.point_id = locks.point_id
JOIN permits ON permits.id = locks.permit_id
JOIN users ON users.id = locks.removed_by
WHERE notices.user_id = $1 AND notices.acknowledged_at IS NULL
ORDER BY notices.at, notices.id;

-- name: AcknowledgeOverrideNotice :execrows
UPDATE override_notices SET acknowledged_at = coalesce(acknowledged_at, @acknowledged_at)
WHERE id = @id AND user_id = @user_id;
