-- name: InsertAuditEntry :exec
INSERT INTO audit_log (user_id, at, entity_type, entity_id, label, old_value, new_value)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: ListAuditEntries :many
-- The condition on search_text repeats search_pattern in the form of audit_log_short_search_idx.
SELECT audit_log.*, users.name AS user_name
FROM audit_log
LEFT JOIN users ON users.id = audit_log.user_id
WHERE audit_log.id < @before_id
    AND (cardinality(@entity_types::text[]) = 0 OR audit_log.entity_type = ANY (@entity_types::text[]))
    AND (sqlc.narg(entity_id)::uuid IS NULL OR audit_log.entity_id = sqlc.narg(entity_id))
    AND (sqlc.narg(user_id)::uuid IS NULL OR audit_log.user_id = sqlc.narg(user_id))
    AND (
        audit_log.user_id = ANY (@matching_user_ids::uuid[])
        OR (
            audit_log.label ILIKE @search_pattern::text
            AND (
                char_length(lower(@search_text::text)) NOT IN (1, 2)
                OR list_short_substrings(audit_log.label) @> ARRAY[lower(@search_text::text)]
            )
        )
    )
ORDER BY audit_log.id DESC
LIMIT @row_limit;

-- name: ListAuditEntriesByType :many
-- Merges the newest entries of each type. A type is matched as a range of audit_log_entity_type_idx:
-- with an equality, the planner scans the primary key through every newer entry of other types.
SELECT audit_log.*, users.name AS user_name
FROM audit_log
LEFT JOIN users ON users.id = audit_log.user_id
WHERE audit_log.id = ANY (ARRAY(
    SELECT newest.id
    FROM (SELECT unnest(@entity_types::text[]) AS entity_type) AS requested, LATERAL (
        SELECT entry.id FROM audit_log AS entry
        WHERE entry.entity_type >= requested.entity_type
            AND (entry.entity_type, entry.id) < (requested.entity_type, @before_id::bigint)
        ORDER BY entry.entity_type DESC, entry.id DESC
        LIMIT @row_limit::integer
    ) AS newest
))
ORDER BY audit_log.id DESC
LIMIT @row_limit::integer;

-- name: ListAuditLabels :many
-- The labels that the entities have had, oldest first.
SELECT id, entity_id, label FROM audit_log WHERE entity_id = ANY (@entity_ids::uuid[]) ORDER BY id;
