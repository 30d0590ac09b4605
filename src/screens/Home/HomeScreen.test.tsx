import { act, screen } from '@testing-library/react-native';
import {
  buildAccount,
  buildEligibility,
  buildId,
  buildLockedRow,
  buildLockRow,
  buildNotice,
  buildQueueEntry,
  buildReadySnapshot,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { snapshotsReceived } from '../../redux/permits/slice';
import { checkpointReached } from '../../redux/sync/slice';
import * as emptyStateModule from './components/HomeEmptyState';
import { HomeScreen } from './HomeScreen';

const pointParams = { permitId: ids.permit, pointId: ids.energyPoint };

it('counts the permits, tasks and locks of a locker', async () => {
  await renderScreen(HomeScreen, { permits: [buildReadySnapshot()] });

  const [permits, tasks, locks] = screen.getAllByRole('summary');
  expect(permits).toHaveTextContent('1Open permit');
  expect(tasks).toHaveTextContent('0Tasks to do');
  expect(locks).toHaveTextContent('1My locks');
});

it('opens the scanner for the next step', async () => {
  const { getCurrentRoute } = await renderScreen(HomeScreen, {
    permits: [buildSnapshot()],
  });

  await pressButton(/^Lock Q-101/);

  expect(getCurrentRoute()).toEqual({
    name: 'PermitScan',
    params: pointParams,
  });
});

it('opens the action sheet for a step without a tag', async () => {
  const permits = [
    buildSnapshot({}, [buildLockRow({ isScanRequired: false })]),
  ];
  const { getCurrentRoute } = await renderScreen(HomeScreen, { permits });

  await pressButton(/^Lock Q-101/);

  expect(getCurrentRoute()).toEqual({
    name: 'PointAction',
    params: pointParams,
  });
});

it('replaces a step that another worker completes', async () => {
  const { realtimeClient } = await renderScreen(HomeScreen, {
    permits: [buildSnapshot()],
  });

  act(() => realtimeClient.emitPoints([buildLockedRow({ version: 2 })]));

  expect(screen.getByText('Test TP-101')).toBeVisible();
  expect(screen.queryByText('Lock Q-101')).toBeNull();
});

it('shows the steps after the fifth on request', async () => {
  const rows = [1, 2, 3, 4, 5, 6].map(index =>
    buildLockRow({ pointId: buildId(index), code: `V-${index}` }),
  );
  await renderScreen(HomeScreen, { permits: [buildSnapshot({}, rows)] });
  expect(screen.queryByText('Lock V-6')).toBeNull();

  await pressButton('Show more');

  expect(screen.getByText('Lock V-6')).toBeVisible();
});

it('leads an issuer to a permit that is ready', async () => {
  const { getCurrentRoute } = await renderScreen(HomeScreen, {
    account: buildAccount({ permissions: ['view', 'issue_permit'] }),
    permits: [buildReadySnapshot({ issuerId: ids.user })],
  });

  await pressButton(/^Start work on P-101/);

  expect(getCurrentRoute()).toEqual({
    name: 'PermitDetail',
    params: { permitId: ids.permit },
  });
});

it('shows an observer the open permits of the plant', async () => {
  await renderScreen(HomeScreen, {
    account: buildAccount({ permissions: ['view'] }),
    permits: [buildSnapshot({ assignedUserIds: [] })],
  });

  expect(
    screen.getByRole('heading', { name: 'Across the plant' }),
  ).toBeVisible();
  expect(screen.getByText('Replace mechanical seal')).toBeVisible();
});

it('omits the shortcuts that the profile cannot use', async () => {
  await renderScreen(HomeScreen, {
    account: buildAccount({ permissions: ['view'] }),
  });

  expect(screen.getByRole('button', { name: 'Catalogue' })).toBeVisible();
  expect(
    screen.queryByRole('button', { name: /New permit|My locks/ }),
  ).toBeNull();
});

it('removes an override notice once the server has the acknowledgement', async () => {
  const { apiClient } = await renderScreen(HomeScreen, {
    account: buildAccount({ notices: [buildNotice()] }),
  });
  apiClient.respondWith('acknowledgeNotice');

  await pressButton('I understand');

  expect(screen.queryByText('Your lock on Q-101 was removed')).toBeNull();
});

it('keeps an override notice if the acknowledgement fails', async () => {
  const { apiClient } = await renderScreen(HomeScreen, {
    account: buildAccount({ notices: [buildNotice()] }),
  });
  apiClient.failWith('acknowledgeNotice', { code: 'timeout' });

  await pressButton('I understand');

  expect(screen.getByText('Your lock on Q-101 was removed')).toBeVisible();
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

it('leads to the Sync screen after a refused lock', async () => {
  const refusal = {
    code: 'permit_state_changed',
    reason: 'The permit was cancelled.',
    isRecorded: true,
  };
  const { getCurrentRoute } = await renderScreen(HomeScreen, {
    queue: [buildQueueEntry({}, { refusal })],
  });

  await pressButton(/^1 action needs your attention/);

  expect(getCurrentRoute().name).toBe('Sync');
});

it('warns that nobody knows of an unsent failure', async () => {
  const queue = [buildQueueEntry({ type: 'test' }, { isFailure: true })];

  await renderScreen(HomeScreen, { queue, isOnline: false });

  expect(screen.getByRole('alert')).toHaveTextContent(/Nobody else knows yet/);
});

it('never renders the empty state when the first download has permits', async () => {
  const { store } = await renderScreen(HomeScreen, { isSynced: false });
  const renderEmptyState = jest.spyOn(emptyStateModule, 'HomeEmptyState');

  await act(async () => {
    store.dispatch(
      snapshotsReceived({ removedIds: [], snapshots: [buildSnapshot()] }),
    );
    store.dispatch(checkpointReached({ cursor: '1', syncedAt: Date.now() }));
  });

  expect(screen.getByText('Lock Q-101')).toBeOnTheScreen();
  expect(renderEmptyState).not.toHaveBeenCalled();
});

it('offers a retry when the first download fails', async () => {
  await renderScreen(HomeScreen, {
    isSynced: false,
    arrange: ({ apiClient }) =>
      apiClient.failWith('getChanges', { code: 'unreachable' }),
  });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByText('Nothing to do right now')).toBeNull();
});

it.each(['issue_permit', 'manage_users'])(
  'shows the plant’s permits with only %s',
  async permission => {
    await renderScreen(HomeScreen, {
      account: buildAccount({ permissions: [permission] }),
      permits: [buildSnapshot({ assignedUserIds: [] })],
    });

    expect(screen.getByText('Across the plant')).toBeOnTheScreen();
  },
);

it('says on a step why the user may not do it', async () => {
  const lock = {
    isEligible: false,
    code: 'health_certificate_expired',
    reason: 'health certificate expired',
  };

  await renderScreen(HomeScreen, {
    account: buildAccount({ eligibility: [buildEligibility({ lock })] }),
    permits: [buildSnapshot()],
  });

  expect(
    screen.getByText('You can’t do this: health certificate expired'),
  ).toBeOnTheScreen();
});
