-- name: AcquireGlobalLock :exec
-- The lock is held until the transaction ends. Take it before any row lock.
SELECT acquire_global_lock();
