import type { Page } from '@playwright/test';

import { pressButton } from './controls';

/** A key may omit the label's "(optional)". */
export async function fillFields(
  page: Page,
  textsByLabel: Record<string, string>,
): Promise<void> {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
}

/** Starts on the empty Plant tab, and ends on the equipment's detail screen. */
export async function addFirstEquipment(
  page: Page,
  code: string,
  name: string,
): Promise<void> {
  await pressButton(page, 'Add to the plant');
  await fillFields(page, { Name: 'Riverside Mill' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Actions for Riverside Mill');
  await pressButton(page, 'Add location');
  await fillFields(page, { Name: 'Utilities' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Actions for Utilities');
  await pressButton(page, 'Add equipment');
  await fillFields(page, { Code: code, Name: name });
  await pressButton(page, 'Save');
  await page.getByText('No energy points yet').waitFor();
}
