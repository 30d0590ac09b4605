-- name: ListOverduePermits :many
-- Permits past their planned end that still have a lock.
SELECT sqlc.embed(permits), coalesce(sites.time_zone, 'UTC')::text AS time_zone
FROM permits
LEFT JOIN locations AS sites ON sites.id = permits.site_id
WHERE permits.is_open AND permits.lock_count > 0 AND permits.planned_end < @now
ORDER BY permits.sequence_number;
