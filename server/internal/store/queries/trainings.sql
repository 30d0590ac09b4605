-- name: ListTrainings :many
SELECT sqlc.embed(trainings), sqlc.embed(qualification_types)
FROM trainings
JOIN qualification_types ON qualification_types.id = trainings.qualification_type_id
WHERE trainings.user_id = ANY (@user_ids::uuid[])
ORDER BY trainings.expires_at DESC, trainings.id;

-- name: InsertTraining :one
INSERT INTO trainings (user_id, qualification_type_id, issued_at, expires_at, document_url)
VALUES ($1, $2, $3, $4, $5)
RETURNING *;

-- name: DeleteTraining :one
DELETE FROM trainings WHERE id = $1 RETURNING *;
