-- One row for each upload. Its files are in MEDIA_DIRECTORY/<id>/, and never change.
CREATE TABLE uploads (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('photo', 'panorama', 'plan', 'document')),
    content_type text NOT NULL,
    -- The size after the EXIF orientation is applied.
    width_px integer NOT NULL CHECK (width_px > 0),
    height_px integer NOT NULL CHECK (height_px > 0),
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);

-- Every column that stores a media URL must be listed here, or its uploads are removed.
CREATE VIEW media_references AS
SELECT photo_url AS url FROM energy_points
UNION ALL SELECT photo_url FROM permit_points
UNION ALL SELECT image_url FROM floor_plans
UNION ALL SELECT image_url FROM panoramas
UNION ALL SELECT document_url FROM trainings
-- The audit log shows replaced and deleted images. Each old_value is an earlier row's new_value.
UNION ALL SELECT image_url FROM audit_log;

CREATE INDEX energy_points_photo_url_idx ON energy_points (photo_url) WHERE photo_url IS NOT NULL;
CREATE INDEX permit_points_photo_url_idx ON permit_points (photo_url) WHERE photo_url IS NOT NULL;
CREATE INDEX trainings_document_url_idx ON trainings (document_url) WHERE document_url IS NOT NULL;
CREATE INDEX audit_log_image_url_idx ON audit_log (image_url) WHERE image_url IS NOT NULL;
