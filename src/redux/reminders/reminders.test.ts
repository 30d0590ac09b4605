import {
  buildLockInput,
  buildLockedRow,
  buildPermit,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { flushPromises } from '../../../test/flushPromises';
import { submitAction } from '../queue/submitAction';
import { signOut } from '../session/thunks';
import { clockTicked } from '../sync/slice';

const permits = [buildSnapshot()];

function denyPermission({ notifications }) {
  notifications.isPermissionGranted = false;
}

function listTitles({ scheduled }) {
  return scheduled.map(notification => notification.title);
}

function tickClock(store) {
  store.dispatch(clockTicked(Date.now()));
  return flushPromises();
}

async function queueLock() {
  const fixture = await createTestStore({ permits, isOnline: false });
  await fixture.store.dispatch(submitAction(buildLockInput()));
  await flushPromises();
  return fixture;
}

it('does not request the permission while there is nothing to remind of', async () => {
  const { notifications } = await createTestStore();

  expect(notifications.permissionRequestCount).toBe(0);
});

it('schedules a reminder for a task', async () => {
  const { notifications } = await createTestStore({ permits });

  expect(notifications.scheduled).toMatchObject([
    {
      title: '1 step is waiting for you',
      body: 'P-101 · WP-2027-0142. Open the permit to carry on.',
      permitId: ids.permit,
    },
  ]);
});

it('leaves an unchanged schedule alone', async () => {
  const { notifications, store } = await createTestStore({ permits });
  const replaceScheduled = jest.spyOn(notifications, 'replaceScheduled');

  await tickClock(store);

  expect(replaceScheduled).not.toHaveBeenCalled();
});

it('does not request a denied permission again', async () => {
  const { notifications, store } = await createTestStore({
    permits,
    arrange: denyPermission,
  });

  await tickClock(store);

  expect(notifications.permissionRequestCount).toBe(1);
});

it('schedules once the permission is granted in the settings', async () => {
  const { notifications, store } = await createTestStore({
    permits,
    arrange: denyPermission,
  });
  notifications.isPermissionGranted = true;

  await tickClock(store);

  expect(listTitles(notifications)).toEqual(['1 step is waiting for you']);
});

it('schedules a reminder for a queued action', async () => {
  const { notifications } = await queueLock();

  expect(listTitles(notifications)).toContain('1 action has not been sent');
});

it('cancels the reminder of an action once it is sent', async () => {
  const { apiClient, networkStatus, notifications } = await queueLock();
  apiClient.respondWith('recordAction', {
    permit: buildPermit({ version: 2 }),
    points: [buildLockedRow({ version: 2 })],
  });

  networkStatus.setConnected(true);
  await flushPromises();

  expect(listTitles(notifications)).not.toContain('1 action has not been sent');
});

it('cancels every reminder on sign-out', async () => {
  const { notifications, store } = await queueLock();

  await store.dispatch(signOut());
  await flushPromises();

  expect(notifications.scheduled).toEqual([]);
});
