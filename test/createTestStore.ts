import { clearAllListeners } from '@reduxjs/toolkit';
import { SimulatedTagIO } from '../dev/nfc/SimulatedTagIO';
import type { QueueEntry } from '../src/domain/queuedAction';
import { catalogueChangesReceived } from '../src/redux/catalogue/slice';
import { snapshotsReceived } from '../src/redux/permits/slice';
import { queueLoaded } from '../src/redux/queue/slice';
import {
  serverUrlChanged,
  signedIn,
  signedOut,
} from '../src/redux/session/slice';
import { restoreSession } from '../src/redux/session/thunks';
import { createStore, type AppStore } from '../src/redux/store';
import {
  checkpointReached,
  clockSet,
  networkChanged,
} from '../src/redux/sync/slice';
import {
  api,
  type Account,
  type Changes,
  type PermitSnapshot,
} from '../src/services/api';
import { writeSession } from '../src/services/sessionStorage';
import { buildAccount, buildChanges, buildSession } from './builders';
import { createFakeDevice } from './device/createFakeDevice';
import { FakeApiClient } from './FakeApiClient';
import { FakeRealtimeClient } from './FakeRealtimeClient';
import { flushPromises } from './flushPromises';

export type TestFixture = ReturnType<typeof createEmptyStore>;

export interface TestStoreOptions {
  /** `null` means signed out. */
  account?: Account | null;
  permits?: PermitSnapshot[];
  catalogue?: Partial<Changes>;
  queue?: QueueEntry[];
  isOnline?: boolean;
  /** If false, nothing is cached and the first sync is pending. */
  isSynced?: boolean;
  /** Runs before the session begins. */
  arrange?: (fixture: TestFixture) => unknown;
}

const openStores: AppStore[] = [];

afterEach(() => {
  for (const store of openStores.splice(0)) {
    store.dispatch(clearAllListeners());
    store.dispatch(api.util.resetApiState());
  }
});

/** Creates the store of an app that has just started. The server reports no changes. */
function createEmptyStore(device = createFakeDevice()) {
  const dependencies = {
    ...device,
    apiClient: new FakeApiClient(),
    realtimeClient: new FakeRealtimeClient(),
    tagIO: new SimulatedTagIO(),
  };
  const store = createStore(dependencies);
  openStores.push(store);
  const unsubscribe = device.networkStatus.subscribe(isConnected =>
    store.dispatch(networkChanged(isConnected)),
  );

  const { apiClient } = dependencies;
  apiClient.respondWith('deleteSession');
  apiClient.respondWith('downloadMedia', btoa('image'));
  apiClient.respondWith('getChanges', () => buildChanges());
  apiClient.respondWith('listPermitSnapshots', ({ params }) => {
    const { permits, pointSets } = store.getState().permits;
    const items = params.ids
      .filter(id => id in permits)
      .map(id => ({ permit: permits[id], points: pointSets[id].rows }));
    return { items, nextCursor: null };
  });

  /** Stops all background work, as when the process is killed. */
  function terminate() {
    unsubscribe();
    store.dispatch(clearAllListeners());
  }
  return { ...dependencies, dependencies, device, store, terminate };
}

/** Creates a store that is signed in, synced and live, unless `options` differ. */
export async function createTestStore({
  account = buildAccount(),
  permits = [],
  catalogue,
  queue = [],
  isOnline = true,
  isSynced = true,
  arrange,
}: TestStoreOptions = {}) {
  const fixture = createEmptyStore();
  const { apiClient, config, networkStatus } = fixture;
  const { dispatch } = fixture.store;

  networkStatus.setConnected(isOnline);
  dispatch(serverUrlChanged(config.defaultServerUrl));
  dispatch(queueLoaded({ entries: queue, unreadableFileNames: [] }));
  const serverUrl = config.defaultServerUrl;
  const session = account ? buildSession({ user: account.user }) : undefined;
  apiClient.configure(serverUrl, session);
  if (session) {
    await writeSession(fixture.tokenStorage, { serverUrl, session });
  }
  if (isSynced) {
    const now = Date.now();
    const pages = [buildChanges(catalogue)];
    dispatch(catalogueChangesReceived({ pages, isReset: true }));
    dispatch(snapshotsReceived({ removedIds: [], snapshots: permits }));
    dispatch(clockSet({ serverTime: now, deviceTime: now }));
    dispatch(checkpointReached({ cursor: 'cursor-1', syncedAt: now }));
  } else {
    apiClient.leavePending('getChanges');
  }

  await arrange?.(fixture);
  dispatch(account ? signedIn(account) : signedOut());
  await flushPromises();
  return fixture;
}

/** Kills the app of `fixture`, and starts it again on the same device. */
export async function restartStore(
  fixture: TestFixture,
  {
    isOnline = true,
    arrange,
  }: Pick<TestStoreOptions, 'isOnline' | 'arrange'> = {},
) {
  fixture.terminate();
  fixture.networkStatus.setConnected(isOnline);
  const restarted = createEmptyStore(fixture.device);
  await arrange?.(restarted);
  await restarted.store.dispatch(restoreSession());
  await flushPromises();
  return restarted;
}
