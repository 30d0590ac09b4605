import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { ResultPanel } from '../ResultPanel';
import { Text } from '../Text';
import { ScanPulse } from './ScanPulse';
import type { TagStatus } from './tagStatus';

function PulsePanel({
  title,
  message,
  tone,
  icon,
  isActive = false,
}: TagStatus): ReactElement {
  useAnnouncement([title, message]);
  return (
    <>
      <ScanPulse tone={tone} icon={icon} isActive={isActive} />
      <Text
        role="heading"
        variant="title"
        isCentered
        style={styles.statusTitle}
      >
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </>
  );
}

export function TagStatusPanel(status: TagStatus): ReactElement {
  // A problem has a smaller icon, so that its text fits above its buttons on a small screen.
  const isProblem = status.tone !== 'primary' && status.tone !== 'success';
  return (
    <View style={styles.statusPanel}>
      {isProblem ? <ResultPanel {...status} /> : <PulsePanel {...status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  statusPanel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  statusTitle: { marginTop: spacing.xs },
});
