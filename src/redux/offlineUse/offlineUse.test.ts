import {
  buildEnergyPoint,
  buildId,
  buildLockRow,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import { createTestStore, restartStore } from '../../../test/createTestStore';
import { flushPromises } from '../../../test/flushPromises';
import { syncNow } from '../sync/thunks';
import { selectOfflineReadiness } from './selectors';

const photoUrl = `/media/${buildId(1)}`;
const plan = { id: buildId(2), imageUrl: `/media/${buildId(3)}` };
const serverError = { status: 500, code: 'internal_error' };

function createFixture({ permit = {}, arrange = undefined } = {}) {
  return createTestStore({
    permits: [buildSnapshot(permit, [buildLockRow({ photoUrl })])],
    catalogue: {
      energyPoints: [buildEnergyPoint({ planId: plan.id })],
      floorPlans: [plan],
    },
    arrange,
  });
}

function getReadiness({ store }) {
  return selectOfflineReadiness(store.getState(), ids.permit);
}

function listDownloadedUrls({ apiClient }) {
  return apiClient.getRequests('downloadMedia').map(request => request.url);
}

it('downloads the photos and plans of an assigned permit once', async () => {
  const fixture = await createFixture();

  await fixture.store.dispatch(syncNow());

  expect(listDownloadedUrls(fixture)).toEqual([photoUrl, plan.imageUrl]);
});

it('downloads nothing for the permits of others', async () => {
  const fixture = await createFixture({ permit: { assignedUserIds: [] } });

  expect(listDownloadedUrls(fixture)).toEqual([]);
});

it('is downloading while an image is outstanding', async () => {
  const fixture = await createFixture({
    arrange: ({ apiClient }) => apiClient.leavePending('downloadMedia'),
  });

  expect(getReadiness(fixture)).toBe('downloading');
});

it('is downloading until the cache is on disk', async () => {
  const fixture = await createFixture({
    arrange: ({ fileStore }) =>
      jest.spyOn(fileStore, 'write').mockReturnValue(new Promise(() => {})),
  });

  expect(getReadiness(fixture)).toBe('downloading');
});

it('is incomplete until a later sync downloads a failed image', async () => {
  const fixture = await createFixture({
    arrange: ({ apiClient }) =>
      apiClient.failWith('downloadMedia', serverError),
  });
  expect(getReadiness(fixture)).toBe('incomplete');
  fixture.apiClient.respondWith('downloadMedia', 'aW1hZ2U=');

  await fixture.store.dispatch(syncNow());
  await flushPromises();

  expect(getReadiness(fixture)).toBe('ready');
});

it('is incomplete if the cache cannot be written', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

  const fixture = await createFixture({
    arrange: ({ fileStore }) => (fileStore.isWriteFailing = true),
  });

  expect(getReadiness(fixture)).toBe('incomplete');
  warn.mockRestore();
});

it('is ready after a restart without a network', async () => {
  const fixture = await createFixture();

  const restarted = await restartStore(fixture, { isOnline: false });

  expect(getReadiness(restarted)).toBe('ready');
});
