import { demoLogins } from '../../dev/demo/logins';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { openTab, setOffline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { fillFields } from '../support/plant';

async function captureWithText(page, name, text) {
  const element = page.getByText(text).filter({ visible: true }).last();
  await expect(element).toBeVisible();
  await element.scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('an empty server', async ({ page }) => {
  await signIn(page, demoLogins.administrator);
  await captureWithText(page, 'guide-start', 'Set up your plant');
  await openTab(page, 'Plant');
  await captureWithText(page, 'tree-empty', 'Add your first site');

  await pressButton(page, 'Add to the plant');
  await fillFields(page, { Name: 'Riverside Mill' });
  await pressButton(page, 'Time zone');
  await page.getByRole('searchbox').fill('united');
  await captureWithText(page, 'time-zones', 'Chicago · United States');
  await page.getByRole('searchbox').fill('manchester');
  await pressButton(page, /^London/);
  await captureScreen(page, 'site-form');
  await pressButton(page, 'Save');
  await pressButton(page, /^Riverside Mill, Site/);
  await captureWithText(page, 'location-empty', 'A machine that you lock out');

  await pressButton(page, 'Add equipment');
  await pressButton(page, 'Save');
  await captureWithText(page, 'equipment-form-errors', 'Enter a name.');
  await fillFields(page, { Code: 'P-140', Name: 'Process pump' });
  await pressButton(page, 'Save');
  await captureWithText(page, 'equipment-empty', 'No energy points yet');

  await pressButton(page, 'Add energy point');
  await fillFields(page, { Code: 'Q-140', Name: 'MCC breaker' });
  await page.getByRole('radio', { name: 'Electrical' }).click();
  await captureScreen(page, 'energy-form');
  await pressButton(page, 'Circuit breaker');
  await captureWithText(page, 'energy-form-isolation', 'Isolation method');
  await captureWithText(page, 'energy-form-position', 'This saves the point');
  await pressButton(page, 'Save');
  await captureWithText(page, 'equipment-no-tests', 'No tests yet');

  await pressButton(page, 'Add test point');
  await pressButton(page, 'Voltage');
  await captureScreen(page, 'test-form');
  await fillFields(page, { Tolerance: '0,5' });
  await captureWithText(page, 'test-form-limits', 'This saves the point');
  await pressButton(page, 'Save');
  await expect(page.getByText('Write 1 missing tag')).toBeVisible();
  await pressButton(page, 'Actions for P-140');
  await pressButton(page, 'Delete');
  await captureWithText(page, 'equipment-delete', 'Delete P-140?');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await captureWithText(page, 'guide-tree', '3 of 6 done');
});

test('the demo plant', async ({ page, crew, demoPlant }) => {
  await signIn(page, demoLogins.administrator);
  await openTab(page, 'Plant');
  await pressButton(page, 'Collapse Production');
  await captureScreen(page, 'tree');
  await pressButton(page, 'Actions for Utilities');
  await captureWithText(page, 'tree-menu', 'It holds');
  await pressButton(page, 'Rename or move');
  await captureWithText(page, 'location-form', 'Edit location');
  await pressButton(page, 'Part of');
  await captureWithText(page, 'location-picker', 'it is a site');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await page.getByRole('searchbox').fill('feed pump');
  await captureWithText(page, 'tree-search', 'P-102');
  await pressButton(page, /^Pump house/);
  await captureWithText(page, 'location', 'Floor plans');
  await pressButton(page, /^P-101/);
  await captureWithText(page, 'equipment', 'Being isolated');
  await pressButton(page, 'Actions for P-101');
  await captureWithText(page, 'equipment-menu', 'It is in use');

  await pressButton(page, 'Edit');
  await fillFields(page, { Name: 'North feed pump' });
  const { id, locationId, code, version } = demoPlant.machines.feedPump;
  await crew.planner.put(`/equipment/${id}`, {
    locationId,
    code,
    version,
    name: 'Feed pump 1',
    description: 'Uprated to 90 kW.',
  });
  await pressButton(page, 'Save');
  await captureWithText(page, 'conflict', 'Someone else saved first');
  await pressButton(page, 'Save');

  await pressButton(page, /^Q-101/);
  await captureWithText(page, 'point-position', 'Zero-energy tests');
  await pressButton(page, 'Actions for Q-101');
  await pressButton(page, 'Edit');
  await setOffline(page, true);
  await captureWithText(page, 'energy-form-offline', 'Open permits keep');
  await setOffline(page, false);
  await captureWithText(page, 'energy-form-placed', 'This saves the point');
});
