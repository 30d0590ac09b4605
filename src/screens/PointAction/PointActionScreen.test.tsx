import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildEligibility,
  buildEnergyPoint,
  buildId,
  buildLock,
  buildLockedRow,
  buildLockRow,
  buildPermit,
  buildReadySnapshot,
  buildSnapshot,
  buildTestPoint,
  buildTestRow,
  ids,
} from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { PointActionScreen } from './PointActionScreen';

const TAG_UID = '04A1B2C3D4E580';
const colleagueLock = buildLock({
  ownerId: buildId(7),
  ownerName: 'Marcus Lee',
  lockNumber: '0288',
});
const lockedSnapshot = buildSnapshot({}, [buildLockedRow(), buildTestRow()]);
const colleagueSnapshot = buildSnapshot({}, [
  buildLockedRow({ locks: [colleagueLock] }),
  buildTestRow(),
]);
const otherSnapshot = buildSnapshot(
  { id: buildId(8), number: 'WP-2027-0137', lockCount: 1 },
  [buildLockedRow({ locks: [colleagueLock] })],
);

async function renderSheet({
  snapshot = buildSnapshot(),
  otherSnapshots = [],
  params = {},
  ...options
} = {}) {
  const fixture = await renderScreen(PointActionScreen, {
    params: {
      permitId: ids.permit,
      pointId: ids.energyPoint,
      tagUid: TAG_UID,
      ...params,
    },
    permits: [snapshot, ...otherSnapshots],
    catalogue: {
      energyPoints: [buildEnergyPoint({ tagUid: TAG_UID })],
      testPoints: [buildTestPoint()],
    },
    ...options,
  });
  fixture.apiClient.respondWith('recordAction', snapshot);
  return {
    ...fixture,
    getActions: () =>
      fixture.apiClient
        .getRequests('recordAction')
        .map(request => request.body),
  };
}

function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

it('treats a point outside the permit as live', async () => {
  await renderSheet({ params: { pointId: buildId(1) } });
  expect(screen.getByText('Not in this permit')).toBeOnTheScreen();
});

describe('lock', () => {
  it('sends the scanned tag and the trimmed lock number', async () => {
    const { getActions } = await renderSheet();
    enterText('Your lock number', ' 0417 ');
    await pressButton('Apply lock');
    expect(getActions()).toMatchObject([
      { type: 'lock', tagUid: TAG_UID, lockNumber: '0417' },
    ]);
  });

  it('carries the scan on to the test of the same point', async () => {
    const { apiClient } = await renderSheet();
    apiClient.respondWith('recordAction', lockedSnapshot);
    await pressButton('Apply lock');
    await pressButton('Next: Test TP-101');
    expect(screen.getByText('Tag scanned')).toBeOnTheScreen();
  });

  it('names the day on which the health certificate ended', async () => {
    const eligibility = buildEligibility({
      lock: {
        isEligible: false,
        code: 'health_certificate_expired',
        reason: 'health certificate expired',
      },
      healthCertificate: { status: 'expired', validTo: '2027-01-07' },
    });
    await renderSheet({
      account: buildAccount({ eligibility: [eligibility] }),
    });
    expect(
      screen.getByText('Health certificate ended on 7 Jan 2027'),
    ).toBeOnTheScreen();
  });

  it('refuses a user who is not assigned', async () => {
    await renderSheet({ snapshot: buildSnapshot({ assignedUserIds: [] }) });
    expect(
      screen.getByText('You are not assigned to this permit'),
    ).toBeOnTheScreen();
  });

  it('names another permit with a lock on the point', async () => {
    await renderSheet({ otherSnapshots: [otherSnapshot] });
    expect(screen.getByText('Also locked for WP-2027-0137')).toBeOnTheScreen();
  });

  it('offers a scan for a manually selected point', async () => {
    const { getCurrentRoute } = await renderSheet({
      params: { tagUid: undefined },
    });
    await pressButton('Scan the tag');
    expect(getCurrentRoute()).toEqual({
      name: 'PermitScan',
      params: { permitId: ids.permit, pointId: ids.energyPoint },
    });
  });

  it('sends nothing when a step out of order is declined', async () => {
    const earlierRow = buildLockRow({ pointId: buildId(1), code: 'V-101B' });
    const { getActions } = await renderSheet({
      snapshot: buildSnapshot({}, [earlierRow, buildLockRow({ stepIndex: 1 })]),
    });
    await pressButton('Apply lock');
    await pressButton('Go back');
    expect(getActions()).toEqual([]);
  });

  it('shows pending sync when offline', async () => {
    await renderSheet({ isOnline: false });
    await pressButton('Apply lock');
    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  });

  it('says "Not recorded" when the queue cannot be written', async () => {
    const { fileStore } = await renderSheet();
    fileStore.isWriteFailing = true;
    await pressButton('Apply lock');
    expect(screen.getByText('Not recorded')).toBeOnTheScreen();
  });

  it('keeps the lock number after a failed queue write', async () => {
    const { fileStore } = await renderSheet();
    fileStore.isWriteFailing = true;
    enterText('Your lock number', '0417');
    await pressButton('Apply lock');
    await pressButton('Try again');
    expect(screen.getByLabelText('Your lock number')).toHaveDisplayValue(
      '0417',
    );
  });

  it('says that a rejected padlock is still listed', async () => {
    const { apiClient } = await renderSheet();
    apiClient.failWith('recordAction', {
      status: 409,
      code: 'permit_state_changed',
      reason: 'It is cancelled.',
      isRecorded: true,
    });
    await pressButton('Apply lock');
    expect(screen.getByText(/Your padlock is listed/)).toBeOnTheScreen();
  });
});

describe('test', () => {
  it('accepts a decimal comma', async () => {
    const { getActions } = await renderSheet({ snapshot: lockedSnapshot });
    enterText('Measured value', '0,3');
    await pressButton('Record test');
    expect(getActions()).toMatchObject([
      {
        type: 'test',
        pointId: ids.testPoint,
        measuredValue: 0.3,
        tagUid: TAG_UID,
      },
    ]);
  });

  it('never reads an empty field as zero', async () => {
    const { getActions } = await renderSheet({ snapshot: lockedSnapshot });
    await pressButton('Record test');
    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
    expect(getActions()).toEqual([]);
  });

  it('explains an ambiguous comma', async () => {
    await renderSheet({ snapshot: lockedSnapshot });
    enterText('Measured value', '1,000');
    await pressButton('Record test');
    expect(screen.getByText(/thousands or decimals/)).toBeOnTheScreen();
  });

  it('negates the reading with the sign button', async () => {
    await renderSheet({ snapshot: lockedSnapshot });
    enterText('Measured value', '0.2');
    await pressButton('Change sign');
    expect(screen.getByLabelText('Measured value')).toHaveDisplayValue('-0.2');
  });

  it('sends the permit version from when the sheet opened', async () => {
    const { getActions, realtimeClient } = await renderSheet({
      snapshot: lockedSnapshot,
    });
    await act(async () =>
      realtimeClient.emitPermit(buildPermit({ version: 5 })),
    );
    enterText('Measured value', '0');
    await pressButton('Record test');
    expect(getActions()).toMatchObject([{ basePermitVersion: 1 }]);
  });

  it('does not use the energy point’s scan for a test point with its own tag', async () => {
    await renderSheet({
      snapshot: lockedSnapshot,
      catalogue: {
        energyPoints: [buildEnergyPoint({ tagUid: TAG_UID })],
        testPoints: [buildTestPoint({ tagUid: '04000000000001' })],
      },
    });
    expect(screen.getByText('Tag not scanned')).toBeOnTheScreen();
  });

  it.each([
    ['Passed', 0],
    ['Failed', 1],
  ])('records "%s" on a check as %d', async (label, expected) => {
    const test = {
      ...buildTestRow().test,
      kind: 'pass_fail',
      tolerance: 0,
      minValue: 0,
      maxValue: 0,
    };
    const { getActions } = await renderSheet({
      snapshot: buildSnapshot({}, [buildLockedRow(), buildTestRow({ test })]),
    });
    await pressButton(label);
    expect(getActions()).toMatchObject([{ measuredValue: expected }]);
  });

  it.each([
    [true, 'Keep everyone clear. Warn the crew and call the issuer.'],
    [false, 'Nobody else knows yet. Stop the work and call the issuer.'],
  ])(
    'tells the tester what to do after a failure when isOnline is %s',
    async (isOnline, expected) => {
      await renderSheet({ snapshot: lockedSnapshot, isOnline });
      enterText('Measured value', '12');
      await pressButton('Record failed test');
      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('does not call a queued reading a pass', async () => {
    await renderSheet({ snapshot: lockedSnapshot, isOnline: false });
    enterText('Measured value', '0');
    await pressButton('Record test');
    expect(screen.getByRole('heading')).toHaveTextContent('Reading saved');
  });

  it('replaces a displayed pass when a colleague’s failure arrives', async () => {
    const { apiClient, realtimeClient } = await renderSheet({
      snapshot: lockedSnapshot,
    });
    apiClient.respondWith('recordAction', buildReadySnapshot());
    enterText('Measured value', '0');
    await pressButton('Record test');
    await act(async () =>
      realtimeClient.emitPoints([
        buildLockedRow({ markerState: 'failed', version: 3 }),
        buildTestRow({ state: 'failed', version: 3 }),
      ]),
    );
    expect(screen.getByRole('heading')).toHaveTextContent('Q-101 failed');
  });

  it('asks for a new reading after a stale pass', async () => {
    const { apiClient } = await renderSheet({ snapshot: lockedSnapshot });
    apiClient.failWith('recordAction', {
      status: 409,
      code: 'stale_test',
      reason: 'Test it again.',
    });
    enterText('Measured value', '0');
    await pressButton('Record test');
    await pressButton('Test TP-101');
    expect(screen.getByLabelText('Measured value')).toHaveDisplayValue('');
  });

  it('refuses a test before the point is locked', async () => {
    await renderSheet({ params: { pointId: ids.testPoint } });
    expect(screen.getByText('Q-101 is not locked yet')).toBeOnTheScreen();
  });

  it('lets a tester report energy at a point that only another permit has locked', async () => {
    await renderSheet({
      params: { pointId: ids.testPoint },
      otherSnapshots: [otherSnapshot],
    });
    expect(
      screen.getByRole('button', { name: 'Report energy present' }),
    ).toBeOnTheScreen();
  });

  it('applies limits that a failure tightens while the sheet is open', async () => {
    const { realtimeClient } = await renderSheet({ snapshot: lockedSnapshot });
    const test = { ...buildTestRow().test, maxValue: 0.1 };
    await act(async () =>
      realtimeClient.emitPoints([buildTestRow({ test, version: 2 })]),
    );
    enterText('Measured value', '0.4');
    expect(screen.getByText('Energy is still present')).toBeOnTheScreen();
  });

  it('lets an unassigned tester report a failure', async () => {
    const { getActions } = await renderSheet({
      snapshot: buildSnapshot(
        { assignedUserIds: [] },
        colleagueSnapshot.points,
      ),
    });
    await pressButton('Report energy present');
    enterText('Measured value', '230');
    await pressButton('Record failed test');
    expect(getActions()).toMatchObject([{ measuredValue: 230 }]);
  });
});

describe('confirmation', () => {
  const snapshot = buildSnapshot({}, [
    buildLockedRow({ isConfirmed: false, locks: [colleagueLock] }),
    buildTestRow({ state: 'tested', measuredValue: 0 }),
  ]);

  it('confirms a manually locked point by scan', async () => {
    const { getActions } = await renderSheet({ snapshot });
    await pressButton('Confirm point');
    expect(getActions()).toMatchObject([
      { type: 'confirm_point', tagUid: TAG_UID },
    ]);
  });

  it('lets an issuer confirm an unreadable tag with a reason', async () => {
    const { getActions } = await renderSheet({
      snapshot,
      params: { tagUid: undefined },
      account: buildAccount({ permissions: ['view', 'issue_permit'] }),
    });
    await pressButton('Confirm Q-101');
    enterText('Why can’t the tag be scanned?', 'Tag cracked');
    await pressButton('Confirm point');
    expect(getActions()).toMatchObject([{ confirmationReason: 'Tag cracked' }]);
  });

  it('does not let a locker confirm without a scan', async () => {
    await renderSheet({ snapshot, params: { tagUid: undefined } });
    await pressButton('Confirm Q-101');
    expect(
      screen.getByRole('button', { name: 'Confirm point' }),
    ).toBeDisabled();
  });
});

describe('removal', () => {
  const snapshot = buildSnapshot({ state: 'restoring' }, [
    buildLockedRow({ normalState: 'On' }),
    buildTestRow(),
  ]);
  const closedResult = buildSnapshot({ state: 'closed', version: 2 }, [
    buildLockRow({ state: 'removed', normalState: 'On', version: 2 }),
  ]);
  const administrator = buildAccount({ permissions: ['view', 'manage_users'] });

  it('names the normal position after the last lock', async () => {
    const { apiClient } = await renderSheet({ snapshot });
    apiClient.respondWith('recordAction', closedResult);
    await pressButton('Remove lock');
    expect(
      screen.getByText('Return it to its normal position: On.'),
    ).toBeOnTheScreen();
  });

  it('does not say to re-energise when other permits could not be checked', async () => {
    await renderSheet({ snapshot, isOnline: false });
    await pressButton('Remove lock');
    expect(
      screen.getByText(/could not check for other permits/),
    ).toBeOnTheScreen();
  });

  it('warns when the only other lock is unconfirmed', async () => {
    const locks = [
      buildLock(),
      { ...colleagueLock, id: buildId(9), isConfirmed: false },
    ];
    await renderSheet({
      snapshot: buildSnapshot({ state: 'in_progress' }, [
        buildLockedRow({ locks }),
      ]),
    });
    await pressButton(/Remove Ana Souza’s lock/);
    expect(
      screen.getByText('This is the last confirmed lock on the point'),
    ).toBeOnTheScreen();
  });

  it('warns instead when the server names another permit', async () => {
    const { apiClient } = await renderSheet({ snapshot });
    apiClient.respondWith('recordAction', {
      ...closedResult,
      otherPermitNumbers: ['WP-2027-0137'],
    });
    await pressButton('Remove lock');
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Do not re-energise.*WP-2027-0137/,
    );
    expect(screen.queryByText(/normal position/)).not.toBeOnTheScreen();
  });

  it('needs a connection while the permit is active', async () => {
    await renderSheet({ snapshot: buildReadySnapshot(), isOnline: false });
    await pressButton(/Remove Ana Souza’s lock/);
    expect(screen.getByRole('button', { name: 'Remove lock' })).toBeDisabled();
  });

  it('refuses a colleague’s lock', async () => {
    await renderSheet({ snapshot: colleagueSnapshot });
    await pressButton(/Remove Marcus Lee’s lock/);
    expect(screen.getByText('Only Marcus Lee can remove it')).toBeOnTheScreen();
  });

  it('sends no override until its checks are confirmed', async () => {
    const { getActions } = await renderSheet({
      snapshot: colleagueSnapshot,
      account: administrator,
    });
    await pressButton(/Remove Marcus Lee’s lock/);
    enterText('Reason for the override', 'Left with the key');
    await pressButton('Override lock');
    expect(getActions()).toEqual([]);
  });

  it('states the length limit of an override’s reason', async () => {
    await renderSheet({ snapshot: colleagueSnapshot, account: administrator });
    await pressButton(/Remove Marcus Lee’s lock/);
    enterText('Reason for the override', 'x'.repeat(2001));
    await pressButton('Override lock');
    expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
  });

  it('sends an administrator’s override with its reason', async () => {
    const { getActions } = await renderSheet({
      snapshot: colleagueSnapshot,
      account: administrator,
    });
    await pressButton(/Remove Marcus Lee’s lock/);
    screen
      .getAllByRole('checkbox')
      .forEach(checkbox => fireEvent.press(checkbox));
    enterText('Reason for the override', 'Left with the key');
    await pressButton('Override lock');
    expect(getActions()).toMatchObject([
      { type: 'remove', lockId: ids.lock, overrideReason: 'Left with the key' },
    ]);
  });
});

it('replaces the result of a queued lock when the server refuses it', async () => {
  const { apiClient, networkStatus } = await renderSheet({ isOnline: false });
  await pressButton('Apply lock');
  apiClient.failWith('recordAction', {
    status: 409,
    code: 'permit_state_changed',
    reason: 'The permit changed in the meantime.',
  });

  act(() => networkStatus.setConnected(true));

  expect(
    await screen.findByText('The permit changed in the meantime.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Q-101 is locked')).toBeNull();
});
