import { screen } from '@testing-library/react-native';
import { createAccountRoutes, createProEntitlement } from '../../../test/accountFixtures.js';
import { openTab, signInByMail } from '../../../test/accountSteps.js';
import {
  findControl,
  pressControl,
  renderApp,
  renderList,
  TEST_ACCOUNT,
} from '../../../test/renderApp.js';
import { createSyncRoutes } from '../../../test/syncFixtures.js';

const UNAUTHORIZED_RESPONSE = { status: 401, data: { code: 'unauthorized' } };

function createRoutes(overrides) {
  const accountRoutes = createAccountRoutes({
    accountId: TEST_ACCOUNT.id,
    entitlement: createProEntitlement(),
  });
  return { ...accountRoutes, ...createSyncRoutes(), ...overrides };
}

/** Returns a route handler that responds with `data` only to the token of a new sign-in. */
function requireNewToken(data) {
  return ({ headers }) =>
    headers.Authorization === 'Bearer new-token' ? { data } : UNAUTHORIZED_RESPONSE;
}

async function renderAccount(routes) {
  await renderApp({ isPro: true, routes });
  await openTab('Settings');
  await pressControl('Account');
}

test('after a 401 on sync, the account screen says that the session has ended', async () => {
  await renderAccount(createRoutes({ 'GET /sync/pull': () => UNAUTHORIZED_RESPONSE }));

  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
});

test('after a 401 on account deletion, a sign-in leads back to the confirmation', async () => {
  await renderAccount(createRoutes({ 'DELETE /account': requireNewToken(null) }));
  await pressControl('Delete account');
  await screen.findByText('Cancel subscription');
  await pressControl('Delete my account');

  await signInByMail();

  await screen.findByText('sam@example.com');
  expect(await findControl('Delete my account')).toBeOnTheScreen();
});

test('after a 401 on an invitation, a sign-in repeats the request', async () => {
  const invitation = { code: '7KQM-2XWD-9HTB-4RNC', expiresAt: Date.now() };
  const routes = createRoutes();
  const { list } = await renderList({}, { isPro: true, routes });
  routes[`POST /lists/${list.id}/invitations`] = requireNewToken(invitation);
  await pressControl('Quick actions');
  await pressControl('Share');
  await pressControl('Invite people');

  await signInByMail();

  expect(await screen.findByText(invitation.code)).toBeOnTheScreen();
});
