import { flushPromises } from '../../../test/flushPromises';

/** The library reads its native modules on import, and caches their availability. */
function createFixture({ isAvailable = true } = {}) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } =
    jest.requireActual('react-native');
  const nativeModule = {
    isRunning: false,
    isAvailable: () =>
      isAvailable ? Promise.resolve() : Promise.reject(new Error('no sensor')),
    startUpdates: () => (nativeModule.isRunning = true),
    stopUpdates: () => (nativeModule.isRunning = false),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  NativeModules.RNSensorsOrientation = nativeModule;
  const listener = { onDirection: jest.fn(), onUnavailable: jest.fn() };
  const { nativeMotionSensor } = jest.requireActual('./nativeMotionSensor');

  async function emitQuaternion([qw, qx, qy, qz]) {
    await flushPromises();
    DeviceEventEmitter.emit('RNSensorsOrientation', { qw, qx, qy, qz });
  }
  return {
    nativeModule,
    listener,
    emitQuaternion,
    unsubscribe: nativeMotionSensor.subscribe(listener),
  };
}

const UPRIGHT = [0.707107, 0.707107, 0, 0];

it.each([
  ['upright', UPRIGHT, 0, 0],
  ['upright and turned 90° right', [0.5, 0.5, -0.5, -0.5], 90, 0],
  ['upright and turned 90° left', [0.5, 0.5, 0.5, 0.5], -90, 0],
  ['tilted 30° up', [0.5, 0.866025, 0, 0], 0, 30],
  ['tilted 30° down', [0.866025, 0.5, 0, 0], 0, -30],
  ['in landscape', [0.5, 0.5, -0.5, 0.5], 0, 0],
])(
  'reports the direction of a phone held %s',
  async (_pose, quaternion, yaw, pitch) => {
    const { listener, emitQuaternion } = createFixture();

    await emitQuaternion(quaternion);

    expect(listener.onDirection).toHaveBeenCalledWith({
      yaw: expect.closeTo(yaw),
      pitch: expect.closeTo(pitch),
    });
  },
);

it('runs the sensor while subscribed', async () => {
  const { nativeModule } = createFixture();

  await flushPromises();

  expect(nativeModule.isRunning).toBe(true);
});

it('stops the sensor if unsubscribed before it has started', async () => {
  const { nativeModule, listener, emitQuaternion, unsubscribe } =
    createFixture();

  unsubscribe();
  await emitQuaternion(UPRIGHT);

  expect(nativeModule.isRunning).toBe(false);
  expect(listener.onDirection).not.toHaveBeenCalled();
});

it('reports a missing sensor', async () => {
  const { listener } = createFixture({ isAvailable: false });

  await flushPromises();

  expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
});
