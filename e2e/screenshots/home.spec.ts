import type { Page } from '@playwright/test';
import { demoLogins } from '../../dev/demo/logins';
import { recordAction } from '../../dev/demo/permitActions';
import { captureScreen } from '../support/captureScreen';
import { restartApp, setOffline, signIn } from '../support/device';
import { test } from '../support/fixtures';
import { pressSheetButton } from '../support/permits';
import { tapPointTag } from '../support/tags';

async function openMyLocks(page: Page) {
  await page.getByRole('button', { name: 'My locks' }).click();
  await page.getByRole('heading', { name: 'My locks' }).waitFor();
}

test('profiles', async ({ page, openDevice, demoPlant: _demoPlant }) => {
  await signIn(page, demoLogins.locker);
  await page.getByText('Your next steps').waitFor();
  await captureScreen(page, 'locker');

  await setOffline(page, true);
  await page.getByText('Offline').waitFor();
  await captureScreen(page, 'offline');

  const issuerPage = await openDevice(demoLogins.issuer);
  await issuerPage.getByText('Your next steps').waitFor();
  await captureScreen(issuerPage, 'issuer');

  const administratorPage = await openDevice(demoLogins.administrator);
  await administratorPage.getByText('Across the plant').waitFor();
  await captureScreen(administratorPage, 'overview');
});

test('my locks', async ({ page, demoPlant: _demoPlant }) => {
  await signIn(page, demoLogins.secondLocker);
  await page.getByText('Your next steps').waitFor();
  await openMyLocks(page);
  await captureScreen(page, 'my-locks');
});

test('empty', async ({ page, crew: _crew }) => {
  await signIn(page, demoLogins.locker);
  await page.getByText('Nothing to do right now').waitFor();
  await captureScreen(page, 'empty');

  await openMyLocks(page);
  await captureScreen(page, 'my-locks-empty');
});

test('first download', async ({ page, crew: _crew }) => {
  await page.route('**/sync*', () => undefined);
  await signIn(page, demoLogins.locker);
  await captureScreen(page, 'loading');

  await page.route('**/sync*', route => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'error');
});

test('override notice', async ({ page, administrator, crew, plant }) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  const pointId = pump.points[0].id;
  const { points } = await recordAction(crew.locker, permit, {
    type: 'lock',
    pointId,
    lockNumber: '0417',
  });
  await recordAction(administrator, permit, {
    type: 'remove',
    pointId,
    lockId: points[0].locks[0].id,
    overrideReason: 'Left the site with the key and did not answer the phone.',
  });

  await signIn(page, demoLogins.locker);
  await page.getByText('Needs your attention').waitFor();
  await captureScreen(page, 'override-notice');
});

test('conflict', async ({ page, crew, plant }) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await signIn(page, demoLogins.locker);
  await page.getByRole('button', { name: /^Lock Q-101/ }).click();
  await setOffline(page, true);
  await tapPointTag(page, pump.points[0]);
  await page.getByLabel('Your lock number').fill('0422');
  await pressSheetButton(page, 'Apply lock');
  await page.getByRole('dialog').getByText('Pending sync').waitFor();
  await restartApp(page);
  await page.getByText('1 action waiting to send').waitFor();
  await page.getByText('Test TP-101').waitFor();
  await captureScreen(page, 'pending-sync');

  await crew.issuer.post(`/permits/${permit.id}/cancel`);
  await setOffline(page, false);
  await page.getByText('1 action needs your attention').waitFor();
  await captureScreen(page, 'conflict');

  await openMyLocks(page);
  await captureScreen(page, 'my-locks-rejected');
});
