import { expect, type Page } from '@playwright/test';

import {
  expectBirdNetResult,
  findByTestId,
  findMatches,
  recordAndAnalyse,
  pressTestIds,
} from './test/appActions';
import { test } from './test/fixtures';
import { selectPanelOption } from './test/panelActions';

function findLocationSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Use location to rank matches' });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressTestIds(page, 'tab.settings');
});

test('Acceptance check 9: denied location reverts the switch and analysis works', async ({
  page,
}) => {
  await selectPanelOption(page, 'Location access', 'Denied');

  await findLocationSwitch(page).click();

  await expect(page.getByText('Location is not allowed')).toBeVisible();
  await expect(findLocationSwitch(page)).not.toBeChecked();
  await pressTestIds(page, 'tab.record');
  await recordAndAnalyse(page);
  await expectBirdNetResult(page);
  await expect(findMatches(page).first()).toContainText('Common Yellowthroat');
});

test('a recording stores the position selected in the panel', async ({ page }) => {
  await selectPanelOption(page, 'Position', 'Seattle, Washington');
  await findLocationSwitch(page).click();

  await pressTestIds(page, 'tab.record');
  await recordAndAnalyse(page);

  await pressTestIds(page, 'results.detail');
  await expect(findByTestId(page, 'recordingDetail.screen')).toContainText(/47\.6.*122\.3/);
});
