import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildEnergyPoint,
  buildEquipment,
  buildId,
  buildLocation,
  buildLock,
  buildLockedRow,
  buildLockRow,
  buildSnapshot,
  buildTestPoint,
  ids,
} from '../../../test/builders';
import { buildMedia } from '../../../test/builders/media';
import { planner } from '../../../test/builders/plant';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { PointDetailScreen } from './PointDetailScreen';

function renderDetail({
  pointId = ids.energyPoint,
  energyPoint,
  testPoint,
  ...options
} = {}) {
  return renderScreen(PointDetailScreen, {
    params: { pointId },
    catalogue: {
      locations: [buildLocation()],
      equipment: [buildEquipment()],
      energyPoints: [buildEnergyPoint(energyPoint)],
      testPoints: [buildTestPoint({ tagUid: undefined, ...testPoint })],
    },
    ...options,
  });
}

it('shows that a tag is installed', async () => {
  await renderDetail({ energyPoint: { tagUid: '04000000000001' } });

  expect(screen.getByText('Tag installed')).toBeOnTheScreen();
});

it('names the tag to scan for an untagged test point', async () => {
  await renderDetail({
    pointId: ids.testPoint,
    energyPoint: { tagUid: '04000000000001' },
  });

  expect(
    screen.getByText('Workers scan the tag on Q-101 for this test.'),
  ).toBeOnTheScreen();
});

it('shows the isolation method', async () => {
  await renderDetail({ energyPoint: { method: 'Rack the breaker out.' } });

  expect(screen.getByText('Rack the breaker out.')).toBeOnTheScreen();
});

it.each([
  ['an energy point', ids.energyPoint],
  ['the energy point of a test point', ids.testPoint],
])('names who has locked %s', async (_description, pointId) => {
  await renderDetail({
    pointId,
    permits: [buildSnapshot({}, [buildLockedRow()])],
  });

  expect(screen.getByText('Ana Souza')).toBeOnTheScreen();
  expect(screen.getByText(/^Lock 0417/)).toBeOnTheScreen();
});

it('marks a rejected lock', async () => {
  const row = buildLockRow({ locks: [buildLock({ isRejected: true })] });

  await renderDetail({ permits: [buildSnapshot({}, [row])] });

  expect(screen.getByText('Not accepted')).toBeOnTheScreen();
});

it('warns that a point without locks is energised', async () => {
  await renderDetail();

  expect(screen.getByText('Treat this point as energised.')).toBeOnTheScreen();
});

it('shows a failed test', async () => {
  await renderDetail({
    permits: [buildSnapshot({}, [buildLockedRow({ markerState: 'failed' })])],
  });

  expect(screen.getByText('Test failed')).toBeOnTheScreen();
});

it('opens a permit that contains the point', async () => {
  const { getCurrentRoute } = await renderDetail({
    permits: [buildSnapshot()],
  });

  fireEvent.press(screen.getByRole('button', { name: /WP-2027-0142/ }));

  expect(getCurrentRoute()).toEqual({
    name: 'PermitDetail',
    params: { permitId: ids.permit },
  });
});

it.each([
  [
    '0 V ± 0.5',
    { kind: 'measurement', expectedValue: 0, unit: 'V', tolerance: 0.5 },
  ],
  ['Pass or fail', { kind: 'pass_fail' }],
])(
  'shows the expected result "%s" of a test point',
  async (expected, testPoint) => {
    await renderDetail({ pointId: ids.testPoint, testPoint });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('leads an assignee to the scan within their permit', async () => {
  const { getCurrentRoute } = await renderDetail({
    permits: [buildSnapshot()],
  });

  fireEvent.press(screen.getByRole('button', { name: 'Lock, test or unlock' }));

  expect(getCurrentRoute()).toEqual({
    name: 'PermitScan',
    params: { permitId: ids.permit, pointId: ids.energyPoint },
  });
});

it('marks an archived point', async () => {
  await renderDetail({ energyPoint: { archived: true } });

  expect(
    screen.getByText('This point is no longer used for isolation.'),
  ).toBeOnTheScreen();
});

it('reports a point that is not in the catalogue', async () => {
  await renderDetail({ pointId: buildId(999) });

  expect(screen.getByText('Point not found')).toBeOnTheScreen();
});

it('shows the photo of the energy point', async () => {
  await renderDetail({ energyPoint: { photoUrl: buildMedia().url } });

  expect(
    screen.getByRole('button', { name: /Photo of Q-101/ }),
  ).toBeOnTheScreen();
});

describe('for a planner', () => {
  async function renderMenu(options) {
    const fixture = await renderDetail({ account: planner, ...options });
    await pressButton(/^Actions for/);
    return fixture;
  }

  it.each([
    ['EnergyPointForm', ids.energyPoint],
    ['TestPointForm', ids.testPoint],
  ])('edits the point in %s', async (name, pointId) => {
    const { getCurrentRoute } = await renderMenu({ pointId });

    await pressButton('Edit');

    expect(getCurrentRoute()).toEqual({
      name,
      params: { equipmentId: ids.equipment, pointId },
    });
  });

  it('adds a test to the energy point', async () => {
    const { getCurrentRoute } = await renderDetail({ account: planner });

    await pressButton('Add test point');

    expect(getCurrentRoute()).toEqual({
      name: 'TestPointForm',
      params: { equipmentId: ids.equipment, energyPointId: ids.energyPoint },
    });
  });

  it('archives after confirmation', async () => {
    const { apiClient } = await renderMenu();
    apiClient.respondWith('archivePoint', {
      energyPoint: buildEnergyPoint({ archived: true, version: 2 }),
    });
    await pressButton('Archive');

    await pressButton('Archive');

    expect(screen.getByText(/no longer used for isolation/)).toBeOnTheScreen();
  });

  it('restores an archived point', async () => {
    const { apiClient } = await renderMenu({ energyPoint: { archived: true } });
    apiClient.respondWith('restorePoint', {
      energyPoint: buildEnergyPoint({ version: 2 }),
    });

    await pressButton('Restore');

    expect(screen.getByText('Q-101 restored')).toBeOnTheScreen();
  });

  it('shows why the server refuses a deletion', async () => {
    const reason = 'Q-101 is used in a LOTO tree, so it can only be archived.';
    const { apiClient } = await renderMenu({
      energyPoint: { createdBy: ids.user },
    });
    apiClient.failWith('deletePoint', {
      status: 409,
      code: 'point_in_use',
      reason,
    });
    await pressButton('Delete');

    await pressButton('Delete');

    expect(screen.getByText(reason)).toBeOnTheScreen();
  });
});

describe('for a user who cannot read every permit', () => {
  const account = buildAccount({ permissions: ['lock'] });

  it('does not report a point outside their permits as unlocked', async () => {
    await renderDetail({ account });

    expect(screen.getByText(/locks that you can’t see/)).toBeOnTheScreen();
    expect(screen.queryByText(/Unlocked|No locks recorded/)).toBeNull();
  });

  it('lists the locks of a point in their permit', async () => {
    await renderDetail({
      account,
      permits: [buildSnapshot({}, [buildLockedRow()])],
    });

    expect(screen.getByText(/^Lock 0417/)).toBeOnTheScreen();
  });
});
