import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/colors';
import { sizes, spacing } from '../theme/tokens';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface LinkAction {
  label: string;
  /** Distinguishes links with the same `label`. It must contain `label`. */
  accessibleName?: string;
  onPress: () => void;
}

interface TextLinkProps extends LinkAction {
  tone?: Tone;
  isUnderlined?: boolean;
  /** The position of a short label in its touch target. */
  alignment?: 'flex-start' | 'center' | 'flex-end';
}

/** An inline action. Its negative margin keeps a full touch target in a compact line. */
export function TextLink({
  label,
  accessibleName = label,
  onPress,
  tone = 'primary',
  isUnderlined = false,
  alignment = 'center',
}: TextLinkProps): ReactElement {
  return (
    <PressableScale
      label={accessibleName}
      onPress={onPress}
      style={[styles.link, { alignItems: alignment }]}
    >
      <Text
        variant="label"
        color={tone}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  underlined: { textDecorationLine: 'underline' },
});
