import { demoLogins } from '../../dev/demo/logins';
import {
  fillField,
  issueAccessCode,
  openFromMore,
  openPerson,
} from '../support/administration';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { setOffline, signIn } from '../support/device';
import { test } from '../support/fixtures';
import { chooseImage, createImage } from '../support/images';
import { pressSheetButton } from '../support/permits';

test.beforeEach(({ page, plant: _plant }) =>
  signIn(page, demoLogins.administrator),
);

test('list', async ({ page }) => {
  await openFromMore(page, 'People');
  await page.getByText('Ben Carter').waitFor();
  await captureScreen(page, 'list');

  await page.getByRole('radio', { name: 'Expiring' }).click();
  await page.getByText('12 days left').waitFor();
  await captureScreen(page, 'list-expiring');

  await page.getByRole('radio', { name: 'Disabled' }).click();
  await page.getByText('No disabled accounts').waitFor();
  await captureScreen(page, 'list-empty');

  await page.getByRole('searchbox').fill('zz');
  await page.getByText('No results').waitFor();
  await captureScreen(page, 'list-no-results');

  await setOffline(page, true);
  await page.getByRole('radio', { name: 'Expired' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'list-offline');
});

test('loading', async ({ page }) => {
  await page.route('**/users*', () => undefined);
  await openFromMore(page, 'People');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'list-loading');
});

test('person', async ({ page }) => {
  await openPerson(page, 'Marcus Lee');
  await captureScreen(page, 'person');

  await page.getByText('Disable account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'person-access');

  await pressButton(page, /^Steam and gas/);
  await captureScreen(page, 'training-record');

  await pressSheetButton(page, 'Renew');
  await page.getByText('normally lasts').waitFor();
  await captureScreen(page, 'training-form');

  await chooseImage(page, await createImage(800, 600));
  await pressButton(page, 'Save');
  await pressButton(page, 'Show 1 earlier record');
  await captureScreen(page, 'person-renewed');

  await pressButton(page, /^Steam and gas.*Valid$/);
  await captureScreen(page, 'training-document');
});

test('health certificate', async ({ page }) => {
  await openPerson(page, 'Ben Carter');
  await captureScreen(page, 'person-expired');

  await pressButton(page, /^Renew/);
  await page.getByText('Valid from').waitFor();
  await captureScreen(page, 'health-form');
});

test('invitation', async ({ page }) => {
  await openFromMore(page, 'People');
  await pressButton(page, 'Add person');
  await page.getByRole('radiogroup', { name: 'Profile' }).waitFor();
  await captureScreen(page, 'form');

  await pressButton(page, 'Send invitation');
  await page.getByText('Enter a name.').waitFor();
  await captureScreen(page, 'form-invalid');

  await fillField(page, 'Full name', 'Noor Haddad');
  await fillField(page, 'E-mail', 'noor.haddad@example.com');
  await page.getByRole('radio', { name: 'Authorised locker' }).click();
  await pressButton(page, 'Send invitation');
  await page.getByText('May not lock today').waitFor();
  await captureScreen(page, 'person-invited');

  await issueAccessCode(page);
  await captureScreen(page, 'access-code');

  await pressSheetButton(page, 'Done');
  await pressButton(page, /^Send invitation again/);
  await captureScreen(page, 'mail-code');
});

test('disabling', async ({ page, plant }) => {
  await plant.createPermit(await plant.createMachine(), { state: 'ready' });
  await openPerson(page, 'Ana Souza');
  await pressButton(page, 'Disable account');
  await page.getByText('4 locks stay on equipment').waitFor();
  await captureScreen(page, 'disable');

  await pressSheetButton(page, 'Disable account');
  await page.getByText('This account is disabled').scrollIntoViewIfNeeded();
  await captureScreen(page, 'person-disabled');

  await pressButton(page, 'Enable account');
  await captureScreen(page, 'enable');
});

test('last administrator', async ({ page }) => {
  await openPerson(page, 'Priya Nair');
  await pressButton(page, 'Disable account');
  await pressSheetButton(page, 'Disable account');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'disable-refused');
});
