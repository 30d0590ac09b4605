import type { Page } from '@playwright/test';

import { pressButton } from './controls';
import { openTab } from './device';
import { pressSheetButton } from './permits';

export async function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function openFromMore(page: Page, title: string): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${title},`));
}

export async function openPerson(page: Page, name: string): Promise<void> {
  await openFromMore(page, 'People');
  await pressButton(page, new RegExp(`^${name}`));
  await page.getByRole('heading', { name: 'Training' }).waitFor();
}

/** Starts on an invited person's screen, and leaves the code's sheet open. */
export async function issueAccessCode(page: Page): Promise<string> {
  await pressButton(page, 'No e-mail? Give a code');
  await pressSheetButton(page, 'Create code');
  return page
    .getByRole('dialog')
    .getByText(/^\w{4}-\w{4}$/)
    .innerText();
}
