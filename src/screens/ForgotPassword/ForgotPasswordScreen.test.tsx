import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';

function renderForm() {
  return renderScreen(ForgotPasswordScreen, {
    account: null,
    params: { email: ' Ana@Example.com' },
  });
}

it('continues to the code with the normalised address', async () => {
  const { apiClient, getCurrentRoute } = await renderForm();
  apiClient.respondWith('requestAccessCode');

  await pressButton('Send code');

  expect(getCurrentRoute()).toEqual({
    name: 'SetPassword',
    params: { email: 'ana@example.com', isCodeRequested: true },
  });
});

it('allows another attempt after the server was unreachable', async () => {
  const { apiClient } = await renderForm();
  apiClient.failWith('requestAccessCode', { code: 'unreachable' });

  await pressButton('Send code');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Can’t reach the server/,
  );
  expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
});

it('has no connection banner', async () => {
  await renderForm();

  expect(screen.queryByRole('status')).not.toBeOnTheScreen();
});
