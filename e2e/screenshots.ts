// Flows for `npm run screenshots`. --project selects a size and --grep a flow.
import { findByTestId, recordAndAnalyse, tapInOrder, waitForElapsedTime } from './test/appActions';
import { captureScreen } from './test/captureScreen';
import { test } from './test/fixtures';
import { pressPanelButton, selectPanelOption } from './test/panelActions';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await findByTestId(page, 'record.screen').waitFor();
});

test('record', async ({ page }) => {
  await captureScreen(page, 'record');
  await selectPanelOption(page, 'Microphone access', 'Denied');
  await captureScreen(page, 'record-denied');
  await selectPanelOption(page, 'Microphone access', 'Allowed');
  await selectPanelOption(page, 'Free space', 'Low');
  await captureScreen(page, 'record-low-storage');
  await selectPanelOption(page, 'Free space', 'Plenty');
  await tapInOrder(page, 'record.button');
  await waitForElapsedTime(page, 3);
  await captureScreen(page, 'record-active');
});

test('results, compare and species', async ({ page }) => {
  await pressPanelButton(page, 'Tennessee Warbler');
  await recordAndAnalyse(page, 10);
  await captureScreen(page, 'results');
  await tapInOrder(page, 'match.bkbwar');
  await captureScreen(page, 'compare');
  await tapInOrder(page, 'compare.species');
  await captureScreen(page, 'species-detail');
  await tapInOrder(page, 'header.back', 'compare.reference.play');
  await findByTestId(page, 'headphones.sheet').waitFor();
  await captureScreen(page, 'headphones-sheet');
});

test('no match', async ({ page }) => {
  await pressPanelButton(page, 'Silence');
  await selectPanelOption(page, 'Sound output', 'Bluetooth device');
  await recordAndAnalyse(page);
  await captureScreen(page, 'results-no-match');
  await tapInOrder(page, 'player.recording.play');
  await findByTestId(page, 'bluetooth.sheet').waitFor();
  await captureScreen(page, 'bluetooth-sheet');
});

test('detail and picker', async ({ page }) => {
  await recordAndAnalyse(page);
  await tapInOrder(page, 'results.detail');
  await captureScreen(page, 'recording-detail');
  await tapInOrder(page, 'recordingDetail.chooseSpecies');
  await captureScreen(page, 'species-picker');
  await tapInOrder(page, 'header.back', 'recordingDetail.delete');
  await captureScreen(page, 'delete-sheet');
});

test('consent and contributions', async ({ page }) => {
  await selectPanelOption(page, 'Response', 'Refuse with 400');
  await recordAndAnalyse(page);
  await tapInOrder(page, 'results.detail', 'recordingDetail.contribute');
  await captureScreen(page, 'consent-sheet');
  await tapInOrder(page, 'consent.send', 'header.back', 'header.back');
  await tapInOrder(page, 'tab.settings', 'settings.contributions');
  await captureScreen(page, 'contributions');
});

test('library and guide', async ({ page }) => {
  await tapInOrder(page, 'tab.library');
  await captureScreen(page, 'library-empty');
  await tapInOrder(page, 'tab.record');
  await recordAndAnalyse(page);
  await tapInOrder(page, 'match.comyel', 'compare.confirm', 'results.recordAgain');
  for (const sourceName of ['Silence', 'Red-winged Blackbird']) {
    await pressPanelButton(page, sourceName);
    await recordAndAnalyse(page);
    await tapInOrder(page, 'header.back');
  }
  await tapInOrder(page, 'tab.library');
  await captureScreen(page, 'library');
  await tapInOrder(page, 'library.segment.birds');
  await captureScreen(page, 'guide');
});

test('settings, help and credits', async ({ page }) => {
  await tapInOrder(page, 'tab.settings');
  await captureScreen(page, 'settings');
  await tapInOrder(page, 'settings.contributions');
  await captureScreen(page, 'contributions-empty');
  await tapInOrder(page, 'header.back', 'settings.testingHelp');
  await captureScreen(page, 'testing-help');
  await tapInOrder(page, 'header.back', 'settings.credits');
  await captureScreen(page, 'credits');
});
