import { fireEvent, screen } from '@testing-library/react-native';

import {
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
