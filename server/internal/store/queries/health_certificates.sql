-- name: ListHealthCertificates :many
SELECT * FROM health_certificates
WHERE user_id = ANY (@user_ids::uuid[])
ORDER BY valid_from DESC, id;

-- name: ListUserHealthCertificates :many
SELECT * FROM health_certificates WHERE user_id = $1 ORDER BY valid_from DESC, id;

-- name: ListUnexpiredHealthCertificates :many
SELECT * FROM health_certificates WHERE valid_to >= @today;

-- name: InsertHealthCertificate :one
INSERT INTO health_certificates (user_id, fit_for_lockout, valid_from, valid_to)
VALUES ($1, $2, $3, $4)
RETURNING *;

-- name: DeleteHealthCertificate :one
DELETE FROM health_certificates WHERE id = $1 RETURNING *;
