import { expect } from '@playwright/test';

import { findMatches, recordAndAnalyse } from './test/appActions';
import { test } from './test/fixtures';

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

  const appDocument = page.frameLocator('.device-frame').locator('html');
  await expect
    .poll(() => appDocument.evaluate(() => [innerWidth, innerHeight]))
    .toEqual([320, 568]);
});
