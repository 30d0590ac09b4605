import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo, type ComponentProps, type ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph, hidden from screen readers. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{ lineHeight: size }}
    />
  );
});
