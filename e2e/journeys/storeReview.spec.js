import { createEmail, signInByMail } from '../support/accountSteps.js';
import { expect, runDevAction, tapControl, test } from '../support/fixtures.js';

test('/delete-account deletes an account without the phone app', async ({ page, openDevice }) => {
  const email = createEmail();
  const { token } = await runDevAction(page, 'signInPro', { email });
  const computer = await openDevice({ path: '/delete-account' });
  await tapControl(computer, 'Sign in to continue');
  await signInByMail(computer, email);

  await tapControl(computer, 'Delete my account');

  await expect(computer.getByRole('heading', { name: /has been deleted/ })).toBeVisible();
  const headers = { authorization: `Bearer ${token}` };
  expect((await fetch(`${process.env.E2E_API_URL}/sync/pull`, { headers })).status).toBe(401);
});

for (const [screenName, buttonName] of [
  ['the paywall', 'See Pro'],
  ['sign-in', 'Sign in'],
]) {
  test(`${screenName} links to the privacy policy and terms`, async ({ openDevice }) => {
    const page = await openDevice({ path: '/settings' });

    await tapControl(page, buttonName);

    await expect(page.getByRole('heading', { name: 'Settings' })).toBeHidden();
    await expect(page.getByRole('link')).toHaveText(['Privacy policy', 'Terms of use']);
  });
}
