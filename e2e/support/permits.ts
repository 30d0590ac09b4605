import { expect, type Page } from '@playwright/test';

import { openTab } from './device';

export async function openPermit(page: Page, title: string): Promise<void> {
  await openTab(page, 'Permits');
  await expect(
    page.getByRole('searchbox', { name: 'Search permits' }),
  ).toBeVisible();
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
}

export async function pressSheetButton(
  page: Page,
  name: string,
): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function choosePermitAction(
  page: Page,
  name: string,
): Promise<void> {
  await page.getByRole('button', { name: 'Permit actions' }).click();
  await pressSheetButton(page, name);
}
