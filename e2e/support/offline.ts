import { expect, type Page } from '@playwright/test';
import type { Permit } from '../../src/services/api';
import { setOffline } from './device';
import { openPermit } from './permits';

export async function openPermitAndGoOffline(
  page: Page,
  permit: Permit,
): Promise<void> {
  await openPermit(page, permit.title);
  await expect(page.getByText('Available offline')).toBeVisible();
  await setOffline(page, true);
}

/** Starts on Home. */
export async function openSync(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Sync, / }).click();
  await expect(page.getByRole('heading', { name: 'Sync' })).toBeVisible();
}
