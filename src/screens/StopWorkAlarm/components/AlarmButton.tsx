import type { ReactElement } from 'react';

import { Icon, type IconName } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { useStyles } from '../styles';

interface AlarmButtonProps {
  label: string;
  icon?: IconName;
  isFilled?: boolean;
  onPress: () => void;
}

/** A button for the alarm's red background, on which the variants of Button lack contrast. */
export function AlarmButton({
  label,
  icon,
  isFilled = false,
  onPress,
}: AlarmButtonProps): ReactElement {
  const styles = useStyles();
  const color = isFilled ? 'dangerFill' : 'onDangerFill';

  return (
    <PressableScale
      label={label}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filledButton]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text
        variant="button"
        color={color}
        isCentered
        style={styles.buttonLabel}
      >
        {label}
      </Text>
    </PressableScale>
  );
}
