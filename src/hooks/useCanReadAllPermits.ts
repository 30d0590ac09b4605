import { useHasPermission } from './useHasPermission';

/** If false, the cache holds only the user's own permits and those that overlap them. */
export function useCanReadAllPermits(): boolean {
  return useHasPermission('view', 'issue_permit', 'manage_users');
}
