import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Button, type ButtonProps } from './Button';
import { Circle } from './Circle';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

const RING_SIZE = 128;
// In a shorter window, the ring pushes the action out of view.
const MIN_RING_WINDOW_HEIGHT = 720;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const hasRing = height >= MIN_RING_WINDOW_HEIGHT * fontScale;

  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {hasRing ? (
          <Circle size={RING_SIZE}>
            <Circle
              size={RING_SIZE}
              fill={colors[`${tone}Container`]}
              style={styles.ring}
            />
            <IconCircle icon={icon} tone={tone} size={92} />
          </Circle>
        ) : (
          <IconCircle icon={icon} tone={tone} size={64} />
        )}
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  illustration: { alignSelf: 'center' },
  ring: { position: 'absolute', opacity: 0.5 },
  text: { gap: spacing.sm },
});
