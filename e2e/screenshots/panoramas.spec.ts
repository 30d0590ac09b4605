import { demoLogins } from '../../dev/demo/logins';
import { readPumpHouseImage, seedPanorama } from '../../dev/demo/seedPanorama';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { setOffline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { chooseImage, createImage } from '../support/images';
import {
  getHotspot,
  getViewer,
  openPumpAisle,
  openPumpHouse,
  waitForImage,
} from '../support/panoramas';

test('viewer', async ({ page, demoPlant: _demoPlant }) => {
  await signIn(page, demoLogins.planner);
  await openPumpAisle(page);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await captureScreen(page, 'viewer');

  await page.getByRole('radio', { name: /^Q-101/ }).click();
  await captureScreen(page, 'selected');

  await pressButton(page, 'Move or remove Q-101');
  await expect(page.getByText(/° left/)).toBeVisible();
  await captureScreen(page, 'move');

  await pressButton(page, 'Cancel');
  await page.getByRole('radio', { name: /^V-101A/ }).click();
  await setOffline(page, true);
  await expect(getHotspot(page, /^V-101A.*last synced/)).toBeVisible();
  await captureScreen(page, 'offline');
});

test('import and first hotspot', async ({ page, plant }) => {
  await plant.createMachine();
  await signIn(page, demoLogins.planner);
  await openPumpHouse(page);
  await pressButton(page, 'Add 360° view');
  await chooseImage(page, createImage(400, 300));
  await expect(page.getByText(/400 × 300/)).toBeVisible();
  await captureScreen(page, 'import-refused');

  await chooseImage(page, readPumpHouseImage());
  await expect(
    page.getByRole('img', { name: '360° image' }).first(),
  ).toBeVisible();
  await captureScreen(page, 'import');

  await pressButton(page, 'Add view');
  await waitForImage(page);
  await captureScreen(page, 'empty');

  await pressButton(page, 'Add hotspot');
  await captureScreen(page, 'choose-point');

  await pressButton(page, /^V-101B/);
  await getViewer(page)
    .locator('body')
    .click({ position: { x: 98, y: 254 } });
  await expect(page.getByText(/° left/)).toBeVisible();
  await captureScreen(page, 'place');
});

test('form field', async ({ page, plant, crew }) => {
  await seedPanorama(crew.planner, plant.location.id, [
    await plant.createMachine(),
  ]);
  await signIn(page, demoLogins.planner);
  await openPumpHouse(page);
  await expect(page.getByText('4 hotspots')).toBeVisible();
  await captureScreen(page, 'location');

  await pressButton(page, /^P-101/);
  await pressButton(page, /^Add (an )?energy point/);
  await pressButton(page, /^360° view/);
  await captureScreen(page, 'field-choose');

  await pressButton(page, /^Pump aisle/);
  await expect(page.getByText('Straight ahead · level')).toBeVisible();
  await captureScreen(page, 'field-aim');
});

test('failures and menu', async ({ page, plant, crew }) => {
  await seedPanorama(crew.planner, plant.location.id, [
    await plant.createMachine(),
  ]);
  await signIn(page, demoLogins.planner);
  await openPumpHouse(page);
  await setOffline(page, true);
  await pressButton(page, /^Pump aisle/);
  await expect(page.getByText(/not on your phone yet/)).toBeVisible();
  await captureScreen(page, 'not-downloaded');

  await setOffline(page, false);
  const download = new Promise(resolve =>
    page.route(/rendition=display/, resolve),
  );
  await pressButton(page, 'Retry');
  const route = await download;
  await captureScreen(page, 'loading');

  await route.continue();
  await waitForImage(page);
  await getViewer(page)
    .locator('canvas')
    .evaluate(canvas =>
      canvas
        .getContext('webgl')
        .getExtension('WEBGL_lose_context')
        .loseContext(),
    );
  await expect(page.getByText('Could not show this view')).toBeVisible();
  await captureScreen(page, 'display-failed');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'menu');

  await pressButton(page, 'Rename view');
  await captureScreen(page, 'rename');
});
