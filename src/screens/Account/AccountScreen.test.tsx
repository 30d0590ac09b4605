import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/builders';
import { buildUserDetail } from '../../../test/builders/administration';
import { fillField } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { AccountScreen } from './AccountScreen';

function renderAccount() {
  return renderScreen(AccountScreen, {
    arrange: ({ apiClient }) =>
      apiClient.respondWith('getAccountDetail', buildUserDetail()),
  });
}

it('shows a worker’s own record without a way to change it', async () => {
  await renderAccount();

  await pressButton(/^Electrical isolation/);

  expect(screen.getByText('14 Sep 2025')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Delete|Renew/ }),
  ).not.toBeOnTheScreen();
});

it('shows the user’s details when the qualifications cannot be loaded', async () => {
  await renderScreen(AccountScreen, {
    isOnline: false,
    arrange: ({ apiClient }) =>
      apiClient.failWith('getAccountDetail', { code: 'unreachable' }),
  });

  expect(screen.getByText('ana.souza@example.com')).toBeOnTheScreen();
});

it('saves the phone number', async () => {
  const { apiClient } = await renderAccount();
  apiClient.respondWith('updateAccount', buildUser());

  await pressButton(/^Phone/);
  fillField('Phone (optional)', ' +44 7700 900103 ');
  await pressButton('Save');

  expect(apiClient.getRequests('updateAccount')[0].body).toEqual({
    phone: '+44 7700 900103',
  });
});

it('marks the qualifications as outdated when a reload fails', async () => {
  const { apiClient } = await renderAccount();
  apiClient.respondWith('updateAccount', buildUser());
  apiClient.failWith('getAccountDetail', { code: 'unknown' });

  await pressButton(/^Phone/);
  await pressButton('Save');

  expect(await screen.findByText('This may be out of date')).toBeOnTheScreen();
  expect(screen.getByText('Electrical isolation')).toBeOnTheScreen();
});
