import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser, ids } from '../../../test/builders';
import { buildPage } from '../../../test/builders/administration';
import { pressOption } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { PeopleScreen } from './PeopleScreen';

function renderPeople(response) {
  return renderScreen(PeopleScreen, {
    arrange: ({ apiClient }) =>
      apiClient.respondWith('listUserPages', response),
  });
}

it('opens a person', async () => {
  const { getCurrentRoute } = await renderPeople(
    buildPage([{ user: buildUser() }]),
  );

  await pressButton(/^Ana Souza/);

  expect(getCurrentRoute()).toEqual({
    name: 'Person',
    params: { userId: ids.user },
  });
});

it.each([
  ['Disabled', { user: buildUser({ active: false }), expiredOn: '2020-01-01' }],
  ['Expired', { user: buildUser(), expiredOn: '2020-01-01' }],
  ['Invited', { user: buildUser({ hasPassword: false }) }],
])('marks a person as %s', async (expectedBadge, summary) => {
  await renderPeople(buildPage([summary]));

  expect(
    screen.getByRole('button', {
      name: `Ana Souza · Authorised locker · ${expectedBadge}`,
    }),
  ).toBeOnTheScreen();
});

it('shows the empty state of the chosen filter', async () => {
  await renderPeople(({ params }) =>
    buildPage(params.filter === 'expiring' ? [] : [{ user: buildUser() }]),
  );

  await pressOption('radio', 'Expiring');

  expect(await screen.findByText('Nothing is due')).toBeOnTheScreen();
});

it('searches on the server with trimmed text', async () => {
  await renderPeople(({ params }) =>
    buildPage(params.search === 'zoe' ? [] : [{ user: buildUser() }]),
  );

  fireEvent.changeText(screen.getByRole('searchbox'), ' zoe ');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

it('loads the list on retry after an error', async () => {
  const { apiClient } = await renderScreen(PeopleScreen, {
    arrange: fixture =>
      fixture.apiClient.failWith('listUserPages', { code: 'unknown' }),
  });
  apiClient.respondWith('listUserPages', buildPage([{ user: buildUser() }]));

  await pressButton('Retry');

  expect(await screen.findByText('Ana Souza')).toBeOnTheScreen();
});
