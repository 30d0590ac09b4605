import { subDays } from 'date-fns';
import { demoLogins } from '../dev/demo/logins';
import { boiler } from '../dev/demo/machines/utilities';
import { restartApp, setOffline, signIn } from './support/device';
import { expect, test } from './support/fixtures';
import { openPermitAndGoOffline, openSync } from './support/offline';
import { openPermit, pressSheetButton } from './support/permits';
import { applyLock, recordReading, scanInPermit } from './support/pointActions';

test('Acceptance check 9: an offline lock is pending sync, then appears in history', async ({
  page,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await signIn(page, demoLogins.locker);
  await openPermitAndGoOffline(page, permit);
  await scanInPermit(page, pump.points[0]);
  await applyLock(page, '0417');
  await pressSheetButton(page, 'Back to permit');
  const pendingRow = page.getByRole('button', { name: /^Q-101.*Pending sync/ });
  await expect(pendingRow).toBeVisible();

  await setOffline(page, false);

  await expect(pendingRow).toBeHidden();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Ana Souza locked Q-101')).toBeVisible();
  await expect(page.getByText(/Lock 0417.*Recorded offline/)).toBeVisible();
});

test('a whole offline isolation survives an app restart', async ({
  page,
  plant,
}) => {
  const machine = await plant.createMachine(boiler);
  const [supplySwitch, gasValve] = machine.points;
  const permit = await plant.createPermit(machine);
  await signIn(page, demoLogins.locker);
  await openPermitAndGoOffline(page, permit);

  await test.step('the locker isolates the first point', async () => {
    await scanInPermit(page, supplySwitch);
    await applyLock(page, '0501');
    await pressSheetButton(page, 'Next: Test TS-201');
    await pressSheetButton(page, 'Passed');
    await expect(page.getByText('Reading saved')).toBeVisible();
  });

  await test.step('the app restarts without a network', async () => {
    await restartApp(page);
    await openSync(page);
    await expect(
      page.getByText('Pending sync', { exact: true }).filter({ visible: true }),
    ).toHaveCount(2);
    await page.getByRole('button', { name: /^Lock Q-201/ }).click();
  });

  await test.step('the locker isolates the second point', async () => {
    await scanInPermit(page, gasValve);
    await applyLock(page, '0502');
    await pressSheetButton(page, 'Next: Test PI-201');
    await recordReading(page, '0,2');
    await pressSheetButton(page, 'Next: Test TI-201');
    await recordReading(page, '31');
    await pressSheetButton(page, 'Back to permit');
  });

  await setOffline(page, false);

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(
    page.getByText('The permit became ready to start'),
  ).toBeVisible();
  await expect(page.getByText(/Recorded offline/)).toHaveCount(5);
});

test('a lock is pending sync while the server does not answer', async ({
  page,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await signIn(page, demoLogins.locker);
  await openPermit(page, permit.title);
  await page.route('**/actions', () => undefined);

  await scanInPermit(page, pump.points[0]);
  await applyLock(page, '0417');

  await expect(page.getByRole('dialog')).toContainText('Pending sync');
});

test('a phone clock a day behind does not revive an expired certificate', async ({
  page,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await page.clock.setSystemTime(subDays(new Date(), 1));
  await signIn(page, demoLogins.expiredLocker);
  await openPermitAndGoOffline(page, permit);

  await scanInPermit(page, pump.points[0]);

  await expect(page.getByRole('dialog')).toContainText(
    'Health certificate expired',
  );
});
