import { demoLogins } from '../../dev/demo/logins';
import { fillField, openFromMore } from '../support/administration';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import {
  openApp,
  openTab,
  restartApp,
  setOffline,
  signIn,
  submitCredentials,
} from '../support/device';
import { test } from '../support/fixtures';

test('sign-in', async ({ page }) => {
  await openApp(page);
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('Enter your password.').waitFor();
  await captureScreen(page, 'sign-in-invalid');

  await submitCredentials(page, {
    ...demoLogins.locker,
    password: 'incorrect',
  });
  await page.getByText('Wrong e-mail or password').waitFor();
  await captureScreen(page, 'sign-in-refused');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('Can’t reach the server').waitFor();
  await captureScreen(page, 'sign-in-unreachable');
});

test('server address', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByLabel('Server address').clear();
  await captureScreen(page, 'server');

  await page.getByLabel('Server address').fill('hasp,example.com');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Enter an address like').waitFor();
  await captureScreen(page, 'server-invalid');
});

test('more', async ({ page, plant }) => {
  await plant.createPermit(await plant.createMachine(), { state: 'ready' });
  await signIn(page, demoLogins.locker);
  await openTab(page, 'More');
  await page.getByText('4 padlocks on equipment').waitFor();
  await captureScreen(page, 'more');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('Sign out of Hasp?').waitFor();
  await captureScreen(page, 'sign-out');
});

test('forgotten password', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'forgot-password');

  await fillField(page, 'E-mail', 'ana.souza@example.com');
  await pressButton(page, 'Send code');
  await page.getByText('Check your e-mail').waitFor();
  await captureScreen(page, 'set-password');

  await fillField(page, 'Code', 'K7QM-4XTD');
  await fillField(page, 'New password', 'copper kettle orbit');
  await pressButton(page, 'Save and sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'set-password-refused');

  await setOffline(page, true);
  await pressButton(page, 'Save and sign in');
  await page.getByText(/reach the server/).waitFor();
  await captureScreen(page, 'set-password-offline');
});

test('own account', async ({ page, plant: _plant }) => {
  await signIn(page, demoLogins.secondLocker);
  await openFromMore(page, 'Account');
  await page.getByText('May lock today').waitFor();
  await captureScreen(page, 'account');

  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', 'incorrect');
  await fillField(page, 'New password', 'copper kettle orbit');
  await pressButton(page, 'Change password');
  await page.getByText('Check the marked fields.').waitFor();
  await captureScreen(page, 'change-password-refused');

  await setOffline(page, true);
  await restartApp(page);
  await openFromMore(page, 'Account');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'account-offline');

  await pressButton(page, /^Phone/);
  await captureScreen(page, 'phone-offline');
});
