-- name: ListTrainings :many
SELECT * FROM trainings WHERE user_id = ANY (@user_ids::uuid[]) ORDER BY expires_at DESC, id;

-- name: ListUserTrainings :many
SELECT * FROM trainings WHERE user_id = $1 ORDER BY expires_at DESC, id;

-- name: InsertTraining :one
INSERT INTO trainings (user_id, qualification_type_id, issued_at, expires_at, document_url)
VALUES ($1, $2, $3, $4, $5)
RETURNING *;

-- name: DeleteTraining :one
DELETE FROM trainings WHERE id = $1 RETURNING *;
