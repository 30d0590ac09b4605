import type { ReactElement } from 'react';

import { useColors } from '../theme/useColors';
import { Circle } from './Circle';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  isOnHeader?: boolean;
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({
  name,
  size = 44,
  isOnHeader = false,
}: AvatarProps): ReactElement {
  const colors = useColors();
  return (
    <Circle
      aria-hidden
      size={size}
      fill={isOnHeader ? colors.onHeader : colors.primaryContainer}
    >
      <Text
        variant={size > 48 ? 'heading' : 'label'}
        color={isOnHeader ? 'header' : 'primary'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </Circle>
  );
}
