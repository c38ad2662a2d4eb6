import { expect, type Page } from '@playwright/test';

import { type RunningContributionServer, startContributionServer } from '../dev/contributionServer';
import { selectModel } from '../dev/previewServer/selectModel';
import { ensureTestModel } from '../model/ensureModel';
import { createTemporaryDatabase, type TemporaryDatabase } from '../server/test/temporaryDatabase';
import {
  expectBirdNetResult,
  findByTestId,
  recordAndAnalyse,
  pressTestIds,
} from './test/appActions';
import { findStoredValues, readStorageKeys } from './test/browserState';
import { test } from './test/fixtures';
import { runInPanel, selectPanelOption } from './test/panelActions';

/** Records a bird in airplane mode and sends it with archive consent. */
async function queueContribution(page: Page) {
  await selectPanelOption(page, 'Connection', 'Airplane mode');
  await recordAndAnalyse(page);
  await expectBirdNetResult(page);
  await pressTestIds(page, 'results.detail', 'recordingDetail.contribute');
  await pressTestIds(page, 'consent.archive', 'consent.send');
  await expect(findByTestId(page, 'contribution.queued')).toBeVisible();
}

async function countStoredItems(page: Page) {
  return {
    files: (await readStorageKeys(page, 'files')).length,
    matchLists: (await findStoredValues(page, '"bestStartSec"')).length,
    contributions: (await findStoredValues(page, '"archiveConsent"')).length,
  };
}

test('Acceptance check 7: deleting a recording removes its file, matches and contribution', async ({
  page,
}) => {
  await page.goto('/');
  await queueContribution(page);
  expect(await countStoredItems(page)).toEqual({ files: 1, matchLists: 1, contributions: 1 });

  await pressTestIds(page, 'recordingDetail.delete', 'delete.confirm');

  await expect(page.getByText('No recordings yet')).toBeVisible();
  await expect
    .poll(() => countStoredItems(page))
    .toEqual({ files: 0, matchLists: 0, contributions: 0 });
});

test('the panel lists an upload to the fake server', async ({ page }) => {
  await page.goto('/');
  await queueContribution(page);

  await selectPanelOption(page, 'Connection', 'Online');

  await runInPanel(page, (panel) => expect(panel).toContainText('archiveConsent true'));
});

test('the 400 switch of the fake server fails a contribution', async ({ page }) => {
  await page.goto('/');
  await queueContribution(page);
  await selectPanelOption(page, 'Response', 'Refuse with 400');

  await selectPanelOption(page, 'Connection', 'Online');

  await expect(findByTestId(page, 'contribution.failed')).toContainText('error 400');
});

test.describe('with the real server', () => {
  let database: TemporaryDatabase;
  let contributionServer: RunningContributionServer;

  test.beforeAll(async () => {
    database = await createTemporaryDatabase();
    contributionServer = await startContributionServer({ databaseUrl: database.url, port: 0 });
  });

  test.afterAll(async () => {
    await contributionServer?.stop();
    await database?.drop();
  });

  test('Acceptance check 8: an offline contribution is sent with its consent on reconnection', async ({
    page,
    startPreview,
  }) => {
    const readRecords = () => database.queryRows('SELECT archive_consent FROM contributions');
    const model = await selectModel(ensureTestModel);
    await page.goto(await startPreview({ model, contributionServer }));
    await queueContribution(page);
    expect(await readRecords()).toEqual([]);

    await selectPanelOption(page, 'Connection', 'Online');

    await expect(findByTestId(page, 'contribution.sent')).toBeVisible();
    expect(await readRecords()).toEqual([{ archive_consent: true }]);
  });
});
