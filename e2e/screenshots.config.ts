import { defineConfig } from '@playwright/test';

import { SCREEN_SIZES } from '../dev/src/device/deviceSettings';
import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  testMatch: 'screenshots.ts',
  timeout: 900_000,
  projects: Object.entries(SCREEN_SIZES).map(([name, viewport]) => ({ name, use: { viewport } })),
});
