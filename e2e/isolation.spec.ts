import { demoLogins } from '../dev/demo/logins';
import { boiler } from '../dev/demo/machines/utilities';
import { lockPoint, removeLock } from '../dev/demo/permitActions';
import { openTab, signIn } from './support/device';
import { expect, test } from './support/fixtures';
import { openPermit, pressSheetButton } from './support/permits';
import { applyLock, recordReading, scanInPermit } from './support/pointActions';
import { tapPointTag } from './support/tags';

const TESTED_FILL = 'rgb(14, 138, 75)';

test('Acceptance check 3: an expired health certificate refuses the lock', async ({
  page,
  plant,
  crew,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await signIn(page, demoLogins.expiredLocker);
  await openPermit(page, permit.title);

  await scanInPermit(page, pump.points[0]);

  await expect(
    page.getByRole('dialog', { name: 'You can’t lock Q-101' }),
  ).toContainText('Health certificate expired');
  await expect(
    lockPoint(crew.expiredLocker, permit, pump.points[0]),
  ).rejects.toThrow('health certificate expired');
});

test('Acceptance check 5: a reading within tolerance turns the point green', async ({
  page,
  plant,
  crew,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await lockPoint(crew.locker, permit, pump.points[0]);
  await signIn(page, demoLogins.locker);
  await openPermit(page, permit.title);

  await scanInPermit(page, pump.points[0]);
  await recordReading(page, '0.3');
  await pressSheetButton(page, 'Back to permit');

  const row = page.getByRole('button', { name: /^Q-101.*Tested/ });
  await expect(
    row.locator(`[style*="background-color: ${TESTED_FILL}"]`),
  ).toBeVisible();
});

test('Acceptance check 6: a failing reading keeps Start disabled', async ({
  page,
  plant,
  crew,
  openDevice,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await lockPoint(crew.locker, permit, pump.points[0]);
  const issuerPage = await openDevice(demoLogins.issuer);
  await openPermit(issuerPage, permit.title);
  await signIn(page, demoLogins.locker);
  await openPermit(page, permit.title);

  await scanInPermit(page, pump.points[0]);
  await recordReading(page, '12');

  await expect(
    issuerPage.getByRole('button', { name: /^Q-101.*Test failed/ }),
  ).toBeVisible();
  await expect(
    issuerPage.getByRole('button', { name: /^Start/ }),
  ).toBeDisabled();
});

test('Acceptance check 11: a worker cannot remove a colleague’s lock', async ({
  page,
  plant,
  crew,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump, { state: 'restoring' });
  await signIn(page, demoLogins.secondLocker);
  await openPermit(page, permit.title);

  await page.getByRole('button', { name: /^Q-101/ }).click();
  await pressSheetButton(page, 'Remove Ana Souza’s lock');

  await expect(page.getByText('Only Ana Souza can remove it')).toBeVisible();
  await expect(
    removeLock(crew.secondLocker, permit, pump.points[0]),
  ).rejects.toThrow('not_lock_owner');
});

test('takes the boiler from a new permit to closed', async ({
  page,
  plant,
  openDevice,
}) => {
  test.slow();
  const [supplySwitch, gasValve] = (await plant.createMachine(boiler)).points;
  const issuerPage = await openDevice(demoLogins.issuer);

  await test.step('the issuer creates and releases the permit', async () => {
    await openTab(issuerPage, 'Permits');
    await issuerPage
      .getByRole('button', { name: 'New permit' })
      .first()
      .click();
    await issuerPage
      .getByLabel('Title', { exact: true })
      .fill('Clean the burner');
    await issuerPage.getByRole('button', { name: /^Equipment/ }).click();
    await issuerPage.getByRole('dialog').getByText('B-201').click();
    await issuerPage
      .getByRole('button', { name: /crew|people/i })
      .first()
      .click();
    await issuerPage.getByRole('dialog').getByText('Ana Souza').click();
    await pressSheetButton(issuerPage, 'Done');
    await issuerPage.getByRole('button', { name: 'Save draft' }).click();
    await issuerPage
      .getByRole('button', { name: 'Release for isolation' })
      .click();
    await pressSheetButton(issuerPage, 'Release for isolation');
  });

  await test.step('the locker locks and tests both points', async () => {
    await signIn(page, demoLogins.locker);
    await openPermit(page, 'Clean the burner');
    await scanInPermit(page, supplySwitch);
    await applyLock(page, '0501');
    await pressSheetButton(page, 'Next: Test TS-201');
    await pressSheetButton(page, 'Passed');
    await pressSheetButton(page, 'Next: Lock V-201');
    await tapPointTag(page, gasValve);
    await applyLock(page, '0502');
    await pressSheetButton(page, 'Next: Test PI-201');
    await recordReading(page, '0,2');
    await pressSheetButton(page, 'Next: Test TI-201');
    await recordReading(page, '31');
    await pressSheetButton(page, 'Back to permit');
  });

  await test.step('the issuer starts and ends the work', async () => {
    for (const action of ['Start work', 'End work']) {
      await issuerPage.getByRole('button', { name: action }).click();
      await expect(issuerPage.getByRole('checkbox').first()).toBeVisible();
      for (const checkbox of await issuerPage.getByRole('checkbox').all()) {
        await checkbox.click();
      }
      await pressSheetButton(issuerPage, action);
    }
  });

  await test.step('the locker removes the locks in reverse order', async () => {
    await expect(
      page.getByText('Restoring', { exact: true }).filter({ visible: true }),
    ).toBeVisible();
    await scanInPermit(page, gasValve);
    await pressSheetButton(page, 'Remove lock');
    await pressSheetButton(page, 'Next: Remove lock from Q-201');
    await tapPointTag(page, supplySwitch);
    await pressSheetButton(page, 'Remove lock');
  });

  await expect(
    issuerPage.getByText('Closed', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});
