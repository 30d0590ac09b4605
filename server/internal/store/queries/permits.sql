-- name: IncrementPermitCounter :one
INSERT INTO permit_counters (year, last_number) VALUES (@year, 1)
ON CONFLICT (year) DO UPDATE SET last_number = permit_counters.last_number + 1
RETURNING last_number;

-- name: InsertPermit :one
-- The row has version 0 until UpdatePermit completes it in the same transaction.
INSERT INTO permits (
    number, title, issuer_id, planned_start, planned_end, equipment_id, site_id, tree_version,
    state_changed_at
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
RETURNING id;

-- name: UpdatePermit :exec
UPDATE permits SET
    title = @title,
    description = @description,
    assigned_user_ids = @assigned_user_ids,
    planned_start = @planned_start,
    planned_end = @planned_end,
    equipment_id = @equipment_id,
    equipment_code = @equipment_code,
    equipment_name = @equipment_name,
    site_id = @site_id,
    tree_version = @tree_version,
    shutdown_instructions = @shutdown_instructions,
    restore_instructions = @restore_instructions,
    state = @state,
    state_changed_at = @state_changed_at,
    stop_work_reason = @stop_work_reason,
    work_stopped_at = @work_stopped_at,
    started_by_id = @started_by_id,
    version = @version,
    is_deleted = @is_deleted,
    start_blockers = @start_blockers,
    marker_counts = @marker_counts,
    lock_count = @lock_count,
    lock_owner_ids = @lock_owner_ids,
    is_open = @is_open
WHERE id = @id;

-- name: LockPermit :one
-- Joins nothing: after waiting for the lock, joined rows would come from the older snapshot.
SELECT * FROM permits WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockPermitsForFailure :many
-- Locks a permit, and every active permit that contains the energy point of one of its tests.
SELECT id FROM permits
WHERE id IN (
    SELECT sqlc.arg(permit_id)::uuid
    UNION
    SELECT shared.permit_id
    FROM permit_points AS test
    JOIN permit_points AS shared ON shared.point_id = test.energy_point_id
    JOIN permits AS other ON other.id = shared.permit_id
    WHERE test.permit_id = @permit_id
        AND test.point_id = @test_point_id
        AND other.state IN ('isolating', 'ready', 'in_progress')
)
ORDER BY id
FOR NO KEY UPDATE;

-- name: GetPermitTimeZone :one
SELECT sites.time_zone::text
FROM permits
JOIN equipment ON equipment.id = permits.equipment_id
JOIN locations AS sites ON sites.id = equipment.site_id
WHERE permits.id = $1;

-- name: ListPermitsByID :many
-- Unlike the queries for readable permits, this also returns deleted drafts. The subquery hides
-- the array's length, so that PostgreSQL reuses one plan.
SELECT * FROM permits WHERE id = ANY(ARRAY(SELECT unnest(@ids::uuid[])));

-- name: ListReadablePermitsByID :many
SELECT * FROM permits
WHERE id = ANY(@ids::uuid[])
    AND NOT is_deleted
    AND (@can_read_all::boolean OR id = ANY(ARRAY(SELECT list_related_permit_ids(@user_id::uuid))))
ORDER BY sequence_number DESC;

-- name: ListReadablePermits :many
-- The condition on search_text repeats search_pattern in the form of permits_short_search_idx.
SELECT * FROM permits
WHERE NOT is_deleted
    AND sequence_number < @before_sequence_number
    AND (@can_read_all::boolean OR id = ANY(ARRAY(SELECT list_related_permit_ids(@user_id::uuid))))
    AND (sqlc.narg(state)::text IS NULL OR state = sqlc.narg(state)::text)
    AND (sqlc.narg(is_open)::boolean IS NULL OR is_open = sqlc.narg(is_open))
    AND (sqlc.narg(equipment_id)::uuid IS NULL OR equipment_id = sqlc.narg(equipment_id))
    AND (number || ' ' || title || ' ' || equipment_code || ' ' || equipment_name)
        ILIKE @search_pattern::text
    AND (
        char_length(lower(@search_text::text)) NOT IN (1, 2)
        OR list_short_substrings(number || ' ' || title || ' ' || equipment_code || ' ' || equipment_name)
            @> ARRAY[lower(@search_text::text)]
    )
ORDER BY sequence_number DESC
LIMIT @row_limit;

-- name: ListSyncedPermitVersions :many
SELECT id, version FROM permits
WHERE (is_open OR state = 'draft')
    AND (@can_read_all::boolean OR id = ANY(ARRAY(SELECT list_related_permit_ids(@user_id::uuid))))
ORDER BY id;

-- name: GetPermitListRevision :one
SELECT revision FROM permit_list_revision;

-- name: ListOtherLockedPermitNumbers :many
-- The other permits that have a padlock on the point, or any padlock for the same equipment.
SELECT permits.number FROM permits
WHERE permits.equipment_id = @equipment_id AND permits.lock_count > 0 AND permits.id <> @permit_id
UNION
SELECT permits.number FROM permit_locks
JOIN permits ON permits.id = permit_locks.permit_id
WHERE permit_locks.point_id = @point_id
    AND permit_locks.removed_at IS NULL
    AND permits.id <> @permit_id
ORDER BY number;

-- name: GetPermitProcedure :one
-- The equipment with its published tree. The tree's columns are NULL if it has none.
SELECT
    equipment.id AS equipment_id,
    equipment.code AS equipment_code,
    equipment.name AS equipment_name,
    equipment.archived,
    equipment.site_id,
    sites.time_zone::text AS time_zone,
    loto_trees.id AS tree_id,
    loto_trees.version AS tree_version,
    loto_trees.shutdown_instructions,
    loto_trees.restore_instructions
FROM equipment
JOIN locations AS sites ON sites.id = equipment.site_id
LEFT JOIN loto_trees ON loto_trees.equipment_id = equipment.id AND loto_trees.status = 'published'
WHERE equipment.id = $1;

-- name: NotifyPermitChange :exec
SELECT pg_notify(@channel::text, @payload::text);

-- name: ListOverduePermits :many
-- Permits past their planned end that still have a lock.
SELECT sqlc.embed(permits), coalesce(sites.time_zone, 'UTC')::text AS time_zone
FROM permits
LEFT JOIN locations AS sites ON sites.id = permits.site_id
WHERE permits.is_open AND permits.lock_count > 0 AND permits.planned_end < @now
ORDER BY permits.sequence_number;
