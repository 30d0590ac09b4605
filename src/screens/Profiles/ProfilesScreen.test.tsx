import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage, buildProfile } from '../../../test/builders/administration';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { ProfilesScreen } from './ProfilesScreen';

function renderProfiles(profiles = [buildProfile()]) {
  return renderScreen(ProfilesScreen, {
    arrange: ({ apiClient }) =>
      apiClient.respondWith('listProfiles', buildPage(profiles)),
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

it('lists only the profiles whose name matches the search', async () => {
  await renderProfiles([
    buildProfile(),
    buildProfile({ id: 'observer', name: 'Observer' }),
  ]);

  fireEvent.changeText(screen.getByRole('searchbox'), ' OBS');

  expect(screen.getByText('Observer')).toBeOnTheScreen();
  expect(screen.queryByText('Authorised locker')).not.toBeOnTheScreen();
});

it('says when no profile matches the search', async () => {
  await renderProfiles();

  fireEvent.changeText(screen.getByRole('searchbox'), 'visitor');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});
