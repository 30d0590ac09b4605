import { memo, useContext, type ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MaxFontScaleContext } from '../theme/MaxFontScaleContext';
import { typography, type TextVariant } from '../theme/tokens';

// Body text exceeds 200% at this size; titles grow less, as in the systems' own type scales.
const MAX_FONT_SIZE = 36;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_FONT_SIZE / typography[variant].fontSize,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        variantStyles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
});

const variantStyles = StyleSheet.create(typography);

const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
