import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createAccountRoutes,
  createLists,
  createProEntitlement,
  SIGN_IN_CODE,
} from '../../../test/accountFixtures.js';
import { renderSettings, requestCode, signInByMail } from '../../../test/accountSteps.js';
import { findControl, pressControl, typeText } from '../../../test/renderApp.js';
import { listListSummaries } from '../../database/lists/lists.js';
import { setSetting } from '../../database/core/settings.js';
import { createApiClient } from '../../services/api/createApiClient.js';

describe('sign-in', () => {
  async function renderSignIn(options) {
    const app = await renderSettings({ routes: createAccountRoutes(), ...options });
    await pressControl('Sign in');
    return app;
  }

  test.each([
    ['the backend is down', undefined, /^Can’t reach Tallybag/],
    ['a proxy answers for the backend', { status: 502 }, /^Tallybag’s server is having trouble/],
    ['SMTP is down', { status: 503, data: { code: 'mail_unavailable' } }, /^We can’t send email/],
    [
      'PostgreSQL is down',
      { status: 503, data: { code: 'database_unavailable' } },
      /^Tallybag’s server is having trouble/,
    ],
    [
      'the address is rate limited',
      { status: 429, headers: { 'retry-after': '700' }, data: { code: 'rate_limited' } },
      'Too many tries. You can try again in 12 minutes.',
    ],
  ])('shows the cause when %s', async (_, response, expectedText) => {
    await renderSignIn({ routes: response ? { 'POST /auth/code': () => response } : {} });

    await requestCode();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a build without a backend address shows an error', async () => {
    await renderSignIn({ services: { apiClient: createApiClient({ baseUrl: undefined }) } });

    await requestCode();

    expect(await screen.findByText(/^This version of Tallybag has no server/)).toBeOnTheScreen();
  });

  test('a wrong code is rejected and a new one is offered', async () => {
    await renderSignIn();
    await requestCode();

    await typeText('6-digit code', '111111');

    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
    expect(await findControl('Send a new code')).toBeEnabled();
  });

  test('the error of a wrong code stays until the new code is sent', async () => {
    const routes = createAccountRoutes();
    await renderSignIn({ routes });
    await requestCode();
    await typeText('6-digit code', '111111');
    const errorText = await screen.findByText('That code is wrong or has expired.');
    let resolveResend;
    routes['POST /auth/code'] = () => new Promise((resolve) => (resolveResend = resolve));

    await pressControl('Send a new code');
    await screen.findByRole('button', { name: 'Send a new code', busy: true });

    expect(errorText).toBeOnTheScreen();
    resolveResend({ data: { expiresInSeconds: 600 } });
    await screen.findByText('We sent a new code.');
    expect(errorText).not.toBeOnTheScreen();
  });

  test('a code that could not be checked is retried without retyping', async () => {
    const routes = { ...createAccountRoutes(), 'POST /auth/verify': undefined };
    await renderSignIn({ routes });
    await requestCode(' Sam@Example.com ');
    await typeText('6-digit code', SIGN_IN_CODE);
    await screen.findByText(/^Can’t reach Tallybag/);
    Object.assign(routes, createAccountRoutes());

    await pressControl('Try again');

    expect(await findControl('Account, sam@example.com')).toBeOnTheScreen();
  });

  test('another account’s lists are uploaded only after the user agrees', async () => {
    const pushRecords = jest.fn(() => ({ status: 503, data: { code: 'database_unavailable' } }));
    await renderSignIn({
      lists: createLists(1),
      routes: {
        ...createAccountRoutes({ entitlement: createProEntitlement() }),
        'POST /sync/push': pushRecords,
      },
      prepareDatabase: (database) => setSetting(database, 'dataAccountId', 'account-0'),
    });
    await signInByMail();
    await pressControl('Copy them to this account', 'radio');
    expect(pushRecords).not.toHaveBeenCalled();

    await pressControl('Continue');

    await waitFor(() => expect(pushRecords).toHaveBeenCalled());
  });
});

describe('the account screen', () => {
  async function renderAccount(entitlement = createProEntitlement()) {
    const routes = createAccountRoutes({ entitlement });
    const app = await renderSettings({ lists: createLists(1), isPro: true, routes });
    await pressControl('Account');
    return app;
  }

  test('signing out keeps the lists by default', async () => {
    const { database } = await renderAccount();
    await pressControl('Sign out');

    await pressControl('Keep lists and sign out');

    await screen.findByText('Free plan');
    expect(await listListSummaries(database)).toHaveLength(1);
  });

  test('signing out names the unsynced lists before removing them', async () => {
    const { database } = await renderAccount();
    await pressControl('Sign out');
    await pressControl('Remove them from this device', 'radio');
    await screen.findByText(/^Stored only on this device: “List 1”\./);

    await pressControl('Remove lists and sign out');

    await screen.findByText('Signed out');
    expect(await listListSummaries(database)).toEqual([]);
  });

  test('account deletion links to the billing portal', async () => {
    await renderAccount();
    await pressControl('Delete account');

    await pressControl('Cancel subscription', 'link');

    expect(Linking.openURL).toHaveBeenCalledWith('https://pay.example.com/portal');
  });

  test('account deletion does not ask to cancel a cancelled plan', async () => {
    await renderAccount(createProEntitlement({ willRenew: false }));
    await screen.findByText('Pro, cancelled');

    await pressControl('Delete account');

    await findControl('Delete my account');
    expect(screen.queryByText('Cancel your subscription first')).toBeNull();
  });
});
