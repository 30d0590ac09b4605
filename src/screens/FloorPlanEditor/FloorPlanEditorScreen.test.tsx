import { screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildEnergyPoint,
  buildEquipment,
  buildId,
  buildLocation,
} from '../../../test/builders';
import {
  buildFloorPlan,
  buildPlacedPoint,
} from '../../../test/builders/floorPlan';
import { layOutPlan } from '../../../test/layOutPlan';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { FloorPlanEditorScreen } from './FloorPlanEditorScreen';

const plan = buildFloorPlan();

function acceptPositions(apiClient) {
  apiClient.respondWith('setPlanPosition', ({ body }) =>
    buildEnergyPoint({ ...body, version: 2 }),
  );
  apiClient.respondWith('clearPlanPosition', buildEnergyPoint({ version: 2 }));
}

async function renderEditor(catalogue = {}) {
  const fixture = await renderScreen(FloorPlanEditorScreen, {
    params: { planId: plan.id },
    account: buildAccount({ permissions: ['view', 'manage_catalogue'] }),
    catalogue: {
      locations: [buildLocation()],
      equipment: [buildEquipment()],
      floorPlans: [plan],
      energyPoints: [buildEnergyPoint()],
      ...catalogue,
    },
    arrange: ({ apiClient }) => acceptPositions(apiClient),
  });
  await layOutPlan();
  return fixture;
}

it('places a point with buttons alone', async () => {
  const { apiClient } = await renderEditor();

  await pressButton('Place Q-101');
  await pressButton('Move right');
  await pressButton('Move up');
  await pressButton('Place here');

  expect(apiClient.getRequests('setPlanPosition')[0].body).toEqual({
    planId: plan.id,
    planX: 0.54,
    planY: 0.46,
  });
});

it('returns a removed point to the tray', async () => {
  await renderEditor({ energyPoints: [buildPlacedPoint()] });

  await pressButton('Move Q-101');
  await pressButton('Remove from plan');

  expect(screen.getByRole('button', { name: 'Place Q-101' })).toBeOnTheScreen();
});

it('restores the previous position on Undo', async () => {
  const { apiClient } = await renderEditor({
    energyPoints: [buildPlacedPoint()],
  });
  await pressButton('Move Q-101');
  await pressButton('Remove from plan');

  await pressButton('Undo');

  expect(apiClient.getRequests('setPlanPosition')[0].body).toEqual({
    planId: plan.id,
    planX: 0.25,
    planY: 0.25,
  });
});

it('keeps the position for a retry when saving fails', async () => {
  const { apiClient } = await renderEditor();
  apiClient.failWith('setPlanPosition', {
    status: 500,
    code: 'internal_error',
    reason: 'Try again.',
  });
  await pressButton('Place Q-101');
  await pressButton('Move left');
  await pressButton('Place here');
  expect(screen.getByRole('alert')).toHaveTextContent('Try again.');
  acceptPositions(apiClient);

  await pressButton('Place here');

  expect(apiClient.getRequests('setPlanPosition')[1].body.planX).toBe(0.46);
});

it('leaves archived points out of the tray', async () => {
  await renderEditor({ equipment: [buildEquipment({ archived: true })] });

  expect(screen.getByText('No points left to place')).toBeOnTheScreen();
});

it('finds a point that is on another plan of the site', async () => {
  const otherPlan = buildFloorPlan({ id: buildId(70), name: 'Boiler house' });
  await renderEditor({
    floorPlans: [plan, otherPlan],
    energyPoints: [buildPlacedPoint({ planId: otherPlan.id })],
  });

  await pressButton('Find a point');
  await pressButton('Q-101 · Motor breaker, P-101 · On Boiler house');

  expect(
    screen.getByRole('heading', { name: 'Place Q-101' }),
  ).toBeOnTheScreen();
});

it('ends the review when the positions are confirmed', async () => {
  const { apiClient } = await renderEditor({
    floorPlans: [{ ...plan, isReviewRequired: true }],
  });
  apiClient.respondWith('confirmFloorPlanReview', { ...plan, version: 2 });

  await pressButton('Positions are correct');

  expect(screen.queryByText('The drawing was replaced')).toBeNull();
});

it('names the plan in the deletion’s confirmation', async () => {
  await renderEditor();

  await pressButton('Plan actions');
  await pressButton('Delete plan');

  expect(screen.getByText('Delete Pump house?')).toBeOnTheScreen();
});

it('goes back after deleting the plan', async () => {
  const { apiClient, getCurrentRoute } = await renderEditor();
  apiClient.respondWith('deleteFloorPlan');
  await pressButton('Plan actions');
  await pressButton('Delete plan');

  await pressButton('Delete plan');

  expect(apiClient.getRequests('deleteFloorPlan')).toHaveLength(1);
  expect(getCurrentRoute().name).toBe('Previous');
});
