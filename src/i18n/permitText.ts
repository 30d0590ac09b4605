import { isAfter } from 'date-fns';

import { i18n } from '.';
import { isPermitActive } from '../domain/permitView';
import type { Permit } from '../services/api';
import { formatDateTime, formatList, formatTimestamp } from './format';

/** "2 of 4 isolated" or "3 locks to remove". */
export function describeProgress(permit: Permit): string {
  const { unlocked, locked, tested, failed } = permit.markerCounts;
  const pointCount = unlocked + locked + tested + failed;

  if (isPermitActive(permit)) {
    return i18n.t('permits.isolatedCount', { testedCount: tested, pointCount });
  }
  return permit.lockCount > 0
    ? i18n.t('permits.remainingLockCount', { count: permit.lockCount })
    : i18n.t('common.pointCount', { count: pointCount });
}

/** The time that matters in the permit's state: its start, its end or when it finished. */
export function describeSchedule(permit: Permit, now: number): string {
  switch (permit.state) {
    case 'draft':
    case 'isolating':
    case 'ready':
      return formatDateTime(permit.plannedStart, now);
    case 'in_progress':
      return i18n.t(
        isAfter(now, permit.plannedEnd) ? 'permits.overdue' : 'permits.until',
        {
          time: formatTimestamp(permit.plannedEnd, now),
        },
      );
    case 'restoring':
    case 'closed':
    case 'cancelled':
      return formatDateTime(permit.stateChangedAt, now);
  }
}

/** "1 point to lock and 2 tests to record." */
export function describeStartBlockers(permit: Permit): string {
  const blockers = permit.startBlockers.map(({ code, pointCount }) =>
    i18n.t(`permitDetail.blockers.${code}`, { count: pointCount }),
  );
  return i18n.t('permitDetail.blockers.sentence', {
    blockers: formatList(blockers),
  });
}
