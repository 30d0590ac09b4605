import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/builders';
import { buildHealthCertificate } from '../../../test/builders/administration';
import { pickDate, pressOption } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { HealthCertificateFormScreen } from './HealthCertificateFormScreen';

function renderForm() {
  return renderScreen(HealthCertificateFormScreen, {
    params: { user: buildUser() },
    arrange: ({ apiClient }) =>
      apiClient.respondWith(
        'createHealthCertificate',
        buildHealthCertificate(),
      ),
  });
}

it('requires an explicit result', async () => {
  await renderForm();

  await pressButton('Save');

  expect(
    screen.getByText('Choose the result on the certificate.'),
  ).toBeOnTheScreen();
});

it.each([
  ['Fit for lockout', true],
  ['Not fit for lockout', false],
])('records "%s" for one year by default', async (result, fitForLockout) => {
  const { apiClient } = await renderForm();

  await pressOption('radio', result);
  await pickDate('Valid from', new Date(2024, 2, 1));
  await pressButton('Save');

  expect(apiClient.getRequests('createHealthCertificate')[0].body).toEqual({
    fitForLockout,
    validFrom: '2024-03-01',
    validTo: '2025-03-01',
  });
});

it('refuses an end date before the start date', async () => {
  await renderForm();

  await pressOption('radio', 'Fit for lockout');
  await pickDate('Valid until', new Date(2001, 0, 1));
  await pressButton('Save');

  expect(
    screen.getByText('The end date cannot be before the start date.'),
  ).toBeOnTheScreen();
});
