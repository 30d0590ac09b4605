import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { radius, sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const appearances: Record<
  ButtonVariant | 'disabled',
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryContainer' },
  danger: { foreground: 'onDangerFill', background: 'dangerFill' },
  text: { foreground: 'primary' },
  disabled: { foreground: 'neutral', background: 'neutralContainer' },
};

export interface ButtonProps {
  label: string;
  /** If it returns a promise, the button shows a spinner and ignores presses until it settles. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is displayed below it. */
  disabledReason?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the render that disables the button.
  const isPendingRef = useRef(false);
  const isBusy = isLoading || isPending;
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const { foreground, background } =
    appearances[isUnavailable ? 'disabled' : variant];

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (!(result instanceof Promise)) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return (
    <View style={styles.container}>
      <PressableScale
        label={label}
        accessibilityHint={disabledReason}
        aria-busy={isBusy}
        disabled={isUnavailable || isBusy}
        onPress={handlePress}
        style={[
          styles.button,
          background
            ? { backgroundColor: colors[background] }
            : styles.textButton,
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {!isBusy && icon && <Icon name={icon} color={foreground} />}
        <Text
          variant={variant === 'text' ? 'bodyStrong' : 'button'}
          color={foreground}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </PressableScale>
      {disabledReason ? (
        <Text variant="caption" color="textSecondary" isCentered>
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  textButton: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
