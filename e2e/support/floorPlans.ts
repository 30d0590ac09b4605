import { expect, type Locator, type Page } from '@playwright/test';

import type { ApiSession } from '../../dev/demo/ApiSession';
import type { Machine } from '../../dev/demo/createMachine';
import {
  buildBreaker,
  buildVoltageTest,
} from '../../dev/demo/machines/definition';
import { pumpHouse } from '../../dev/demo/plans/pumpHouse';
import { createFloorPlan } from '../../dev/demo/seedFloorPlans';
import type { Plant } from './createPlant';

/** Starts on Home. */
export async function openFloorPlan(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Floor plan', exact: true }).click();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
}

export function getMarker(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Moves the mouse to a position on the plan, given as fractions of its image. */
export async function moveMouseToPosition(
  page: Page,
  x: number,
  y: number,
): Promise<void> {
  const box = await page
    .getByRole('img', { name: /^Floor plan of/ })
    .boundingBox();
  await page.mouse.move(box.x + box.width * x, box.y + box.height * y, {
    steps: 20,
  });
}

/** Presses `marker` until its drag begins. */
export async function holdMarker(page: Page, marker: Locator): Promise<void> {
  await marker.hover();
  await page.mouse.down();
  await expect(page.getByTestId('drag-preview')).toHaveCSS('opacity', '1');
}

/** Creates a plan with 500 points, on two machines. The first six share one position. */
export async function createDensePlan(
  plant: Plant,
  planner: ApiSession,
): Promise<Machine[]> {
  const machines = await Promise.all(
    [1, 251].map(firstNumber =>
      plant.createMachine({
        code: `MCC-${firstNumber}`,
        name: 'Motor control centre',
        points: Array.from({ length: 250 }, (_, index) =>
          buildBreaker({
            code: `Q-${firstNumber + index}`,
            name: 'Feeder breaker',
            // This device has no demo picture, which saves 500 uploads.
            device: 'Circuit breaker',
            isUntagged: true,
            tests: [buildVoltageTest(`TP-${firstNumber + index}`)],
          }),
        ),
      }),
    ),
  );
  const positions = Object.fromEntries(
    machines
      .flatMap(machine => machine.points)
      .map(({ code }, index) => [
        code,
        index < 6
          ? [180, 230]
          : [20 + ((index * 241.56) % 320), 20 + ((index * 239.33) % 420)],
      ]),
  );
  await createFloorPlan(planner, { ...pumpHouse, positions }, machines);
  return machines;
}
