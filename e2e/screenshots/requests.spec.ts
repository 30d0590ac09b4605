import { demoLogins } from '../../dev/demo/logins';
import { fillField, openFromMore } from '../support/administration';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import {
  openApp,
  openTab,
  setOffline,
  signIn,
  submitCredentials,
} from '../support/device';
import { test } from '../support/fixtures';
import { openPermit } from '../support/permits';

/** Captures the screen while its request is pending, and after the server has failed it. */
async function captureRequest(page, name, url, sendRequest) {
  let releaseResponses;
  const release = new Promise(resolve => (releaseResponses = resolve));
  const json = {
    code: 'internal_error',
    reason: 'Something went wrong on the server.',
  };
  await page.route(url, async route => {
    await release;
    await route.fulfill({ status: 500, json });
  });
  await sendRequest();
  await captureScreen(page, `${name}-pending`);
  releaseResponses();
  await page.getByText(json.reason).filter({ visible: true }).waitFor();
  await captureScreen(page, `${name}-failed`);
}

for (const [title, path] of [
  ['Profiles', 'profiles'],
  ['Qualification types', 'qualification-types'],
  ['Integrations', 'api-keys'],
  ['Audit log', 'audit'],
]) {
  test(title, async ({ page }) => {
    await signIn(page, demoLogins.administrator);
    await captureRequest(page, path, `**/${path}*`, () =>
      openFromMore(page, title),
    );
  });
}

test('person', async ({ page }) => {
  await signIn(page, demoLogins.administrator);
  await openFromMore(page, 'People');
  await captureRequest(page, 'person', '**/users/*', () =>
    pressButton(page, /^Priya Nair/),
  );
});

test('permit history', async ({ page, plant }) => {
  const permit = await plant.createPermit(await plant.createMachine());
  await signIn(page, demoLogins.issuer);
  await openPermit(page, permit.title);
  await captureRequest(page, 'history', '**/events*', () =>
    openTab(page, 'History'),
  );
});

test('sign-in', async ({ page }) => {
  await openApp(page);
  await captureRequest(page, 'sign-in', '**/auth/login', () =>
    submitCredentials(page, demoLogins.administrator),
  );
});

test('form', async ({ page }) => {
  await signIn(page, demoLogins.administrator);
  await openTab(page, 'Plant');
  await pressButton(page, 'Add site');
  await fillField(page, 'Name', 'Riverside Mill');
  await captureRequest(page, 'form', '**/locations', () =>
    pressButton(page, 'Save'),
  );
  await setOffline(page, true);
  await captureScreen(page, 'form-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'form-unsaved');
});

test('malformed response', async ({ page }) => {
  await signIn(page, demoLogins.administrator);
  await page.route('**/profiles', route =>
    route.fulfill({ json: { items: [null] } }),
  );
  await openFromMore(page, 'Profiles');
  await page.getByText('Hasp has stopped').waitFor();
  await captureScreen(page, 'crash');
});
