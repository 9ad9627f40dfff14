import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createAccountRoutes,
  createLapsedEntitlement,
  createProEntitlement,
  OFFER,
  SIGN_IN_CODE,
} from '../../../test/accountFixtures.js';
import { openTab, requestCode, signInByMail } from '../../../test/accountSteps.js';
import { findControl, pressControl, renderApp, typeText } from '../../../test/renderApp.js';
import { deleteList, listListSummaries } from '../../database/lists/lists.js';
import { getSetting, setSetting } from '../../database/core/settings.js';
import { createApiClient } from '../../services/api/createApiClient.js';

const SUBSCRIBE_LABEL = 'Subscribe for $19.99 a year';

function createLists(listCount) {
  return Array.from({ length: listCount }, (_, index) => ({ name: `List ${index + 1}` }));
}

async function renderSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

describe('the paywall', () => {
  async function renderPaywall(options) {
    const app = await renderApp({
      lists: createLists(3),
      routes: createAccountRoutes(),
      ...options,
    });
    await pressControl('New list');
    await screen.findByText('Tallybag Pro');
    return app;
  }

  test('sign-in and purchase continue to the list editor', async () => {
    await renderPaywall();

    await pressControl(SUBSCRIBE_LABEL);
    await signInByMail();

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  test('the selected plan is the one purchased', async () => {
    const { database } = await renderPaywall({ isSignedIn: true });

    await pressControl('Monthly', 'radio');
    await pressControl('Subscribe for $2.99 a month');

    await screen.findByLabelText('Name');
    expect(await getSetting(database, 'entitlement')).toMatchObject({ productId: 'pro_monthly' });
  });

  test('an account that is already Pro is not charged again', async () => {
    const routes = createAccountRoutes({ entitlement: createProEntitlement() });
    const { services } = await renderPaywall({ routes });
    const purchase = jest.spyOn(services.billing, 'purchase');

    await pressControl(SUBSCRIBE_LABEL);
    await signInByMail();

    await screen.findByLabelText('Name');
    expect(purchase).not.toHaveBeenCalled();
  });

  test('an abandoned action does not run after a later purchase', async () => {
    await renderPaywall({ isSignedIn: true });
    await pressControl('Close');

    await pressControl('See Pro');
    await pressControl(SUBSCRIBE_LABEL);

    await screen.findByText('You’re Pro. Everything is unlocked.');
    await screen.findByRole('heading', { name: 'Your lists' });
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test.each([
    ['cancel', SUBSCRIBE_LABEL, 'Purchase not completed'],
    ['fail', SUBSCRIBE_LABEL, 'Couldn’t confirm a purchase'],
    ['succeed', 'Restore purchases', 'Nothing to restore'],
    ['fail', 'Restore purchases', 'Couldn’t restore purchases'],
  ])('with billing mode %s, "%s" shows "%s"', async (mode, label, expectedText) => {
    const { services } = await renderPaywall({ isSignedIn: true });
    services.billing.setMode(mode);

    await pressControl(label);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('purchases are unavailable without a checkout URL', async () => {
    const routes = { 'GET /billing/plans': () => ({ data: { ...OFFER, checkoutUrl: null } }) };

    await renderPaywall({ routes });

    expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
  });
});

describe('a lapsed user with 5 lists', () => {
  async function renderLapsedApp() {
    const routes = createAccountRoutes({ entitlement: createLapsedEntitlement() });
    const app = await renderApp({ lists: createLists(5), isPro: true, routes });
    await screen.findByText('5 lists on the free plan');
    return app;
  }

  test('edits the fifth list', async () => {
    await renderLapsedApp();

    await pressControl('List 5');
    await typeText('Add an item', 'Lemons');
    fireEvent(screen.getByLabelText('Add an item'), 'submitEditing');

    expect(await findControl('Lemons', 'checkbox')).toBeOnTheScreen();
  });

  test('creates no list until fewer than 3 remain', async () => {
    const { database, lists } = await renderLapsedApp();
    await act(() => Promise.all(lists.slice(0, 2).map(({ id }) => deleteList(database, id))));
    await pressControl('New list');
    await screen.findByText('Tallybag Pro');
    await pressControl('Close');

    await act(() => deleteList(database, lists[2].id));
    await pressControl('New list');

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });
});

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

describe('settings', () => {
  test('the Sync switch sends a free user to the paywall', async () => {
    await renderSettings();

    await pressControl('Sync', 'switch');

    expect(await screen.findByText('Your lists on your phone, tablet and computer.')).toBeTruthy();
  });

  test('the Sync switch turns sync off', async () => {
    await renderSettings({ isPro: true });
    await screen.findByRole('switch', { name: /^Sync/, checked: true });

    await pressControl('Sync', 'switch');

    expect(await screen.findByText('Off. Changes stay on this device.')).toBeOnTheScreen();
  });

  test('the chosen appearance is stored', async () => {
    const { database } = await renderSettings();

    await pressControl('Dark', 'radio');

    await screen.findByRole('radio', { name: 'Dark', checked: true });
    expect(await getSetting(database, 'appearance')).toBe('dark');
  });
});
