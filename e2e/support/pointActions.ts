import type { Page } from '@playwright/test';

import type { MachinePoint } from '../../dev/demo/createMachine';
import { pressSheetButton } from './permits';
import { tapPointTag } from './tags';

/** Starts on a permit's detail screen. */
export async function scanInPermit(
  page: Page,
  point: MachinePoint,
): Promise<void> {
  await page.getByRole('button', { name: 'Scan tag' }).click();
  await tapPointTag(page, point);
}

export async function applyLock(page: Page, lockNumber: string): Promise<void> {
  await page.getByLabel('Your lock number').fill(lockNumber);
  await pressSheetButton(page, 'Apply lock');
}

export async function recordReading(
  page: Page,
  reading: string,
): Promise<void> {
  await page.getByLabel('Measured value').fill(reading);
  await pressSheetButton(page, 'Record');
}
