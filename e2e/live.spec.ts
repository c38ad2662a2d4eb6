import { expect } from '@playwright/test';

import { SCREEN_SIZES } from '../dev/src/device/deviceSettings';
import {
  expectBirdNetResult,
  findByTestId,
  findMatches,
  recordAndAnalyse,
  pressTestIds,
  waitForElapsedTime,
} from './test/appActions';
import { readStorageKeys } from './test/browserState';
import { test } from './test/fixtures';

test.beforeEach(({ page }) => page.goto('/'));

test('a bird heard live is saved as a recording of that bird', async ({ page }) => {
  await pressTestIds(page, 'record.live', 'live.bird.comyel', 'live.open.comyel');

  await expectBirdNetResult(page);
  await expect(findMatches(page).first()).toContainText('Common Yellowthroat');
});

test('leaving without saving deletes the live clips', async ({ page }) => {
  await pressTestIds(page, 'record.live');
  await expect.poll(() => readStorageKeys(page, 'files')).not.toEqual([]);

  await pressTestIds(page, 'header.back', 'live.leave');

  await expect.poll(() => readStorageKeys(page, 'files')).toEqual([]);
});

test('recording works directly after live listening', async ({ page }) => {
  await pressTestIds(page, 'record.live');
  await findByTestId(page, 'live.bird.comyel').waitFor();
  await pressTestIds(page, 'header.back', 'live.saveAndLeave');

  await recordAndAnalyse(page);

  await expect(findMatches(page).first()).toContainText('Common Yellowthroat');
});

test.describe('the Record screen of a small phone', () => {
  test.use({ viewport: SCREEN_SIZES.small });

  test('fits Listen live without scrolling', async ({ page }) => {
    const scrollView = findByTestId(page, 'record.screen').locator('> div');

    await expect
      .poll(() => scrollView.evaluate((view) => view.scrollHeight - view.clientHeight))
      .toBe(0);
  });

  test('keeps its layout when capture starts', async ({ page }) => {
    const expectedBox = await findByTestId(page, 'record.live').boundingBox();

    await pressTestIds(page, 'record.button');
    await waitForElapsedTime(page, 1);

    expect(await findByTestId(page, 'record.live').boundingBox()).toEqual(expectedBox);
  });
});
