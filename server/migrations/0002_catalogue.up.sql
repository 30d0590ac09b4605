CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- In these tables, `version` counts the edits of a record. Derived columns (path, site_id, the
-- tree summary, pano360_url) change without it, so that they cause no version conflict.

CREATE TABLE locations (
    id uuid PRIMARY KEY,
    parent_id uuid REFERENCES locations,
    -- The root ancestor. A site refers to itself.
    site_id uuid NOT NULL REFERENCES locations,
    name text NOT NULL,
    kind text NOT NULL,
    path text NOT NULL,
    time_zone text,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, site_id),
    CHECK ((parent_id IS NULL) = (site_id = id)),
    CHECK ((parent_id IS NULL) = (time_zone IS NOT NULL))
);

CREATE INDEX locations_parent_id_idx ON locations (parent_id);

CREATE TABLE floor_plans (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    location_id uuid NOT NULL REFERENCES locations,
    name text NOT NULL,
    image_url text NOT NULL,
    width_px integer NOT NULL CHECK (width_px > 0),
    height_px integer NOT NULL CHECK (height_px > 0),
    is_review_required boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1
);

CREATE INDEX floor_plans_location_id_idx ON floor_plans (location_id);

CREATE TABLE panoramas (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    location_id uuid NOT NULL REFERENCES locations,
    name text NOT NULL,
    image_url text NOT NULL,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, image_url)
);

CREATE INDEX panoramas_location_id_idx ON panoramas (location_id);

CREATE TABLE equipment (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    location_id uuid NOT NULL,
    site_id uuid NOT NULL,
    code text NOT NULL CHECK (char_length(code) BETWEEN 1 AND 40),
    name text NOT NULL,
    description text NOT NULL,
    archived boolean NOT NULL DEFAULT false,
    -- Counts the saves, discards and publications of the equipment's trees.
    tree_revision integer NOT NULL DEFAULT 0,
    -- The next three columns summarise loto_trees, which devices do not download.
    tree_version integer,
    tree_step_count integer,
    has_tree_draft boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL REFERENCES users,
    version integer NOT NULL DEFAULT 1,
    FOREIGN KEY (location_id, site_id) REFERENCES locations (id, site_id) ON UPDATE CASCADE
);

CREATE UNIQUE INDEX equipment_code_key ON equipment (site_id, lower(code));
CREATE INDEX equipment_code_idx ON equipment (lower(code), id);
CREATE INDEX equipment_location_id_idx ON equipment (location_id);
CREATE INDEX equipment_search_idx ON equipment USING gin ((code || ' ' || name) gin_trgm_ops);

CREATE TABLE energy_points (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    equipment_id uuid NOT NULL REFERENCES equipment,
    code text NOT NULL CHECK (char_length(code) BETWEEN 1 AND 40),
    name text,
    energy_type text NOT NULL,
    energy_magnitude text,
    device text NOT NULL,
    method text NOT NULL,
    normal_state text,
    isolated_state text,
    photo_url text,
    plan_id uuid REFERENCES floor_plans,
    plan_x double precision CHECK (plan_x BETWEEN 0 AND 1),
    plan_y double precision CHECK (plan_y BETWEEN 0 AND 1),
    panorama_id uuid,
    pano360_url text,
    pano_yaw double precision CHECK (pano_yaw BETWEEN -180 AND 180),
    pano_pitch double precision CHECK (pano_pitch BETWEEN -90 AND 90),
    -- Upper-case hexadecimal without separators.
    tag_uid text UNIQUE,
    tag_installed_at timestamptz,
    archived boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL REFERENCES users,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, equipment_id),
    FOREIGN KEY (panorama_id, pano360_url) REFERENCES panoramas (id, image_url) ON UPDATE CASCADE,
    CHECK (num_nulls(plan_id, plan_x, plan_y) IN (0, 3)),
    CHECK (num_nulls(panorama_id, pano360_url, pano_yaw, pano_pitch) IN (0, 4)),
    CHECK (num_nulls(tag_uid, tag_installed_at) IN (0, 2))
);

CREATE UNIQUE INDEX energy_points_code_key ON energy_points (equipment_id, lower(code));
CREATE INDEX energy_points_plan_id_idx ON energy_points (plan_id) WHERE plan_id IS NOT NULL;
CREATE INDEX energy_points_panorama_id_idx ON energy_points (panorama_id)
WHERE panorama_id IS NOT NULL;

-- A plan's room carries the events of the points on that plan only. Without this notification, a
-- device would display a point that has left the plan as live until its next sync.
CREATE FUNCTION notify_plan_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('plan_changed', plan_id::text)
    FROM unnest(ARRAY[OLD.plan_id, NEW.plan_id]) AS plan_id
    WHERE plan_id IS NOT NULL;
    RETURN NULL;
END $$;

CREATE TRIGGER notify_plan_change AFTER UPDATE OF plan_id ON energy_points
FOR EACH ROW WHEN (OLD.plan_id IS DISTINCT FROM NEW.plan_id) EXECUTE FUNCTION notify_plan_change();
CREATE TRIGGER notify_plan_insert_or_delete AFTER INSERT OR DELETE ON energy_points
FOR EACH ROW EXECUTE FUNCTION notify_plan_change();

CREATE TABLE test_points (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    energy_point_id uuid NOT NULL,
    equipment_id uuid NOT NULL,
    code text NOT NULL CHECK (char_length(code) BETWEEN 1 AND 40),
    kind text NOT NULL CHECK (kind IN ('measurement', 'pass_fail')),
    method text NOT NULL,
    expected_value numeric NOT NULL,
    unit text NOT NULL,
    tolerance numeric NOT NULL CHECK (tolerance >= 0),
    instrument text NOT NULL,
    tag_uid text UNIQUE,
    tag_installed_at timestamptz,
    archived boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL REFERENCES users,
    version integer NOT NULL DEFAULT 1,
    FOREIGN KEY (energy_point_id, equipment_id) REFERENCES energy_points (id, equipment_id),
    CHECK (kind = 'measurement' OR (expected_value = 0 AND tolerance = 0)),
    CHECK (num_nulls(tag_uid, tag_installed_at) IN (0, 2))
);

CREATE UNIQUE INDEX test_points_code_key ON test_points (equipment_id, lower(code));
CREATE INDEX test_points_energy_point_id_idx ON test_points (energy_point_id);

-- Points of both types. For an energy point, energy_point_id is its own id. is_parent_archived
-- refers to the point's equipment and, for a test point, its energy point.
-- The branches use subqueries, because PostgreSQL cannot push a join condition into a branch that
-- has a join of its own: every join with this view would scan all points.
CREATE VIEW points AS
SELECT
    id, true AS is_energy_point, id AS energy_point_id, equipment_id,
    (SELECT equipment.code FROM equipment WHERE equipment.id = point.equipment_id) AS equipment_code,
    (SELECT equipment.site_id FROM equipment WHERE equipment.id = point.equipment_id) AS site_id,
    code, tag_uid, archived,
    (SELECT equipment.archived FROM equipment WHERE equipment.id = point.equipment_id) AS is_parent_archived,
    created_by
FROM energy_points point
UNION ALL
SELECT
    id, false, energy_point_id, equipment_id,
    (SELECT equipment.code FROM equipment WHERE equipment.id = point.equipment_id),
    (SELECT equipment.site_id FROM equipment WHERE equipment.id = point.equipment_id),
    code, tag_uid, archived,
    (
        SELECT parent.archived OR equipment.archived
        FROM energy_points parent JOIN equipment ON equipment.id = parent.equipment_id
        WHERE parent.id = point.energy_point_id
    ),
    created_by
FROM test_points point;

-- A unique index cannot span two tables. This check has no race, because every write to either
-- table holds the global lock.
CREATE FUNCTION check_tag_uid_is_unique() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM points WHERE tag_uid = NEW.tag_uid AND id <> NEW.id) THEN
        RAISE unique_violation USING
            MESSAGE = format('tag_uid %s is bound to another point', NEW.tag_uid),
            CONSTRAINT = 'points_tag_uid_key';
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER check_tag_uid AFTER INSERT OR UPDATE OF tag_uid ON energy_points
FOR EACH ROW WHEN (NEW.tag_uid IS NOT NULL) EXECUTE FUNCTION check_tag_uid_is_unique();
CREATE TRIGGER check_tag_uid AFTER INSERT OR UPDATE OF tag_uid ON test_points
FOR EACH ROW WHEN (NEW.tag_uid IS NOT NULL) EXECUTE FUNCTION check_tag_uid_is_unique();

CREATE TABLE loto_trees (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    equipment_id uuid NOT NULL REFERENCES equipment,
    version integer NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'published', 'retired')),
    shutdown_instructions text NOT NULL,
    restore_instructions text NOT NULL,
    published_at timestamptz,
    published_by uuid REFERENCES users,
    UNIQUE (equipment_id, version),
    CHECK (num_nulls(published_at, published_by) = CASE status WHEN 'draft' THEN 2 ELSE 0 END)
);

-- Equipment has at most one draft and one published tree.
CREATE UNIQUE INDEX loto_trees_status_key ON loto_trees (equipment_id, status)
WHERE status <> 'retired';

CREATE TABLE tree_steps (
    tree_id uuid NOT NULL REFERENCES loto_trees ON DELETE CASCADE,
    -- Chosen by the client, and unique only within the tree.
    id uuid NOT NULL,
    parent_step_id uuid,
    sibling_order integer NOT NULL,
    -- The index in depth-first order, from 0.
    step_index integer NOT NULL,
    kind text NOT NULL CHECK (kind IN ('lock', 'test')),
    -- Not a foreign key: a draft keeps the step of a deleted point, and validation reports it.
    -- Removing the step silently could get a tree published without one of its energy sources.
    point_id uuid NOT NULL,
    instruction text,
    PRIMARY KEY (tree_id, id)
);

CREATE INDEX tree_steps_point_id_idx ON tree_steps (point_id);

-- The latest revision of every record that devices download, deleted records included.
CREATE TABLE catalogue_changes (
    entity_type text NOT NULL,
    entity_id uuid NOT NULL,
    is_deleted boolean NOT NULL,
    revision bigint NOT NULL GENERATED BY DEFAULT AS IDENTITY UNIQUE,
    PRIMARY KEY (entity_type, entity_id)
);

-- The lock is held until commit, so revisions become visible in ascending order and a cursor never
-- skips one. A statement trigger takes it before the statement's first row lock.
CREATE FUNCTION lock_catalogue() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM acquire_global_lock();
    RETURN NULL;
END $$;

CREATE FUNCTION record_catalogue_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO catalogue_changes (entity_type, entity_id, is_deleted)
    VALUES (TG_ARGV[0], coalesce(NEW.id, OLD.id), TG_OP = 'DELETE')
    ON CONFLICT (entity_type, entity_id) DO UPDATE
    SET is_deleted = excluded.is_deleted, revision = excluded.revision;
    RETURN NULL;
END $$;

CREATE TRIGGER lock_catalogue BEFORE INSERT OR UPDATE OR DELETE ON locations
FOR EACH STATEMENT EXECUTE FUNCTION lock_catalogue();
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON locations
FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('location');

CREATE TRIGGER lock_catalogue BEFORE INSERT OR UPDATE OR DELETE ON floor_plans
FOR EACH STATEMENT EXECUTE FUNCTION lock_catalogue();
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON floor_plans
FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('floor_plan');

CREATE TRIGGER lock_catalogue BEFORE INSERT OR UPDATE OR DELETE ON panoramas
FOR EACH STATEMENT EXECUTE FUNCTION lock_catalogue();
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON panoramas
FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('panorama');

CREATE TRIGGER lock_catalogue BEFORE INSERT OR UPDATE OR DELETE ON equipment
FOR EACH STATEMENT EXECUTE FUNCTION lock_catalogue();
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON equipment
FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('equipment');

CREATE TRIGGER lock_catalogue BEFORE INSERT OR UPDATE OR DELETE ON energy_points
FOR EACH STATEMENT EXECUTE FUNCTION lock_catalogue();
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON energy_points
FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('energy_point');

CREATE TRIGGER lock_catalogue BEFORE INSERT OR UPDATE OR DELETE ON test_points
FOR EACH STATEMENT EXECUTE FUNCTION lock_catalogue();
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON test_points
FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('test_point');

-- Devices download only the directory fields of a user.
CREATE TRIGGER lock_catalogue BEFORE INSERT OR UPDATE OF name, phone, active OR DELETE ON users
FOR EACH STATEMENT EXECUTE FUNCTION lock_catalogue();
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OF name, phone, active OR DELETE ON users
FOR EACH ROW EXECUTE FUNCTION record_catalogue_change('person');
