import { expect, type Page } from '@playwright/test';

import {
  expectBirdNetResult,
  findByTestId,
  findMatches,
  openLibrary,
  recordAndAnalyse,
  pressTestIds,
  waitForElapsedTime,
} from './test/appActions';
import { monitorPlayback, readStorageKeys } from './test/browserState';
import { test } from './test/fixtures';
import { pressPanelButton, selectPanelOption } from './test/panelActions';

/** Taps from inside the page, because a round trip to the test could pass the 3 s minimum. */
async function stopAtTwoSeconds(page: Page) {
  await page.waitForFunction(() => {
    const timer = document.querySelector('[data-testid="record.timer"]');
    const isDue = timer?.textContent.startsWith('0:02');
    if (isDue) {
      document.querySelector<HTMLElement>('[data-testid="record.button"]')?.click();
    }
    return isDue;
  });
}

test.beforeEach(({ page }) => page.goto('/'));

test('Acceptance check 1: a first recording in airplane mode is identified', async ({ page }) => {
  await selectPanelOption(page, 'Connection', 'Airplane mode');

  await recordAndAnalyse(page, 10);

  await expectBirdNetResult(page);
  await expect(findMatches(page).first()).toContainText('Common Yellowthroat');
  expect(await findMatches(page).count()).toBeLessThanOrEqual(5);
  await openLibrary(page);
  await expect(findByTestId(page, 'recording.card')).toHaveText([/Common Yellowthroat/]);
});

test('Acceptance check 2: a recording of 2 s is discarded', async ({ page }) => {
  await findByTestId(page, 'record.button').waitFor();

  await Promise.all([stopAtTwoSeconds(page), pressTestIds(page, 'record.button')]);

  await expect(findByTestId(page, 'toast')).toHaveText('Recording too short');
  await pressTestIds(page, 'tab.library');
  await expect(page.getByText('No recordings yet')).toBeVisible();
  expect(await readStorageKeys(page, 'files')).toEqual([]);
  await pressTestIds(page, 'tab.settings');
  await expect(findByTestId(page, 'settings.modelVersion')).toContainText('BirdNET V2.4');
});

test('Acceptance check 3: capture stops at 30 s and Results opens', async ({ page }) => {
  await pressTestIds(page, 'record.button');

  await expect(findByTestId(page, 'results.screen')).toBeVisible({ timeout: 120_000 });
  await expectBirdNetResult(page);
  await expect(findByTestId(page, 'player.recording')).toContainText('0:30');
});

test('a recording is listed and playable after a reload', async ({ page }) => {
  await selectPanelOption(page, 'Sound output', 'Wired headphones');
  await recordAndAnalyse(page);

  await page.reload();

  const playedVolumes = await monitorPlayback(page);
  await pressTestIds(page, 'tab.library');
  await expect(findByTestId(page, 'recording.card')).toHaveText([/Common Yellowthroat/]);
  await pressTestIds(page, 'recording.card', 'player.recording.play');
  await expect.poll(() => playedVolumes).toHaveLength(1);
});

test('a call ends the capture and its audio is analysed', async ({ page }) => {
  await pressTestIds(page, 'record.button');
  await waitForElapsedTime(page, 4);

  await pressPanelButton(page, 'Interrupt with a call');

  await expect(findMatches(page).first()).toContainText('Common Yellowthroat');
  await expect(findByTestId(page, 'player.recording')).not.toContainText('0:30');
});

test('a full disk gives an error and leaves no file', async ({ page }) => {
  await selectPanelOption(page, 'Free space', 'Full');
  await pressTestIds(page, 'record.button');
  await waitForElapsedTime(page, 3);

  await pressTestIds(page, 'record.button');

  await expect(findByTestId(page, 'toast')).toContainText("We couldn't save that recording");
  expect(await readStorageKeys(page, 'files')).toEqual([]);
});

test('a revoked microphone permission disables the Record screen', async ({ page }) => {
  await findByTestId(page, 'record.button').waitFor();

  await selectPanelOption(page, 'Microphone access', 'Denied');

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(findByTestId(page, 'record.button')).toBeHidden();
});
