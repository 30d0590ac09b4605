-- name: GetActionOutcome :one
SELECT * FROM action_outcomes WHERE permit_id = $1 AND user_id = $2 AND action_id = $3;

-- name: UpsertActionOutcome :exec
INSERT INTO action_outcomes (
    permit_id, user_id, action_id, fingerprint, previous_version, refusal_code, refusal_reason,
    is_recorded
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (permit_id, user_id, action_id) DO UPDATE SET is_recorded = excluded.is_recorded;
