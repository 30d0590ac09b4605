import { memo, type ReactElement } from 'react';

import type { Tone } from '../theme/colors';
import { useColors } from '../theme/useColors';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconCircle = memo(function IconCircle({
  icon,
  tone = 'primary',
  size = 44,
}: IconCircleProps): ReactElement {
  const colors = useColors();
  return (
    <Circle size={size} fill={colors[`${tone}Container`]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </Circle>
  );
});
