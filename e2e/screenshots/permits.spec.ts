import type { Page } from '@playwright/test';

import { demoLogins } from '../../dev/demo/logins';
import {
  buildBreaker,
  buildVoltageTest,
} from '../../dev/demo/machines/definition';
import { waxInjector } from '../../dev/demo/machines/production';
import {
  isolatePoints,
  recordAction,
  recordTests,
} from '../../dev/demo/permitActions';
import { captureScreen } from '../support/captureScreen';
import { openTab, setOffline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  choosePermitAction,
  openPermit,
  pressSheetButton,
} from '../support/permits';

async function captureWithText(page: Page, name: string, text: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).first().click();
}

test('list', async ({ page, demoPlant: _demoPlant }) => {
  await signIn(page, demoLogins.issuer);
  await openTab(page, 'Permits');
  await captureWithText(page, 'list', 'Change hydraulic hoses');
  await page.getByRole('searchbox').fill('turbine');
  await captureWithText(page, 'list-no-results', 'No results');
  await page.getByRole('searchbox').clear();
  await setOffline(page, true);
  await captureWithText(page, 'list-offline', 'Offline');
  await setOffline(page, false);
  await page.getByRole('radio', { name: 'Closed' }).click();
  await captureWithText(page, 'list-closed', 'Replace impeller');
  await pressButton(page, 'Replace impeller');
  await captureWithText(page, 'detail-closed', 'allows no work');
  await openTab(page, 'History');
  await captureWithText(page, 'detail-history', 'The permit closed');
});

test('form', async ({ page, plant }) => {
  await plant.createMachine();
  await signIn(page, demoLogins.issuer);
  await openTab(page, 'Permits');
  await captureWithText(page, 'list-empty', 'No open permits');
  await pressButton(page, 'New permit');
  await captureWithText(page, 'form-empty', 'Choose equipment');
  await pressButton(page, 'Save draft');
  await captureWithText(page, 'form-invalid', 'Say what work is to be done.');
  await page.getByRole('textbox', { name: 'Title' }).fill('Replace bearings');
  await pressButton(page, 'Equipment');
  await pressSheetButton(page, 'P-101');
  await pressButton(page, 'Add people');
  await pressSheetButton(page, 'Ben Carter');
  await captureWithText(page, 'form-people', 'May lock every point');
  await pressSheetButton(page, 'Done');
  await page.getByRole('textbox', { name: 'Description' }).focus();
  await captureWithText(page, 'form-uncovered', 'Add someone who is qualified');
  await page.getByRole('textbox', { name: 'Title' }).focus();
  await captureWithText(page, 'form-points', '4 points and 4 tests');
  await pressButton(page, 'Save draft');
  await captureWithText(page, 'detail-draft', 'About this permit');
  await pressButton(page, 'Release for isolation');
  await captureWithText(page, 'release', 'Not yet');
});

test('isolation', async ({ page, crew, plant }) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await signIn(page, demoLogins.locker);
  await openPermit(page, permit.title);
  await captureWithText(page, 'detail-shutdown', 'Shut down first');
  await isolatePoints(crew.locker, permit, pump.points.slice(0, 2), 417);
  await recordAction(crew.locker, permit, {
    type: 'lock',
    pointId: pump.points[2].id,
    lockNumber: '0419',
  });
  await captureWithText(page, 'detail-isolating', 'Scan to confirm');
  const otherPermit = await plant.createPermit(pump, {
    title: 'Rewire the motor',
  });
  await isolatePoints(crew.locker, otherPermit, pump.points.slice(0, 1), 288);
  await recordTests(crew.locker, permit, pump.points[0], 12);
  await captureWithText(page, 'detail-failed', 'Energy is still present');
  await openTab(page, 'People');
  await captureWithText(page, 'detail-people', 'Marcus Lee');
});

test('start', async ({ page, plant }) => {
  const permit = await plant.createPermit(await plant.createMachine(), {
    state: 'ready',
  });
  await signIn(page, demoLogins.issuer);
  await openPermit(page, permit.title);
  await captureWithText(page, 'detail-ready', 'Every point confirmed');
  await setOffline(page, true);
  await captureWithText(page, 'detail-offline', 'Work cannot start offline');
  await setOffline(page, false);
  await pressButton(page, 'Start work');
  await captureWithText(page, 'start', 'Oldest test');
  await page.route('**/start', route => route.abort());
  await page.getByRole('checkbox').click();
  await pressSheetButton(page, 'Start work');
  await captureWithText(page, 'start-unknown', 'Outcome unknown');
});

test('omitted point', async ({ page, crew, plant }) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump, { state: 'ready' });
  await crew.planner.post('/energy-points', {
    equipmentId: permit.equipmentId,
    code: 'Q-102',
    energyType: 'electrical',
    device: 'Heater isolator',
    method: 'Turn the handle to off and lock it.',
  });
  await signIn(page, demoLogins.issuer);
  await openPermit(page, permit.title);
  await captureWithText(page, 'detail-omitted', 'Treat it as live');
  await pressButton(page, 'Start work');
  await captureWithText(page, 'start-omitted', 'safe without a lock');
});

test('work', async ({ page, crew, plant }) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump, { state: 'in_progress' });
  await signIn(page, demoLogins.issuer);
  await openPermit(page, permit.title);
  await captureWithText(page, 'detail-in-progress', 'Every point stays locked');
  await recordTests(crew.locker, permit, pump.points[0], 12);
  await captureWithText(page, 'alarm', 'I understand');
  await pressButton(page, 'I understand');
  await captureWithText(page, 'detail-stopped', 'Work is stopped');
  await pressButton(page, 'End work');
  await captureWithText(page, 'end-work', 'Guards are fitted');
  for (const checkbox of await page.getByRole('checkbox').all()) {
    await checkbox.click();
  }
  await pressSheetButton(page, 'End work');
  await captureWithText(
    page,
    'detail-restoring',
    'Treat the equipment as live',
  );
});

test('menu', async ({ page, plant }) => {
  const permit = await plant.createPermit(await plant.createMachine(), {
    state: 'ready',
  });
  await signIn(page, demoLogins.issuer);
  await openPermit(page, permit.title);
  await pressButton(page, 'Permit actions');
  await captureWithText(page, 'menu', 'Withdraw permit');
  await pressSheetButton(page, 'Change crew');
  await pressSheetButton(page, 'Remove Ana Souza');
  await captureWithText(page, 'reassign', 'The locks of Ana Souza');
  await pressSheetButton(page, 'Save crew');
  await choosePermitAction(page, 'Extend permit');
  await captureWithText(page, 'extend', 'New end');
});

test('offline records', async ({ page, plant }) => {
  const permit = await plant.createPermit(await plant.createMachine());
  await signIn(page, demoLogins.locker);
  await openPermit(page, permit.title);
  await expect(page.getByText('Q-101 · Motor breaker')).toBeVisible();
  await setOffline(page, true);
  await pressButton(page, 'Q-101');
  await page.getByRole('textbox', { name: 'Your lock number' }).fill('0417');
  await pressSheetButton(page, 'Apply lock');
  await expect(page.getByRole('dialog')).toContainText(/pending sync/i);
  await pressButton(page, 'Dismiss');
  await captureWithText(page, 'detail-pending-sync', 'Pending sync');
  await openTab(page, 'History');
  await captureWithText(page, 'detail-history-offline', 'Retry');
});

test('cancellation', async ({ page, crew, plant }) => {
  const permit = await plant.createPermit(
    await plant.createMachine(waxInjector),
    { state: 'ready', title: 'Replace injection nozzle' },
  );
  await signIn(page, demoLogins.issuer);
  await openPermit(page, permit.title);
  await pressButton(page, 'Start work');
  await captureWithText(page, 'start-untagged', 'without a tag');
  await crew.issuer.post(`/permits/${permit.id}/withdraw`);
  await captureWithText(page, 'start-no-longer-ready', 'no longer ready');
  await pressSheetButton(page, 'Back to permit');
  await choosePermitAction(page, 'Cancel permit');
  await captureWithText(page, 'cancel', 'Keep permit');
  await pressSheetButton(page, 'Cancel permit');
  await captureWithText(page, 'detail-cancelled', 'No work is allowed');
});

test('500 steps and long names', async ({ page, plant }) => {
  const machine = await plant.createMachine({
    code: 'PAPER-MACHINE-2-DRYER-SECTION-DRIVE-0001',
    name: 'Dryer section sectional drives and steam supply',
    points: Array.from({ length: 250 }, (_, index) =>
      buildBreaker({
        code: `PM2-DRYER-SECTION-DRIVE-ISOLATOR-Q-${10000 + index}`,
        name: 'Drive isolator',
        tests: [buildVoltageTest(`TP-${index}`)],
        isUntagged: true,
      }),
    ),
  });
  const permit = await plant.createPermit(machine, {
    title:
      'Annual shutdown: inspect every dryer drive, gearbox and steam joint',
  });
  await signIn(page, demoLogins.locker);
  await openTab(page, 'Permits');
  await captureWithText(page, 'list-large', '0 of 250 isolated');
  await openPermit(page, permit.title);
  await captureWithText(page, 'detail-large', '250 points to lock');
});
