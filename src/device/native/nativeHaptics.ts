import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../Haptics';

const feedbackTypes = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const nativeHaptics: Haptics = {
  play(effect) {
    trigger(feedbackTypes[effect]);
  },
};
