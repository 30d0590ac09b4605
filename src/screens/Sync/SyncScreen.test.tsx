import { screen } from '@testing-library/react-native';

import {
  buildLock,
  buildLockedRow,
  buildLockRow,
  buildPermit,
  buildQueueEntry,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { queueLoaded } from '../../redux/queue/slice';
import { SyncScreen } from './SyncScreen';

const refusal = {
  code: 'not_assigned',
  reason: 'You are not assigned to this permit.',
  isRecorded: true,
};
const lockConflict = buildQueueEntry({ lockNumber: '0422' }, { refusal });
const rejectedRow = buildLockRow({
  locks: [buildLock({ lockNumber: '0422', isRejected: true })],
});

function buildReadingEntry(measuredValue, overrides = {}) {
  return buildQueueEntry(
    { type: 'test', pointId: ids.testPoint, measuredValue },
    { pointCode: 'TP-101', unit: 'V', ...overrides },
  );
}

async function renderLockConflict({
  state = 'cancelled',
  row = rejectedRow,
  ...options
} = {}) {
  const fixture = await renderScreen(SyncScreen, {
    queue: [lockConflict],
    permits: [buildSnapshot({ state, isOpen: true }, [row])],
    ...options,
  });
  fixture.apiClient.respondWith('recordAction', {
    permit: buildPermit({ state, version: 2 }),
    points: [buildLockRow({ version: 2 })],
  });
  return fixture;
}

it('says that everything is sent while the queue is empty', async () => {
  await renderScreen(SyncScreen);

  expect(
    screen.getByRole('heading', { name: 'Everything is sent' }),
  ).toBeVisible();
});

it('shows which permits are ready for offline use', async () => {
  await renderScreen(SyncScreen, { permits: [buildSnapshot()] });

  expect(
    screen.getByRole('button', { name: /^Replace mechanical seal/ }),
  ).toHaveTextContent(/Available offline/);
});

it('lists an unsent reading as pending sync', async () => {
  await renderScreen(SyncScreen, {
    queue: [buildReadingEntry(0.3)],
    isOnline: false,
  });

  expect(
    screen.getByRole('button', { name: /^Test TP-101, 0.3 V/ }),
  ).toHaveTextContent(/Pending sync/);
});

it('warns that nobody knows of an unsent failure', async () => {
  const queue = [buildReadingEntry(12, { isFailure: true })];

  await renderScreen(SyncScreen, { queue, isOnline: false });

  expect(screen.getByRole('alert')).toHaveTextContent(/Nobody else knows yet/);
});

it('reports a sync that the server fails', async () => {
  const { apiClient } = await renderScreen(SyncScreen);
  apiClient.failWith('getChanges', { status: 500, code: 'internal_error' });

  await pressButton('Sync now');

  expect(screen.getByText('The last sync failed')).toBeVisible();
});

it('offers the settings if notifications are denied', async () => {
  const { notifications } = await renderScreen(SyncScreen, {
    permits: [buildSnapshot()],
    arrange: fixture => (fixture.notifications.isPermissionGranted = false),
  });
  const openSettings = jest.spyOn(notifications, 'openSettings');

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

it('shows an unreadable file until it is acknowledged', async () => {
  const content = { entries: [], unreadableFileNames: ['000000001.json'] };
  await renderScreen(SyncScreen, {
    arrange: ({ store }) => store.dispatch(queueLoaded(content)),
  });
  expect(screen.getByText('A saved action could not be read')).toBeVisible();

  await pressButton('I understand');

  expect(screen.queryByText('A saved action could not be read')).toBeNull();
});

it.each([
  [true, /^The failure is on record/],
  [false, /^The failure is not on record/],
])(
  'explains a refused failure whose isRecorded is %s',
  async (isRecorded, expected) => {
    const queue = [
      buildReadingEntry(12, {
        isFailure: true,
        refusal: { ...refusal, isRecorded },
      }),
    ];

    await renderScreen(SyncScreen, { queue });

    expect(screen.getByText(expected)).toBeVisible();
  },
);

describe('a refused lock', () => {
  it('says what changed and what to do with the padlock', async () => {
    const stateChange = { state: 'cancelled', at: '2027-01-08T08:47:00' };

    await renderLockConflict({
      queue: [{ ...lockConflict, refusal: { ...refusal, stateChange } }],
    });

    expect(
      screen.getByText(/^The permit was cancelled .*at 08:47/),
    ).toBeVisible();
    expect(
      screen.getByText(/^Your padlock may still be on Q-101/),
    ).toBeVisible();
  });

  it('is resolved by recording the removal of its padlock', async () => {
    const { apiClient } = await renderLockConflict();

    await pressButton('I have taken it off');

    expect(apiClient.getRequests('recordAction')).toMatchObject([
      { body: { type: 'remove', lockId: ids.lock } },
    ]);
    expect(screen.queryByText('Lock 0422 was not accepted')).toBeNull();
  });

  it('queues the removal offline once the permit is cancelled', async () => {
    await renderLockConflict({ isOnline: false });

    await pressButton('I have taken it off');

    expect(screen.getByText('Remove lock from Q-101')).toBeVisible();
  });

  it('needs a connection for the removal while the permit is active', async () => {
    await renderLockConflict({ state: 'in_progress', isOnline: false });

    expect(
      screen.getByRole('button', { name: 'I have taken it off' }),
    ).toBeDisabled();
  });

  it('stays if the removal is not recorded', async () => {
    const { apiClient } = await renderLockConflict({ state: 'isolating' });
    apiClient.failWith('recordAction', { code: 'timeout' });

    await pressButton('I have taken it off');

    expect(screen.getByText('Lock 0422 was not accepted')).toBeVisible();
  });

  it('can be acknowledged without a removal', async () => {
    const { apiClient } = await renderLockConflict();

    await pressButton('Leave it on for now');

    expect(apiClient.getRequests('recordAction')).toEqual([]);
    expect(screen.queryByText('Lock 0422 was not accepted')).toBeNull();
  });

  it('offers no removal once the padlock has been accepted', async () => {
    const row = buildLockedRow({ locks: [buildLock({ lockNumber: '0422' })] });

    await renderLockConflict({ state: 'isolating', row });

    expect(screen.getByText(/Leave that padlock on/)).toBeVisible();
    expect(screen.queryByText('I have taken it off')).toBeNull();
  });
});
