import type { ReactElement } from 'react';

import { sizes } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function HeaderButton({
  icon,
  label,
  onPress,
}: HeaderButtonProps): ReactElement {
  const colors = useColors();
  return (
    <PressableScale label={label} onPress={onPress}>
      <Circle size={sizes.touchTarget} fill={colors.headerControl}>
        <Icon name={icon} size={22} color="onHeader" />
      </Circle>
    </PressableScale>
  );
}
