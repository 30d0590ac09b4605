import { getUniqueId, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../DeviceInfo';

export const nativeDeviceInfo: DeviceInfo = {
  getDeviceId: getUniqueId,
  getAppVersion: getVersion,
};
