import './device/mockNativeFileSystem';

import { FakeAndroidNfcModule } from './nfc/FakeAndroidNfcModule';
import { FakeIosNfcModule } from './nfc/FakeIosNfcModule';

// App owns its store, so a test cannot cancel the store's timers.
jest.useFakeTimers({ advanceTimers: true });

/** The native modules of a phone on which Hasp has just been installed. */
function createNativeModules(platform) {
  const eventEmitter = { addListener() {}, removeListeners() {} };
  const nfcModule =
    platform === 'ios' ? new FakeIosNfcModule() : new FakeAndroidNfcModule();
  return {
    NfcManager: Object.assign(nfcModule, eventEmitter),
    NotifeeApiModule: { ...eventEmitter, async cancelAllNotifications() {} },
    RNCClipboard: eventEmitter,
    RNCNetInfo: {
      ...eventEmitter,
      configure() {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
    RNCWebViewModule: {},
    RNDeviceInfo: { ...eventEmitter, appVersion: '0.1.0' },
    RNEncryptedStorage: {
      getItem: async () => null,
    },
    RNHapticFeedback: {},
    RNPermissions: {},
    RNSensorsOrientation: eventEmitter,
  };
}

/** Runs index.js, and renders the component that the native projects start. */
function launchApp(platform) {
  jest.resetModules();
  const { AppRegistry, NativeModules, Platform } =
    jest.requireActual('react-native');
  Platform.OS = platform;
  Object.assign(NativeModules, createNativeModules(platform));
  const components = {};
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, getComponent) => {
      components[name] = getComponent();
    });

  jest.requireActual('../index');

  const { createElement } = jest.requireActual('react');
  const { render } = jest.requireActual('@testing-library/react-native/pure');
  return render(createElement(components.Hasp));
}

it.each(['ios', 'android'])(
  'asks for the server address at the first launch on %s, without a warning',
  async platform => {
    const warn = jest.spyOn(console, 'warn').mockClear();

    const app = launchApp(platform);

    expect(
      await app.findByRole(
        'heading',
        { name: 'Your Hasp server' },
        { timeout: 30_000 },
      ),
    ).toBeTruthy();
    expect(warn).not.toHaveBeenCalled();
    app.unmount();
  },
);
