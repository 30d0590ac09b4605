import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface ResultPanelProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** A short line in the colour of `tone`, such as the reason for a refusal. */
  subtitle?: string;
  message?: string;
  children?: ReactNode;
}

/** The outcome of an action. Screen readers announce it when it appears. */
export function ResultPanel({
  icon,
  tone,
  title,
  subtitle,
  message,
  children,
}: ResultPanelProps): ReactElement {
  useAnnouncement([title, subtitle]);
  return (
    <View style={styles.panel}>
      <View style={styles.icon}>
        <IconCircle icon={icon} tone={tone} size={72} />
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodyStrong" color={tone} isCentered>
            {subtitle}
          </Text>
        ) : null}
        {message ? (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'stretch', gap: spacing.md, paddingVertical: spacing.sm },
  icon: { alignItems: 'center' },
  text: { gap: spacing.sm },
});
