import { fireEvent, screen } from '@testing-library/react-native';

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
import { PlantScreen } from './PlantScreen';

const pump = buildEquipment({ locationId: pumpHouse.id });
const conveyor = buildEquipment({
  id: buildId(910),
  code: 'CV-220',
  name: 'Infeed conveyor',
});
const archivedFan = buildEquipment({
  id: buildId(911),
  locationId: utilities.id,
  code: 'F-090',
  archived: true,
});

function renderPlant({
  equipment = [pump, conveyor, archivedFan],
  ...options
} = {}) {
  return renderScreen(PlantScreen, {
    account: planner,
    catalogue: { locations, equipment },
    ...options,
  });
}

function listVisibleCodes() {
  return screen
    .queryAllByText(/^[A-Z]+-\d+$/)
    .map(element => element.props.children)
    .sort();
}

it('expands a small plant down to its equipment, without the archived items', async () => {
  await renderPlant();

  expect(listVisibleCodes()).toEqual(['CV-220', 'P-101']);
});

it('counts the equipment of descendants', async () => {
  await renderPlant();

  expect(screen.getByText('Site · 2 items')).toBeOnTheScreen();
});

it('hides the contents of a collapsed location', async () => {
  await renderPlant();

  await pressButton('Collapse Utilities');

  expect(listVisibleCodes()).toEqual(['CV-220']);
});

it.each(['p101', ' BOILER ', 'utilities'])(
  'finds equipment in a collapsed location by "%s"',
  async query => {
    await renderPlant();
    await pressButton('Collapse Utilities');

    fireEvent.changeText(screen.getByRole('searchbox'), query);

    expect(listVisibleCodes()).toEqual(['P-101']);
  },
);

it('reports a search without results', async () => {
  await renderPlant();

  fireEvent.changeText(screen.getByRole('searchbox'), 'turbine');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

it.each([
  [/^Utilities/, { name: 'Location', params: { locationId: utilities.id } }],
  [
    /^P-101/,
    { name: 'EquipmentDetail', params: { equipmentId: ids.equipment } },
  ],
  ['Equipment', { name: 'EquipmentList' }],
  ['Plans', { name: 'FloorPlan' }],
])('opens %s', async (name, expected) => {
  const { getCurrentRoute } = await renderPlant();

  await pressButton(name);

  expect(getCurrentRoute()).toEqual(expected);
});

describe('with 5,000 items', () => {
  const equipment = [pump, ...buildEquipmentList(5000)];

  it('mounts only the rows near the viewport', async () => {
    await renderPlant({ equipment });

    expect(listVisibleCodes()).toContain('M-1');
    expect(listVisibleCodes().length).toBeLessThan(50);
  });

  it('finds the last item', async () => {
    await renderPlant({ equipment });

    fireEvent.changeText(screen.getByRole('searchbox'), 'm5000');

    expect(listVisibleCodes()).toEqual(['M-5000']);
  });
});

describe('the menu of a location', () => {
  it.each([
    ['Add equipment', 'EquipmentForm', { locationId: utilities.id }],
    ['Add location', 'LocationForm', { parentId: utilities.id }],
    ['Rename or move', 'LocationForm', { locationId: utilities.id }],
  ])('offers "%s"', async (label, name, params) => {
    const { getCurrentRoute } = await renderPlant();
    await pressButton('Actions for Utilities');

    await pressButton(label);

    expect(getCurrentRoute()).toEqual({ name, params });
  });

  it('names the contents that prevent deletion', async () => {
    await renderPlant();

    await pressButton('Actions for Utilities');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    expect(
      screen.getByText(/^It holds 1 location and 1 archived equipment item\./),
    ).toBeOnTheScreen();
  });

  it('deletes an empty location after confirmation', async () => {
    const { apiClient } = await renderPlant({ equipment: [] });
    apiClient.respondWith('deleteLocation');
    await pressButton('Actions for Pump house');
    await pressButton('Delete');

    await pressButton('Delete');

    expect(screen.getByText('Pump house deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Pump house')).not.toBeOnTheScreen();
  });
});

it('offers no changes to a user who can only view', async () => {
  await renderPlant({ account: undefined });

  expect(
    screen.queryByRole('button', { name: /^(Actions|Add)/ }),
  ).not.toBeOnTheScreen();
});

it('leads a planner from an empty plant to the site form', async () => {
  const { getCurrentRoute } = await renderPlant({ catalogue: {} });

  await pressButton('Add site');

  expect(getCurrentRoute()).toEqual({ name: 'LocationForm', params: {} });
});

it('shows a skeleton during the first download', async () => {
  await renderPlant({ isSynced: false });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});
