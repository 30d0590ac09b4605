import { useHasPermission } from './useHasPermission';

export function useCanEditPlans(): boolean {
  return useHasPermission('manage_users', 'manage_catalogue');
}
