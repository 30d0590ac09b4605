import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import { Circle } from '../Circle';
import { Icon, type IconName } from '../Icon';
import { Pulse } from '../Pulse';

const MAX_SIZE = 216;
const RING_KEYFRAMES = {
  from: { transform: [{ scale: 1 }] },
  to: { transform: [{ scale: 0.88 }] },
};

interface ScanPulseProps {
  isActive?: boolean;
  tone?: Tone;
  icon?: IconName;
}

/** Concentric rings that pulse while the phone listens for a tag. */
export const ScanPulse = memo(function ScanPulse({
  isActive = true,
  tone = 'primary',
  icon = 'radio-outline',
}: ScanPulseProps): ReactElement {
  const fill = useColors()[tone];
  const { height, fontScale } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, Math.round(height / 4 / fontScale));

  return (
    <Circle aria-hidden size={size} style={styles.container}>
      <Pulse
        keyframes={RING_KEYFRAMES}
        isActive={isActive}
        style={styles.outerRing}
      >
        <Circle size={size} fill={fill} />
      </Pulse>
      <Pulse
        keyframes={RING_KEYFRAMES}
        isActive={isActive}
        style={styles.innerRing}
      >
        <Circle size={size * 0.76} fill={fill} />
      </Pulse>
      <Circle size={size * 0.52} fill={fill}>
        <Icon name={icon} size={Math.round(size * 0.28)} color="onPrimary" />
      </Circle>
    </Circle>
  );
});

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  outerRing: { position: 'absolute', opacity: 0.07 },
  innerRing: { position: 'absolute', opacity: 0.12 },
});
