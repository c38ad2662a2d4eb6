import { expect } from '@playwright/test';

import { createNodeAudioDecoder } from '../scripts/lib/nodeAudioDecoder';
import {
  expectBirdNetResult,
  findByTestId,
  recordAndAnalyse,
  pressTestIds,
} from './test/appActions';
import { test } from './test/fixtures';

test('Acceptance check 11: the share sheet has the audio file and the caption', async ({
  page,
}) => {
  await page.goto('/');
  await recordAndAnalyse(page);
  await expectBirdNetResult(page);

  await pressTestIds(page, 'results.detail', 'recordingDetail.share');

  await expect(findByTestId(page, 'shareSheet.caption')).toHaveText(
    /^Recorded .+, possibly Common Yellowthroat$/,
  );
  await expect(findByTestId(page, 'shareSheet.fileName')).toHaveText(/\.wav$/);
  await expect(findByTestId(page, 'shareSheet.mimeType')).toHaveText('audio/wav');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download' }).click(),
  ]);
  const audioInfo = await createNodeAudioDecoder().readAudioInfo(await download.path());
  expect(audioInfo).toMatchObject({ channelCount: 1, sampleRateHz: 22_050 });
  expect(audioInfo.durationSec).toBeGreaterThanOrEqual(4);
});
