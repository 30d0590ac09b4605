import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { useAppSelector } from '../../../redux/hooks';
import { selectMyLocks } from '../../../redux/permits/lockSelectors';
import type { HomeData } from '../hooks/useHomeData';
import { useStyles } from '../styles';

interface CountsProps {
  data: HomeData;
  /** False until the first download, when zero would be a false statement. */
  hasValues: boolean;
}

export function Counts({ data, hasValues }: CountsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lockCount = useAppSelector(state => selectMyLocks(state).length);
  const canHaveLocks = useHasPermission('lock') || lockCount > 0;

  const openPermits = data.permits.filter(permit => permit.isOpen);
  const counts = {
    openPermits: openPermits.length,
    tasks: data.tasks.length,
    myLocks: lockCount,
    inProgress: openPermits.filter(({ state }) => state === 'in_progress')
      .length,
    failed: openPermits.filter(permit => permit.markerCounts.failed > 0).length,
  };
  const names: (keyof typeof counts)[] = data.isOverview
    ? ['openPermits', 'inProgress', 'failed']
    : ['openPermits', 'tasks', canHaveLocks ? 'myLocks' : 'inProgress'];

  return (
    <View style={styles.counts}>
      {names.map(name => (
        <View key={name} accessible role="summary" style={styles.count}>
          <Text variant="heading" color="onHeader">
            {hasValues ? counts[name] : '–'}
          </Text>
          <Text variant="caption" color="onHeaderSecondary">
            {t(`home.counts.${name}`, { count: counts[name] })}
          </Text>
        </View>
      ))}
    </View>
  );
}
