-- name: ClaimJobRun :execrows
-- Affects no row if another process has claimed this run.
INSERT INTO job_runs (name, scheduled_at) VALUES ($1, $2)
ON CONFLICT (name) DO UPDATE SET scheduled_at = excluded.scheduled_at
WHERE job_runs.scheduled_at < excluded.scheduled_at;
