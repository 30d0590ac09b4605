import type { TagIO } from '../../src/device/TagIO';
import type { FakeChip } from './fakeChip';
import { FakeAndroidNfcModule } from './FakeAndroidNfcModule';
import { FakeIosNfcModule } from './FakeIosNfcModule';

export const TARGET_POINT = {
  pointType: 'energy',
  pointId: '7d41c2aa-58e3-4b0f-9a16-e0c3b7f2d954',
} as const;

const MESSAGES = {
  prompt: 'Hold near the tag',
  success: 'Done',
  formatFailure: error => `Failed: ${error.code}`,
};

/** Runs pending promise callbacks. Requires fake timers. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Loads the adapter and the library's JavaScript for `platform`, over a fake native module. */
export function createNativeFixture(platform: 'ios' | 'android') {
  const nativeModule =
    platform === 'ios' ? new FakeIosNfcModule() : new FakeAndroidNfcModule();
  const appState = {
    currentState: 'active',
    addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  jest.resetModules();
  jest.doMock('react-native', () => ({
    AppState: appState,
    Platform: { OS: platform },
    TurboModuleRegistry: { get: () => nativeModule },
  }));
  globalThis.RN$Bridgeless = true;
  const operations = jest.requireActual('../../src/device/tagOperations');
  const tagIO: TagIO = jest
    .requireActual('../../src/device/native/nfc/createNativeTagIO')
    .createNativeTagIO();

  /** `outcome` resolves with the session's result, or with `{ errorCode }`. */
  function startSession(handleTag = operations.readTag) {
    const controller = new AbortController();
    const outcome = tagIO
      .runSession({ signal: controller.signal, messages: MESSAGES, handleTag })
      .catch(error => ({ errorCode: error.code }));
    return { outcome, abort: () => controller.abort() };
  }

  async function runWithChip(chip: FakeChip, handleTag) {
    const { outcome } = startSession(handleTag);
    await flushPromises();
    nativeModule.tapChip(chip);
    await flushPromises();
    return outcome;
  }

  return {
    appState,
    nativeModule,
    tagIO,
    startSession,
    scanChip: chip => runWithChip(chip, operations.readTag),
    writeChip: (chip, options = {}) =>
      runWithChip(chip, connection =>
        operations.writeTag(connection, {
          target: TARGET_POINT,
          knownPoints: [],
          onStage: jest.fn(),
          ...options,
        }),
      ),
    verifyChip: (chip, expectedUid = chip.uid) =>
      runWithChip(chip, connection =>
        operations.verifyTag(connection, TARGET_POINT, expectedUid),
      ),
    protectChip: (chip, expectedUid = chip.uid) =>
      runWithChip(chip, connection =>
        operations.protectTag(connection, TARGET_POINT, expectedUid),
      ),
  };
}
