import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import {
  buildEnergyPoint,
  buildId,
  buildLock,
  buildLockedRow,
  buildLockRow,
  buildPermit,
  buildPerson,
  buildQueueEntry,
  buildReadySnapshot,
  buildSnapshot,
  buildTestRow,
  ids,
} from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { PermitDetailScreen } from './PermitDetailScreen';

const lockedSnapshot = buildSnapshot({ lockCount: 1 }, [
  buildLockedRow(),
  buildTestRow(),
]);

function renderPermit(snapshot, options = {}) {
  return renderScreen(PermitDetailScreen, {
    params: { permitId: ids.permit },
    permits: [snapshot],
    ...options,
  });
}

function buildEventPage(type, payload, nextCursor = null) {
  return {
    items: [
      {
        id: type,
        type,
        payload,
        userName: 'Ana Souza',
        at: '2027-01-08T09:12:00Z',
      },
    ],
    nextCursor,
  };
}

describe('summary', () => {
  it('lists what blocks Start', async () => {
    await renderPermit(buildSnapshot());

    expect(
      screen.getByText('1 point to lock and 1 test to record.'),
    ).toBeOnTheScreen();
  });

  it('announces a live change of state', async () => {
    const { realtimeClient } = await renderPermit(buildSnapshot());
    const { permit, points } = buildReadySnapshot({ version: 2 });

    await act(async () => {
      realtimeClient.emitPoints(points.map(row => ({ ...row, version: 2 })));
      realtimeClient.emitPermit(permit);
    });

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith('Ready · 1 of 1 isolated', { queue: true });
  });

  it('stops showing ready when the live connection drops', async () => {
    const { realtimeClient } = await renderPermit(buildReadySnapshot());
    expect(screen.getByText('Ready to start')).toBeOnTheScreen();

    await act(async () => realtimeClient.dropConnection());

    expect(screen.queryByText('Ready to start')).toBeNull();
    expect(screen.queryByText('Ready')).toBeNull();
  });

  it('tells a screen reader that a point’s state is not live', async () => {
    await renderPermit(buildReadySnapshot(), { isOnline: false });

    expect(screen.getByLabelText(/^Q-101.*when last synced/)).toBeOnTheScreen();
  });

  it('names an energy point of the equipment that the permit leaves out', async () => {
    const energyPoints = [
      buildEnergyPoint(),
      buildEnergyPoint({ id: buildId(900), code: 'Q-102' }),
    ];

    await renderPermit(buildSnapshot(), { catalogue: { energyPoints } });

    expect(
      screen.getByText('This permit does not lock Q-102. Treat it as live.'),
    ).toBeOnTheScreen();
  });

  it('says that nobody else knows of a queued failure', async () => {
    const failure = buildQueueEntry(
      { type: 'test', pointId: ids.testPoint, measuredValue: 12 },
      { isFailure: true },
    );
    await renderPermit(buildReadySnapshot(), {
      isOnline: false,
      queue: [failure],
    });

    expect(
      screen.getByText(
        'Nobody else knows yet. Stop the work and call the issuer.',
      ),
    ).toBeOnTheScreen();
  });

  it('names another permit with a lock on a shared point', async () => {
    const other = buildReadySnapshot({
      id: buildId(901),
      number: 'WP-2027-0137',
      equipmentId: buildId(902),
    });
    await renderPermit(lockedSnapshot, { permits: [lockedSnapshot, other] });

    expect(screen.getByText('Also locked for WP-2027-0137')).toBeOnTheScreen();
  });

  it('shows the shutdown instructions before the first lock', async () => {
    await renderPermit(
      buildSnapshot({ shutdownInstructions: 'Start the standby pump.' }),
    );

    expect(screen.getByText('Shut down first')).toBeOnTheScreen();
    expect(screen.getByText('Start the standby pump.')).toBeOnTheScreen();
  });

  it('says that a deleted permit is not available', async () => {
    await renderScreen(PermitDetailScreen, {
      params: { permitId: ids.permit },
    });

    expect(screen.getByText('This permit is not available')).toBeOnTheScreen();
  });

  it('opens the scanner for the permit', async () => {
    const { getCurrentRoute } = await renderPermit(buildSnapshot());

    await pressButton('Scan tag');

    expect(getCurrentRoute()).toEqual({
      name: 'PermitScan',
      params: { permitId: ids.permit },
    });
  });

  it('offers no issuer actions without issue_permit', async () => {
    await renderPermit(buildReadySnapshot());

    expect(
      screen.queryByRole('button', { name: /Start work|Permit actions/ }),
    ).toBeNull();
  });
});

describe('points', () => {
  it.each([
    ['lock step of an unlocked point', buildSnapshot(), ids.energyPoint],
    ['next test of a locked point', lockedSnapshot, ids.testPoint],
  ])('opens the %s', async (_name, snapshot, pointId) => {
    const { getCurrentRoute } = await renderPermit(snapshot);

    await pressButton(/Q-101/);

    expect(getCurrentRoute()).toEqual({
      name: 'PointAction',
      params: { permitId: ids.permit, pointId },
    });
  });

  it('shows a lock from another device', async () => {
    const { realtimeClient } = await renderPermit(buildSnapshot());

    await act(async () => {
      realtimeClient.emitPoints([buildLockedRow({ version: 2 })]);
      realtimeClient.emitPermit(buildPermit({ version: 2 }));
    });

    expect(await screen.findByText(/Lock 0417 · Ana Souza/)).toBeOnTheScreen();
  });

  it('shows a queued pass as locked and pending sync', async () => {
    const pass = buildQueueEntry({
      type: 'test',
      pointId: ids.testPoint,
      measuredValue: 0.3,
    });
    await renderPermit(lockedSnapshot, { isOnline: false, queue: [pass] });

    expect(
      screen.getByRole('button', {
        name: /Locked when last synced, .*TP-101 read 0.3 V, Pending sync/,
      }),
    ).toBeOnTheScreen();
  });

  it('asks for a scan of a manually selected point', async () => {
    await renderPermit(
      buildSnapshot({}, [buildLockedRow({ isConfirmed: false })]),
    );

    expect(screen.getByText('Scan to confirm')).toBeOnTheScreen();
  });

  it('lists a rejected lock', async () => {
    await renderPermit(
      buildSnapshot({}, [
        buildLockRow({ locks: [buildLock({ isRejected: true })] }),
      ]),
    );

    expect(
      screen.getByText('Lock 0417 · Ana Souza · Not accepted'),
    ).toBeOnTheScreen();
  });

  it('lists normal states in reverse step order during restoration', async () => {
    await renderPermit(
      buildSnapshot({ state: 'restoring' }, [
        buildLockedRow({ normalState: 'On' }),
        buildLockedRow({
          pointId: buildId(901),
          stepIndex: 1,
          normalState: 'Open',
        }),
      ]),
    );

    const [first, second] = screen.getAllByText(/Normal state/);
    expect(first).toHaveTextContent('Normal state: Open');
    expect(second).toHaveTextContent('Normal state: On');
  });

  it('omits earlier passes once the work has ended', async () => {
    await renderPermit(buildReadySnapshot({ state: 'restoring' }));

    expect(screen.getByText('Q-101 · Motor breaker')).toBeOnTheScreen();
    expect(screen.queryByText(/TP-101 read/)).toBeNull();
  });

  it('renders only the first rows of 500 points', async () => {
    const points = Array.from({ length: 500 }, (_, stepIndex) =>
      buildLockRow({
        pointId: buildId(1000 + stepIndex),
        code: `V-${stepIndex}`,
        stepIndex,
      }),
    );
    await renderPermit(buildSnapshot({}, points));

    expect(screen.getByText('V-0 · Motor breaker')).toBeOnTheScreen();
    expect(screen.queryByText('V-100 · Motor breaker')).toBeNull();
  });
});

describe('people', () => {
  const people = [
    buildPerson(),
    buildPerson({
      id: ids.issuer,
      name: 'Grace Okafor',
      phone: '+44 (0)20 7946-0958',
    }),
  ];

  it('calls the issuer', async () => {
    await renderPermit(buildSnapshot(), { catalogue: { people } });
    fireEvent.press(screen.getByRole('tab', { name: 'People' }));

    await pressButton('Call Grace Okafor');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460958');
  });

  it('lists a lock owner who left the crew', async () => {
    await renderPermit(buildReadySnapshot({ assignedUserIds: [] }), {
      catalogue: { people },
    });

    fireEvent.press(screen.getByRole('tab', { name: 'People' }));

    expect(
      await screen.findByText('No longer on the crew · 1 lock'),
    ).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('loads the next page at the end of the list', async () => {
    const { apiClient } = await renderPermit(lockedSnapshot);
    apiClient.respondWith('listPermitEventPages', ({ params }) =>
      params.cursor
        ? buildEventPage('created', {})
        : buildEventPage('lock_applied', { pointCode: 'Q-101' }, 'page-2'),
    );

    fireEvent.press(screen.getByRole('tab', { name: 'History' }));
    fireEvent(await screen.findByText('Ana Souza locked Q-101'), 'endReached');

    expect(
      await screen.findByText('Ana Souza created the draft'),
    ).toBeOnTheScreen();
  });

  it('shows a new reading when the permit changes', async () => {
    const { apiClient, realtimeClient } = await renderPermit(lockedSnapshot);
    apiClient.respondWith(
      'listPermitEventPages',
      buildEventPage('created', {}),
    );
    fireEvent.press(screen.getByRole('tab', { name: 'History' }));
    await screen.findByText('Ana Souza created the draft');
    apiClient.respondWith(
      'listPermitEventPages',
      buildEventPage('test_passed', {
        pointCode: 'TP-101',
        measuredValue: 0,
        unit: 'V',
        isScanned: true,
      }),
    );

    await act(async () =>
      realtimeClient.emitPermit(buildPermit({ version: 2 })),
    );

    expect(await screen.findByText(/ · 0 V · Tag scanned$/)).toBeOnTheScreen();
  });
});
