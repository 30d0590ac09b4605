import { renderSvg } from '../../dev/demo/images';
import { demoLogins } from '../../dev/demo/logins';
import { drawPointPicture } from '../../dev/demo/pictures/drawPointPicture';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openPhotoReplacement, pickImage } from '../support/images';
import { openPermit } from '../support/permits';
import { scanInPermit } from '../support/pointActions';

async function captureField(page, name, text) {
  await page
    .getByText(text, { exact: true })
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
}

test('photo field', async ({ page, plant }) => {
  const pump = await plant.createMachine();
  await signIn(page, demoLogins.planner);
  await openPhotoReplacement(page, 'P-101', 'Q-101');
  await page.evaluate(() => {
    window.deviceSimulator.imagePicker.isCameraDenied = true;
  });
  await pressButton(page, 'Take photo');
  await captureField(page, 'camera-denied', 'Camera access is off');
  await pickImage(page, Buffer.alloc(12 * 1024 * 1024));
  await captureField(
    page,
    'too-large',
    'This image is 12 MB. The limit is 10 MB.',
  );

  let heldRoute;
  await page.route('**/media', route => (heldRoute = route), { times: 1 });
  await pickImage(page, await renderSvg(drawPointPicture(pump.points[2])));
  await captureField(page, 'uploading', 'Cancel upload');
  await heldRoute.abort();
  await captureField(page, 'upload-failed', 'Not uploaded');
  await pressButton(page, 'Retry upload');
  await expect(page.getByRole('img', { name: /^Photo/ }).first()).toBeVisible();
  await captureField(page, 'uploaded', 'Replace');
});

test('lock sheet and full-screen view', async ({ page, plant }) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await page.route('**/media/*', route =>
    route.fulfill({
      status: 404,
      json: { code: 'not_found', reason: 'Not found.' },
    }),
  );
  await signIn(page, demoLogins.locker);
  await openPermit(page, permit.title);
  await scanInPermit(page, pump.points[0]);
  await captureField(page, 'download-failed', 'Couldn’t load this image.');
  await page.unrouteAll();
  await page.getByRole('dialog').getByRole('button', { name: 'Retry' }).click();
  await expect(
    page.getByRole('button', { name: 'Photo of Q-101' }),
  ).toBeVisible();
  await captureScreen(page, 'lock-sheet');

  await pressButton(page, 'Photo of Q-101');
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await captureScreen(page, 'full-screen');
});
