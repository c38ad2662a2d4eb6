import type { Locator, Page } from '@playwright/test';

/** Opens the panel of a phone- or tablet-sized window, runs `action` on it and closes it. */
export async function runInPanel(page: Page, action: (panel: Locator) => Promise<unknown>) {
  await page.getByRole('button', { name: 'Demo birds & controls' }).click();
  const panel = page.getByRole('complementary', { name: 'Preview controls' });
  await action(panel);
  await panel.getByRole('button', { name: 'Close' }).click();
}

export function selectPanelOption(page: Page, label: string, option: string) {
  return runInPanel(page, (panel) =>
    panel.getByRole('combobox', { name: label, exact: true }).selectOption(option),
  );
}

export function pressPanelButton(page: Page, name: string) {
  return runInPanel(page, (panel) => panel.getByRole('button', { name }).click());
}
