import { screen } from '@testing-library/react-native';
import { buildSession } from '../../../test/builders';
import { fillField } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { selectSessionStatus } from '../../redux/session/selectors';
import { SetPasswordScreen } from './SetPasswordScreen';

function renderForm() {
  return renderScreen(SetPasswordScreen, {
    account: null,
    params: { email: 'ana@example.com' },
    arrange: ({ apiClient }) =>
      apiClient.respondWith('setPassword', buildSession()),
  });
}

async function submitCode(code) {
  fillField('Code', code);
  fillField('New password', 'copper kettle');
  await pressButton('Save and sign in');
}

it('signs in once the password is set', async () => {
  const { store } = await renderForm();

  await submitCode('K7QM-4XTD');

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

it('ignores spaces and dashes in the code', async () => {
  const { apiClient } = await renderForm();

  await submitCode(' k7qm – 4xtd ');

  expect(apiClient.getRequests('setPassword')[0].body).toEqual({
    email: 'ana@example.com',
    code: 'k7qm4xtd',
    password: 'copper kettle',
  });
});

it('refuses an incomplete code', async () => {
  await renderForm();

  await submitCode('K7QM-4XT');

  expect(
    screen.getByText('Enter the 8 letters and digits of the code.'),
  ).toBeOnTheScreen();
});

it('marks a code that the server refuses', async () => {
  const { apiClient } = await renderForm();
  apiClient.failWith('setPassword', {
    status: 422,
    code: 'invalid_code',
    fieldErrors: { code: 'This code has expired.' },
  });

  await submitCode('K7QM-4XTD');

  expect(screen.getByHintText('This code has expired.')).toHaveDisplayValue(
    'K7QM-4XTD',
  );
});
