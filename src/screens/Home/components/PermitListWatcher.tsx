import { usePermitListWatch } from '../../../hooks/useLiveWatch';

/** Keeps other people's permits live while it is mounted. */
export function PermitListWatcher(): null {
  usePermitListWatch();
  return null;
}
