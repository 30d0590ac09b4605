import {
  buildId,
  buildLockedRow,
  buildLockInput,
  buildPermit,
  buildReadySnapshot,
  buildSession,
  buildSnapshot,
  buildTestInput,
  buildUser,
  ids,
} from '../../../test/builders';
import { createTestStore, restartStore } from '../../../test/createTestStore';
import { flushPromises } from '../../../test/flushPromises';
import { selectPermitPoints } from '../permits/selectors';
import { saveServerUrl, signIn, signOut } from '../session/thunks';
import { syncNow } from '../sync/thunks';
import {
  selectConflicts,
  selectPendingEntries,
  selectUnreadableFileNames,
} from './selectors';
import { submitAction } from './submitAction';
import { acknowledgeConflict } from './thunks';

const result = {
  permit: buildPermit({ version: 2 }),
  points: [buildLockedRow({ version: 2 })],
};
const refusal = {
  status: 409,
  code: 'permit_state_changed',
  reason: 'The permit was cancelled.',
};

function createFixture(options = {}) {
  return createTestStore({
    permits: [buildSnapshot()],
    arrange: ({ apiClient }) => apiClient.respondWith('recordAction', result),
    ...options,
  });
}

async function createOfflineFixture(...inputs) {
  const fixture = await createFixture({ isOnline: false });
  for (const input of inputs) {
    await fixture.store.dispatch(submitAction(input));
  }
  return fixture;
}

function restoreNetwork({ networkStatus }) {
  networkStatus.setConnected(true);
  return flushPromises();
}

async function signInAs(fixture, user) {
  await restoreNetwork(fixture);
  fixture.apiClient.respondWith('createSession', buildSession({ user }));
  await fixture.store.dispatch(
    signIn({ email: user.email, password: 'password' }),
  );
  await flushPromises();
}

function listSentActions({ apiClient }) {
  return apiClient.getRequests('recordAction').map(request => request.body);
}

function listQueuePaths({ fileStore }) {
  return [...fileStore.files.keys()].filter(path => path.startsWith('queue/'));
}

describe('submitAction', () => {
  it('resolves to the result of an accepted action', async () => {
    const fixture = await createFixture();

    const outcome = await fixture.store.dispatch(
      submitAction(buildLockInput()),
    );

    expect(outcome).toEqual({ status: 'accepted', result });
    expect(listSentActions(fixture)).toMatchObject([
      { type: 'lock', lockNumber: '0417', isRecordedOffline: false },
    ]);
  });

  it('moves an accepted action from the queue to the cache', async () => {
    const fixture = await createFixture();
    await fixture.store.dispatch(submitAction(buildLockInput()));
    await flushPromises();

    const { store } = await restartStore(fixture, { isOnline: false });

    expect(listQueuePaths(fixture)).toEqual([]);
    expect(selectPermitPoints(store.getState(), ids.permit)[0].state).toBe(
      'locked',
    );
  });

  it('writes the action to disk before the server answers', async () => {
    const fixture = await createFixture();
    fixture.apiClient.leavePending('recordAction');

    fixture.store.dispatch(submitAction(buildLockInput()));
    await flushPromises();

    expect(listQueuePaths(fixture)).toHaveLength(1);
  });

  it('queues without a request while offline', async () => {
    const fixture = await createOfflineFixture();

    const outcome = await fixture.store.dispatch(
      submitAction(buildLockInput()),
    );

    expect(outcome).toMatchObject({ status: 'queued' });
    expect(listSentActions(fixture)).toEqual([]);
  });

  it('records nothing when the queue cannot be written', async () => {
    const { fileStore, store } = await createOfflineFixture();
    fileStore.isWriteFailing = true;

    const outcome = await store.dispatch(submitAction(buildLockInput()));

    expect(outcome).toEqual({
      status: 'notRecorded',
      error: { code: 'storage_failed' },
    });
    expect(selectPendingEntries(store.getState())).toEqual([]);
  });

  it.each([
    { code: 'timeout' },
    { code: 'unexpected_response' },
    { code: 'unauthenticated', status: 401 },
    { code: 'disabled', status: 403 },
    { code: 'too_many_requests', status: 429 },
    { code: 'internal_error', status: 500 },
  ])('keeps the action after $code', async error => {
    const { apiClient, store } = await createFixture();
    apiClient.failWith('recordAction', error);

    const outcome = await store.dispatch(submitAction(buildLockInput()));

    expect(outcome).toMatchObject({ status: 'queued' });
    expect(selectPendingEntries(store.getState())).toHaveLength(1);
  });

  it('leaves no conflict after a refusal that the caller shows', async () => {
    const fixture = await createFixture();
    fixture.apiClient.failWith('recordAction', refusal);

    const outcome = await fixture.store.dispatch(
      submitAction(buildLockInput()),
    );

    expect(outcome).toEqual({ status: 'refused', error: refusal });
    expect(listQueuePaths(fixture)).toEqual([]);
  });

  it.each([
    ['isolating', 'notRecorded'],
    ['ready', 'notRecorded'],
    ['in_progress', 'notRecorded'],
    ['restoring', 'queued'],
    ['cancelled', 'queued'],
  ])(
    'resolves an offline removal in state %s to %s',
    async (state, expectedStatus) => {
      const permits = [buildReadySnapshot({ state })];
      const { store } = await createFixture({ permits, isOnline: false });

      const outcome = await store.dispatch(
        submitAction(buildLockInput({ type: 'remove' })),
      );

      expect(outcome.status).toBe(expectedStatus);
    },
  );

  it('does not queue an override that times out', async () => {
    const fixture = await createFixture({
      permits: [buildReadySnapshot({ state: 'restoring' })],
    });
    fixture.apiClient.failWith('recordAction', { code: 'timeout' });
    const input = buildLockInput({
      type: 'remove',
      overrideReason: 'Off site.',
    });

    const outcome = await fixture.store.dispatch(submitAction(input));

    expect(outcome).toEqual({
      status: 'notRecorded',
      error: { code: 'timeout' },
    });
    expect(listQueuePaths(fixture)).toEqual([]);
  });
});

describe('an action that the server answers late', () => {
  const unrecordedRefusal = {
    status: 422,
    code: 'not_assigned',
    reason: 'You are not assigned to this permit.',
  };

  /** Submits a lock. Its first request stays open until `sendResponse` is called. */
  async function submitLock(signal) {
    const fixture = await createFixture();
    let resolveRequest;
    fixture.apiClient.setHandler(
      'recordAction',
      () => new Promise(resolve => (resolveRequest = resolve)),
    );
    const outcome = fixture.store.dispatch(
      submitAction(buildLockInput(), signal),
    );
    await flushPromises();

    function sendResponse(response) {
      fixture.apiClient.setHandler('recordAction', () => response);
      resolveRequest(response);
      return flushPromises();
    }
    return { ...fixture, outcome, sendResponse };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('is reported as queued after three seconds', async () => {
    const { outcome } = await submitLock();

    await jest.advanceTimersByTimeAsync(3_000);

    expect(await outcome).toMatchObject({ status: 'queued' });
  });

  it('is sent again as offline if the answer is a refusal', async () => {
    const fixture = await submitLock();
    await jest.advanceTimersByTimeAsync(3_000);

    await fixture.sendResponse({ error: unrecordedRefusal });

    expect(listSentActions(fixture)).toMatchObject([
      { isRecordedOffline: false },
      { isRecordedOffline: true },
    ]);
  });

  it('becomes a conflict if it is refused after the sheet closed', async () => {
    const controller = new AbortController();
    const { sendResponse, store } = await submitLock(controller.signal);
    controller.abort();

    await sendResponse({ error: unrecordedRefusal });

    expect(selectConflicts(store.getState())).toHaveLength(1);
  });

  it('is not sent again as the next user', async () => {
    const fixture = await submitLock();
    await fixture.store.dispatch(signOut());
    await signInAs(fixture, buildUser({ id: buildId(2) }));

    await fixture.sendResponse({ error: unrecordedRefusal });

    expect(listSentActions(fixture)).toHaveLength(1);
    expect(listQueuePaths(fixture)).toHaveLength(1);
  });
});

describe('replay', () => {
  it('keeps a refused failure red until its permit has been downloaded', async () => {
    const permits = [buildReadySnapshot()];
    const fixture = await createFixture({ permits, isOnline: false });
    const { apiClient, store } = fixture;
    await store.dispatch(submitAction(buildTestInput({ measuredValue: 12 })));
    apiClient.failWith('recordAction', { ...refusal, isRecorded: true });
    apiClient.failWith('listPermitSnapshots', { code: 'timeout' });

    await restoreNetwork(fixture);

    const [breaker] = selectPermitPoints(store.getState(), ids.permit);
    expect(breaker.markerState).toBe('failed');
  });

  it('sends the queue in order after a restart, marked as offline', async () => {
    const values = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
    const fixture = await createOfflineFixture(
      ...values.map(measuredValue => buildTestInput({ measuredValue })),
    );

    const restarted = await restartStore(fixture, {
      arrange: ({ apiClient }) => apiClient.respondWith('recordAction', result),
    });

    expect(listSentActions(restarted)).toMatchObject(
      values.map(measuredValue => ({ measuredValue, isRecordedOffline: true })),
    );
  });

  it('precedes the download of changes', async () => {
    const fixture = await createOfflineFixture(buildLockInput());

    await restoreNetwork(fixture);

    expect(fixture.apiClient.requests.slice(0, 2)).toMatchObject([
      { operationId: 'recordAction' },
      { operationId: 'getChanges' },
    ]);
  });

  it('repeats the actionId after a lost response', async () => {
    const fixture = await createFixture();
    fixture.apiClient.failWith('recordAction', { code: 'timeout' });
    await fixture.store.dispatch(submitAction(buildLockInput()));
    fixture.apiClient.respondWith('recordAction', result);

    await fixture.store.dispatch(syncNow());

    const [first, second] = listSentActions(fixture);
    expect(second).toEqual({ ...first, isRecordedOffline: true });
  });

  it('stops at an action that gets no answer', async () => {
    const fixture = await createOfflineFixture(
      buildLockInput(),
      buildTestInput(),
    );
    fixture.apiClient.failWith('recordAction', { code: 'timeout' });

    await restoreNetwork(fixture);

    const sentTypes = listSentActions(fixture).map(action => action.type);
    expect(new Set(sentTypes)).toEqual(new Set(['lock']));
  });

  it('continues after a refusal', async () => {
    const fixture = await createOfflineFixture(
      buildLockInput(),
      buildTestInput(),
    );
    fixture.apiClient.failWith('recordAction', refusal);

    await restoreNetwork(fixture);

    expect(listSentActions(fixture)).toMatchObject([
      { type: 'lock' },
      { type: 'test' },
    ]);
  });
});

describe('a conflict', () => {
  async function createConflictFixture() {
    const fixture = await createOfflineFixture(buildLockInput());
    fixture.apiClient.failWith('recordAction', refusal);
    await restoreNetwork(fixture);
    return fixture;
  }

  it('survives a restart without being sent again', async () => {
    const restarted = await restartStore(await createConflictFixture());

    expect(selectConflicts(restarted.store.getState())).toMatchObject([
      { pointCode: 'Q-101', refusal: { reason: 'The permit was cancelled.' } },
    ]);
    expect(listSentActions(restarted)).toEqual([]);
  });

  it('is deleted when acknowledged', async () => {
    const fixture = await createConflictFixture();
    const [conflict] = selectConflicts(fixture.store.getState());

    await fixture.store.dispatch(acknowledgeConflict(conflict));

    expect(listQueuePaths(fixture)).toEqual([]);
  });
});

describe('the stored queue', () => {
  it('shows a pending lock after a restart without a network', async () => {
    const fixture = await createOfflineFixture(buildLockInput());

    const { store } = await restartStore(fixture, { isOnline: false });

    expect(selectPermitPoints(store.getState(), ids.permit)[0]).toMatchObject({
      state: 'locked',
      isPendingSync: true,
    });
  });

  it('keeps an accepted action whose effect could not be cached', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const fixture = await createOfflineFixture(buildLockInput());
    fixture.fileStore.isWriteFailing = true;

    await restoreNetwork(fixture);

    expect(listQueuePaths(fixture)).toHaveLength(1);
    warn.mockRestore();
  });

  it('is sent when its user signs in again', async () => {
    const fixture = await createOfflineFixture(buildLockInput());
    await fixture.store.dispatch(signOut());

    await signInAs(fixture, buildUser());

    expect(listSentActions(fixture)).toHaveLength(1);
  });

  it('is not sent as another user', async () => {
    const fixture = await createOfflineFixture(buildLockInput());
    await fixture.store.dispatch(signOut());

    await signInAs(fixture, buildUser({ id: buildId(2) }));

    expect(listSentActions(fixture)).toEqual([]);
  });

  it('is not sent to another server', async () => {
    const fixture = await createOfflineFixture(buildLockInput());
    await fixture.store.dispatch(signOut());
    await fixture.store.dispatch(saveServerUrl('https://other.example.com'));

    await signInAs(fixture, buildUser());

    expect(listSentActions(fixture)).toEqual([]);
  });

  it('reports an unreadable file and keeps it', async () => {
    const fixture = await createOfflineFixture(buildLockInput());
    const [path] = listQueuePaths(fixture);
    fixture.fileStore.files.set(path, '{"formatVersion":1,"act');

    const { store } = await restartStore(fixture);

    expect(selectUnreadableFileNames(store.getState())).toHaveLength(1);
    expect(listQueuePaths(fixture)).toEqual([path]);
  });
});
