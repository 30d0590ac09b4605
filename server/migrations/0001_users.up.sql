-- Serialises failing readings, permit releases, and catalogue, user and profile writes.
-- A transaction that needs this lock takes it before any row lock, which rules out deadlocks.
CREATE FUNCTION acquire_global_lock() RETURNS void
LANGUAGE sql AS $$ SELECT pg_advisory_xact_lock(1) $$;

CREATE TABLE profiles (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    permissions text[] NOT NULL
);

CREATE UNIQUE INDEX profiles_name_key ON profiles (lower(name));

INSERT INTO profiles (name, permissions) VALUES
    ('Administrator', '{manage_users,manage_catalogue,issue_permit,lock,test,view}'),
    ('Safety planner', '{manage_catalogue,view}'),
    ('Permit issuer', '{issue_permit,view}'),
    ('Authorised locker', '{lock,test,view}'),
    ('Observer', '{view}');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    -- Trimmed and in lower case.
    email text NOT NULL UNIQUE,
    phone text,
    profile_id uuid NOT NULL REFERENCES profiles,
    active boolean NOT NULL DEFAULT true,
    -- NULL until the user has a password.
    password_hash text,
    created_at timestamptz NOT NULL
);

CREATE INDEX users_name_idx ON users (lower(name), id);
CREATE INDEX users_profile_id_idx ON users (profile_id);

-- A user with the profile, and without the password hash.
CREATE VIEW user_accounts AS
SELECT users.id, users.name, users.email, users.phone, users.active, users.created_at,
    (users.password_hash IS NOT NULL)::boolean AS has_password,
    users.profile_id, profiles.name AS profile_name, profiles.permissions
FROM users
JOIN profiles ON profiles.id = users.profile_id;

CREATE TABLE sign_in_attempts (
    throttle_key text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sign_in_attempts_expires_at_idx ON sign_in_attempts (expires_at);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);

-- A socket is authorised once, when it connects. These triggers send the id of each session that
-- ends, whose user is disabled or whose permissions change, so that every server process closes
-- that session's sockets.
CREATE FUNCTION notify_session_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    CASE TG_TABLE_NAME
    WHEN 'sessions' THEN
        PERFORM pg_notify('session_changed', OLD.id::text);
    WHEN 'users' THEN
        PERFORM pg_notify('session_changed', id::text) FROM sessions WHERE user_id = OLD.id;
    WHEN 'profiles' THEN
        PERFORM pg_notify('session_changed', sessions.id::text)
        FROM sessions JOIN users ON users.id = sessions.user_id
        WHERE users.profile_id = OLD.id;
    END CASE;
    RETURN NULL;
END
$$;

CREATE TRIGGER notify_session_change AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION notify_session_change();

CREATE TRIGGER notify_session_change AFTER UPDATE ON users
FOR EACH ROW WHEN (OLD.profile_id <> NEW.profile_id OR OLD.active <> NEW.active)
EXECUTE FUNCTION notify_session_change();

CREATE TRIGGER notify_session_change AFTER UPDATE ON profiles
FOR EACH ROW WHEN (OLD.permissions <> NEW.permissions) EXECUTE FUNCTION notify_session_change();

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    -- 0 at sign-in; otherwise one more than that of the token that was exchanged for this one.
    generation integer NOT NULL
);

CREATE INDEX refresh_tokens_session_id_idx ON refresh_tokens (session_id);

CREATE TABLE qualification_types (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    energy_types text[] NOT NULL,
    validity_days integer NOT NULL CHECK (validity_days > 0)
);

CREATE UNIQUE INDEX qualification_types_name_key ON qualification_types (lower(name));

CREATE TABLE trainings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    qualification_type_id uuid NOT NULL REFERENCES qualification_types,
    issued_at date NOT NULL,
    expires_at date NOT NULL,
    document_url text,
    CHECK (expires_at >= issued_at)
);

CREATE INDEX trainings_user_id_idx ON trainings (user_id);

CREATE TABLE health_certificates (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    fit_for_lockout boolean NOT NULL,
    valid_from date NOT NULL,
    valid_to date NOT NULL,
    CHECK (valid_to >= valid_from)
);

CREATE INDEX health_certificates_user_id_idx ON health_certificates (user_id);

CREATE TABLE audit_log (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- NULL for a change made from the command line.
    user_id uuid REFERENCES users,
    at timestamptz NOT NULL,
    entity_type text NOT NULL,
    entity_id uuid NOT NULL,
    -- The entity's name or code at the time, so that the row stays readable after a deletion.
    label text NOT NULL,
    old_value jsonb,
    new_value jsonb,
    -- The upload that new_value refers to. No audited record has more than one.
    image_url text GENERATED ALWAYS AS (
        coalesce(new_value ->> 'photoUrl', new_value ->> 'imageUrl', new_value ->> 'documentUrl')
    ) STORED
);

CREATE INDEX audit_log_entity_id_idx ON audit_log (entity_id, id);
