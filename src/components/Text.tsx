import { useContext, type ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { ColorName } from '../theme/colors';
import { MaxFontScaleContext } from '../theme/MaxFontScaleContext';
import { typography, type TextVariant } from '../theme/tokens';
import { useColors } from '../theme/useColors';

// Body text exceeds 200% at this size; titles grow less, as in the systems' own type scales.
const MAX_FONT_SIZE = 36;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_FONT_SIZE / typography[variant].fontSize,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
