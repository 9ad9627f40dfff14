import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createAccountRoutes,
  createLapsedEntitlement,
  createLists,
  createProEntitlement,
  OFFER,
} from '../../../test/accountFixtures.js';
import { signInByMail } from '../../../test/accountSteps.js';
import { findControl, pressControl, renderApp, typeText } from '../../../test/renderApp.js';
import { deleteList } from '../../database/lists/lists.js';
import { getSetting } from '../../database/core/settings.js';

const SUBSCRIBE_LABEL = 'Subscribe for $19.99 a year';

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

  test('the address in a restore message can break at its punctuation', async () => {
    await renderPaywall({ isSignedIn: true });

    await pressControl('Restore purchases');

    expect(await screen.findByText(/^shopper\u200b@example\u200b\.com has no/)).toBeOnTheScreen();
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
