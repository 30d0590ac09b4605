import { act } from '@testing-library/react-native';
import {
  buildId,
  buildLockedRow,
  buildPermit,
  buildReadySnapshot,
  buildSnapshot,
  ids,
} from '../../test/builders';
import { createTestStore } from '../../test/createTestStore';
import { flushPromises } from '../../test/flushPromises';
import { renderStoreHook } from '../../test/renderStoreHook';
import { selectIsPermitLive } from '../redux/live/selectors';
import { selectMarkerState } from '../redux/permits/markerSelectors';
import { selectPermit } from '../redux/permits/selectors';
import { foregroundChanged, reachabilityChanged } from '../redux/sync/slice';
import {
  usePermitListWatch,
  usePermitWatch,
  usePlanWatch,
  usePointsWatch,
} from './useLiveWatch';

const permits = [buildReadySnapshot()];

function runAndSettle(callback) {
  return act(async () => {
    callback();
    await flushPromises();
  });
}

function renderPermitWatch(fixture) {
  return renderStoreHook(fixture, () => usePermitWatch(ids.permit));
}

describe('usePermitWatch', () => {
  it('is live after the join and the refetch', async () => {
    const { result } = await renderPermitWatch(
      await createTestStore({ permits }),
    );

    expect(result.current.isLive).toBe(true);
  });

  it('does not refetch before the join is acknowledged', async () => {
    const fixture = await createTestStore({ permits });
    fixture.realtimeClient.joinRoom.mockReturnValue(new Promise(() => {}));

    await renderPermitWatch(fixture);

    expect(fixture.apiClient.getRequests('listPermitSnapshots')).toEqual([]);
  });

  it('is not live if the join fails', async () => {
    const fixture = await createTestStore({ permits });
    fixture.realtimeClient.joinRoom.mockResolvedValue({ isJoined: false });

    const { result } = await renderPermitWatch(fixture);

    expect(result.current.isLive).toBe(false);
  });

  it.each([
    [
      'the socket drops',
      ({ realtimeClient }) => realtimeClient.dropConnection(),
    ],
    [
      'the network is lost',
      ({ networkStatus }) => networkStatus.setConnected(false),
    ],
    [
      'the server stops answering',
      ({ store }) => store.dispatch(reachabilityChanged(false)),
    ],
    [
      'the app leaves the foreground',
      ({ store }) => store.dispatch(foregroundChanged(false)),
    ],
  ])('stops being live when %s', async (_name, interruptConnection) => {
    const fixture = await createTestStore({ permits });
    const { result } = await renderPermitWatch(fixture);

    await runAndSettle(() => interruptConnection(fixture));

    expect(result.current.isLive).toBe(false);
  });

  it.each(['listPermitSnapshots', 'getChanges'])(
    'is not live after a reconnection until %s answers',
    async operationId => {
      const fixture = await createTestStore({ permits });
      const { result } = await renderPermitWatch(fixture);
      act(() => fixture.realtimeClient.dropConnection());
      fixture.apiClient.leavePending(operationId);

      await runAndSettle(() => fixture.realtimeClient.restoreConnection());

      expect(result.current.isLive).toBe(false);
    },
  );

  it('recovers the changes missed while disconnected', async () => {
    const fixture = await createTestStore({ permits });
    const { result } = await renderPermitWatch(fixture);
    act(() => fixture.realtimeClient.dropConnection());
    fixture.apiClient.respondWith('listPermitSnapshots', {
      items: [buildSnapshot({ version: 2 })],
    });

    await runAndSettle(() => fixture.realtimeClient.restoreConnection());

    expect(result.current.isLive).toBe(true);
    expect(selectMarkerState(fixture.store.getState(), ids.energyPoint)).toBe(
      'unlocked',
    );
  });

  it('keeps an event that arrives before an older first snapshot', async () => {
    const fixture = await createTestStore();
    const sendResponse = fixture.apiClient.leavePending('listPermitSnapshots');
    await renderPermitWatch(fixture);
    act(() =>
      fixture.realtimeClient.emitPoints([
        buildLockedRow({ markerState: 'failed', version: 2 }),
      ]),
    );

    await runAndSettle(() => sendResponse({ items: permits }));

    expect(selectMarkerState(fixture.store.getState(), ids.energyPoint)).toBe(
      'failed',
    );
  });

  it('downloads an uncached permit without a socket', async () => {
    const fixture = await createTestStore();
    fixture.realtimeClient.dropConnection();
    fixture.apiClient.respondWith('listPermitSnapshots', {
      items: [buildSnapshot({ state: 'closed' })],
    });

    await renderPermitWatch(fixture);

    expect(selectPermit(fixture.store.getState(), ids.permit).state).toBe(
      'closed',
    );
  });

  it('reports a permit that the server leaves out', async () => {
    const { result } = await renderPermitWatch(await createTestStore());

    expect(result.current).toMatchObject({
      isLive: false,
      error: { code: 'not_found' },
    });
  });

  it('stays in the room while another watcher remains', async () => {
    const fixture = await createTestStore({ permits });
    await renderPermitWatch(fixture);
    const { unmount } = await renderPermitWatch(fixture);

    unmount();

    expect(fixture.realtimeClient.leaveRoom).not.toHaveBeenCalled();
  });

  it('leaves the room with its last watcher', async () => {
    const fixture = await createTestStore({ permits });
    const { unmount } = await renderPermitWatch(fixture);

    unmount();

    expect(fixture.realtimeClient.leaveRoom).toHaveBeenCalledWith({
      name: 'permit',
      payload: { permitId: ids.permit },
    });
  });
});

it('ignores an event that is older than the cached row', async () => {
  const { realtimeClient, store } = await createTestStore({ permits });
  realtimeClient.emitPoints([
    buildLockedRow({ markerState: 'failed', version: 3 }),
  ]);

  realtimeClient.emitPoints([
    buildLockedRow({ markerState: 'tested', version: 2 }),
  ]);

  expect(selectMarkerState(store.getState(), ids.energyPoint)).toBe('failed');
});

it('suspends a plan watch until the points of a new open permit arrive', async () => {
  const fixture = await createTestStore({ permits });
  const { result } = await renderStoreHook(fixture, () =>
    usePlanWatch(buildId(1)),
  );
  expect(result.current.isLive).toBe(true);
  fixture.apiClient.leavePending('listPermitSnapshots');

  await runAndSettle(() =>
    fixture.realtimeClient.emitPermit(buildPermit({ id: buildId(2) })),
  );

  expect(result.current.isLive).toBe(false);
});

it('joins the room of each open permit that contains a watched point', async () => {
  const fixture = await createTestStore({ permits });

  await renderStoreHook(fixture, () => usePointsWatch([ids.energyPoint]));

  expect(fixture.realtimeClient.joinRoom.mock.calls.flat()).toEqual([
    { name: 'permit-list', payload: {} },
    { name: 'permit', payload: { permitId: ids.permit } },
  ]);
});

it('treats a permit of other users as live only while the list is watched', async () => {
  const fixture = await createTestStore({
    permits: [buildSnapshot({ assignedUserIds: [] })],
  });
  expect(selectIsPermitLive(fixture.store.getState(), ids.permit)).toBe(false);

  await renderStoreHook(fixture, usePermitListWatch);

  expect(selectIsPermitLive(fixture.store.getState(), ids.permit)).toBe(true);
});
