import { expect } from '@playwright/test';

import { findByTestId, recordAndAnalyse, pressTestIds } from './test/appActions';
import { test } from './test/fixtures';

test('a swipe and a confirmation delete a recording', async ({ page }) => {
  await page.goto('/');
  await recordAndAnalyse(page);
  await pressTestIds(page, 'header.back', 'tab.library');
  const { x, y, width, height } = await findByTestId(page, 'recording.card').boundingBox();

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 80, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await pressTestIds(page, 'library.delete', 'delete.confirm');

  await expect(page.getByText('No recordings yet')).toBeVisible();
});
