import { serializeBackup } from '@tallybag/common';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createAccountRoutes,
  createLapsedEntitlement,
  createProEntitlement,
} from '../../../test/accountFixtures.js';
import { openTab, signInByMail } from '../../../test/accountSteps.js';
import { createDatabaseWithItem } from '../../../test/databaseFixtures.js';
import { findControl, pressControl, renderApp, TEST_ACCOUNT } from '../../../test/renderApp.js';
import { exportBackup } from '../../database/backup/exportBackup.js';
import { setSetting } from '../../database/core/settings.js';

const SUBSCRIBE_LABEL = 'Subscribe for $19.99 a year';

describe('the choice about another account’s data', () => {
  async function renderChoice() {
    await renderApp({
      lists: [{ name: 'Groceries', items: [{ name: 'Milk', checked: true }] }],
      routes: createAccountRoutes(),
      prepareDatabase: (database) => setSetting(database, 'dataAccountId', 'account-0'),
    });
    await openTab('Settings');
    await pressControl('Sign in');
    await signInByMail();
  }

  test('names what a copy includes', async () => {
    await renderChoice();

    expect(await screen.findByText('1 list · 1 item · 1 purchase')).toBeOnTheScreen();
  });

  test('is cancelled by Back, and the next sign-in starts again', async () => {
    await renderChoice();
    await findControl('Cancel sign-in');

    await pressControl('Back');
    await pressControl('Sign in');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});

describe('a lapsed account', () => {
  function renderLapsedApp(exportHandler) {
    const routes = {
      ...createAccountRoutes({ entitlement: createLapsedEntitlement() }),
      'GET /account/export': exportHandler,
    };
    return renderApp({ isSignedIn: true, routes });
  }

  const sendEmptyExport = async () => ({
    data: await serializeBackup({ exportedAt: 0, accountId: TEST_ACCOUNT.id }),
  });

  test('is told how many lists were fetched', async () => {
    const { database: source } = await createDatabaseWithItem();

    await renderLapsedApp(async () => ({ data: await exportBackup(source) }));

    expect(await screen.findByText(/^We fetched 1 list from your account/)).toBeOnTheScreen();
  });

  test('is told when its lists could not be fetched', async () => {
    await renderLapsedApp(() => ({ status: 503 }));

    expect(await screen.findByText('Your lists haven’t arrived yet')).toBeOnTheScreen();
    expect(screen.queryByText('No lists yet')).toBeNull();
  });

  test('is told when its data is too large to fetch', async () => {
    await renderLapsedApp(() => ({ status: 413, data: '{"code":"export_too_large"}' }));

    expect(await screen.findByText('Too much to fetch at once')).toBeOnTheScreen();
    expect(screen.queryByText('No lists yet')).toBeNull();
  });

  test('is told that sync is paused until it dismisses the notice', async () => {
    await renderLapsedApp(sendEmptyExport);
    await screen.findByText('Sync is paused');

    await pressControl('Got it');

    await waitFor(() => expect(screen.queryByText('Sync is paused')).toBeNull());
  });
});

test('Home says that the account was deleted and that the lists are the last copy', async () => {
  const routes = {
    'GET /billing/entitlement': () => ({ status: 401, data: { code: 'unauthorized' } }),
    [`GET /accounts/${TEST_ACCOUNT.id}`]: () => ({
      status: 404,
      data: { code: 'account_not_found' },
    }),
  };

  await renderApp({ lists: [{ name: 'Groceries' }], isPro: true, routes });

  expect(await screen.findByText(/^This device holds the last copy/)).toBeOnTheScreen();
});

describe('a pending payment', () => {
  async function renderPendingPayment() {
    const { services } = await renderApp({ isSignedIn: true, routes: createAccountRoutes() });
    jest.spyOn(services.billing, 'purchase').mockImplementation(services.billing.getEntitlement);
    await openTab('Settings');
    await pressControl('See Pro');
    await pressControl(SUBSCRIBE_LABEL);
    await findControl('I didn’t pay');
  }

  test('offers no second checkout', async () => {
    await renderPendingPayment();

    expect(screen.queryByText(SUBSCRIBE_LABEL)).toBeNull();
  });

  test('ends when the user says that nothing was paid', async () => {
    await renderPendingPayment();

    await pressControl('I didn’t pay');

    expect(await findControl(SUBSCRIBE_LABEL)).toBeEnabled();
  });
});

describe('the account screen', () => {
  async function renderAccount() {
    const routes = {
      ...createAccountRoutes({ entitlement: createProEntitlement() }),
      'POST /auth/sign-out-others': () => ({ status: 204 }),
    };
    await renderApp({ lists: [{ name: 'Groceries' }], isPro: true, routes });
    await openTab('Settings');
    await pressControl('Account');
  }

  test('signs out the other devices after a confirmation', async () => {
    await renderAccount();
    await pressControl('Sign out other devices');

    await pressControl('Sign them out');

    expect(await screen.findByText('Other devices are signed out')).toBeOnTheScreen();
  });

  test('counts what clearing the device with the account would lose', async () => {
    await renderAccount();
    await pressControl('Delete account');

    await pressControl('Also clear this device', 'switch');

    expect(await screen.findByText('1 list')).toBeOnTheScreen();
  });
});
