import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { encodeWav } from '../mobile/src/audio/wav';
import { createNoise, getStarterClipPath, loadSignal, renderAudio } from '../model/test/signals';
import { expectBirdNetResult, findByTestId, findMatches, pressTestIds } from './test/appActions';
import { readStorageKeys } from './test/browserState';
import { test } from './test/fixtures';
import { chooseImportFile } from './test/importActions';
import { selectPanelOption } from './test/panelActions';

const BLACKBIRD_PATH = getStarterClipPath('red-winged-blackbird.mp3');

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressTestIds(page, 'tab.library', 'library.import');
});

test('an imported MP3 is identified and listed under the chosen date', async ({ page }) => {
  await chooseImportFile(page, 'Marsh.mp3', readFileSync(BLACKBIRD_PATH));
  await page.getByLabel('Date recorded').fill('2025-04-02');

  await pressTestIds(page, 'import.identify');
  await expectBirdNetResult(page);
  await pressTestIds(page, 'header.back');

  await expect(findByTestId(page, 'recording.card')).toContainText(
    /Red-winged Blackbird.*Apr 2, 2025/,
  );
});

test('a bird at the end of a long file is found', async ({ page }) => {
  const bird = await loadSignal(BLACKBIRD_PATH, { startSec: 36 });
  await chooseImportFile(page, 'Walk.wav', encodeWav(renderAudio(45, [bird, createNoise(0.003)])));

  await pressTestIds(page, 'import.identify');

  await expect(findMatches(page).first()).toContainText('Red-winged Blackbird');
});

test('a damaged file is refused and leaves no file', async ({ page }) => {
  await chooseImportFile(page, 'Memo.m4a', Buffer.from('\0\0\0\x10ftypM4A \0\0\0\0'));

  await expect(findByTestId(page, 'import.failed')).toContainText('That file is damaged');
  expect(await readStorageKeys(page, 'files')).toEqual([]);
});

test('a full disk is reported and leaves no file', async ({ page }) => {
  await chooseImportFile(page, 'Marsh.mp3', readFileSync(BLACKBIRD_PATH));
  await findByTestId(page, 'import.identify').waitFor();
  await selectPanelOption(page, 'Free space', 'Full');

  await pressTestIds(page, 'import.identify');

  await expect(findByTestId(page, 'import.failed')).toContainText('Your storage is full');
  expect(await readStorageKeys(page, 'files')).toEqual([]);
});
