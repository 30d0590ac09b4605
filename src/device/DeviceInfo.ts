export interface DeviceInfo {
  /** Stable across restarts. The server stores it with each event. */
  getDeviceId: () => Promise<string>;
  getAppVersion: () => string;
}
