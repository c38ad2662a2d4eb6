import type { Page } from '@playwright/test';

import { pressTestIds } from './appActions';

/** Chooses a file on the Import screen. */
export async function chooseImportFile(page: Page, name: string, bytes: Uint8Array) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressTestIds(page, 'import.choose'),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'audio/*', buffer: Buffer.from(bytes) });
}
