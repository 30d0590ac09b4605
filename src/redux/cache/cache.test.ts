import {
  buildChanges,
  buildEnergyPoint,
  buildLockedRow,
  buildLockInput,
  buildPermit,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import { createTestStore, restartStore } from '../../../test/createTestStore';
import { flushPromises } from '../../../test/flushPromises';
import {
  selectEnergyPoint,
  selectIsCatalogueLoaded,
  selectScannablePoint,
} from '../catalogue/selectors';
import { selectMyPermits } from '../permits/selectors';
import { submitAction } from '../queue/submitAction';
import { signOut } from '../session/thunks';
import { syncNow } from '../sync/thunks';

const POINT_SHARD_PATH = 'cache/energyPoints-6.json';

jest.useFakeTimers();

async function createSavedFixture() {
  const fixture = await createTestStore({
    permits: [buildSnapshot()],
    catalogue: { energyPoints: [buildEnergyPoint()] },
  });
  await jest.advanceTimersByTimeAsync(1_000);
  const write = jest.spyOn(fixture.fileStore, 'write');
  const listWrittenCachePaths = () =>
    write.mock.calls
      .map(([path]) => path)
      .filter(path => path.startsWith('cache/'));
  return { ...fixture, listWrittenCachePaths };
}

it('restores permits and the catalogue without a network', async () => {
  const { store } = await restartStore(await createSavedFixture(), {
    isOnline: false,
  });

  expect(selectMyPermits(store.getState())).toMatchObject([
    { number: 'WP-2027-0142' },
  ]);
  expect(selectEnergyPoint(store.getState(), ids.energyPoint).code).toBe(
    'Q-101',
  );
});

describe('while the catalogue is being read', () => {
  async function restartWithPendingRead() {
    const fixture = await createSavedFixture();
    jest
      .spyOn(fixture.fileStore, 'read')
      .mockImplementation(async path =>
        path === POINT_SHARD_PATH
          ? new Promise(() => {})
          : fixture.fileStore.files.get(path),
      );
    const { store } = await restartStore(fixture);
    expect(selectIsCatalogueLoaded(store.getState())).toBe(false);
    return store.getState();
  }

  it('has the permits', async () => {
    expect(selectMyPermits(await restartWithPendingRead())).toHaveLength(1);
  });

  it('has the points of the user’s permits for a scan', async () => {
    const state = await restartWithPendingRead();

    expect(selectScannablePoint(state, ids.energyPoint).code).toBe('Q-101');
  });
});

it('continues from the saved cursor', async () => {
  const { apiClient } = await restartStore(await createSavedFixture());

  expect(apiClient.getRequests('getChanges')[0].params).toEqual({
    since: 'cursor-1',
  });
});

it.each([
  [POINT_SHARD_PATH, '{"formatVersion":1,"cont'],
  ['cache/permits-0.json', '{"formatVersion":2,"content":{}}'],
  ['cache/manifest.json', '{"formatVersion":1,"content":{}}'],
])('downloads everything if %s is %s', async (path, content) => {
  const fixture = await createSavedFixture();
  fixture.fileStore.files.set(path, content);

  const { apiClient } = await restartStore(fixture);

  expect(apiClient.getRequests('getChanges')[0].params.since).toBeUndefined();
});

it('writes the changed shard, then the cursor', async () => {
  const { apiClient, listWrittenCachePaths, store } =
    await createSavedFixture();
  apiClient.respondWith(
    'getChanges',
    buildChanges({ energyPoints: [buildEnergyPoint({ version: 2 })] }),
  );

  await store.dispatch(syncNow());
  await flushPromises();

  expect(listWrittenCachePaths()).toEqual([
    POINT_SHARD_PATH,
    'cache/myPoints-0.json',
    'cache/manifest.json',
  ]);
});

it('does not rewrite the catalogue after an action', async () => {
  const { apiClient, listWrittenCachePaths, store } =
    await createSavedFixture();
  apiClient.respondWith('recordAction', {
    permit: buildPermit({ version: 2 }),
    points: [buildLockedRow({ version: 2 })],
  });

  await store.dispatch(submitAction(buildLockInput()));
  await flushPromises();

  expect(listWrittenCachePaths()).toEqual([
    'cache/permits-0.json',
    'cache/pointSets-8.json',
    'cache/manifest.json',
  ]);
});

it('writes nothing when a live event repeats the stored records', async () => {
  const { listWrittenCachePaths, realtimeClient } = await createSavedFixture();
  const { permit, points } = buildSnapshot();

  realtimeClient.emitPoints(points);
  realtimeClient.emitPermit(permit);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listWrittenCachePaths()).toEqual([]);
});

it('is removed on sign-out', async () => {
  const { fileStore, store } = await createSavedFixture();

  await store.dispatch(signOut());

  expect([...fileStore.files.keys()]).toEqual([]);
});
