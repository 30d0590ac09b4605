import { createElement } from 'react';
import { View } from 'react-native';
import { SimulatedMotionSensor } from '../../dev/standIns/SimulatedMotionSensor';
import { SimulatedNetworkStatus } from '../../dev/standIns/SimulatedNetworkStatus';
import { SimulatedNotifications } from '../../dev/standIns/SimulatedNotifications';
import type { DateTimePickerProps } from '../../src/device/DateTimePicker';
import { createFakeTokenStorage } from './createFakeTokenStorage';
import { createFakeWebView } from './createFakeWebView';
import { FakeFileStore } from './FakeFileStore';
import { FakeImagePicker } from './FakeImagePicker';
import { FakeImageStore } from './FakeImageStore';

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
    notifications: new SimulatedNotifications(),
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
