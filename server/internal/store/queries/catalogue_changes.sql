-- name: GetDatabaseEpoch :one
-- Changes whenever revisions may have gone backwards: restoring a dump gives the table a new OID,
-- and restoring the data directory restarts PostgreSQL.
SELECT concat(extract(epoch FROM pg_postmaster_start_time()), ':', 'catalogue_changes'::regclass::oid)::text;

-- name: ListCatalogueChanges :many
SELECT * FROM catalogue_changes WHERE revision > @after_revision ORDER BY revision LIMIT @row_limit;
