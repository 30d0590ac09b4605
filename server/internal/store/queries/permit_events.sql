-- name: InsertPermitEvent :exec
INSERT INTO permit_events (
    permit_id, type, payload, user_id, api_key_name, device_id, action_id, at, device_time
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: ListPermitEvents :many
SELECT permit_events.*, users.name AS user_name
FROM permit_events
JOIN users ON users.id = permit_events.user_id
WHERE permit_events.permit_id = @permit_id
    AND permit_events.sequence_number < @before_sequence_number
ORDER BY permit_events.sequence_number DESC
LIMIT @row_limit;
