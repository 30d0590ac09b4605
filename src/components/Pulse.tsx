import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationKeyframes,
} from 'react-native-reanimated';

const PULSE_TIMING = {
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

interface PulseProps extends ViewProps {
  keyframes: CSSAnimationKeyframes;
  isActive?: boolean;
}

/** Loops `keyframes` forwards and backwards, unless the system reduces motion. */
export function Pulse({
  keyframes,
  isActive = true,
  style,
  ...viewProps
}: PulseProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isAnimated = isActive && !isMotionReduced;
  return (
    <Animated.View
      style={[
        style,
        isAnimated && { ...PULSE_TIMING, animationName: keyframes },
      ]}
      {...viewProps}
    />
  );
}
