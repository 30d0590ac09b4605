-- name: InsertUpload :exec
INSERT INTO uploads (id, kind, content_type, width_px, height_px, created_by, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: GetUpload :one
SELECT * FROM uploads WHERE id = $1;

-- name: IsDocumentOwner :one
SELECT EXISTS (SELECT 1 FROM trainings WHERE user_id = @user_id AND document_url = @document_url::text);

-- name: ListUnreferencedUploads :many
SELECT id FROM uploads
WHERE created_at < @created_before
    AND NOT EXISTS (SELECT 1 FROM media_references WHERE url = '/media/' || uploads.id);

-- name: DeleteUnreferencedUploads :many
DELETE FROM uploads
WHERE id = ANY (@ids::uuid[])
    AND NOT EXISTS (SELECT 1 FROM media_references WHERE url = '/media/' || uploads.id)
RETURNING id;
