-- name: ListArchivedStepCodes :many
SELECT points.code
FROM tree_steps
JOIN points ON points.id = tree_steps.point_id
WHERE tree_steps.tree_id = $1 AND (points.archived OR points.is_parent_archived)
ORDER BY tree_steps.step_index;

-- name: CountStepsOfTree :one
SELECT count(*) FROM tree_steps WHERE tree_id = $1;

-- name: DeletePermitPoints :exec
DELETE FROM permit_points WHERE permit_id = $1;

-- name: CopyLockSteps :exec
INSERT INTO permit_points (
    permit_id, version, point_id, energy_point_id, kind, step_index, instruction, code, energy_type,
    method, is_scan_required, name, energy_magnitude, normal_state, isolated_state, photo_url,
    marker_state
)
SELECT
    @permit_id, @version, point.id, point.id, step.kind, step.step_index, step.instruction,
    point.code, point.energy_type, point.method, point.tag_uid IS NOT NULL,
    coalesce(point.name, point.device), point.energy_magnitude, point.normal_state,
    point.isolated_state, point.photo_url, 'unlocked'
FROM tree_steps AS step
JOIN energy_points AS point ON point.id = step.point_id
WHERE step.tree_id = @tree_id;

-- name: CopyTestSteps :exec
INSERT INTO permit_points (
    permit_id, version, point_id, test_point_id, energy_point_id, kind, step_index, instruction,
    code, energy_type, method, is_scan_required, test_kind, expected_value, tolerance, unit,
    instrument
)
SELECT
    @permit_id, @version, test.id, test.id, point.id, step.kind, step.step_index, step.instruction,
    test.code, point.energy_type, test.method, coalesce(test.tag_uid, point.tag_uid) IS NOT NULL,
    test.kind, test.expected_value, test.tolerance, test.unit, test.instrument
FROM tree_steps AS step
JOIN test_points AS test ON test.id = step.point_id
JOIN energy_points AS point ON point.id = test.energy_point_id
WHERE step.tree_id = @tree_id;

-- name: CopyFailedTest :exec
-- Appends a test of another permit as the last step, or replaces the permit's own definition of it.
INSERT INTO permit_points (
    permit_id, version, step_index, point_id, test_point_id, energy_point_id, kind, instruction,
    code, energy_type, method, is_scan_required, test_kind, expected_value, tolerance, unit,
    instrument
)
SELECT
    @permit_id, @version,
    (SELECT count(*) FROM permit_points AS step WHERE step.permit_id = @permit_id),
    test.point_id, test.test_point_id, test.energy_point_id, test.kind, test.instruction,
    test.code, test.energy_type, test.method, test.is_scan_required, test.test_kind,
    test.expected_value, test.tolerance, test.unit, test.instrument
FROM permit_points AS test
JOIN permits AS source ON source.id = test.permit_id
WHERE source.number = @source_permit_number AND test.point_id = @point_id
ON CONFLICT (permit_id, point_id) DO UPDATE SET
    method = excluded.method,
    test_kind = excluded.test_kind,
    expected_value = excluded.expected_value,
    tolerance = excluded.tolerance,
    unit = excluded.unit,
    instrument = excluded.instrument;

-- name: ListUnresolvedFailedTests :many
-- The tests that a permit lacks, and that are failed at one of its energy points in an active permit.
SELECT DISTINCT ON (test.point_id) test.point_id, source.number AS source_permit_number
FROM permit_points AS own
JOIN permit_points AS test ON test.energy_point_id = own.point_id AND test.state = 'failed'
JOIN permits AS source ON source.id = test.permit_id
WHERE own.permit_id = @permit_id
    AND source.state IN ('isolating', 'ready', 'in_progress')
    AND test.point_id NOT IN (SELECT point_id FROM permit_points WHERE permit_id = @permit_id)
ORDER BY test.point_id, source.sequence_number DESC;

-- name: GetReleasedTestLimits :one
SELECT test.expected_value::numeric AS expected_value, test.tolerance::numeric AS tolerance
FROM permit_points AS test
JOIN permits ON permits.id = test.permit_id
WHERE test.permit_id = $1 AND test.point_id = $2 AND test.kind = 'test' AND permits.state <> 'draft';

-- name: ListPermitPointStates :many
-- Only the columns that an operation needs, because every action reads all rows of its permit.
SELECT
    step.point_id, step.energy_point_id, step.kind, step.code, step.energy_type,
    step.is_scan_required, step.test_kind, step.expected_value, step.tolerance, step.unit,
    step.state, step.marker_state, step.is_confirmed, step.measured_value, step.actor_id,
    step.actor_device_id, step.acted_at, step.acted_version, step.invalidations, step.version,
    coalesce(CASE step.kind
        WHEN 'lock' THEN (SELECT tag_uid FROM energy_points WHERE id = step.point_id)
        ELSE (SELECT tag_uid FROM test_points WHERE id = step.point_id)
    END, '')::text AS tag_uid
FROM permit_points AS step
WHERE step.permit_id = $1
ORDER BY step.step_index;

-- name: UpdatePermitPoint :exec
UPDATE permit_points SET
    state = @state,
    marker_state = @marker_state,
    is_confirmed = @is_confirmed,
    measured_value = @measured_value,
    actor_id = @actor_id,
    actor_device_id = @actor_device_id,
    acted_at = @acted_at,
    acted_version = @acted_version,
    invalidations = @invalidations,
    version = @version
WHERE permit_id = @permit_id AND point_id = @point_id;

-- name: ListPermitPoints :many
SELECT permit_points.*, users.name AS actor_name
FROM permit_points
LEFT JOIN users ON users.id = permit_points.actor_id
WHERE permit_points.permit_id = @permit_id AND permit_points.version > @after_version
ORDER BY permit_points.step_index;

-- name: ListPermitPlanIDs :many
SELECT DISTINCT energy_points.plan_id::uuid AS plan_id
FROM permit_points
JOIN energy_points ON energy_points.id = permit_points.energy_point_id
WHERE permit_points.permit_id = $1 AND energy_points.plan_id IS NOT NULL;
