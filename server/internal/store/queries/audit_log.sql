-- name: InsertAuditEntry :exec
INSERT INTO audit_log (user_id, at, entity_type, entity_id, label, old_value, new_value)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: ListAuditEntries :many
SELECT audit_log.*, users.name AS user_name
FROM audit_log
LEFT JOIN users ON users.id = audit_log.user_id
WHERE audit_log.id < @before_id
    AND (cardinality(@entity_types::text[]) = 0 OR audit_log.entity_type = ANY (@entity_types::text[]))
    AND (sqlc.narg(entity_id)::uuid IS NULL OR audit_log.entity_id = sqlc.narg(entity_id))
    AND (sqlc.narg(user_id)::uuid IS NULL OR audit_log.user_id = sqlc.narg(user_id))
    AND (audit_log.label ILIKE @search_pattern::text OR audit_log.user_id = ANY (@matching_user_ids::uuid[]))
ORDER BY audit_log.id DESC
LIMIT @row_limit;

-- name: ListAuditLabels :many
-- The labels that the entities have had, oldest first.
SELECT id, entity_id, label FROM audit_log WHERE entity_id = ANY (@entity_ids::uuid[]) ORDER BY id;
