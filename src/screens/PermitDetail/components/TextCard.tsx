import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { styles } from '../styles';

interface TextCardProps {
  icon: IconName;
  title: string;
  text: string;
}

/** Renders nothing if `text` is empty. */
export function TextCard({
  icon,
  title,
  text,
}: TextCardProps): ReactElement | null {
  if (!text) {
    return null;
  }
  return (
    <Card>
      <View style={styles.textCardHeading}>
        <Icon name={icon} color="primary" />
        <Text variant="bodyStrong" style={styles.fill}>
          {title}
        </Text>
      </View>
      <Text variant="detail">{text}</Text>
    </Card>
  );
}
