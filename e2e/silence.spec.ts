import { expect } from '@playwright/test';

import { expectBirdNetResult, findByTestId, recordAndAnalyse } from './test/appActions';
import { test } from './test/fixtures';

// A launch option applies to a whole file.
test.use({ microphoneInput: 'silence' });

test('Acceptance check 4: silence gives "No confident match" with tips', async ({ page }) => {
  await page.goto('/');

  await recordAndAnalyse(page, 10);

  await expectBirdNetResult(page);
  await expect(findByTestId(page, 'analysis.noMatch')).toContainText(
    /No confident match.*Move closer.*Cut background noise/,
  );
});
