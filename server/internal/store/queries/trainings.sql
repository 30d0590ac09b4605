-- name: ListTrainings :many
SELECT * FROM trainings WHERE user_id = ANY (@user_ids::uuid[]) ORDER BY expires_at DESC, id;

-- name: ListUserTrainings :many
SELECT * FROM trainings WHERE user_id = $1 ORDER BY expires_at DESC, id;

-- name: ListUnexpiredTrainings :many
SELECT user_id, qualification_type_id, issued_at, expires_at FROM trainings WHERE expires_at >= @today;

-- name: ListTrainingEndDates :many
-- The end of each user's latest issued training of each type, unless it is after last_date.
SELECT user_id, max(expires_at)::date AS end_date
FROM trainings
WHERE user_id = ANY (@user_ids::uuid[]) AND issued_at <= @today
GROUP BY user_id, qualification_type_id
HAVING max(expires_at) <= @last_date::date;

-- name: InsertTraining :one
INSERT INTO trainings (user_id, qualification_type_id, issued_at, expires_at, document_url)
VALUES ($1, $2, $3, $4, $5)
RETURNING *;

-- name: DeleteTraining :one
DELETE FROM trainings WHERE id = $1 RETURNING *;
