import {
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';
import { openTab } from './device';

export function getViewer(page: Page): FrameLocator {
  return page.getByTitle(/^360° view of/).contentFrame();
}

export function getHotspot(page: Page, name: string | RegExp): Locator {
  return getViewer(page).getByRole('button', { name });
}

export async function waitForImage(page: Page): Promise<void> {
  await expect(page.getByRole('switch', { name: 'Motion' })).toBeVisible();
}

export async function openPumpHouse(page: Page): Promise<void> {
  await openTab(page, 'Plant');
  await page.getByRole('button', { name: /^Pump house,/ }).click();
}

/** Opens the view that seedPanorama creates. */
export async function openPumpAisle(page: Page): Promise<void> {
  await openPumpHouse(page);
  await page.getByRole('button', { name: /^Pump aisle/ }).click();
  await waitForImage(page);
}

/** The offset of a hotspot from the centre of the viewer, in whole pixels. */
export function getOffsetFromCenter(
  hotspot: Locator,
): Promise<{ x: number; y: number }> {
  return hotspot.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return {
      x: Math.round(x + width / 2) - Math.round(innerWidth / 2),
      y: Math.round(y + height / 2) - Math.round(innerHeight / 2),
    };
  });
}
