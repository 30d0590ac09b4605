type HapticEffect = 'tap' | 'success' | 'warning' | 'error';

export interface Haptics {
  play(effect: HapticEffect): void;
}
