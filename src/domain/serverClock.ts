/** One instant on both clocks, in milliseconds since the epoch. */
export interface ServerClock {
  serverTime: number;
  deviceTime: number;
}

/**
 * Advances `clock` by the time that has elapsed on the device. If the device's
 * clock was set back, the server time continues from its last value.
 */
export function advanceClock(
  clock: ServerClock,
  deviceTime: number,
): ServerClock {
  const elapsedMs = Math.max(0, deviceTime - clock.deviceTime);
  return { serverTime: clock.serverTime + elapsedMs, deviceTime };
}
