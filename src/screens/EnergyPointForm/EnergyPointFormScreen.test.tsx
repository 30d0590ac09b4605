import { screen } from '@testing-library/react-native';

import {
  buildEnergyPoint,
  buildEquipment,
  buildId,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import { buildMedia } from '../../../test/builders/media';
import { locations, planner } from '../../../test/builders/plant';
import { pressOption } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { fillFields, simulateRemoteEdit } from '../../../test/recordForms';
import { renderScreen } from '../../../test/renderScreen';
import { EnergyPointFormScreen } from './EnergyPointFormScreen';

function renderForm({ point, ...options } = {}) {
  return renderScreen(EnergyPointFormScreen, {
    params: { equipmentId: ids.equipment, pointId: point?.id },
    account: planner,
    catalogue: {
      locations,
      equipment: [buildEquipment()],
      energyPoints: point ? [point] : [],
    },
    arrange: ({ apiClient }) => {
      apiClient.respondWith('createEnergyPoint', buildEnergyPoint());
      apiClient.respondWith('updateEnergyPoint', buildEnergyPoint());
    },
    ...options,
  });
}

async function fillBreaker() {
  await fillFields({ Code: 'Q-140' });
  await pressOption('radio', 'Electrical');
  await pressButton('Circuit breaker');
}

it('creates a point from a code, an energy type and a preset', async () => {
  const { apiClient } = await renderForm();
  await fillBreaker();

  await pressButton('Save');

  expect(apiClient.getRequests('createEnergyPoint')[0].body).toEqual({
    equipmentId: ids.equipment,
    code: 'Q-140',
    name: '',
    energyType: 'electrical',
    energyMagnitude: '',
    device: 'Circuit breaker',
    method: 'Switch the breaker off and lock it.',
    normalState: 'On',
    isolatedState: 'Off',
  });
});

it('marks each missing required field', async () => {
  await renderForm();

  await pressButton('Save');

  expect(screen.getByText('Enter a code.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the energy type.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the isolation device.')).toBeOnTheScreen();
  expect(
    screen.getByText('Describe how to isolate this point.'),
  ).toBeOnTheScreen();
});

describe('a preset', () => {
  it('replaces the text of another preset', async () => {
    await renderForm();
    await fillBreaker();
    await pressOption('radio', 'Hydraulic');

    await pressButton('Ball valve');

    expect(screen.getByLabelText('Isolation method')).toHaveDisplayValue(
      'Close the valve and lock the lever.',
    );
  });

  it('keeps text that the user typed', async () => {
    await renderForm();
    await fillFields({ 'Isolation method': 'Rack the breaker out.' });

    await pressButton('Circuit breaker');

    expect(screen.getByLabelText('Isolation method')).toHaveDisplayValue(
      'Rack the breaker out.',
    );
  });
});

it.each([
  ['Write NFC tag', 'TagWriter', { pointIds: [ids.energyPoint] }],
  [
    'Save, add test',
    'TestPointForm',
    { equipmentId: ids.equipment, energyPointId: ids.energyPoint },
  ],
])('continues from "%s" to %s', async (label, name, params) => {
  const { getCurrentRoute } = await renderForm();
  await fillBreaker();

  await pressButton(label);

  expect(getCurrentRoute()).toEqual({ name, params });
});

it('saves an uploaded photo', async () => {
  const { apiClient } = await renderForm({ point: buildEnergyPoint() });
  const photo = buildMedia();
  apiClient.respondWith('uploadMedia', photo);
  await pressButton('Choose from gallery');

  await pressButton('Save');

  expect(apiClient.getRequests('updateEnergyPoint')[0].body.photoUrl).toBe(
    photo.url,
  );
});

it('disables every way to save while a photo uploads', async () => {
  const { apiClient } = await renderForm();
  apiClient.leavePending('uploadMedia');

  await pressButton('Choose from gallery');

  expect(
    screen.getAllByRole('button', {
      name: /^(Save|Write NFC tag)/,
      disabled: true,
    }),
  ).toHaveLength(3);
});

it('keeps the plan position and the hotspot when text is edited', async () => {
  const positions = {
    planId: buildId(920),
    planX: 0.25,
    planY: 0,
    panoramaId: buildId(921),
    panoYaw: -30,
    panoPitch: 0,
  };
  const { apiClient } = await renderForm({
    point: buildEnergyPoint(positions),
  });
  await fillFields({ Code: 'Q-101A' });

  await pressButton('Save');

  expect(apiClient.getRequests('updateEnergyPoint')[0].body).toMatchObject(
    positions,
  );
});

it('saves without a conflict if another planner only wrote a tag', async () => {
  const { apiClient, getCurrentRoute } = await renderForm({
    point: buildEnergyPoint(),
  });
  simulateRemoteEdit(apiClient, 'updateEnergyPoint', {
    energyPoints: [buildEnergyPoint({ tagUid: '04000000000001', version: 2 })],
  });
  await fillFields({ Code: 'Q-101A' });

  await pressButton('Save');

  expect(getCurrentRoute().name).toBe('Previous');
});

it('warns that a published tree omits a new point', async () => {
  await renderForm();

  expect(screen.getByText(/^Permits leave a new point out/)).toBeOnTheScreen();
});

it('warns that an edit does not reach an open permit', async () => {
  await renderForm({ point: buildEnergyPoint(), permits: [buildSnapshot()] });

  expect(screen.getByText(/^Open permits keep the details/)).toBeOnTheScreen();
});
