import { act, screen, waitFor } from '@testing-library/react-native';

import { buildLockedRow, buildSnapshot, ids } from '../../../test/builders';
import { buildAdministratorAccount } from '../../../test/builders/administration';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { submitAction } from '../../redux/queue/submitAction';
import { selectSessionStatus } from '../../redux/session/selectors';
import { MoreScreen } from './MoreScreen';

it('names the signed-in user', async () => {
  await renderScreen(MoreScreen);

  expect(screen.getByText('Ana Souza')).toBeOnTheScreen();
});

it('counts the user’s locks', async () => {
  await renderScreen(MoreScreen, {
    permits: [buildSnapshot({}, [buildLockedRow()])],
  });

  expect(screen.getByText('1 padlock on equipment')).toBeOnTheScreen();
});

it('gives no lock count before the first sync', async () => {
  await renderScreen(MoreScreen, { isSynced: false });

  expect(screen.queryByText(/padlock/)).not.toBeOnTheScreen();
});

it('opens My locks', async () => {
  const { getCurrentRoute } = await renderScreen(MoreScreen);

  await pressButton(/^My locks/);

  expect(getCurrentRoute().name).toBe('MyLocks');
});

it('signs out after confirmation', async () => {
  const { store } = await renderScreen(MoreScreen);
  await pressButton('Sign out');
  await screen.findByText('Sign out of Hasp?');

  await pressButton('Sign out');

  await waitFor(() =>
    expect(selectSessionStatus(store.getState())).toBe('signedOut'),
  );
});

it('stays signed in when the confirmation is cancelled', async () => {
  const { store } = await renderScreen(MoreScreen);
  await pressButton('Sign out');

  await pressButton('Cancel');

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

it('warns of unsent actions before signing out', async () => {
  const { store } = await renderScreen(MoreScreen, {
    permits: [buildSnapshot()],
    isOnline: false,
  });
  await act(() =>
    store.dispatch(
      submitAction({
        type: 'lock',
        permitId: ids.permit,
        pointId: ids.energyPoint,
        basePermitVersion: 1,
        expectedPermitState: 'isolating',
      }),
    ),
  );

  await pressButton('Sign out');

  expect(
    await screen.findByText(/^1 action has not been sent/),
  ).toBeOnTheScreen();
});

it('hides administration from other users', async () => {
  await renderScreen(MoreScreen);

  expect(screen.queryByText('Administration')).not.toBeOnTheScreen();
});

it.each([
  [/^Sync/, 'Sync'],
  [/^Account,/, 'Account'],
  [/^People/, 'People'],
  [/^Audit log/, 'AuditLog'],
])('leads an administrator from %s to %s', async (rowName, expectedRoute) => {
  const { getCurrentRoute } = await renderScreen(MoreScreen, {
    account: buildAdministratorAccount(),
  });

  await pressButton(rowName);

  expect(getCurrentRoute().name).toBe(expectedRoute);
});
