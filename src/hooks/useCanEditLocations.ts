import { useHasPermission } from './useHasPermission';

/** Whether the user can edit locations and their floor plans. */
export function useCanEditLocations(): boolean {
  return useHasPermission('manage_users', 'manage_catalogue');
}
