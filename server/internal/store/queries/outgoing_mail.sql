-- name: InsertMail :exec
INSERT INTO outgoing_mail (user_id, kind, content, deduplication_key, created_at)
SELECT unnest(@user_ids::uuid[]), @kind::text, @content::jsonb, sqlc.narg(deduplication_key)::text, @created_at::timestamptz
ON CONFLICT DO NOTHING;

-- name: InsertMailByAddress :exec
-- Writes a row for an unknown address too, so that both cases take the same time.
INSERT INTO outgoing_mail (user_id, kind, created_at)
VALUES ((SELECT users.id FROM users WHERE email = @email), @kind, @created_at);

-- name: ListMailToEnqueue :many
SELECT id FROM outgoing_mail
WHERE status = 'pending' AND (enqueued_at IS NULL OR enqueued_at <= @enqueued_before::timestamptz)
ORDER BY created_at
LIMIT @row_limit;

-- name: MarkMailEnqueued :exec
UPDATE outgoing_mail SET enqueued_at = @now::timestamptz WHERE id = @id;

-- name: GetPendingMail :one
SELECT * FROM outgoing_mail WHERE id = $1 AND status = 'pending';

-- name: SetMailStatus :exec
UPDATE outgoing_mail SET status = $2 WHERE id = $1;

-- name: DeleteMailCreatedBefore :exec
DELETE FROM outgoing_mail WHERE created_at < $1;

-- name: GetMailQueueName :one
-- The same for all processes on this database, and different for any other database or cluster.
SELECT concat_ws(':', 'hasp-mail', (pg_control_system()).system_identifier, current_database())::text;
