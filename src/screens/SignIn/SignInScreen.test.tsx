import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { serverUrlChanged } from '../../redux/session/slice';
import { endSession } from '../../redux/session/thunks';
import { SignInScreen } from './SignInScreen';

function renderSignIn() {
  return renderScreen(SignInScreen, { account: null });
}

async function submitCredentials(
  email = 'ana@example.com',
  password = 'secret',
) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

async function changeServer(address) {
  await pressButton('Change');
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  await pressButton('Save');
}

it('normalises the e-mail address and sends the password as typed', async () => {
  const { apiClient } = await renderSignIn();
  apiClient.leavePending('createSession');

  await submitCredentials(' Ana@Example.com ', ' Secret ');

  await waitFor(() =>
    expect(apiClient.getRequests('createSession')).toMatchObject([
      { body: { email: 'ana@example.com', password: ' Secret ' } },
    ]),
  );
});

it.each([
  ['', 'secret', 'Enter an e-mail address.'],
  ['ana.example.com', 'secret', 'Enter an address like name@example.com.'],
  ['ana@example.com', '', 'Enter your password.'],
])(
  'refuses e-mail %j with password %j',
  async (email, password, expectedMessage) => {
    await renderSignIn();

    await submitCredentials(email, password);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

it.each([
  [{ status: 401, code: 'bad_credentials' }, 'Wrong e-mail or password'],
  [{ status: 403, code: 'disabled' }, 'This account is disabled'],
  [
    {
      status: 429,
      code: 'too_many_requests',
      reason: 'Try again in 15 minutes.',
    },
    'Try again in 15 minutes.',
  ],
  [{ code: 'unreachable' }, 'Can’t reach the server'],
  [{ code: 'unknown' }, 'Something went wrong. Try again.'],
])('explains the error %j', async (error, expectedMessage) => {
  const { apiClient } = await renderSignIn();
  apiClient.failWith('createSession', error);

  await submitCredentials();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the input after a failure', async () => {
  const { apiClient } = await renderSignIn();
  apiClient.failWith('createSession', { code: 'unreachable' });

  await submitCredentials('ana@example.com', 'secret');
  await screen.findByRole('alert');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
});

it('ignores a second press while signing in', async () => {
  const { apiClient } = await renderSignIn();
  apiClient.leavePending('createSession');
  await submitCredentials();

  await pressButton('Sign in');

  expect(apiClient.getRequests('createSession')).toHaveLength(1);
});

it('shows a changed server address in normalised form', async () => {
  await renderSignIn();

  await changeServer(' HTTPS://Loto.Example.com/ ');

  expect(await screen.findByText('Server: loto.example.com')).toBeOnTheScreen();
});

it('refuses an HTTP server address in a release build', async () => {
  await renderSignIn();

  await changeServer('http://loto.example.com');

  expect(
    await screen.findByText(/^Use an https:\/\/ address/),
  ).toBeOnTheScreen();
});

it('asks for the server address at first launch', async () => {
  await renderScreen(SignInScreen, {
    account: null,
    arrange: ({ store }) => {
      store.dispatch(serverUrlChanged(undefined));
    },
  });

  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('');
});

it('says that an expired session has ended', async () => {
  const { store } = await renderScreen(SignInScreen);

  await act(() => store.dispatch(endSession('expired')));

  expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
});

it.each([
  ['Forgot password?', 'ForgotPassword'],
  ['I have a code', 'SetPassword'],
])('passes the typed address on from "%s"', async (link, expectedRoute) => {
  const { getCurrentRoute } = await renderSignIn();
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.com');

  await pressButton(link);

  expect(getCurrentRoute()).toEqual({
    name: expectedRoute,
    params: { email: 'ana@example.com' },
  });
});
