import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { GroupedRow } from '../../../components/GroupedRow';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { getLockBadge } from '../../../components/lockBadge';
import { StateMarker } from '../../../components/StateMarker';
import { isPermitActive } from '../../../domain/permitView';
import { formatTimestamp, joinDetails } from '../../../i18n/format';
import { useAppSelector } from '../../../redux/hooks';
import { selectAreOwnPointsLive } from '../../../redux/live/selectors';
import type { AppliedLock } from '../../../redux/permits/lockSelectors';
import { styles } from '../styles';

interface LockRowProps {
  appliedLock: AppliedLock;
  isLast: boolean;
}

export function LockRow({ appliedLock, isLast }: LockRowProps): ReactElement {
  const { permit, point, lock } = appliedLock;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLive = useAppSelector(state =>
    selectAreOwnPointsLive(state, permit.id),
  );
  const badge = getLockBadge(lock);
  const title = joinDetails(point.code, point.name);
  const subtitle = joinDetails(
    lock.lockNumber &&
      t('common.numberedLock', { lockNumber: lock.lockNumber }),
    formatTimestamp(lock.appliedAt),
  );
  const isScanDue =
    point.isScanRequired && (!isPermitActive(permit) || !lock.isConfirmed);

  return (
    <View style={isLast && styles.lastRow}>
      <GroupedRow isFirst={false} isLast={isLast}>
        <ListRow
          title={title}
          subtitle={subtitle}
          label={joinDetails(title, subtitle, badge?.label)}
          leading={
            point.markerState && !lock.isRejected ? (
              <StateMarker state={point.markerState} isLive={isLive} />
            ) : (
              <IconCircle icon="close" tone="danger" size={36} />
            )
          }
          onPress={() =>
            navigation.navigate(isScanDue ? 'PermitScan' : 'PointAction', {
              permitId: permit.id,
              pointId: point.pointId,
            })
          }
        >
          {badge && (
            <View style={styles.badges}>
              <Badge {...badge} />
            </View>
          )}
        </ListRow>
      </GroupedRow>
    </View>
  );
}
