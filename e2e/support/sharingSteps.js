import { expect, runDevAction, tapControl } from './fixtures.js';
import { createEmail } from './accountSteps.js';

const CODE_PATTERN = /^[0-9A-Z]{4}(-[0-9A-Z]{4}){3}$/;

export async function openShareSheet(page) {
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Share');
  await expect(page.getByRole('dialog', { name: 'Share' })).toBeVisible();
}

/** Signs `page` in as the Pro owner of `list`, and returns an invitation's code from its sheet. */
export async function createInvitation(page, list) {
  await runDevAction(page, 'seedLists', [list]);
  await runDevAction(page, 'signInPro', { email: createEmail() });
  await tapControl(page, list.name);
  await openShareSheet(page);
  await tapControl(page, 'Invite people');
  return page.getByText(CODE_PATTERN).innerText();
}

/** Opens the invitation's link on a new device and joins as a free user. */
export async function joinListAsGuest(openDevice, code, email = createEmail()) {
  const page = await openDevice({ path: `/join/${code}` });
  await runDevAction(page, 'signInFree', { email });
  await tapControl(page, 'Join list');
  await expect(page.getByLabel('Add an item')).toBeVisible();
  return page;
}
