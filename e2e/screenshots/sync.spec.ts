import { demoLogins } from '../../dev/demo/logins';
import { lockPoint } from '../../dev/demo/permitActions';
import { captureScreen } from '../support/captureScreen';
import {
  openTab,
  restartApp,
  setDiskFull,
  setOffline,
  signIn,
} from '../support/device';
import { test } from '../support/fixtures';
import { openPermitAndGoOffline, openSync } from '../support/offline';
import { pressSheetButton } from '../support/permits';
import {
  applyLock,
  recordReading,
  scanInPermit,
} from '../support/pointActions';

test('nothing to send', async ({ page, plant }) => {
  await plant.createPermit(await plant.createMachine());
  await signIn(page, demoLogins.locker);
  await openSync(page);
  await page.getByText('Available offline').waitFor();
  await captureScreen(page, 'sent');

  await setOffline(page, true);
  await page.getByText('You can still scan').waitFor();
  await captureScreen(page, 'sent-offline');

  await page.evaluate(
    () => (window.notificationSimulator.isPermissionGranted = false),
  );
  await setDiskFull(page, true);
  await setOffline(page, false);
  await page.getByText('Reminders are off').waitFor();
  await page.getByText('Not fully saved').waitFor();
  await captureScreen(page, 'reminders-off');

  const json = {
    code: 'internal_error',
    reason: 'Something went wrong on the server.',
  };
  await page.route('**/sync*', route => route.fulfill({ status: 500, json }));
  await page.getByRole('button', { name: 'Sync now' }).click();
  await page.getByText('The last sync failed').waitFor();
  await captureScreen(page, 'error');
});

test('cancelled permit', async ({ page, crew, plant }) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await signIn(page, demoLogins.locker);
  await openPermitAndGoOffline(page, permit);
  await scanInPermit(page, pump.points[0]);
  await applyLock(page, '0422');
  await pressSheetButton(page, 'Next: Test TP-101');
  await recordReading(page, '0.3');
  await pressSheetButton(page, 'Back to permit');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'permit-pending');

  await restartApp(page);
  await page.getByText('2 actions waiting to send').waitFor();
  await captureScreen(page, 'home-pending');
  await openSync(page);
  await captureScreen(page, 'pending');

  await crew.issuer.post(`/permits/${permit.id}/cancel`);
  await setOffline(page, false);
  await page.getByText('Your test was not accepted').waitFor();
  await captureScreen(page, 'conflicts');

  await page.getByRole('button', { name: permit.title }).click();
  await page.getByRole('tab', { name: 'History' }).waitFor();
  await captureScreen(page, 'permit-conflicts');
  await restartApp(page);
  await page.getByText('2 actions need your attention').waitFor();
  await captureScreen(page, 'home-conflicts');

  await openSync(page);
  await setOffline(page, true);
  await page.getByRole('button', { name: 'I have taken it off' }).click();
  await page.getByText('Removal from Q-101 recorded').waitFor();
  await captureScreen(page, 'removal-pending');
});

test('storage faults', async ({ page, plant }) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await signIn(page, demoLogins.locker);
  await openPermitAndGoOffline(page, permit);
  await scanInPermit(page, pump.points[0]);
  await setDiskFull(page, true);
  await applyLock(page, '0422');
  await page.getByText('Not recorded').waitFor();
  await captureScreen(page, 'not-recorded');

  await setDiskFull(page, false);
  await page.evaluate(() => {
    const { fileStore } = window.deviceSimulator;
    const writeFile = fileStore.write.bind(fileStore);
    fileStore.write = (path, content) =>
      writeFile(path, path.startsWith('queue/') ? '{' : content);
  });
  await pressSheetButton(page, 'Try again');
  await pressSheetButton(page, 'Apply lock');
  await pressSheetButton(page, 'Back to permit');
  await restartApp(page);
  await openSync(page);
  await page.getByText('A saved action could not be read').waitFor();
  await captureScreen(page, 'unreadable');
});

test('failed test', async ({ page, crew, plant }) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await lockPoint(crew.locker, permit, pump.points[0]);
  await signIn(page, demoLogins.locker);
  await openPermitAndGoOffline(page, permit);
  await scanInPermit(page, pump.points[0]);
  await recordReading(page, '230');
  await pressSheetButton(page, 'Back to permit');
  await restartApp(page);
  await openSync(page);
  await captureScreen(page, 'unsent-failure');

  await restartApp(page);
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('A failed test has not been sent').waitFor();
  await captureScreen(page, 'sign-out');
});
