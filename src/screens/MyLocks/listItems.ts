import { isPermitActive, type PermitView } from '../../domain/permitView';
import { matchesQuery } from '../../domain/search';
import type { AppliedLock } from '../../redux/permits/lockSelectors';

export type ListItem =
  | { type: 'permit'; key: string; permit: PermitView }
  | { type: 'lock'; key: string; appliedLock: AppliedLock; isLast: boolean };

/** Groups the locks that match `query` by permit, those due for removal first. */
export function buildListItems(
  locks: AppliedLock[],
  query: string,
): ListItem[] {
  const matchingLocks = locks.filter(({ permit, point, lock }) =>
    matchesQuery(query, [
      lock.lockNumber,
      point.code,
      point.name,
      permit.number,
      permit.title,
      permit.equipmentCode,
    ]),
  );
  const permits = [...new Set(matchingLocks.map(({ permit }) => permit))].sort(
    (a, b) => Number(isPermitActive(a)) - Number(isPermitActive(b)),
  );

  return permits.flatMap((permit): ListItem[] => {
    const permitLocks = matchingLocks.filter(lock => lock.permit === permit);
    if (!isPermitActive(permit)) {
      permitLocks.reverse();
    }
    return [
      { type: 'permit', key: permit.id, permit },
      ...permitLocks.map((appliedLock, index): ListItem => ({
        type: 'lock',
        key: appliedLock.lock.id,
        appliedLock,
        isLast: index === permitLocks.length - 1,
      })),
    ];
  });
}
