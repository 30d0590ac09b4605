import type { Permission } from '../services/api';

/** In display order, from least to most privileged. */
export const PERMISSIONS = [
  'view',
  'lock',
  'test',
  'issue_permit',
  'manage_catalogue',
  'manage_users',
] as const satisfies Permission[];

export function sortPermissions(
  permissions: readonly Permission[],
): Permission[] {
  return PERMISSIONS.filter(permission => permissions.includes(permission));
}
