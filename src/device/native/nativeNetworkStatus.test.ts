import { flushPromises } from '../../../test/flushPromises';

const WIFI = { type: 'wifi', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

/** The library reads its native module on import, and caches the state. */
async function createFixture(initialState) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } =
    jest.requireActual('react-native');
  NativeModules.RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => initialState,
  };
  const { nativeNetworkStatus } = jest.requireActual('./nativeNetworkStatus');
  const listener = jest.fn();
  const unsubscribe = nativeNetworkStatus.subscribe(listener);
  await flushPromises();

  return {
    listener,
    unsubscribe,
    emitState: state =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state),
  };
}

it.each([
  ['Wi-Fi', true, WIFI],
  ['Wi-Fi without internet', true, { ...WIFI, isInternetReachable: false }],
  ['a network of unknown type', true, { type: 'unknown', isConnected: false }],
  ['no network', false, NO_NETWORK],
])('reports %s as %s on subscription', async (_name, expected, state) => {
  const { listener } = await createFixture(state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('reports the loss of the network', async () => {
  const { listener, emitState } = await createFixture(WIFI);

  emitState(NO_NETWORK);

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reports nothing after the subscription ends', async () => {
  const { listener, emitState, unsubscribe } = await createFixture(WIFI);
  unsubscribe();

  emitState(NO_NETWORK);

  expect(listener).not.toHaveBeenCalledWith(false);
});

it('sends no reachability request', async () => {
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 204 });

  await createFixture(WIFI);

  expect(fetch).not.toHaveBeenCalled();
});
