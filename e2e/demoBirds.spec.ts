import { expect } from '@playwright/test';

import clips from '../dev/clips/clips.json';
import { getSpecies } from '../mobile/src/species/catalog';
import { getStarterClipPath } from '../model/test/signals';
import {
  expectBirdNetResult,
  findMatches,
  recordAndAnalyse,
  pressTestIds,
} from './test/appActions';
import { monitorPlayback } from './test/browserState';
import { test } from './test/fixtures';
import { pressPanelButton, runInPanel, selectPanelOption } from './test/panelActions';

for (const { file, speciesIds } of clips) {
  const names = speciesIds.map((speciesId) => getSpecies(speciesId).commonName);

  test(`${file} is identified and can be compared with a reference`, async ({ page }) => {
    await page.goto('/');
    const playedVolumes = await monitorPlayback(page);
    await pressPanelButton(page, names[0]);
    await selectPanelOption(page, 'Sound output', 'Wired headphones');

    await recordAndAnalyse(page, 10);

    await expectBirdNetResult(page);
    await expect(findMatches(page).first()).toContainText(new RegExp(names.join('|')));
    await findMatches(page).first().click();
    await pressTestIds(page, 'compare.playBoth');
    await expect.poll(() => playedVolumes).toHaveLength(2);
  });
}

test('a chosen file is heard as the microphone', async ({ page }) => {
  await page.goto('/');
  await runInPanel(page, async (panel) => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      panel.getByRole('button', { name: 'Audio file' }).click(),
    ]);
    await fileChooser.setFiles(getStarterClipPath('great-blue-heron.mp3'));
    await panel.getByText('great-blue-heron.mp3').waitFor();
  });

  await recordAndAnalyse(page);

  await expect(findMatches(page).first()).toContainText('Great Blue Heron');
});

test('a computer without a microphone records a demo bird and says so', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Requested device not found', 'NotFoundError'));
  });
  await page.goto('/');

  await Promise.all([
    recordAndAnalyse(page),
    expect(page.getByText('No microphone found')).toBeVisible(),
  ]);

  await expect(findMatches(page).first()).toContainText('Common Yellowthroat');
});
