import { demoLogins } from '../../dev/demo/logins';
import { fillField, openFromMore } from '../support/administration';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { openTab, signIn } from '../support/device';
import { test } from '../support/fixtures';
import { pressSheetButton } from '../support/permits';

test.beforeEach(({ page }) => signIn(page, demoLogins.administrator));

test('new server', async ({ page }) => {
  await openTab(page, 'More');
  await captureScreen(page, 'more');

  await openFromMore(page, 'Qualification types');
  await page.getByText('No qualification types yet').waitFor();
  await captureScreen(page, 'types-empty');
});

test('qualification types', async ({ page, crew: _crew }) => {
  await openFromMore(page, 'Qualification types');
  await page.getByText('Fluid power').waitFor();
  await captureScreen(page, 'types');

  await pressButton(page, /^Fluid power/);
  await captureScreen(page, 'type-form');
});

test('profiles', async ({ page, crew: _crew }) => {
  await openFromMore(page, 'Profiles');
  await page.getByText('Observer').waitFor();
  await captureScreen(page, 'profiles');

  await pressButton(page, /^Authorised locker/);
  await captureScreen(page, 'profile-form');
});

test('integrations', async ({ page, crew }) => {
  await openFromMore(page, 'Integrations');
  await page.getByText('No API keys yet').waitFor();
  await captureScreen(page, 'keys-empty');

  const scopes = ['permits:read'];
  await crew.administrator.post('/api-keys', {
    name: 'Control room display',
    scopes,
  });
  const { id } = await crew.administrator.post('/api-keys', {
    name: 'Old historian',
    scopes,
  });
  await crew.administrator.post(`/api-keys/${id}/revoke`);
  await pressButton(page, 'Create key');
  await fillField(page, 'Name', 'Maintenance system');
  await page.getByRole('checkbox', { name: 'Write' }).click();
  await pressButton(page, /^Acts as/);
  await pressSheetButton(page, 'Grace Okafor');
  await captureScreen(page, 'key-form');

  await pressButton(page, 'Create key');
  await page.getByText('Key created').waitFor();
  await captureScreen(page, 'key-created');

  await pressButton(page, 'Done');
  await pressSheetButton(page, 'Leave');
  await captureScreen(page, 'keys');

  await pressButton(page, /^Maintenance system/);
  await captureScreen(page, 'key');
});

test('audit log', async ({ page, crew, plant }) => {
  await plant.createMachine();
  const { id, name, email } = crew.locker.user;
  const { profileId } = crew.issuer.user;
  await crew.administrator.put(`/users/${id}`, {
    name,
    email,
    profileId,
    active: true,
  });
  await openFromMore(page, 'Audit log');
  await page.getByText('Person changed').waitFor();
  await captureScreen(page, 'audit');

  await pressButton(page, /^Person changed/);
  await captureScreen(page, 'audit-change');

  await pressSheetButton(page, 'Close');
  await pressButton(page, /^LOTO tree added/);
  await captureScreen(page, 'audit-tree');

  await pressSheetButton(page, 'Close');
  await page.getByRole('radio', { name: 'Qualifications' }).click();
  await pressButton(page, /^Health certificate added · Ben/);
  await captureScreen(page, 'audit-creation');
});
