import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import type { PageCommand } from '../../../domain/panoramaProtocol';
import { useMotionPanning } from '../hooks/useMotionPanning';
import { useStyles } from '../styles';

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
      style={[
        styles.chip,
        styles.motionSwitch,
        isEnabled && styles.enabledMotionSwitch,
      ]}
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
