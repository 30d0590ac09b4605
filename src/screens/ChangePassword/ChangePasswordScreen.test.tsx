import { screen } from '@testing-library/react-native';
import { fillField } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';

async function submitPassword(password = ' copper kettle ') {
  fillField('Current password', 'old password');
  fillField('New password', password);
  await pressButton('Change password');
}

it('sends both passwords as typed', async () => {
  const { apiClient } = await renderScreen(ChangePasswordScreen);
  apiClient.respondWith('changePassword');

  await submitPassword();

  expect(apiClient.getRequests('changePassword')[0].body).toEqual({
    currentPassword: 'old password',
    password: ' copper kettle ',
  });
});

it.each([
  [9, 'Use at least 10 characters.'],
  [73, 'Use at most 72 characters.'],
])('refuses a password of %d characters', async (length, expectedMessage) => {
  await renderScreen(ChangePasswordScreen);

  await submitPassword('x'.repeat(length));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('marks an incorrect current password', async () => {
  const { apiClient } = await renderScreen(ChangePasswordScreen);
  apiClient.failWith('changePassword', {
    status: 422,
    code: 'invalid_request',
    fieldErrors: { currentPassword: 'Not your password.' },
  });

  await submitPassword();

  expect(screen.getByHintText('Not your password.')).toHaveDisplayValue(
    'old password',
  );
});
