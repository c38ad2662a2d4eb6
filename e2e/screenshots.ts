// Flows for `npm run screenshots`. --project selects a size and --grep a flow.
import { buildWavBytes } from '../mobile/src/importing/test/pickedFiles';
import {
  findByTestId,
  recordAndAnalyse,
  pressTestIds,
  waitForElapsedTime,
} from './test/appActions';
import { captureScreen } from './test/captureScreen';
import { test } from './test/fixtures';
import { chooseImportFile } from './test/importActions';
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
  await pressTestIds(page, 'record.button');
  await waitForElapsedTime(page, 3);
  await captureScreen(page, 'record-active');
});

test('results, compare and species', async ({ page }) => {
  await pressPanelButton(page, 'Tennessee Warbler');
  await recordAndAnalyse(page, 10);
  await captureScreen(page, 'results');
  await pressTestIds(page, 'match.bkbwar');
  await captureScreen(page, 'compare');
  await pressTestIds(page, 'compare.species');
  await captureScreen(page, 'species-detail');
  await pressTestIds(page, 'header.back', 'compare.reference.play');
  await findByTestId(page, 'headphones.sheet').waitFor();
  await captureScreen(page, 'headphones-sheet');
});

test('no match', async ({ page }) => {
  await pressPanelButton(page, 'Silence');
  await selectPanelOption(page, 'Sound output', 'Bluetooth device');
  await recordAndAnalyse(page);
  await captureScreen(page, 'results-no-match');
  await pressTestIds(page, 'player.recording.play');
  await findByTestId(page, 'bluetooth.sheet').waitFor();
  await captureScreen(page, 'bluetooth-sheet');
});

test('detail and picker', async ({ page }) => {
  await recordAndAnalyse(page);
  await pressTestIds(page, 'results.detail');
  await captureScreen(page, 'recording-detail');
  await pressTestIds(page, 'recordingDetail.chooseSpecies');
  await captureScreen(page, 'species-picker');
  await pressTestIds(page, 'header.back', 'recordingDetail.delete');
  await captureScreen(page, 'delete-sheet');
});

test('consent and contributions', async ({ page }) => {
  await selectPanelOption(page, 'Response', 'Refuse with 400');
  await recordAndAnalyse(page);
  await pressTestIds(page, 'results.detail', 'recordingDetail.contribute');
  await captureScreen(page, 'consent-sheet');
  await pressTestIds(page, 'consent.send', 'header.back', 'header.back');
  await pressTestIds(page, 'tab.settings', 'settings.contributions');
  await captureScreen(page, 'contributions');
});

test('library and guide', async ({ page }) => {
  await pressTestIds(page, 'tab.library');
  await captureScreen(page, 'library-empty');
  await pressTestIds(page, 'tab.record');
  await recordAndAnalyse(page);
  await pressTestIds(page, 'match.comyel', 'compare.confirm', 'header.back');
  for (const sourceName of ['Silence', 'Red-winged Blackbird']) {
    await pressPanelButton(page, sourceName);
    await recordAndAnalyse(page);
    await pressTestIds(page, 'header.back');
  }
  await pressTestIds(page, 'tab.library');
  await captureScreen(page, 'library');
  await pressTestIds(page, 'library.segment.birds');
  await captureScreen(page, 'guide');
});

test('settings, help and credits', async ({ page }) => {
  await pressTestIds(page, 'tab.settings');
  await captureScreen(page, 'settings');
  await pressTestIds(page, 'settings.contributions');
  await captureScreen(page, 'contributions-empty');
  await pressTestIds(page, 'header.back', 'settings.testingHelp');
  await captureScreen(page, 'testing-help');
  await pressTestIds(page, 'header.back', 'settings.credits');
  await captureScreen(page, 'credits');
});

test('listen live', async ({ page }) => {
  await pressPanelButton(page, 'Silence');
  await pressTestIds(page, 'record.live');
  await captureScreen(page, 'live-empty');
  await pressTestIds(page, 'live.toggle');
  await captureScreen(page, 'live-paused');
  await pressPanelButton(page, 'Red-winged Blackbird');
  await pressTestIds(page, 'live.toggle', 'live.bird.rewbla', 'live.toggle');
  await pressPanelButton(page, 'Common Yellowthroat');
  await pressTestIds(page, 'live.toggle');
  await findByTestId(page, 'live.bird.comyel').waitFor();
  await captureScreen(page, 'live');
  await pressTestIds(page, 'header.back');
  await captureScreen(page, 'live-leave-sheet');
  await pressTestIds(page, 'live.stay', 'live.toggle');
  await selectPanelOption(page, 'Free space', 'Full');
  await pressPanelButton(page, 'Great Blue Heron');
  await pressTestIds(page, 'live.toggle', 'live.bird.grbher3');
  await pressPanelButton(page, 'Interrupt with a call');
  await captureScreen(page, 'live-interrupted-full');
  await selectPanelOption(page, 'Free space', 'Plenty');
  await selectPanelOption(page, 'Microphone access', 'Denied');
  await captureScreen(page, 'live-denied');
});

test('import', async ({ page }) => {
  await pressTestIds(page, 'tab.library', 'library.import');
  await captureScreen(page, 'import');
  await chooseImportFile(page, 'Memo.ogg', Buffer.from('OggS'));
  await findByTestId(page, 'import.failed').waitFor();
  await captureScreen(page, 'import-failed');
  await chooseImportFile(page, 'Garden_dawn_chorus_20250514_063012.wav', buildWavBytes(600));
  await findByTestId(page, 'import.identify').waitFor();
  await captureScreen(page, 'import-ready');
  await pressTestIds(page, 'import.identify');
  await page.getByText(/[1-9]\d%/).waitFor();
  await captureScreen(page, 'import-progress');
});
