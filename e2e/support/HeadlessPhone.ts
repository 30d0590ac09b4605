import { clearAllListeners } from '@reduxjs/toolkit';
import type { MachinePoint } from '../../dev/demo/createMachine';
import { SimulatedNotifications } from '../../dev/standIns/SimulatedNotifications';
import { disconnectRealtime } from '../../src/redux/live/thunks';
import { selectPermit } from '../../src/redux/permits/selectors';
import {
  selectConflicts,
  selectPendingEntries,
} from '../../src/redux/queue/selectors';
import { submitAction } from '../../src/redux/queue/submitAction';
import { restoreSession, signIn } from '../../src/redux/session/thunks';
import { createStore, type AppStore } from '../../src/redux/store';
import {
  foregroundChanged,
  networkChanged,
  reachabilityChanged,
} from '../../src/redux/sync/slice';
import { syncNow } from '../../src/redux/sync/thunks';
import type { Permit } from '../../src/services/api';
import type { ApiClient, ApiRequest } from '../../src/services/ApiClient';
import { createHttpApiClient } from '../../src/services/httpApiClient';
import { createSocketRealtimeClient } from '../../src/services/socketRealtimeClient';
import { FakeFileStore } from '../../test/device/FakeFileStore';
import { FakeImageStore } from '../../test/device/FakeImageStore';
import { createFakeTokenStorage } from '../../test/device/createFakeTokenStorage';
import type { Credentials } from './device';

/** `crash` kills the app after the server has handled the request, and starts it again. */
export type RequestFault = 'none' | 'dropRequest' | 'dropResponse' | 'crash';

/**
 * The app's real store, queue and HTTP client in Node, with files in memory.
 * It downloads no images. Until `enterForeground`, it sends only when told to.
 */
export class HeadlessPhone {
  /** Each request consumes the first. */
  faults: RequestFault[] = [];
  store!: AppStore;
  readonly tokenStorage = createFakeTokenStorage();
  private fileStore = new FakeFileStore();
  private httpClient?: ApiClient;
  private isOffline = false;

  constructor(private readonly serverUrl: string) {}

  async restart() {
    this.terminate();
    const { fileStore, tokenStorage } = this;
    const httpClient = createHttpApiClient({
      tokenStorage,
      getDeviceId: async () => 'headless-phone',
    });
    const store = createStore({
      config: { defaultServerUrl: this.serverUrl, isHttpAllowed: true },
      apiClient: {
        ...httpClient,
        sendRequest: request => this.sendWithFault(httpClient, request),
      },
      realtimeClient: createSocketRealtimeClient(httpClient),
      tokenStorage,
      fileStore,
      imageStore: new FakeImageStore(),
      notifications: new SimulatedNotifications(),
    });
    this.httpClient = httpClient;
    this.store = store;
    store.dispatch(foregroundChanged(false));
    store.dispatch(networkChanged(!this.isOffline));
    await store.dispatch(restoreSession());
    await store.dispatch(syncNow());
  }

  /** Whatever the old store still writes goes to files that no later one reads. */
  terminate() {
    const { files } = this.fileStore;
    this.fileStore = new FakeFileStore();
    files.forEach((content, path) => this.fileStore.files.set(path, content));
    this.httpClient?.configure(undefined);
    this.store?.dispatch(clearAllListeners());
    this.store?.dispatch(disconnectRealtime());
  }

  /** Opens the socket and starts the sync timer. */
  enterForeground() {
    this.store.dispatch(foregroundChanged(true));
  }

  async signIn({ email, password }: Credentials) {
    const error = await this.store.dispatch(signIn({ email, password }));
    if (error) {
      throw new Error(`sign-in as ${email} failed with code ${error.code}`);
    }
    await this.syncNow();
  }

  setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
    this.store.dispatch(networkChanged(!isOffline));
  }

  syncNow() {
    return this.store.dispatch(syncNow());
  }

  reconnect() {
    this.setOffline(false);
    return this.syncNow();
  }

  applyLock(permit: Permit, point: MachinePoint, lockNumber = '0417') {
    return this.submitAction(permit, {
      type: 'lock',
      pointId: point.id,
      tagUid: point.tagUid,
      lockNumber,
    });
  }

  recordReading(permit: Permit, point: MachinePoint, measuredValue: number) {
    return this.submitAction(permit, {
      type: 'test',
      pointId: point.tests[0].id,
      tagUid: point.tagUid,
      measuredValue,
    });
  }

  getPermit({ id }: Permit) {
    return selectPermit(this.store.getState(), id);
  }

  listPendingEntries() {
    return selectPendingEntries(this.store.getState());
  }

  listConflicts() {
    return selectConflicts(this.store.getState());
  }

  /** Like the action sheet, bases the action on the cached permit. */
  private async submitAction({ id: permitId }: Permit, fields: object) {
    const { store } = this;
    const { state, version } = selectPermit(store.getState(), permitId);
    const outcome = await store.dispatch(
      submitAction({
        ...fields,
        permitId,
        basePermitVersion: version,
        expectedPermitState: state,
      }),
    );
    // After a crash, nobody sees the old store's outcome.
    return store === this.store ? outcome : { status: 'queued' };
  }

  private async sendWithFault(httpClient: ApiClient, request: ApiRequest) {
    if (httpClient !== this.httpClient || request.isImage) {
      return { error: { code: 'cancelled' } };
    }
    const fault = this.faults.shift() ?? 'none';
    if (fault === 'none') {
      return httpClient.sendRequest(request);
    }
    if (fault !== 'dropRequest') {
      await httpClient.sendRequest(request);
    }
    if (fault === 'crash') {
      await this.restart();
    } else {
      this.store.dispatch(reachabilityChanged(false));
    }
    return { error: { code: 'timeout' } };
  }
}
