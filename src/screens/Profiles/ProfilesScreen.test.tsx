import { screen } from '@testing-library/react-native';
import { buildPage, buildProfile } from '../../../test/builders/administration';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { ProfilesScreen } from './ProfilesScreen';

function renderProfiles() {
  return renderScreen(ProfilesScreen, {
    arrange: ({ apiClient }) =>
      apiClient.respondWith('listProfiles', buildPage([buildProfile()])),
  });
}

it('summarises a profile’s people and permissions', async () => {
  await renderProfiles();

  expect(
    screen.getByRole('button', {
      name: 'Authorised locker · 3 people · View, Lock, Test',
    }),
  ).toBeOnTheScreen();
});

it('opens a profile for editing', async () => {
  const { getCurrentRoute } = await renderProfiles();

  await pressButton(/^Authorised locker/);

  expect(getCurrentRoute()).toEqual({
    name: 'ProfileForm',
    params: { profile: buildProfile() },
  });
});

it('shows a skeleton while loading', async () => {
  await renderScreen(ProfilesScreen, {
    arrange: ({ apiClient }) => apiClient.leavePending('listProfiles'),
  });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});
