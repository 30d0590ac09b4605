-- name: InsertAuditEntry :exec
INSERT INTO audit_log (user_id, at, entity_type, entity_id, label, old_value, new_value)
VALUES ($1, $2, $3, $4, $5, $6, $7);
