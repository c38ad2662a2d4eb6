import { type Page, test } from '@playwright/test';
import path from 'node:path';

import { CACHE_DIRECTORY } from '../../model/paths';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.join(CACHE_DIRECTORY, 'screenshots');
/** Covers React's next render and the layout measurements that follow it. */
const RENDER_DELAY_MS = 400;

/** The default appearance is last, so that the next step of a flow runs in it. */
const APPEARANCES = [
  { name: 'dark', colorScheme: 'dark', textSize: 'standard' },
  { name: 'large', colorScheme: 'light', textSize: 'large' },
  { name: 'light', colorScheme: 'light', textSize: 'standard' },
] as const;

/** Scrolls the topmost scroll view. Returns false when the content does not overflow. */
function scrollContent(page: Page, position: 'start' | 'end') {
  return page.evaluate((isEnd) => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.7);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    if (!element || element.scrollHeight <= element.clientHeight) {
      return false;
    }
    element.scrollTop = isEnd ? element.scrollHeight : 0;
    return true;
  }, position === 'end');
}

async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    style: '#preview-controls { display: none }',
  });
}

/** Saves SIZE-APPEARANCE/NAME.png for each appearance, and NAME-end.png if the screen scrolls. */
export async function captureScreen(page: Page, screenName: string) {
  for (const { name, colorScheme, textSize } of APPEARANCES) {
    const screenshotName = `${test.info().project.name}-${name}/${screenName}`;
    await page.emulateMedia({ colorScheme });
    await page.locator('html').evaluate((html, size) => (html.dataset.textSize = size), textSize);
    await scrollContent(page, 'start');
    await saveScreenshot(page, screenshotName);
    if (await scrollContent(page, 'end')) {
      await saveScreenshot(page, `${screenshotName}-end`);
    }
  }
}
