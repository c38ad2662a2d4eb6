import { expect, type Page } from '@playwright/test';

import { SCREEN_SIZES } from '../dev/src/device/deviceSettings';
import { findMatches, recordAndAnalyse } from './test/appActions';
import { test } from './test/fixtures';

function readAppWindowSize(page: Page) {
  const appDocument = page.frameLocator('.device-frame').locator('html');
  return appDocument.evaluate(() => ({ width: innerWidth, height: innerHeight }));
}

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(({ page }) => page.goto('/'));

test('the panel beside the device frame feeds a demo bird to the app', async ({ page }) => {
  const app = page.frameLocator('.device-frame');
  await page.getByRole('button', { name: 'Great Blue Heron' }).click();

  await recordAndAnalyse(app);

  await expect(findMatches(app).first()).toContainText('Great Blue Heron');
});

test("the device size sets the app's window size", async ({ page }) => {
  await page.getByRole('combobox', { name: 'Device size' }).selectOption('small');

  await expect.poll(() => readAppWindowSize(page)).toEqual(SCREEN_SIZES.small);
});

test("the app fills a window that is narrowed to a phone's size", async ({ page }) => {
  await page.getByRole('complementary').waitFor();

  await page.setViewportSize(SCREEN_SIZES.small);

  await expect(page.getByRole('complementary')).toBeHidden();
  await expect.poll(() => readAppWindowSize(page)).toEqual(SCREEN_SIZES.small);
});
