import { demoLogins } from '../dev/demo/logins';
import {
  openApp,
  openTab,
  restartApp,
  setOffline,
  signIn,
  submitCredentials,
} from './support/device';
import { expect, test } from './support/fixtures';

const { administrator, locker } = demoLogins;

function disableLocker(crew) {
  const { id, name, email, profileId } = crew.locker.user;
  return crew.administrator.put(`/users/${id}`, {
    name,
    email,
    profileId,
    active: false,
  });
}

test('refuses a wrong password', async ({ page }) => {
  await openApp(page);

  await submitCredentials(page, { ...administrator, password: 'incorrect' });

  await expect(page.getByRole('alert')).toContainText(
    'Wrong e-mail or password',
  );
});

test('signs in on retry once an unreachable server is back', async ({
  page,
  server,
}) => {
  await openApp(page);
  await server.stop();
  await submitCredentials(page, administrator);
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await server.start();

  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('keeps the session across an offline restart', async ({ page }) => {
  await signIn(page, administrator);
  await setOffline(page, true);

  await restartApp(page);

  await openTab(page, 'More');
  await expect(page.getByText('admin@example.com')).toBeVisible();
});

test('stays signed out across a restart', async ({ page }) => {
  await signIn(page, administrator);
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();

  await restartApp(page);

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('signs out a user whose account is disabled', async ({
  crew,
  openDevice,
}) => {
  const page = await openDevice(locker);

  await disableLocker(crew);

  await expect(page.getByRole('alert')).toContainText(
    'This account is disabled',
  );
});

test('refuses a disabled account', async ({ page, crew }) => {
  await disableLocker(crew);
  await openApp(page);

  await submitCredentials(page, locker);

  await expect(page.getByRole('alert')).toContainText(
    'This account is disabled',
  );
});
