import { createElement } from 'react';
import { View } from 'react-native';
import { SimulatedMotionSensor } from '../../dev/standIns/SimulatedMotionSensor';
import { SimulatedNetworkStatus } from '../../dev/standIns/SimulatedNetworkStatus';
import type { DateTimePickerProps } from '../../src/device/DateTimePicker';
import type { TokenStorage } from '../../src/device/TokenStorage';
import { createFakeWebView } from './createFakeWebView';
import { FakeFileStore } from './FakeFileStore';
import { FakeImagePicker } from './FakeImagePicker';
import { FakeImageStore } from './FakeImageStore';

function createFakeTokenStorage(): TokenStorage {
  let storedValue: string | undefined;
  return {
    async read() {
      return storedValue;
    },
    async write(value) {
      storedValue = value;
    },
    async clear() {
      storedValue = undefined;
    },
  };
}

/** Pick a date with `fireEvent(picker, 'confirm', date)`. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return createElement(View, { testID: 'date-time-picker', ...props });
}

export function createFakeDevice() {
  return {
    config: {
      defaultServerUrl: 'https://hasp.example.com',
      isHttpAllowed: false,
    },
    tokenStorage: createFakeTokenStorage(),
    fileStore: new FakeFileStore(),
    imageStore: new FakeImageStore(),
    imagePicker: new FakeImagePicker(),
    networkStatus: new SimulatedNetworkStatus(),
    haptics: { play: jest.fn() },
    clipboard: { writeText: jest.fn() },
    deviceInfo: {
      getDeviceId: async () => 'test-device',
      getAppVersion: () => '1.2.3',
    },
    motionSensor: new SimulatedMotionSensor(),
    DateTimePicker: FakeDateTimePicker,
    WebView: createFakeWebView(),
  };
}
