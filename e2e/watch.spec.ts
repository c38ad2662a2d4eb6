import { expect, type Page } from '@playwright/test';

import { findByTestId, pressTestIds } from './test/appActions';
import { test } from './test/fixtures';
import { runInPanel, selectPanelOption } from './test/panelActions';

function recordOnWatch(page: Page) {
  return runInPanel(page, async (panel) => {
    await panel.getByRole('button', { name: 'Record on the watch' }).click();
    await expect
      .poll(async () => parseInt(await panel.getByRole('timer').innerText()))
      .toBeGreaterThanOrEqual(4);
    await panel.getByRole('button', { name: 'Stop the watch' }).click();
    await expect(panel).toContainText('Saved for your phone');
  });
}

function expectWatchText(page: Page, text: string) {
  return runInPanel(page, (panel) => expect(panel).toContainText(text));
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await selectPanelOption(page, 'Paired phone', 'Out of reach');
  await recordOnWatch(page);
});

test('Acceptance check 10: a watch recording arrives as Pending and is analysed on the next app open', async ({
  page,
}) => {
  const card = findByTestId(page, 'recording.card');
  await pressTestIds(page, 'tab.library');
  await expect(page.getByText('No recordings yet')).toBeVisible();

  await selectPanelOption(page, 'Paired phone', 'In reach');
  await pressTestIds(page, 'library.filter.pending');
  await expect(card).toContainText('Pending');
  await expect(card).toHaveAccessibleName(/Watch/);
  await expectWatchText(page, 'No recordings waiting');

  await page.reload();
  await pressTestIds(page, 'tab.library');
  await expect(card).toContainText('Common Yellowthroat');
});

test('the watch keeps a waiting recording through a restart', async ({ page }) => {
  await page.reload();
  await expectWatchText(page, '1 recording waiting');
});
