import { test, type Page } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

// The default comes last, so the test continues in it.
const variants = [
  { suffix: 'narrow', colorScheme: 'light', width: 320, height: 640 },
  { suffix: 'dark', colorScheme: 'dark', width: 390, height: 844 },
  { suffix: 'light', colorScheme: 'light', width: 390, height: 844 },
] as const;

/** A resize takes one frame each to dispatch, to report onLayout and to render. */
async function waitForLayout(): Promise<void> {
  await document.fonts.ready;
  for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
    await new Promise(requestAnimationFrame);
  }
}

/** Writes build/screenshots/<spec file>/<name>.<variant>.png for the current state. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const area = path.basename(test.info().file, '.spec.ts');
  for (const { suffix, colorScheme, width, height } of variants) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate(waitForLayout);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, area, `${name}.${suffix}.png`),
    });
  }
}
