import type { Page } from '@playwright/test';

/** A string must match the whole name. */
export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}
