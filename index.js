import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeFileStore } from './src/device/native/createNativeFileStore';
import { createNativeNotifications } from './src/device/native/createNativeNotifications';
import { NativeDateTimePicker } from './src/device/native/dateTimePicker/NativeDateTimePicker';
import { nativeClipboard } from './src/device/native/nativeClipboard';
import { nativeDeviceInfo } from './src/device/native/nativeDeviceInfo';
import { nativeHaptics } from './src/device/native/nativeHaptics';
import { nativeImagePicker } from './src/device/native/nativeImagePicker';
import { nativeImageStore } from './src/device/native/nativeImageStore';
import { nativeMotionSensor } from './src/device/native/nativeMotionSensor';
import { nativeNetworkStatus } from './src/device/native/nativeNetworkStatus';
import { nativeTokenStorage } from './src/device/native/nativeTokenStorage';
import { NativeWebView } from './src/device/native/NativeWebView';
import { createNativeTagIO } from './src/device/native/nfc/createNativeTagIO';
import { createHttpApiClient } from './src/services/httpApiClient';
import { createSocketRealtimeClient } from './src/services/socketRealtimeClient';

const apiClient = createHttpApiClient({
  tokenStorage: nativeTokenStorage,
  getDeviceId: nativeDeviceInfo.getDeviceId,
});

/** @type {import('./src/device/Dependencies').Dependencies} */
const dependencies = {
  config: { isHttpAllowed: __DEV__ },
  apiClient,
  realtimeClient: createSocketRealtimeClient(apiClient),
  tagIO: createNativeTagIO(),
  tokenStorage: nativeTokenStorage,
  fileStore: createNativeFileStore(),
  imageStore: nativeImageStore,
  imagePicker: nativeImagePicker,
  networkStatus: nativeNetworkStatus,
  notifications: createNativeNotifications(),
  haptics: nativeHaptics,
  clipboard: nativeClipboard,
  deviceInfo: nativeDeviceInfo,
  motionSensor: nativeMotionSensor,
  DateTimePicker: NativeDateTimePicker,
  WebView: NativeWebView,
};

function Root() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
