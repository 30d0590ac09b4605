import { screen } from '@testing-library/react-native';

import { buildEquipment, ids } from '../../../test/builders';
import {
  locations,
  planner,
  pumpHouse,
  utilities,
} from '../../../test/builders/plant';
import { pressButton } from '../../../test/pressButton';
import { fillFields, simulateRemoteEdit } from '../../../test/recordForms';
import { renderScreen } from '../../../test/renderScreen';
import { EquipmentFormScreen } from './EquipmentFormScreen';

function renderForm(params, options) {
  return renderScreen(EquipmentFormScreen, {
    params,
    account: planner,
    catalogue: { locations, equipment: [buildEquipment()] },
    arrange: ({ apiClient }) =>
      apiClient.respondWith('createEquipment', buildEquipment()),
    ...options,
  });
}

it('sends trimmed input', async () => {
  const { apiClient } = await renderForm({ locationId: pumpHouse.id });
  await fillFields({ Code: ' P-140 ', Name: 'Process pump ' });

  await pressButton('Save');

  expect(apiClient.getRequests('createEquipment')[0].body).toEqual({
    code: 'P-140',
    name: 'Process pump',
    locationId: pumpHouse.id,
    description: '',
  });
});

it('opens the created equipment', async () => {
  const { getCurrentRoute } = await renderForm({ locationId: pumpHouse.id });
  await fillFields({ Code: 'P-140', Name: 'Process pump' });

  await pressButton('Save');

  expect(getCurrentRoute()).toEqual({
    name: 'EquipmentDetail',
    params: { equipmentId: ids.equipment },
  });
});

it.each([
  ['  ', 'Enter a code.'],
  ['P'.repeat(41), 'Use at most 40 characters.'],
])(
  'marks the code "%s" when the user leaves the field',
  async (code, expected) => {
    await renderForm({});

    await fillFields({ Code: code });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('shows a duplicate code beside the field and keeps the input', async () => {
  const { apiClient } = await renderForm({ locationId: pumpHouse.id });
  apiClient.failWith('createEquipment', {
    status: 409,
    code: 'duplicate_code',
    fieldErrors: { code: 'This site already has P-101.' },
  });
  await fillFields({ Code: 'p-101', Name: 'Process pump' });

  await pressButton('Save');

  expect(
    screen.getByHintText('This site already has P-101.'),
  ).toHaveDisplayValue('p-101');
});

it('closes without a request if nothing changed', async () => {
  const { apiClient, getCurrentRoute } = await renderForm({
    equipmentId: ids.equipment,
  });

  await pressButton('Save');

  expect(getCurrentRoute().name).toBe('Previous');
  expect(apiClient.getRequests('updateEquipment')).toEqual([]);
});

it('asks before discarding input', async () => {
  await renderForm({});
  await fillFields({ Code: 'P-140' });

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables Save while offline', async () => {
  await renderForm({}, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('after another planner saved first', () => {
  async function renderStaleForm(remoteChanges) {
    const fixture = await renderForm({ equipmentId: ids.equipment });
    simulateRemoteEdit(fixture.apiClient, 'updateEquipment', {
      equipment: [buildEquipment({ ...remoteChanges, version: 2 })],
    });
    await fillFields({ Name: 'North feed pump' });
    return fixture;
  }

  it('names the fields that they changed', async () => {
    await renderStaleForm({ code: 'P-101N', description: '75 kW' });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Someone else saved first.*Code and Description/,
    );
  });

  it('saves both edits on the second attempt', async () => {
    const { apiClient } = await renderStaleForm({ description: '75 kW' });
    await pressButton('Save');

    await pressButton('Save');

    expect(apiClient.getRequests('updateEquipment')[1].body).toMatchObject({
      name: 'North feed pump',
      description: '75 kW',
      version: 2,
    });
  });

  it('keeps the input of a field that both changed, and quotes their text', async () => {
    await renderStaleForm({ name: 'Feed pump 1' });

    await pressButton('Save');

    expect(screen.getByHintText(/They saved “Feed pump 1”/)).toHaveDisplayValue(
      'North feed pump',
    );
  });

  it('does not quote an id', async () => {
    await renderStaleForm({ locationId: utilities.id });
    await pressButton('Location');
    await pressButton(/^Pump house/);

    await pressButton('Save');

    expect(screen.getByText(/^They changed this too/)).toBeOnTheScreen();
  });

  it('still asks before discarding the input', async () => {
    await renderStaleForm({ description: '75 kW' });
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the stale version if their edit cannot be downloaded', async () => {
    const { apiClient } = await renderStaleForm({ description: '75 kW' });
    apiClient.failWith('getChanges', { status: 500, code: 'internal' });
    await pressButton('Save');

    await pressButton('Save');

    expect(apiClient.getRequests('updateEquipment')[1].body.version).toBe(1);
  });
});
