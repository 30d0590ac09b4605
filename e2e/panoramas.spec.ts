import { demoLogins } from '../dev/demo/logins';
import { feedPump } from '../dev/demo/machines/utilities';
import { lockPoint } from '../dev/demo/permitActions';
import { seedPanorama } from '../dev/demo/seedPanorama';
import { restartApp, signIn } from './support/device';
import { expect, test } from './support/fixtures';
import { chooseImage, createImage } from './support/images';
import {
  getHotspot,
  getOffsetFromCenter,
  getViewer,
  openPumpAisle,
  openPumpHouse,
  waitForImage,
} from './support/panoramas';

test('Acceptance check 12: a hotspot reopens at the same yaw and pitch', async ({
  page,
  plant,
  crew,
}) => {
  const pump = await plant.createMachine();
  await signIn(page, demoLogins.planner);
  await openPumpHouse(page);
  await page.getByRole('button', { name: 'Add 360° view' }).click();
  await chooseImage(page, createImage(800, 400));
  await page.getByRole('button', { name: 'Add view' }).click();
  await waitForImage(page);

  await page.getByRole('button', { name: 'Add hotspot' }).click();
  await page.getByRole('button', { name: /^Q-101/ }).click();
  await page.getByRole('switch', { name: 'Motion' }).check();
  await page.evaluate(() =>
    window.motionSimulator.setDirection({ yaw: -132.5, pitch: 12.3 }),
  );
  await expect(page.getByText('132.5° left · 12.3° up')).toBeVisible();
  await page.getByRole('button', { name: 'Save hotspot' }).click();
  await expect(page.getByText('Hotspot of Q-101 saved')).toBeVisible();

  await restartApp(page);
  await openPumpHouse(page);
  await page.getByRole('button', { name: /^P-101/ }).click();
  await page.getByRole('button', { name: /^Q-101/ }).click();
  await page.getByRole('button', { name: 'Show in 360° view' }).click();

  expect(await getOffsetFromCenter(getHotspot(page, 'Q-101'))).toEqual({
    x: 0,
    y: 0,
  });
  expect(await crew.planner.get(`/points/${pump.points[0].id}`)).toMatchObject({
    energyPoint: { panoYaw: -132.5, panoPitch: 12.3 },
  });
});

test('a hotspot shows a lock applied on another device', async ({
  page,
  plant,
  crew,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await seedPanorama(crew.planner, plant.location.id, [pump]);
  await signIn(page, demoLogins.observer);
  await openPumpAisle(page);
  await expect(
    getHotspot(page, 'V-101A, Suction valve, Unlocked'),
  ).toBeVisible();

  await lockPoint(crew.locker, permit, pump.points[3]);

  await expect(
    getHotspot(page, /^V-101A, Suction valve, Locked$/),
  ).toBeVisible();
});

test('markup in a point code or name stays text', async ({
  page,
  plant,
  crew,
}) => {
  const code = '<b>Q-1</b>';
  const name = '</script><i>"Main" & \\spare</i>';
  const pump = await plant.createMachine({
    ...feedPump,
    points: [{ ...feedPump.points[0], code, name }],
  });
  const panorama = await seedPanorama(crew.planner, plant.location.id, []);
  await crew.planner.put(`/energy-points/${pump.points[0].id}/hotspot`, {
    panoramaId: panorama.id,
    panoYaw: 0,
    panoPitch: 0,
  });
  await signIn(page, demoLogins.observer);
  await openPumpAisle(page);

  await page.getByRole('radio', { name: code }).click();

  await expect(getViewer(page).getByText(name)).toBeVisible();
  await expect(getHotspot(page, code)).toHaveText(code + name);
});
