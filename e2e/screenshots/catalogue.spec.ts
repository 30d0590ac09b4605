import { demoLogins } from '../../dev/demo/logins';
import { feedPump } from '../../dev/demo/machines/utilities';
import { captureScreen } from '../support/captureScreen';
import { openTab, restartApp, setOffline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';

test('equipment and points', async ({ page, demoPlant: _demoPlant }) => {
  await signIn(page, demoLogins.planner);
  await openTab(page, 'Plant');
  await page.getByRole('button', { name: 'Equipment', exact: true }).click();
  await expect(page.getByRole('button', { name: /^B-201/ })).toBeVisible();
  await captureScreen(page, 'list');

  await page.getByRole('searchbox').fill('turbine');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'list-no-results');

  await page.getByRole('searchbox').fill('p101');
  await page.getByRole('button', { name: /^P-101/ }).click();
  await expect(page.getByText('Being isolated')).toBeVisible();
  await captureScreen(page, 'equipment');

  await page.getByRole('button', { name: /^Q-101/ }).click();
  await expect(page.getByText('How to isolate')).toBeVisible();
  await captureScreen(page, 'energy-point');

  await page.getByRole('button', { name: /^TP-101/ }).click();
  await setOffline(page, true);
  await expect(page.getByRole('status')).toContainText('Offline');
  await page.getByText('Belongs to').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'test-point-offline');
});

test('longest codes', async ({ page, plant }) => {
  const code = 'RIVERSIDE0UTILITIES0PUMPHOUSE0TRAIN0P101';
  await plant.createMachine({
    ...feedPump,
    code,
    name: 'High-pressure multistage boiler feed pump, north train',
    points: [{ ...feedPump.points[0], code }],
  });
  await signIn(page, demoLogins.planner);
  await openTab(page, 'Plant');
  await page.getByRole('button', { name: code }).click();
  await expect(page.getByText('LOTO tree')).toBeVisible();
  await captureScreen(page, 'equipment-long-codes');
});

test('equipment without points', async ({ page, plant, crew }) => {
  await crew.planner.post('/equipment', {
    locationId: plant.location.id,
    code: 'P-103',
    name: 'Condensate pump',
  });
  await signIn(page, demoLogins.locker);
  await openTab(page, 'Plant');
  await page.getByRole('button', { name: /^P-103/ }).click();
  await expect(page.getByText('No energy points yet')).toBeVisible();
  await captureScreen(page, 'equipment-empty');
});

test('first download', async ({ page }) => {
  await page.route(/\/sync(\?|$)/, () => {});
  await signIn(page, demoLogins.administrator);
  await openTab(page, 'Plant');
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await captureScreen(page, 'list-loading');

  await setOffline(page, true);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'list-error');

  await page.unrouteAll();
  await setOffline(page, false);
  await restartApp(page);
  await openTab(page, 'Plant');
  await expect(page.getByText('Add your first site')).toBeVisible();
  await captureScreen(page, 'list-empty');
});
