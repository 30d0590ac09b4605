import { NativeModules } from 'react-native';

const nativeModule = {
  setString: jest.fn(),
  addListener() {},
  removeListeners() {},
};
NativeModules.RNCClipboard = nativeModule;

const { nativeClipboard } = jest.requireActual('./nativeClipboard');

it('writes the text to the system clipboard', async () => {
  await nativeClipboard.writeText('K7QD-92MX');

  expect(nativeModule.setString.mock.calls).toEqual([['K7QD-92MX']]);
});
