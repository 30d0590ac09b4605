import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { ChecklistRow } from '../../../components/ChecklistRow';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { formatTimePhrase } from '../../../i18n/format';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsConnectionLive } from '../../../redux/live/selectors';
import { listUntaggedPoints } from '../pointGroups';
import { styles } from '../styles';
import type { PermitProps } from '../types';

/** Is green only while `isLive`: a cached `ready` state may no longer be true. */
export function ReadyCard({
  permit,
  points,
  isLive,
}: PermitProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'permitDetail.ready' });
  const lockCount = points.filter(point => point.kind === 'lock').length;
  const untaggedCount = listUntaggedPoints(points).length;
  const isConnected = useAppSelector(selectIsConnectionLive);
  const status = isLive ? 'done' : 'pending';

  return (
    <Card>
      <View style={styles.cardHeading}>
        <IconCircle
          size={48}
          icon={isLive ? 'shield-checkmark' : 'shield-outline'}
          tone={isLive ? 'success' : 'neutral'}
        />
        <View style={styles.fill}>
          <Text role="heading" variant="heading">
            {t(isLive ? 'title' : 'staleTitle')}
          </Text>
          <Text variant="detail" color="textSecondary">
            {isLive
              ? t('live', { time: formatTimePhrase(permit.stateChangedAt) })
              : t(isConnected ? 'checking' : 'stale')}
          </Text>
        </View>
      </View>

      {points.length > 0 && (
        <>
          <ChecklistRow
            status={status}
            label={t('locked', { count: lockCount })}
          />
          <ChecklistRow
            status={status}
            label={t('tested', { count: points.length - lockCount })}
          />
          {untaggedCount > 0 ? (
            <ChecklistRow
              status="warning"
              label={t('untagged', { count: untaggedCount })}
            />
          ) : (
            <ChecklistRow status={status} label={t('confirmed')} />
          )}
        </>
      )}
    </Card>
  );
}
