import { demoLogins } from '../dev/demo/logins';
import {
  fillField,
  issueAccessCode,
  openFromMore,
} from './support/administration';
import { pressButton } from './support/controls';
import { openApp, signIn } from './support/device';
import { expect, test } from './support/fixtures';
import { openPermit, pressSheetButton } from './support/permits';
import { applyLock, scanInPermit } from './support/pointActions';

test('an invited worker is refused a lock until qualified', async ({
  page: workerPage,
  plant,
  crew,
  openDevice,
}) => {
  const pump = await plant.createMachine();
  const adminPage = await openDevice(demoLogins.administrator);

  await test.step('the administrator invites the worker', async () => {
    await openFromMore(adminPage, 'People');
    await pressButton(adminPage, 'Add person');
    await fillField(adminPage, 'Full name', 'Noor Haddad');
    await fillField(adminPage, 'E-mail', 'noor@example.com');
    await adminPage.getByRole('radio', { name: 'Authorised locker' }).click();
    await pressButton(adminPage, 'Send invitation');
  });

  await test.step('the worker sets a password', async () => {
    const code = await issueAccessCode(adminPage);
    await pressSheetButton(adminPage, 'Done');
    await openApp(workerPage);
    await pressButton(workerPage, 'I have a code');
    await fillField(workerPage, 'Code', code.toLowerCase());
    await fillField(workerPage, 'E-mail', 'Noor@example.com');
    await fillField(workerPage, 'New password', 'copper kettle orbit');
    await pressButton(workerPage, 'Save and sign in');
  });

  await test.step('the worker is refused a lock', async () => {
    const { items } = await crew.administrator.get('/users?search=Noor');
    const permit = await plant.createPermit(pump, { assignees: items });
    await openPermit(workerPage, permit.title);
    await scanInPermit(workerPage, pump.points[0]);
    await expect(
      workerPage.getByRole('dialog', { name: 'You can’t lock Q-101' }),
    ).toBeVisible();
    await pressSheetButton(workerPage, 'Back to permit');
  });

  await test.step('the administrator records the qualifications', async () => {
    await pressButton(adminPage, /^No training recorded/);
    await pressButton(adminPage, /^Qualification/);
    await pressSheetButton(adminPage, 'Electrical isolation');
    await pressButton(adminPage, 'Save');
    await pressButton(adminPage, /^No certificate recorded/);
    await adminPage.getByRole('radio', { name: /^Fit for lockout/ }).click();
    await pressButton(adminPage, 'Save');
    await expect(adminPage.getByText('May lock today')).toBeVisible();
  });

  await test.step('the worker locks', async () => {
    await scanInPermit(workerPage, pump.points[0]);
    await applyLock(workerPage, '0550');
    await pressSheetButton(workerPage, 'Back to permit');
    await expect(
      workerPage.getByRole('button', { name: /^Q-101.*Locked/ }),
    ).toContainText('Lock 0550');
  });
});

test('an API key works until it is revoked', async ({ page, server }) => {
  await signIn(page, demoLogins.administrator);
  await openFromMore(page, 'Integrations');
  await pressButton(page, 'Create key');
  await fillField(page, 'Name', 'Historian');
  await pressButton(page, 'Create key');
  const key = await page.getByText(/^hasp_/).innerText();
  const listPermits = () =>
    fetch(`${server.url}/permits`, {
      headers: { Authorization: `Bearer ${key}` },
    });
  expect((await listPermits()).status).toBe(200);

  await pressButton(page, 'Done');
  await pressSheetButton(page, 'Leave');
  await pressButton(page, /^Historian/);
  await pressButton(page, 'Revoke key');
  await pressButton(page, 'Revoke');
  await page.getByText('Key revoked').waitFor();

  expect((await listPermits()).status).toBe(401);
});
