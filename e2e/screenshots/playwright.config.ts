import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testIgnore: [],
  timeout: 600_000,
  use: { deviceScaleFactor: 1.5 },
});
