// Draws pumpHouse.jpg. Run `npx tsx dev/demo/panorama/render.mts` after changing the scene.
import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { build } from 'vite';
import { findChromium } from '../../../e2e/support/findChromium';

const SOURCE_DIRECTORY = 'dev/demo/panorama';
const BUILD_DIRECTORY = 'build/pumpHouse';
const JPEG_QUALITY = 0.8;

await build({
  configFile: false,
  logLevel: 'warn',
  build: {
    outDir: BUILD_DIRECTORY,
    lib: {
      entry: `${SOURCE_DIRECTORY}/main.ts`,
      formats: ['iife'],
      name: 'scene',
      fileName: 'scene',
    },
  },
});

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
page.on('pageerror', console.error);
await page.addScriptTag({ path: `${BUILD_DIRECTORY}/scene.iife.js` });
const dataUrl = await page.evaluate(
  quality => document.querySelector('canvas')!.toDataURL('image/jpeg', quality),
  JPEG_QUALITY,
);
await browser.close();
writeFileSync(
  `${SOURCE_DIRECTORY}/pumpHouse.jpg`,
  dataUrl.slice(dataUrl.indexOf(',') + 1),
  'base64',
);
