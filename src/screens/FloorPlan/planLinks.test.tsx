import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import {
  buildAccount,
  buildEnergyPoint,
  buildEquipment,
  buildLocation,
  buildSnapshot,
  buildTestPoint,
  ids,
} from '../../../test/builders';
import {
  buildFloorPlan,
  buildPlacedPoint,
} from '../../../test/builders/floorPlan';
import { layOutPlan } from '../../../test/layOutPlan';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { ShowOnPlanButton } from '../../components/plan/ShowOnPlanButton';
import { PlanPositionField } from '../EnergyPointForm/components/PlanPositionField';
import { HomeScreen } from '../Home/HomeScreen';
import { LocationPlansSection } from '../Location/components/LocationPlansSection';
import { PointPlanRow } from '../PointDetail/components/PointPlanRow';

const plan = buildFloorPlan();

function renderWithPlan(
  Component,
  { point = buildPlacedPoint(), ...options } = {},
) {
  return renderScreen(Component, {
    permits: [buildSnapshot()],
    catalogue: {
      locations: [buildLocation()],
      equipment: [buildEquipment()],
      floorPlans: [plan],
      energyPoints: [point],
      testPoints: [buildTestPoint()],
    },
    ...options,
  });
}

function PositionForm() {
  const { control } = useForm({
    defaultValues: { position: { planId: plan.id, planX: 0.25, planY: 0.25 } },
  });
  return (
    <PlanPositionField
      control={control}
      name="position"
      equipmentId={ids.equipment}
    />
  );
}

it('opens the plan of a permit with its filter', async () => {
  const { getCurrentRoute } = await renderWithPlan(() => (
    <ShowOnPlanButton permitId={ids.permit} />
  ));

  await pressButton('Show on plan');

  expect(getCurrentRoute()).toEqual({
    name: 'FloorPlan',
    params: { planId: plan.id, permitId: ids.permit },
  });
});

it('offers no plan for a permit without a placed point', async () => {
  await renderWithPlan(() => <ShowOnPlanButton permitId={ids.permit} />, {
    point: buildEnergyPoint(),
  });

  expect(screen.queryByRole('button')).toBeNull();
});

it('opens the plan at the point of a task', async () => {
  const { getCurrentRoute } = await renderWithPlan(HomeScreen);

  await pressButton('Show Q-101 on plan');

  expect(getCurrentRoute().params).toEqual({
    planId: plan.id,
    permitId: ids.permit,
    pointId: ids.energyPoint,
  });
});

it('shows a test point on the plan of its energy point', async () => {
  await renderWithPlan(() => <PointPlanRow pointId={ids.testPoint} />);

  expect(
    screen.getByRole('button', { name: 'Show on plan, Pump house' }),
  ).toBeOnTheScreen();
});

it('leads a planner to the editor for an unplaced point', async () => {
  const { getCurrentRoute } = await renderWithPlan(
    () => <PointPlanRow pointId={ids.energyPoint} />,
    {
      point: buildEnergyPoint(),
      account: buildAccount({ permissions: ['manage_catalogue'] }),
    },
  );

  await pressButton(/^Place on the plan/);

  expect(getCurrentRoute().name).toBe('FloorPlanEditor');
});

it('lists a location’s plans for a reader, without Add', async () => {
  await renderWithPlan(() => <LocationPlansSection locationId={ids.site} />);

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Pump house, 1 point',
  );
});

it('moves the position in a form from its current value', async () => {
  await renderWithPlan(PositionForm);
  await pressButton('Floor plan position');
  await layOutPlan();

  await pressButton('Move right');
  await pressButton('Place here');

  expect(screen.getByText('29% across, 25% down')).toBeOnTheScreen();
});

it('clears the position in a form', async () => {
  await renderWithPlan(PositionForm);
  await pressButton('Floor plan position');

  await pressButton('Remove');

  expect(screen.getByText('Not on a plan')).toBeOnTheScreen();
});
