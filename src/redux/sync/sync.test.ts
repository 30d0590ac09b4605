import {
  buildChanges,
  buildEnergyPoint,
  buildEquipment,
  buildId,
  buildLockRow,
  buildPermit,
  buildReadySnapshot,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { flushPromises } from '../../../test/flushPromises';
import { api } from '../../services/api';
import {
  selectAllEquipment,
  selectEnergyPoint,
  selectEquipment,
} from '../catalogue/selectors';
import { watchRoom } from '../live/thunks';
import { selectPermit } from '../permits/selectors';
import { foregroundChanged } from './slice';
import { syncNow } from './thunks';

jest.useFakeTimers();

/** Syncs against a server that reports `changes` once and holds `snapshots`. */
function syncChanges({ apiClient, store }, changes, snapshots = []) {
  apiClient.respondWith('getChanges', ({ params }) =>
    buildChanges({
      cursor: 'cursor-2',
      ...(params.since === 'cursor-1' && changes),
    }),
  );
  apiClient.respondWith('listPermitSnapshots', { items: snapshots });
  return store.dispatch(syncNow());
}

async function createIdleFixture(options?) {
  const fixture = await createTestStore(options);
  fixture.apiClient.requests.length = 0;
  return fixture;
}

describe('catalogue', () => {
  const catalogue = { equipment: [buildEquipment({ version: 5 })] };

  it('applies every page', async () => {
    const { apiClient, store } = await createTestStore();
    const pages = {
      'cursor-1': {
        cursor: 'cursor-2',
        hasMore: true,
        equipment: [buildEquipment()],
      },
      'cursor-2': {
        cursor: 'cursor-3',
        equipment: [buildEquipment({ id: buildId(2), code: 'P-20' })],
      },
    };
    apiClient.respondWith('getChanges', ({ params }) =>
      buildChanges(pages[params.since]),
    );

    await store.dispatch(syncNow());

    expect(selectAllEquipment(store.getState())).toMatchObject([
      { code: 'P-20' },
      { code: 'P-101' },
    ]);
  });

  it('applies a deletion', async () => {
    const fixture = await createTestStore({ catalogue });

    await syncChanges(fixture, {
      deletions: [{ entityType: 'equipment', id: ids.equipment }],
    });

    expect(selectAllEquipment(fixture.store.getState())).toEqual([]);
  });

  it.each([
    [4, 'Boiler feed pump'],
    [5, 'Renamed'],
  ])(
    'given version %d over version 5, has the name %p',
    async (version, expectedName) => {
      const fixture = await createTestStore({ catalogue });

      await syncChanges(fixture, {
        equipment: [buildEquipment({ name: 'Renamed', version })],
      });

      expect(
        selectEquipment(fixture.store.getState(), ids.equipment).name,
      ).toBe(expectedName);
    },
  );

  it('is replaced by a reset whatever the versions', async () => {
    const fixture = await createTestStore({ catalogue });

    await syncChanges(fixture, {
      isReset: true,
      equipment: [buildEquipment({ version: 2 })],
    });

    expect(selectAllEquipment(fixture.store.getState())).toMatchObject([
      { version: 2 },
    ]);
  });

  it('takes the result of a mutation, then syncs', async () => {
    const { apiClient, store } = await createIdleFixture();
    const tagUid = '04A1B2C3D4E580';
    apiClient.respondWith('bindTag', {
      energyPoint: buildEnergyPoint({ tagUid }),
    });

    store.dispatch(
      api.endpoints.bindTag.initiate({
        id: ids.energyPoint,
        tagInput: { tagUid },
      }),
    );
    await flushPromises();

    expect(selectEnergyPoint(store.getState(), ids.energyPoint).tagUid).toBe(
      tagUid,
    );
    expect(apiClient.getRequests('getChanges')).toHaveLength(1);
  });
});

describe('permits', () => {
  const permits = [buildReadySnapshot({ version: 5 })];
  const closedSnapshot = buildSnapshot({ state: 'closed', version: 9 });

  it('downloads only those that changed, 50 at a time', async () => {
    const fixture = await createIdleFixture({ permits });
    const newVersions = Array.from({ length: 60 }, (_, index) => ({
      id: buildId(index),
      version: 1,
    }));

    await syncChanges(fixture, {
      permits: [{ id: ids.permit, version: 5 }, ...newVersions],
    });

    const requests = fixture.apiClient.getRequests('listPermitSnapshots');
    expect(requests.map(({ params }) => params.ids.length)).toEqual([50, 10]);
  });

  it('downloads the points of a permit whose version arrived live', async () => {
    const fixture = await createIdleFixture({ permits });
    fixture.realtimeClient.emitPermit(buildPermit({ version: 6 }));

    await syncChanges(fixture, { permits: [{ id: ids.permit, version: 6 }] });

    expect(fixture.apiClient.getRequests('listPermitSnapshots')).toHaveLength(
      1,
    );
  });

  it('drops a permit that has closed', async () => {
    const fixture = await createTestStore({ permits });

    await syncChanges(fixture, { permits: [] }, [closedSnapshot]);

    expect(selectPermit(fixture.store.getState(), ids.permit)).toBeUndefined();
  });

  it('keeps a closed permit that is on screen', async () => {
    const fixture = await createTestStore({ permits });
    fixture.store.dispatch(watchRoom(`permit/${ids.permit}`));
    await flushPromises();

    await syncChanges(fixture, { permits: [] }, [closedSnapshot]);

    expect(selectPermit(fixture.store.getState(), ids.permit).state).toBe(
      'closed',
    );
  });

  it('keeps an open permit that is newer than the list', async () => {
    const fixture = await createTestStore({ permits });

    await syncChanges(fixture, { permits: [] }, permits);

    expect(selectPermit(fixture.store.getState(), ids.permit).state).toBe(
      'ready',
    );
  });

  it('takes an older version after a reset', async () => {
    const fixture = await createTestStore({ permits });
    const changes = {
      isReset: true,
      permits: [{ id: ids.permit, version: 1 }],
    };

    await syncChanges(fixture, changes, [buildSnapshot()]);

    expect(selectPermit(fixture.store.getState(), ids.permit).state).toBe(
      'isolating',
    );
  });

  it('does not advance the cursor if their download fails', async () => {
    const { apiClient, store } = await createIdleFixture();
    apiClient.respondWith(
      'getChanges',
      buildChanges({
        cursor: 'cursor-2',
        permits: [{ id: ids.permit, version: 1 }],
      }),
    );
    apiClient.failWith('listPermitSnapshots', { code: 'timeout' });
    await store.dispatch(syncNow());

    await store.dispatch(syncNow());

    expect(apiClient.getRequests('getChanges')[1].params).toEqual({
      since: 'cursor-1',
    });
  });
});

describe('schedule', () => {
  it('syncs every 30 s in the foreground', async () => {
    const { apiClient } = await createIdleFixture();

    await jest.advanceTimersByTimeAsync(61_000);

    expect(apiClient.getRequests('getChanges')).toHaveLength(2);
  });

  it('does not sync in the background', async () => {
    const { apiClient, store } = await createIdleFixture();
    store.dispatch(foregroundChanged(false));

    await jest.advanceTimersByTimeAsync(61_000);

    expect(apiClient.requests).toEqual([]);
  });

  it('syncs on return to the foreground', async () => {
    const { apiClient, store } = await createIdleFixture();
    store.dispatch(foregroundChanged(false));

    store.dispatch(foregroundChanged(true));
    await flushPromises();

    expect(apiClient.getRequests('getChanges')).toHaveLength(1);
  });

  it('syncs when a lock of the user is removed elsewhere', async () => {
    const { apiClient, realtimeClient } = await createIdleFixture({
      permits: [buildReadySnapshot()],
    });

    realtimeClient.emitPoints([buildLockRow({ version: 2 })]);
    await flushPromises();

    expect(apiClient.getRequests('getChanges')).toHaveLength(1);
  });

  it('retries a failed sync after 2, 4 and 8 s', async () => {
    const { apiClient, store } = await createIdleFixture();
    apiClient.failWith('getChanges', { code: 'unreachable' });
    await store.dispatch(syncNow());

    await jest.advanceTimersByTimeAsync(15_000);

    expect(apiClient.getRequests('getChanges')).toHaveLength(4);
  });
});
