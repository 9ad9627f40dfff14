import { captureState } from '../support/captureState.js';
import { tapControl, test } from '../support/fixtures.js';
import { openSampleList } from '../support/listSteps.js';

test('calculator', async ({ page }) => {
  await openSampleList(page);
  await tapControl(page, 'Calculator');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.type('2.99');
  await captureState(page, 'calculator');
  await page.keyboard.type('/0');
  await captureState(page, 'calculator-invalid');
});
