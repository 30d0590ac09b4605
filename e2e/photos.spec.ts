import { demoLogins } from '../dev/demo/logins';
import { pressButton } from './support/controls';
import { restartApp, setOffline, signIn } from './support/device';
import { expect, test } from './support/fixtures';
import { createImage, openPhotoReplacement, pickImage } from './support/images';
import { openPermit } from './support/permits';
import { scanInPermit } from './support/pointActions';

test('a failed photo upload is retried and saved', async ({
  page,
  plant,
  crew,
}) => {
  const [breaker] = (await plant.createMachine()).points;
  await signIn(page, demoLogins.planner);
  await openPhotoReplacement(page, 'P-101', 'Q-101');
  await setOffline(page, true);
  await pickImage(page, await createImage(400, 300));
  await expect(page.getByText('Not uploaded', { exact: true })).toBeVisible();

  await setOffline(page, false);
  const upload = page.waitForResponse('**/media');
  await pressButton(page, 'Retry upload');
  const { url } = await (await upload).json();
  await pressButton(page, 'Save');

  await expect
    .poll(() => crew.planner.get(`/points/${breaker.id}`))
    .toMatchObject({ energyPoint: { photoUrl: url } });
});

test.describe('the lock sheet', () => {
  let openLockSheet;

  test.beforeEach(async ({ page, plant }) => {
    const pump = await plant.createMachine();
    const permit = await plant.createPermit(pump);
    openLockSheet = async () => {
      await openPermit(page, permit.title);
      await scanInPermit(page, pump.points[0]);
    };
  });

  test('shows the photo after an offline restart', async ({ page }) => {
    const photo = page.getByRole('button', { name: 'Photo of Q-101' });
    await signIn(page, demoLogins.locker);
    await openLockSheet();
    await expect(page.getByText('Available offline')).toBeAttached();

    await setOffline(page, true);
    await restartApp(page);
    await openLockSheet();

    await expect(photo).toBeVisible();
  });

  test('opens the photo to zoom, and keeps the typed lock number', async ({
    page,
  }) => {
    await signIn(page, demoLogins.locker);
    await openLockSheet();
    await page.getByLabel('Your lock number').fill('0417');

    await pressButton(page, 'Photo of Q-101');
    await pressButton(page, 'Zoom in');
    const photo = page.getByLabel('Photo of Q-101').last();
    await expect
      .poll(async () => (await photo.boundingBox()).width)
      .toBeGreaterThan(page.viewportSize().width);
    await pressButton(page, 'Back');

    await expect(page.getByLabel('Your lock number')).toHaveValue('0417');
  });

  test('refreshes an expired token to download the photo', async ({ page }) => {
    let isExpired = true;
    await page.route('**/auth/refresh', route => {
      isExpired = false;
      return route.continue();
    });
    await page.route('**/media/*', route =>
      route.continue(
        isExpired ? { headers: { authorization: 'Bearer expired' } } : {},
      ),
    );

    await signIn(page, demoLogins.locker);
    await openLockSheet();

    await expect(
      page.getByRole('button', { name: 'Photo of Q-101' }),
    ).toBeVisible();
  });
});
