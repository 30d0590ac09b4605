import { useAppSelector } from '../redux/hooks';
import { selectPermissions } from '../redux/session/selectors';
import type { Permission } from '../services/api';

/** Whether the user has at least one of `permissions`. */
export function useHasPermission(...permissions: Permission[]): boolean {
  return useAppSelector(state =>
    selectPermissions(state).some(granted => permissions.includes(granted)),
  );
}
