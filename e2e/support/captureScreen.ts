import { test, type Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { auditAccessibility } from './auditAccessibility';
import { scaleText } from './scaleText';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

interface Variant {
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  fontScale: number;
}

const variants = {
  light: { colorScheme: 'light', width: 390, height: 844, fontScale: 1 },
  dark: { colorScheme: 'dark', width: 390, height: 844, fontScale: 1 },
  narrow: { colorScheme: 'light', width: 320, height: 640, fontScale: 1 },
  large: { colorScheme: 'light', width: 360, height: 780, fontScale: 2 },
} satisfies Record<string, Variant>;

/** A resize takes one frame each to dispatch, to report onLayout and to render. */
async function waitForLayout(): Promise<void> {
  await document.fonts.ready;
  for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
    await new Promise(requestAnimationFrame);
  }
}

async function applyVariant(
  page: Page,
  { colorScheme, width, height, fontScale }: Variant,
): Promise<void> {
  await page.evaluate(scaleText, 1);
  await page.evaluate(scale => window.setFontScale(scale), fontScale);
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate(waitForLayout);
  if (fontScale !== 1) {
    await page.evaluate(scaleText, fontScale);
    await page.evaluate(waitForLayout);
  }
}

/**
 * Writes the current state to build/screenshots/<spec file>/: <name>.<variant>.png for each
 * variant, and its accessibility violations to <name>.json.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const area = path.basename(test.info().file, '.spec.ts');
  const pathPrefix = path.join(OUTPUT_DIRECTORY, area, name);
  for (const [suffix, variant] of Object.entries(variants)) {
    await applyVariant(page, variant);
    await page.screenshot({ path: `${pathPrefix}.${suffix}.png` });
  }
  await applyVariant(page, variants.light);
  const violations = await auditAccessibility(page);
  await writeFile(`${pathPrefix}.json`, JSON.stringify(violations, null, 2));
}
