import { compareAsc, isAfter, isBefore } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ChecklistRow } from '../../../components/ChecklistRow';
import { useNow } from '../../../hooks/useNow';
import { formatAge, formatTimePhrase } from '../../../i18n/format';
import { useNameList } from '../hooks/useNameList';
import { countLocksByOwner } from '../pointGroups';
import type { PermitProps } from '../types';

// One shift. An older pass still counts, but the issuer is warned.
const TEST_AGE_WARNING_MS = 8 * 60 * 60 * 1000;

/** Facts that do not block Start, but that the issuer should weigh. */
export function StartChecklist({
  permit,
  points,
}: Omit<PermitProps, 'isLive'>): ReactElement {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'permitLifecycle.start',
  });
  const now = useNow();
  const lockCounts = countLocksByOwner(points);
  const namesWithoutLock = useNameList(
    permit.assignedUserIds.filter(userId => !lockCounts.get(userId)),
  );
  const [oldestTest] = points
    .flatMap(({ state, code, at }) =>
      state === 'tested' && at ? { code, at } : [],
    )
    .sort((left, right) => compareAsc(left.at, right.at));
  const isEarly = isBefore(now, permit.plannedStart);
  const isLate = isAfter(now, permit.plannedEnd);

  return (
    <Card>
      {oldestTest && (
        <ChecklistRow
          status={
            isBefore(oldestTest.at, now - TEST_AGE_WARNING_MS)
              ? 'warning'
              : 'done'
          }
          label={t('oldestTest', {
            code: oldestTest.code,
            age: formatAge(oldestTest.at, now),
          })}
        />
      )}
      {namesWithoutLock ? (
        <ChecklistRow
          status="warning"
          label={t('withoutLock', { names: namesWithoutLock })}
        />
      ) : (
        <ChecklistRow status="done" label={t('everyoneLocked')} />
      )}
      {isEarly && (
        <ChecklistRow
          status="warning"
          label={t('beforeWindow', {
            time: formatTimePhrase(permit.plannedStart),
          })}
        />
      )}
      {isLate && (
        <ChecklistRow
          status="warning"
          label={t('afterWindow', {
            time: formatTimePhrase(permit.plannedEnd),
          })}
        />
      )}
      {!isEarly && !isLate && (
        <ChecklistRow status="done" label={t('insideWindow')} />
      )}
    </Card>
  );
}
