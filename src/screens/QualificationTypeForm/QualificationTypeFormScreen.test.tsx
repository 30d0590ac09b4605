import { screen } from '@testing-library/react-native';
import { buildQualificationType } from '../../../test/builders/administration';
import { fillField, pressOption } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { QualificationTypeFormScreen } from './QualificationTypeFormScreen';

function renderEditForm() {
  return renderScreen(QualificationTypeFormScreen, {
    params: { qualificationType: buildQualificationType() },
  });
}

it('creates a type', async () => {
  const { apiClient } = await renderScreen(QualificationTypeFormScreen);
  apiClient.respondWith('createQualificationType', buildQualificationType());

  fillField('Name', 'Fluid power');
  fillField('Valid for (days)', ' 730 ');
  await pressOption('checkbox', 'Hydraulic');
  await pressOption('checkbox', 'Pneumatic');
  await pressButton('Save');

  expect(apiClient.getRequests('createQualificationType')[0].body).toEqual({
    name: 'Fluid power',
    validityDays: 730,
    energyTypes: ['pneumatic', 'hydraulic'],
  });
});

it.each(['', '0', '1.095', '36501'])(
  'refuses a validity of %j days',
  async text => {
    await renderEditForm();

    fillField('Valid for (days)', text);
    await pressButton('Save');

    expect(
      screen.getByText('Enter a whole number of days from 1 to 36500.'),
    ).toBeOnTheScreen();
  },
);

it('requires an energy type', async () => {
  await renderEditForm();

  await pressOption('checkbox', 'Electrical');
  await pressButton('Save');

  expect(
    screen.getByText('Choose at least one energy type.'),
  ).toBeOnTheScreen();
});

it('shows why a type in use cannot be deleted', async () => {
  const { apiClient } = await renderEditForm();
  apiClient.failWith('deleteQualificationType', {
    status: 409,
    code: 'record_in_use',
    reason: 'Training records use it.',
  });

  await pressButton('Delete qualification type');
  await pressButton('Delete');

  expect(screen.getByText('Training records use it.')).toBeOnTheScreen();
});
