import { expect, type FrameLocator, type Page } from '@playwright/test';

/** The page or, in a desktop window, the device frame. */
type AppView = Page | FrameLocator;

/** Ignores the screens lower in the navigation stack, which stay mounted. */
export function findByTestId(app: AppView, testId: string | RegExp) {
  return app.getByTestId(testId).filter({ visible: true });
}

/** Returns the match cards in rank order. */
export function findMatches(app: AppView) {
  return findByTestId(app, /^match\./);
}

export async function pressTestIds(app: AppView, ...testIds: string[]) {
  for (const testId of testIds) {
    await findByTestId(app, testId).first().click();
  }
}

async function readElapsedSec(app: AppView) {
  const timerText = await findByTestId(app, 'record.timer').innerText();
  return parseInt(timerText.split(':')[1]);
}

export async function waitForElapsedTime(app: AppView, durationSec: number) {
  await expect
    .poll(() => readElapsedSec(app), { intervals: [200] })
    .toBeGreaterThanOrEqual(durationSec);
}

/** Records from the Record screen and waits until Results shows the analysis. */
export async function recordAndAnalyse(app: AppView, durationSec = 4) {
  await pressTestIds(app, 'record.button');
  await waitForElapsedTime(app, durationSec);
  await pressTestIds(app, 'record.button');
  await findByTestId(app, 'analysis.modelVersion').waitFor();
}

/** Goes back from Results to the Library tab. */
export async function openLibrary(app: AppView) {
  await pressTestIds(app, 'header.back', 'tab.library');
}

export async function expectBirdNetResult(app: AppView) {
  await expect(findByTestId(app, 'analysis.modelVersion')).toContainText('by BirdNET V2.4');
}
