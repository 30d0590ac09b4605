import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useDependencies } from '../device/DependenciesContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 100,
} as const;

interface PressableScaleProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every touch target: dims and shrinks while pressed, and plays a haptic. */
export function PressableScale({
  label,
  onPress,
  role = 'button',
  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const { haptics } = useDependencies();
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);

  function handlePress(): void {
    haptics.play('tap');
    onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        PRESS_TRANSITION,
        isPressed && styles.dimmed,
        isPressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.97 }] },
});
