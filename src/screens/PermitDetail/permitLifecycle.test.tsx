import { act, fireEvent, screen } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import {
  buildAccount,
  buildEnergyPoint,
  buildEquipment,
  buildId,
  buildLockedRow,
  buildPermit,
  buildPerson,
  buildReadySnapshot,
  buildSnapshot,
  buildTestRow,
  buildUser,
  ids,
} from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { PermitDetailScreen } from './PermitDetailScreen';

const marcus = buildPerson({ id: buildId(901), name: 'Marcus Lee' });
const failure = {
  startBlockers: [{ code: 'test_failed', pointCount: 1 }],
  markerCounts: { unlocked: 0, locked: 0, tested: 0, failed: 1 },
};
const stopped = { state: 'in_progress', stopWorkReason: 'TP-101 failed.' };
const started = buildReadySnapshot({ state: 'in_progress', version: 2 });

function renderAsIssuer(snapshot, options = {}) {
  return renderScreen(PermitDetailScreen, {
    params: { permitId: ids.permit },
    account: buildAccount({
      user: buildUser({ id: ids.issuer }),
      permissions: ['view', 'issue_permit'],
    }),
    catalogue: { people: [buildPerson(), marcus] },
    permits: [snapshot],
    ...options,
  });
}

function checkAll(name: RegExp) {
  screen
    .getAllByRole('checkbox', { name })
    .forEach(checkbox => fireEvent.press(checkbox));
}

async function confirmStart() {
  await pressButton('Start work');
  checkAll(/I have checked with Ana Souza/);
  await pressButton('Start work');
}

describe('Start', () => {
  it('is disabled after a failed test', async () => {
    await renderAsIssuer(buildSnapshot(failure));

    expect(screen.getByRole('button', { name: 'Start work' })).toBeDisabled();
  });

  it('is disabled offline, with the reason', async () => {
    await renderAsIssuer(buildReadySnapshot(), { isOnline: false });

    expect(screen.getByRole('button', { name: 'Start work' })).toBeDisabled();
    expect(screen.getByText(/Work cannot start offline/)).toBeOnTheScreen();
  });

  it('requires the issuer to have checked with the crew', async () => {
    await renderAsIssuer(buildReadySnapshot());

    await pressButton('Start work');

    expect(screen.getByRole('button', { name: 'Start work' })).toBeDisabled();
  });

  it('requires the issuer to accept points without a tag', async () => {
    await renderAsIssuer(
      buildSnapshot({ state: 'ready' }, [
        buildLockedRow({ isScanRequired: false }),
      ]),
    );

    await pressButton('Start work');
    checkAll(/I have checked/);

    expect(
      screen.getByText('Q-101: identified by code and photo only.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start work' })).toBeDisabled();
  });

  it('requires the issuer to accept an energy point that is left out', async () => {
    const energyPoints = [
      buildEnergyPoint({ id: buildId(900), code: 'Q-102' }),
    ];
    await renderAsIssuer(buildReadySnapshot(), { catalogue: { energyPoints } });
    await pressButton('Start work');
    checkAll(/I have checked/);
    expect(screen.getByRole('button', { name: 'Start work' })).toBeDisabled();

    checkAll(/This work is safe without a lock on Q-102/);

    expect(screen.getByRole('button', { name: 'Start work' })).toBeEnabled();
  });

  it('shows the age of the oldest test', async () => {
    const tests = [1, 9].map(hours =>
      buildTestRow({
        pointId: buildId(910 + hours),
        code: `TP-${hours}`,
        state: 'tested',
        at: subHours(Date.now(), hours).toISOString(),
      }),
    );
    await renderAsIssuer(
      buildSnapshot({ state: 'ready' }, [buildLockedRow(), ...tests]),
    );

    await pressButton('Start work');

    expect(
      screen.getByText('Oldest test: TP-9, 9 hours ago'),
    ).toBeOnTheScreen();
  });

  it.each([
    [
      /No lock of their own: Marcus Lee$/,
      { assignedUserIds: [ids.user, marcus.id] },
    ],
    [/Early: planned to start/, { plannedStart: '2098-01-08T10:00:00Z' }],
    [/Late: the planned window ended/, { plannedEnd: '2020-01-08T16:00:00Z' }],
  ])('warns %s', async (expected, overrides) => {
    await renderAsIssuer(buildReadySnapshot(overrides));

    await pressButton('Start work');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('starts the work', async () => {
    const { apiClient } = await renderAsIssuer(buildReadySnapshot());
    apiClient.respondWith('startPermit', started.permit);

    await confirmStart();

    expect(apiClient.getRequests('startPermit')).toMatchObject([
      { body: { isCrewContacted: true } },
    ]);
    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  it('shows the reason of a refusal', async () => {
    const { apiClient } = await renderAsIssuer(buildReadySnapshot());
    apiClient.failWith('startPermit', {
      status: 409,
      code: 'invalid_state',
      reason: 'Q-101 is not locked.',
    });

    await confirmStart();

    expect(await screen.findByText('Q-101 is not locked.')).toBeOnTheScreen();
  });

  it('keeps saying not to begin after a timeout, without retrying', async () => {
    const { apiClient } = await renderAsIssuer(buildReadySnapshot());
    apiClient.failWith('startPermit', { code: 'timeout' });

    await confirmStart();
    await pressButton('Dismiss');

    expect(
      await screen.findByText('Outcome unknown. Do not begin.'),
    ).toBeOnTheScreen();
    expect(apiClient.getRequests('startPermit')).toHaveLength(1);
  });

  it('refetches the outcome after a timeout', async () => {
    const { apiClient } = await renderAsIssuer(buildReadySnapshot());
    apiClient.failWith('startPermit', { code: 'timeout' });
    apiClient.respondWith('listPermitSnapshots', { items: [started] });

    await confirmStart();

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
    expect(screen.queryByText('Outcome unknown. Do not begin.')).toBeNull();
  });

  it('is removed from the open sheet when a test fails', async () => {
    const { realtimeClient } = await renderAsIssuer(buildReadySnapshot());
    await pressButton('Start work');

    await act(async () =>
      realtimeClient.emitPermit(buildPermit({ ...failure, version: 2 })),
    );

    expect(
      await screen.findByText('This permit is no longer ready'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start work' })).toBeNull();
  });
});

describe('work in progress', () => {
  it('cannot resume while a test has failed', async () => {
    await renderAsIssuer(buildReadySnapshot({ ...stopped, ...failure }));

    expect(screen.getByRole('button', { name: 'Resume work' })).toBeDisabled();
  });

  it('says not to begin after a resume times out', async () => {
    const { apiClient } = await renderAsIssuer(buildReadySnapshot(stopped));
    apiClient.failWith('resumePermit', { code: 'timeout' });

    await pressButton('Resume work');
    await pressButton('Resume work');

    expect(
      screen.getByText('Outcome unknown. Do not begin.'),
    ).toBeOnTheScreen();
  });

  it('cannot end with three of the four confirmations', async () => {
    await renderAsIssuer(started);

    await pressButton('End work');
    checkAll(/Everyone|Tools|Guards/);

    expect(screen.getByRole('button', { name: 'End work' })).toBeDisabled();
  });

  it('ends once the area is confirmed clear', async () => {
    const { apiClient } = await renderAsIssuer(started);
    apiClient.respondWith(
      'endWork',
      buildPermit({ state: 'restoring', version: 3 }),
    );

    await pressButton('End work');
    checkAll(/Everyone|Tools|Guards|Controls/);
    await pressButton('End work');

    expect(apiClient.getRequests('endWork')).toMatchObject([
      { body: { isAreaClear: true } },
    ]);
    expect(await screen.findByText('Restoring')).toBeOnTheScreen();
  });
});

describe('other actions', () => {
  it('offers an update instead of release when the tree is outdated', async () => {
    const { getCurrentRoute } = await renderAsIssuer(
      buildSnapshot({ state: 'draft' }),
      { catalogue: { equipment: [buildEquipment({ treeVersion: 2 })] } },
    );

    await pressButton('Update draft');

    expect(getCurrentRoute()).toEqual({
      name: 'PermitForm',
      params: { permitId: ids.permit },
    });
  });

  it.each([
    ['Withdraw permit', 'ready', 'withdrawPermit', 'WP-2027-0142 withdrawn'],
    ['Cancel permit', 'isolating', 'cancelPermit', 'WP-2027-0142 cancelled'],
    ['Delete draft', 'draft', 'deletePermit', 'WP-2027-0142 deleted'],
  ])(
    'runs "%s" only after a confirmation',
    async (label, state, operationId, expected) => {
      const { apiClient } = await renderAsIssuer(buildSnapshot({ state }));
      apiClient.respondWith(operationId, buildPermit({ version: 2 }));
      await pressButton('Permit actions');
      await pressButton(label);
      expect(apiClient.getRequests(operationId)).toEqual([]);

      await pressButton(label);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('does not offer to delete another issuer’s draft', async () => {
    await renderAsIssuer(
      buildSnapshot({ state: 'draft', issuerId: marcus.id }),
    );

    await pressButton('Permit actions');

    expect(screen.queryByText('Delete draft')).toBeNull();
  });

  it('replaces the crew', async () => {
    const { apiClient } = await renderAsIssuer(started);
    apiClient.respondWith('listEligibility', { items: [] });
    apiClient.respondWith('reassignPermit', started.permit);
    await pressButton('Permit actions');
    await pressButton('Change crew');
    await pressButton('Remove Ana Souza');
    await pressButton('Add people');
    await pressButton('Marcus Lee');
    await pressButton('Done');

    await pressButton('Save crew');

    expect(apiClient.getRequests('reassignPermit')).toMatchObject([
      { body: { assignedUserIds: [marcus.id] } },
    ]);
  });

  it('extends by two hours by default', async () => {
    const { apiClient } = await renderAsIssuer(
      buildSnapshot({ plannedEnd: '2099-01-08T16:00:00Z' }),
    );
    apiClient.respondWith('extendPermit', buildPermit({ version: 2 }));
    await pressButton('Permit actions');
    await pressButton('Extend permit');

    await pressButton('Extend permit');

    expect(apiClient.getRequests('extendPermit')).toMatchObject([
      { body: { plannedEnd: '2099-01-08T18:00:00.000Z' } },
    ]);
  });
});
