import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScanPulse } from '../../../components/ScanPulse';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { styles } from '../styles';
import type { TagStatus } from '../tagStatus';

export function TagStatusPanel({
  title,
  message,
  tone,
  icon,
  isActive = false,
}: TagStatus): ReactElement {
  useAnnouncement([title, message]);
  return (
    <View style={styles.statusPanel}>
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
    </View>
  );
}
