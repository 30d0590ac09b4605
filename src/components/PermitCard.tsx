import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PermitView } from '../domain/permitView';
import { useNow } from '../hooks/useNow';
import { joinDetails } from '../i18n/format';
import { describeProgress, describeSchedule } from '../i18n/permitText';
import type { AppNavigation } from '../navigation/types';
import { useAppSelector } from '../redux/hooks';
import { selectIsPermitLive } from '../redux/live/selectors';
import { spacing } from '../theme/tokens';
import { Badge } from './Badge';
import { Card } from './Card';
import { Icon } from './Icon';
import { MarkerProgressBar } from './MarkerProgressBar';
import { getPermitBadgeProps } from './PermitBadge';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface PermitCardProps {
  permit: PermitView;
}

export const PermitCard = memo(function PermitCard({
  permit,
}: PermitCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const now = useNow();
  const isLive = useAppSelector(state => selectIsPermitLive(state, permit.id));
  const badge = getPermitBadgeProps(permit, isLive);
  const progress = joinDetails(
    describeProgress(permit),
    Boolean(permit.pendingActionCount) && t('common.pendingSync'),
  );
  const schedule = describeSchedule(permit, now);

  return (
    <PressableScale
      label={[
        permit.title,
        permit.number,
        permit.equipmentCode,
        badge.label,
        progress,
        schedule,
      ].join(', ')}
      onPress={() =>
        navigation.navigate('PermitDetail', { permitId: permit.id })
      }
    >
      <Card>
        <View style={styles.heading}>
          <View style={styles.row}>
            <Text variant="caption" color="textSecondary">
              {permit.number}
            </Text>
            <Badge {...badge} />
          </View>
          <Text variant="section">{permit.title}</Text>
          <Text variant="detail" color="textSecondary">
            {joinDetails(permit.equipmentCode, permit.equipmentName)}
          </Text>
        </View>
        {permit.isOpen && (
          <MarkerProgressBar
            counts={permit.markerCounts}
            isLive={isLive}
            label={progress}
          />
        )}
        <View style={styles.row}>
          <Text variant="detail" color="textSecondary">
            {progress}
          </Text>
          <View style={styles.schedule}>
            <Icon name="time-outline" size={16} color="textSecondary" />
            <Text variant="detail" color="textSecondary">
              {schedule}
            </Text>
          </View>
        </View>
      </Card>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  heading: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  schedule: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
