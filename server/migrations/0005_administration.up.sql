-- Single-use codes with which users set their passwords.
CREATE TABLE access_codes (
    -- For a mailed code, the id of its outgoing_mail row, so that a retry replaces the code.
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    code_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX access_codes_user_id_idx ON access_codes (user_id);

CREATE TABLE api_keys (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    key_hash bytea NOT NULL UNIQUE,
    -- The first characters of the key, by which an administrator recognises it.
    prefix text NOT NULL,
    scopes text[] NOT NULL,
    -- The user as whom the key acts.
    user_id uuid REFERENCES users,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz,
    revoked_at timestamptz,
    CHECK (user_id IS NOT NULL OR 'permits:write' <> ALL (scopes))
);

CREATE UNIQUE INDEX api_keys_name_key ON api_keys (lower(name)) WHERE revoked_at IS NULL;

-- A key with its users' names, and without its hash.
CREATE VIEW api_key_details AS
SELECT api_keys.id, api_keys.name, api_keys.prefix, api_keys.scopes, api_keys.user_id,
    api_keys.created_at, api_keys.last_used_at, api_keys.revoked_at,
    actors.name AS user_name, creators.name AS created_by_name
FROM api_keys
JOIN users AS creators ON creators.id = api_keys.created_by
LEFT JOIN users AS actors ON actors.id = api_keys.user_id;

CREATE INDEX audit_log_entity_type_idx ON audit_log (entity_type, id);
CREATE INDEX audit_log_user_id_idx ON audit_log (user_id, id);
CREATE INDEX audit_log_search_idx ON audit_log USING gin (label gin_trgm_ops);
-- With the default of 100, one sampled match makes a rare code look common enough to skip the index.
ALTER TABLE audit_log ALTER COLUMN label SET STATISTICS 1000;

-- The outbox: a row per message and recipient, written in the transaction that causes the message.
CREATE TABLE outgoing_mail (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- NULL for a password reset that named an unknown address.
    user_id uuid REFERENCES users,
    kind text NOT NULL,
    -- mail.Content. It never holds an access code.
    content jsonb NOT NULL DEFAULT '{}',
    -- A user gets at most one message with this key.
    deduplication_key text,
    created_at timestamptz NOT NULL,
    -- When the message was last enqueued in Redis.
    enqueued_at timestamptz,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sent', 'skipped', 'failed')),
    UNIQUE (deduplication_key, user_id)
);

CREATE INDEX outgoing_mail_pending_idx ON outgoing_mail (created_at) WHERE status = 'pending';

-- The latest run of each scheduled job. The process that advances scheduled_at runs the job.
CREATE TABLE job_runs (
    name text PRIMARY KEY,
    scheduled_at timestamptz NOT NULL
);
