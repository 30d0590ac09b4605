import type { Page } from '@playwright/test';

import { renderSvg } from '../../dev/demo/images';
import { demoLogins } from '../../dev/demo/logins';
import {
  isolatePoints,
  lockPoint,
  recordTests,
} from '../../dev/demo/permitActions';
import { boilerHouse } from '../../dev/demo/plans/boilerHouse';
import { pumpHouse } from '../../dev/demo/plans/pumpHouse';
import { createFloorPlan } from '../../dev/demo/seedFloorPlans';
import { captureScreen } from '../support/captureScreen';
import { setOffline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  createDensePlan,
  moveMouseToPosition,
  openFloorPlan,
} from '../support/floorPlans';
import { chooseImage } from '../support/images';
import { openPermit, pressSheetButton } from '../support/permits';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function capturePlan(page: Page, name: string) {
  await expect(
    page.getByRole('img', { name: /^Floor plan of/ }),
  ).toBeAttached();
  await captureScreen(page, name);
}

test('viewer', async ({ page, crew, demoPlant, server }) => {
  const [, , tensioner] = demoPlant.machines.conveyor.points;
  await crew.planner.delete(`/energy-points/${tensioner.id}/plan-position`);
  await signIn(page, demoLogins.locker);
  await expect(page.getByText('Your next steps')).toBeVisible();
  await captureScreen(page, 'home');
  await openFloorPlan(page);
  await pressButton(page, 'Switch plan');
  await captureScreen(page, 'switcher');
  await pressSheetButton(page, 'Baling line');
  await capturePlan(page, 'baling-line');
  await pressButton(page, '1 point not on this plan');
  await captureScreen(page, 'missing-points');
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Switch plan');
  await pressSheetButton(page, 'Boiler house');
  await capturePlan(page, 'boiler-house');
  await pressButton(page, 'Switch plan');
  await pressSheetButton(page, 'Pump house');
  await capturePlan(page, 'pump-house');
  await pressButton(page, /^Filter/);
  await captureScreen(page, 'filter');
  await pressSheetButton(page, 'All points');
  await pressButton(page, /points shown/);
  await captureScreen(page, 'point-list');
  await pressSheetButton(page, 'Cancel');
  await server.stop();
  await expect(page.getByText(/^As of/)).toBeVisible();
  await capturePlan(page, 'paused');
});

test('show on plan', async ({ page, plant, crew }) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await createFloorPlan(crew.planner, pumpHouse, [pump]);
  await signIn(page, demoLogins.administrator);
  await captureScreen(page, 'home-administrator');
  await openPermit(page, permit.title);
  await pressButton(page, 'Permit actions');
  await captureScreen(page, 'permit');
  await pressButton(page, 'Show on plan');
  await capturePlan(page, 'from-permit');
  await pressButton(page, 'V-101A, Unlocked');
  await captureScreen(page, 'point');
  await pressButton(page, /^Show on plan/);
  await capturePlan(page, 'from-point');
  await pressButton(page, 'Back');
  await pressButton(page, 'Actions for V-101A');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Floor plan position');
  await capturePlan(page, 'position-picker');
  await pressButton(page, 'Move left');
  await pressButton(page, 'Place here');
  await captureScreen(page, 'position-field');
});

test('drawing unavailable', async ({ page, plant, crew }) => {
  await createFloorPlan(crew.planner, pumpHouse, [await plant.createMachine()]);
  await page.route('**/media/*', route => route.fulfill({ status: 404 }));
  await signIn(page, demoLogins.observer);
  await pressButton(page, 'Floor plan');
  await expect(page.getByText('The drawing could not be loaded')).toBeVisible();
  await captureScreen(page, 'drawing-failed');
  await setOffline(page, true);
  await expect(page.getByText('not on the phone yet')).toBeVisible();
  await captureScreen(page, 'drawing-offline');
});

test('500 markers', async ({ page, plant, crew }) => {
  const [first, second] = await createDensePlan(plant, crew.planner);
  await plant.createPermit(second, { state: 'ready' });
  const permit = await plant.createPermit(first);
  await isolatePoints(crew.locker, permit, first.points.slice(0, 220));
  for (const point of first.points.slice(220, 242)) {
    await lockPoint(crew.locker, permit, point);
  }
  await recordTests(crew.locker, permit, first.points[40], 12);
  await signIn(page, demoLogins.observer);
  await openFloorPlan(page);
  for (const zoom of [1, 4, 16]) {
    await capturePlan(page, `dense-zoom-${zoom}`);
    await pressButton(page, 'Zoom in');
    await pressButton(page, 'Zoom in');
  }
  await pressButton(page, /^[67] points, worst/);
  await captureScreen(page, 'dense-same-position');
});

test('editor', async ({ page, plant }) => {
  await plant.createMachine();
  await signIn(page, demoLogins.planner);
  await pressButton(page, 'Floor plan');
  await expect(page.getByText('No floor plans yet')).toBeVisible();
  await captureScreen(page, 'empty');
  await pressButton(page, 'Add floor plan');
  await pressButton(page, 'Save');
  await captureScreen(page, 'form-errors');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ground floor');
  await pressButton(page, 'Location');
  await pressSheetButton(page, 'Pump house');
  await chooseImage(page, renderSvg(pumpHouse.svgText));
  await pressButton(page, 'Save');
  await capturePlan(page, 'editor-new');

  await page.getByRole('button', { name: 'Place Q-101' }).hover();
  await page.mouse.down();
  await moveMouseToPosition(page, 0.12, 0.1);
  await page.mouse.up();
  await expect(page.getByText('Q-101 saved')).toBeVisible();
  await capturePlan(page, 'editor-saved');
  await pressButton(page, 'Place V-101A');
  await capturePlan(page, 'editor-crosshair');
  await pressButton(page, 'Place here');
  await pressButton(page, 'Move V-101A');
  await setOffline(page, true);
  await pressButton(page, 'Place here');
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePlan(page, 'editor-save-failed');
  await setOffline(page, false);
  await pressButton(page, 'Place here');

  await pressButton(page, 'Plan actions');
  await captureScreen(page, 'editor-menu');
  await pressSheetButton(page, 'Rename or replace drawing');
  await pressButton(page, /^Replace/);
  await chooseImage(page, renderSvg(boilerHouse.svgText));
  await captureScreen(page, 'form-replaced');
  await pressButton(page, 'Save');
  await capturePlan(page, 'editor-review');
  await pressButton(page, 'Plan actions');
  await pressSheetButton(page, 'Delete plan');
  await captureScreen(page, 'editor-delete');
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await capturePlan(page, 'review');
});
