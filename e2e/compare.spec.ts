import { expect } from '@playwright/test';

import {
  expectBirdNetResult,
  findByTestId,
  openLibrary,
  recordAndAnalyse,
  pressTestIds,
} from './test/appActions';
import { monitorPlayback } from './test/browserState';
import { test } from './test/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await recordAndAnalyse(page);
  await expectBirdNetResult(page);
  await pressTestIds(page, 'match.comyel');
});

test('Acceptance check 5: Bird-Safe mode blocks a sample on the loudspeaker', async ({ page }) => {
  const playedVolumes = await monitorPlayback(page);
  await pressTestIds(page, 'compare.reference.play');

  await expect(page.getByText('Connect headphones (Bird-Safe mode)')).toBeVisible();
  expect(playedVolumes).toEqual([]);
});

test('a blocked sample plays on the headphones that the preview offers', async ({ page }) => {
  const playedVolumes = await monitorPlayback(page);
  await pressTestIds(page, 'compare.reference.play');

  await page.getByRole('button', { name: 'Plug in simulated headphones' }).click();
  await findByTestId(page, 'headphones.sheet').getByRole('button', { name: 'Close' }).click();
  await pressTestIds(page, 'compare.reference.play');

  await expect.poll(() => playedVolumes).toEqual([1]);
});

test('Acceptance check 6: "This is it" lists the recording under Confirmed', async ({ page }) => {
  await pressTestIds(page, 'compare.confirm');

  await findByTestId(page, 'results.screen').waitFor();
  await openLibrary(page);
  await pressTestIds(page, 'library.filter.confirmed');
  await expect(findByTestId(page, 'library.filter.confirmed')).toContainText('1');
  await expect(findByTestId(page, 'recording.card')).toHaveText([/Common Yellowthroat/]);
});
