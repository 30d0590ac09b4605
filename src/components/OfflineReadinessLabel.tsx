import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../redux/hooks';
import {
  selectOfflinePermits,
  selectOfflineReadiness,
} from '../redux/offlineUse/selectors';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

// `ready` is not green, because green means locked and tested.
const appearances = {
  ready: { icon: 'cloud-done-outline', color: 'textSecondary' },
  downloading: { icon: 'cloud-download-outline', color: 'primary' },
  incomplete: { icon: 'alert-circle-outline', color: 'warning' },
} as const;

/** Renders nothing for a permit that is not kept for offline use. */
export function OfflineReadinessLabel({
  permitId,
}: {
  permitId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const readiness = useAppSelector(state =>
    selectOfflinePermits(state).some(permit => permit.id === permitId)
      ? selectOfflineReadiness(state, permitId)
      : undefined,
  );

  if (!readiness) {
    return null;
  }
  const { icon, color } = appearances[readiness];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="detail" color={color} style={styles.text}>
        {t(`sync.offlineUse.${readiness}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
