import type { Page } from '@playwright/test';
import { renderSvg } from '../../dev/demo/images';
import { pressButton } from './controls';
import { openTab } from './device';

/** Returns a PNG of a circle on a plain background. */
export function createImage(width: number, height: number): Promise<Buffer> {
  return renderSvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="#CBD5E1"/>
      <circle cx="50%" cy="50%" r="20%" fill="#1D4ED8"/>
    </svg>`,
  );
}

/** Supplies `content` as the image chosen in the gallery. */
export async function pickImage(page: Page, content: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'image.png',
    mimeType: 'image/png',
    buffer: content,
  });
}

/** Picks `content`, and waits for the server's response to its upload. */
export async function chooseImage(
  page: Page,
  content: Buffer | Promise<Buffer>,
): Promise<void> {
  const response = page.waitForResponse('**/media');
  await pickImage(page, await content);
  await response;
}

/** Starts on any tab, and ends in the point's form with the image sources shown. */
export async function openPhotoReplacement(
  page: Page,
  equipmentCode: string,
  pointCode: string,
): Promise<void> {
  await openTab(page, 'Plant');
  await page.getByRole('searchbox').fill(equipmentCode);
  await pressButton(page, new RegExp(`^${equipmentCode}`));
  await pressButton(page, new RegExp(`^${pointCode}`));
  await pressButton(page, `Actions for ${pointCode}`);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Replace');
}
