import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildEquipment,
  buildId,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import {
  buildEquipmentList,
  locations,
  planner,
  pumpHouse,
  utilities,
} from '../../../test/builders/plant';
import { renderScreen } from '../../../test/renderScreen';
import { EquipmentListScreen } from './EquipmentListScreen';

const catalogue = {
  locations,
  equipment: [
    buildEquipment({ locationId: pumpHouse.id }),
    buildEquipment({
      id: buildId(902),
      code: 'CV-220',
      name: 'Infeed conveyor',
    }),
    buildEquipment({
      id: buildId(903),
      code: 'F-090',
      name: 'Old fan',
      archived: true,
    }),
  ],
};

function listVisibleCodes() {
  return screen
    .queryAllByText(/^[A-Z]+-\d{3}$/)
    .map(element => element.props.children)
    .sort();
}

it('lists the equipment that is not archived', async () => {
  await renderScreen(EquipmentListScreen, { catalogue });

  expect(listVisibleCodes()).toEqual(['CV-220', 'P-101']);
});

it('limits the list to a location and its descendants', async () => {
  await renderScreen(EquipmentListScreen, {
    catalogue,
    params: { locationId: utilities.id },
  });

  expect(listVisibleCodes()).toEqual(['P-101']);
});

it.each([
  ['Under permit 1', ['P-101']],
  ['Archived 1', ['F-090']],
])('applies the filter "%s"', async (name, expected) => {
  await renderScreen(EquipmentListScreen, {
    catalogue,
    permits: [buildSnapshot()],
  });

  fireEvent.press(screen.getByRole('radio', { name }));

  expect(listVisibleCodes()).toEqual(expected);
});

it.each(['p101', 'boiler', 'utilities'])(
  'finds equipment by "%s"',
  async query => {
    await renderScreen(EquipmentListScreen, { catalogue });

    fireEvent.changeText(screen.getByRole('searchbox'), query);

    expect(listVisibleCodes()).toEqual(['P-101']);
  },
);

it('clears a search that has no results', async () => {
  await renderScreen(EquipmentListScreen, { catalogue });
  fireEvent.changeText(screen.getByRole('searchbox'), 'turbine');

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(listVisibleCodes()).toEqual(['CV-220', 'P-101']);
});

it('counts the locks of open permits', async () => {
  await renderScreen(EquipmentListScreen, {
    catalogue,
    permits: [buildSnapshot({ lockCount: 3 })],
  });

  expect(
    screen.getByRole('button', { name: 'P-101, Boiler feed pump, 3 locks on' }),
  ).toBeOnTheScreen();
});

it('opens the pressed equipment', async () => {
  const { getCurrentRoute } = await renderScreen(EquipmentListScreen, {
    catalogue,
  });

  fireEvent.press(screen.getByRole('button', { name: /^P-101/ }));

  expect(getCurrentRoute()).toEqual({
    name: 'EquipmentDetail',
    params: { equipmentId: ids.equipment },
  });
});

it('shows cached equipment and its age while offline', async () => {
  await renderScreen(EquipmentListScreen, { catalogue, isOnline: false });

  expect(screen.getByRole('status')).toHaveTextContent(/Offline.*Last synced/);
  expect(listVisibleCodes()).toEqual(['CV-220', 'P-101']);
});

it('explains an empty catalogue', async () => {
  await renderScreen(EquipmentListScreen);

  expect(screen.getByText('No equipment yet')).toBeOnTheScreen();
});

it('shows a skeleton during the first download', async () => {
  await renderScreen(EquipmentListScreen, {
    isSynced: false,
    arrange: ({ apiClient }) => apiClient.leavePending('getChanges'),
  });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it('offers a retry when offline before the first download', async () => {
  await renderScreen(EquipmentListScreen, { isSynced: false, isOnline: false });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('adds equipment to the listed location', async () => {
  const params = { locationId: utilities.id };
  const { getCurrentRoute } = await renderScreen(EquipmentListScreen, {
    catalogue,
    params,
    account: planner,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Add equipment' }));

  expect(getCurrentRoute()).toEqual({ name: 'EquipmentForm', params });
});

describe('with 5,000 items', () => {
  const largeCatalogue = { locations, equipment: buildEquipmentList(5000) };

  it('mounts only the rows near the viewport', async () => {
    await renderScreen(EquipmentListScreen, { catalogue: largeCatalogue });

    expect(screen.getAllByText(/^M-\d+$/).length).toBeLessThan(50);
  });

  it('finds the last item', async () => {
    await renderScreen(EquipmentListScreen, { catalogue: largeCatalogue });

    fireEvent.changeText(screen.getByRole('searchbox'), 'm5000');

    expect(screen.getByText(/^M-\d+$/)).toHaveTextContent('M-5000');
  });
});
