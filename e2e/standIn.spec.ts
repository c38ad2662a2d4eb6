import { expect } from '@playwright/test';
import { fastify } from 'fastify';

import { selectModel } from '../dev/previewServer/selectModel';
import { STAND_IN_MODEL_VERSION } from '../dev/src/classifier/standInClassifier';
import { ensureModel } from '../model/ensureModel';
import { findByTestId, findMatches, recordAndAnalyse, pressTestIds } from './test/appActions';
import { monitorPlayback } from './test/browserState';
import { test } from './test/fixtures';
import { pressPanelButton, runInPanel, selectPanelOption } from './test/panelActions';

test.beforeEach(async ({ page, startPreview }, testInfo) => {
  // A server without routes answers 404.
  const downloadServer = fastify({ forceCloseConnections: true });
  const source = {
    url: await downloadServer.listen({ host: '127.0.0.1', port: 0 }),
    downloadDirectory: testInfo.outputPath('weights'),
    timeoutMs: 60_000,
  };
  const model = await selectModel(() => ensureModel(source, testInfo.outputPath('model')));
  await downloadServer.close();
  await page.goto(await startPreview({ model, contributionServer: null }));
});

test('the panel says that a refused download selected the stand-in', async ({ page }) => {
  await runInPanel(page, (panel) =>
    expect(panel).toContainText(/stand-in classifier is in use.*404.*npm run dev -- --test-model/),
  );
});

test('the stand-in identifies a demo bird under its own model version', async ({ page }) => {
  await pressPanelButton(page, 'Western Meadowlark');

  await recordAndAnalyse(page, 10);

  await expect(findMatches(page).first()).toContainText('Western Meadowlark');
  await expect(findByTestId(page, 'analysis.modelVersion')).toContainText(STAND_IN_MODEL_VERSION);
});

test('a starter clip is the reference when no pack is installed', async ({ page }) => {
  const playedVolumes = await monitorPlayback(page);
  await selectPanelOption(page, 'Sound output', 'Wired headphones');
  await recordAndAnalyse(page, 10);

  await pressTestIds(page, 'match.comyel', 'compare.reference.play');

  await expect(findByTestId(page, 'compare.reference')).toContainText('HawkEars');
  await expect.poll(() => playedVolumes).toHaveLength(1);
});
