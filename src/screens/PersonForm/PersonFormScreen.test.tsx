import { act, screen } from '@testing-library/react-native';
import { buildUser, ids } from '../../../test/builders';
import {
  buildAdministratorAccount,
  buildPage,
  buildProfile,
  buildUserDetail,
} from '../../../test/builders/administration';
import { fillField, pressOption } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { PersonFormScreen } from './PersonFormScreen';

function renderForm(options = {}) {
  return renderScreen(PersonFormScreen, {
    account: buildAdministratorAccount(),
    arrange: ({ apiClient }) => {
      apiClient.respondWith('listProfiles', buildPage([buildProfile()]));
      apiClient.respondWith('createUser', buildUser());
    },
    ...options,
  });
}

async function submitInvitation(fields = {}) {
  const values = {
    'Full name': ' Ana Souza ',
    'E-mail': ' Ana@Example.com ',
    ...fields,
  };
  for (const [label, text] of Object.entries(values)) {
    fillField(label, text);
  }
  await pressOption('radio', 'Authorised locker');
  await pressButton('Send invitation');
}

it('invites a person with normalised details and no password', async () => {
  const { apiClient } = await renderForm();

  await submitInvitation();

  expect(apiClient.getRequests('createUser')[0].body).toEqual({
    name: 'Ana Souza',
    email: 'ana@example.com',
    profileId: ids.profile,
  });
});

it('opens the invited person', async () => {
  const { getCurrentRoute } = await renderForm();

  await submitInvitation();

  expect(getCurrentRoute()).toEqual({
    name: 'Person',
    params: { userId: ids.user },
  });
});

it.each([
  [{ 'Full name': '  ' }, 'Enter a name.'],
  [{ 'E-mail': 'ana.example.com' }, 'Enter an address like name@example.com.'],
  [{ 'Phone (optional)': 'reception' }, 'Enter a number like +44 7700 900123.'],
])('refuses %j', async (fields, expectedMessage) => {
  await renderForm();

  await submitInvitation(fields);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the input and marks a duplicate e-mail address', async () => {
  const { apiClient } = await renderForm();
  apiClient.failWith('createUser', {
    status: 409,
    code: 'duplicate_email',
    fieldErrors: { email: 'Someone already has it.' },
  });

  await submitInvitation();

  expect(screen.getByHintText('Someone already has it.')).toHaveDisplayValue(
    /Ana@Example\.com/,
  );
});

it('does not enable an account that was disabled while the form was open', async () => {
  const { apiClient } = await renderForm({ params: { user: buildUser() } });
  apiClient.respondWith(
    'getUser',
    buildUserDetail({ user: buildUser({ active: false }) }),
  );
  apiClient.respondWith('updateUser', buildUser());

  await pressButton('Save');

  expect(apiClient.getRequests('updateUser')).toMatchObject([
    { body: { active: false } },
  ]);
});

it('warns administrators who demote themselves', async () => {
  await renderForm({ params: { user: buildAdministratorAccount().user } });

  await pressOption('radio', 'Authorised locker');

  expect(screen.getByText(/no longer be an administrator/)).toBeOnTheScreen();
});

it('stays open on Back while it has unsaved input', async () => {
  const { getCurrentRoute } = await renderForm();
  await pressOption('radio', 'Authorised locker');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(getCurrentRoute().name).toBe('Subject');
});

it('does not navigate when the response arrives after the user has left', async () => {
  const { apiClient, getCurrentRoute } = await renderForm();
  const respond = apiClient.leavePending('createUser');
  await submitInvitation();
  await pressButton('Back');
  await pressButton(/^Discard/);

  await act(async () => respond(buildUser()));

  expect(getCurrentRoute().name).toBe('Previous');
});

it('cannot be submitted offline', async () => {
  await renderForm({ isOnline: false });

  expect(
    screen.getByRole('button', { name: 'Send invitation' }),
  ).toBeDisabled();
});
