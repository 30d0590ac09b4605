import { screen } from '@testing-library/react-native';
import {
  buildAdministratorAccount,
  buildProfile,
} from '../../../test/builders/administration';
import { fillField, pressOption } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { ProfileFormScreen } from './ProfileFormScreen';

function renderForm(profile) {
  return renderScreen(ProfileFormScreen, {
    params: profile && { profile },
    account: buildAdministratorAccount(),
  });
}

it('creates a profile that can view by default', async () => {
  const { apiClient } = await renderForm(undefined);
  apiClient.respondWith('createProfile', buildProfile());

  fillField('Name', 'Shift supervisor');
  await pressOption('checkbox', 'Issue permits');
  await pressButton('Save');

  expect(apiClient.getRequests('createProfile')[0].body).toEqual({
    name: 'Shift supervisor',
    permissions: ['view', 'issue_permit'],
  });
});

it('removes a permission', async () => {
  const { apiClient } = await renderForm(buildProfile());
  apiClient.respondWith('updateProfile', buildProfile());

  await pressOption('checkbox', 'Test');
  await pressButton('Save');

  expect(apiClient.getRequests('updateProfile')).toMatchObject([
    { body: { permissions: ['view', 'lock'] } },
  ]);
});

it('warns administrators who remove their own access', async () => {
  const { user, permissions } = buildAdministratorAccount();
  await renderForm(buildProfile({ id: user.profileId, permissions }));

  await pressOption('checkbox', 'Administer');

  expect(screen.getByText(/no longer be an administrator/)).toBeOnTheScreen();
});

it('cannot delete a profile that people have', async () => {
  await renderForm(buildProfile());

  expect(screen.getByRole('button', { name: 'Delete profile' })).toBeDisabled();
});

it('leaves after deleting an unused profile, also with unsaved input', async () => {
  const { apiClient, getCurrentRoute } = await renderForm(
    buildProfile({ userCount: 0 }),
  );
  apiClient.respondWith('deleteProfile');
  await pressOption('checkbox', 'Test');

  await pressButton('Delete profile');
  await pressButton('Delete');

  expect(getCurrentRoute().name).toBe('Previous');
});
