import { expect, type Locator, type Page } from '@playwright/test';
import { openTab } from './device';

const HANDLE_CENTER_OFFSET = 24;

export async function openTree(
  page: Page,
  equipmentCode: string,
): Promise<void> {
  await openTab(page, 'Plant');
  await page.getByRole('searchbox').fill(equipmentCode);
  await page
    .getByRole('button', { name: new RegExp(`^${equipmentCode}`) })
    .click();
  await page.getByRole('button', { name: /^LOTO tree/ }).click();
}

/** Locates a step in the editor by its title, such as "Lock Q-101". */
export function getStep(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^[\\d.]+ ${title},`) });
}

/** Lists the editor's mounted steps from top to bottom, as "1.1 Test TP-101". */
export function listSteps(page: Page): Promise<string[]> {
  return page
    .getByRole('button', { name: /^[\d.]+ (Lock|Test) / })
    .evaluateAll(elements =>
      elements
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(element => element.ariaLabel.split(',')[0]),
    );
}

/** Presses the step's handle and moves the pointer by `x` and `y`, without releasing it. */
export async function startStepDrag(
  page: Page,
  title: string,
  { x = 0, y = 0 },
): Promise<void> {
  const step = getStep(page, title);
  await step.hover();
  const box = await step.boundingBox();
  const handleX = box.x + box.width + HANDLE_CENTER_OFFSET;
  const handleY = box.y + box.height / 2;
  await page.mouse.move(handleX, handleY);
  await page.mouse.down();
  await page.mouse.move(handleX + x, handleY + y, { steps: 8 });
}

/** Drags a step to the top of the step `toTitle`, and sideways by `offsetX`. */
export async function dragStep(
  page: Page,
  title: string,
  { toTitle = title, offsetX = 0 },
): Promise<void> {
  const source = await getStep(page, title).boundingBox();
  const target = await getStep(page, toTitle).boundingBox();
  await startStepDrag(page, title, { x: offsetX, y: target.y - source.y });
  await page.mouse.up();
}

export async function publishTree(page: Page, version = 1): Promise<void> {
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page
    .getByRole('button', { name: `Publish version ${version}` })
    .click();
  await expect(page.getByText(`Version ${version} published`)).toBeVisible();
}

export async function openTreeEditor(
  page: Page,
  equipmentCode: string,
): Promise<void> {
  await openTree(page, equipmentCode);
  await page.getByRole('button', { name: 'Edit tree' }).click();
}
