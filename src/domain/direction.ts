/** Degrees. `yaw` is positive to the right, and `pitch` upwards. See docs/panoramas.md. */
export interface Direction {
  yaw: number;
  pitch: number;
}

/** Maps any angle to the range from -180, inclusive, to 180. */
export function normalizeYaw(yaw: number): number {
  return yaw - 360 * Math.round(yaw / 360);
}

/** Rounds to 0.1°, which is about one pixel of an image 4,096 pixels wide. */
export function roundDirection({ yaw, pitch }: Direction): Direction {
  return {
    yaw: Math.round(normalizeYaw(yaw) * 10) / 10,
    pitch: Math.round(pitch * 10) / 10,
  };
}
