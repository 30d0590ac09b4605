import { screen } from '@testing-library/react-native';

import { buildEquipment, buildId, ids } from '../../../test/builders';
import {
  buildEquipmentList,
  locations,
  planner,
  pumpHouse,
  utilities,
} from '../../../test/builders/plant';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { LocationScreen } from './LocationScreen';

function renderLocation(locationId, { equipment = [], ...options } = {}) {
  return renderScreen(LocationScreen, {
    params: { locationId },
    account: planner,
    catalogue: { locations, equipment },
    ...options,
  });
}

it('lists the equipment of its descendants', async () => {
  await renderLocation(utilities.id, {
    equipment: [buildEquipment({ locationId: pumpHouse.id })],
  });

  expect(screen.getByRole('button', { name: /^P-101/ })).toBeOnTheScreen();
});

it('links to the equipment list when there are many items', async () => {
  const { getCurrentRoute } = await renderLocation(ids.site, {
    equipment: buildEquipmentList(12),
  });

  await pressButton('See all 12 items');

  expect(getCurrentRoute()).toEqual({
    name: 'EquipmentList',
    params: { locationId: ids.site },
  });
});

it.each([
  ['Pump house, Unit', 'Location', { locationId: pumpHouse.id }],
  ['Add equipment', 'EquipmentForm', { locationId: utilities.id }],
  ['Add location', 'LocationForm', { parentId: utilities.id }],
])('opens "%s"', async (label, name, params) => {
  const { getCurrentRoute } = await renderLocation(utilities.id);

  await pressButton(label);

  expect(getCurrentRoute()).toEqual({ name, params });
});

describe('deletion', () => {
  async function deletePumpHouse() {
    await pressButton('Actions for Pump house');
    await pressButton('Delete');
    await pressButton('Delete');
  }

  it('leaves the screen', async () => {
    const { apiClient, getCurrentRoute } = await renderLocation(pumpHouse.id);
    apiClient.respondWith('deleteLocation');

    await deletePumpHouse();

    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('shows the server’s refusal', async () => {
    const reason =
      'Pump house cannot be deleted while it holds one floor plan.';
    const { apiClient } = await renderLocation(pumpHouse.id);
    apiClient.failWith('deleteLocation', {
      status: 409,
      code: 'record_in_use',
      reason,
    });

    await deletePumpHouse();

    expect(screen.getByText(reason)).toBeOnTheScreen();
  });
});

it('offers no changes to a user who can only view', async () => {
  await renderLocation(utilities.id, { account: undefined });

  expect(
    screen.queryByRole('button', { name: /^(Actions|Add)/ }),
  ).not.toBeOnTheScreen();
});

it('reports a location that is not in the catalogue', async () => {
  await renderLocation(buildId(999));

  expect(screen.getByText('Location not found')).toBeOnTheScreen();
});
