import {
  createNativeFixture,
  flushPromises,
  TARGET_POINT,
} from '../../../../test/nfc/createNativeFixture';
import { buildChip } from '../../../../test/nfc/fakeChip';
import { createTagRecord } from '../../../domain/tagRecord';

const UID = '04112233445566';
const SCANNED_TAG = { uid: UID, content: { kind: 'point', ...TARGET_POINT } };
const buildPointChip = (uid = UID) =>
  buildChip({ uid, records: [createTagRecord(TARGET_POINT)] });

jest.useFakeTimers();

describe.each([
  ['ios', 65_000],
  ['android', 30_000],
])('on %s', (platform, timeoutMs) => {
  let fixture;

  beforeEach(() => {
    fixture = createNativeFixture(platform);
  });

  it('reports a phone without NFC', async () => {
    fixture.nativeModule.hasHardware = false;
    fixture.tagIO.start(jest.fn());

    expect(await fixture.tagIO.getAvailability()).toBe('unsupported');
    expect(await fixture.startSession().outcome).toEqual({
      errorCode: 'nfc_unsupported',
    });
  });

  it('closes the session after a tag', async () => {
    await fixture.scanChip(buildPointChip());

    expect(fixture.nativeModule.isSessionOpen).toBe(false);
  });

  it('closes the session however soon it is aborted', async () => {
    for (let microtaskCount = 0; microtaskCount < 80; microtaskCount += 1) {
      const session = fixture.startSession();
      for (let index = 0; index < microtaskCount; index += 1) {
        await Promise.resolve();
      }

      session.abort();
      await jest.advanceTimersByTimeAsync(1_000);

      expect(await session.outcome).toEqual({ errorCode: 'cancelled' });
      expect(fixture.nativeModule.isSessionOpen).toBe(false);
    }
  });

  it('keeps polling in a session that starts right after an aborted one', async () => {
    const first = fixture.startSession();
    await flushPromises();
    first.abort();
    const second = fixture.startSession();
    await jest.advanceTimersByTimeAsync(2_000);

    fixture.nativeModule.tapChip(buildPointChip());

    expect(await second.outcome).toEqual(SCANNED_TAG);
  });

  it('makes one native request at a time', async () => {
    const requestTechnology = jest.spyOn(
      fixture.nativeModule,
      'requestTechnology',
    );

    fixture.startSession();
    fixture.startSession();
    await flushPromises();

    expect(requestTechnology).toHaveBeenCalledTimes(1);
  });

  it('times out and closes the session when no tag arrives', async () => {
    const { outcome } = fixture.startSession();

    await jest.advanceTimersByTimeAsync(timeoutMs);

    expect(await outcome).toEqual({ errorCode: 'timeout' });
    expect(fixture.nativeModule.isSessionOpen).toBe(false);
  });

  it('finishes handling a tag that arrives just before the timeout', async () => {
    const { outcome } = fixture.startSession(
      () => new Promise(resolve => setTimeout(resolve, 500, 'handled')),
    );
    await jest.advanceTimersByTimeAsync(timeoutMs - 100);

    fixture.nativeModule.tapChip(buildChip());
    await jest.advanceTimersByTimeAsync(500);

    expect(await outcome).toBe('handled');
  });

  it('scans again after a request that never completes', async () => {
    fixture.nativeModule.ignoreNextCall('requestTechnology');
    const { outcome } = fixture.startSession();
    await jest.advanceTimersByTimeAsync(timeoutMs + 5_000);

    expect(await outcome).toEqual({ errorCode: 'timeout' });
    expect(await fixture.scanChip(buildPointChip())).toEqual(SCANNED_TAG);
  });

  it('scans again after a cancellation whose callback is never called', async () => {
    const { cancelTechnologyRequest } = fixture.nativeModule;
    fixture.nativeModule.cancelTechnologyRequest = () =>
      cancelTechnologyRequest(jest.fn());
    await fixture.scanChip(buildChip());
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await fixture.scanChip(buildPointChip())).toEqual(SCANNED_TAG);
  });
});

describe('the iOS system sheet', () => {
  let fixture;

  beforeEach(() => {
    fixture = createNativeFixture('ios');
  });

  it('shows the prompt', async () => {
    fixture.startSession();
    await flushPromises();

    expect(fixture.nativeModule.sheet).toEqual({
      icon: 'phone',
      message: 'Hold near the tag',
    });
  });

  it('shows the success message', async () => {
    await fixture.writeChip(buildChip());

    expect(fixture.nativeModule.sheet).toEqual({
      icon: 'checkMark',
      message: 'Done',
    });
  });

  it('shows an error instead of a check mark after a failure', async () => {
    await fixture.writeChip(buildChip({ isWritable: false }));

    expect(fixture.nativeModule.sheet).toEqual({
      icon: 'error',
      message: 'Failed: tag_read_only',
    });
  });

  it.each([
    ['NFCError:200', 'cancelled'],
    ['NFCError:201', 'timeout'],
    ['NFCError:202', 'unknown'],
    ['NFCError:2', 'configuration_error'],
    ['NFCError:6', 'nfc_disabled'],
  ])('maps %s to %s', async (error, errorCode) => {
    const { outcome } = fixture.startSession();
    await flushPromises();

    fixture.nativeModule.endSession(error);

    expect(await outcome).toEqual({ errorCode });
  });

  it('writes in the next session after closing between inspection and write', async () => {
    const onStage = () => fixture.nativeModule.endSession('NFCError:201');

    expect(await fixture.writeChip(buildChip(), { onStage })).toEqual({
      errorCode: 'timeout',
    });
    expect(await fixture.writeChip(buildChip())).toEqual({
      uid: UID,
      isVerified: true,
    });
  });

  it.each(['NFCError:203', 'Duplicated registration'])(
    'opens after a transient %s',
    async error => {
      fixture.nativeModule.stubNextCall('requestTechnology', error);
      const { outcome } = fixture.startSession();
      await jest.advanceTimersByTimeAsync(1_000);

      fixture.nativeModule.tapChip(buildPointChip());

      expect(await outcome).toEqual(SCANNED_TAG);
    },
  );

  it('reports a reader that is still busy after five attempts', async () => {
    fixture.nativeModule.requestTechnology = jest.fn(
      (_technologies, _options, callback) => callback('NFCError:203'),
    );
    const { outcome } = fixture.startSession();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toEqual({ errorCode: 'system_busy' });
    expect(fixture.nativeModule.requestTechnology).toHaveBeenCalledTimes(5);
  });

  it('does not open when the session is aborted between attempts', async () => {
    fixture.nativeModule.stubNextCall('requestTechnology', 'NFCError:203');
    const session = fixture.startSession();
    await flushPromises();

    session.abort();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(fixture.nativeModule.sheet).toBeUndefined();
  });
});

describe('Android reader mode', () => {
  let fixture;

  beforeEach(() => {
    fixture = createNativeFixture('android');
  });

  it('stays on, silently, for NFC-A, NFC-B and NFC-V between sessions', async () => {
    fixture.tagIO.acquireReaderMode();

    await fixture.scanChip(buildChip());
    await jest.advanceTimersByTimeAsync(2_000);

    expect(fixture.nativeModule.readerModeFlags).toBe(0x10b);
  });

  it('ends when it is released', () => {
    const release = fixture.tagIO.acquireReaderMode();

    release();

    expect(fixture.nativeModule.readerModeFlags).toBe(0);
  });

  it('cancels a request that reaches the native module after the abort', async () => {
    fixture.tagIO.acquireReaderMode();
    fixture.nativeModule.hasTagEventRegistration = callback =>
      setTimeout(callback, 60, null, true);
    const session = fixture.startSession();
    await flushPromises();

    session.abort();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(fixture.nativeModule.isSessionOpen).toBe(false);
  });

  it('refuses a session while NFC is off', async () => {
    fixture.nativeModule.switchNfc('off');

    expect(await fixture.startSession().outcome).toEqual({
      errorCode: 'nfc_disabled',
    });
  });

  it('fails the open session when NFC is switched off', async () => {
    const { outcome } = fixture.startSession();
    await flushPromises();

    fixture.nativeModule.switchNfc('off');

    expect(await outcome).toEqual({ errorCode: 'nfc_disabled' });
  });

  it('resumes when NFC is switched on again', async () => {
    fixture.tagIO.acquireReaderMode();

    fixture.nativeModule.switchNfc('off');
    fixture.nativeModule.switchNfc('on');

    expect(await fixture.scanChip(buildPointChip())).toEqual(SCANNED_TAG);
  });

  it('reports each change of the NFC switch once', () => {
    const listener = jest.fn();
    fixture.tagIO.addAvailabilityListener(listener);

    fixture.nativeModule.switchNfc('off');
    fixture.nativeModule.switchNfc('on');

    expect(listener.mock.calls).toEqual([['disabled'], ['enabled']]);
  });

  it('opens the NFC settings', async () => {
    await fixture.tagIO.openSettings();

    expect(fixture.nativeModule.isSettingsScreenOpen).toBe(true);
  });
});

describe('Android tag dispatch', () => {
  let fixture;
  let onLaunchTag;

  beforeEach(() => {
    fixture = createNativeFixture('android');
    onLaunchTag = jest.fn();
  });

  it('reports the tag that launched the app once', async () => {
    fixture.nativeModule.launchChip = buildPointChip();

    fixture.tagIO.start(onLaunchTag);
    await fixture.scanChip(buildChip());

    expect(onLaunchTag.mock.calls).toEqual([[SCANNED_TAG]]);
  });

  it('reads the launch tag only once the activity is in the foreground', async () => {
    fixture.nativeModule.launchChip = buildPointChip();
    fixture.appState.currentState = 'background';
    fixture.tagIO.start(onLaunchTag);
    await flushPromises();
    expect(onLaunchTag).not.toHaveBeenCalled();

    const [, notifyAppState] = fixture.appState.addEventListener.mock.lastCall;
    notifyAppState('active');
    await flushPromises();

    expect(onLaunchTag).toHaveBeenCalledWith(SCANNED_TAG);
  });

  it('never delivers the launch tag to a session', async () => {
    fixture.nativeModule.launchChip = buildPointChip();
    const { outcome } = fixture.startSession();
    await flushPromises();

    fixture.tagIO.start(onLaunchTag);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await outcome).toEqual({ errorCode: 'timeout' });
  });

  it('reports nothing after an ordinary launch', async () => {
    fixture.tagIO.start(onLaunchTag);
    await flushPromises();

    expect(onLaunchTag).not.toHaveBeenCalled();
  });

  it('ignores the tag that is still in the field when reader mode ends', async () => {
    fixture.tagIO.start(onLaunchTag);
    await fixture.scanChip(buildPointChip());

    fixture.nativeModule.tapChip(buildPointChip());

    expect(onLaunchTag).not.toHaveBeenCalled();
  });

  it('reports another tag right after reader mode ends', async () => {
    fixture.tagIO.start(onLaunchTag);
    await fixture.scanChip(buildPointChip('04FFFFFFFFFFFF'));

    fixture.nativeModule.tapChip(buildPointChip());

    expect(onLaunchTag).toHaveBeenCalledWith(SCANNED_TAG);
  });

  it('reports a later tap of the tag that was scanned last', async () => {
    fixture.tagIO.start(onLaunchTag);
    await fixture.scanChip(buildPointChip());
    await jest.advanceTimersByTimeAsync(3_000);

    fixture.nativeModule.tapChip(buildPointChip());

    expect(onLaunchTag).toHaveBeenCalledWith(SCANNED_TAG);
  });
});
