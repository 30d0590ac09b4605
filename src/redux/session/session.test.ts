import { buildSession } from '../../../test/builders';
import { createTestStore, restartStore } from '../../../test/createTestStore';
import { flushPromises } from '../../../test/flushPromises';
import {
  selectCurrentUser,
  selectServerUrl,
  selectSessionStatus,
  selectSignOutCause,
} from './selectors';
import { saveServerUrl, signIn, signOut } from './thunks';

const credentials = { email: 'ana.souza@example.com', password: 'password' };

it('stays signed in after a restart without a network', async () => {
  const fixture = await createTestStore({ account: null });
  fixture.apiClient.respondWith('createSession', buildSession());
  await fixture.store.dispatch(signIn(credentials));

  const { store } = await restartStore(fixture, { isOnline: false });

  expect(selectCurrentUser(store.getState()).name).toBe('Ana Souza');
});

it('fails sign-in if the tokens cannot be stored', async () => {
  const { apiClient, store, tokenStorage } = await createTestStore({
    account: null,
  });
  apiClient.respondWith('createSession', buildSession());
  jest
    .spyOn(tokenStorage, 'write')
    .mockRejectedValue(new Error('keystore is unavailable'));

  expect(await store.dispatch(signIn(credentials))).toEqual({
    code: 'storage_failed',
  });
});

it('remembers the server address', async () => {
  const fixture = await createTestStore({ account: null });
  await fixture.store.dispatch(saveServerUrl('https://loto.example.com'));

  const { store } = await restartStore(fixture);

  expect(selectServerUrl(store.getState())).toBe('https://loto.example.com');
});

it('revokes the refresh token on sign-out', async () => {
  const { apiClient, store } = await createTestStore();

  await store.dispatch(signOut());
  await flushPromises();

  expect(apiClient.getRequests('deleteSession')).toMatchObject([
    { body: { refreshToken: 'refresh-1' } },
  ]);
});

it('signs out although the server does not answer', async () => {
  const fixture = await createTestStore();
  fixture.apiClient.leavePending('deleteSession');
  await fixture.store.dispatch(signOut());

  const { store } = await restartStore(fixture);

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

it.each([
  ['unauthenticated', 'expired'],
  ['disabled', 'disabled'],
])(
  'signs out when the refresh is refused as %s',
  async (code, expectedCause) => {
    const { apiClient, store } = await createTestStore();

    apiClient.refuseSession({ code });

    expect(selectSessionStatus(store.getState())).toBe('signedOut');
    expect(selectSignOutCause(store.getState())).toBe(expectedCause);
  },
);
