import { v4 as generateUuid } from 'uuid';
import { version } from '../../package.json';
import type { DeviceInfo } from '../../src/device/DeviceInfo';

const STORAGE_KEY = 'deviceId';

export const browserDeviceInfo: DeviceInfo = {
  async getDeviceId() {
    const deviceId = localStorage.getItem(STORAGE_KEY) ?? generateUuid();
    localStorage.setItem(STORAGE_KEY, deviceId);
    return deviceId;
  },
  getAppVersion: () => version,
};
