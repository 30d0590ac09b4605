import { useAppState } from '@react-native-community/hooks';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../device/DependenciesContext';
import { normalizeYaw } from '../../domain/direction';
import type { PageCommand } from '../../domain/panoramaProtocol';
import { useToast } from '../../hooks/useToast';

// When the phone lies flat, a tremor of the hand changes its yaw by up to 180°.
const MAX_STABLE_PITCH = 80;

/**
 * While enabled, the view takes the phone's pitch and follows the changes in its yaw. An image has
 * no compass heading, so the user aligns it with the room by dragging.
 */
export function useMotionPanning(sendCommand: (command: PageCommand) => void): {
  isEnabled: boolean;
  setIsEnabled: (isEnabled: boolean) => void;
} {
  const { t } = useTranslation();
  const { motionSensor } = useDependencies();
  const showToast = useToast();
  const [isEnabled, setIsEnabled] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useAppState() !== 'background';
  const isRunning = isEnabled && isFocused && isForeground;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let previousYaw: number | undefined;
    return motionSensor.subscribe({
      onDirection({ yaw, pitch }) {
        const isStable = Math.abs(pitch) <= MAX_STABLE_PITCH;
        const yawDelta = isStable
          ? normalizeYaw(yaw - (previousYaw ?? yaw))
          : 0;
        previousYaw = yaw;
        sendCommand({ type: 'turn', yawDelta, pitch });
      },
      onUnavailable() {
        setIsEnabled(false);
        showToast({
          message: t('panorama.motion.unavailable'),
          tone: 'neutral',
        });
      },
    });
  }, [isRunning, motionSensor, sendCommand, showToast, t]);

  return { isEnabled, setIsEnabled };
}
