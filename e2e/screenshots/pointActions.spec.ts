import { demoLogins } from '../../dev/demo/logins';
import { boiler } from '../../dev/demo/machines/utilities';
import { lockPoint, recordAction } from '../../dev/demo/permitActions';
import { captureScreen } from '../support/captureScreen';
import { setDiskFull, setOffline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openPermit, pressSheetButton } from '../support/permits';
import { recordReading, scanInPermit } from '../support/pointActions';

async function captureSheet(page, expectedText, name) {
  await expect(page.getByRole('dialog').last()).toContainText(expectedText);
  await captureScreen(page, name);
}

async function openPumpPermit(page, plant, login, state = 'isolating') {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump, { state });
  await signIn(page, login);
  await openPermit(page, permit.title);
  return { pump, permit };
}

test('lock and test', async ({ page, plant, crew }) => {
  const { pump } = await openPumpPermit(page, plant, demoLogins.locker);
  const otherPermit = await plant.createPermit(pump, {
    title: 'Inspect motor',
  });
  await lockPoint(crew.secondLocker, otherPermit, pump.points[0], '0288');
  await scanInPermit(page, pump.points[0]);
  await page.getByLabel('Your lock number').fill('0417');
  await captureSheet(page, 'Also locked for', 'lock');
  await setDiskFull(page, true);
  await pressSheetButton(page, 'Apply lock');
  await captureSheet(page, 'Not recorded', 'lock-not-recorded');
  await setDiskFull(page, false);
  await pressSheetButton(page, 'Try again');
  await pressSheetButton(page, 'Apply lock');
  await captureSheet(page, 'Q-101 is locked', 'lock-recorded');
  await pressSheetButton(page, 'Next: Test TP-101');
  await recordReading(page, '1,000');
  await captureSheet(page, 'thousands or decimals', 'test-ambiguous');
  await page.getByLabel('Measured value').fill('12');
  await captureSheet(page, 'Energy is still present', 'test-failing');
  await recordReading(page, '0,3');
  await captureSheet(page, 'TP-101 passed', 'test-passed');
});

test('check while offline', async ({ page, plant, crew }) => {
  const machine = await plant.createMachine(boiler);
  const permit = await plant.createPermit(machine, {
    title: 'Clean the burner',
  });
  await lockPoint(crew.locker, permit, machine.points[0], '0501');
  await signIn(page, demoLogins.locker);
  await openPermit(page, permit.title);
  await scanInPermit(page, machine.points[0]);
  await captureSheet(page, 'Press Start', 'check');
  await setOffline(page, true);
  await pressSheetButton(page, 'Failed');
  await captureSheet(page, 'Nobody else knows yet', 'failure-queued');
});

test('refusal', async ({ page, plant }) => {
  const { pump } = await openPumpPermit(page, plant, demoLogins.expiredLocker);
  await scanInPermit(page, pump.points[0]);
  await captureSheet(page, 'Health certificate expired', 'lock-refused');
});

test('manual selection', async ({ page, plant }) => {
  await openPumpPermit(page, plant, demoLogins.locker);
  await page.getByRole('button', { name: /^V-101C/ }).click();
  await captureSheet(page, 'Tag not scanned', 'lock-manual');
  await pressSheetButton(page, 'Apply lock');
  await captureSheet(page, 'out of order', 'out-of-order');
});

test('confirmation', async ({ page, plant, crew }) => {
  const { pump, permit } = await openPumpPermit(page, plant, demoLogins.issuer);
  await recordAction(crew.locker, permit, {
    type: 'lock',
    pointId: pump.points[0].id,
    lockNumber: '0417',
  });
  await page.getByRole('button', { name: /^Q-101.*0417/ }).click();
  await captureSheet(page, 'Not confirmed by a scan', 'overview-unconfirmed');
  await pressSheetButton(page, 'Confirm Q-101');
  await captureSheet(
    page,
    'Why can’t the tag be scanned?',
    'confirm-with-reason',
  );
});

test('removal', async ({ page, plant }) => {
  const { pump } = await openPumpPermit(
    page,
    plant,
    demoLogins.locker,
    'restoring',
  );
  await scanInPermit(page, pump.points[3]);
  await captureSheet(page, 'Normal position', 'remove');
  await pressSheetButton(page, 'Remove lock');
  await captureSheet(page, 'Take the padlock off', 'remove-recorded');
});

test('override', async ({ page, plant }) => {
  await openPumpPermit(page, plant, demoLogins.administrator, 'ready');
  await page.getByRole('button', { name: /^Q-101/ }).click();
  await captureSheet(page, 'Zero-energy tests', 'overview');
  await pressSheetButton(page, 'Remove Ana Souza’s lock');
  await captureSheet(page, 'This lock belongs to Ana Souza', 'override');
});
