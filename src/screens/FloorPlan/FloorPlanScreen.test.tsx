import { act, screen, within } from '@testing-library/react-native';

import {
  buildAccount,
  buildChanges,
  buildEnergyPoint,
  buildEquipment,
  buildId,
  buildLocation,
  buildLockedRow,
  buildLockRow,
  buildReadySnapshot,
  buildSnapshot,
  buildTestRow,
  ids,
} from '../../../test/builders';
import {
  buildFloorPlan,
  buildPlacedPoint,
} from '../../../test/builders/floorPlan';
import { flushPromises } from '../../../test/flushPromises';
import { layOutPlan } from '../../../test/layOutPlan';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import * as markerBodyModule from '../../components/plan/MarkerBody';
import { FloorPlanScreen } from './FloorPlanScreen';

const plan = buildFloorPlan();
const breaker = buildPlacedPoint();
const valve = buildPlacedPoint({
  id: buildId(70),
  code: 'V-101',
  name: 'Suction valve',
  planX: 0.75,
});
const valveRow = buildLockRow({
  pointId: valve.id,
  code: 'V-101',
  stepIndex: 2,
});
const secondPermit = { id: buildId(71), number: 'WP-2027-0143' };

async function renderPlan({ catalogue, ...options } = {}) {
  const fixture = await renderScreen(FloorPlanScreen, {
    permits: [buildSnapshot({}, [buildLockRow(), buildTestRow(), valveRow])],
    catalogue: {
      locations: [buildLocation()],
      equipment: [buildEquipment()],
      floorPlans: [plan],
      energyPoints: [breaker, valve],
      ...catalogue,
    },
    ...options,
  });
  await layOutPlan();
  return fixture;
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

describe('markers', () => {
  it('opens the detail of a pressed point', async () => {
    const { getCurrentRoute } = await renderPlan();

    await pressButton('V-101, Unlocked');

    expect(getCurrentRoute()).toEqual({
      name: 'PointDetail',
      params: { pointId: valve.id },
    });
  });

  it('shows the worst state across open permits', async () => {
    await renderPlan({
      permits: [buildReadySnapshot(), buildSnapshot(secondPermit)],
    });

    expect(queryButton('Q-101, Unlocked')).toBeOnTheScreen();
  });

  it('shows the worst state of a cluster', async () => {
    await renderPlan({
      permits: [
        buildSnapshot({}, [
          buildLockedRow({ markerState: 'tested' }),
          { ...valveRow, markerState: 'failed' },
        ]),
      ],
      catalogue: { energyPoints: [breaker, { ...valve, planX: 0.3 }] },
    });

    expect(queryButton('2 points, worst state: Test failed')).toBeOnTheScreen();
  });

  it('lists the points that share one position', async () => {
    await renderPlan({
      catalogue: { energyPoints: [breaker, { ...valve, planX: 0.25 }] },
    });

    await pressButton('2 points, worst state: Unlocked');

    expect(queryButton(/^Q-101 · Motor breaker/)).toBeOnTheScreen();
    expect(queryButton(/^V-101 · Suction valve/)).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  it('updates the marker and the counts', async () => {
    const { realtimeClient } = await renderPlan();

    act(() => realtimeClient.emitPoints([buildLockedRow({ version: 2 })]));

    expect(queryButton('Q-101, Locked')).toBeOnTheScreen();
    expect(queryButton('Locked: 1')).toBeOnTheScreen();
  });

  it('renders no other marker', async () => {
    const renderSpy = jest.spyOn(markerBodyModule, 'MarkerBody');
    const { realtimeClient } = await renderPlan();
    renderSpy.mockClear();

    act(() => realtimeClient.emitPoints([buildLockedRow({ version: 2 })]));

    expect(
      renderSpy.mock.calls.map(([props]) => props.cluster.points[0].code),
    ).toEqual(['Q-101']);
  });

  it('ignores an event that is older than the state', async () => {
    const { realtimeClient } = await renderPlan();
    act(() =>
      realtimeClient.emitPoints([
        buildLockedRow({ markerState: 'failed', version: 3 }),
      ]),
    );

    act(() =>
      realtimeClient.emitPoints([
        buildLockedRow({ markerState: 'tested', version: 2 }),
      ]),
    );

    expect(queryButton('Q-101, Test failed')).toBeOnTheScreen();
  });

  it('turns a tested marker grey when the connection drops', async () => {
    const { realtimeClient } = await renderPlan({
      permits: [buildReadySnapshot()],
    });

    act(() => realtimeClient.dropConnection());

    const marker = queryButton('Q-101, Tested when last synced');
    expect(within(marker).getByRole('img')).toHaveStyle({
      borderColor: '#667085',
      backgroundColor: undefined,
    });
  });

  it('is not live between a change of the plan and its refetch', async () => {
    const { apiClient, realtimeClient } = await renderPlan({
      permits: [buildReadySnapshot()],
    });
    apiClient.leavePending('getChanges');

    await act(async () => realtimeClient.emitPlanChange(plan.id));

    expect(queryButton('Q-101, Tested when last synced')).toBeOnTheScreen();
  });

  it('drops the marker of a point that another user removes', async () => {
    const { apiClient, realtimeClient } = await renderPlan();
    apiClient.respondWith(
      'getChanges',
      buildChanges({ energyPoints: [buildEnergyPoint({ version: 2 })] }),
    );

    act(() => realtimeClient.emitPlanChange(plan.id));
    await act(flushPromises);

    expect(queryButton(/^Q-101/)).toBeNull();
  });
});

describe('filter', () => {
  it('shows the states of the chosen permit alone', async () => {
    await renderPlan({
      permits: [buildReadySnapshot(), buildSnapshot(secondPermit)],
    });

    await pressButton('Filter: All open permits');
    await pressButton(/^WP-2027-0142/);

    expect(queryButton('Q-101, Tested')).toBeOnTheScreen();
  });

  it('hides points outside the permit that it was opened from', async () => {
    await renderPlan({
      params: { planId: plan.id, permitId: ids.permit },
      permits: [buildSnapshot(), buildSnapshot(secondPermit, [valveRow])],
    });

    expect(queryButton(/^V-101/)).toBeNull();
  });

  it('shows all points when no permit is open', async () => {
    await renderPlan({ permits: [] });

    expect(queryButton('Unlocked: 2')).toBeOnTheScreen();
  });

  it('shows a requested point that is in no permit', async () => {
    await renderPlan({
      params: { planId: plan.id, pointId: valve.id },
      permits: [buildSnapshot()],
    });

    expect(queryButton('V-101, Unlocked')).toBeOnTheScreen();
  });
});

it('counts the permit’s points that are not on the plan', async () => {
  await renderPlan({
    catalogue: { energyPoints: [buildEnergyPoint(), valve] },
  });

  expect(queryButton('1 point not on this plan')).toBeOnTheScreen();
});

it('names a failed test with its reading and tester', async () => {
  const rows = [
    buildLockedRow({ markerState: 'failed' }),
    buildTestRow({
      state: 'failed',
      measuredValue: 12,
      actorName: 'Marcus Lee',
    }),
  ];
  await renderPlan({ permits: [buildSnapshot({}, rows)] });

  expect(
    queryButton('Q-101 failed its test, 12 V · Marcus Lee'),
  ).toBeOnTheScreen();
});

it('opens on the plan of the user’s permit, and switches to another', async () => {
  const otherPlan = buildFloorPlan({ id: buildId(72), name: 'Boiler house' });
  await renderPlan({ catalogue: { floorPlans: [otherPlan, plan] } });
  expect(screen.getByRole('heading', { name: 'Pump house' })).toBeOnTheScreen();

  await pressButton('Switch plan');
  await pressButton(/^Boiler house/);

  expect(
    screen.getByRole('heading', { name: 'Boiler house' }),
  ).toBeOnTheScreen();
});

it('warns while the positions await review', async () => {
  await renderPlan({
    catalogue: { floorPlans: [{ ...plan, isReviewRequired: true }] },
  });

  expect(screen.getByText('The drawing was replaced')).toBeOnTheScreen();
});

it('keeps the counts when the drawing cannot be loaded', async () => {
  await renderPlan({
    arrange: ({ apiClient }) =>
      apiClient.failWith('downloadMedia', { status: 404, code: 'not_found' }),
  });

  expect(screen.getByText('The drawing could not be loaded')).toBeOnTheScreen();
  expect(queryButton('Unlocked: 2')).toBeOnTheScreen();
});

it.each([
  ['manage_catalogue', 1],
  ['manage_users', 1],
  ['view', 0],
])(
  'without plans, offers a user with %s %d way to add one',
  async (permission, expected) => {
    await renderScreen(FloorPlanScreen, {
      account: buildAccount({ permissions: [permission] }),
    });

    expect(
      screen.queryAllByRole('button', { name: 'Add floor plan' }),
    ).toHaveLength(expected);
  },
);

it('warns a user who cannot read every permit about hidden locks', async () => {
  await renderPlan({ account: buildAccount({ permissions: ['lock'] }) });

  expect(screen.getByText(/locks that you can’t see/)).toBeOnTheScreen();
});
