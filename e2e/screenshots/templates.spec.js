import { captureState } from '../support/captureState.js';
import { tapControl, test } from '../support/fixtures.js';

test('templates', async ({ page }) => {
  await tapControl(page, 'Start a list');
  await tapControl(page, 'Template');
  await page.getByRole('heading', { name: 'Templates' }).waitFor();
  await captureState(page, 'templates');
  await tapControl(page, 'Barbecue');
  await tapControl(page, 'Bell peppers', 'checkbox');
  await captureState(page, 'templates-preview');
});
