/** The library reads its native module on import, and caches each value. */
function loadDeviceInfo(platform) {
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = platform;
  Platform.select = options => options[platform] ?? options.default;
  NativeModules.RNDeviceInfo = {
    appVersion: '1.2.3',
    getUniqueId: async () => 'dd96dec43fb81c97',
    addListener() {},
    removeListeners() {},
  };
  return jest.requireActual('./nativeDeviceInfo').nativeDeviceInfo;
}

describe.each(['ios', 'android'])('on %s', platform => {
  it('reads the device id', async () => {
    expect(await loadDeviceInfo(platform).getDeviceId()).toBe(
      'dd96dec43fb81c97',
    );
  });

  it('reads the app version', () => {
    expect(loadDeviceInfo(platform).getAppVersion()).toBe('1.2.3');
  });
});
