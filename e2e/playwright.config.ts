import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { SCREEN_SIZES } from '../dev/src/device/deviceSettings';

const previewServer: PlaywrightTestConfig['webServer'] = {
  command: 'npm run --silent dev -- --test-model --port 0',
  cwd: '..',
  // CI turns Metro's file watching off, so that an edit cannot reload a page during a test.
  env: { CI: '1', DATABASE_URL: '' },
  // Playwright passes the named group to its workers as the variable PREVIEW_URL.
  wait: { stdout: /preview is ready: (?<preview_url>\S+)/ },
  timeout: 600_000,
};

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  // Audio is captured in real time, and analysis is several times slower on a busy machine.
  timeout: 240_000,
  expect: { timeout: 60_000 },
  use: {
    actionTimeout: 60_000,
    baseURL: process.env.PREVIEW_URL,
    screenshot: 'only-on-failure',
    viewport: SCREEN_SIZES.phone,
  },
  webServer: process.env.PREVIEW_URL ? undefined : previewServer,
});
