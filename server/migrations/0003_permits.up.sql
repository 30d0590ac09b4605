-- The last permit number issued in each year.
CREATE TABLE permit_counters (
    year integer PRIMARY KEY,
    last_number integer NOT NULL
);

CREATE TABLE permits (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Creation order.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY NOT NULL UNIQUE,
    number text NOT NULL UNIQUE,
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    issuer_id uuid NOT NULL REFERENCES users,
    assigned_user_ids uuid[] NOT NULL DEFAULT '{}',
    planned_start timestamptz NOT NULL,
    planned_end timestamptz NOT NULL,
    equipment_id uuid NOT NULL REFERENCES equipment,

    -- Copied from the catalogue when the draft is saved and at release.
    equipment_code text NOT NULL DEFAULT '',
    equipment_name text NOT NULL DEFAULT '',
    site_id uuid NOT NULL,
    tree_version integer NOT NULL,
    shutdown_instructions text NOT NULL DEFAULT '',
    restore_instructions text NOT NULL DEFAULT '',

    state text NOT NULL DEFAULT 'draft' CHECK (
        state IN ('draft', 'isolating', 'ready', 'in_progress', 'restoring', 'closed', 'cancelled')
    ),
    state_changed_at timestamptz NOT NULL,
    stop_work_reason text NOT NULL DEFAULT '',
    -- The last failure during work.
    work_stopped_at timestamptz,
    -- The issuer who last started or resumed the work, who may be of a later shift than issuer_id.
    started_by_id uuid REFERENCES users,
    version integer NOT NULL DEFAULT 0,
    -- A deleted draft keeps its row, because its events are append-only.
    is_deleted boolean NOT NULL DEFAULT false,

    -- Summaries of permit_points and permit_locks, so that lists read neither table.
    start_blockers jsonb NOT NULL DEFAULT '[]',
    marker_counts jsonb NOT NULL DEFAULT '{}',
    lock_count integer NOT NULL DEFAULT 0,
    lock_owner_ids uuid[] NOT NULL DEFAULT '{}',
    is_open boolean NOT NULL DEFAULT false,

    CHECK (planned_end > planned_start)
);

CREATE INDEX permits_open_idx ON permits (sequence_number) WHERE is_open;
CREATE INDEX permits_state_idx ON permits (state, sequence_number);
CREATE INDEX permits_equipment_id_idx ON permits (equipment_id, sequence_number);
CREATE INDEX permits_assigned_user_ids_idx ON permits USING gin (assigned_user_ids);
CREATE INDEX permits_search_idx ON permits
USING gin ((number || ' ' || title || ' ' || equipment_code || ' ' || equipment_name) gin_trgm_ops);
-- With the default of 100, one sampled match makes a rare code look common enough to skip the index.
ALTER INDEX permits_search_idx ALTER COLUMN 1 SET STATISTICS 1000;

-- One row, which counts the changes that can take a permit off a user's list of open and draft
-- permits. Locks and tests do not update it, so they do not contend for its row lock.
CREATE TABLE permit_list_revision (revision bigint NOT NULL);

INSERT INTO permit_list_revision (revision) VALUES (0);

CREATE FUNCTION increment_permit_list_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE permit_list_revision SET revision = revision + 1;
    RETURN NULL;
END $$;

CREATE TRIGGER increment_list_revision AFTER UPDATE ON permits
FOR EACH ROW WHEN (
    OLD.state = 'draft'
    OR OLD.is_open <> NEW.is_open
    OR OLD.assigned_user_ids <> NEW.assigned_user_ids
)
EXECUTE FUNCTION increment_permit_list_revision();

-- The steps of a permit: a row for each energy point (kind lock) and each test point (kind test).
CREATE TABLE permit_points (
    permit_id uuid NOT NULL REFERENCES permits,
    point_id uuid NOT NULL,
    energy_point_id uuid NOT NULL REFERENCES energy_points,
    test_point_id uuid REFERENCES test_points,
    kind text NOT NULL CHECK (kind IN ('lock', 'test')),
    step_index integer NOT NULL,

    -- Copied from the catalogue when the draft is saved and at release, and constant afterwards.
    code text NOT NULL,
    energy_type text NOT NULL,
    method text NOT NULL,
    instruction text,
    is_scan_required boolean NOT NULL,
    name text,
    energy_magnitude text,
    normal_state text,
    isolated_state text,
    photo_url text,
    test_kind text,
    expected_value numeric,
    tolerance numeric,
    unit text,
    instrument text,

    state text NOT NULL DEFAULT 'pending'
        CHECK (state IN ('pending', 'locked', 'tested', 'failed', 'removed')),
    marker_state text CHECK (marker_state IN ('unlocked', 'locked', 'tested', 'failed')),
    is_confirmed boolean NOT NULL DEFAULT true,
    measured_value numeric,
    -- The last lock, removal or reading, and the permit version that it produced.
    actor_id uuid REFERENCES users,
    actor_device_id text NOT NULL DEFAULT '',
    acted_at timestamptz,
    acted_version integer NOT NULL DEFAULT 0,
    -- isolation.EnergyPoint.Invalidations.
    invalidations jsonb,
    -- The permit version of the row's last change.
    version integer NOT NULL,

    PRIMARY KEY (permit_id, point_id),
    CHECK (point_id = coalesce(test_point_id, energy_point_id)),
    CHECK ((kind = 'lock') = (marker_state IS NOT NULL)),
    CHECK (
        num_nulls(test_point_id, test_kind, expected_value, tolerance, unit, instrument)
        = CASE kind WHEN 'lock' THEN 6 ELSE 0 END
    )
);

CREATE INDEX permit_points_point_id_idx ON permit_points (point_id);
CREATE INDEX permit_points_energy_point_id_idx ON permit_points (energy_point_id);

-- A row for each padlock. Removed padlocks stay, with removed_at set.
CREATE TABLE permit_locks (
    id uuid PRIMARY KEY,
    permit_id uuid NOT NULL,
    point_id uuid NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    lock_number text NOT NULL,
    device_id text NOT NULL,
    applied_at timestamptz NOT NULL,
    applied_version integer NOT NULL,
    is_confirmed boolean NOT NULL,
    is_rejected boolean NOT NULL,
    removed_at timestamptz,
    removed_by uuid REFERENCES users,
    FOREIGN KEY (permit_id, point_id) REFERENCES permit_points,
    CHECK (num_nulls(removed_at, removed_by) IN (0, 2))
);

CREATE INDEX permit_locks_permit_id_idx ON permit_locks (permit_id, point_id);
CREATE INDEX permit_locks_current_idx ON permit_locks (permit_id, point_id) WHERE removed_at IS NULL;
CREATE INDEX permit_locks_point_id_idx ON permit_locks (point_id) WHERE removed_at IS NULL;
CREATE INDEX permit_locks_owner_id_idx ON permit_locks (owner_id);

CREATE TABLE permit_events (
    permit_id uuid NOT NULL REFERENCES permits,
    -- Drawn under the permit's row lock, so within one permit it follows commit order.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    type text NOT NULL,
    payload jsonb NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    api_key_name text,
    device_id text,
    action_id uuid,
    at timestamptz NOT NULL,
    -- The clock of the device. No rule reads it.
    device_time timestamptz,
    PRIMARY KEY (permit_id, sequence_number)
);

CREATE FUNCTION reject_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% is not allowed: table % is append-only', TG_OP, TG_TABLE_NAME;
END $$;

CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE OR TRUNCATE ON permit_events
FOR EACH STATEMENT EXECUTE FUNCTION reject_event_change();

-- The first outcome of each action that had an actionId, for replays. The key includes the user,
-- so that nobody can read or suppress another user's action by sending its id.
CREATE TABLE action_outcomes (
    permit_id uuid NOT NULL REFERENCES permits,
    user_id uuid NOT NULL REFERENCES users,
    action_id uuid NOT NULL,
    -- Distinguishes a replay from a different action with the same id.
    fingerprint text NOT NULL,
    -- The permit version before the action.
    previous_version integer NOT NULL,
    -- Both are empty if the action was accepted.
    refusal_code text NOT NULL,
    refusal_reason text NOT NULL,
    -- Whether the action changed the permit.
    is_recorded boolean NOT NULL,
    PRIMARY KEY (permit_id, user_id, action_id)
);

-- Notifies the owner of a lock that an administrator removed it.
CREATE TABLE override_notices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    lock_id uuid NOT NULL REFERENCES permit_locks,
    reason text NOT NULL,
    at timestamptz NOT NULL,
    acknowledged_at timestamptz
);

CREATE INDEX override_notices_user_id_idx ON override_notices (user_id)
WHERE acknowledged_at IS NULL;

-- The permits that a user can read without any permission: their own, and those that share
-- equipment or an energy point with one of their own open permits.
CREATE FUNCTION list_related_permit_ids(reader_id uuid) RETURNS SETOF uuid
LANGUAGE sql STABLE AS $$
    WITH own_permits AS (
        SELECT id, equipment_id, is_open FROM permits WHERE assigned_user_ids @> ARRAY[reader_id]
        UNION
        SELECT id, equipment_id, is_open FROM permits
        WHERE id IN (SELECT permit_id FROM permit_locks WHERE owner_id = reader_id)
    )
    SELECT id FROM own_permits
    UNION
    SELECT id FROM permits
    WHERE equipment_id IN (SELECT equipment_id FROM own_permits WHERE is_open)
    UNION
    SELECT shared.permit_id
    FROM own_permits
    JOIN permit_points AS own ON own.permit_id = own_permits.id AND own.kind = 'lock'
    JOIN permit_points AS shared ON shared.point_id = own.point_id
    WHERE own_permits.is_open
$$;
