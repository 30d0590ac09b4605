import { NativeModules } from 'react-native';

const nativeModule = { trigger: jest.fn() };
NativeModules.RNHapticFeedback = nativeModule;

const { nativeHaptics } = jest.requireActual('./nativeHaptics');

it.each([
  ['tap', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
])('plays %s as %s', (effect, expected) => {
  nativeHaptics.play(effect);

  expect(nativeModule.trigger.mock.lastCall[0]).toBe(expected);
});
