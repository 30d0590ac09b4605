import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PageCommand } from '../../domain/panoramaProtocol';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { Text } from '../Text';
import { useStyles } from './styles';
import { useMotionPanning } from './useMotionPanning';

export function MotionSwitch({
  sendCommand,
}: {
  sendCommand: (command: PageCommand) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isEnabled, setIsEnabled } = useMotionPanning(sendCommand);
  const color = isEnabled ? 'onPrimary' : 'text';

  return (
    <PressableScale
      role="switch"
      label={t('panorama.motion.label')}
      accessibilityHint={t('panorama.motion.hint')}
      aria-checked={isEnabled}
      onPress={() => setIsEnabled(!isEnabled)}
      style={[styles.motionSwitch, isEnabled && styles.enabledMotionSwitch]}
    >
      <Icon
        name={isEnabled ? 'compass' : 'compass-outline'}
        size={22}
        color={color}
      />
      <Text variant="label" color={color}>
        {t('panorama.motion.label')}
      </Text>
    </PressableScale>
  );
}
