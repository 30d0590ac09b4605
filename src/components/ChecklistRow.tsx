import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing, type TextVariant } from '../theme/tokens';
import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Text } from './Text';

export type ChecklistStatus =
  'done' | 'failed' | 'warning' | 'active' | 'pending';

const appearances: Record<
  ChecklistStatus,
  { icon: IconName; tone: Tone; variant: TextVariant }
> = {
  done: { icon: 'checkmark-circle', tone: 'success', variant: 'detail' },
  failed: { icon: 'close-circle', tone: 'danger', variant: 'label' },
  warning: { icon: 'alert-circle', tone: 'warning', variant: 'label' },
  active: { icon: 'sync-circle', tone: 'primary', variant: 'label' },
  pending: { icon: 'ellipse-outline', tone: 'neutral', variant: 'detail' },
};

interface ChecklistRowProps {
  label: string;
  status: ChecklistStatus;
}

export function ChecklistRow({
  label,
  status,
}: ChecklistRowProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, variant } = appearances[status];
  return (
    <View
      accessible
      role="group"
      aria-label={t(`components.checklist.${status}`, { label })}
      style={styles.row}
    >
      <LineIcon name={icon} color={tone} />
      <Text
        variant={variant}
        color={status === 'pending' ? 'textSecondary' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 2 },
  label: { flex: 1 },
});
