import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { HiddenLocksNotice } from '../../../components/HiddenLocksNotice';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { getLockBadge } from '../../../components/lockBadge';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Badge } from '../../../components/Badge';
import { PermitBadge } from '../../../components/PermitBadge';
import { useCanReadAllPermits } from '../../../hooks/useCanReadAllPermits';
import { formatTimestamp, joinDetails } from '../../../i18n/format';
import { useAppSelector } from '../../../redux/hooks';
import {
  selectLocksAtPoint,
  type AppliedLock,
} from '../../../redux/permits/lockSelectors';
import { selectOpenPermitsAtPoint } from '../../../redux/permits/selectors';

/** The locks on an energy point, and the open permits that contain it. */
export function PointLocks({
  energyPointId,
}: {
  energyPointId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locks = useAppSelector(state =>
    selectLocksAtPoint(state, energyPointId),
  );
  const permits = useAppSelector(state =>
    selectOpenPermitsAtPoint(state, energyPointId),
  );
  const canReadAllPermits = useCanReadAllPermits();

  if (!canReadAllPermits && permits.length === 0) {
    return <HiddenLocksNotice />;
  }
  return (
    <>
      <SectionHeader title={t('catalogue.point.locks')} />
      <RowGroup>
        {locks.length === 0 && (
          <ListRow
            title={t('catalogue.point.noLocks')}
            subtitle={t('catalogue.point.noLocksMessage')}
            leading={<IconCircle icon="lock-open" tone="neutral" />}
          />
        )}
        {locks.map(({ lock, permit }) => (
          <ListRow
            key={lock.id}
            title={lock.ownerName}
            subtitle={joinDetails(
              lock.lockNumber &&
                t('common.numberedLock', { lockNumber: lock.lockNumber }),
              formatTimestamp(lock.appliedAt),
              permits.length > 1 && permit.number,
            )}
            leading={<Avatar name={lock.ownerName} />}
            trailing={<LockBadge lock={lock} />}
          />
        ))}
      </RowGroup>
      {permits.length > 0 && (
        <>
          <SectionHeader title={t('catalogue.point.permits')} />
          <RowGroup>
            {permits.map(permit => (
              <ListRow
                key={permit.id}
                title={permit.title}
                subtitle={permit.number}
                trailing={<PermitBadge permit={permit} />}
                onPress={() =>
                  navigation.navigate('PermitDetail', { permitId: permit.id })
                }
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

function LockBadge({ lock }: Pick<AppliedLock, 'lock'>): ReactElement | null {
  const badge = getLockBadge(lock);
  return badge ? <Badge {...badge} /> : null;
}
