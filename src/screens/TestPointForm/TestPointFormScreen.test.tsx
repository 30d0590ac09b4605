import { screen } from '@testing-library/react-native';

import {
  buildEnergyPoint,
  buildEquipment,
  buildTestPoint,
  ids,
} from '../../../test/builders';
import { planner } from '../../../test/builders/plant';
import { pressOption } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { fillFields } from '../../../test/recordForms';
import { renderScreen } from '../../../test/renderScreen';
import { TestPointFormScreen } from './TestPointFormScreen';

function renderForm(
  params = { energyPointId: ids.energyPoint },
  point = buildTestPoint(),
) {
  return renderScreen(TestPointFormScreen, {
    params: { equipmentId: ids.equipment, ...params },
    account: planner,
    catalogue: {
      equipment: [buildEquipment()],
      energyPoints: [buildEnergyPoint()],
      testPoints: [point],
    },
    arrange: ({ apiClient }) => {
      apiClient.respondWith('createTestPoint', point);
      apiClient.respondWith('updateTestPoint', point);
    },
  });
}

it('creates a measurement from a preset and a tolerance with a decimal comma', async () => {
  const { apiClient } = await renderForm();
  await pressButton('Pressure');
  await fillFields({ Tolerance: ' 0,1 ' });

  await pressButton('Save');

  expect(apiClient.getRequests('createTestPoint')[0].body).toEqual({
    energyPointId: ids.energyPoint,
    code: 'Q-101-T2',
    kind: 'measurement',
    method:
      'Vent the isolated side slowly, clear of the outlet. Read the gauge, and check that it does not rise again.',
    expectedValue: 0,
    unit: 'bar',
    tolerance: 0.1,
    instrument: 'Pressure gauge',
  });
});

it('ignores the limits of a pass or fail check', async () => {
  const { apiClient } = await renderForm();
  await fillFields({ 'Test method': 'Press start.', Tolerance: 'none' });
  await pressOption('radio', 'Pass or fail');

  await pressButton('Save');

  expect(apiClient.getRequests('createTestPoint')[0].body).toEqual({
    energyPointId: ids.energyPoint,
    code: 'Q-101-T2',
    kind: 'pass_fail',
    method: 'Press start.',
    instrument: '',
  });
});

it.each([
  ['', /Enter a number\./],
  ['0.5 V', /Enter only the number/],
  ['1,000', /thousands or decimals/],
  ['-1', /Enter 0 or more\./],
])('marks the tolerance "%s"', async (tolerance, expected) => {
  await renderForm();

  await fillFields({ Tolerance: tolerance });

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

it('shows the limits as it parsed them', async () => {
  await renderForm();

  await fillFields({ 'Expected value': '-1,5', Unit: 'bar', Tolerance: ',25' });

  expect(screen.getByText('Passes at −1.5 bar ± 0.25')).toBeOnTheScreen();
});

it('requires an energy point', async () => {
  await renderForm({});

  await pressButton('Save');

  expect(
    screen.getByText('Choose the energy point that this test proves.'),
  ).toBeOnTheScreen();
});

it('keeps the limits exact when another field is edited', async () => {
  const limits = { expectedValue: -1500, tolerance: 0.0000001 };
  const { apiClient } = await renderForm(
    { pointId: ids.testPoint },
    buildTestPoint(limits),
  );
  await fillFields({ Code: 'TP-101A' });

  await pressButton('Save');

  expect(apiClient.getRequests('updateTestPoint')[0].body).toMatchObject(
    limits,
  );
});

it.each([
  ['Write NFC tag', 'TagWriter', { pointIds: [ids.testPoint] }],
  ['Save, next point', 'EnergyPointForm', { equipmentId: ids.equipment }],
])('continues from "%s" to %s', async (label, name, params) => {
  const { getCurrentRoute } = await renderForm();
  await pressButton('Try to start');

  await pressButton(label);

  expect(getCurrentRoute()).toEqual({ name, params });
});
