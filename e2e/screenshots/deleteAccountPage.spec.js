import { createEmail } from '../support/accountSteps.js';
import { captureState } from '../support/captureState.js';
import { captureWithText } from '../support/captureWithText.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';

test('the page for deleting an account', async ({ openDevice }) => {
  const page = await openDevice({ path: '/delete-account' });
  await captureWithText(page, 'Delete your Tallybag account', 'delete-account-page');
  await runDevAction(page, 'signInPro', { email: createEmail() });
  await tapControl(page, 'Delete account');
  await tapControl(page, 'Delete my account');
  await page.getByRole('heading', { name: /has been deleted/ }).waitFor();
  await captureState(page, 'delete-account-page-done');
});
